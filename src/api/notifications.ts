import { apiClient } from './client';
import type { Schemas } from './types';

export type Notification = Schemas['Notification'];
export type NotificationPage = Schemas['NotificationPage'];

export async function getNotifications(cursor?: string): Promise<NotificationPage> {
  const { data } = await apiClient.get<NotificationPage>('/notifications', { params: { cursor } });
  return data;
}

export async function getUnreadNotificationCount(): Promise<number> {
  const { data } = await apiClient.get<Schemas['UnreadNotificationCount']>(
    '/notifications/unread-count',
  );
  return data.unreadCount;
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await apiClient.post(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead(): Promise<void> {
  await apiClient.post('/notifications/read');
}
