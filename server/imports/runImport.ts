import { TransactionRollbackError } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { acquireLock } from '../database/locks';
import { OperatorError } from '../operatorError';
import type { Importer } from './importer';
import { createSummary, type ImportSummary } from './summary';

interface ImportOptions {
  filePaths: string[];
  year?: number;
  dryRun?: boolean;
  /** Allows a large removal or withdrawal. */
  confirm?: boolean;
  now: Date;
  getSigningSecret: () => string;
  reportProgress?: (message: string) => void;
}

/** Imports and `publish` hold this lock, so each sees a consistent set of data. */
export const IMPORT_LOCK = 'import';

const MAX_UNCONFIRMED_REMOVAL_COUNT = 2;
const MAX_UNCONFIRMED_REMOVAL_SHARE = 0.05;
const MAX_UNCONFIRMED_WITHDRAWAL_COUNT = 50;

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

function describeLargeWithdrawal({ withdrawn }: ImportSummary): string | null {
  if (withdrawn <= MAX_UNCONFIRMED_WITHDRAWAL_COUNT) return null;
  return (
    `This import changes signed details, and would withdraw ${withdrawn} codes. Each fails an ` +
    "officer's scan until its phone has synced. Correct the files, or give --confirm to withdraw them."
  );
}

/** Runs `importer` in one transaction, which a dry run rolls back, then saves what it staged. */
export async function runImport(
  db: Database,
  importer: Importer,
  { dryRun, confirm, reportProgress = () => {}, ...options }: ImportOptions,
): Promise<ImportSummary> {
  let summary = createSummary();
  try {
    await db.transaction(async (transaction) => {
      await acquireLock(transaction, IMPORT_LOCK);
      const context = { ...options, transaction, reportProgress };
      const { saveChanges, ...counts } = await importer.importFiles(context);
      summary = counts;
      const warning = describeLargeRemoval(summary) ?? describeLargeWithdrawal(summary);
      if (warning !== null && !confirm) {
        if (!dryRun) throw new OperatorError(warning);
        summary.notes.push(warning);
      }
      if (dryRun) transaction.rollback();
      await saveChanges?.(db);
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return summary;
}
