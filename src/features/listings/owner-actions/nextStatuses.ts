import type { ListingStatus } from '@/api/listings';

import type { OwnerStatus } from './mutations';

/** The statuses that the owner can move a listing to, by its current status. */
export const NEXT_STATUSES: Record<ListingStatus, OwnerStatus[]> = {
  active: ['reserved', 'completed'],
  reserved: ['active', 'completed'],
  completed: [],
  archived: [],
};

export function isEditable(status: ListingStatus): boolean {
  return status === 'active' || status === 'reserved';
}
