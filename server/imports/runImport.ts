import type { Signer } from '@ptarmigan/domain/credentials/signedCode';
import { TransactionRollbackError } from 'drizzle-orm';

import { loadSigner } from '../credentials/signingKeys';
import type { Database } from '../database/connection';
import { acquireLock } from '../database/locks';
import type { Importer } from './importer';
import { createSummary, type ImportSummary } from './summary';

interface ImportOptions {
  filePaths: string[];
  year?: number;
  dryRun?: boolean;
  now: Date;
  getSigningSecret: () => string;
  reportProgress?: (message: string) => void;
}

/** Imports and `publish` hold this lock, so each sees a consistent set of data. */
export const IMPORT_LOCK = 'import';

/** Runs `importer` in one transaction, which a dry run rolls back. */
export async function runImport(
  db: Database,
  importer: Importer,
  { dryRun, getSigningSecret, reportProgress = () => {}, ...options }: ImportOptions,
): Promise<ImportSummary> {
  let summary = createSummary();
  try {
    await db.transaction(async (transaction) => {
      await acquireLock(transaction, IMPORT_LOCK);
      let signer: Promise<Signer> | undefined;
      summary = await importer.importFiles({
        ...options,
        transaction,
        reportProgress,
        getSigner: () => (signer ??= loadSigner(transaction, getSigningSecret())),
      });
      if (dryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return summary;
}
