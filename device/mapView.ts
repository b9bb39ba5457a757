import type { Coordinate, Polygon } from '@ptarmigan/domain/geo/geometry';
import type { Line } from '@ptarmigan/domain/map/borderTracer';
import type { MapCamera, ViewportSize } from '@ptarmigan/domain/map/camera';
import type { ReactElement } from 'react';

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

/** Lengths are in points. */
export interface MapStroke {
  color: string;
  width: number;
  /** Dashes and gaps in turn. A solid line has none. */
  dashPattern?: number[];
}

export interface MapLineLayer {
  id: string;
  stroke: MapStroke;
  lines: Line[];
}

export interface MapFillLayer {
  id: string;
  color: string;
  polygons: Polygon[];
}

/** A view that is centred on a coordinate and keeps its size at every zoom. */
export interface MapSymbol {
  id: string;
  coordinate: Coordinate;
  zIndex: number;
  content: ReactElement;
}

/** A view that only draws. Hit-testing, label layout and camera limits are the caller's. */
export interface MapViewProps {
  size: ViewportSize;
  /** Bottom first. */
  tileLayers: MapTileLayer[];
  /** A change reloads the tiles, since map libraries remember which ones were missing. */
  tileRevision: number;
  /**
   * Bottom first, and always the same ids and styles. A layer is drawn again when its `polygons` or
   * `lines` change identity.
   */
  fillLayers: MapFillLayer[];
  lineLayers: MapLineLayer[];
  symbols: MapSymbol[];
  /** The view moves here when this differs from the camera that it last reported. */
  camera: MapCamera;
  isAnimated: boolean;
  /** Called when the user drags the map. */
  onDrag: () => void;
  /** Called when a movement ends. */
  onCameraChange: (camera: MapCamera) => void;
  /** Longitudes are from -180 to 180. A press on a symbol reports the symbol's coordinate. */
  onPress: (coordinate: Coordinate) => void;
}
