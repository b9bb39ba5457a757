import {
  computeBoundingBox,
  isInBoundingBox,
  mergeBoundingBoxes,
  type BoundingBox,
} from './boundingBox';
import type { Coordinate, Position, Ring } from './geometry';
import type { PlanarRuler } from './planarRuler';

const MAX_LEAF_SEGMENT_COUNT = 128;

/** The vertices from `firstIndex` to `lastIndex`, both included. A leaf has no children. */
export interface RingNode {
  firstIndex: number;
  lastIndex: number;
  box: BoundingBox;
  children: RingNode[];
}

/** A binary tree of bounding boxes over a ring, so that a query reads only the nearby vertices. */
export interface RingTree {
  ring: Ring;
  root: RingNode;
}

function buildNode(ring: Ring, firstIndex: number, lastIndex: number): RingNode {
  if (lastIndex - firstIndex <= MAX_LEAF_SEGMENT_COUNT) {
    const box = computeBoundingBox(ring, firstIndex, lastIndex);
    return { firstIndex, lastIndex, box, children: [] };
  }
  const middleIndex = Math.floor((firstIndex + lastIndex) / 2);
  const left = buildNode(ring, firstIndex, middleIndex);
  const right = buildNode(ring, middleIndex, lastIndex);
  const box = mergeBoundingBoxes([left.box, right.box]);
  return { firstIndex, lastIndex, box, children: [left, right] };
}

export function buildRingTree(ring: Ring): RingTree {
  return { ring, root: buildNode(ring, 0, ring.length - 1) };
}

/**
 * A much shorter ring that contains `coordinate` exactly if the full ring does. Each run of vertices
 * whose box excludes `coordinate` becomes one straight segment, which lies in the same box and so
 * passes on the same side of it.
 */
export function reduceRingAround({ ring, root }: RingTree, coordinate: Coordinate): Ring {
  const reducedRing = ring.slice(0, 1);

  function visitNode({ firstIndex, lastIndex, box, children }: RingNode): void {
    if (!isInBoundingBox(coordinate, box)) {
      reducedRing.push(...ring.slice(lastIndex, lastIndex + 1));
    } else if (children.length === 0) {
      reducedRing.push(...ring.slice(firstIndex + 1, lastIndex + 1));
    } else {
      children.forEach(visitNode);
    }
  }

  visitNode(root);
  return reducedRing;
}

/** A segment along 180° is where a polygon was cut in two, not a boundary. */
export function isAntimeridianCut(start: Position, end: Position): boolean {
  return start[0] === end[0] && Math.abs(start[0]) === 180;
}

function measureLeafDistance(ring: Ring, leaf: RingNode, ruler: PlanarRuler): number {
  const line = ring.slice(leaf.firstIndex, leaf.lastIndex + 1);
  if (leaf.box.west > -180 && leaf.box.east < 180) return ruler.measureToLine(line);

  const segmentDistances = line.map((end, index) => {
    const start = line[index - 1];
    return !start || isAntimeridianCut(start, end) ? Infinity : ruler.measureToLine([start, end]);
  });
  return Math.min(...segmentDistances);
}

/** Meters from the ruler's origin to the ring, or Infinity if that exceeds `maxMeters`. */
export function measureRingDistance(
  { ring, root }: RingTree,
  ruler: PlanarRuler,
  maxMeters: number,
): number {
  let nearestMeters = Infinity;

  function visitNode(node: RingNode): void {
    if (ruler.measureToBox(node.box) > Math.min(nearestMeters, maxMeters)) return;
    if (node.children.length === 0) {
      nearestMeters = Math.min(nearestMeters, measureLeafDistance(ring, node, ruler));
    } else {
      node.children.forEach(visitNode);
    }
  }

  visitNode(root);
  return nearestMeters <= maxMeters ? nearestMeters : Infinity;
}
