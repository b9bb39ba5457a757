import { coalesceCalls } from '@/services/concurrency';
import type { Services } from '@/services/services';
import { createSyncScheduler, type SyncScheduler } from '@/services/syncScheduler';

import { createAgencyStore, type AgencyStore } from './agencyStore';
import { createClockStore, type ClockStore } from './clockStore';
import { createOnDemand } from './createOnDemand';
import { createHuntFilterStore, type HuntFilterStore } from './huntFilterStore';
import type { LocationStore } from './locationStore';
import { createPackagesStore, type PackagesStore } from './packagesStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSpeciesStore, type SpeciesStore } from './speciesStore';

export interface AppStores {
  clock: ClockStore;
  scheduler: SyncScheduler;
  session: SessionStore;
  agency: AgencyStore;
  packages: PackagesStore;
  species: SpeciesStore;
  location: LocationStore;
  huntFilter: HuntFilterStore;
  /** Reads what the first screen needs, once. If storage fails, rejects and can be called again. */
  loadStartupState: () => Promise<void>;
  /** Loads the remaining stores the first time, then synchronizes every store. */
  syncStores: () => Promise<void>;
}

/** The location store calls native modules itself, so it is handed in like `services`. */
export function createAppStores(
  services: Services,
  createLocationStore: () => LocationStore,
): AppStores {
  const clock = createClockStore(services.records);
  services.api.setServerTimeListener(clock.getState().recordServerTime);
  const scheduler = createSyncScheduler();
  const dependencies = { services, clock, scheduler };
  const session = createSessionStore(dependencies);
  // The wallet needs none of these, so their modules are not evaluated before it is drawn.
  const getAgency = createOnDemand(() => createAgencyStore(dependencies));
  const getPackages = createOnDemand(() => createPackagesStore(dependencies));
  const getSpecies = createOnDemand(() => createSpeciesStore(dependencies, getPackages()));
  const getLocation = createOnDemand(createLocationStore);
  const getHuntFilter = createOnDemand(() => createHuntFilterStore(services.records));

  const loadPublicStores = createOnDemand(async () => {
    void getHuntFilter().getState().loadFromStorage();
    await getAgency().getState().loadFromStorage();
    const lifecycles = [getPackages().getState(), getSpecies().getState()];
    await Promise.all(lifecycles.map(({ loadFromStorage }) => loadFromStorage()));
  });

  let isStartupStateLoaded = false;
  const loadStartupState = coalesceCalls(async () => {
    if (isStartupStateLoaded) return;
    await clock.getState().loadFromStorage();
    await session.getState().loadFromStorage();
    isStartupStateLoaded = true;
  });

  return {
    clock,
    scheduler,
    session,
    get agency() {
      return getAgency();
    },
    get packages() {
      return getPackages();
    },
    get species() {
      return getSpecies();
    },
    get location() {
      return getLocation();
    },
    get huntFilter() {
      return getHuntFilter();
    },
    loadStartupState,
    syncStores: async () => {
      await Promise.all([session.getState().account?.loadAllStores(), loadPublicStores()]);
      await scheduler.runAllTasks();
    },
  };
}
