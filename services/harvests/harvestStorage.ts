import {
  harvestSchema,
  type Harvest,
  type HarvestFieldName,
} from '@ptarmigan/domain/harvests/harvest';
import { recoverFields } from '@ptarmigan/domain/harvests/recoverFields';

import { createTaskQueue } from '../concurrency';
import type { Services } from '../services';
import { getAccountKey } from '../storage/accountKeys';
import {
  parseRecord,
  serializeRecord,
  StorageError,
  type RecordFormat,
  type StoredRecord,
} from '../storage/recordStore';

export interface LocalHarvest extends Harvest {
  /** Present on a draft that was recovered from a corrupt record. Never stored. */
  corruptFields?: HarvestFieldName[];
}

export interface LocalHarvests {
  /** The unsent harvests, and submitted ones that have not moved to the history yet. */
  localHarvests: LocalHarvest[];
  /** The records of which nothing could be recovered. */
  unreadableIds: string[];
}

/** Every function rejects with a StorageError if storage fails. */
interface HarvestStorage {
  readHarvests: () => Promise<LocalHarvests>;
  writeHarvest: (harvest: Harvest) => Promise<void>;
  deleteHarvest: (id: string) => Promise<void>;
}

const HARVEST_FORMAT: RecordFormat<Harvest> = { version: 1, schema: harvestSchema };
const MIRROR_EXTENSION = '.json';

/**
 * Keeps each harvest under its own key, and mirrors it to a file, because Android deletes
 * AsyncStorage's database if it fails to open. The key is authoritative.
 */
export function createHarvestStorage(
  { records, files }: Services,
  accountId: string,
): HarvestStorage {
  const keyPrefix = getAccountKey(accountId, 'harvest/');
  const mirrorDirectory = `harvests/${accountId}/mirror`;
  const getMirrorPath = (id: string): string => `${mirrorDirectory}/${id}${MIRROR_EXTENSION}`;
  const enqueueFileTask = createTaskQueue();
  const unmirroredHarvests = new Map<string, Harvest>();

  /** Never rejects: the key is written first, so a failed mirror is not a failed save. */
  function writeMirror(harvest: Harvest): Promise<void> {
    unmirroredHarvests.set(harvest.id, harvest);
    return enqueueFileTask(async () => {
      const isSuperseded = unmirroredHarvests.get(harvest.id) !== harvest;
      if (isSuperseded) return;
      unmirroredHarvests.delete(harvest.id);
      await files.writeFile(getMirrorPath(harvest.id), serializeRecord(HARVEST_FORMAT, harvest));
    }).catch(() => {});
  }

  async function listIds(): Promise<Set<string>> {
    const keys = await records.listKeys(keyPrefix);
    const fileNames = await files.listDirectory(mirrorDirectory).catch(() => []);
    return new Set([
      ...keys.map((key) => key.slice(keyPrefix.length)),
      ...fileNames
        .filter((name) => name.endsWith(MIRROR_EXTENSION))
        .map((name) => name.slice(0, -MIRROR_EXTENSION.length)),
    ]);
  }

  // A recovered record is never sent without review, so it is a draft whatever state it had.
  function recoverDraft(id: string, record: StoredRecord<Harvest>): LocalHarvest | null {
    const recovered = record.status === 'corrupt' ? recoverFields(record.data) : null;
    if (!recovered) return null;
    return {
      ...recovered.fields,
      corruptFields: recovered.corruptFields,
      id,
      userId: accountId,
      state: 'draft',
      disposition: 'accepted',
      serverId: null,
      error: null,
      updatedAt: new Date(0).toISOString(),
    };
  }

  async function readHarvest(id: string): Promise<LocalHarvest | null> {
    const record = await records.readRecord(keyPrefix + id, HARVEST_FORMAT);
    if (record.status === 'found') return { ...record.value, id, userId: accountId };

    const mirrorText = await files.readText(getMirrorPath(id)).catch(() => null);
    const mirror = parseRecord(record.key, HARVEST_FORMAT, mirrorText);
    if (mirror.status !== 'found') return recoverDraft(id, record) ?? recoverDraft(id, mirror);
    // If the key cannot be restored now, the next launch reads the mirror again.
    await records.writeRecord(record.key, HARVEST_FORMAT, mirror.value).catch(() => {});
    return { ...mirror.value, id, userId: accountId };
  }

  return {
    readHarvests: async () => {
      const ids = [...(await listIds())];
      const harvests = await Promise.all(ids.map(readHarvest));
      return {
        localHarvests: harvests.filter((harvest) => harvest !== null),
        unreadableIds: ids.filter((_id, index) => harvests[index] === null),
      };
    },
    writeHarvest: async (harvest) => {
      await records.writeRecord(keyPrefix + harvest.id, HARVEST_FORMAT, harvest);
      const mirrorWrite = writeMirror(harvest);
      // A draft is saved on every keystroke, and a slow file write must not delay the next save.
      if (harvest.state !== 'draft') await mirrorWrite;
    },
    deleteHarvest: async (id) => {
      // The mirror goes first, or an interrupted delete would restore the record.
      await enqueueFileTask(() => files.deletePath(getMirrorPath(id))).catch((cause: unknown) => {
        throw new StorageError('write', cause);
      });
      await records.deleteRecords([keyPrefix + id]);
    },
  };
}
