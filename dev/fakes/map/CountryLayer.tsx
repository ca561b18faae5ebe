import { mapColors } from '@/adapters/map/mapStyle';
import { useTheme } from '@/lib/theme';
import { geoPath, type GeoProjection } from 'd3-geo';
import type { ReactElement } from 'react';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const world: Topology<{
  countries: GeometryCollection;
}> = require('world-atlas/countries-50m.json');

export function CountryLayer({ projection }: { projection: GeoProjection }): ReactElement {
  const { land, water, label } = mapColors[useTheme().colorScheme];
  const outline = geoPath(projection)(feature(world, world.objects.countries)) ?? '';

  return (
    <>
      <rect width="100%" height="100%" fill={water} />
      <path d={outline} fill={land} stroke={label} strokeOpacity={0.35} strokeLinejoin="round" />
    </>
  );
}
