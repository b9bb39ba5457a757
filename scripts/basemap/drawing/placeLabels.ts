import type { ScreenPoint } from '@ptarmigan/domain/map/camera';
import { MAIN_TOWNS } from '@ptarmigan/domain/map/mainTowns';
import { OVERVIEW_MAX_ZOOM } from '@ptarmigan/domain/map/tileGrid';

import { METATILE_POINTS, projectToMetatile, type Metatile } from '../metatiles';
import type { FeatureKind, MetatileFeature } from '../sources/layers';
import { AIRSTRIP_POINTS, listAirstrips } from './drawTransport';
import {
  getCellKey,
  listCellKeys,
  listChords,
  listCorners,
  offsetPoint,
  sampleLine,
  type Chord,
  type LabelBox,
} from './labelGeometry';
import { measureLabel, type Label, type TextStyleName } from './labelText';
import { selectParts } from './paths';
import { REGION_NAMES } from './regionNames';
import type { Contour } from './traceContours';

const MIN_HIGHWAY_NAME_ZOOM = 7;
/** In order of priority. */
const NAMED_LINES: { kind: FeatureKind; styleName: TextStyleName; minZoom: number }[] = [
  { kind: 'highway', styleName: 'highway', minZoom: MIN_HIGHWAY_NAME_ZOOM },
  { kind: 'majorRiver', styleName: 'river', minZoom: 7 },
  { kind: 'riverBank', styleName: 'river', minZoom: 7 },
  { kind: 'river', styleName: 'river', minZoom: 7 },
  { kind: 'majorRoad', styleName: 'road', minZoom: 8 },
  { kind: 'localRoad', styleName: 'road', minZoom: 11 },
];
/** The app draws each main town's name in this space, also when it shrinks the tile by √2. */
const TOWN_BOX = { width: 110, height: 54, angle: 0 };
const AIRSTRIP_BOX = { width: AIRSTRIP_POINTS, height: AIRSTRIP_POINTS, angle: 0 };
/** Keeps apart the labels of neighbouring metatiles, which are placed independently. */
const EDGE_GAP_POINTS = 24;
const NAME_GAP_POINTS = 4;
const NAME_LIMITS = { maxBendPoints: 18, repeatPoints: 210 };
/** This far from its other labels, a highway is named even where it displaces a place's name. */
const MAX_UNNAMED_HIGHWAY_POINTS = 400;
const CONTOUR_LIMITS = { maxBendPoints: 2, repeatPoints: 160 };
/** The least distance from any other contour label. Intermediate ones only fill empty ground. */
const CONTOUR_SPACING_POINTS = { index: 55, intermediate: 90 };
/** A label would hide most of a shorter contour. */
const MIN_CONTOUR_VERTEX_COUNT = 40;

interface LabelLayout {
  labels: Label[];
  occupiedCells: Set<number>;
  placeCells: Set<number>;
}

interface LineLabelRequest {
  text: string;
  styleName: TextStyleName;
  lines: Float32Array[];
  maxBendPoints: number;
  /** The least distance between two labels with this text. */
  repeatPoints: number;
  /** The centres to try for a label of `height` on `chord`, best first. */
  listCenters: (chord: Chord, height: number) => ScreenPoint[];
}

export interface LabelSources {
  metatile: Metatile;
  features: MetatileFeature[];
  /** Where the app may draw the names of places. */
  placeBoxes: LabelBox[];
  contours: Contour[];
  isOnWater: (point: ScreenPoint) => boolean;
}

function isWithin(left: ScreenPoint, right: ScreenPoint, distance: number): boolean {
  return (left.x - right.x) ** 2 + (left.y - right.y) ** 2 < distance ** 2;
}

function isInMetatile({ x, y }: ScreenPoint, margin: number): boolean {
  return Math.min(x, y) >= -margin && Math.max(x, y) <= METATILE_POINTS + margin;
}

function reserveBox(layout: LabelLayout, box: LabelBox): void {
  if (!isInMetatile(box, box.width)) return;
  for (const key of listCellKeys(box)) layout.occupiedCells.add(key);
}

function addLabel(layout: LabelLayout, label: Label): void {
  layout.labels.push(label);
  reserveBox(layout, label);
}

/** Region names have fixed positions, so neighbouring metatiles each draw their part of one. */
function addRegionNames(layout: LabelLayout, metatile: Metatile): void {
  for (const { kind, text, minZoom, rotationDegrees = 0, ...coordinate } of REGION_NAMES) {
    const center = projectToMetatile(coordinate, metatile);
    if (minZoom > metatile.zoom || !isInMetatile(center, METATILE_POINTS / 4)) continue;
    const angle = (rotationDegrees * Math.PI) / 180;
    addLabel(layout, { text, styleName: kind, angle, ...center, ...measureLabel(text, kind) });
  }
}

function reserveObstacles(layout: LabelLayout, { metatile, features }: LabelSources): void {
  for (const town of MAIN_TOWNS) {
    reserveBox(layout, { ...TOWN_BOX, ...projectToMetatile(town, metatile) });
  }
  for (const { x, y } of listAirstrips(features)) {
    reserveBox(layout, { ...AIRSTRIP_BOX, x, y });
  }
  const lines = selectParts(features, 'highway', 'majorRoad', 'railway', 'majorRiver', 'river');
  for (const point of lines.flatMap(sampleLine)) layout.occupiedCells.add(getCellKey(point));
}

/** Labels the straightest free sections. A label lies wholly in its metatile, so none is cut. */
function addLineLabels(layout: LabelLayout, request: LineLabelRequest): void {
  const { text, styleName, lines, maxBendPoints, repeatPoints, listCenters } = request;
  const size = measureLabel(text, styleName);
  const getBend = ({ above, below }: Chord): number => above + below;
  const isFree = (box: LabelBox): boolean =>
    listCorners(box).every((corner) => isInMetatile(corner, -EDGE_GAP_POINTS)) &&
    !listCellKeys(box).some((key) => layout.occupiedCells.has(key) || layout.placeCells.has(key));
  const chords = lines
    .flatMap((line) => listChords(line, size.width))
    .filter((chord) => getBend(chord) <= maxBendPoints)
    .sort((left, right) => getBend(left) - getBend(right));

  for (const chord of chords) {
    const isRepeat = layout.labels.some(
      (label) => label.text === text && isWithin(label, chord, repeatPoints),
    );
    if (isRepeat) continue;
    const box = listCenters(chord, size.height)
      .map(({ x, y }) => ({ x, y, angle: chord.angle, ...size }))
      .find(isFree);
    if (box) addLabel(layout, { text, styleName, ...box });
  }
}

function listCentersBeside(chord: Chord, height: number): ScreenPoint[] {
  const distance = height / 2 + NAME_GAP_POINTS;
  return [
    offsetPoint(chord, 0, -chord.above - distance),
    offsetPoint(chord, 0, chord.below + distance),
  ];
}

function addLineNames(layout: LabelLayout, { metatile, features }: LabelSources): void {
  for (const { kind, styleName, minZoom } of NAMED_LINES) {
    if (minZoom > metatile.zoom) continue;
    for (const feature of features) {
      if (feature.kind !== kind || !feature.name) continue;
      const { name: text, parts: lines } = feature;
      addLineLabels(layout, {
        text,
        styleName,
        lines,
        ...NAME_LIMITS,
        listCenters: listCentersBeside,
      });
    }
  }
}

function addMissingHighwayNames(layout: LabelLayout, { metatile, features }: LabelSources): void {
  if (metatile.zoom < MIN_HIGHWAY_NAME_ZOOM) return;
  for (const { kind, name: text, parts: lines } of features) {
    if (kind !== 'highway' || !text) continue;
    addLineLabels(layout, {
      text,
      styleName: 'highway',
      lines,
      ...NAME_LIMITS,
      repeatPoints: MAX_UNNAMED_HIGHWAY_POINTS,
      listCenters: listCentersBeside,
    });
  }
}

function addContourHeights(layout: LabelLayout, { contours, isOnWater }: LabelSources): void {
  const indexFirst = [...contours].sort(
    (left, right) => Number(right.isIndex) - Number(left.isIndex),
  );
  for (const { feet, isIndex, lines } of indexFirst) {
    const spacing = CONTOUR_SPACING_POINTS[isIndex ? 'index' : 'intermediate'];
    addLineLabels(layout, {
      text: String(feet),
      styleName: 'contour',
      lines: lines.filter((line) => line.length / 2 >= MIN_CONTOUR_VERTEX_COUNT),
      ...CONTOUR_LIMITS,
      listCenters: (chord) =>
        layout.labels.some((label) => isWithin(label, chord, spacing)) || isOnWater(chord)
          ? []
          : [chord],
    });
  }
}

/** Chooses a metatile's labels, in points from its corner. */
export function placeLabels(sources: LabelSources): Label[] {
  // The app enlarges this zoom outside downloaded regions, where text would be huge and blurred.
  if (sources.metatile.zoom === OVERVIEW_MAX_ZOOM) return [];
  const layout: LabelLayout = { labels: [], occupiedCells: new Set(), placeCells: new Set() };
  for (const box of sources.placeBoxes) {
    for (const key of listCellKeys(box)) layout.placeCells.add(key);
  }
  addRegionNames(layout, sources.metatile);
  reserveObstacles(layout, sources);
  addLineNames(layout, sources);
  addMissingHighwayNames({ ...layout, placeCells: new Set() }, sources);
  addContourHeights(layout, sources);
  return layout.labels;
}
