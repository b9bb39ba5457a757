import type { AreaSummary } from '@ptarmigan/domain/geo/areaResolution';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { getMetersPerPoint, type MapCamera } from '@ptarmigan/domain/map/camera';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAreaLookup } from './useAreaLookup';

/** A press this close to an area counts, because many islands are smaller than a fingertip. */
const TOUCH_SLOP_POINTS = 12;

interface AreaPress {
  /** The areas under the last press if there was not exactly one, or null. */
  unresolvedAreas: AreaSummary[] | null;
  resolvePress: (coordinate: Coordinate, camera: MapCamera) => Promise<void>;
  resetPress: () => void;
}

/** Hit-tests a press on the map as Near me does a fix, and calls `onResolve` if one area matches. */
export function useAreaPress(onResolve: (areaId: string) => void): AreaPress {
  const lookUpArea = useAreaLookup();
  const [unresolvedAreas, setUnresolvedAreas] = useState<AreaSummary[] | null>(null);
  const pendingPressRef = useRef<Coordinate | null>(null);

  const resetPress = useCallback(() => {
    pendingPressRef.current = null;
    setUnresolvedAreas(null);
  }, []);
  useFocusEffect(useCallback(() => resetPress, [resetPress]));

  async function findAreas(coordinate: Coordinate, radiusMeters: number): Promise<AreaSummary[]> {
    const result = await lookUpArea({ ...coordinate, accuracyMeters: radiusMeters });
    if (result.status === 'found') return [result.area];
    return result.status === 'uncertain' ? result.candidates.map(({ area }) => area) : [];
  }

  async function resolvePress(coordinate: Coordinate, camera: MapCamera): Promise<void> {
    pendingPressRef.current = coordinate;
    const exactAreas = await findAreas(coordinate, 0);
    const slopMeters = TOUCH_SLOP_POINTS * getMetersPerPoint(camera);
    const areas = exactAreas.length > 0 ? exactAreas : await findAreas(coordinate, slopMeters);
    if (pendingPressRef.current !== coordinate) return;

    const [firstArea, secondArea] = areas;
    if (firstArea && !secondArea) onResolve(firstArea.id);
    else setUnresolvedAreas(areas);
  }

  return { unresolvedAreas, resolvePress, resetPress };
}
