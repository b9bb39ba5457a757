import type { Services } from '@/services/services';

import { createClockStore, type ClockStore } from './clockStore';
import type { StoreLifecycle } from './lifecycle';
import { createLocationStore, type LocationStore } from './locationStore';
import { createPackagesStore, type PackagesStore } from './packagesStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSpeciesStore, type SpeciesStore } from './speciesStore';

export interface AppStores {
  clock: ClockStore;
  session: SessionStore;
  packages: PackagesStore;
  species: SpeciesStore;
  location: LocationStore;
  /** Reads what the first screen needs. Rejects if storage cannot be read. */
  loadStartupState: () => Promise<void>;
  /** Loads the remaining stores the first time, then synchronizes every store. */
  syncStores: () => Promise<void>;
}

export function createAppStores(services: Services): AppStores {
  const clock = createClockStore(services.records);
  const dependencies = { services, clock };
  const session = createSessionStore(dependencies);
  const packages = createPackagesStore(dependencies);
  const species = createSpeciesStore(dependencies);
  const location = createLocationStore();

  const publicStores: StoreLifecycle[] = [packages.getState(), species.getState()];
  let loading: Promise<unknown> | undefined;

  async function syncPublicStores(): Promise<void> {
    loading ??= Promise.all(publicStores.map(({ loadFromStorage }) => loadFromStorage()));
    await loading;
    await Promise.all(publicStores.map(({ syncWithServer }) => syncWithServer()));
  }

  return {
    clock,
    session,
    packages,
    species,
    location,
    loadStartupState: async () => {
      await clock.getState().loadFromStorage();
      await session.getState().loadFromStorage();
    },
    syncStores: async () => {
      await session.getState().account?.loadFromStorage();
      await Promise.all([session.getState().syncWithServer(), syncPublicStores()]);
    },
  };
}
