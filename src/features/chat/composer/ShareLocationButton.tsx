import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { LocationErrorSheet } from '@/features/location/LocationErrorSheet';
import { LocationPicker } from '@/features/location/LocationPicker';
import { useDevicePosition } from '@/features/location/useDevicePosition';
import type { Coordinates } from '@/services/coordinates';

interface ShareLocationButtonProps {
  recipientName: string;
  onConfirm: (pin: Coordinates) => void;
}

/** Asks for the location permission, then shows the position as a movable pin to confirm. */
export function ShareLocationButton({
  recipientName,
  onConfirm,
}: ShareLocationButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const position = useDevicePosition();

  const confirmPin = (pin: Coordinates): void => {
    position.reset();
    onConfirm(pin);
  };

  return (
    <>
      <IconButton
        icon={MapPin}
        label={t('composer.shareLocation')}
        variant="plain"
        color="foreground-muted"
        isBusy={position.isPending}
        onPress={position.mutate}
      />
      {position.data && (
        <LocationPicker
          initialPin={position.data}
          note={t('location.note', { name: recipientName })}
          confirmLabel={t('location.send')}
          onConfirm={confirmPin}
          onClose={position.reset}
        />
      )}
      <LocationErrorSheet error={position.error} onClose={position.reset} />
    </>
  );
}
