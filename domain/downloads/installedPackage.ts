import * as v from 'valibot';

import { timestampSchema } from '../api';
import {
  packageFileSchema,
  packageVersionSchema,
  tileSetSchema,
  type PackageVersion,
} from '../packages/packageFile';

/** The stored pointer: `sha256` names the package file, and `tileSetSha256` the tile directory. */
export const installedPackageSchema = v.object({
  ...packageVersionSchema.entries,
  source: packageFileSchema.entries.source,
  installedAt: timestampSchema,
  /** False if only the package file was fetched, to be read, without its tiles. */
  isDownloaded: v.boolean(),
  /** Null unless tiles are installed. */
  tileSet: v.nullable(v.omit(tileSetSchema, ['bundles'])),
});
export type InstalledPackage = v.InferOutput<typeof installedPackageSchema>;

/** The part of an installed package that is missing or differs from its hash. */
export type PackageDamage = 'rules' | 'tiles';

/** Compares hashes, because a server that is restored from a backup can reuse a version number. */
export function isBehindServer(
  installed: InstalledPackage,
  published: PackageVersion | undefined,
): boolean {
  return published !== undefined && published.sha256 !== installed.sha256;
}

export function getInstalledBytes({
  sizeBytes,
  tileBytes,
  isDownloaded,
}: InstalledPackage): number {
  return sizeBytes + (isDownloaded ? tileBytes : 0);
}

/** The size shown for a download of `target`. An update with unchanged tiles is only its file. */
export function getDownloadBytes(
  target: PackageVersion,
  installed: InstalledPackage | undefined,
): number {
  const isRulesUpdate =
    installed?.isDownloaded === true &&
    isBehindServer(installed, target) &&
    installed.tileSetSha256 === target.tileSetSha256;
  return target.sizeBytes + (isRulesUpdate ? 0 : target.tileBytes);
}
