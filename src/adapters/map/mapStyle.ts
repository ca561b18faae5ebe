import type { MapStyleElement } from 'react-native-maps';

import type { ColorScheme } from '@/lib/theme';

export const MAP_PIN = { image: require('../../../assets/map-pin.png') as number, height: 50 };

/** Appended to a `#RRGGBB` color, it gives the circle's fill an opacity of 16%. */
export const CIRCLE_FILL_ALPHA = '29';

export const mapColors = {
  light: { land: '#EBEEE8', road: '#FFFFFF', park: '#D3E9D2', water: '#C3DEE4', label: '#566461' },
  dark: { land: '#0A1212', road: '#22302E', park: '#0F241D', water: '#0B222C', label: '#9EADA9' },
} satisfies Record<ColorScheme, Record<string, string>>;

function createGoogleMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { land, road, park, water, label } = mapColors[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const googleMapStyles = {
  light: createGoogleMapStyle('light'),
  dark: createGoogleMapStyle('dark'),
};
