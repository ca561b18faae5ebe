import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Offer } from '@/api/offers';
import { Photo } from '@/components/Photo';
import { SwapPair, type SwapSide } from '@/components/SwapPair';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/session/useAccount';

import { formatOfferSide } from '../formatOfferSide';
import { getOfferSides, type OfferSide } from '../offerSides';
import { formatOfferTerms } from '../offerText';

const LIVE_STATUSES: Offer['status'][] = ['pending', 'accepted', 'completed'];

interface OfferTermsViewProps {
  offer: Offer;
}

/** A swap that ended without a deal shrinks to one row, so that the current offer stands out. */
export function OfferTermsView({ offer }: OfferTermsViewProps): ReactElement {
  const router = useRouter();
  const { give, get } = getOfferSides(offer, useAccount().id);
  const { currency, sellerItem } = offer;
  const isLive = LIVE_STATUSES.includes(offer.status);

  const toSwapSide = (side: OfferSide): SwapSide => ({
    photos: side.items.map((item) => item.photo),
    title: formatOfferSide(side, currency),
    links: side.items.map((item) => ({
      label: item.title,
      onPress: () => router.navigate(`/listings/${item.listingId}`),
    })),
  });

  if (offer.kind === 'swap' && isLive) {
    return <SwapPair give={toSwapSide(give)} get={toSwapSide(get)} />;
  }

  const { photo } = offer.buyerItems[0] ?? sellerItem;
  return (
    <View className="flex-row items-center gap-3">
      <Photo
        url={photo?.thumbnailUrl}
        placeholder={photo?.placeholder}
        className="h-14 w-14 rounded-thumbnail"
      />
      {offer.kind === 'price' ? (
        <View className="flex-1">
          <Text
            variant={isLive ? 'title' : 'heading'}
            color={isLive ? 'foreground' : 'foreground-muted'}
          >
            {formatOfferTerms(offer)}
          </Text>
          <Text variant="secondary" color="foreground-muted" numberOfLines={2}>
            {sellerItem.title}
          </Text>
        </View>
      ) : (
        <Text variant="secondary" color="foreground-muted" className="flex-1">
          {formatOfferTerms(offer)}
        </Text>
      )}
    </View>
  );
}
