import { useCallback, useState } from 'react';

import type { ListingSummary } from '@/api/listings';

import { useChangeStatus, type OwnerStatus, type StatusChange } from './mutations';

/** `conversationCount` is absent while it is unknown. */
export type ActionListing = Pick<ListingSummary, 'id' | 'title' | 'status'> & {
  conversationCount?: number;
};
export type OwnerAction = OwnerStatus | 'menu' | 'delete';

export interface OwnerActions {
  /** The listing of the open or last open sheet. */
  listing: ActionListing | null;
  openSheet: OwnerAction | null;
  /** Opens the action's sheet, or applies an action that needs none. Its identity is stable. */
  startAction: (action: OwnerAction, listing: ActionListing) => void;
  changeStatus: (change: StatusChange) => void;
  closeSheet: () => void;
}

/** Holds the state of `OwnerActionSheets` on the screen, which outlives the rows of its list. */
export function useOwnerActions(): OwnerActions {
  const { mutate: changeStatus } = useChangeStatus();
  const [listing, setListing] = useState<ActionListing | null>(null);
  const [openSheet, setOpenSheet] = useState<OwnerActions['openSheet']>(null);

  const startAction = useCallback<OwnerActions['startAction']>(
    (action, actionListing) => {
      // This can be undone, and has no member to name.
      if (action === 'reserved' && actionListing.conversationCount === 0) {
        changeStatus({ listingId: actionListing.id, status: action });
        return;
      }
      setListing(actionListing);
      setOpenSheet(action);
    },
    [changeStatus],
  );

  return { listing, openSheet, startAction, changeStatus, closeSheet: () => setOpenSheet(null) };
}
