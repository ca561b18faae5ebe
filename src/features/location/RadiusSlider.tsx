import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { formatDistance } from '@/lib/format';

import { Slider } from './Slider';

const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 50;

interface RadiusSliderProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
  onChangeEnd: (radiusKm: number) => void;
}

export function RadiusSlider({ radiusKm, onChange, onChangeEnd }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation('location');

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {t('radius')}
        </Text>
        <Badge label={formatDistance(radiusKm)} tone="primary" />
      </View>
      <View className="flex-row items-center gap-2.5">
        <LimitLabel radiusKm={MIN_RADIUS_KM} />
        <Slider
          label={t('radius')}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          value={radiusKm}
          valueText={formatDistance(radiusKm)}
          onChange={onChange}
          onChangeEnd={onChangeEnd}
        />
        <LimitLabel radiusKm={MAX_RADIUS_KM} />
      </View>
    </View>
  );
}

function LimitLabel({ radiusKm }: Pick<RadiusSliderProps, 'radiusKm'>): ReactElement {
  return (
    <Text aria-hidden variant="caption" color="foreground-muted">
      {formatDistance(radiusKm)}
    </Text>
  );
}
