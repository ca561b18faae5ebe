import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Notification } from '@/api/notifications';
import { subscribeToConnection, subscribeToServerEvent } from '@/api/socket';
import { getActiveConversationId } from '@/features/chat/activeConversation';
import type { PushListener, PushNotification } from '@/services/pushService';
import { useServices } from '@/services/ServicesContext';

import {
  recordReceivedNotification,
  showMissedAlerts,
  takeMissedAlerts,
} from './missedNotifications';

/** Alerts the member of each new notification: by `showBanner`, or by the system when away. */
export function useAlerts(showBanner: PushListener): void {
  const { push, crashReporter } = useServices();
  const pathname = usePathname();

  const alertInForeground = useEffectEvent((notification: PushNotification) => {
    const { kind, targetId } = notification;
    const isAlreadyOnScreen =
      (targetId !== null && targetId === getActiveConversationId()) ||
      (kind === 'message' && pathname === '/chats') ||
      pathname === '/notifications';
    if (!isAlreadyOnScreen) showBanner(notification);
  });

  useEffect(() => {
    const handleNotification = (notification: Notification): void => {
      recordReceivedNotification(notification).catch(crashReporter.recordError);
      if (!notification.shouldAlert) return;
      if (focusManager.isFocused()) alertInForeground(notification);
      else push.showNotification(notification).catch(crashReporter.recordError);
    };

    // In the foreground the bell shows what was missed, so it is recorded without an alert.
    const handleConnectionChange = (isConnected: boolean): void => {
      if (!isConnected) return;
      const catchUp = focusManager.isFocused() ? takeMissedAlerts() : showMissedAlerts(push);
      // The next connection or background task repeats a request that failed.
      catchUp.catch(() => undefined);
    };

    const subscriptions = [
      subscribeToServerEvent('notification:new', handleNotification),
      subscribeToConnection(handleConnectionChange),
      push.onNotification((notification) => alertInForeground(notification)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [push, crashReporter]);
}
