import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { OfferCard } from '@/features/offers/OfferCard';

import type { BubbleProps } from './Bubble';
import { StatusIcon } from './StatusIcon';

const CARD_WIDTH = 310;

interface OfferBubbleProps extends Pick<BubbleProps, 'status' | 'onLongPress'> {
  offerId: string;
}

/** The card's photos and buttons take most presses, so the menu also has a button of its own. */
export function OfferBubble({ offerId, status, onLongPress }: OfferBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { fontScale } = useWindowDimensions();
  const statusIcon = status && (
    <View accessible role="img" aria-label={t(`status.${status}`)}>
      <StatusIcon status={status} isOnPrimary={false} />
    </View>
  );
  const menuButton = onLongPress && (
    <View className="-my-3 -me-2.5 -ms-1.5">
      <IconButton
        icon={Ellipsis}
        label={t('actions.title')}
        variant="plain"
        size="small"
        color="foreground-muted"
        onPress={onLongPress}
      />
    </View>
  );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      className="max-w-full"
      style={{ width: CARD_WIDTH * Math.max(fontScale, 1) }}
    >
      <OfferCard offerId={offerId} trailing={statusIcon ?? menuButton} />
    </Pressable>
  );
}
