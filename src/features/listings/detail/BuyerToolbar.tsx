import type { ReactElement } from 'react';

import type { ListingSummary } from '@/api/listings';
import { FavoriteButton } from '@/features/saved/FavoriteButton';

interface BuyerToolbarProps {
  listing: ListingSummary;
}

export function BuyerToolbar({ listing }: BuyerToolbarProps): ReactElement {
  return <>{listing.status === 'active' && <FavoriteButton listingId={listing.id} />}</>;
}
