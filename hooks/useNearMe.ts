import type { AreaSummary, UncertainResolution } from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { FixFailure } from '@/state/locationStore';

import { useApp } from './useApp';
import { useAreaLookup } from './useAreaLookup';

/** A fix usually arrives sooner, and then the wait needs no explanation. */
const SLOW_FIX_DELAY_MS = 4000;

export type NearMeFailure = FixFailure | 'unavailable';

export type NearMeState =
  | { status: 'idle' }
  | { status: 'locating'; isSlow: boolean }
  | { status: 'failed'; reason: NearMeFailure }
  | { status: 'outside'; fix: LocationFix }
  | (UncertainResolution & { fix: LocationFix });

interface NearMe {
  state: NearMeState;
  locateArea: () => Promise<void>;
  /** Cancels any request and returns to "idle". Leaving the screen does the same. */
  resetState: () => void;
}

/** Finds the user's area. Calls `onFound` only if that needs no confirmation. */
export function useNearMe(onFound: (area: AreaSummary, fix: LocationFix) => void): NearMe {
  const { location } = useApp().stores;
  const lookUpArea = useAreaLookup();
  const [state, setState] = useState<NearMeState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  const resetState = useCallback(() => {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }, []);
  useFocusEffect(useCallback(() => resetState, [resetState]));

  async function locateArea(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // A retry keeps the dialog of the failure open.
    setState({ status: 'locating', isSlow: state.status === 'failed' });

    await location.getState().requestAccess();
    const slowTimer = setTimeout(() => {
      if (!signal.aborted) setState({ status: 'locating', isSlow: true });
    }, SLOW_FIX_DELAY_MS);
    const fixResult = await location.getState().requestFix(signal);
    const result =
      fixResult.status === 'found'
        ? { ...(await lookUpArea(fixResult.fix)), fix: fixResult.fix }
        : fixResult;
    clearTimeout(slowTimer);

    if (signal.aborted || result.status === 'cancelled') return;
    if (result.status === 'found') {
      setState({ status: 'idle' });
      onFound(result.area, result.fix);
    } else if (result.status === 'uncertain' || result.status === 'outside') {
      setState(result);
    } else {
      setState({ status: 'failed', reason: result.status });
    }
  }

  return { state, locateArea, resetState };
}
