export interface Coordinate {
  lat: number;
  lon: number;
}

/** The true position is probably within `accuracyMeters` of the coordinate. */
export interface LocationFix extends Coordinate {
  accuracyMeters: number;
}

/** GeoJSON order: longitude, then latitude. */
export type Position = [lon: number, lat: number];
/** The last position repeats the first. */
export type Ring = Position[];
/** The outer ring, then any holes. */
export type Polygon = Ring[];

/** Longitudes are from -180 to 180, and no polygon crosses the antimeridian. */
export interface MultiPolygon {
  type: 'MultiPolygon';
  coordinates: Polygon[];
}
