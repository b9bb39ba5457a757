import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { isAccessGranted, type LocationAccess } from '@/services/location/locationAccess';
import { watchLiveFix } from '@/services/location/locationFixes';
import type { FixResult } from '@/state/locationStore';

import { useApp } from './useApp';

interface LocationAccessStatus {
  access: LocationAccess;
  /** Whether the permission is denied or the phone's location services are off. */
  isBlocked: boolean;
  restoreAccess: () => Promise<void>;
}

/** Never prompts. Reads again on foreground, because the user may have changed the settings. */
export function useLocationAccess(): LocationAccessStatus {
  const { access, refreshAccess, restoreAccess } = useStore(useApp().stores.location);

  useEffect(() => {
    void refreshAccess();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshAccess();
    });
    return () => subscription.remove();
  }, [refreshAccess]);

  return { access, isBlocked: access === 'denied' || access === 'servicesOff', restoreAccess };
}

interface FixRequest {
  /** Prompts for permission the first time. Cancels an earlier request, and never rejects. */
  requestFix: () => Promise<FixResult>;
  cancelFix: () => void;
  isLocating: boolean;
}

/** One fresh fix on demand. Leaving the screen cancels the request. */
export function useFixRequest(): FixRequest {
  const { location } = useApp().stores;
  const [isLocating, setIsLocating] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelFix = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelFix, [cancelFix]));

  const requestFix = useCallback(async () => {
    cancelFix();
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsLocating(true);
    const result = await location.getState().requestFix(controller.signal);
    if (controllerRef.current === controller) setIsLocating(false);
    return result;
  }, [cancelFix, location]);

  return { requestFix, cancelFix, isLocating };
}

/**
 * The latest fix while the screen is focused and the app is in the foreground, or null. Prompts for
 * permission the first time.
 */
export function useWatchedFix(): LocationFix | null {
  const { location } = useApp().stores;
  const isGranted = isAccessGranted(useLocationAccess().access);
  const [isInBackground, setIsInBackground] = useState(false);
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);

  useFocusEffect(useCallback(() => void location.getState().requestAccess(), [location]));

  useFocusEffect(
    useCallback(() => {
      if (!isGranted || isInBackground) return undefined;
      const stopWatching = watchLiveFix(setFix);
      return () => {
        stopWatching();
        setFix(null);
      };
    }, [isGranted, isInBackground]),
  );

  return fix;
}
