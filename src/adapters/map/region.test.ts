import { toRegion } from './region';

it('spans one degree for 111.32 km at the equator', () => {
  expect(toRegion({ center: { lat: 0, lng: 10 }, spanKm: 111.32 })).toEqual({
    latitude: 0,
    longitude: 10,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });
});

it('doubles the longitude span at latitude 60', () => {
  expect(toRegion({ center: { lat: 60, lng: 0 }, spanKm: 111.32 }).longitudeDelta).toBeCloseTo(2);
});

it('ends at the pole', () => {
  expect(toRegion({ center: { lat: 89, lng: 0 }, spanKm: 2000 }).latitudeDelta).toBe(2);
});
