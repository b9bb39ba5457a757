import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '../device';

const MAX_BRIGHTNESS = 1;

export function createPhoneBrightness(): ScreenBrightness {
  let originalBrightness: number | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Overlapping calls would read the maximum as the original value, so they run in order.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function maximizeBrightness(): Promise<void> {
    originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(MAX_BRIGHTNESS);
  }

  async function restoreBrightness(): Promise<void> {
    if (originalBrightness === null) return;
    // Android overrides only the app's window: setting the old value would leave it overridden.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(originalBrightness);
    originalBrightness = null;
  }

  return {
    maximizeBrightness: () => enqueueOperation(maximizeBrightness),
    restoreBrightness: () => enqueueOperation(restoreBrightness),
  };
}
