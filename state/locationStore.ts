import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/services/concurrency';
import {
  isAccessGranted,
  readLocationAccess,
  requestLocationAccess,
  restoreLocationAccess,
  type LocationAccess,
} from '@/services/location/locationAccess';
import { acquireFix } from '@/services/location/locationFixes';

export type FixFailure = 'denied' | 'servicesOff' | 'noFix';

export type FixResult =
  { status: 'found'; fix: LocationFix } | { status: 'cancelled' } | { status: FixFailure };

/** No function rejects. Positions are not kept, so a stale one can never be shown. */
interface LocationState {
  access: LocationAccess;
  /** Reads `access` again without prompting. */
  refreshAccess: () => Promise<void>;
  /** Prompts if the user has never been asked. */
  requestAccess: () => Promise<void>;
  /** Prompts again or opens the settings, for a user who chose to turn location on. */
  restoreAccess: () => Promise<void>;
  /** Calls `requestAccess`, then waits for one fix. */
  requestFix: (signal: AbortSignal) => Promise<FixResult>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(): LocationStore {
  // Closing the prompt also triggers a refresh, which must not overtake the prompt's answer.
  const enqueueTask = createTaskQueue();

  return createStore<LocationState>((set, get) => {
    function updateAccess(determineAccess: () => Promise<LocationAccess>): Promise<void> {
      return enqueueTask(async () => {
        // A phone whose location module fails has no location services to offer.
        set({ access: await determineAccess().catch(() => 'servicesOff' as const) });
      });
    }

    return {
      access: 'undetermined',
      refreshAccess: () => updateAccess(readLocationAccess),
      requestAccess: () =>
        updateAccess(async () => {
          const access = await readLocationAccess();
          return access === 'undetermined' ? requestLocationAccess() : access;
        }),
      restoreAccess: () => updateAccess(restoreLocationAccess),
      requestFix: async (signal) => {
        await get().requestAccess();
        const { access } = get();
        const fix = isAccessGranted(access) ? await acquireFix(signal) : null;
        if (signal.aborted) return { status: 'cancelled' };
        if (fix) return { status: 'found', fix };
        if (access === 'servicesOff') return { status: 'servicesOff' };
        return { status: isAccessGranted(access) ? 'noFix' : 'denied' };
      },
    };
  });
}
