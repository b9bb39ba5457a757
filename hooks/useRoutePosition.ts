import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import {
  findSpecialAreaMatches,
  type SpecialAreaMatch,
} from '@ptarmigan/domain/regulations/specialArea';
import { numberTextSchema, parseOrNull } from '@ptarmigan/domain/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import * as v from 'valibot';

import { useSpecialAreas } from './useDocuments';

const fixSchema = v.object({
  lat: v.pipe(numberTextSchema, v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(numberTextSchema, v.minValue(-180), v.maxValue(180)),
  accuracyMeters: v.fallback(v.pipe(numberTextSchema, v.minValue(0)), 0),
});

/** The position that the screen was opened for, from the route's `lat`, `lon` and `accuracy`. */
export function useRouteFix(): LocationFix | undefined {
  const { lat, lon, accuracy } = useLocalSearchParams();
  return useMemo(
    () => parseOrNull(fixSchema, { lat, lon, accuracyMeters: accuracy }) ?? undefined,
    [lat, lon, accuracy],
  );
}

/**
 * The special areas at the screen's position. Empty if it has none, and null if the phone does not
 * hold the published ones.
 */
export function useSpecialAreaMatches(): SpecialAreaMatch[] | null {
  const fix = useRouteFix();
  const { status, value: specialAreas } = useSpecialAreas();
  return useMemo(() => {
    if (!fix) return [];
    if (status !== 'current' && specialAreas.length === 0) return null;
    return findSpecialAreaMatches(specialAreas, fix);
  }, [status, specialAreas, fix]);
}
