import { useMutation, useQueryClient } from '@tanstack/react-query';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSuspensions, liftSuspension, type Suspension } from '@/api/moderation';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/toastStore';
import { getMemberName } from '@/features/chat/memberName';
import { formatRelativeTime } from '@/lib/dates';

import { useModerationList } from './queries';
import { moderationKeys } from './queryKeys';

export function SuspensionList(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useModerationList(moderationKeys.suspensions, getSuspensions);
  return (
    <GroupedList
      query={query}
      getKey={({ member }) => member.id}
      renderRow={(suspension) => <SuspensionRow key={suspension.member.id} {...suspension} />}
      empty={
        <EmptyState
          icon={UserCheck}
          title={t('empty.suspended.title')}
          message={t('empty.suspended.message')}
        />
      }
    />
  );
}

function SuspensionRow({ member, suspendedAt }: Suspension): ReactElement {
  const { t } = useTranslation('moderation');
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getMemberName(member);
  const mutation = useMutation({
    mutationFn: () => liftSuspension(member.id),
    onSuccess: () => {
      setIsConfirming(false);
      showToast(t('actions.lift.done'), 'success');
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
  });

  return (
    <>
      <ListRow
        title={name}
        subtitle={formatRelativeTime(suspendedAt)}
        leading={<Avatar name={name} url={member.avatarUrl} />}
        trailing={
          <Button
            label={t('actions.lift.label')}
            variant="secondary"
            size="small"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('actions.lift.title', { name })}
        message={t('actions.lift.message')}
        confirmLabel={t('actions.lift.confirm')}
        isBusy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate()}
      />
    </>
  );
}
