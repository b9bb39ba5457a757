import {
  applyRevocationUpdate,
  revocationListSchema,
  revocationUpdateSchema,
  serialListsSchema,
  type RevocationList,
} from '@ptarmigan/domain/credentials/revocationList';
import {
  publicKeySetSchema,
  type VerificationData,
} from '@ptarmigan/domain/credentials/verificationData';
import * as v from 'valibot';

// Cache Storage, because a season's revocation list can exceed the localStorage quota.
const CACHE_NAME = 'verify-data';
const CACHE_KEY = '/verify/data-v1';
const STALL_TIMEOUT_MS = 15_000;

/** The first release stored the body of `GET /revocations`, which has no cursor and no dates. */
const firstReleaseListSchema = v.pipe(
  serialListsSchema,
  v.transform(({ issuer, serverTime, ...lists }): RevocationList => {
    const groups = (['revoked', 'used', 'withdrawn'] as const).map((status) => ({
      status,
      validationDate: null,
      validTo: null,
      serials: lists[status],
    }));
    return { issuer, serverTime, groups };
  }),
);

const storedDataSchema = v.object({
  keySet: publicKeySetSchema,
  revocations: v.union([revocationListSchema, firstReleaseListSchema]),
});

/** Times out only if nothing arrives, because a whole list takes minutes on a slow link. */
async function fetchJson(url: string): Promise<unknown> {
  const controller = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, output) => {
      clearTimeout(timer);
      timer = startTimer();
      output.enqueue(chunk);
    },
  });
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    return await new Response(response.body?.pipeThrough(progressStream)).json();
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Fetches the keys, and what has changed in the list of `heldData`. Returns null if the server is
 * unreachable or something else, such as a portal, answers.
 */
export async function downloadData(
  heldData: VerificationData | null,
): Promise<VerificationData | null> {
  const heldList = heldData?.revocations;
  const query = heldList?.cursor === undefined ? '' : `?since=${heldList.cursor}`;
  try {
    const [keySet, update] = await Promise.all([
      fetchJson('/.well-known/jwks.json'),
      fetchJson(`/revocations/changes${query}`),
    ]);
    return {
      keySet: v.parse(publicKeySetSchema, keySet),
      revocations: applyRevocationUpdate(heldList, v.parse(revocationUpdateSchema, update)),
    };
  } catch {
    return null;
  }
}

/** Returns null if nothing readable is stored. */
export async function readStoredData(): Promise<VerificationData | null> {
  try {
    const response = await caches.match(CACHE_KEY, { cacheName: CACHE_NAME });
    return v.parse(storedDataSchema, await response?.json());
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
