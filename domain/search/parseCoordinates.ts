import { isNearAlaska } from '../geo/alaskaExtent';
import type { Coordinate } from '../geo/geometry';

const LABEL_PATTERN =
  /lat(itude)?|long?(itude)?|lng|gps|deg(rees)?|min(utes)?|sec(onds)?|north|n(?![a-z])/g;
const DECIMAL_COMMAS_PATTERN = /^\D*\d+,\d+[^\d.]+\d+,\d+\D*$/;

/** Degrees from degrees, minutes and seconds, of which only the last may have a fraction. */
function combineDegrees(parts: number[]): number {
  const isValid = parts.every(
    (part, index) =>
      (index === 0 || part < 60) && (index === parts.length - 1 || Number.isInteger(part)),
  );
  return isValid ? parts.reduce((sum, part, index) => sum + part / 60 ** index, 0) : NaN;
}

/**
 * The positions in Alaska that `text` can mean, in decimal degrees or with minutes and seconds. In
 * Alaska the smaller number is the latitude, and a longitude needs no sign, except in the far
 * Aleutians: there, one without a sign gives a position on each side of 180°.
 */
export function parseCoordinates(text: string): Coordinate[] {
  const bareText = text.toLowerCase().replace(LABEL_PATTERN, ' ');
  const hemisphere = bareText.replace(/[^a-z]/g, '');
  if (!/^(w(est)?|e(ast)?)?$/.test(hemisphere)) return [];

  const decimalText = DECIMAL_COMMAS_PATTERN.test(bareText)
    ? bareText.replace(/(\d+),(\d+)/g, '$1.$2')
    : bareText;
  const numbers = (decimalText.match(/\d+(\.\d+)?/g) ?? []).map(Number);
  if (![2, 4, 6].includes(numbers.length)) return [];
  const first = combineDegrees(numbers.slice(0, numbers.length / 2));
  const second = combineDegrees(numbers.slice(numbers.length / 2));

  const isEast = hemisphere.startsWith('e');
  const isWest = !isEast && (hemisphere !== '' || /[-\u2010-\u2015\u2212]/.test(bareText));
  const lat = Math.min(first, second);
  const degrees = Math.max(first, second);
  const longitudes = [...(isEast ? [] : [-degrees]), ...(isWest ? [] : [degrees])];
  return longitudes.map((lon) => ({ lat, lon })).filter(isNearAlaska);
}
