import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingSummary } from '@/api/listings';
import { Badge, type BadgeTone } from '@/components/Badge';

interface ListingBadgeProps {
  listing: Pick<ListingSummary, 'type' | 'status'>;
  /** The tone of the badges that are not amber. */
  plainTone: BadgeTone;
}

/** Shows the type of an active listing, and the status of any other. */
export function ListingBadge({ listing, plainTone }: ListingBadgeProps): ReactElement {
  const { t } = useTranslation('listings');
  const { type, status } = listing;

  if (status === 'reserved') {
    return <Badge label={t('statuses.reserved')} tone="swap" icon={BookmarkCheck} />;
  }
  if (status !== 'active') return <Badge label={t(`statuses.${status}`)} tone={plainTone} />;
  if (type === 'sale') return <Badge label={t('types.sale')} tone={plainTone} />;
  return <Badge label={t(`types.${type}`)} tone="swap" icon={ArrowLeftRight} />;
}
