import type { Signer } from '@ptarmigan/domain/credentials/signedCode';

import type { Transaction } from '../database/connection';
import type { ImportSummary } from './summary';

export interface ImportContext {
  transaction: Transaction;
  filePaths: string[];
  /** The value of `--year`. */
  year?: number;
  now: Date;
  /** Needs SIGNING_SECRET, so call it only when there is something to sign. */
  getSigner: () => Promise<Signer>;
  reportProgress: (message: string) => void;
}

export interface Importer {
  /** The KIND argument of `admin import`. */
  kind: string;
  description: string;
  /** Throws an OperatorError for a bad file, which rolls the transaction back. */
  importFiles: (context: ImportContext) => Promise<ImportSummary>;
}
