import type { BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Polygon } from '../geo/geometry';
import { formatPlaceName } from '../search/placeNames';
import {
  computeViewBox,
  projectToPoints,
  unprojectFromPoints,
  type MapCamera,
  type ViewportSize,
} from './camera';
import { listLabelAnchors } from './labelAnchors';
import {
  computeLabelBox,
  LABEL_METRICS,
  measureLabel,
  type MapLabel,
  type ScreenBox,
} from './labelBox';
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
const POSITION_DOT_SIZE = { width: 20, height: 20 };
/** The lowest that a mark can be and still lie beneath the position's dot. */
const HIDDEN_MARK_OFFSET_POINTS = 5;
const COMMUNITY_ZOOM = 6;
/** From this zoom, every place may be named. */
const FEATURE_ZOOM = 8.5;

interface LabelSources extends Pick<MapGeometry, 'areaShapes' | 'specialAreaShapes'> {
  places: LabelledPlaces;
  /** The places under these two pins are named before anything else. */
  marker: Coordinate | null;
  position: Coordinate | null;
  /** What controls and symbols cover. */
  coveredBoxes: ScreenBox[];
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

/** The places in `viewBox` that `zoom` may name, most important first. A main town is listed twice. */
function listCandidatePlaces(
  places: LabelledPlaces,
  zoom: number,
  viewBox: BoundingBox,
): LabelledPlace[] {
  if (zoom < COMMUNITY_ZOOM) return places.mainTowns;
  const visiblePlaces =
    zoom < FEATURE_ZOOM
      ? filterPlacesInBox(places.overviewPlaces, viewBox)
      : listPlacesInBox(places, viewBox);
  return places.mainTowns.concat(
    ...PLACE_PRECEDENCE.map((kinds) => visiblePlaces.filter(({ kind }) => kinds.includes(kind))),
  );
}

/**
 * Chooses labels that fit the viewport without touching: the largest towns, one label for each unit
 * and special area, the other communities, and then peaks, creeks, lakes and other features.
 */
export function layOutLabels(
  { areaShapes, specialAreaShapes, places, marker, position, coveredBoxes }: LabelSources,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const viewBox = computeViewBox(camera, viewport);
  const candidatePlaces = listCandidatePlaces(places, camera.zoom, viewBox);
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
    if (!hasRoom(box, LABEL_METRICS[label.kind].gap, occupiedBoxes)) return false;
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

  /** The position's dot hides the mark of a place beneath it, and would hide its name too. */
  function addLabelBelowPosition(coordinate: Coordinate): void {
    const dotBox = computeViewBox({ center: coordinate, zoom: camera.zoom }, POSITION_DOT_SIZE);
    const [place] = filterPlacesInBox(candidatePlaces, dotBox);
    if (!place) return;
    const { x, y } = projectToPoints(coordinate, camera.zoom);
    addPlaceLabel({
      ...place,
      ...unprojectFromPoints({ x, y: y + HIDDEN_MARK_OFFSET_POINTS }, camera.zoom),
    });
  }

  const markedPlace = marker && findNearestPlace(places, marker, MARKED_PLACE_METERS)?.place;
  if (markedPlace) addPlaceLabel(markedPlace);
  if (position) addLabelBelowPosition(position);
  occupiedBoxes.push(...coveredBoxes);

  places.mainTowns.slice(0, LANDMARK_TOWN_COUNT).forEach(addPlaceLabel);
  for (const { area, polygons } of areaShapes) {
    addAreaLabel({ id: `area/${area.id}`, kind: 'area', text: area.id }, polygons);
  }
  places.mainTowns.forEach(addPlaceLabel);
  for (const { area, polygons } of specialAreaShapes) {
    addAreaLabel({ id: `special/${area.id}`, kind: area.effect, text: area.name }, polygons);
  }
  candidatePlaces.forEach(addPlaceLabel);
  return [...labelsById.values()];
}
