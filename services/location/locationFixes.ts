import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import {
  Accuracy,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
} from 'expo-location';

import { coalesceCalls } from '../concurrency';

/** Without a network, the receiver must first read the satellites' orbits from their signal. */
export const FIX_TIMEOUT_MS = 90_000;
/** How long a coarse first fix is given to improve. */
export const REFINEMENT_TIMEOUT_MS = 3000;
const SUFFICIENT_ACCURACY_METERS = 100;
export const MAX_FIX_AGE_MS = 15_000;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // A phone that is not moving must still report that its accuracy has improved.
  distanceInterval: 0,
  // Android otherwise asks for network positioning, and withholds GPS too if the user declines.
  mayShowUserSettingsDialog: false,
};

/** Null if the location is stale or invalid. */
function convertLocation({ coords, timestamp }: LocationObject): LocationFix | null {
  // iOS begins with its cached location, however old. Android limits the age itself, and its
  // timestamp can be satellite time, which a wrong phone clock would make look stale.
  if (process.env.EXPO_OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS) return null;
  if (coords.accuracy === null || coords.accuracy < 0) return null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
}

const listeners = new Set<{ onFix: (fix: LocationFix) => void; onError: () => void }>();
let subscription: LocationSubscription | null = null;

function broadcastLocation(location: LocationObject): void {
  const fix = convertLocation(location);
  if (fix) listeners.forEach(({ onFix }) => onFix(fix));
}

function broadcastError(): void {
  listeners.forEach(({ onError }) => onError());
}

/** Ends the one watch that all listeners share, and starts another if there are any. */
const restartWatch = coalesceCalls(async () => {
  subscription?.remove();
  subscription = null;
  if (listeners.size === 0) return;
  try {
    subscription = await watchPositionAsync(WATCH_OPTIONS, broadcastLocation, broadcastError);
  } catch {
    broadcastError();
  }
});

/** Calls `onFix` with each fresh fix. Returns a function that stops watching. */
function watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): () => void {
  const listener = { onFix, onError };
  listeners.add(listener);
  // A running watch may stay silent until the position changes, while a new one reports at once.
  void restartWatch();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) void restartWatch();
  };
}

/**
 * Calls `onChange` with each fix, and with null when the receiver fails or falls silent, as it does
 * in a canyon. Returns a function that stops watching.
 */
export function watchLiveFix(onChange: (fix: LocationFix | null) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleSilence(): void {
    // A phone that is merely standing still answers a new watch.
    void restartWatch();
    timer = setTimeout(() => onChange(null), MAX_FIX_AGE_MS);
  }

  function handleFix(fix: LocationFix): void {
    clearTimeout(timer);
    timer = setTimeout(handleSilence, MAX_FIX_AGE_MS);
    onChange(fix);
  }

  const stopWatching = watchFixes(handleFix, () => onChange(null));
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/**
 * Resolves to one fix, or to null on timeout, failure or abort. It watches, because a request for a
 * single position cannot be cancelled and the system ends it before a cold receiver has a fix.
 */
export function acquireFix(signal: AbortSignal): Promise<LocationFix | null> {
  if (signal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    let bestFix: LocationFix | null = null;
    let timer = setTimeout(() => settleWith(null), FIX_TIMEOUT_MS);
    const stopWatching = watchFixes(handleFix, () => settleWith(bestFix));
    signal.addEventListener('abort', handleAbort);

    function settleWith(fix: LocationFix | null): void {
      clearTimeout(timer);
      stopWatching();
      signal.removeEventListener('abort', handleAbort);
      resolve(fix);
    }

    function handleAbort(): void {
      settleWith(null);
    }

    function handleFix(fix: LocationFix): void {
      if (!bestFix) {
        clearTimeout(timer);
        // The timer fires late if the app was suspended, and the fix is then stale.
        const staleAtMs = Date.now() + MAX_FIX_AGE_MS;
        timer = setTimeout(
          () => settleWith(Date.now() < staleAtMs ? bestFix : null),
          REFINEMENT_TIMEOUT_MS,
        );
      }
      if (!bestFix || fix.accuracyMeters <= bestFix.accuracyMeters) bestFix = fix;
      if (fix.accuracyMeters <= SUFFICIENT_ACCURACY_METERS) settleWith(fix);
    }
  });
}
