import {
  createLookup,
  getPointAt,
  interpolate,
  parseCurve,
  smoothStep,
  type Point,
} from './curves';
import type { Anatomy } from './fish';

export interface Body {
  back: Point[];
  belly: Point[];
  outline: Point[];
  /** The x at which the body ends, over the base of the tail. */
  length: number;
  getPoint: (x: number, depth: number) => Point;
  getDepth: (point: Point) => number;
  /** 1 in front of the gill cover's edge and 0 behind it, with a gradual change over the nape. */
  getHeadWeight: (point: Point) => number;
}

/** Nearer the snout than this, the outline can curl back on itself. */
const JAW_TIP_LENGTH = 24;

export function createBody({ head, ...anatomy }: Anatomy): Body {
  const back = parseCurve(`${head.top} ${anatomy.back}`);
  const belly = parseCurve(`${head.bottom} ${anatomy.belly}`);
  const mouth = [...parseCurve(head.lowerLip), ...parseCurve(head.upperLip).reverse()];
  const gillCover = parseCurve(head.gillCover);
  const [gillTop, gillBottom] = [getPointAt(gillCover, 0), getPointAt(gillCover, 1)];
  const getBackY = createLookup(back, 'x');
  const getBellyY = createLookup(belly, 'x');
  const getGillX = createLookup(gillCover, 'y');

  return {
    back,
    belly,
    outline: [...back, ...belly.toReversed(), ...mouth],
    length: getPointAt(back, 1).x,
    getPoint: (x, depth) => ({ x, y: interpolate(getBackY(x), getBellyY(x), depth) }),
    getDepth: (point) => {
      const x = Math.max(point.x, JAW_TIP_LENGTH);
      return (point.y - getBackY(x)) / (getBellyY(x) - getBackY(x));
    },
    getHeadWeight: ({ x, y }) => {
      const softness = 0.5 + 1.5 * Math.max(0, gillTop.y - y, y - gillBottom.y);
      return smoothStep(softness, -softness, x - getGillX(y) + 0.6 * Math.max(0, gillTop.y - y));
    },
  };
}
