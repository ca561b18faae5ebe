import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { formatDistance } from '@/lib/format';
import { useTheme } from '@/lib/theme';

const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 50;

interface RadiusSliderProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
  onChangeEnd: (radiusKm: number) => void;
}

export function RadiusSlider({ radiusKm, onChange, onChangeEnd }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation('location');
  const { colors } = useTheme();

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {t('radius')}
        </Text>
        <Badge label={formatDistance(radiusKm)} tone="primary" />
      </View>
      <Slider
        accessibilityLabel={t('radius')}
        accessibilityValue={{ text: formatDistance(radiusKm) }}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        tapToSeek
        value={radiusKm}
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
        minimumTrackTintColor={colors['primary-text']}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors['primary-text']}
        style={{ height: 44 }}
      />
      <View className="flex-row justify-between" aria-hidden>
        {[MIN_RADIUS_KM, MAX_RADIUS_KM].map((limitKm) => (
          <Text key={limitKm} variant="caption" color="foreground-muted">
            {formatDistance(limitKm)}
          </Text>
        ))}
      </View>
    </View>
  );
}
