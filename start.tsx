import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { getApiUrl } from './constants/config';
import type { Device } from './device/device';
import { AppContext, type AppContextValue } from './hooks/useApp';
import { routes } from './routes';
import { createNativeServices } from './services/createNativeServices';
import { createAppStores } from './state/createAppStores';
import { createLocationStore } from './state/locationStore';

/** Mounts the routes with `device`. */
export function start(device: Device): void {
  const services = createNativeServices(device, getApiUrl());
  const stores = createAppStores(services, () => createLocationStore());
  const contextValue: AppContextValue = { device, services, stores };

  function Root(): ReactNode {
    return (
      <AppContext value={contextValue}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  }

  void preventAutoHideAsync();
  // Storage opens while the router mounts. StartupGate shows a failure.
  stores.loadStartupState().catch(() => {});
  registerRootComponent(Root);
}
