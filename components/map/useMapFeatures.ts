import type { Coordinate, LocationFix } from '@ptarmigan/domain/geo/geometry';
import { createAccuracyRing } from '@ptarmigan/domain/map/accuracyRing';
import type { MapCamera, ViewportSize } from '@ptarmigan/domain/map/camera';
import { computeWindowExtent, createDrawingWindow } from '@ptarmigan/domain/map/drawingWindow';
import type { ScreenBox } from '@ptarmigan/domain/map/labelBox';
import { layOutLabels } from '@ptarmigan/domain/map/labelLayout';
import { getLabelledPlaces } from '@ptarmigan/domain/map/labelledPlaces';
import {
  listExactAreaIds,
  prepareMapGeometry,
  type MapGeometry,
} from '@ptarmigan/domain/map/mapGeometry';
import type { MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useMemo } from 'react';

import type { MapViewProps } from '@/device/mapView';
import { useOutlines, usePlaces, useSpecialAreas } from '@/hooks/useDocuments';
import { useDownloadedLeafIds } from '@/hooks/useDownloads';
import { useExactBoundaries } from '@/hooks/useExactBoundaries';
import { useTextBoxIndex } from '@/hooks/useTileLayers';

import { createLabelSymbol } from './labelSymbols';
import { FILL_COLORS, FILL_KINDS, LINE_KINDS, STROKES } from './mapStyles';
import { computePinBoxes, listPinSymbols } from './pinSymbols';

interface MapFeatureOptions {
  camera: MapCamera;
  size: ViewportSize;
  target: MapTarget | null;
  position: LocationFix | null;
  marker: Coordinate | null;
  /** What the controls and messages cover. */
  controlBoxes: ScreenBox[];
}

/** Keeps its identity during short pans, such as those that follow a walking user. */
function useMapGeometry(
  camera: MapCamera,
  size: ViewportSize,
  selectedIds: string[],
  downloadedIds: string[],
): MapGeometry {
  const outlines = useOutlines().value;
  const specialAreas = useSpecialAreas().value;
  const { left, top, right, bottom, zoom } = computeWindowExtent(camera, size);
  const window = useMemo(
    () => createDrawingWindow({ left, top, right, bottom, zoom }),
    [left, top, right, bottom, zoom],
  );
  const exactAreas = useExactBoundaries(
    useMemo(() => listExactAreaIds(outlines, window), [outlines, window]),
  );
  return useMemo(
    () =>
      prepareMapGeometry(
        { outlines, exactAreas, specialAreas, selectedIds, downloadedIds },
        window,
      ),
    [outlines, exactAreas, specialAreas, selectedIds, downloadedIds, window],
  );
}

/** Everything that is drawn above the tiles. */
export function useMapFeatures(
  options: MapFeatureOptions,
): Pick<MapViewProps, 'fillLayers' | 'lineLayers' | 'symbols'> {
  const { camera, size, target, position, marker, controlBoxes } = options;
  const places = getLabelledPlaces(usePlaces().value);
  const textBoxes = useTextBoxIndex();
  const downloadedIds = useDownloadedLeafIds();
  const selectedIds = useMemo(
    () => (target?.kind === 'areas' ? target.areas.map(({ id }) => id) : []),
    [target],
  );
  const geometry = useMapGeometry(camera, size, selectedIds, downloadedIds);

  const labelSymbols = useMemo(() => {
    const coveredBoxes = [...controlBoxes, ...computePinBoxes(position, marker, camera, size)];
    const sources = { ...geometry, places, textBoxes, marker, position, coveredBoxes };
    return layOutLabels(sources, camera, size).map((label) =>
      createLabelSymbol(label, selectedIds, downloadedIds),
    );
  }, [
    geometry,
    places,
    textBoxes,
    controlBoxes,
    position,
    marker,
    camera,
    size,
    selectedIds,
    downloadedIds,
  ]);
  const accuracyRings = position ? [createAccuracyRing(position)] : [];

  return {
    fillLayers: [
      ...FILL_KINDS.map((id) => ({ id, color: FILL_COLORS[id], polygons: geometry.fills[id] })),
      {
        id: 'accuracy',
        color: FILL_COLORS.accuracy,
        polygons: accuracyRings.map((ring) => [ring]),
      },
    ],
    lineLayers: [
      ...LINE_KINDS.map((id) => ({ id, stroke: STROKES[id], lines: geometry.lines[id] })),
      { id: 'accuracy', stroke: STROKES.accuracy, lines: accuracyRings },
    ],
    symbols: [...labelSymbols, ...listPinSymbols(position, marker)],
  };
}
