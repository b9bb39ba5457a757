import type { InstalledPackage } from '@ptarmigan/domain/downloads/installedPackage';
import { STATEWIDE_PACKAGE_ID, type TileSet } from '@ptarmigan/domain/packages/packageFile';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getTileDirectory } from '@/services/packages/paths';
import type { PackagesData } from '@/state/packages/packagesData';

import { usePackages } from './usePackages';

export interface InstalledTiles {
  packageId: string;
  /** A FileStore path. A tile is at `${directory}/${z}/${x}/${y}.png`. */
  directory: string;
  tileSet: Omit<TileSet, 'bundles'>;
}

function selectDownloadedRegions({ installed }: PackagesData): InstalledPackage[] {
  return Object.values(installed).filter(
    ({ id, isDownloaded }) => isDownloaded && id !== STATEWIDE_PACKAGE_ID,
  );
}

function getInstalledTiles(installed: InstalledPackage | undefined): InstalledTiles[] {
  if (!installed?.tileSet) return [];
  const { id, tileSet } = installed;
  return [{ packageId: id, directory: getTileDirectory(installed), tileSet }];
}

/** The tile directories on this phone, with the statewide one first. */
export function useInstalledTiles(): InstalledTiles[] {
  const statewide = usePackages((packages) => packages.installed[STATEWIDE_PACKAGE_ID]);
  const regions = usePackages(useShallow(selectDownloadedRegions));
  return useMemo(() => [statewide, ...regions].flatMap(getInstalledTiles), [statewide, regions]);
}

export function useDownloadedRegionIds(): string[] {
  return usePackages(
    useShallow((packages) => selectDownloadedRegions(packages).map(({ id }) => id)),
  );
}
