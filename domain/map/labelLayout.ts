import type { AreaIndex } from '../geo/areaIndex';
import type { Coordinate } from '../geo/geometry';
import type { LeafArea, Place } from '../regulations/regulation';
import { listAreaLabelCandidates } from './areaLabelCandidates';
import type { AreaShape } from './areaShapes';
import { projectToViewport, type MapCamera, type ScreenPoint, type ViewportSize } from './camera';
import { MAIN_TOWNS, TILE_TOWN_ZOOM, TILE_TOWNS } from './mainTowns';

/** Each label is a native view. */
const MAX_LABEL_COUNT = 50;
const CHARACTER_POINTS = { area: 8, community: 6.5 };
const LABEL_HEIGHT_POINTS = { area: 18, community: 24 };
/** A community's name is below its dot, so the label's centre is below its coordinate. */
const LABEL_OFFSET_POINTS = { area: 0, community: 8 };
const LABEL_PADDING_POINTS = 10;
/** Two labels keep the smaller of their gaps. */
const LABEL_GAP_POINTS = { area: 10, community: 2 };
const TILE_TEXT_HEIGHT_POINTS = 12;

const TOWN_RANKS_BY_NAME = new Map(MAIN_TOWNS.map(({ name }, index) => [name, index]));

export interface MapLabel {
  id: string;
  kind: 'area' | 'community';
  text: string;
  coordinate: Coordinate;
}

interface LabelSources {
  /** Largest first. */
  shapes: AreaShape[];
  areaIndex: AreaIndex<LeafArea>;
  /** From `listCommunityLabels`. */
  communityLabels: MapLabel[];
}

/** `x` and `y` are the centre. */
type LabelBox = ScreenPoint & ViewportSize & { gap: number };

function getTownRank(name: string): number {
  return TOWN_RANKS_BY_NAME.get(name) ?? MAIN_TOWNS.length;
}

/** The communities among `places`, with the main towns first. */
export function listCommunityLabels(places: Place[]): MapLabel[] {
  return places
    .filter(({ kind }) => kind === 'community')
    .sort((left, right) => getTownRank(left.name) - getTownRank(right.name))
    .map(({ name, lat, lon }) => ({
      id: `community/${name}/${lat}/${lon}`,
      kind: 'community',
      text: name,
      coordinate: { lat, lon },
    }));
}

function measureLabel(label: MapLabel, camera: MapCamera, viewport: ViewportSize): LabelBox {
  const { x, y } = projectToViewport(label.coordinate, camera, viewport);
  return {
    x,
    y: y + LABEL_OFFSET_POINTS[label.kind],
    width: label.text.length * CHARACTER_POINTS[label.kind] + LABEL_PADDING_POINTS,
    height: LABEL_HEIGHT_POINTS[label.kind],
    gap: LABEL_GAP_POINTS[label.kind],
  };
}

/** The town names in the default base map's tiles, each to the right of its coordinate. */
function measureTileTowns(camera: MapCamera, viewport: ViewportSize): LabelBox[] {
  if (Math.round(camera.zoom) !== TILE_TOWN_ZOOM) return [];
  return TILE_TOWNS.map((town) => {
    const { x, y } = projectToViewport(town, camera, viewport);
    const width = town.name.length * CHARACTER_POINTS.community;
    return {
      x: x + width / 2,
      y,
      width,
      height: TILE_TEXT_HEIGHT_POINTS,
      gap: LABEL_GAP_POINTS.community,
    };
  });
}

function isInViewport({ x, y, width, height }: LabelBox, viewport: ViewportSize): boolean {
  return (
    Math.min(x, viewport.width - x) >= width / 2 && Math.min(y, viewport.height - y) >= height / 2
  );
}

function isTooClose(left: LabelBox, right: LabelBox): boolean {
  const gap = Math.min(left.gap, right.gap);
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + gap &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2 + gap
  );
}

/**
 * Chooses labels that fit the viewport without touching: the main towns, then at most one for each
 * area, then the other communities.
 */
export function layOutLabels(
  { shapes, areaIndex, communityLabels }: LabelSources,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const labelsById = new Map<string, MapLabel>();
  const occupiedBoxes = measureTileTowns(camera, viewport);

  /** `isAcceptable` is the costly check, so it runs last. */
  function addLabelIfFits(label: MapLabel, isAcceptable = (): boolean => true): void {
    if (labelsById.size === MAX_LABEL_COUNT || labelsById.has(label.id)) return;
    const box = measureLabel(label, camera, viewport);
    const hasRoom =
      isInViewport(box, viewport) && !occupiedBoxes.some((other) => isTooClose(box, other));
    if (!hasRoom || !isAcceptable()) return;
    labelsById.set(label.id, label);
    occupiedBoxes.push(box);
  }

  const communities = Math.round(camera.zoom) > TILE_TOWN_ZOOM ? communityLabels : [];
  const mainTowns = communities.filter(({ text }) => getTownRank(text) < TILE_TOWNS.length);
  for (const label of mainTowns) addLabelIfFits(label);
  for (const candidate of listAreaLabelCandidates(shapes, areaIndex, camera, viewport)) {
    const { areaId, coordinate, isAcceptable } = candidate;
    addLabelIfFits({ id: `area/${areaId}`, kind: 'area', text: areaId, coordinate }, isAcceptable);
  }
  for (const label of communities) addLabelIfFits(label);
  return [...labelsById.values()];
}
