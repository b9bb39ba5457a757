// Every fish is drawn facing left. x runs from 0 at the snout to 1000 at the tip of the tail, and
// y runs down from the body's axis. "Depth" runs from 0 at the back to 1 at the belly.

/** Points that a smooth curve passes through, as in `0,8 30,-23 70,-46`. */
export type CurveText = string;
/** Colours by position from 0 to 1, as in `0 #24485a, 0.5 #c9d6da, 1 #ffffff`. */
export type GradientText = string;
export type Range = [min: number, max: number];

export interface Head {
  /** From the tip of each jaw towards the body. `Anatomy.back` and `Anatomy.belly` continue them. */
  top: CurveText;
  bottom: CurveText;
  /** From the tip of each jaw to the corner of the mouth. */
  upperLip: CurveText;
  lowerLip: CurveText;
  /** The closed outline of the upper jaw bone. */
  maxilla: CurveText;
  /** Rear edges, from top to bottom. */
  cheek: CurveText;
  gillCover: CurveText;
  creases: CurveText[];
  /** Each runs from its base to its tip. */
  spines?: CurveText[];
  barbel?: CurveText;
  eye: { x: number; y: number; radius: number; pupilRadius?: number };
  /** A flatfish has both eyes on one side. */
  secondEye?: Head['eye'];
  toothLength: number;
  gumWidth?: number;
}

export interface Fin {
  name: 'spinyDorsal' | 'dorsal' | 'adipose' | 'tail' | 'anal' | 'pelvic' | 'pectoral';
  /** An x range along the back or the belly, or a curve on the side. */
  base: Range | CurveText;
  /** The ray tips from first to last, relative to the start of `base`. */
  edge: CurveText;
  rayCount: number;
  /** Makes the rays spines. The fraction of their length that the membrane leaves bare. */
  notchDepth?: number;
}

export interface Anatomy {
  head: Head;
  back: CurveText;
  belly: CurveText;
  lateralLine: CurveText;
  fins: Fin[];
}

export interface Spots {
  color: string;
  count: number;
  radius: Range;
  /** Width divided by height. */
  elongation?: number;
  /** 0 gives an ellipse, and 1 a ragged blotch. */
  roughness?: number;
  haloColor?: string;
  /** The least distance between two centres, as a multiple of the sum of the radii. */
  spacing?: number;
}

interface BodyRegion {
  x: Range;
  depth: Range;
}

export interface Mottling extends BodyRegion {
  color: string;
  size: [width: number, height: number];
  /** The noise level, from 0 to 1, above which the colour shows. */
  threshold: number;
  softness?: number;
  /** Gathers the colour into vertical bars this far apart. */
  barSpacing?: number;
}

export interface FinSpots extends Spots {
  /** The part of the fin that is spotted, from 0 at the first ray to 1 at the last. */
  rays?: Range;
  /** Aligns the spots in this many rows along the rays. */
  rowCount?: number;
}

export interface FinColoring {
  /** From the base to the edge. */
  gradient: GradientText;
  leadingEdge?: string;
  /** Lines along the rays. */
  stripes?: { color: string; count: number };
  spots?: FinSpots[];
}

interface Coloring {
  /** Both by depth. */
  body: GradientText;
  head?: GradientText;
  iris: string;
  mouth?: string;
  gums?: string;
  /** Omitted where the scales are too small to see. */
  scaleSize?: number;
  /** From 0 for matt skin to 1 for bright silver. */
  shine: number;
  mottling?: Mottling[];
  streaks?: { curve: CurveText; color: string; width: number; blur: number }[];
  spots?: (Spots & BodyRegion)[];
  fins: { all: FinColoring } & Partial<Record<Fin['name'], Partial<FinColoring>>>;
}

export interface Fish extends Coloring {
  anatomy: Anatomy;
  /** Mirrors the finished picture, to show the right side. */
  facesRight?: boolean;
  /** Shows only the head and the tail, at twice the size. */
  isCloseUp?: boolean;
}
