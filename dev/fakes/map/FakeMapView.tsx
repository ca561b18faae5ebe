import { CIRCLE_FILL_ALPHA, MAP_PIN } from '@/adapters/map/mapStyle';
import { useTheme } from '@/lib/theme';
import type { Coordinates } from '@/services/coordinates';
import type { MapViewport, MapViewProps } from '@/services/mapView';
import { type PointerEvent, type ReactElement, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import {
  createProjection,
  getPixelsPerKm,
  panCamera,
  type Point,
  projectPoint,
  unprojectPoint,
  zoomCamera,
} from './camera';
import { CountryLayer } from './CountryLayer';
import { StreetLayer } from './StreetLayer';

const MAX_STREET_SPAN_KM = 200;
const MAX_TAP_DISTANCE = 4;
const ZOOM_PER_WHEEL_PIXEL = 1.002;
const PIN_WIDTH = 40;

interface Drag {
  start: Point;
  startCamera: MapViewport;
  isOnPin: boolean;
}

/** A map for the browser: drag to pan, scroll to zoom, and click or drag to move the pin. */
export function FakeMapView({
  viewport,
  pin,
  circle,
  onPinChange,
  padding = { top: 0, bottom: 0 },
  accessibilityLabel,
  style,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [draggedPin, setDraggedPin] = useState<Coordinates | null>(null);
  const dragRef = useRef<Drag | null>(null);

  // A gesture's camera applies until the viewport that it started from is replaced.
  const [gesture, setGesture] = useState({ viewport, camera: viewport });
  const camera = gesture.viewport === viewport ? gesture.camera : viewport;

  const frame = { ...size, ...padding };
  const projection = createProjection(camera, frame);
  const BaseLayer = camera.spanKm > MAX_STREET_SPAN_KM ? CountryLayer : StreetLayer;
  const pinPoint = pin && projectPoint(projection, draggedPin ?? pin);
  const circlePoint = circle && projectPoint(projection, circle.center);

  function handlePointerDown(event: PointerEvent<HTMLElement>): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const isOnPin = (event.target as Element).closest('[data-testid=map-pin]') !== null;
    dragRef.current = { start: getLocalPoint(event), startCamera: camera, isOnPin };
  }

  function handlePointerMove(event: PointerEvent<HTMLElement>): void {
    const drag = dragRef.current;
    if (!drag) return;
    const [dx, dy] = getDragOffset(drag, event);
    if (drag.isOnPin && pinPoint) {
      const [x, y] = projectPoint(projection, pin);
      setDraggedPin(unprojectPoint(projection, [x + dx, y + dy]));
    } else {
      setGesture({ viewport, camera: panCamera(drag.startCamera, frame, [dx, dy]) });
    }
  }

  function handlePointerUp(event: PointerEvent<HTMLElement>): void {
    const drag = dragRef.current;
    if (draggedPin) {
      onPinChange?.(draggedPin);
    } else if (drag && Math.hypot(...getDragOffset(drag, event)) <= MAX_TAP_DISTANCE) {
      onPinChange?.(unprojectPoint(projection, getLocalPoint(event)));
    }
    dragRef.current = null;
    setDraggedPin(null);
  }

  return (
    <View
      testID="map"
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.container, !onPinChange && styles.preview, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && (
        <div
          style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' }}
          onPointerDown={handlePointerDown}
          onPointerMove={handlePointerMove}
          onPointerUp={handlePointerUp}
          onWheel={({ deltaY }) =>
            setGesture({ viewport, camera: zoomCamera(camera, ZOOM_PER_WHEEL_PIXEL ** deltaY) })
          }
        >
          <svg width="100%" height="100%">
            <BaseLayer projection={projection} />
            {circlePoint && (
              <circle
                cx={circlePoint[0]}
                cy={circlePoint[1]}
                r={circle.radiusKm * getPixelsPerKm(camera, frame)}
                fill={colors['primary-text'] + CIRCLE_FILL_ALPHA}
                stroke={colors['primary-text']}
                strokeWidth={2}
              />
            )}
          </svg>
          {pinPoint && (
            <Image
              testID="map-pin"
              source={MAP_PIN.image}
              style={[
                styles.pin,
                { left: pinPoint[0] - PIN_WIDTH / 2, top: pinPoint[1] - MAP_PIN.height },
              ]}
            />
          )}
        </div>
      )}
    </View>
  );
}

function getLocalPoint(event: PointerEvent<HTMLElement>): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return [event.clientX - left, event.clientY - top];
}

function getDragOffset({ start }: Drag, event: PointerEvent<HTMLElement>): Point {
  const [x, y] = getLocalPoint(event);
  return [x - start[0], y - start[1]];
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  preview: { pointerEvents: 'none' },
  pin: { position: 'absolute', width: PIN_WIDTH, height: MAP_PIN.height },
});
