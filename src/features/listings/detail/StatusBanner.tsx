import Archive from 'lucide-react-native/icons/archive';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/listings';
import { Banner } from '@/components/Banner';
import { useAccount } from '@/features/session/useAccount';

interface StatusBannerProps {
  listing: Listing;
}

/** Explains every status except `active`. */
export function StatusBanner({ listing }: StatusBannerProps): ReactElement | null {
  const { t } = useTranslation('listings');
  const viewerId = useAccount().id;

  const getReservedMessage = (): string => {
    if (listing.ownerId === viewerId) return t('detail.reservedByYou');
    return t(listing.counterpartyId === viewerId ? 'detail.reservedForYou' : 'detail.reserved');
  };

  switch (listing.status) {
    case 'active':
      return null;
    case 'reserved':
      return <Banner tone="swap" icon={BookmarkCheck} message={getReservedMessage()} />;
    case 'completed':
      return <Banner tone="primary" icon={Handshake} message={t('detail.completed')} />;
    case 'archived':
      return <Banner tone="neutral" icon={Archive} message={t('detail.archived')} />;
  }
}
