import { acknowledgementSchema } from '@ptarmigan/domain/api';
import * as v from 'valibot';

import type { RecordFormat } from '@/services/storage/recordStore';

import type { StoreDependencies } from './lifecycle';

// The rest of the key is the token's SHA-256, which can end the session but cannot use it.
const KEY_PREFIX = 'signed-out/';
const MARKER_FORMAT: RecordFormat<null> = { version: 1, schema: v.null() };

/**
 * Returns a function that ends a token's session on the server, at once or when the phone next has
 * a connection. It does not wait for the server.
 */
export function createSessionRevoker({
  services: { api, records, computeSha256 },
  scheduler,
}: StoreDependencies): (token: string) => Promise<void> {
  // Keeps a digest that a full disk could not store.
  const pendingKeys = new Set<string>();

  const sendRevocations = scheduler.addTask(async () => {
    for (const key of await records.listKeys(KEY_PREFIX)) pendingKeys.add(key);
    if (pendingKeys.size === 0) return 'skipped';
    for (const key of pendingKeys) {
      await api.sendRequest({
        method: 'POST',
        path: '/auth/logout',
        body: { tokenSha256: key.slice(KEY_PREFIX.length) },
        responseSchema: acknowledgementSchema,
      });
      pendingKeys.delete(key);
      await records.deleteRecords([key]);
    }
    return 'succeeded';
  });

  return async (token) => {
    const key = KEY_PREFIX + (await computeSha256(new TextEncoder().encode(token)));
    await records.writeRecord(key, MARKER_FORMAT, null).catch(() => pendingKeys.add(key));
    void sendRevocations();
  };
}
