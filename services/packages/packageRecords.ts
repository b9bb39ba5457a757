import { downloadRecordSchema, OVERVIEW_RECORD } from '@ptarmigan/domain/downloads/download';
import { versionsSchema, type Versions } from '@ptarmigan/domain/downloads/outdated';
import { publicationRecordSchema } from '@ptarmigan/domain/downloads/publication';
import { format1VersionSchema } from '@ptarmigan/domain/packages/format1';
import * as v from 'valibot';

import type { Services } from '../services';
import { parseRecord, serializeRecord, type RecordFormat } from '../storage/recordStore';

const manifestSchema = v.object({
  publication: v.nullable(publicationRecordSchema),
  /** In the order in which they run. */
  downloads: v.array(downloadRecordSchema),
  /** Whether tiles that no download needs may be on disk. */
  hasUnusedTiles: v.boolean(),
});
/** What the phone is meant to hold. What it does hold is read from the names of its files. */
export type Manifest = v.InferOutput<typeof manifestSchema>;

export const INITIAL_MANIFEST: Manifest = {
  publication: null,
  downloads: [OVERVIEW_RECORD],
  hasUnusedTiles: false,
};

const MANIFEST_KEY = 'packages/manifest';
const MANIFEST_BACKUP_PATH = 'packages/manifest.json';
const MANIFEST_FORMAT: RecordFormat<Manifest> = { version: 1, schema: manifestSchema };

const VERSIONS_KEY = 'packages/versions';
const VERSIONS_FORMAT: RecordFormat<Versions> = {
  version: 2,
  schema: versionsSchema,
  migrations: {
    1: v.object({ ...versionsSchema.entries, packages: v.array(format1VersionSchema) }),
  },
};

/** Null if neither the record nor its backup is intact. */
export async function readManifest({ records, files }: Services): Promise<Manifest | null> {
  let record = await records.readRecord(MANIFEST_KEY, MANIFEST_FORMAT);
  if (record.status !== 'found') {
    const backupText = await files.readText(MANIFEST_BACKUP_PATH).catch(() => null);
    record = parseRecord(MANIFEST_KEY, MANIFEST_FORMAT, backupText);
  }
  return record.status === 'found' ? record.value : null;
}

export async function writeManifest(services: Services, manifest: Manifest): Promise<void> {
  await services.records.writeRecord(MANIFEST_KEY, MANIFEST_FORMAT, manifest);
  await services.files.writeFile(MANIFEST_BACKUP_PATH, serializeRecord(MANIFEST_FORMAT, manifest));
}

export async function readVersions({ records }: Services): Promise<Versions | null> {
  const record = await records.readRecord(VERSIONS_KEY, VERSIONS_FORMAT);
  return record.status === 'found' ? record.value : null;
}

export function writeVersions({ records }: Services, versions: Versions): Promise<void> {
  return records.writeRecord(VERSIONS_KEY, VERSIONS_FORMAT, versions);
}
