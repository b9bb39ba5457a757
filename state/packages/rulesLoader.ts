import type { PackageFile } from '@ptarmigan/domain/packages/packageFile';

import { NetworkError } from '@/services/api/errors';
import { createTaskQueue } from '@/services/concurrency';
import { getPackageErrorMessage, PackageError } from '@/services/packages/errors';
import { readPackageFile } from '@/services/packages/packageFiles';
import type { PackageInstaller } from '@/services/packages/packageInstaller';
import type { Services } from '@/services/services';

import {
  getContentChanges,
  isKeptOffline,
  isPackageBehind,
  replaceEntry,
  type PackagesDataStore,
  type RulesFailure,
} from './packagesData';
import type { VersionChecker } from './versionChecker';

interface LoaderDependencies {
  services: Services;
  installer: PackageInstaller;
  versionChecker: VersionChecker;
}

/** No function rejects: a failure goes to `rulesFailures` or `damage`. */
export interface RulesLoader {
  /** Reads the installed package file, and caches its rules. Null if it is unavailable. */
  readInstalledFile: (packageId: string) => Promise<PackageFile | null>;
  /** Reads the installed package file unless its rules are cached. Makes no request. */
  cacheRules: (packageId: string) => Promise<void>;
  /** Installs the published package file without its tiles. */
  fetchRules: (packageId: string) => Promise<void>;
  /** Calls `fetchRules` if a package that is not downloaded is absent or behind the server. */
  fetchRulesIfStale: (packageId: string) => Promise<void>;
}

function classifyFailure(error: unknown): RulesFailure['reason'] {
  if (error instanceof NetworkError) return 'offline';
  const isNotPublished = error instanceof PackageError && error.reason === 'notPublished';
  return isNotPublished ? 'notPublished' : 'other';
}

export function createRulesLoader(
  { services, installer, versionChecker }: LoaderDependencies,
  { getState, setState }: PackagesDataStore,
): RulesLoader {
  // One file is parsed at a time, which bounds the memory in use.
  const enqueueRead = createTaskQueue();
  const pendingFetches = new Map<string, Promise<void>>();

  function recordFailure(packageId: string, error: unknown): void {
    const failure = { reason: classifyFailure(error), message: getPackageErrorMessage(error) };
    setState({ rulesFailures: replaceEntry(getState().rulesFailures, packageId, failure) });
  }

  async function readInstalledFile(packageId: string): Promise<PackageFile | null> {
    const installed = getState().installed[packageId];
    if (!installed) return null;
    const [result] = await Promise.allSettled([readPackageFile(services, installed)]);
    const data = getState();
    // An update or a deletion during the read removes the old file, which is not damage.
    if (data.installed[packageId] !== installed) return readInstalledFile(packageId);

    if (result.status === 'rejected') {
      recordFailure(packageId, result.reason);
      return null;
    }
    if (!result.value) {
      setState({ damage: replaceEntry(data.damage, packageId, 'rules') });
      return null;
    }
    if (!data.rules[packageId]) setState(getContentChanges(data, packageId, result.value));
    return result.value.file;
  }

  async function installPublishedRules(packageId: string): Promise<void> {
    const knownVersion = await versionChecker.getKnownVersion(packageId);
    try {
      await installer.installRules(knownVersion);
    } catch (error) {
      if (error instanceof NetworkError && error.reason === 'timeout') throw error;
      // The request also fails if a newer version was published since the last check.
      const currentVersion = await versionChecker.fetchCurrentVersion(packageId);
      if (currentVersion.sha256 === knownVersion.sha256) throw error;
      await installer.installRules(currentVersion);
    }
  }

  async function runFetch(packageId: string): Promise<void> {
    setState({
      isFetchingRules: replaceEntry(getState().isFetchingRules, packageId, true),
      rulesFailures: replaceEntry(getState().rulesFailures, packageId, undefined),
    });
    try {
      await installPublishedRules(packageId);
    } catch (error) {
      recordFailure(packageId, error);
    }
    pendingFetches.delete(packageId);
    setState({ isFetchingRules: replaceEntry(getState().isFetchingRules, packageId, false) });
  }

  function fetchRules(packageId: string): Promise<void> {
    const pendingFetch = pendingFetches.get(packageId) ?? runFetch(packageId);
    pendingFetches.set(packageId, pendingFetch);
    return pendingFetch;
  }

  return {
    readInstalledFile: (packageId) => enqueueRead(() => readInstalledFile(packageId)),
    cacheRules: (packageId) =>
      enqueueRead(async () => {
        if (!getState().rules[packageId]) await readInstalledFile(packageId);
      }),
    fetchRules,
    fetchRulesIfStale: async (packageId) => {
      const data = getState();
      if (isKeptOffline(data, packageId)) return;
      if (!(packageId in data.installed) || isPackageBehind(data, packageId)) {
        await fetchRules(packageId);
      }
    },
  };
}
