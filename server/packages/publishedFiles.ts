import { gzipSync } from 'node:zlib';

import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';
import type { Part } from '@ptarmigan/domain/packages/parts';
import { and, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import * as v from 'valibot';

import { matchAny } from '../database/bulk';
import type { QueryExecutor, Transaction } from '../database/connection';
import { computeSha256 } from '../regulations/sha256';
import { packages, publishedFiles, tiles } from './tables';

export interface PublishedFile {
  sha256: string;
  contentType: string;
  content: Buffer;
  gzippedContent: Buffer | null;
}

export const BUNDLE_CONTENT_TYPE = 'application/zip';
/** Not JSON, because a part can end in the middle of a value. */
export const DOCUMENT_CONTENT_TYPE = 'text/plain; charset=utf-8';

/** How long a phone can go on downloading the parts of a version that was replaced. */
const RETENTION_MS = 7 * MILLISECONDS_PER_DAY;

export function createPublishedFile(content: Buffer, contentType: string): PublishedFile {
  return { sha256: computeSha256(content), contentType, content, gzippedContent: null };
}

export async function saveFiles(transaction: Transaction, files: PublishedFile[]): Promise<void> {
  await transaction.insert(publishedFiles).values(files).onConflictDoNothing();
}

/** Stores `content` with a gzipped copy, so that no request has to compress it. */
export async function saveTextFile(
  transaction: Transaction,
  content: Buffer,
  contentType: string,
): Promise<Part> {
  const file = createPublishedFile(content, contentType);
  if ((await transaction.$count(publishedFiles, eq(publishedFiles.sha256, file.sha256))) === 0) {
    await saveFiles(transaction, [{ ...file, gzippedContent: gzipSync(content) }]);
  }
  return { sha256: file.sha256, sizeBytes: content.length };
}

export async function loadListedPackages<File>(
  db: QueryExecutor,
  schema: v.GenericSchema<unknown, File>,
): Promise<File[]> {
  const rows = await db
    .select({ content: publishedFiles.content })
    .from(packages)
    .innerJoin(publishedFiles, eq(publishedFiles.sha256, packages.sha256))
    .where(eq(packages.isListed, true))
    .orderBy(packages.id);
  return rows.map(({ content }) => v.parse(schema, JSON.parse(content.toString())));
}

export function loadFiles(db: QueryExecutor, hashes: string[]): Promise<PublishedFile[]> {
  return db.select().from(publishedFiles).where(matchAny(publishedFiles.sha256, hashes));
}

/** Marks the files that no package or tile names, and deletes those past their retention. */
export async function deleteSupersededFiles(transaction: Transaction, now: Date): Promise<void> {
  const isCurrent = sql`exists (
    select from (
      select ${tiles.sha256} from ${tiles}
      union all
      select unnest(${packages.bundleSha256s} || ${packages.sha256}) from ${packages}
      where ${packages.isListed}
    ) as current_files
    where current_files.sha256 = ${publishedFiles.sha256})`;

  await transaction
    .update(publishedFiles)
    .set({ supersededAt: null })
    .where(and(isNotNull(publishedFiles.supersededAt), isCurrent));
  await transaction
    .update(publishedFiles)
    .set({ supersededAt: now })
    .where(and(isNull(publishedFiles.supersededAt), sql`not ${isCurrent}`));
  await transaction
    .delete(publishedFiles)
    .where(lt(publishedFiles.supersededAt, new Date(now.getTime() - RETENTION_MS)));
}
