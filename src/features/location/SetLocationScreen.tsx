import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError, getFieldErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useAccount } from '@/features/session/useAccount';
import { playHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';

import { AreaNameField } from './AreaNameField';
import { getHomeLabelAt, getHomePoint } from './homePoint';
import { LocationMap } from './LocationMap';
import { getPlaceName } from './placeNames';
import { useNearestPlace } from './placeQueries';
import { PrivacyNote } from './PrivacyNote';
import { RadiusSlider } from './RadiusSlider';
import { useHomeSelection } from './useHomeSelection';
import { useUpdateLocation } from './useUpdateLocation';

export function SetLocationScreen(): ReactElement {
  const { t } = useTranslation('location');
  const account = useAccount();
  const home = getHomePoint(account);
  const [radiusKm, setRadiusKm] = useState(account.radiusKm);
  const [typedLabel, setTypedLabel] = useState<string | null>(null);
  const selection = useHomeSelection(home, radiusKm);
  const { pin } = selection;
  const { data: place } = useNearestPlace(pin);
  const update = useUpdateLocation();

  const placeName = place ? getPlaceName(place) : '';
  const label = typedLabel ?? getHomeLabelAt(account, pin) ?? placeName;
  const labelErrorCode = update.error instanceof ApiError && update.error.fieldErrors.homeLabel;

  function saveLocation(): void {
    if (!pin) return;
    update.mutate(
      { pin, label, radiusKm },
      {
        onSuccess: () => {
          playHaptic('success');
          goBack();
        },
      },
    );
  }

  return (
    <LocationMap
      viewport={selection.viewport}
      pin={pin}
      radiusKm={radiusKm}
      onPinMove={selection.movePin}
      onPointSelect={selection.selectPoint}
      devicePosition={selection.devicePosition}
      onBack={home ? goBack : undefined}
    >
      <View className="gap-1">
        <AreaNameField
          value={label}
          onChangeText={setTypedLabel}
          placeholder={pin ? placeName : t('dropPin')}
          error={labelErrorCode ? getFieldErrorMessage(labelErrorCode) : undefined}
        />
        <PrivacyNote message={t('homePrivacy')} />
      </View>
      <RadiusSlider radiusKm={radiusKm} onChange={setRadiusKm} onChangeEnd={selection.fitRadius} />
      {update.error && !labelErrorCode && (
        <ErrorBanner error={update.error} onRetry={saveLocation} />
      )}
      <Button
        label={t('save')}
        onPress={saveLocation}
        isBusy={update.isPending}
        isDisabled={!pin}
      />
    </LocationMap>
  );
}
