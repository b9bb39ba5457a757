import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import {
  GridLayer,
  TileLayer,
  type Coords,
  type DoneCallback,
  type GridLayerOptions,
  type TileEvent,
} from 'leaflet';

import { colors } from '@/constants/theme';
import type { MapTileLayer } from '@/device/mapView';

import { browserFileStore } from '../fileStore';

/** Reads tiles from `browserFileStore`. */
class StoredTileLayer extends GridLayer {
  private readonly directory: string;

  constructor(directory: string, options: GridLayerOptions) {
    super(options);
    this.directory = directory;
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.alt = '';
    browserFileStore
      .getImageUri(`${this.directory}/${formatTilePath(tile)}`)
      .then((uri) => {
        image.src = uri;
        return image.decode().finally(() => URL.revokeObjectURL(uri));
      })
      .then(
        () => done(undefined, image),
        // Leaflet leaves a failed tile hidden, so the layers beneath it show.
        (error: Error) => done(error, image),
      );
    return image;
  }
}

function preventSeams({ tile }: TileEvent): void {
  // At a fractional zoom, Leaflet's additive blending draws a white hairline between tiles.
  tile.style.mixBlendMode = 'normal';
  // Chromium enlarges an image that has no background in separate squares of 256 pixels.
  tile.style.backgroundColor = colors.mapGround;
}

export function createTileLayer(
  { source, minZoom, maxZoom }: MapTileLayer,
  zIndex: number,
): GridLayer {
  // Leaflet compares `minZoom` with the rounded zoom.
  const options = { minZoom, maxNativeZoom: maxZoom, zIndex };
  const layer =
    'baseUrl' in source
      ? new TileLayer(`${source.baseUrl}/{z}/{x}/{y}.png`, { ...options, crossOrigin: true })
      : new StoredTileLayer(source.directory, options);
  return layer.on('tileloadstart', preventSeams);
}
