import {
  verificationDataSchema,
  type VerificationData,
} from '@ptarmigan/domain/credentials/verificationData';
import * as v from 'valibot';

// Cache Storage, because a season's revocation list can exceed the localStorage quota.
const CACHE_NAME = 'verify-data';
const CACHE_KEY = '/verify/data-v1';
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function fetchJson(url: string): Promise<unknown> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return response.json();
}

/** Returns null if the server is unreachable or something else, such as a portal, answers. */
export async function downloadData(): Promise<VerificationData | null> {
  try {
    const [keySet, revocations] = await Promise.all([
      fetchJson('/.well-known/jwks.json'),
      fetchJson('/revocations'),
    ]);
    return v.parse(verificationDataSchema, { keySet, revocations });
  } catch {
    return null;
  }
}

/** Returns null if nothing readable is stored. */
export async function readStoredData(): Promise<VerificationData | null> {
  try {
    const response = await caches.match(CACHE_KEY, { cacheName: CACHE_NAME });
    return v.parse(verificationDataSchema, await response?.json());
  } catch {
    return null;
  }
}

/** Returns false if storage is full or unavailable, as it is outside a secure context. */
export async function storeData(data: VerificationData): Promise<boolean> {
  try {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(CACHE_KEY, new Response(JSON.stringify(data)));
    return true;
  } catch {
    return false;
  }
}
