import type { Coordinate } from '../geo/geometry';
import type { LeafArea, Place } from '../regulations/regulation';
import { filterShapesInViewport, type AreaShape } from './areaShapes';
import {
  projectToPoints,
  projectToViewport,
  unprojectFromPoints,
  type MapCamera,
  type ScreenPoint,
  type ViewportSize,
} from './camera';
import { MAIN_TOWNS } from './mainTowns';
import { OVERVIEW_MAX_ZOOM } from './tileGrid';

/** Below this zoom, the default base map's own tiles name the main towns. */
const MIN_COMMUNITY_ZOOM = OVERVIEW_MAX_ZOOM - 0.5;
const MAX_LABEL_COUNT = 50;
const CHARACTER_POINTS = { area: 8, community: 6.5 };
const LABEL_HEIGHT_POINTS = { area: 18, community: 39 };
const LABEL_PADDING_POINTS = 10;
const LABEL_GAP_POINTS = 10;
const SAMPLE_SPACING_POINTS = 64;

export interface MapLabel {
  id: string;
  kind: 'area' | 'community';
  text: string;
  coordinate: Coordinate;
}

interface LabelSources {
  /** Largest first. */
  shapes: AreaShape[];
  findArea: (coordinate: Coordinate) => LeafArea | null;
  /** From `listCommunityLabels`. */
  communityLabels: MapLabel[];
}

/** `x` and `y` are the centre. */
type LabelBox = ScreenPoint & ViewportSize;

/** The communities among `places`, with the main towns first. */
export function listCommunityLabels(places: Place[]): MapLabel[] {
  const ranksByName = new Map(MAIN_TOWNS.map(({ name }, index) => [name, index]));
  const getRank = ({ name }: Place): number => ranksByName.get(name) ?? MAIN_TOWNS.length;
  return places
    .filter(({ kind }) => kind === 'community')
    .sort((left, right) => getRank(left) - getRank(right))
    .map(({ name, lat, lon }) => ({
      id: `community/${name}/${lat}/${lon}`,
      kind: 'community',
      text: name,
      coordinate: { lat, lon },
    }));
}

function createAreaLabel({ id }: LeafArea, coordinate: Coordinate): MapLabel {
  return { id: `area/${id}`, kind: 'area', text: id, coordinate };
}

/** A grid over the viewport, in points at the camera's zoom. It is fixed to the ground. */
function listSamplePoints({ center, zoom }: MapCamera, viewport: ViewportSize): ScreenPoint[] {
  function listGridLines(middle: number, length: number): number[] {
    const firstIndex = Math.ceil((middle - length / 2) / SAMPLE_SPACING_POINTS);
    const lastIndex = Math.floor((middle + length / 2) / SAMPLE_SPACING_POINTS);
    const lineCount = lastIndex - firstIndex + 1;
    return Array.from(
      { length: lineCount },
      (_, index) => (firstIndex + index) * SAMPLE_SPACING_POINTS,
    );
  }
  const centerPoint = projectToPoints(center, zoom);
  const rows = listGridLines(centerPoint.y, viewport.height);
  return listGridLines(centerPoint.x, viewport.width).flatMap((x) => rows.map((y) => ({ x, y })));
}

/** Candidates within the visible part of each area, nearest to the middle of that part first. */
function listSampledLabels(
  findArea: LabelSources['findArea'],
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const pointsByArea = new Map<LeafArea, ScreenPoint[]>();
  for (const point of listSamplePoints(camera, viewport)) {
    const area = findArea(unprojectFromPoints(point, camera.zoom));
    if (area) pointsByArea.set(area, [...(pointsByArea.get(area) ?? []), point]);
  }
  return [...pointsByArea].flatMap(([area, points]) => {
    const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
    const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
    const measureOffset = ({ x, y }: ScreenPoint): number => Math.hypot(x - meanX, y - meanY);
    return points
      .sort((left, right) => measureOffset(left) - measureOffset(right))
      .map((point) => createAreaLabel(area, unprojectFromPoints(point, camera.zoom)));
  });
}

export function measureLabel(label: MapLabel, camera: MapCamera, viewport: ViewportSize): LabelBox {
  return {
    ...projectToViewport(label.coordinate, camera, viewport),
    width: label.text.length * CHARACTER_POINTS[label.kind] + LABEL_PADDING_POINTS,
    height: LABEL_HEIGHT_POINTS[label.kind],
  };
}

function isInViewport({ x, y, width, height }: LabelBox, viewport: ViewportSize): boolean {
  return (
    Math.min(x, viewport.width - x) >= width / 2 && Math.min(y, viewport.height - y) >= height / 2
  );
}

function isTooClose(left: LabelBox, right: LabelBox): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + LABEL_GAP_POINTS &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2 + LABEL_GAP_POINTS
  );
}

/**
 * Chooses labels that fit the viewport without touching: at most one for each area, then the
 * communities. An area whose anchor is off screen is labelled in its visible part.
 */
export function layOutLabels(
  { shapes, findArea, communityLabels }: LabelSources,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const candidates = [
    ...filterShapesInViewport(shapes, camera, viewport).map(({ area, getAnchor }) =>
      createAreaLabel(area, getAnchor()),
    ),
    ...listSampledLabels(findArea, camera, viewport),
    ...(camera.zoom >= MIN_COMMUNITY_ZOOM ? communityLabels : []),
  ];
  const labelsById = new Map<string, MapLabel>();
  const occupiedBoxes: LabelBox[] = [];
  for (const label of candidates) {
    if (labelsById.size === MAX_LABEL_COUNT) break;
    if (labelsById.has(label.id)) continue;
    const box = measureLabel(label, camera, viewport);
    if (!isInViewport(box, viewport) || occupiedBoxes.some((other) => isTooClose(box, other)))
      continue;
    labelsById.set(label.id, label);
    occupiedBoxes.push(box);
  }
  return [...labelsById.values()];
}
