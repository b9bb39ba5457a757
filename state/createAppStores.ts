import type { Services } from '@/services/services';

import { createClockStore, type ClockStore } from './clockStore';
import { createOnDemand } from './createOnDemand';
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
  /** Reads what the first screen needs, once. If storage fails, rejects and can be called again. */
  loadStartupState: () => Promise<void>;
  /** Loads the remaining stores the first time, then synchronizes every store. */
  syncStores: () => Promise<void>;
}

export function createAppStores(services: Services): AppStores {
  const clock = createClockStore(services.records);
  const dependencies = { services, clock };
  const session = createSessionStore(dependencies);
  // The wallet needs none of these, so their modules are not evaluated before it is drawn.
  const getPackages = createOnDemand(() => createPackagesStore(dependencies));
  const getSpecies = createOnDemand(() => createSpeciesStore(dependencies));
  const getLocation = createOnDemand(() => createLocationStore());

  const loadPublicStores = createOnDemand(async () => {
    const lifecycles = [getPackages().getState(), getSpecies().getState()];
    await Promise.all(lifecycles.map(({ loadFromStorage }) => loadFromStorage()));
    return lifecycles;
  });

  async function syncPublicStores(): Promise<void> {
    const lifecycles = await loadPublicStores();
    await Promise.all(lifecycles.map(({ syncWithServer }) => syncWithServer()));
  }

  let startupLoad: Promise<void> | undefined;

  async function readStartupState(): Promise<void> {
    try {
      await clock.getState().loadFromStorage();
      await session.getState().loadFromStorage();
    } catch (error) {
      startupLoad = undefined;
      throw error;
    }
  }

  return {
    clock,
    session,
    get packages() {
      return getPackages();
    },
    get species() {
      return getSpecies();
    },
    get location() {
      return getLocation();
    },
    loadStartupState: () => (startupLoad ??= readStartupState()),
    syncStores: async () => {
      await Promise.all([session.getState().syncWithServer(), syncPublicStores()]);
    },
  };
}
