import type { Polygon, Position } from '@ptarmigan/domain/geo/geometry';
import { projectToPoints } from '@ptarmigan/domain/map/camera';

// At this zoom, one point is about 3 km in central Alaska. That is the widest gap that is closed.
const GAP_ZOOM = 4.6;
/** A ring with no more vertices than this is one grid cell of the source. */
const MAX_CELL_VERTEX_COUNT = 6;
const CELL_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y] as const));

type RiverLink = [start: Position, end: Position];

interface LinkPoint {
  x: number;
  y: number;
  position: Position;
  fragmentIndex: number;
}

interface LinkCandidate {
  start: LinkPoint;
  end: LinkPoint;
  distance: number;
}

function listLinkPositions([outerRing = []]: Polygon): Position[] {
  const vertices = outerRing.slice(1);
  if (vertices.length > MAX_CELL_VERTEX_COUNT) return vertices;
  const getMean = (axis: 0 | 1): number =>
    vertices.reduce((sum, vertex) => sum + vertex[axis], 0) / vertices.length;
  return [[getMean(0), getMean(1)]];
}

/** The shortest link between each pair of fragments that are less than one point apart. */
function findLinkCandidates(fragments: Polygon[]): LinkCandidate[] {
  const pointsByCell = new Map<number, LinkPoint[]>();
  const getCellKey = (x: number, y: number): number => Math.floor(x) * 2 ** 14 + Math.floor(y);

  return fragments.flatMap((fragment, fragmentIndex) => {
    const points = listLinkPositions(fragment).map((position): LinkPoint => {
      const { x, y } = projectToPoints({ lat: position[1], lon: position[0] }, GAP_ZOOM);
      return { x, y, position, fragmentIndex };
    });
    const candidatesByNeighbor = new Map<number, LinkCandidate>();
    for (const start of points) {
      for (const [offsetX, offsetY] of CELL_OFFSETS) {
        for (const end of pointsByCell.get(getCellKey(start.x + offsetX, start.y + offsetY)) ??
          []) {
          const distance = Math.hypot(start.x - end.x, start.y - end.y);
          if (distance >= (candidatesByNeighbor.get(end.fragmentIndex)?.distance ?? 1)) continue;
          candidatesByNeighbor.set(end.fragmentIndex, { start, end, distance });
        }
      }
    }
    for (const point of points) {
      const cellKey = getCellKey(point.x, point.y);
      const cellPoints = pointsByCell.get(cellKey) ?? [];
      cellPoints.push(point);
      pointsByCell.set(cellKey, cellPoints);
    }
    return [...candidatesByNeighbor.values()];
  });
}

/**
 * The source snaps rivers to a grid, which breaks a narrow one into a row of dots. Returns the
 * segments that join them again: a minimum spanning forest, by Kruskal's algorithm.
 */
export function linkRiverFragments(fragments: Polygon[]): RiverLink[] {
  const parentIndexes = fragments.map((_, index) => index);
  function findRoot(index: number): number {
    let rootIndex = index;
    while (parentIndexes[rootIndex] !== rootIndex) rootIndex = parentIndexes[rootIndex] ?? 0;
    parentIndexes[index] = rootIndex;
    return rootIndex;
  }

  const candidates = findLinkCandidates(fragments).sort(
    (left, right) => left.distance - right.distance,
  );
  const links: RiverLink[] = [];
  for (const { start, end } of candidates) {
    const startRoot = findRoot(start.fragmentIndex);
    const endRoot = findRoot(end.fragmentIndex);
    if (startRoot === endRoot) continue;
    parentIndexes[startRoot] = endRoot;
    links.push([start.position, end.position]);
  }
  return links;
}
