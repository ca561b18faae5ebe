import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '@/api/listings';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Paragraphs } from '@/components/Paragraphs';
import { MapPreview } from '@/features/location/MapPreview';
import { SwapMatchesBanner } from '@/features/matches/SwapMatchesBanner';
import { getLanguage } from '@/lib/i18n';

import { ListingChats } from './ListingChats';
import { ListingFacts } from './ListingFacts';
import { SellerCard } from './SellerCard';
import { StatusBanner } from './StatusBanner';

interface ListingBodyProps {
  listing: Listing;
  isOwner: boolean;
}

/** The part of the detail screen that list data cannot show. */
export function ListingBody({ listing, isOwner }: ListingBodyProps): ReactElement {
  const { t } = useTranslation('listings');
  const place = (getLanguage() === 'ar' && listing.placeNameAr) || listing.placeName;
  const canHaveMatches = isOwner && listing.status === 'active' && listing.type !== 'sale';

  return (
    <View className="gap-3">
      <StatusBanner listing={listing} />
      {listing.wants ? (
        <Banner
          tone="swap"
          icon={ArrowLeftRight}
          title={t('detail.wants')}
          message={listing.wants}
        />
      ) : null}
      {listing.description ? <Paragraphs text={listing.description} isSelectable /> : null}
      <ListingFacts listing={listing} />
      {canHaveMatches && <SwapMatchesBanner listingId={listing.id} />}
      <SellerCard seller={listing.owner} />
      {isOwner && <ListingChats listingId={listing.id} />}
      <Card>
        <MapPreview
          center={{ lat: listing.publicLat, lng: listing.publicLng }}
          variant="area"
          className="mx-1.5 mt-1.5 h-40"
        />
        <ListRow icon={MapPin} title={t('detail.near', { place })} />
      </Card>
    </View>
  );
}
