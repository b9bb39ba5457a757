import type { Coordinate, Polygon } from '../geo/geometry';
import type { SpecialArea } from '../regulations/specialArea';
import { formatPlaceName } from '../search/placeNames';
import {
  computeViewBox,
  projectToPoints,
  type MapCamera,
  type ScreenPoint,
  type ViewportSize,
} from './camera';
import { listLabelAnchors } from './labelAnchors';
import {
  filterPlacesInBox,
  findNearestPlace,
  listPlacesInBox,
  type LabelledPlace,
  type LabelledPlaces,
  type PlaceLabelKind,
} from './labelledPlaces';
import type { MapGeometry } from './mapGeometry';

/** Each label is a native view. */
const MAX_LABEL_COUNT = 60;
/** The most important main towns, which take precedence over the units. */
const LANDMARK_TOWN_COUNT = 7;
const PLACE_PRECEDENCE: PlaceLabelKind[][] = [['community'], ['peak', 'water'], ['landform']];
const MARKED_PLACE_METERS = 10;
const COMMUNITY_ZOOM = 6;
/** From this zoom, every place may be named. */
const FEATURE_ZOOM = 8.5;

/** A special area's name wraps at this width. */
export const MAX_LABEL_WIDTH_POINTS = 130;
export const LINE_HEIGHT_POINTS = 14;

export interface MapLabel {
  id: string;
  kind: 'area' | PlaceLabelKind | SpecialArea['effect'];
  text: string;
  coordinate: Coordinate;
}

/** In points from the viewport's top left corner. */
export interface ScreenBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface LabelSources extends Pick<MapGeometry, 'areaShapes' | 'specialAreaShapes'> {
  places: LabelledPlaces;
  /** The marked spot, whose name comes before every other label. */
  marker: Coordinate | null;
  /** What controls and symbols cover. */
  coveredBoxes: ScreenBox[];
}

/** In points. */
interface LabelMetrics {
  characterWidth: number;
  maxWidth: number;
  /** The width and height that the label has besides its text. */
  extraWidth: number;
  extraHeight: number;
  /** From the coordinate down to the label's centre. A place's name is below its symbol. */
  offsetY: number;
  /** The distance that the label keeps from earlier ones. */
  gap: number;
}

const PLACE_METRICS = {
  characterWidth: 7,
  maxWidth: Infinity,
  extraWidth: 6,
  extraHeight: 8,
  offsetY: 8,
  gap: 1,
};
const FEATURE_METRICS = { ...PLACE_METRICS, characterWidth: 5.8, gap: 14 };
const SPECIAL_METRICS = {
  characterWidth: 7,
  maxWidth: MAX_LABEL_WIDTH_POINTS,
  extraWidth: 10,
  extraHeight: 20,
  offsetY: 0,
  gap: 4,
};
const METRICS: Record<MapLabel['kind'], LabelMetrics> = {
  area: {
    characterWidth: 8,
    maxWidth: Infinity,
    extraWidth: 8,
    extraHeight: 4,
    offsetY: 0,
    gap: 4,
  },
  community: PLACE_METRICS,
  peak: FEATURE_METRICS,
  water: FEATURE_METRICS,
  landform: FEATURE_METRICS,
  closed: SPECIAL_METRICS,
  restricted: SPECIAL_METRICS,
  info: SPECIAL_METRICS,
};

function measureLabel({ kind, text }: Pick<MapLabel, 'kind' | 'text'>): ViewportSize {
  const { characterWidth, maxWidth, extraWidth, extraHeight } = METRICS[kind];
  const lineWidth = text.length * characterWidth + extraWidth;
  const width = Math.min(lineWidth, maxWidth);
  return { width, height: Math.ceil(lineWidth / width) * LINE_HEIGHT_POINTS + extraHeight };
}

/** The box of `label` when its coordinate is drawn at `x`, `y`. */
export function computeLabelBox(label: MapLabel, { x, y }: ScreenPoint): ScreenBox {
  const { width, height } = measureLabel(label);
  const top = y + METRICS[label.kind].offsetY - height / 2;
  return { left: x - width / 2, top, right: x + width / 2, bottom: top + height };
}

function hasRoom(box: ScreenBox, gap: number, occupiedBoxes: ScreenBox[]): boolean {
  const { left, top, right, bottom } = box;
  return occupiedBoxes.every(
    (other) =>
      other.top >= bottom + gap ||
      other.bottom <= top - gap ||
      other.left >= right + gap ||
      other.right <= left - gap,
  );
}

function isInViewport({ left, top, right, bottom }: ScreenBox, viewport: ViewportSize): boolean {
  return left >= 0 && top >= 0 && right <= viewport.width && bottom <= viewport.height;
}

/**
 * Chooses labels that fit the viewport without touching: the largest towns, one label for each unit
 * and special area, the other communities, and then peaks, creeks, lakes and other features.
 */
export function layOutLabels(
  { areaShapes, specialAreaShapes, places, marker, coveredBoxes }: LabelSources,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const viewBox = computeViewBox(camera, viewport);
  const centerPoint = projectToPoints(camera.center, camera.zoom);
  const viewportLeft = centerPoint.x - viewport.width / 2;
  const viewportTop = centerPoint.y - viewport.height / 2;
  const labelsById = new Map<string, MapLabel>();
  const occupiedBoxes: ScreenBox[] = [];

  function addLabel(label: MapLabel): boolean {
    if (labelsById.size === MAX_LABEL_COUNT || labelsById.has(label.id)) return false;
    const { x, y } = projectToPoints(label.coordinate, camera.zoom);
    const box = computeLabelBox(label, { x: x - viewportLeft, y: y - viewportTop });
    if (!isInViewport(box, viewport)) return false;
    if (!hasRoom(box, METRICS[label.kind].gap, occupiedBoxes)) return false;
    labelsById.set(label.id, label);
    occupiedBoxes.push(box);
    return true;
  }

  // The id has no coordinate, so a place that two imported files both list is named once.
  function addPlaceLabel({ kind, name, lat, lon }: LabelledPlace): void {
    const text = formatPlaceName(name);
    addLabel({ id: `${kind}/${text}`, kind, text, coordinate: { lat, lon } });
  }

  function addAreaLabel(
    { id, kind, text }: Omit<MapLabel, 'coordinate'>,
    polygons: Polygon[],
  ): void {
    if (labelsById.size === MAX_LABEL_COUNT) return;
    const anchors = listLabelAnchors(
      polygons,
      measureLabel({ kind, text }).width,
      viewBox,
      viewport,
    );
    anchors.some((coordinate) => addLabel({ id, kind, text, coordinate }));
  }

  const markedPlace = marker && findNearestPlace(places, marker, MARKED_PLACE_METERS)?.place;
  if (markedPlace) addPlaceLabel(markedPlace);
  occupiedBoxes.push(...coveredBoxes);

  places.mainTowns.slice(0, LANDMARK_TOWN_COUNT).forEach(addPlaceLabel);
  for (const { area, polygons } of areaShapes) {
    addAreaLabel({ id: `area/${area.id}`, kind: 'area', text: area.id }, polygons);
  }
  places.mainTowns.forEach(addPlaceLabel);
  for (const { area, polygons } of specialAreaShapes) {
    addAreaLabel({ id: `special/${area.id}`, kind: area.effect, text: area.name }, polygons);
  }
  if (camera.zoom < COMMUNITY_ZOOM) return [...labelsById.values()];

  const visiblePlaces =
    camera.zoom < FEATURE_ZOOM
      ? filterPlacesInBox(places.overviewPlaces, viewBox)
      : listPlacesInBox(places, viewBox);
  for (const kinds of PLACE_PRECEDENCE) {
    visiblePlaces.filter(({ kind }) => kinds.includes(kind)).forEach(addPlaceLabel);
  }
  return [...labelsById.values()];
}
