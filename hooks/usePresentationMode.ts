import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useApp } from './useApp';

const KEEP_AWAKE_TAG = 'credential-display';

/** Maximizes brightness and prevents sleep while the screen is focused and the app is active. */
export function usePresentationMode(): void {
  const { brightness } = useApp().device;

  useFocusEffect(
    useCallback(() => {
      // A phone that refuses either request must still show the credential, hence allSettled.
      function setPresenting(isPresenting: boolean): void {
        void Promise.allSettled(
          isPresenting
            ? [brightness.maximizeBrightness(), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]
            : [brightness.restoreBrightness(), deactivateKeepAwake(KEEP_AWAKE_TAG)],
        );
      }

      setPresenting(true);
      const subscription = AppState.addEventListener('change', (appState) =>
        setPresenting(appState === 'active'),
      );
      return () => {
        subscription.remove();
        setPresenting(false);
      };
    }, [brightness]),
  );
}
