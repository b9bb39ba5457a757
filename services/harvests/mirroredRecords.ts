import { createTaskQueue } from '../concurrency';
import type { Services } from '../services';
import {
  parseRecord,
  serializeRecord,
  StorageError,
  type RecordFormat,
} from '../storage/recordStore';

interface MirroredRecordsOptions<Value> {
  keyPrefix: string;
  mirrorDirectory: string;
  format: RecordFormat<Value>;
}

interface MirroredRecord<Value> {
  id: string;
  /** Null if neither copy is whole. */
  value: Value | null;
  /** What could be parsed of each corrupt copy, if `value` is null. */
  corruptCopies: unknown[];
}

/** Every function rejects with a StorageError if storage fails. */
interface MirroredRecords<Value> {
  readRecords: () => Promise<MirroredRecord<Value>[]>;
  writeRecord: (value: Value, options?: { waitsForMirror: boolean }) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
}

const MIRROR_EXTENSION = '.json';

/**
 * Keeps each record under its own key, and mirrors it to a file, because Android deletes
 * AsyncStorage's database if it fails to open. The key is authoritative.
 */
export function createMirroredRecords<Value extends { id: string }>(
  { records, files }: Services,
  { keyPrefix, mirrorDirectory, format }: MirroredRecordsOptions<Value>,
): MirroredRecords<Value> {
  const getMirrorPath = (id: string): string => `${mirrorDirectory}/${id}${MIRROR_EXTENSION}`;
  const enqueueFileTask = createTaskQueue();
  const unmirroredValues = new Map<string, Value>();

  /** Never rejects: the key is written first, so a failed mirror is not a failed save. */
  function writeMirror(value: Value): Promise<void> {
    unmirroredValues.set(value.id, value);
    return enqueueFileTask(async () => {
      const isSuperseded = unmirroredValues.get(value.id) !== value;
      if (isSuperseded) return;
      unmirroredValues.delete(value.id);
      await files.writeFile(getMirrorPath(value.id), serializeRecord(format, value));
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

  async function readRecord(id: string): Promise<MirroredRecord<Value>> {
    const record = await records.readRecord(keyPrefix + id, format);
    if (record.status === 'found') return { id, value: { ...record.value, id }, corruptCopies: [] };

    const mirrorText = await files.readText(getMirrorPath(id)).catch(() => null);
    const mirror = parseRecord(record.key, format, mirrorText);
    if (mirror.status !== 'found') {
      const copies = [record, mirror].filter((copy) => copy.status === 'corrupt');
      return { id, value: null, corruptCopies: copies.map(({ data }) => data) };
    }
    // If the key cannot be restored now, the next launch reads the mirror again.
    await records.writeRecord(record.key, format, mirror.value).catch(() => {});
    return { id, value: { ...mirror.value, id }, corruptCopies: [] };
  }

  return {
    readRecords: async () => Promise.all([...(await listIds())].map(readRecord)),
    writeRecord: async (value, { waitsForMirror } = { waitsForMirror: true }) => {
      await records.writeRecord(keyPrefix + value.id, format, value);
      const mirrorWrite = writeMirror(value);
      if (waitsForMirror) await mirrorWrite;
    },
    deleteRecord: async (id) => {
      // The mirror goes first, or an interrupted delete would restore the record.
      await enqueueFileTask(() => files.deletePath(getMirrorPath(id))).catch((cause: unknown) => {
        throw new StorageError('write', cause);
      });
      await records.deleteRecords([keyPrefix + id]);
    },
  };
}
