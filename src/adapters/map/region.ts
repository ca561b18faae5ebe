import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '@/services/coordinates';
import type { MapViewport } from '@/services/mapView';

const KM_PER_LATITUDE_DEGREE = 111.32;
const MAX_LATITUDE = 90;
const MAX_LONGITUDE_DELTA = 180;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

/** Returns a square of `spanKm`, cut off at a pole: MapKit throws on a region that crosses one. */
export function toRegion({ center, spanKm }: MapViewport): Region {
  const spanDegrees = spanKm / KM_PER_LATITUDE_DEGREE;
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return {
    ...toLatLng(center),
    latitudeDelta: Math.min(spanDegrees, 2 * (MAX_LATITUDE - Math.abs(center.lat))),
    longitudeDelta: Math.min(spanDegrees / longitudeScale, MAX_LONGITUDE_DELTA),
  };
}
