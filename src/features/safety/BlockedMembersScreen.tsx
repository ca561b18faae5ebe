import { useInfiniteQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BlockedMember, getBlockedMembers } from '@/api/safety';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { flattenPages } from '@/features/listings/queries';
import { formatRelativeTime } from '@/lib/dates';

import { useUnblockMember } from './blockMutations';
import { safetyKeys } from './queryKeys';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('safety');
  const query = useInfiniteQuery({
    queryKey: safetyKeys.blockedMembers,
    queryFn: ({ pageParam }) => getBlockedMembers(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });

  return (
    <Screen header={<ScreenHeader title={t('blocked.title')} />}>
      <GroupedList
        query={query}
        getKey={({ member }) => member.id}
        renderRow={(block) => <BlockedMemberRow key={block.member.id} {...block} />}
        empty={
          <EmptyState
            icon={Ban}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberRow({ member, blockedAt }: BlockedMember): ReactElement {
  const { t } = useTranslation('safety');
  const mutation = useUnblockMember();
  return (
    <ListRow
      title={member.displayName}
      subtitle={formatRelativeTime(blockedAt)}
      leading={<Avatar name={member.displayName} url={member.avatarUrl} />}
      trailing={
        <Button
          label={t('unblock.confirm')}
          variant="secondary"
          size="small"
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate(member)}
        />
      }
    />
  );
}
