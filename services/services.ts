import type { FileStore } from '@/device/fileStore';

import { createApiClient, type PublicApiClient } from './api/apiClient';
import { createRecordStore, type KeyValueStorage, type RecordStore } from './storage/recordStore';

/** The I/O that stores and other services are built on. */
export interface Services {
  apiUrl: string;
  /** Sends no token. Account stores receive a client that does. */
  api: PublicApiClient;
  records: RecordStore;
  files: FileStore;
  generateUuid: () => string;
  /** Resolves to lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}

interface ServiceOptions extends Omit<Services, 'api' | 'records'> {
  storage: KeyValueStorage;
}

export function createServices({ storage, ...options }: ServiceOptions): Services {
  return { ...options, api: createApiClient(options), records: createRecordStore(storage) };
}
