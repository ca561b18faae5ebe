import { fireEvent, screen } from '@testing-library/react-native';
import type * as React from 'react';
import type * as ReactNative from 'react-native';

import type { MapViewProps } from '@/services/mapView';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { NativeMapView } from './NativeMapView';
import { toRegion } from './region';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof React>('react');
  const { View } = jest.requireActual<typeof ReactNative>('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Circle: (props: object) => <View testID="circle" {...props} />,
    Marker: (props: object) => <View testID="marker" {...props} />,
  };
});

const center = { lat: 31.95, lng: 35.92 };
const baseProps = { viewport: { center, spanKm: 20 }, accessibilityLabel: 'Map' };
const pinEvent = { nativeEvent: { coordinate: { latitude: 32, longitude: 36 } } };

function renderMap(props: Partial<MapViewProps> = {}): void {
  renderWithProviders(<NativeMapView {...baseProps} onPinChange={jest.fn()} {...props} />);
}

it.each([
  ['map', 'press'],
  ['marker', 'dragEnd'],
])('moves the pin on a %s %s event', (testId, eventName) => {
  const onPinChange = jest.fn();
  renderMap({ pin: center, onPinChange });

  fireEvent(screen.getByTestId(testId), eventName, pinEvent);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 32, lng: 36 });
});

it('draws the circle with its radius in meters', () => {
  renderMap({ circle: { center, radiusKm: 0.5 } });

  expect(screen.getByTestId('circle')).toHaveProp('radius', 500);
});

it('moves the camera to a new viewport', () => {
  const viewport = { center: { lat: 30, lng: 31 }, spanKm: 5 };
  renderMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(<NativeMapView {...baseProps} viewport={viewport} />);

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(toRegion(viewport), expect.any(Number));
});

it('applies the padding only once the map is ready', () => {
  renderMap({ padding: { top: 100, bottom: 200 } });
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 100, bottom: 200 });
});

it('passes the touches on a preview to its parent', () => {
  renderMap({ onPinChange: undefined });

  expect(screen.getByRole('img', { name: 'Map' })).toHaveProp('pointerEvents', 'none');
});
