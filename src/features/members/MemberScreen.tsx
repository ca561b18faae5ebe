import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAccount } from '@/features/session/useAccount';
import { goBack } from '@/lib/navigation';

import { MemberActivity } from './MemberActivity';
import { MemberMenu } from './MemberMenu';
import { MemberSkeleton } from './MemberSkeleton';
import { useMemberProfile } from './queries';

interface MemberScreenProps {
  memberId: string;
}

export function MemberScreen({ memberId }: MemberScreenProps): ReactElement {
  const { t } = useTranslation('members');
  const viewerId = useAccount().id;
  const query = useMemberProfile(memberId);

  // This outranks a cached profile, which a block or a deletion has to hide.
  if (hasErrorCode(query.error, 'profile_unavailable')) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />}>
        <EmptyState
          icon={UserRoundX}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const menu = query.data && memberId !== viewerId && <MemberMenu member={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} trailing={menu} />}>
      <QueryState query={query} skeleton={<MemberSkeleton />}>
        {(profile) => <MemberActivity profile={profile} refetchProfile={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
