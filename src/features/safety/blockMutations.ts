import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { blockMember, unblockMember } from '@/api/safety';
import type { Schemas } from '@/api/types';
import { showToast } from '@/components/toastStore';

export type MemberIdentity = Pick<Schemas['MemberSummary'], 'id' | 'displayName'>;
type BlockMutation = UseMutationResult<void, Error, MemberIdentity>;

// A block changes listings, chats, offers, favorites, matches and the account, so both mutations
// invalidate every query.

export function useBlockMember(): BlockMutation {
  const { t } = useTranslation('safety');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => blockMember(id),
    onSuccess: (_data, { displayName }) => {
      showToast(t('block.done', { name: displayName }), 'success');
      void queryClient.invalidateQueries();
    },
  });
}

export function useUnblockMember(): BlockMutation {
  const { t } = useTranslation('safety');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => unblockMember(id),
    onSuccess: (_data, { displayName }) => {
      showToast(t('unblock.done', { name: displayName }), 'success');
      return queryClient.invalidateQueries();
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
