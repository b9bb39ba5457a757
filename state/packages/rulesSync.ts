import { isBehindServer, type Versions } from '@ptarmigan/domain/downloads/outdated';
import { inheritDocuments, type PublicationRecord } from '@ptarmigan/domain/downloads/publication';
import { buildRules } from '@ptarmigan/domain/downloads/rules';
import {
  PACKAGE_FORMAT,
  packageFileSchema,
  packageVersionSchema,
  type PackageFile,
  type PackageVersion,
  type RegionPackage,
} from '@ptarmigan/domain/packages/packageFile';
import { readEmergencyOrders } from '@ptarmigan/domain/regulations/readEmergencyOrders';
import { parseItems, parseOrNull } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { FailureError } from '@/services/failure';
import { retryTransfer, transferEach } from '@/services/packages/transfers';

import type { PackagesContext, TaskContext } from './packagesData';

// Both lists are read item by item, so that a newer package cannot hide a closure.
const rawVersionsSchema = v.object({
  packages: v.array(v.unknown()),
  emergencyOrders: v.array(v.unknown()),
});

export function setVersions({ setState }: PackagesContext, versions: Versions): void {
  setState({ versions, emergencyOrders: readEmergencyOrders(versions.emergencyOrders) });
}

/** Sets everything that depends on the package files at once, so no screen mixes two versions. */
function setPublication(
  { getState, setState }: PackagesContext,
  record: PublicationRecord,
  regions: RegionPackage[],
): void {
  setState({
    manifest: { ...getState().manifest, publication: record },
    publication: { ...record, regions, rules: buildRules(record.statewide, regions) },
    boundaries: {},
  });
}

/** Reads the stored package files. A region whose file is lost is left out. */
export async function loadPublication(context: PackagesContext): Promise<void> {
  const record = context.getState().manifest.publication;
  if (!record) return;
  const regions: RegionPackage[] = [];
  for (const file of record.regionFiles) {
    const region = await context.parts.readDocument<RegionPackage>([file]);
    if (region) regions.push(region);
  }
  setPublication(context, record, regions);
}

/** Stores the emergency orders even if it then rejects, because the packages need a newer app. */
export async function fetchVersions(context: PackagesContext): Promise<void> {
  const { body, serverTime } = await retryTransfer(() =>
    context.api.fetchSnapshot({
      path: '/packages/versions',
      responseSchema: rawVersionsSchema,
      cachePath: 'packages/versions.json',
    }),
  );
  const { items: packages, unknownItems } = parseItems(packageVersionSchema, body.packages);
  setVersions(context, { serverTime, packages, emergencyOrders: body.emergencyOrders });
  await context.saveRecords();
  if (unknownItems.length > 0 || packages.some(({ format }) => format !== PACKAGE_FORMAT)) {
    throw new FailureError('unsupported');
  }
}

async function readNewFile(context: PackagesContext, listed: PackageVersion): Promise<PackageFile> {
  const file = parseOrNull(packageFileSchema, await context.parts.readDocument([listed]));
  if (file?.id === listed.id && file.version === listed.version) return file;
  throw new FailureError('unsupported');
}

/** Fetches the package files that are not held, and switches to them. False if nothing changed. */
export async function installPackages(context: TaskContext): Promise<boolean> {
  const { parts, getState } = context;
  const { publication, versions } = getState();
  const packages = versions?.packages ?? [];
  const isInstalled =
    publication?.rules.missingLeafIds.length === 0 &&
    !isBehindServer(publication.packages, versions) &&
    parts.hasParts(packages);
  if (isInstalled || packages.length === 0) return false;

  async function downloadFile(file: PackageVersion): Promise<void> {
    if (await parts.verifyPart(file)) return;
    // With the hash in the query, the server refuses the request instead of sending a newer file.
    await parts.downloadPart(file, { path: `/regions/${file.id}/package?sha256=${file.sha256}` });
    await context.reportProgress();
  }

  await transferEach(packages, downloadFile, packages.length);
  const files: PackageFile[] = [];
  for (const listed of packages) files.push(await readNewFile(context, listed));

  const statewide = files.find((file) => 'areas' in file);
  if (!statewide) throw new FailureError('unsupported');
  const regions = files.filter((file) => 'entries' in file);
  const regionFiles = packages.filter(({ id }) => id !== statewide.id);
  const inherited = inheritDocuments(publication, regions, parts.hasParts);
  setPublication(context, { packages, statewide, regionFiles, ...inherited }, regions);
  await context.saveRecords();
  return true;
}
