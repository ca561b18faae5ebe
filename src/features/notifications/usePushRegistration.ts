import { useQuery } from '@tanstack/react-query';

import { savePushToken } from '@/api/account';
import { useServices } from '@/services/ServicesContext';

import { notificationKeys } from './queryKeys';
import { usePushPermission } from './usePushPermission';

/**
 * Stores the device's token with the session, once per launch, when the permission is granted.
 * As a query it waits for a network, and is repeated after a failure on return to the foreground.
 */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { status } = usePushPermission();

  useQuery({
    queryKey: notificationKeys.registration,
    queryFn: async () => {
      const token = await push.register();
      if (token) await savePushToken(token);
      return token;
    },
    enabled: status === 'granted',
    staleTime: Infinity,
    meta: { persist: false },
  });
}
