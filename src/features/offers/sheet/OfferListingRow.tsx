import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '@/api/listings';
import type { Offer } from '@/api/offers';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { formatListingPrice } from '@/features/listings/formatListingPrice';

interface OfferListingRowProps {
  listing: Listing;
  kind: Offer['kind'];
}

/** The listing, with what its owner asks for it. */
export function OfferListingRow({ listing, kind }: OfferListingRowProps): ReactElement {
  const { t } = useTranslation('offers');
  const { photo, wants } = listing;
  return (
    <Card className="flex-row items-center gap-3 p-2.5">
      <Photo
        url={photo?.thumbnailUrl}
        placeholder={photo?.placeholder}
        className="h-14 w-14 rounded-thumbnail"
      />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={1}>
          {listing.title}
        </Text>
        {kind === 'swap' && wants ? (
          <Text variant="secondary" weight="semibold" color="swap-text" numberOfLines={2}>
            {t('sheet.wants', { wants })}
          </Text>
        ) : (
          <Text variant="secondary" color="foreground-muted">
            {t('sheet.askingPrice', { price: formatListingPrice(listing) })}
          </Text>
        )}
      </View>
    </Card>
  );
}
