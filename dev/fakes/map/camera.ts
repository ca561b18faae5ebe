import type { Coordinates } from '@/services/coordinates';
import type { MapViewport } from '@/services/mapView';
import { geoMercator, type GeoProjection } from 'd3-geo';

export type Point = [x: number, y: number];

/** The size of the map element, and the covered strips at its top and bottom, in pixels. */
interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

const EARTH_RADIUS_KM = 6371;
const MAX_LATITUDE = 80;
const MIN_SPAN_KM = 0.2;
const MAX_SPAN_KM = 20_000;

function getFrameCenter({ width, height, top, bottom }: Frame): Point {
  return [width / 2, (height + top - bottom) / 2];
}

export function getPixelsPerKm({ spanKm }: MapViewport, frame: Frame): number {
  return Math.max(Math.min(frame.width, frame.height - frame.top - frame.bottom), 1) / spanKm;
}

export function createProjection(camera: MapViewport, frame: Frame): GeoProjection {
  const { lat, lng } = camera.center;
  return geoMercator()
    .center([lng, lat])
    .scale(getPixelsPerKm(camera, frame) * EARTH_RADIUS_KM * Math.cos((lat * Math.PI) / 180))
    .translate(getFrameCenter(frame));
}

export function projectPoint(projection: GeoProjection, { lat, lng }: Coordinates): Point {
  return projection([lng, lat]) ?? [0, 0];
}

export function unprojectPoint(projection: GeoProjection, point: Point): Coordinates {
  const [lng, lat] = projection.invert?.(point) ?? [0, 0];
  return { lat: clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE), lng };
}

export function panCamera(camera: MapViewport, frame: Frame, [dx, dy]: Point): MapViewport {
  const [x, y] = getFrameCenter(frame);
  return { ...camera, center: unprojectPoint(createProjection(camera, frame), [x - dx, y - dy]) };
}

export function zoomCamera(camera: MapViewport, spanFactor: number): MapViewport {
  return { ...camera, spanKm: clampNumber(camera.spanKm * spanFactor, MIN_SPAN_KM, MAX_SPAN_KM) };
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
