import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useApp } from './useApp';

const TICK_INTERVAL_MS = 1000;
// Lets the first screen be drawn before the other stores are created and loaded.
const LAUNCH_SYNC_DELAY_MS = 100;

/** Drives the clock and the scheduler: launch, foreground, network changes and passing time. */
export function useSyncTriggers(): void {
  const { stores } = useApp();

  useEffect(() => {
    const { updateClock } = stores.clock.getState();
    const tickTimer = setInterval(() => {
      updateClock();
      void stores.scheduler.runDueTasks();
    }, TICK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      updateClock();
      void stores.syncStores();
    });
    // Android also reports each change of signal strength, with the same state.
    let previousState: NetworkState = {};
    const networkSubscription = addNetworkStateListener((networkState) => {
      if (!shallow(networkState, previousState)) void stores.syncStores();
      previousState = networkState;
    });
    const launchTimer = setTimeout(stores.syncStores, LAUNCH_SYNC_DELAY_MS);

    return () => {
      clearInterval(tickTimer);
      clearTimeout(launchTimer);
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [stores]);
}
