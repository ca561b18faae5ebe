import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/dates';

import { OfferActions } from './card/OfferActions';
import { OfferCardFallback } from './card/OfferCardFallback';
import { OfferStatusLine } from './card/OfferStatusLine';
import { OfferTermsView } from './card/OfferTermsView';
import { getOfferTitle } from './offerText';
import { useOffer } from './queries';

interface OfferCardProps {
  offerId: string;
  /** Shown after the time. */
  trailing?: ReactNode;
}

/** An offer with its terms, its status and the viewer's actions. */
export function OfferCard({ offerId, trailing }: OfferCardProps): ReactElement {
  const query = useOffer(offerId);
  const offer = query.data;

  return (
    <Card testID="offer-card" className="gap-2.5 p-3">
      {offer ? (
        <>
          <View className="flex-row items-center gap-1">
            <Text role="heading" weight="bold" className="flex-1">
              {getOfferTitle(offer)}
            </Text>
            <Text variant="caption" color="foreground-muted">
              {formatTime(offer.createdAt)}
            </Text>
            {trailing}
          </View>
          <OfferTermsView offer={offer} />
          <OfferStatusLine offer={offer} />
          <OfferActions offer={offer} />
        </>
      ) : (
        <OfferCardFallback query={query} />
      )}
    </Card>
  );
}
