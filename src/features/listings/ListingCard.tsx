import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingSummary } from '@/api/listings';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { FavoriteButton } from '@/features/saved/FavoriteButton';
import { useAccount } from '@/features/session/useAccount';
import { formatRelativeTime } from '@/lib/dates';
import { formatDistance, joinDetails } from '@/lib/format';
import { useHasLargeText } from '@/lib/useHasLargeText';

import { formatListingPrice } from './formatListingPrice';
import { getBadgeLabel } from './getBadgeLabel';
import { ListingBadge } from './ListingBadge';
import { useOpenListing } from './useOpenListing';

interface ListingCardProps {
  listing: ListingSummary;
}

/** One cell of a grid row. */
export const ListingCard = memo(function ListingCard({ listing }: ListingCardProps): ReactElement {
  const { t } = useTranslation('listings');
  const openListing = useOpenListing();
  const isOwner = listing.ownerId === useAccount().id;
  const lineCount = useHasLargeText() ? 3 : 1;
  const { title, photo, distanceKm } = listing;
  const price = formatListingPrice(listing);
  const details = joinDetails([
    isOwner ? t('ownListing') : distanceKm !== null && formatDistance(distanceKm),
    formatRelativeTime(listing.createdAt),
  ]);
  const badgeLabel = getBadgeLabel(listing);

  return (
    <View className="flex-1">
      <Card
        aria-label={joinDetails([title, price, badgeLabel !== price && badgeLabel, details])}
        onPress={() => openListing(listing)}
        className="grow p-1.5"
      >
        <Photo
          url={photo?.thumbnailUrl}
          placeholder={photo?.placeholder}
          className="aspect-square items-start justify-end rounded-control p-1.5"
        >
          <ListingBadge listing={listing} plainTone="surface" />
        </Photo>
        <View className="px-1.5 pb-1 pt-1.5">
          <Text variant="label">{price}</Text>
          <Text variant="compact" numberOfLines={lineCount}>
            {title}
          </Text>
          <Text variant="caption" color="foreground-muted" numberOfLines={lineCount}>
            {details}
          </Text>
        </View>
      </Card>
      {/* Outside the card, because screen readers cannot reach a button inside a button. */}
      {!isOwner && (
        <View className="absolute end-2 top-2">
          <FavoriteButton listingId={listing.id} size="small" />
        </View>
      )}
    </View>
  );
});
