import { createAreaIndex, type AreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { Coordinate, MultiPolygon, Ring } from '@ptarmigan/domain/geo/geometry';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { areas, specialAreas } from './tables';

interface Shape {
  geometry: MultiPolygon;
}

/** At most about a kilometer. */
const SAMPLE_STEP_DEGREES = 0.01;

/** The vertices of `ring`, and points between them, since a long edge may cross a whole subunit. */
function sampleRing(ring: Ring): Coordinate[] {
  return ring.flatMap(([lon, lat], index) => {
    const [nextLon, nextLat] = ring[index + 1] ?? [lon, lat];
    const length = Math.ceil(Math.hypot(nextLon - lon, nextLat - lat) / SAMPLE_STEP_DEGREES);
    return Array.from({ length }, (_, step) => ({
      lon: lon + ((nextLon - lon) * step) / length,
      lat: lat + ((nextLat - lat) * step) / length,
    }));
  });
}

function listOneVertexPerPolygon({ coordinates }: MultiPolygon): Coordinate[] {
  return coordinates
    .flatMap(([outerRing = []]) => outerRing.slice(0, 1))
    .map(([lon, lat]) => ({ lon, lat }));
}

function containsAny(index: AreaIndex<Shape>, coordinates: Coordinate[]): boolean {
  return coordinates.some((coordinate) => index.findArea(coordinate) !== null);
}

/** One at a time, so that only one exact boundary is in memory. */
async function* readLeafAreas(transaction: Transaction): AsyncGenerator<Shape & { id: string }> {
  const { id, unit, subunit, geometryJson } = areas;
  for (const leaf of await transaction.select({ id }).from(areas).orderBy(unit, subunit)) {
    const [row] = await transaction.select({ geometryJson }).from(areas).where(eq(id, leaf.id));
    if (row) yield { ...leaf, geometry: JSON.parse(row.geometryJson) as MultiPolygon };
  }
}

/** The imported special areas, each with the imported leaf areas that it overlaps. */
export async function loadSpecialAreas(transaction: Transaction): Promise<SpecialArea[]> {
  const rows = await transaction.select().from(specialAreas).orderBy(specialAreas.sortIndex);
  if (rows.length === 0) return [];

  const candidates = rows.map(({ id, name, effect, textMd, speciesCodes, geometryJson }) => {
    const geometry = JSON.parse(geometryJson) as MultiPolygon;
    const rings = geometry.coordinates.flat();
    const box = computeBoundingBox(rings.flat());
    const areaIds: string[] = [];
    return {
      specialArea: { id, name, effect, textMd, speciesCodes, areaIds, box, geometry },
      index: createAreaIndex([{ geometry }]),
      boundarySamples: rings.flatMap(sampleRing),
    };
  });

  for await (const leaf of readLeafAreas(transaction)) {
    const leafIndex = createAreaIndex([leaf]);
    const leafVertices = listOneVertexPerPolygon(leaf.geometry);
    for (const { specialArea, index, boundarySamples } of candidates) {
      // If its boundary never enters a polygon of the leaf, it holds all of that polygon or none.
      if (containsAny(leafIndex, boundarySamples) || containsAny(index, leafVertices)) {
        specialArea.areaIds.push(leaf.id);
      }
    }
  }
  return candidates.map(({ specialArea }) => specialArea);
}
