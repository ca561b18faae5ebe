import type { QueryClient } from '@tanstack/react-query';

import { notificationListQuery, unreadCountQuery } from './queries';
import { notificationKeys } from './queryKeys';

/** Reloads the list and the count. A request in flight may predate the change, so it restarts. */
export async function refreshNotifications(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: notificationKeys.all });
  await queryClient.invalidateQueries({ queryKey: notificationKeys.all });
}

/** Marks one cached notification as read, or all of them without a `notificationId`. */
export function applyReadState(queryClient: QueryClient, notificationId?: string): void {
  queryClient.setQueryData(
    notificationListQuery.queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((item) =>
            !notificationId || item.id === notificationId ? { ...item, read: true } : item,
          ),
        })),
      },
  );
  if (!notificationId) queryClient.setQueryData(unreadCountQuery.queryKey, 0);
}
