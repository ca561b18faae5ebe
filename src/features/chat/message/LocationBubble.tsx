import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/toastStore';
import { MapPreview } from '@/features/location/MapPreview';
import type { Coordinates } from '@/services/coordinates';

import { Bubble, type BubbleProps } from './Bubble';

interface LocationBubbleProps extends BubbleProps {
  pin: Coordinates;
}

/** Each system opens its URL in the installed maps app, or else in the browser. */
function getMapsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${lat},${lng}`
    : `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

export function LocationBubble({ pin, ...bubbleProps }: LocationBubbleProps): ReactElement {
  const { t } = useTranslation('chat');

  const openMaps = (): void => {
    Linking.openURL(getMapsUrl(pin)).catch(() => showToast(t('message.mapsFailed'), 'error'));
  };

  return (
    <Bubble onPress={openMaps} {...bubbleProps} isMedia caption={t('message.openInMaps')}>
      <MapPreview center={pin} variant="pin" className="h-32" />
    </Bubble>
  );
}
