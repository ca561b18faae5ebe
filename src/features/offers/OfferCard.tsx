import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Offer } from '@/api/offers';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/dates';

import { OfferActions } from './card/OfferActions';
import { OfferCardFallback } from './card/OfferCardFallback';
import { OfferStatusLine } from './card/OfferStatusLine';
import { OfferTermsView } from './card/OfferTermsView';
import { useOffer } from './queries';

interface OfferCardProps {
  offerId: string;
}

/** An offer in the timeline of a conversation. */
export function OfferCard({ offerId }: OfferCardProps): ReactElement {
  const query = useOffer(offerId);
  return (
    <Card testID="offer-card" className="w-[310px] max-w-full gap-2.5 p-3">
      {query.data ? <OfferCardContent offer={query.data} /> : <OfferCardFallback query={query} />}
    </Card>
  );
}

function OfferCardContent({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" weight="bold" className="shrink">
          {t(`card.titles.${offer.counteredOfferId ? 'counter' : offer.kind}`)}
        </Text>
        <Text variant="caption" color="foreground-muted">
          {formatTime(offer.createdAt)}
        </Text>
      </View>
      <OfferTermsView offer={offer} />
      <OfferStatusLine offer={offer} />
      <OfferActions offer={offer} />
    </>
  );
}
