import type { Database, Transaction } from '../database/connection';
import type { ImportSummary } from './summary';

export interface ImportContext {
  transaction: Transaction;
  filePaths: string[];
  /** The value of `--year`. */
  year?: number;
  now: Date;
  /** Throws if SIGNING_SECRET is unset, so call it only when there is something to sign. */
  getSigningSecret: () => string;
  reportProgress: (message: string) => void;
}

interface ImportResult extends ImportSummary {
  /** Saves the changes that were staged. Not called for a dry run or an unconfirmed import. */
  saveChanges?: (db: Database) => Promise<void>;
}

export interface Importer {
  /** The KIND argument of `admin import`. */
  kind: string;
  description: string;
  /** Throws an OperatorError for a bad file, which rolls the transaction back. */
  importFiles: (context: ImportContext) => Promise<ImportResult>;
}
