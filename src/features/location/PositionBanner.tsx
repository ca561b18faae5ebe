import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';

import type { DevicePositionError } from './useDevicePosition';

/** Explains a missing device position on a map, where search and the pin replace it. */
export function PositionBanner({ error }: { error: DevicePositionError }): ReactElement {
  const { t } = useTranslation('location');
  const settingsAction = { label: t('settings'), onPress: () => void Linking.openSettings() };

  return (
    <Banner
      tone="primary"
      icon={LocateOff}
      message={t(error.reason === 'unavailable' ? 'map.positionUnavailable' : 'map.positionDenied')}
      action={error.reason === 'blocked' ? settingsAction : undefined}
    />
  );
}
