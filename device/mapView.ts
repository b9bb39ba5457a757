import type { Coordinate, LocationFix, Polygon } from '@ptarmigan/domain/geo/geometry';
import type { MapCamera, ViewportSize } from '@ptarmigan/domain/map/camera';
import type { MapLabel } from '@ptarmigan/domain/map/labelLayout';

/** Tiles are at `z/x/y.png` below the source. A missing tile shows the layers beneath it. */
export interface MapTileLayer {
  /** `directory` is a FileStore path. */
  source: { directory: string } | { baseUrl: string };
  /** In pixels. */
  tileSize: number;
  minZoom: number;
  /** Above this zoom, its tiles are enlarged. */
  maxZoom: number;
}

export interface MapPolygonStyle {
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapPolygon {
  id: string;
  /** Must keep its identity between renders, as must `style`, or the polygon is drawn again. */
  rings: Polygon;
  style: MapPolygonStyle;
}

/** A view that only draws. Hit-testing, label layout and camera limits are the caller's. */
export interface MapViewProps {
  size: ViewportSize;
  /** Bottom first. */
  tileLayers: MapTileLayer[];
  polygons: MapPolygon[];
  labels: MapLabel[];
  position: LocationFix | null;
  marker: Coordinate | null;
  /** The view moves here when this differs from the camera that it last reported. */
  camera: MapCamera;
  maxZoom: number;
  isAnimated: boolean;
  /** Called when a movement ends. */
  onCameraChange: (camera: MapCamera) => void;
  /** Longitudes are from -180 to 180. A press on a symbol reports the symbol's coordinate. */
  onPress: (coordinate: Coordinate) => void;
}
