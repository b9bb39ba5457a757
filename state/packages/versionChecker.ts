import { findPublishedVersion } from '@ptarmigan/domain/downloads/outdated';
import {
  packageVersionsResponseSchema,
  type PackageVersion,
} from '@ptarmigan/domain/packages/packageFile';

import { coalesceCalls } from '@/services/concurrency';
import { PackageError } from '@/services/packages/errors';
import { writeVersions } from '@/services/packages/packageRecords';

import type { StoreDependencies } from '../lifecycle';
import type { PackagesDataStore } from './packagesData';

/** Each function rejects if its request fails, or if the package is not published. */
export interface VersionChecker {
  refreshVersions: () => Promise<void>;
  fetchCurrentVersion: (packageId: string) => Promise<PackageVersion>;
  /** Makes a request only if the stored list does not have the package. */
  getKnownVersion: (packageId: string) => Promise<PackageVersion>;
}

export function createVersionChecker(
  { services, clock }: StoreDependencies,
  { getState, setState }: PackagesDataStore,
): VersionChecker {
  let pendingRequest: Promise<void> | null = null;

  async function requestVersions(): Promise<void> {
    try {
      const versions = await services.api.sendRequest({
        method: 'GET',
        path: '/packages/versions',
        responseSchema: packageVersionsResponseSchema,
      });
      // An emergency order is shown even if it cannot be saved; the readiness check reports that.
      await Promise.allSettled([
        clock.getState().recordServerTime(versions.serverTime),
        writeVersions(services.records, versions),
      ]);
      setState({ versions, isServerUnreachable: false });
    } catch (error) {
      setState({ isServerUnreachable: true });
      throw error;
    } finally {
      pendingRequest = null;
    }
  }

  const refreshVersions = coalesceCalls(() => {
    pendingRequest = requestVersions();
    return pendingRequest;
  });

  async function fetchCurrentVersion(packageId: string): Promise<PackageVersion> {
    // Queueing behind a request that hangs would make the user wait for two timeouts.
    await (pendingRequest ?? refreshVersions());
    const published = findPublishedVersion(getState().versions, packageId);
    if (!published) throw new PackageError('notPublished');
    return published;
  }

  return {
    refreshVersions,
    fetchCurrentVersion,
    getKnownVersion: async (packageId) =>
      findPublishedVersion(getState().versions, packageId) ?? fetchCurrentVersion(packageId),
  };
}
