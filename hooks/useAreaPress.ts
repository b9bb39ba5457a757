import type { AreaSummary } from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAreaLookup } from './useAreaLookup';

interface PressResult {
  areas: AreaSummary[];
  /** Whether the current boundaries at the press are not on the phone. */
  isUnavailable: boolean;
  /** If the press was beside the areas, its circle is widened to reach them. */
  fix: LocationFix;
}

interface AreaPress {
  /** The last press if it did not match exactly one area, or null. */
  unresolvedPress: PressResult | null;
  /** If no area is at `fix`, those within `slopMeters` of it match. */
  resolvePress: (fix: LocationFix, slopMeters?: number) => Promise<void>;
  resetPress: () => void;
}

/** Hit-tests a press on the map as Near me does a fix, and calls `onResolve` if one area matches. */
export function useAreaPress(onResolve: (areaId: string, fix: LocationFix) => void): AreaPress {
  const lookUpArea = useAreaLookup();
  const [unresolvedPress, setUnresolvedPress] = useState<PressResult | null>(null);
  const pendingPressRef = useRef<LocationFix | null>(null);

  const resetPress = useCallback(() => {
    pendingPressRef.current = null;
    setUnresolvedPress(null);
  }, []);
  useFocusEffect(useCallback(() => resetPress, [resetPress]));

  async function findAreas(fix: LocationFix): Promise<PressResult> {
    const result = await lookUpArea(fix);
    const candidates = result.status === 'uncertain' ? result.candidates : [];
    return {
      areas: result.status === 'found' ? [result.area] : candidates.map(({ area }) => area),
      isUnavailable: result.status === 'unavailable',
      fix,
    };
  }

  async function resolvePress(fix: LocationFix, slopMeters = 0): Promise<void> {
    pendingPressRef.current = fix;
    const directResult = await findAreas(fix);
    const result =
      directResult.areas.length > 0 || directResult.isUnavailable
        ? directResult
        : await findAreas({ ...fix, accuracyMeters: slopMeters });
    if (pendingPressRef.current !== fix) return;

    const [firstArea, secondArea] = result.areas;
    if (firstArea && !secondArea) onResolve(firstArea.id, result.fix);
    else setUnresolvedPress(result);
  }

  return { unresolvedPress, resolvePress, resetPress };
}
