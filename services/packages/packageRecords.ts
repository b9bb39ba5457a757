import {
  installedPackageSchema,
  type InstalledPackage,
} from '@ptarmigan/domain/downloads/installedPackage';
import {
  packageVersionSchema,
  packageVersionsResponseSchema,
  type PackageVersion,
  type PackageVersionsResponse,
} from '@ptarmigan/domain/packages/packageFile';
import * as v from 'valibot';

import type { RecordFormat, RecordStore, StoredRecord } from '../storage/recordStore';

/** An unfinished download. It is written before the first byte and protects the target's files. */
export interface DownloadRecord {
  target: PackageVersion;
  isPaused: boolean;
}

interface PackageRecords {
  versions: PackageVersionsResponse | null;
  pointers: InstalledPackage[];
  corruptPointerIds: string[];
  downloads: DownloadRecord[];
}

const VERSIONS_KEY = 'packages/versions';
const POINTER_PREFIX = 'packages/installed/';
const DOWNLOAD_PREFIX = 'packages/download/';

const VERSIONS_FORMAT: RecordFormat<PackageVersionsResponse> = {
  version: 1,
  schema: packageVersionsResponseSchema,
};
const POINTER_FORMAT: RecordFormat<InstalledPackage> = {
  version: 1,
  schema: installedPackageSchema,
};
const DOWNLOAD_FORMAT: RecordFormat<DownloadRecord> = {
  version: 1,
  schema: v.object({ target: packageVersionSchema, isPaused: v.boolean() }),
};

function getFoundValues<Value>(storedRecords: StoredRecord<Value>[]): Value[] {
  return storedRecords.flatMap((record) => (record.status === 'found' ? [record.value] : []));
}

export async function readVersions(records: RecordStore): Promise<PackageVersionsResponse | null> {
  const record = await records.readRecord(VERSIONS_KEY, VERSIONS_FORMAT);
  return record.status === 'found' ? record.value : null;
}

export async function readPackageRecords(records: RecordStore): Promise<PackageRecords> {
  const pointerKeys = await records.listKeys(POINTER_PREFIX);
  const pointers = await records.readRecords(pointerKeys, POINTER_FORMAT);
  const downloadKeys = await records.listKeys(DOWNLOAD_PREFIX);
  return {
    versions: await readVersions(records),
    pointers: getFoundValues(pointers),
    corruptPointerIds: pointers
      .filter(({ status }) => status === 'corrupt')
      .map(({ key }) => key.slice(POINTER_PREFIX.length)),
    downloads: getFoundValues(await records.readRecords(downloadKeys, DOWNLOAD_FORMAT)),
  };
}

export function readPointer(
  records: RecordStore,
  packageId: string,
): Promise<StoredRecord<InstalledPackage>> {
  return records.readRecord(POINTER_PREFIX + packageId, POINTER_FORMAT);
}

export function readDownloadRecord(
  records: RecordStore,
  packageId: string,
): Promise<StoredRecord<DownloadRecord>> {
  return records.readRecord(DOWNLOAD_PREFIX + packageId, DOWNLOAD_FORMAT);
}

export function writeVersions(
  records: RecordStore,
  versions: PackageVersionsResponse,
): Promise<void> {
  return records.writeRecord(VERSIONS_KEY, VERSIONS_FORMAT, versions);
}

export function writePointer(records: RecordStore, pointer: InstalledPackage): Promise<void> {
  return records.writeRecord(POINTER_PREFIX + pointer.id, POINTER_FORMAT, pointer);
}

export function deletePointer(records: RecordStore, packageId: string): Promise<void> {
  return records.deleteRecords([POINTER_PREFIX + packageId]);
}

export function writeDownloadRecord(records: RecordStore, download: DownloadRecord): Promise<void> {
  return records.writeRecord(DOWNLOAD_PREFIX + download.target.id, DOWNLOAD_FORMAT, download);
}

export function deleteDownloadRecord(records: RecordStore, packageId: string): Promise<void> {
  return records.deleteRecords([DOWNLOAD_PREFIX + packageId]);
}
