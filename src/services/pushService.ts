import type { PermissionStatus } from './permission';

export interface PushNotification {
  /** Showing a notification replaces an earlier one with the same `id`. */
  id: string;
  kind: string;
  targetId: string | null;
  title: string;
  body: string;
}

export type PushListener = (notification: PushNotification) => void;

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the device's token, or to `null` without permission or a push transport. */
  register(): Promise<string | null>;
  /**
   * Reports notifications that arrive in the foreground, where the system shows none.
   * Returns the function that unsubscribes.
   */
  onNotification(listener: PushListener): () => void;
  /**
   * Reports each tapped system notification once, including one that launched the app.
   * Returns the function that unsubscribes.
   */
  onNotificationOpen(listener: PushListener): () => void;
  showNotification(notification: PushNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
}
