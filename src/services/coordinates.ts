/** A WGS 84 point in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}
