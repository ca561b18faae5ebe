import { mapColors } from '@/adapters/map/mapStyle';
import { useTheme } from '@/lib/theme';
import type { GeoProjection } from 'd3-geo';
import { type ReactElement, useId } from 'react';

import { projectPoint } from './camera';

const TILE_SIZE = 480;
const STREET_SPACING = 30;
const BEND_AMPLITUDE = 18;
const SPACING_VARIATION = 9;
const SEGMENT_LENGTH = 12;

/** Returns parallel curves, about `spacing` apart in both directions, that repeat with the tile. */
function createStreetPath(spacing: number): string {
  const commands: string[] = [];
  for (let offset = -spacing; offset <= TILE_SIZE + spacing; offset += spacing) {
    const position = offset + SPACING_VARIATION * Math.sin((6 * Math.PI * offset) / TILE_SIZE);
    const vertical: string[] = [];
    const horizontal: string[] = [];
    for (let step = -SEGMENT_LENGTH; step <= TILE_SIZE + SEGMENT_LENGTH; step += SEGMENT_LENGTH) {
      const angle = (2 * Math.PI * step) / TILE_SIZE;
      vertical.push(`${position + BEND_AMPLITUDE * Math.sin(angle)},${step}`);
      horizontal.push(`${step},${position + BEND_AMPLITUDE * Math.cos(angle)}`);
    }
    commands.push(`M${vertical.join('L')}`, `M${horizontal.join('L')}`);
  }
  return commands.join('');
}

const MINOR_STREETS = createStreetPath(STREET_SPACING);
const MAIN_STREETS = createStreetPath(STREET_SPACING * 8);

/** A schematic street grid that pans and zooms with the map. It shows no real streets. */
export function StreetLayer({ projection }: { projection: GeoProjection }): ReactElement {
  const patternId = useId();
  const { land, road, park } = mapColors[useTheme().colorScheme];
  // The pattern grows with the zoom, and restarts each time that the scale doubles.
  const scale = 2 ** (Math.log2(projection.scale()) % 1);
  const [x, y] = projectPoint(projection, { lat: 0, lng: 0 }).map(
    (origin) => origin % (TILE_SIZE * scale),
  );

  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) scale(${scale})`}
      >
        <rect x={70} y={95} width={105} height={70} rx={30} fill={park} />
        <rect x={300} y={310} width={80} height={110} rx={34} fill={park} />
        <path d={MINOR_STREETS} fill="none" stroke={road} strokeWidth={1.5} />
        <path d={MAIN_STREETS} fill="none" stroke={road} strokeWidth={5} />
      </pattern>
      <rect width="100%" height="100%" fill={land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
