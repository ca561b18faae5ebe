import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';
import { formatDistance, joinDetails } from '@/lib/format';

import { formatListingPrice } from '../formatListingPrice';
import { ListingBadge } from '../ListingBadge';

interface ListingHeadlineProps {
  listing: ListingSummary;
  isOwner: boolean;
}

export function ListingHeadline({ listing, isOwner }: ListingHeadlineProps): ReactElement {
  const { t } = useTranslation('listings');
  const { distanceKm } = listing;
  const hasDistance = !isOwner && distanceKm !== null;
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-0.5">
        <Text variant="title">{formatListingPrice(listing)}</Text>
        <ListingBadge listing={listing} plainTone="primary" />
      </View>
      <Text role="heading" variant="heading">
        {listing.title}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={hasDistance ? MapPin : Clock} size={14} color="foreground-muted" />
        <Text variant="secondary" color="foreground-muted" className="flex-1">
          {joinDetails([
            hasDistance && t('detail.distance', { distance: formatDistance(distanceKm) }),
            formatRelativeTime(listing.createdAt),
          ])}
        </Text>
      </View>
    </View>
  );
}
