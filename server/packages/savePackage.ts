import { gzipSync } from 'node:zlib';

import { PACKAGE_FORMAT, type PackageFile } from '@ptarmigan/domain/packages/packageFile';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { computeSha256 } from '../regulations/sha256';
import { createPublishedFile, saveFiles } from './publishedFiles';
import { packages, type PackageRow } from './tables';

export interface PackageDraft {
  name: string;
  content: Omit<PackageFile, 'format' | 'version' | 'publishedAt'>;
}

export interface SavedPackage {
  row: PackageRow;
  isChanged: boolean;
}

/** Stores the draft as the package's next version, unless the current version has its content. */
export async function savePackage(
  transaction: Transaction,
  { name, content }: PackageDraft,
  now: Date,
): Promise<SavedPackage> {
  const [stored] = await transaction.select().from(packages).where(eq(packages.id, content.id));
  const contentSha256 = computeSha256(JSON.stringify([PACKAGE_FORMAT, content]));
  if (stored?.isListed && stored.contentSha256 === contentSha256) {
    return { row: stored, isChanged: false };
  }

  const packageFile: PackageFile = {
    format: PACKAGE_FORMAT,
    version: (stored?.version ?? 0) + 1,
    publishedAt: now.toISOString(),
    ...content,
  };
  const file = createPublishedFile(Buffer.from(JSON.stringify(packageFile)), 'application/json');
  await saveFiles(transaction, [{ ...file, gzippedContent: gzipSync(file.content) }]);

  const bundles = content.tiles?.bundles ?? [];
  const bundleSha256s = bundles.map(({ sha256 }) => sha256);
  const row: PackageRow = {
    id: content.id,
    name,
    version: packageFile.version,
    format: PACKAGE_FORMAT,
    publishedAt: now,
    sha256: file.sha256,
    sizeBytes: file.content.length,
    contentSha256,
    bundleSha256s,
    tileBytes: bundles.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    tileSetSha256: computeSha256(bundleSha256s.join('\n')),
    isListed: true,
  };
  await transaction
    .insert(packages)
    .values(row)
    .onConflictDoUpdate({ target: packages.id, set: row });
  return { row, isChanged: true };
}
