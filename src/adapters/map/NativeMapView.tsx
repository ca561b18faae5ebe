import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme';
import type { MapViewProps } from '@/services/mapView';

import { CIRCLE_FILL_ALPHA, googleMapStyles, MAP_PIN } from './mapStyle';
import { toCoordinates, toLatLng, toRegion } from './region';

const CAMERA_ANIMATION_MS = 350;

export function NativeMapView({
  viewport,
  pin,
  circle,
  onPinChange,
  padding,
  accessibilityLabel,
  style,
}: MapViewProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const animationMs = useReducedMotion() ? 1 : CAMERA_ANIMATION_MS;
  const isInteractive = onPinChange !== undefined;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion(viewport), animationMs);
  }, [isReady, viewport, animationMs]);

  function handlePinEvent(event: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.(toCoordinates(event.nativeEvent.coordinate));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.container, style]}
    >
      <MapView
        ref={mapRef}
        // Android always uses Google Maps; an iOS build has its SDK only together with a key.
        provider={Constants.expoConfig?.extra?.hasIosGoogleMaps ? PROVIDER_GOOGLE : undefined}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(viewport)}
        // Android throws when the padding is set before the map is ready.
        mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
        customMapStyle={googleMapStyles[colorScheme]}
        userInterfaceStyle={colorScheme}
        liteMode={!isInteractive}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePinEvent}
        onPoiClick={handlePinEvent}
      >
        {circle && (
          <Circle
            center={toLatLng(circle.center)}
            radius={circle.radiusKm * 1000}
            fillColor={colors['primary-text'] + CIRCLE_FILL_ALPHA}
            strokeColor={colors['primary-text']}
            strokeWidth={2}
          />
        )}
        {pin && (
          <Marker
            coordinate={toLatLng(pin)}
            image={MAP_PIN.image}
            // Google Maps anchors the image at its tip; Apple Maps centers it unless offset.
            centerOffset={{ x: 0, y: -MAP_PIN.height / 2 }}
            draggable={isInteractive}
            onDragEnd={handlePinEvent}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { direction: 'ltr', overflow: 'hidden' } });
