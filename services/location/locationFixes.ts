import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import {
  Accuracy,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';

/** Without a network, the receiver must first read the satellites' orbits from their signal. */
export const FIX_TIMEOUT_MS = 90_000;
/** How long a coarse first fix is given to improve. */
export const REFINEMENT_TIMEOUT_MS = 3000;
const SUFFICIENT_ACCURACY_METERS = 100;
const MAX_FIX_AGE_MS = 15_000;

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

/** Calls `onFix` with each fresh fix. Returns a function that stops the receiver. */
export function watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): () => void {
  let isWatching = true;

  function handleLocation(location: LocationObject): void {
    const fix = convertLocation(location);
    if (isWatching && fix) onFix(fix);
  }

  function handleError(): void {
    if (isWatching) onError();
  }

  const subscribing = watchPositionAsync(WATCH_OPTIONS, handleLocation, handleError).catch(
    handleError,
  );
  return () => {
    isWatching = false;
    void subscribing.then((subscription) => subscription?.remove());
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
        timer = setTimeout(() => settleWith(Date.now() < staleAtMs ? bestFix : null), REFINEMENT_TIMEOUT_MS);
      }
      if (!bestFix || fix.accuracyMeters <= bestFix.accuracyMeters) bestFix = fix;
      if (fix.accuracyMeters <= SUFFICIENT_ACCURACY_METERS) settleWith(fix);
    }
  });
}
