import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Coordinates } from '@/services/coordinates';

import { OUTPUT_DIRECTORY } from './environment';

const KM_PER_LATITUDE_DEGREE = 111.195;

/** A grid over Saudi Arabia whose points are about 30 km apart: three default radii. */
const GRID = { origin: { lat: 20, lng: 42 }, stepDegrees: 0.3, columnCount: 20 };

/** Returns a point that no other test uses, so that tests do not see each other's listings. */
export function takeIsolatedPoint(): Coordinates {
  const index = claimPointIndex();
  return {
    lat: GRID.origin.lat + Math.floor(index / GRID.columnCount) * GRID.stepDegrees,
    lng: GRID.origin.lng + (index % GRID.columnCount) * GRID.stepDegrees,
  };
}

/** Workers are separate processes; the one that creates an index's directory owns the index. */
function claimPointIndex(): number {
  const claimDirectory = path.join(OUTPUT_DIRECTORY, 'points');
  mkdirSync(claimDirectory, { recursive: true });
  let index = 0;
  while (!mkdirSync(path.join(claimDirectory, String(index)), { recursive: true })) index += 1;
  return index;
}

export function moveNorth({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng };
}
