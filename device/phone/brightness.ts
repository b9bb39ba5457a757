import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '../device';

const MAX_BRIGHTNESS = 1;

// Android overrides the brightness of the app's window only, and can drop the override.
const androidBrightness: ScreenBrightness = {
  maximizeBrightness: () => setBrightnessAsync(MAX_BRIGHTNESS),
  restoreBrightness: () => restoreSystemBrightnessAsync(),
};

// iOS sets the brightness of the whole screen and never restores it, so the old value is kept.
function createIosBrightness(): ScreenBrightness {
  let originalBrightness: number | null = null;
  // Overlapping calls would read the maximum as the original value, so they run in order.
  const enqueueOperation = pLimit(1);

  return {
    maximizeBrightness: () =>
      enqueueOperation(async () => {
        originalBrightness ??= await getBrightnessAsync();
        await setBrightnessAsync(MAX_BRIGHTNESS);
      }),
    restoreBrightness: () =>
      enqueueOperation(async () => {
        if (originalBrightness !== null) await setBrightnessAsync(originalBrightness);
        originalBrightness = null;
      }),
  };
}

export function createPhoneBrightness(): ScreenBrightness {
  return Platform.OS === 'android' ? androidBrightness : createIosBrightness();
}
