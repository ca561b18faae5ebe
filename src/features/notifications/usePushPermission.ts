import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/permission';
import { useServices } from '@/services/ServicesContext';

import { notificationKeys } from './queryKeys';

interface PushPermission {
  /** Read again on return to the foreground, since the system settings can change it. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (newStatus) => queryClient.setQueryData(notificationKeys.permission, newStatus),
  });
  return { status, requestPermission: () => mutate() };
}
