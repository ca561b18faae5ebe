import * as Notifications from 'expo-notifications';

import { i18n } from '@/lib/i18n';
import type { PushNotification, PushService } from '@/services/pushService';

import { toPermissionStatus } from './toPermissionStatus';

const ANDROID_CHANNEL_ID = 'default';

export const expoPushService: PushService = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows the prompt only for an app that has a channel.
    await createAndroidChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  async register() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return null;
    // Android rejects in a build without a Firebase file. Local notifications need no token.
    return Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    );
  },

  onNotification(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(toPushNotification(notification)),
    );
    return () => subscription.remove();
  },

  onNotificationOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(toPushNotification(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async showNotification({ id, kind, targetId, title, body }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { kind, targetId } },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  },

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
};

/** Does nothing on iOS. For an existing channel, it updates the name to the current language. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('shell:notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPushNotification({ request }: Notifications.Notification): PushNotification {
  const { title, body, data } = request.content;
  return {
    id: request.identifier,
    kind: String(data?.kind),
    targetId: typeof data?.targetId === 'string' ? data.targetId : null,
    title: title ?? '',
    body: body ?? '',
  };
}
