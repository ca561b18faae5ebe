import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { markNotificationRead } from '@/api/notifications';
import type { PushNotification } from '@/services/pushService';

import { applyReadState, refreshNotifications } from './cacheUpdates';
import { getTargetPath } from './notificationKinds';

/** Returns the handler of a tap on a row, a banner or a system notification. */
export function useOpenNotification(): (notification: PushNotification) => void {
  const queryClient = useQueryClient();
  // A failure needs no message: the target opens, and the row is unread again at the next load.
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    onMutate: (notificationId) => applyReadState(queryClient, notificationId),
    onSettled: () => refreshNotifications(queryClient),
  });

  return (notification) => {
    markRead(notification.id);
    router.navigate(getTargetPath(notification));
  };
}
