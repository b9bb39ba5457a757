import { indexTextBoxes, type TextBoxIndex } from '@ptarmigan/domain/map/textBoxes';
import type { BaseMap } from '@ptarmigan/domain/packages/packageFile';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { MapTileLayer } from '@/device/mapView';
import { TILE_DIRECTORY } from '@/services/packages/partStore';

import { useApp } from './useApp';
import { useDocument } from './useDocuments';
import { usePackages } from './usePackages';

/** Null if no base map is published. */
export function useBaseMap(): BaseMap | null {
  return usePackages(useShallow(({ publication }) => publication?.statewide.baseMap ?? null));
}

/** Where the tiles have names. Empty until that document is held, or if none is published. */
export function useTextBoxIndex(): TextBoxIndex {
  const boxes = useDocument('textBoxes').value;
  const maxZoom = useBaseMap()?.maxZoom ?? 0;
  return useMemo(() => indexTextBoxes(boxes, maxZoom), [boxes, maxZoom]);
}

/** Rises when tiles that the map found missing may have become available, or the reverse. */
export function useTileRevision(): number {
  return usePackages((packages) => packages.tileRevision);
}

export function useIsServerUnreachable(): boolean {
  return usePackages(({ failures }) => failures.rules !== undefined);
}

/** Bottom first: the stored overview, the server, and the stored tiles of every download. */
export function useTileLayers(): MapTileLayer[] {
  const { apiUrl } = useApp().services;
  const baseMap = useBaseMap();
  return useMemo(() => {
    if (!baseMap) return [];
    const { tileSize, minZoom, overviewMaxZoom, maxZoom } = baseMap;
    const source = { directory: TILE_DIRECTORY };
    const detailLayer = { source, tileSize, minZoom: overviewMaxZoom + 1, maxZoom };
    return [
      { source, tileSize, minZoom, maxZoom: overviewMaxZoom },
      { ...detailLayer, source: { baseUrl: `${apiUrl}/tiles` } },
      detailLayer,
    ].filter((layer) => layer.minZoom <= layer.maxZoom);
  }, [apiUrl, baseMap]);
}
