import { createApiClient } from '@/services/api/apiClient';
import { createRecordStore } from '@/services/storage/recordStore';
import { createAppStores } from '@/state/createAppStores';
import { selectDownloadSummary } from '@/state/packages/selectors';
import type { PackagesState } from '@/state/packagesStore';

import { createTestPhone } from './testPhone';

/** The region that holds Chicken, Unit 20E and hunt RC867. */
export const REGION_ID = 'region-3';

/** Runs before each file, storage or API call. It may throw, to make that call fail. */
export type Interceptor = (operationName: string, parameters: unknown[]) => void | Promise<void>;

function interceptCalls<Target extends object>(target: Target, interceptor: Interceptor): Target {
  const wrappers = Object.entries(target)
    .filter(([, member]) => typeof member === 'function')
    .map(([name, operation]) => [
      name,
      async (...parameters: unknown[]) => {
        await interceptor(name, parameters);
        return operation(...parameters);
      },
    ]);
  return { ...target, ...Object.fromEntries(wrappers) };
}

/** A test phone whose app can be killed, and whose every operation can be observed. */
export function createPackagesPhone(apiUrl: string) {
  const { files, storage, services } = createTestPhone(apiUrl);
  let runningProcessId = 0;

  /** Nothing that the running app does from now on has any effect. */
  function killApp() {
    runningProcessId += 1;
  }

  /** A cold start, which makes no request. Resolves to the packages store, with helpers. */
  async function launchApp(interceptor: Interceptor = () => {}) {
    killApp();
    const processId = runningProcessId;
    const interceptCall: Interceptor = async (name, parameters) => {
      if (processId === runningProcessId) await interceptor(name, parameters);
      if (processId !== runningProcessId) await new Promise(() => {});
    };
    const processFiles = interceptCalls(files, interceptCall);
    const processServices = {
      ...services,
      records: createRecordStore(interceptCalls(storage, interceptCall)),
      files: processFiles,
      api: interceptCalls(createApiClient({ ...services, files: processFiles }), interceptCall),
    };
    const stores = createAppStores(processServices, () => {
      throw new Error('The location store needs native modules.');
    });
    await stores.loadStartupState();
    const { getState, subscribe } = stores.packages;
    await getState().loadFromStorage();

    return {
      stores,
      getState,
      subscribe,
      getSummary: (areaId = REGION_ID) => selectDownloadSummary(getState(), areaId)!,
      waitUntil: (predicate: (state: PackagesState) => unknown) =>
        new Promise<void>((resolve) => {
          subscribe((state) => predicate(state) && resolve());
          if (predicate(getState())) resolve();
        }),
    };
  }

  return {
    files,
    storage,
    killApp,
    launchApp,
    launchAndSync: async (interceptor?: Interceptor) => {
      const app = await launchApp(interceptor);
      await app.getState().syncWithServer();
      return app;
    },
    listPaths: (fragment = '') =>
      [...files.contents.keys()].filter((path) => path.includes(fragment)).sort(),
    /** Loads a fixture that holds a phone's records and files, with its images in base64. */
    restoreStorage: (fixture: Record<'records' | 'files', Record<string, string>>) => {
      for (const [key, text] of Object.entries(fixture.records)) storage.items.set(key, text);
      for (const [path, text] of Object.entries(fixture.files)) {
        files.contents.set(path, Buffer.from(text, path.endsWith('.png') ? 'base64' : 'utf8'));
      }
    },
  };
}

export type PackagesPhone = ReturnType<typeof createPackagesPhone>;
export type PackagesApp = Awaited<ReturnType<PackagesPhone['launchApp']>>;
