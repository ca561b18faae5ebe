import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingStatus } from '@/api/listings';
import { EmptyState } from '@/components/EmptyState';

import { GOODS_ICONS } from '../categories';

const statusIcons: Record<ListingStatus, LucideIcon> = {
  active: Store,
  reserved: BookmarkCheck,
  completed: Handshake,
  archived: Archive,
};

interface EmptyOwnListingsProps {
  status: ListingStatus;
}

export function EmptyOwnListings({ status }: EmptyOwnListingsProps): ReactElement {
  const { t } = useTranslation('listings');
  const router = useRouter();
  return (
    <EmptyState
      icon={statusIcons[status]}
      orbitIcons={status === 'active' ? GOODS_ICONS : []}
      title={t(`mine.empty.${status}.title`)}
      message={t(`mine.empty.${status}.message`)}
      action={{ label: t('postItem'), onPress: () => router.navigate('/listings/new') }}
    />
  );
}
