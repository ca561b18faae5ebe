import { clsx } from 'clsx';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { Coordinates } from '@/services/coordinates';
import { useServices } from '@/services/ServicesContext';

const AREA_RADIUS_KM = 0.5;
const SPAN_KM = 1.4;

interface MapPreviewProps {
  center: Coordinates;
  /** `area` draws a circle with no centre mark, for a point that is only approximate. */
  variant: 'area' | 'pin';
  /** Must set a height. */
  className: string;
  onPress?: () => void;
}

export function MapPreview({ center, variant, className, onPress }: MapPreviewProps): ReactElement {
  const { t } = useTranslation('location');
  const { MapView } = useServices();
  const { lat, lng } = center;
  const viewport = useMemo(() => ({ center: { lat, lng }, spanKm: SPAN_KM }), [lat, lng]);
  const isArea = variant === 'area';
  const label = t(isArea ? 'preview.area' : 'preview.pin');

  return (
    <View className={clsx('overflow-hidden rounded-control border border-border', className)}>
      <MapView
        viewport={viewport}
        pin={isArea ? undefined : center}
        circle={isArea ? { center, radiusKm: AREA_RADIUS_KM } : undefined}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
      {isArea && <Badge label={label} tone="surface" className="absolute start-2.5 top-2.5" />}
      {onPress && (
        <Pressable
          role="button"
          aria-label={t('preview.open')}
          onPress={onPress}
          className="absolute inset-0 active:bg-foreground/10"
        />
      )}
    </View>
  );
}
