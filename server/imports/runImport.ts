import type { Signer } from '@ptarmigan/domain/credentials/signedCode';
import { TransactionRollbackError } from 'drizzle-orm';

import { loadSigner } from '../credentials/signingKeys';
import type { Database } from '../database/connection';
import { acquireLock } from '../database/locks';
import { OperatorError } from '../operatorError';
import type { Importer } from './importer';
import { createSummary, type ImportSummary } from './summary';

interface ImportOptions {
  filePaths: string[];
  year?: number;
  dryRun?: boolean;
  /** Allows a large removal. */
  confirm?: boolean;
  now: Date;
  getSigningSecret: () => string;
  reportProgress?: (message: string) => void;
}

/** Imports and `publish` hold this lock, so each sees a consistent set of data. */
export const IMPORT_LOCK = 'import';

const MAX_UNCONFIRMED_REMOVAL_COUNT = 2;
const MAX_UNCONFIRMED_REMOVAL_SHARE = 0.05;

/** A file of corrections, given to an import that replaces a set, would remove all the rest. */
function describeLargeRemoval({ removed, changed, unchanged }: ImportSummary): string | null {
  const storedCount = removed + changed + unchanged;
  const maxCount = Math.max(
    MAX_UNCONFIRMED_REMOVAL_COUNT,
    MAX_UNCONFIRMED_REMOVAL_SHARE * storedCount,
  );
  if (removed <= maxCount) return null;
  return (
    `This import replaces the whole set, and would remove ${removed} of ${storedCount} stored ` +
    'records. Add those that should stay to the files, or give --confirm to remove them.'
  );
}

/** Runs `importer` in one transaction, which a dry run rolls back. */
export async function runImport(
  db: Database,
  importer: Importer,
  { dryRun, confirm, getSigningSecret, reportProgress = () => {}, ...options }: ImportOptions,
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
      const removalWarning = confirm ? null : describeLargeRemoval(summary);
      if (removalWarning !== null) {
        if (!dryRun) throw new OperatorError(removalWarning);
        summary.notes.push(removalWarning);
      }
      if (dryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return summary;
}
