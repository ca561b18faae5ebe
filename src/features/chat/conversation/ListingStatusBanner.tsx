import Archive from 'lucide-react-native/icons/archive';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/conversations';
import { Banner } from '@/components/Banner';

const appearances = {
  reserved: { icon: BookmarkCheck, tone: 'swap' },
  completed: { icon: CircleCheck, tone: 'primary' },
  archived: { icon: Archive, tone: 'neutral' },
} as const;

interface ListingStatusBannerProps {
  listing: Conversation['listing'];
}

export function ListingStatusBanner({ listing }: ListingStatusBannerProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { status, isReservedForViewer } = listing;

  if (status === 'active') return null;
  const messageKey = status === 'reserved' && isReservedForViewer ? 'reservedForYou' : status;
  return <Banner {...appearances[status]} message={t(`banner.${messageKey}`)} isFullWidth />;
}
