import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';

import type { DevicePositionError } from './useDevicePosition';

interface LocationErrorSheetProps {
  error: DevicePositionError | null;
  onClose: () => void;
}

/** Explains why an action that needs the device position cannot continue. */
export function LocationErrorSheet({ error, onClose }: LocationErrorSheetProps): ReactElement {
  const { t } = useTranslation('location');
  const reason = error?.reason === 'unavailable' ? 'unavailable' : 'permission';

  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  return (
    <ConfirmSheet
      isOpen={error !== null}
      onClose={onClose}
      title={t(`positionRequired.${reason}.title`)}
      message={t(`positionRequired.${reason}.message`)}
      confirmLabel={t('openSettings')}
      onConfirm={openSettings}
    />
  );
}
