import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from './useApp';

const CLOCK_UPDATE_INTERVAL_MS = 1000;

/** Keeps the clock current, and synchronizes at launch, on foreground and on reconnect. */
export function useSyncTriggers(): void {
  const { stores } = useApp();

  useEffect(() => {
    const { updateClock } = stores.clock.getState();
    const timer = setInterval(updateClock, CLOCK_UPDATE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      updateClock();
      void stores.syncStores();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void stores.syncStores();
    });
    void stores.syncStores();

    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [stores]);
}
