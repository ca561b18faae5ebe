import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { PushNotification } from '@/services/pushService';
import { useServices } from '@/services/ServicesContext';

import { NotificationBanner } from './NotificationBanner';
import { useAlerts } from './useAlerts';
import { useOpenNotification } from './useOpenNotification';
import { usePushRegistration } from './usePushRegistration';

const BANNER_DURATION_MS = 5000;

/** Shows alerts and opens the tapped ones. Render it once, after the member's navigator. */
export function NotificationHost(): ReactElement | null {
  const { push } = useServices();
  const [banner, setBanner] = useState<PushNotification | null>(null);
  const openNotification = useOpenNotification();
  useAlerts(setBanner);
  usePushRegistration();

  const handleSystemTap = useEffectEvent(openNotification);
  useEffect(() => push.onNotificationOpen((tapped) => handleSystemTap(tapped)), [push]);

  useEffect(() => {
    if (!banner) return;
    const timeoutId = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [banner]);

  if (!banner) return null;
  return (
    <NotificationBanner
      notification={banner}
      onClose={() => setBanner(null)}
      onPress={() => {
        setBanner(null);
        openNotification(banner);
      }}
    />
  );
}
