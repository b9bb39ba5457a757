import { getMetersPerPoint } from '@ptarmigan/domain/map/camera';

import { computeGridAxes, type ElevationGrid } from '../sources/elevationGrid';

type Rgb = [red: number, green: number, blue: number];

/** Pale green lowlands, buff uplands and grey rock. */
const HEIGHT_TINTS: { meters: number; color: Rgb }[] = [
  { meters: 0, color: [226, 236, 211] },
  { meters: 450, color: [230, 237, 210] },
  { meters: 900, color: [242, 239, 217] },
  { meters: 1400, color: [242, 233, 215] },
  { meters: 2000, color: [240, 236, 230] },
  { meters: 3000, color: [250, 250, 250] },
];
const SHADOW_COLOR: Rgb = [96, 104, 116];
const HIGHLIGHT_COLOR: Rgb = [255, 254, 246];
const MAX_SHADOW_OPACITY = 0.52;
const MAX_HIGHLIGHT_OPACITY = 0.7;
/** A unit vector to a light in the northwest, 45° up. Its y grows southward. */
const LIGHT = { x: -0.5, y: -0.5, z: Math.SQRT1_2 };

/** One colour for each whole metre. */
const TINTS_BY_METER = HEIGHT_TINTS.flatMap((lower, index) => {
  const upper = HEIGHT_TINTS[index + 1];
  if (!upper) return [lower.color];
  const length = upper.meters - lower.meters;
  return Array.from({ length }, (_, step) =>
    lower.color.map(
      (value, channel) => value + (((upper.color[channel] ?? 0) - value) * step) / length,
    ),
  );
});

/** Averaging flattens slopes at small scales, so they are steepened in return. */
function getExaggeration(zoom: number): number {
  return 1.5 + 2 ** (0.9 * (8.2 - zoom));
}

/** From -1 (facing away from the light) through 0 (level) to 1 (facing it). */
function computeIllumination(slopeX: number, slopeY: number): number {
  const cosine =
    (LIGHT.z - slopeX * LIGHT.x - slopeY * LIGHT.y) / Math.sqrt(1 + slopeX ** 2 + slopeY ** 2);
  return cosine > LIGHT.z ? (cosine - LIGHT.z) / (1 - LIGHT.z) : Math.max(cosine - LIGHT.z, -1);
}

/** Returns one RGBA pixel for each sample, transparent where a neighbouring height is unknown. */
export function shadeRelief(grid: ElevationGrid): Uint8ClampedArray {
  const { heights, opacities, size, zoom, spacingPoints } = grid;
  const { latitudes } = computeGridAxes(grid);
  const pixels = new Uint8ClampedArray(heights.length * 4);
  for (let row = 1; row < size - 1; row++) {
    const metersPerPoint = getMetersPerPoint({
      center: { lat: latitudes[row] ?? 0, lon: 0 },
      zoom,
    });
    const slopeScale = getExaggeration(zoom) / (2 * spacingPoints * metersPerPoint);
    for (let index = row * size + 1; index < (row + 1) * size - 1; index++) {
      const illumination = computeIllumination(
        ((heights[index + 1] ?? 0) - (heights[index - 1] ?? 0)) * slopeScale,
        ((heights[index + size] ?? 0) - (heights[index - size] ?? 0)) * slopeScale,
      );
      if (Number.isNaN(illumination + (heights[index] ?? 0))) continue;
      const meters = Math.min(
        Math.max(Math.round(heights[index] ?? 0), 0),
        TINTS_BY_METER.length - 1,
      );
      const tint = TINTS_BY_METER[meters] ?? [];
      const overlay = illumination > 0 ? HIGHLIGHT_COLOR : SHADOW_COLOR;
      const opacity =
        illumination > 0
          ? illumination * MAX_HIGHLIGHT_OPACITY
          : -illumination * MAX_SHADOW_OPACITY;
      for (let channel = 0; channel < 3; channel++) {
        pixels[index * 4 + channel] =
          (tint[channel] ?? 0) + ((overlay[channel] ?? 0) - (tint[channel] ?? 0)) * opacity;
      }
      pixels[index * 4 + 3] = 255 * (opacities[index] ?? 0);
    }
  }
  return pixels;
}
