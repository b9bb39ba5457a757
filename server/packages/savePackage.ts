import {
  PACKAGE_FORMAT,
  type RegionPackage,
  type StatewidePackage,
} from '@ptarmigan/domain/packages/packageFile';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { computeSha256 } from '../regulations/sha256';
import { saveTextFile } from './publishedFiles';
import { packages, type PackageRow } from './tables';

type EditionKey = 'format' | 'version' | 'publishedAt';

export interface PackageDraft {
  name: string;
  content: Omit<RegionPackage, EditionKey> | Omit<StatewidePackage, EditionKey>;
  /** Every part that `content` names, directly or in a tile list. */
  partSha256s: string[];
  tileBytes: number;
}

export interface SavedPackage {
  row: PackageRow;
  isChanged: boolean;
}

/** Stores the draft as the package's next version, unless the current version has its content. */
export async function savePackage(
  transaction: Transaction,
  { name, content, partSha256s, tileBytes }: PackageDraft,
  now: Date,
): Promise<SavedPackage> {
  const [stored] = await transaction.select().from(packages).where(eq(packages.id, content.id));
  const contentSha256 = computeSha256(JSON.stringify([PACKAGE_FORMAT, content]));
  if (stored?.isListed && stored.contentSha256 === contentSha256) {
    return { row: stored, isChanged: false };
  }

  // A conversion changes no rule, so the version and date that screens show stay.
  const isConversion = stored?.isListed && stored.format !== PACKAGE_FORMAT;
  const { version, publishedAt } = isConversion
    ? stored
    : { version: (stored?.version ?? 0) + 1, publishedAt: now };
  const text = JSON.stringify({ format: PACKAGE_FORMAT, version, publishedAt, ...content });
  const row: PackageRow = {
    id: content.id,
    name,
    format: PACKAGE_FORMAT,
    version,
    publishedAt,
    ...(await saveTextFile(transaction, Buffer.from(text), 'application/json')),
    contentSha256,
    bundleSha256s: partSha256s,
    tileBytes,
    isListed: true,
  };
  await transaction
    .insert(packages)
    .values(row)
    .onConflictDoUpdate({ target: packages.id, set: row });
  return { row, isChanged: true };
}
