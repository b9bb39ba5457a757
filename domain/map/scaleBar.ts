import { METERS_PER_FOOT, METERS_PER_MILE } from '../geo/formatDistance';
import { getMetersPerPoint, type MapCamera } from './camera';

const MILE = { symbol: 'mi', meters: METERS_PER_MILE };
const FOOT = { symbol: 'ft', meters: METERS_PER_FOOT };

/** The longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidthPoints`. */
export function computeScaleBar(
  camera: MapCamera,
  maxWidthPoints: number,
): { text: string; widthPoints: number } {
  const maxMeters = maxWidthPoints * getMetersPerPoint(camera);
  const unit = maxMeters < MILE.meters ? FOOT : MILE;
  const maxLength = maxMeters / unit.meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxLength) ?? 1;
  const length = multiplier * magnitude;
  return { text: `${length} ${unit.symbol}`, widthPoints: (maxWidthPoints * length) / maxLength };
}
