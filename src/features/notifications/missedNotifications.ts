import AsyncStorage from '@react-native-async-storage/async-storage';

import { getNotifications, type Notification } from '@/api/notifications';
import { getMemberStorageKey } from '@/features/session/memberData';
import type { PushService } from '@/services/pushService';

/** Holds the server's `createdAt` of the newest notification that this device has received. */
const LAST_RECEIVED_KEY = getMemberStorageKey('lastNotificationTime');

async function getLastReceivedTime(): Promise<number> {
  return Number(await AsyncStorage.getItem(LAST_RECEIVED_KEY));
}

export async function recordReceivedNotification({ createdAt }: Notification): Promise<void> {
  const time = Math.max(Date.parse(createdAt), await getLastReceivedTime());
  await AsyncStorage.setItem(LAST_RECEIVED_KEY, String(time));
}

/** Returns the alerts that this device has not received, oldest first, and records them. */
export async function takeMissedAlerts(): Promise<Notification[]> {
  const { items } = await getNotifications();
  const lastReceivedTime = await getLastReceivedTime();
  if (items[0]) await recordReceivedNotification(items[0]);
  return items
    .filter(({ read, shouldAlert }) => shouldAlert && !read)
    .filter(({ createdAt }) => Date.parse(createdAt) > lastReceivedTime)
    .reverse();
}

export async function showMissedAlerts(push: PushService): Promise<void> {
  for (const notification of await takeMissedAlerts()) await push.showNotification(notification);
}
