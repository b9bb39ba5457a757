import { STATEWIDE_PACKAGE_ID, type TileSet } from '@ptarmigan/domain/packages/packageFile';
import { useMemo } from 'react';

import type { MapTileLayer } from '@/device/mapView';

import { useApp } from './useApp';
import { useInstalledTiles, type InstalledTiles } from './useInstalledTiles';
import { usePackages } from './usePackages';

function createStoredLayer({ directory, tileSet }: InstalledTiles): MapTileLayer {
  const { tileSize, minZoom, maxZoom } = tileSet;
  return { source: { directory }, tileSize, minZoom, maxZoom };
}

/** Null if no base map is published. */
export function useTileSet(): TileSet | null {
  return usePackages((packages) => packages.statewide?.tiles ?? null);
}

/** Bottom first: the stored statewide overview, the server if it answers, then each stored region. */
export function useTileLayers(): MapTileLayer[] {
  const { apiUrl } = useApp().services;
  const tiles = useTileSet();
  const installedTiles = useInstalledTiles();
  // Android's tile requests have no timeout, and it retries the failed ones.
  const isServerUnreachable = usePackages((packages) => packages.isServerUnreachable);

  return useMemo(() => {
    const overview = installedTiles.find(({ packageId }) => packageId === STATEWIDE_PACKAGE_ID);
    const layers = overview ? [createStoredLayer(overview)] : [];
    if (tiles && !isServerUnreachable) {
      layers.push({
        source: { baseUrl: `${apiUrl}/tiles` },
        tileSize: tiles.tileSize,
        minZoom: overview ? overview.tileSet.maxZoom + 1 : tiles.minZoom,
        maxZoom: tiles.serverMaxZoom,
      });
    }
    const regions = installedTiles.filter((installed) => installed !== overview);
    return [...layers, ...regions.map(createStoredLayer)];
  }, [apiUrl, tiles, installedTiles, isServerUnreachable]);
}
