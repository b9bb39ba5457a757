import type { Coordinate, Polygon } from '../geo/geometry';
import { wrapLongitude } from '../geo/planarRuler';
import { formatPlaceName } from '../search/placeNames';
import {
  computeViewBox,
  projectToPoints,
  projectToViewport,
  projectToX,
  projectToY,
  type MapCamera,
  type ViewportSize,
} from './camera';
import {
  listAnchorsBeside,
  listLabelAnchors,
  MAX_ANCHOR_COUNT,
  scanLabelRegion,
} from './labelAnchors';
import {
  computeLabelBox,
  isInViewport,
  LABEL_METRICS,
  measureLabel,
  type MapLabel,
  type ScreenBox,
} from './labelBox';
import {
  filterPlacesInBox,
  listCandidatePlaces,
  listNearbyPlaces,
  PLACE_RANGE_METERS,
  type LabelledPlace,
  type LabelledPlaces,
} from './labelledPlaces';
import { EXACT_BOUNDARY_ZOOM, type MapGeometry } from './mapGeometry';
import { listPlacePointers } from './placePointers';
import { listTextObstacles, overlapsText, type TextBoxIndex } from './textBoxes';

/** Each label is a native view. */
const MAX_LABEL_COUNT = 60;
/** The most important main towns, which take precedence over the units. */
const LANDMARK_TOWN_COUNT = 7;
/** Close up, an area's label moves aside for this many of the most important places, if it can. */
const AVOIDED_PLACE_COUNT = 6;
/** Zoomed out, a view has dozens of areas, so each tries only its best anchors. */
const MAX_DISTANT_ANCHOR_COUNT = 8;
/** A unit whose label is this near the viewport's edge is barely in view, and yields to text. */
const EDGE_POINTS = 8;
const MARKED_PLACE_METERS = 10;
/** Around the position, the marks whose names its dot could cover. */
const POSITION_SURROUNDINGS = { width: 100, height: 70 };
/** Below the mark, above it, below the dot, and above the dot. */
const NAME_OFFSETS_POINTS = [12, -12, 18, 23, -18, -23];
/** A view with fewer places than this also points to places that it cannot name. */
const MIN_VISIBLE_PLACE_COUNT = 4;

interface LabelSources extends Pick<MapGeometry, 'areaShapes' | 'specialAreaShapes'> {
  places: LabelledPlaces;
  /** The names that are part of the tiles. */
  textBoxes: TextBoxIndex;
  /** The places at these two pins are named before anything else. */
  marker: Coordinate | null;
  position: Coordinate | null;
  /** What controls and symbols cover. */
  coveredBoxes: ScreenBox[];
}

type AreaName = Pick<MapLabel, 'id' | 'kind' | 'text'>;

interface LabelOptions {
  /** By default, that of the label's kind. */
  gap?: number;
  mayCoverText?: boolean;
}

/** Whether `box`, translated by `x` and `y`, stays `gap` away from `occupiedBoxes`. */
function hasRoom(
  box: ScreenBox,
  gap: number,
  occupiedBoxes: ScreenBox[],
  x: number,
  y: number,
): boolean {
  const left = box.left + x - gap;
  const top = box.top + y - gap;
  const right = box.right + x + gap;
  const bottom = box.bottom + y + gap;
  // Newest first, because neighbours are labelled in turn. A callback for each box is slow on Hermes.
  for (let index = occupiedBoxes.length - 1; index >= 0; index--) {
    const other = occupiedBoxes[index];
    if (!other) break;
    if (other.top < bottom && other.bottom > top && other.left < right && other.right > left) {
      return false;
    }
  }
  return true;
}

/** The id has no coordinate, so a place that two imported files both list is named once. */
function createPlaceLabel({ kind, name, lat, lon }: LabelledPlace): MapLabel {
  const text = formatPlaceName(name);
  return { id: `${kind}/${text}`, kind, text, coordinate: { lat, lon } };
}

function createAreaLabel({ id, kind, text }: AreaName, { lat, lon }: Coordinate): MapLabel {
  return { id, kind, text, coordinate: { lat, lon: wrapLongitude(lon) } };
}

/**
 * Chooses labels that fit the viewport without touching: the largest towns and peak, one label for
 * each unit and special area, the other communities, and then peaks, creeks, lakes and other features.
 */
export function layOutLabels(
  {
    areaShapes,
    specialAreaShapes,
    places,
    textBoxes,
    marker,
    position,
    coveredBoxes,
  }: LabelSources,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const viewBox = computeViewBox(camera, viewport);
  const candidatePlaces = listCandidatePlaces(places, camera.zoom, viewBox);
  const textObstacles = listTextObstacles(textBoxes, camera, viewport);
  const centerPoint = projectToPoints(camera.center, camera.zoom);
  // Where the projection's origin is, from the viewport's top left corner.
  const origin = { x: viewport.width / 2 - centerPoint.x, y: viewport.height / 2 - centerPoint.y };
  const labelsById = new Map<string, MapLabel>();
  const occupiedBoxes: ScreenBox[] = [];
  const isClose = camera.zoom >= EXACT_BOUNDARY_ZOOM;
  const maxAnchorCount = isClose ? MAX_ANCHOR_COUNT : MAX_DISTANT_ANCHOR_COUNT;
  const avoidedBoxes = candidatePlaces
    .slice(0, isClose ? AVOIDED_PLACE_COUNT : 0)
    .map((place) => computeScreenBox(createPlaceLabel(place)));

  function computeScreenBox(label: MapLabel): ScreenBox {
    return computeLabelBox(label, projectToViewport(label.coordinate, camera, viewport));
  }

  /** `boxAtOrigin` moved to the coordinate, or null if it does not fit. Most do not, and allocate nothing. */
  function findFreeBox(
    boxAtOrigin: ScreenBox,
    { lat, lon }: Coordinate,
    gap: number,
  ): ScreenBox | null {
    const x = projectToX(lon, camera.zoom);
    const y = projectToY(lat, camera.zoom);
    if (!hasRoom(boxAtOrigin, gap, occupiedBoxes, x, y)) return null;
    const { left, top, right, bottom } = boxAtOrigin;
    const box = { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
    return isInViewport(box, viewport) ? box : null;
  }

  function coversText(box: ScreenBox): boolean {
    return textObstacles.some((text) => overlapsText(box, text));
  }

  function addLabel(label: MapLabel, options?: LabelOptions): boolean {
    if (labelsById.size === MAX_LABEL_COUNT) return false;
    const gap = options?.gap ?? LABEL_METRICS[label.kind].gap;
    const box = findFreeBox(computeLabelBox(label, origin), label.coordinate, gap);
    if (!box || labelsById.has(label.id)) return false;
    if (!options?.mayCoverText && coversText(box)) return false;
    labelsById.set(label.id, label);
    occupiedBoxes.push(box);
    return true;
  }

  function addMajorPlaceLabel(place: LabelledPlace): void {
    addLabel(createPlaceLabel(place), { mayCoverText: true });
  }

  /** Among the free anchors, prefers one that covers no text, and then one that displaces no place. */
  function chooseAreaLabel(name: AreaName, anchors: Coordinate[]): MapLabel | null {
    const boxAtOrigin = computeLabelBox(name, origin);
    let clearAnchor: Coordinate | null = null;
    let coveringAnchor: Coordinate | null = null;
    // Runs for every anchor of every area, on an interpreter, so it avoids an iterator.
    for (let index = 0; index < anchors.length; index++) {
      const anchor = anchors[index];
      if (!anchor) break;
      const box = findFreeBox(boxAtOrigin, anchor, LABEL_METRICS[name.kind].gap);
      if (!box) continue;
      if (coversText(box)) coveringAnchor ??= anchor;
      else if (!hasRoom(box, LABEL_METRICS.peak.gap, avoidedBoxes, 0, 0)) clearAnchor ??= anchor;
      else return createAreaLabel(name, anchor);
    }
    const anchor = clearAnchor ?? coveringAnchor;
    return anchor && createAreaLabel(name, anchor);
  }

  function addAreaLabel(name: AreaName, polygons: Polygon[]): void {
    if (labelsById.size === MAX_LABEL_COUNT) return;
    const region = scanLabelRegion(polygons, measureLabel(name).width, viewBox, viewport);
    const label = chooseAreaLabel(name, listLabelAnchors(region, maxAnchorCount));
    if (!label || addLabel(label)) return;
    const sideLabel = chooseAreaLabel(name, listAnchorsBeside(region, label.coordinate));
    if (sideLabel && addLabel(sideLabel)) return;
    if (name.kind === 'area' && isInViewport(computeScreenBox(label), viewport, EDGE_POINTS)) {
      addLabel(label, { mayCoverText: true });
    }
  }

  function addPlaceBeside(center: Coordinate): void {
    const box = computeViewBox({ center, zoom: camera.zoom }, POSITION_SURROUNDINGS);
    const adjacentPlaces = filterPlacesInBox(candidatePlaces, box);
    const community = adjacentPlaces.find(({ kind }) => kind === 'community');
    const place = isClose ? (community ?? adjacentPlaces[0]) : community;
    if (!place) return;
    const labels = NAME_OFFSETS_POINTS.map((nameOffset) => ({
      ...createPlaceLabel(place),
      nameOffset,
    }));
    const isAdded = labels.some((label) => addLabel(label, { gap: 0 }));
    if (!isAdded) labels.some((label) => addLabel(label, { gap: 0, mayCoverText: true }));
  }

  const markedPlace = marker && listNearbyPlaces(places, marker, MARKED_PLACE_METERS)[0]?.place;
  if (markedPlace) addMajorPlaceLabel(markedPlace);
  occupiedBoxes.push(...coveredBoxes);
  if (position) addPlaceBeside(position);

  places.mainTowns.slice(0, LANDMARK_TOWN_COUNT).forEach(addMajorPlaceLabel);
  const [highestPeak] = places.mainPeaks;
  if (highestPeak) addLabel(createPlaceLabel(highestPeak), { gap: LABEL_METRICS.community.gap });
  for (const { area, polygons } of areaShapes) {
    addAreaLabel({ id: `area/${area.id}`, kind: 'area', text: area.id }, polygons);
  }
  places.mainTowns.forEach(addMajorPlaceLabel);
  for (const { area, polygons } of specialAreaShapes) {
    addAreaLabel({ id: `special/${area.id}`, kind: area.effect, text: area.name }, polygons);
  }
  candidatePlaces.forEach((place) => addLabel(createPlaceLabel(place)));
  if (position && candidatePlaces.length < MIN_VISIBLE_PLACE_COUNT) {
    const unnamedPlaces = listNearbyPlaces(places, position, PLACE_RANGE_METERS).filter(
      ({ place }) =>
        !candidatePlaces.includes(place) || !labelsById.has(createPlaceLabel(place).id),
    );
    listPlacePointers(unnamedPlaces, position, camera, viewport).forEach((pointer) =>
      addLabel(pointer),
    );
  }
  return [...labelsById.values()];
}
