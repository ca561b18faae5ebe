import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { MapPreview } from './MapPreview';

const center = { lat: 31.95, lng: 35.91 };

test('an area is a 500 m circle with no pin', () => {
  renderWithProviders(<MapPreview center={center} variant="area" className="h-32" />);

  const { circle, pin } = screen.getByTestId('map').props;
  expect({ circle, pin }).toEqual({ circle: { center, radiusKm: 0.5 }, pin: undefined });
});

test('a pin has no circle', () => {
  renderWithProviders(<MapPreview center={center} variant="pin" className="h-32" />);

  const { circle, pin } = screen.getByTestId('map').props;
  expect({ circle, pin }).toEqual({ circle: undefined, pin: center });
});
