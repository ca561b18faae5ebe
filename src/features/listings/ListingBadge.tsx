import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';

import { Badge, type BadgeTone } from '@/components/Badge';

import { getBadgeLabel, type BadgeListing } from './getBadgeLabel';

interface ListingBadgeProps {
  listing: BadgeListing;
  /** The tone of the badges that are not amber. */
  plainTone: BadgeTone;
}

export function ListingBadge({ listing, plainTone }: ListingBadgeProps): ReactElement {
  const { type, status } = listing;
  const label = getBadgeLabel(listing);

  if (status === 'reserved') return <Badge label={label} tone="swap" icon={BookmarkCheck} />;
  if (status !== 'active' || type === 'sale') return <Badge label={label} tone={plainTone} />;
  return <Badge label={label} tone="swap" icon={ArrowLeftRight} />;
}
