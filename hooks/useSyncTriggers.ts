import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useApp } from './useApp';

const TICK_INTERVAL_MS = 1000;
// Merges events that arrive together, and lets the first screen be drawn before other stores load.
const SYNC_DELAY_MS = 100;

/** Drives the clock and the scheduler: launch, foreground, network changes and passing time. */
export function useSyncTriggers(): void {
  const { stores } = useApp();

  useEffect(() => {
    const { updateClock } = stores.clock.getState();
    let tickTimer: ReturnType<typeof setInterval> | undefined;
    let syncTimer: ReturnType<typeof setTimeout> | undefined;

    function requestSync(): void {
      clearTimeout(syncTimer);
      syncTimer = setTimeout(stores.syncStores, SYNC_DELAY_MS);
    }

    function handleTick(): void {
      updateClock();
      void stores.scheduler.runDueTasks();
    }

    function handleForeground(): void {
      clearInterval(tickTimer);
      tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
      updateClock();
      requestSync();
    }

    handleForeground();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
      // On return, an overdue tick would run every task a second time.
      if (appState === 'background') clearInterval(tickTimer);
    });
    // Android also reports each change of signal strength, with the same state.
    let previousState: NetworkState = {};
    const networkSubscription = addNetworkStateListener((networkState) => {
      if (!shallow(networkState, previousState)) requestSync();
      previousState = networkState;
    });

    return () => {
      clearInterval(tickTimer);
      clearTimeout(syncTimer);
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [stores]);
}
