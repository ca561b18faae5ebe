import type { Notification } from '@/api/notifications';

import { CONVERSATION_ID, VIEWER_ID } from './chatFactories';

/** Returns an unread notification of a message from Omar. */
export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    userId: VIEWER_ID,
    kind: 'message',
    targetId: CONVERSATION_ID,
    title: 'Omar',
    body: 'Is it available?',
    read: false,
    shouldAlert: true,
    createdAt: '2027-01-05T09:00:00.123456Z',
    ...overrides,
  };
}
