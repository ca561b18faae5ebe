import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { markAllNotificationsRead } from '@/api/notifications';
import { showToast } from '@/components/toastStore';

import { applyReadState, refreshNotifications } from './cacheUpdates';
import { notificationKeys } from './queryKeys';

export function useMarkAllRead(): () => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: markAllNotificationsRead,
    onMutate: async () => {
      await queryClient.cancelQueries({ queryKey: notificationKeys.all });
      const previousEntries = queryClient.getQueriesData({ queryKey: notificationKeys.all });
      applyReadState(queryClient);
      return previousEntries;
    },
    onSuccess: () => refreshNotifications(queryClient),
    onError: (error, _variables, previousEntries) => {
      previousEntries?.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
      showToast(getErrorMessage(error), 'error');
    },
  });
  return () => mutate();
}
