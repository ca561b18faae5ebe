import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { getNotifications, getUnreadNotificationCount } from '@/api/notifications';

import { notificationKeys } from './queryKeys';

export const notificationListQuery = infiniteQueryOptions({
  queryKey: notificationKeys.list,
  queryFn: ({ pageParam }) => getNotifications(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.nextCursor,
  // The server words the list in the member's language, which may have changed.
  staleTime: 0,
});

export const unreadCountQuery = queryOptions({
  queryKey: notificationKeys.unreadCount,
  queryFn: getUnreadNotificationCount,
});
