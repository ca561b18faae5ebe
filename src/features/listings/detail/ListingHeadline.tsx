import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Condition, ListingSummary } from '@/api/listings';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';
import { formatDistance, joinDetails } from '@/lib/format';

import { formatListingPrice } from '../formatListingPrice';
import { ListingBadge } from '../ListingBadge';

interface ListingHeadlineProps {
  listing: ListingSummary & { condition?: Condition };
  isOwner: boolean;
}

export function ListingHeadline({ listing, isOwner }: ListingHeadlineProps): ReactElement {
  const { t } = useTranslation('listings');
  const { condition, distanceKm } = listing;
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title">{formatListingPrice(listing)}</Text>
        <ListingBadge listing={listing} plainTone="primary" />
      </View>
      <Text role="heading" variant="heading">
        {listing.title}
      </Text>
      <Text variant="secondary" color="foreground-muted">
        {joinDetails([
          t(`categories.${listing.category}`),
          condition && t(`conditions.${condition}`),
          !isOwner && distanceKm !== null && formatDistance(distanceKm),
          formatRelativeTime(listing.createdAt),
        ])}
      </Text>
    </View>
  );
}
