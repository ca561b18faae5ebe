import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Handshake from 'lucide-react-native/icons/handshake';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Offer } from '@/api/offers';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/session/useAccount';

const badges = {
  pending: { tone: 'neutral', icon: Clock },
  accepted: { tone: 'swap', icon: Handshake },
  completed: { tone: 'primary', icon: CircleCheck },
  declined: { tone: 'neutral', icon: X },
  countered: { tone: 'neutral', icon: Repeat },
  withdrawn: { tone: 'neutral', icon: X },
  invalidated: { tone: 'neutral', icon: Ban },
  cancelled: { tone: 'neutral', icon: Ban },
} as const;

interface OfferStatusLineProps {
  offer: Offer;
}

/** The status, with its cause or the next step. The recipient of a pending offer sees buttons. */
export function OfferStatusLine({ offer }: OfferStatusLineProps): ReactElement | null {
  const { t } = useTranslation('offers');
  const isSender = useAccount().id === offer.senderId;
  const { status, endReason, kind } = offer;
  if (status === 'pending' && !isSender) return null;

  const nextStep = status === 'accepted' && t(`card.nextSteps.${kind}`);
  const explanation = endReason ? t(`card.endReasons.${endReason}`) : nextStep;
  return (
    <View aria-live="polite" className="items-start gap-1.5">
      <Badge label={t(`card.statuses.${status}`)} {...badges[status]} />
      {explanation ? (
        <Text variant="secondary" color="foreground-muted">
          {explanation}
        </Text>
      ) : null}
    </View>
  );
}
