import { projectToPoints, type ScreenPoint } from '@ptarmigan/domain/map/camera';
import type { Position } from 'geojson';

import type { SourceFeature } from './layers';

// Distances are in points at this zoom, where one point is about 270 m.
const MEASURING_ZOOM = 8;
const MAX_ACROSS_POINTS = 24;
const MAX_ALONG_POINTS = 3;
/** A shorter stretch beside water is a tributary's mouth, or a fragment of the river. */
const MIN_STRETCH_POINTS = 40;
/** Below this zoom, a line and its water are too close to read as two rivers. */
const MIN_TRIMMED_ZOOM = 7;
const CELL_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));

interface Vertex extends ScreenPoint {
  position: Position;
}

/** Consecutive vertices of a line that all have a bank beside them, or that all have none. */
interface Stretch {
  vertices: Vertex[];
  banks: Vertex[];
}

type BankIndex = (point: ScreenPoint) => Vertex[];

function createVertex(position: Position): Vertex {
  const [lon = 0, lat = 0] = position;
  return { ...projectToPoints({ lat, lon }, MEASURING_ZOOM), position };
}

function getDistance(start: ScreenPoint, end: ScreenPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function indexBanks(features: SourceFeature[]): BankIndex {
  const getKey = ({ x, y }: ScreenPoint, offset = { x: 0, y: 0 }): string =>
    `${Math.floor(x / MAX_ACROSS_POINTS) + offset.x}/${Math.floor(y / MAX_ACROSS_POINTS) + offset.y}`;
  const banksByKey = new Map<string, Vertex[]>();
  for (const { kind, geometry } of features) {
    if (kind !== 'riverArea' || geometry.type !== 'Polygon') continue;
    for (const bank of geometry.coordinates.flat().map(createVertex)) {
      const key = getKey(bank);
      const banks = banksByKey.get(key) ?? [];
      banks.push(bank);
      banksByKey.set(key, banks);
    }
  }
  return (point) => CELL_OFFSETS.flatMap((offset) => banksByKey.get(getKey(point, offset)) ?? []);
}

/** The nearest bank at a right angle to the segment from `vertex` to `neighbor`. */
function findBankBeside(vertex: Vertex, neighbor: Vertex, getBanks: BankIndex): Vertex | undefined {
  const length = getDistance(vertex, neighbor);
  const getAlong = ({ x, y }: Vertex): number =>
    ((x - vertex.x) * (neighbor.x - vertex.x) + (y - vertex.y) * (neighbor.y - vertex.y)) / length;
  return getBanks(vertex)
    .filter((bank) => Math.abs(getAlong(bank)) < MAX_ALONG_POINTS)
    .filter((bank) => getDistance(vertex, bank) < MAX_ACROSS_POINTS)
    .sort((left, right) => getDistance(vertex, left) - getDistance(vertex, right))[0];
}

function splitIntoStretches(line: Position[], getBanks: BankIndex): Stretch[] {
  const vertices = line.map(createVertex);
  const stretches: Stretch[] = [];
  vertices.forEach((vertex, index) => {
    const previous = vertices[index - 1];
    if (!previous) return;
    const bank = findBankBeside(vertex, previous, getBanks);
    let stretch = stretches.at(-1);
    if (!stretch || Boolean(stretch.banks[0]) !== Boolean(bank)) {
      stretch = { vertices: [previous], banks: [] };
      stretches.push(stretch);
    }
    stretch.vertices.push(vertex);
    if (bank) stretch.banks.push(bank);
  });
  return stretches;
}

function isDuplicate({ banks }: Stretch): boolean {
  const [firstBank] = banks;
  return banks.some((bank) => getDistance(firstBank ?? bank, bank) > MIN_STRETCH_POINTS);
}

/** Joins the stretches between duplicates into lines again. */
function listRemainingLines(stretches: Stretch[]): Vertex[][] {
  const groups: Stretch[][] = [[]];
  for (const stretch of stretches) {
    if (isDuplicate(stretch)) groups.push([]);
    else groups.at(-1)?.push(stretch);
  }
  return groups.map((group) => group.flatMap(({ vertices }) => vertices));
}

function replaceLines(river: SourceFeature, lines: Vertex[][]): SourceFeature {
  const coordinates = lines
    .filter((line) => line.length > 0)
    .map((line) => line.map(({ position }) => position));
  return {
    ...river,
    minZoom: MIN_TRIMMED_ZOOM,
    geometry: { type: 'MultiLineString', coordinates },
  };
}

/**
 * A major river's generalized line can run kilometres from its mapped water, like a second river.
 * This removes the line along such stretches, and moves the name to the water's bank.
 */
export function trimRiverLines(features: SourceFeature[]): SourceFeature[] {
  const getBanks = indexBanks(features);
  return features.flatMap((feature): SourceFeature[] => {
    if (feature.kind !== 'majorRiver' || feature.geometry.type !== 'MultiLineString')
      return [feature];
    const lines = feature.geometry.coordinates.map((line) => splitIntoStretches(line, getBanks));
    const bankLines = lines
      .flat()
      .filter(isDuplicate)
      .map(({ banks }) => banks);
    return [
      { ...feature, maxZoom: MIN_TRIMMED_ZOOM - 1 },
      replaceLines(feature, lines.flatMap(listRemainingLines)),
      replaceLines({ ...feature, kind: 'riverBank' }, bankLines),
    ];
  });
}
