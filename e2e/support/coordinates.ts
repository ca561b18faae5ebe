import type { Coordinates } from '@/services/coordinates';

const KM_PER_LATITUDE_DEGREE = 111.195;

/** A grid over Saudi Arabia whose points are about 30 km apart: three default radii. */
const GRID = { origin: { lat: 20, lng: 42 }, stepDegrees: 0.3, columnCount: 20, rowsPerWorker: 4 };

let usedPointCount = 0;

/** Returns a point that no other test uses, so that tests do not see each other's listings. */
export function takeIsolatedPoint(workerIndex: number): Coordinates {
  const index = usedPointCount++;
  const row = workerIndex * GRID.rowsPerWorker + Math.floor(index / GRID.columnCount);
  return {
    lat: GRID.origin.lat + row * GRID.stepDegrees,
    lng: GRID.origin.lng + (index % GRID.columnCount) * GRID.stepDegrees,
  };
}

export function moveNorth({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}
