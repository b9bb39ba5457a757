import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { RevocationUpdate } from '@ptarmigan/domain/credentials/revocationList';

import type { ServerDependencies } from '../dependencies';
import { createPublishedFile, type PublishedFile } from '../packages/publishedFiles';
import { listRevocations } from './revocationQueries';

/** A shorter list is cheap enough to read for every request. */
export const MIN_CACHED_SERIAL_COUNT = 1000;
export const CACHE_LIFETIME_MS = 10_000;

/**
 * Returns a function that resolves to the whole list, as `buildBody` lays it out. The routes are
 * public and a season's list exceeds 1 MB, so concurrent requests share one read, and a long list
 * is cached.
 */
export function createRevocationsLoader(
  { db, clock, agencyName }: ServerDependencies,
  buildBody: (list: RevocationUpdate) => object = (list) => list,
): () => Promise<PublishedFile> {
  let cached: { file: PublishedFile; expiryTime: number } | undefined;
  let pendingFile: Promise<PublishedFile> | undefined;

  async function buildFile(now: Date): Promise<PublishedFile> {
    const list = { issuer: agencyName, ...(await listRevocations(db, now)) };
    const content = Buffer.from(JSON.stringify(buildBody(list)));
    const file = {
      ...createPublishedFile(content, 'application/json'),
      gzippedContent: await promisify(gzip)(content),
    };
    const serialCount = list.groups.reduce((count, { serials }) => count + serials.length, 0);
    if (serialCount >= MIN_CACHED_SERIAL_COUNT) {
      cached = { file, expiryTime: now.getTime() + CACHE_LIFETIME_MS };
    }
    return file;
  }

  return async () => {
    const now = clock.getTime();
    if (cached && now.getTime() < cached.expiryTime) return cached.file;
    pendingFile ??= buildFile(now).finally(() => {
      pendingFile = undefined;
    });
    return pendingFile;
  };
}
