import type { PermissionStatus } from '@/services/permission';
import type { PushListener, PushNotification, PushService } from '@/services/pushService';

/** What a test, or a developer in the browser console, reads and drives as `window.fakePush`. */
export interface FakePushControls {
  permission: PermissionStatus;
  registeredTokens: string[];
  /** The notifications that a phone would list in its notification center. */
  shownNotifications: PushNotification[];
  emitNotification(notification: PushNotification): void;
  openNotification(notification: PushNotification): void;
}

export function createFakePushService(): { push: PushService; controls: FakePushControls } {
  const deviceToken = `fake-${crypto.randomUUID()}`;
  const arrivalListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();

  const controls: FakePushControls = {
    permission: 'granted',
    registeredTokens: [],
    shownNotifications: [],
    emitNotification: (notification) => arrivalListeners.forEach((notify) => notify(notification)),
    openNotification: (notification) => openListeners.forEach((notify) => notify(notification)),
  };

  const push: PushService = {
    getPermission: async () => controls.permission,
    async requestPermission() {
      if (controls.permission === 'requestable') controls.permission = 'granted';
      return controls.permission;
    },
    async register() {
      if (controls.permission !== 'granted') return null;
      controls.registeredTokens.push(deviceToken);
      return deviceToken;
    },
    onNotification(listener) {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },
    onNotificationOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    async showNotification(notification) {
      const others = controls.shownNotifications.filter(({ id }) => id !== notification.id);
      controls.shownNotifications = [...others, notification];
    },
    async dismissAllNotifications() {
      controls.shownNotifications = [];
    },
  };

  return { push, controls };
}
