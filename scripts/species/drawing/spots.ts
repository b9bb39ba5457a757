import { randomLcg } from 'd3-random';

import { createEllipse, fillPolygon, type Layer } from './canvas';
import { interpolate, mixPoints, type Point } from './curves';
import type { Spots } from './fish';
import { getNoise } from './noise';

const ATTEMPTS_PER_SPOT = 30;

/** Scatters up to `count` spots that do not touch. `getCenter` maps the unit square to the surface. */
export function drawSpots(
  layer: Layer,
  spots: Spots,
  getCenter: (along: number, across: number) => Point,
): void {
  const { color, count, haloColor, elongation = 1, roughness = 0.5, spacing = 1.5 } = spots;
  const random = randomLcg(count);
  const placedSpots: (Point & { radius: number })[] = [];

  for (
    let attempt = 0;
    attempt < count * ATTEMPTS_PER_SPOT && placedSpots.length < count;
    attempt += 1
  ) {
    const center = getCenter(random(), random());
    const radius = interpolate(...spots.radius, random());
    const isCrowded = placedSpots.some(
      (other) =>
        Math.hypot((other.x - center.x) / elongation, other.y - center.y) <
        spacing * (other.radius + radius),
    );
    if (isCrowded) continue;
    placedSpots.push({ ...center, radius });

    const outline = createEllipse(center, radius * elongation, radius).map((point) =>
      mixPoints(
        center,
        point,
        1 + 2.4 * roughness * (getNoise(point.x / radius / 1.3, point.y / radius / 1.3) - 0.5),
      ),
    );
    if (haloColor)
      fillPolygon(layer, createEllipse(center, radius * 1.6), { color: haloColor, blur: 0.8 });
    fillPolygon(layer, outline, {
      color,
      opacity: interpolate(0.72, 1, random()),
      blur: radius / 9,
    });
  }
}
