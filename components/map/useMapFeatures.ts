import { getAreaIndex } from '@ptarmigan/domain/geo/areaResolution';
import { buildAreaShapes, selectDrawnShapes } from '@ptarmigan/domain/map/areaShapes';
import type { MapCamera, ViewportSize } from '@ptarmigan/domain/map/camera';
import { layOutLabels, listCommunityLabels } from '@ptarmigan/domain/map/labelLayout';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import { useMemo } from 'react';

import type { MapViewProps } from '@/device/mapView';
import { useOutlines, usePlaces } from '@/hooks/useDocuments';
import { useDownloadedLeafIds } from '@/hooks/useDownloads';

import { AREA_STYLES } from './areaStyles';

/** The boundaries and labels to draw for `camera`. */
export function useMapFeatures(
  camera: MapCamera,
  size: ViewportSize,
  selectedAreas: LeafArea[],
): Pick<MapViewProps, 'polygons' | 'labels'> {
  const { areas } = useOutlines().value;
  const places = usePlaces().value;
  const downloadedLeafIds = useDownloadedLeafIds();
  const allShapes = useMemo(() => buildAreaShapes(areas), [areas]);
  const communityLabels = useMemo(() => listCommunityLabels(places), [places]);
  const areaIndex = getAreaIndex(areas);

  const shapes = useMemo(
    () => selectDrawnShapes(allShapes, camera, size),
    [allShapes, camera, size],
  );
  const labels = useMemo(
    () => layOutLabels({ shapes, areaIndex, communityLabels }, camera, size),
    [shapes, areaIndex, communityLabels, camera, size],
  );

  const boundaries = shapes.map(({ id, rings, area }) => ({
    id,
    rings,
    style: downloadedLeafIds.includes(area.id) ? AREA_STYLES.downloaded : AREA_STYLES.plain,
  }));
  // Separate polygons that are added last, so that no neighbour's boundary covers them.
  const selectionOutlines = shapes
    .filter(({ area }) => selectedAreas.some(({ id }) => id === area.id))
    .map(({ id, rings }) => ({ id: `selection/${id}`, rings, style: AREA_STYLES.selection }));
  return { polygons: [...boundaries, ...selectionOutlines], labels };
}
