import { PACKAGE_FORMAT, type PackageFile } from '../packages/packageFile';
import type { Place, RegEntry } from '../regulations/regulation';

/** The part of a package that stays in memory. It holds no reference to a geometry. */
export interface RegionRules {
  packageId: string;
  version: number;
  entries: RegEntry[];
  places: Place[];
  entriesByAreaId: Map<string, RegEntry[]>;
}

export interface PackageContent {
  file: PackageFile;
  rules: RegionRules;
}

function indexRules({ id, version, entries, places }: PackageFile): RegionRules {
  const entriesByAreaId = new Map<string, RegEntry[]>();
  for (const entry of entries) {
    const areaEntries = entriesByAreaId.get(entry.areaId) ?? [];
    areaEntries.push(entry);
    entriesByAreaId.set(entry.areaId, areaEntries);
  }
  return { packageId: id, version, entries, places, entriesByAreaId };
}

/**
 * Parses, checks and indexes a package file whose SHA-256 the caller has verified. The fields were
 * validated when a file with that hash was installed, so only the header is checked here.
 */
export function parseStoredPackage(
  text: string,
  expected: { id: string; version: number },
): PackageContent {
  const file = JSON.parse(text) as PackageFile;
  const { format, id, version } = file;
  if (format !== PACKAGE_FORMAT || id !== expected.id || version !== expected.version) {
    throw new Error(
      `Expected package "${expected.id}" version ${expected.version} in format ${PACKAGE_FORMAT}, ` +
        `received "${id}" version ${version} in format ${format}.`,
    );
  }
  return { file, rules: indexRules(file) };
}
