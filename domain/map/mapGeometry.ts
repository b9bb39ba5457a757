import { listTouchedAreaIds, type BoundarySet } from '../geo/areaResolution';
import type { Polygon } from '../geo/geometry';
import { buildRingTree } from '../geo/ringTree';
import type { LeafArea } from '../regulations/regulation';
import type { SpecialArea } from '../regulations/specialArea';
import { buildAreaShapes, type AreaShape } from './areaShapes';
import { createBorderTracer, type Line } from './borderTracer';
import type { DrawingWindow } from './drawingWindow';
import { createCellGrid, simplifyPolygon, type CellGrid } from './simplifyPolygon';

/** Below this zoom, an outline's error is smaller than the position's dot. */
export const EXACT_BOUNDARY_ZOOM = 10;
/** Below this zoom, a view of exact boundaries spans so many vertices that it needs wider cells. */
const FINE_CELL_ZOOM = 10.5;
const FULL_DETAIL_ZOOM = 11;
/** Below these zooms, a coarse geometry is within about one cell, and lacks only undrawn islets. */
const FULL_GEOMETRY_ZOOMS = { leaf: 7.5, specialArea: 9.5 };
/** Below these zooms, special areas would bury the units. */
const SPECIAL_AREA_ZOOMS = { closed: 6.5, restricted: 6.5, info: 7.75 };
/** Below this zoom, lines are thin and downloads are tinted. From it, people read the ground. */
const GROUND_ZOOM = 5;
/** Leaves room below 10,000 for the position's accuracy ring. */
const MAX_VERTEX_COUNT = 9800;
const MAX_LINE_VERTEX_COUNT = 7000;

export interface MapSources {
  outlines: BoundarySet;
  /** Each takes the place of its outline. */
  exactAreas: LeafArea[];
  specialAreas: SpecialArea[];
  /** The ids of leaf areas or special areas. */
  selectedIds: string[];
  downloadedIds: string[];
}

type Effect = SpecialArea['effect'];
type UnitLineKind = 'overview' | 'boundary' | 'selected' | 'approximate';
export type LineKind = UnitLineKind | Effect;
export type FillKind = 'downloaded' | 'selected' | 'closed' | 'restricted';

export interface MapGeometry {
  lines: Record<LineKind, Line[]>;
  fills: Record<FillKind, Polygon[]>;
  /** What the labels are placed in. Selected areas come first. */
  areaShapes: AreaShape<LeafArea>[];
  specialAreaShapes: AreaShape<SpecialArea>[];
}

/** The leaf areas whose exact boundaries `window` needs. */
export function listExactAreaIds(outlines: BoundarySet, window: DrawingWindow): string[] {
  if (window.zoom < EXACT_BOUNDARY_ZOOM) return [];
  return listTouchedAreaIds({ ...window.center, accuracyMeters: window.radiusMeters }, outlines);
}

/** The cell size of the simplification. A drawn line is within one cell of its boundary. */
function getCellPoints(zoom: number): number {
  if (zoom <= GROUND_ZOOM) return 5.5;
  if (zoom <= SPECIAL_AREA_ZOOMS.info) return 5;
  if (zoom < EXACT_BOUNDARY_ZOOM) return 4;
  if (zoom < FINE_CELL_ZOOM) return 3;
  return zoom < FULL_DETAIL_ZOOM ? 2 : 1;
}

export function countVertices(lines: Line[]): number {
  return lines.reduce((sum, line) => sum + line.length, 0);
}

function filterShapes<Area>(
  shapes: AreaShape<Area>[],
  isIncluded: (area: Area) => boolean,
): AreaShape<Area>[] {
  return shapes.filter(({ area }) => isIncluded(area));
}

function traceUnits(
  sources: MapSources,
  window: DrawingWindow,
  grid: CellGrid,
): { shapes: AreaShape<LeafArea>[]; lines: Record<UnitLineKind, Line[]> } {
  const { outlines, selectedIds } = sources;
  const isClose = window.zoom >= EXACT_BOUNDARY_ZOOM;
  const exactAreas = isClose ? sources.exactAreas : [];
  const exactIds = new Set(exactAreas.map(({ id }) => id));
  const remainingOutlines = outlines.areas.filter(({ id }) => !exactIds.has(id));
  const detail = window.zoom < FULL_GEOMETRY_ZOOMS.leaf ? 'coarse' : 'full';
  const shapes = buildAreaShapes([...exactAreas, ...remainingOutlines], detail, window, grid);
  const isErrorVisible = isClose && outlines.outlineErrorMeters > 0;
  const sharpShapes = filterShapes(shapes, ({ id }) => !isErrorVisible || exactIds.has(id));

  const traceBorders = createBorderTracer(window, grid);
  const selected = traceBorders(filterShapes(sharpShapes, ({ id }) => selectedIds.includes(id)));
  const others = traceBorders(filterShapes(sharpShapes, ({ id }) => !selectedIds.includes(id)));
  const isOverview = window.zoom < GROUND_ZOOM;
  const lines = {
    selected,
    overview: isOverview ? others : [],
    boundary: isOverview ? [] : others,
  };
  if (sharpShapes.length === shapes.length) {
    return { shapes, lines: { ...lines, approximate: [] } };
  }

  // An outline shares its line with the neighbour's outline, which an exact boundary has replaced.
  const replacedOutlines = outlines.areas.filter(({ id }) => exactIds.has(id));
  traceBorders(buildAreaShapes(replacedOutlines, detail, window, grid));
  const approximate = traceBorders(filterShapes(shapes, ({ id }) => !exactIds.has(id)));
  return { shapes, lines: { ...lines, approximate } };
}

function traceSpecialAreas(
  { specialAreas, selectedIds }: MapSources,
  window: DrawingWindow,
  grid: CellGrid,
): { shapes: AreaShape<SpecialArea>[]; lines: Record<Effect, Line[]> } {
  const shownAreas = specialAreas.filter(
    ({ id, effect }) => window.zoom >= SPECIAL_AREA_ZOOMS[effect] || selectedIds.includes(id),
  );
  const detail = window.zoom < FULL_GEOMETRY_ZOOMS.specialArea ? 'coarse' : 'full';
  // Each effect has its own limit on islands, so that a refuge's cannot displace a closed area's.
  const buildShapes = (effect: Effect): AreaShape<SpecialArea>[] => {
    const areas = shownAreas.filter((area) => area.effect === effect);
    return buildAreaShapes(areas, detail, window, grid);
  };
  const closed = buildShapes('closed');
  const restricted = buildShapes('restricted');
  const info = buildShapes('info');
  const traceBorders = createBorderTracer(window, grid);
  return {
    shapes: [...closed, ...restricted, ...info],
    // A shared border takes the more restrictive effect.
    lines: {
      closed: traceBorders(closed),
      restricted: traceBorders(restricted),
      info: traceBorders(info),
    },
  };
}

function prepareLines(
  sources: MapSources,
  window: DrawingWindow,
  cellPoints: number,
): Omit<MapGeometry, 'fills'> {
  const grid = createCellGrid(window, cellPoints);
  const units = traceUnits(sources, window, grid);
  const specialAreas = traceSpecialAreas(sources, window, grid);
  const lines = { ...units.lines, ...specialAreas.lines };
  if (countVertices(Object.values(lines).flat()) > MAX_LINE_VERTEX_COUNT) {
    return prepareLines(sources, window, 2 * cellPoints);
  }
  return { lines, areaShapes: units.shapes, specialAreaShapes: specialAreas.shapes };
}

/** A tint is faint and has a line along its edge, so it can be much coarser than the line. */
function coarsenPolygons(
  polygons: Polygon[],
  window: DrawingWindow,
  cellPoints: number,
): Polygon[] {
  const grid = createCellGrid(window, cellPoints);
  return polygons
    .map((rings) => simplifyPolygon(rings.map(buildRingTree), window, grid))
    .filter((rings) => rings.length > 0);
}

function fitFills(
  fills: MapGeometry['fills'],
  window: DrawingWindow,
  cellPoints: number,
  maxVertexCount: number,
): MapGeometry['fills'] {
  const vertexCount = countVertices(Object.values(fills).flat(2));
  if (vertexCount <= maxVertexCount) return fills;
  const coarserPoints = cellPoints * Math.ceil(vertexCount / maxVertexCount);
  const coarserFills = {
    downloaded: coarsenPolygons(fills.downloaded, window, coarserPoints),
    selected: coarsenPolygons(fills.selected, window, coarserPoints),
    closed: coarsenPolygons(fills.closed, window, coarserPoints),
    restricted: coarsenPolygons(fills.restricted, window, coarserPoints),
  };
  return fitFills(coarserFills, window, coarserPoints, maxVertexCount);
}

function listPolygons<Area>(
  shapes: AreaShape<Area>[],
  isIncluded: (area: Area) => boolean,
): Polygon[] {
  return filterShapes(shapes, isIncluded).flatMap(({ polygons }) => polygons);
}

/** The lines and tints of `window`, with each shared border once. */
export function prepareMapGeometry(sources: MapSources, window: DrawingWindow): MapGeometry {
  const { selectedIds, downloadedIds } = sources;
  const cellPoints = getCellPoints(window.zoom);
  const { lines, areaShapes, specialAreaShapes } = prepareLines(sources, window, cellPoints);

  const areDownloadsTinted = window.zoom < GROUND_ZOOM && selectedIds.length === 0;
  // Its tint could be taken for that of a restricted area.
  const isSelectionTinted = window.zoom < SPECIAL_AREA_ZOOMS.restricted;
  const fills = {
    downloaded: listPolygons(
      areaShapes,
      ({ id }) => areDownloadsTinted && downloadedIds.includes(id),
    ),
    selected: listPolygons(areaShapes, ({ id }) => isSelectionTinted && selectedIds.includes(id)),
    closed: listPolygons(specialAreaShapes, ({ effect }) => effect === 'closed'),
    restricted: listPolygons(specialAreaShapes, ({ effect }) => effect === 'restricted'),
  };
  const maxFillVertexCount = MAX_VERTEX_COUNT - countVertices(Object.values(lines).flat());
  return {
    lines,
    fills: fitFills(fills, window, cellPoints, maxFillVertexCount),
    areaShapes: [
      ...filterShapes(areaShapes, ({ id }) => selectedIds.includes(id)),
      ...filterShapes(areaShapes, ({ id }) => !selectedIds.includes(id)),
    ],
    specialAreaShapes,
  };
}
