import type { LocationCallback, LocationErrorCallback, LocationObject } from 'expo-location';

/** Replaces expo-location in Jest. A test controls it through `fakeLocation`. */
const watchers = new Set<{ onLocation: LocationCallback; onError: LocationErrorCallback }>();

const DEFAULT_SETTINGS = {
  areServicesEnabled: true,
  permission: 'granted',
  isPrecise: true,
  canAskAgain: true,
  /** The permission that the user chooses when prompted. */
  promptAnswer: 'granted',
  promptCount: 0,
};

export const fakeLocation = {
  ...DEFAULT_SETTINGS,
  resetState: () => {
    Object.assign(fakeLocation, DEFAULT_SETTINGS);
    watchers.clear();
  },
  countWatchers: () => watchers.size,
  emitLocation: ({ accuracy = 10, ageMs = 0 } = {}) => {
    const location = {
      coords: { latitude: 64, longitude: -142, accuracy },
      timestamp: Date.now() - ageMs,
    };
    for (const { onLocation } of watchers) onLocation(location as LocationObject);
  },
  emitError: () => {
    for (const { onError } of watchers) onError('The location is unavailable.');
  },
};

export const Accuracy = { High: 4 };
export const PermissionStatus = { UNDETERMINED: 'undetermined', DENIED: 'denied' };

export async function hasServicesEnabledAsync() {
  return fakeLocation.areServicesEnabled;
}

export async function getForegroundPermissionsAsync() {
  const { permission, canAskAgain, isPrecise } = fakeLocation;
  const details =
    process.env.EXPO_OS === 'ios'
      ? { ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  return { status: permission, canAskAgain, ...details };
}

export async function requestForegroundPermissionsAsync() {
  if (fakeLocation.canAskAgain) {
    fakeLocation.promptCount++;
    fakeLocation.permission = fakeLocation.promptAnswer;
  }
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(
  _options: unknown,
  onLocation: LocationCallback,
  onError: LocationErrorCallback,
) {
  const watcher = { onLocation, onError };
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}
