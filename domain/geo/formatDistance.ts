export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

/** In US units, with a no-break space. Examples: `260 ft`, `0.4 mi`, `12 mi`. */
export function formatDistance(meters: number): string {
  const feet = Math.max(10, Math.round(meters / METERS_PER_FOOT / 10) * 10);
  if (feet < 1000) return `${feet}\u00a0ft`;
  const miles = meters / METERS_PER_MILE;
  return `${Number(miles.toFixed(miles < 10 ? 1 : 0))}\u00a0mi`;
}

/** Hunters judge short ranges in yards. Examples: `5 yd`, `430 yd`, `1.2 mi`. */
export function formatRange(meters: number): string {
  const exactYards = meters / (3 * METERS_PER_FOOT);
  const stepYards = exactYards < 100 ? 1 : 10;
  const yards = Math.max(1, Math.round(exactYards / stepYards) * stepYards);
  return yards < 1000 ? `${yards}\u00a0yd` : formatDistance(meters);
}
