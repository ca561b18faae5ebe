import { useQuery } from '@tanstack/react-query';

import { unreadTotalQuery } from './queries';

/** Returns the number of unread messages in all of the member's conversations. */
export function useUnreadTotal(): number {
  return useQuery(unreadTotalQuery).data ?? 0;
}
