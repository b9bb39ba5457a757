const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

/** In US units, with a no-break space. Examples: `260 ft`, `0.4 mi`, `12 mi`. */
export function formatDistance(meters: number): string {
  const feet = Math.max(10, Math.round(meters / METERS_PER_FOOT / 10) * 10);
  if (feet < 1000) return `${feet}\u00a0ft`;
  const miles = meters / METERS_PER_MILE;
  return `${Number(miles.toFixed(miles < 10 ? 1 : 0))}\u00a0mi`;
}
