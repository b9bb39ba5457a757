import { METERS_PER_MILE } from '../geo/formatDistance';
import { getMetersPerPoint, type MapCamera } from './camera';

/** The longest distance of 1, 2 or 5 miles times a power of ten that fits in `maxWidthPoints`. */
export function computeScaleBar(
  camera: MapCamera,
  maxWidthPoints: number,
): { miles: number; widthPoints: number } {
  const milesPerPoint = getMetersPerPoint(camera) / METERS_PER_MILE;
  const maxMiles = maxWidthPoints * milesPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMiles));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxMiles) ?? 1;
  const miles = Number((multiplier * magnitude).toPrecision(1));
  return { miles, widthPoints: miles / milesPerPoint };
}
