import type { BoundingBox } from '../geo/boundingBox';
import {
  computeViewBox,
  getMetersPerPoint,
  projectToPoints,
  unprojectFromPoints,
  type MapCamera,
  type ViewportSize,
} from './camera';

/** The window reaches one to two steps past the viewport, so that a short pan shows no edge. */
const WINDOW_STEP_POINTS = 32;
const ZOOM_STEP = 0.25;

/** In points at `zoom`. Cameras that differ only slightly have equal extents. */
export interface WindowExtent {
  left: number;
  top: number;
  right: number;
  bottom: number;
  zoom: number;
}

/** The part of the map for which lines are prepared. */
export interface DrawingWindow extends MapCamera {
  /** From `center` to a corner. */
  radiusMeters: number;
  /** The window in longitudes from -360 to 0. */
  westernBox: BoundingBox;
  /** The same window in longitudes from 0 to 360, for the Aleutians beyond 180°. */
  easternBox: BoundingBox;
  /** The degrees that one point covers at the window's centre. */
  lonPerPoint: number;
  latPerPoint: number;
}

export function computeWindowExtent(camera: MapCamera, viewport: ViewportSize): WindowExtent {
  const zoom = Math.round(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const { x, y } = projectToPoints(camera.center, zoom);
  const snapEdge = (points: number, stepCount: number): number =>
    (Math.floor(points / WINDOW_STEP_POINTS) + stepCount) * WINDOW_STEP_POINTS;
  return {
    left: snapEdge(x - viewport.width / 2, -1),
    top: snapEdge(y - viewport.height / 2, -1),
    right: snapEdge(x + viewport.width / 2, 2),
    bottom: snapEdge(y + viewport.height / 2, 2),
    zoom,
  };
}

export function createDrawingWindow(extent: WindowExtent): DrawingWindow {
  const { left, top, right, bottom, zoom } = extent;
  const size = { width: right - left, height: bottom - top };
  const center = unprojectFromPoints({ x: (left + right) / 2, y: (top + bottom) / 2 }, zoom);
  const box = computeViewBox({ center, zoom }, size);
  return {
    center,
    zoom,
    radiusMeters: (Math.hypot(size.width, size.height) / 2) * getMetersPerPoint({ center, zoom }),
    westernBox: box,
    easternBox: { ...box, west: box.west + 360, east: box.east + 360 },
    lonPerPoint: (box.east - box.west) / size.width,
    latPerPoint: (box.north - box.south) / size.height,
  };
}

/** The window in the longitudes of the hemisphere that holds `lon`. */
export function getWindowBox(window: DrawingWindow, lon: number): BoundingBox {
  return lon > 0 ? window.easternBox : window.westernBox;
}

export function isInWindow(box: BoundingBox, { westernBox, easternBox }: DrawingWindow): boolean {
  if (box.south > westernBox.north || box.north < westernBox.south) return false;
  return (
    (box.west <= westernBox.east && box.east >= westernBox.west) ||
    (box.west <= easternBox.east && box.east >= easternBox.west)
  );
}
