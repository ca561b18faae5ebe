import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Coordinates } from '@/services/coordinates';

import { LocationMap } from './LocationMap';
import { getPlaceName } from './placeNames';
import { useNearestPlace } from './placeQueries';
import { PrivacyNote } from './PrivacyNote';
import { useDevicePosition } from './useDevicePosition';

const SPAN_KM = 2;

interface LocationPickerProps {
  initialPin: Coordinates;
  /** Says who will see the point. */
  note: string;
  confirmLabel: string;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen modal for choosing one point. It is open for as long as it is mounted. */
export function LocationPicker({
  initialPin,
  note,
  confirmLabel,
  onConfirm,
  onClose,
}: LocationPickerProps): ReactElement {
  const { t } = useTranslation('location');
  const [pin, setPin] = useState(initialPin);
  const [viewport, setViewport] = useState({ center: initialPin, spanKm: SPAN_KM });
  const devicePosition = useDevicePosition();
  const { data: place } = useNearestPlace(pin);

  function selectPoint(point: Coordinates): void {
    setPin(point);
    setViewport({ center: point, spanKm: SPAN_KM });
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <LocationMap
        viewport={viewport}
        pin={pin}
        onPinMove={setPin}
        onPointSelect={selectPoint}
        devicePosition={devicePosition}
        onBack={onClose}
      >
        <View className="gap-1">
          <Text variant="heading">
            {place ? t('nearPlace', { place: getPlaceName(place) }) : t('pinnedSpot')}
          </Text>
          <PrivacyNote message={note} />
        </View>
        <Button label={confirmLabel} onPress={() => onConfirm(pin)} />
      </LocationMap>
    </Modal>
  );
}
