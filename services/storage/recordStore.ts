import { finiteNumberSchema, parseOrNull } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { FailureError } from '../failure';
import { parseJson } from '../parseJson';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/**
 * A record is stored as `{ version, data }`. A change of `schema` that stored data fails needs a new
 * `version` and a migration.
 */
export interface RecordFormat<Value> {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  /** `migrations[n]` parses data of version n into data of version n + 1, at each read. */
  migrations?: Record<number, v.GenericSchema<unknown, unknown>>;
}

export type StoredRecord<Value> =
  | { key: string; status: 'found'; value: Value }
  | { key: string; status: 'missing' }
  /** `data` is what could be parsed, for callers that can salvage part of it. */
  | { key: string; status: 'corrupt'; data: unknown };

/** The storage itself failed, which says nothing about what it holds. */
export class StorageError extends FailureError {
  constructor(operation: 'read' | 'write', cause: unknown) {
    super(operation === 'read' ? 'storageRead' : 'storageWrite', { cause });
  }
}

/** Versioned records, one to a key. Every function rejects with a StorageError if storage fails. */
export interface RecordStore {
  listKeys: (prefix: string) => Promise<string[]>;
  readRecord: <Value>(key: string, format: RecordFormat<Value>) => Promise<StoredRecord<Value>>;
  readRecords: <Value>(
    keys: string[],
    format: RecordFormat<Value>,
  ) => Promise<StoredRecord<Value>[]>;
  writeRecord: <Value>(key: string, format: RecordFormat<Value>, value: Value) => Promise<void>;
  writeRecords: <Value>(entries: [string, Value][], format: RecordFormat<Value>) => Promise<void>;
  deleteRecords: (keys: string[]) => Promise<void>;
}

const envelopeSchema = v.object({ version: finiteNumberSchema, data: v.unknown() });
type Envelope = v.InferOutput<typeof envelopeSchema>;

/** Stops at the first version that has no migration, or whose data fails it. */
function migrateEnvelope(format: RecordFormat<unknown>, envelope: Envelope): Envelope {
  const migration = format.migrations?.[envelope.version];
  const result = migration && v.safeParse(migration, envelope.data);
  if (!result?.success) return envelope;
  return migrateEnvelope(format, { version: envelope.version + 1, data: result.output });
}

export function serializeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: value });
}

export function parseRecord<Value>(
  key: string,
  format: RecordFormat<Value>,
  text: string | null,
): StoredRecord<Value> {
  if (text === null) return { key, status: 'missing' };
  const envelope = parseOrNull(envelopeSchema, parseJson(text));
  if (!envelope) return { key, status: 'corrupt', data: undefined };
  const { version, data } = migrateEnvelope(format, envelope);
  const result = v.safeParse(format.schema, data);
  return result.success && version === format.version
    ? { key, status: 'found', value: result.output }
    : { key, status: 'corrupt', data };
}

function throwReadError(cause: unknown): never {
  throw new StorageError('read', cause);
}

function throwWriteError(cause: unknown): never {
  throw new StorageError('write', cause);
}

// AsyncStorage rejects an empty list of keys or entries, hence the length checks.
export function createRecordStore(storage: KeyValueStorage): RecordStore {
  const store: RecordStore = {
    listKeys: async (prefix) => {
      const keys = await storage.getAllKeys().catch(throwReadError);
      return keys.filter((key) => key.startsWith(prefix));
    },
    readRecord: async (key, format) => {
      const [record] = await store.readRecords([key], format);
      return record ?? { key, status: 'missing' };
    },
    readRecords: async (keys, format) => {
      if (keys.length === 0) return [];
      const entries = await storage.multiGet(keys).catch(throwReadError);
      return entries.map(([key, text]) => parseRecord(key, format, text));
    },
    writeRecord: (key, format, value) => store.writeRecords([[key, value]], format),
    writeRecords: async (entries, format) => {
      if (entries.length === 0) return;
      await storage
        .multiSet(entries.map(([key, value]) => [key, serializeRecord(format, value)]))
        .catch(throwWriteError);
    },
    deleteRecords: async (keys) => {
      if (keys.length > 0) await storage.multiRemove(keys).catch(throwWriteError);
    },
  };
  return store;
}
