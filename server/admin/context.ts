import type { Writable } from 'node:stream';

import type { Database } from '../database/connection';
import type { Clock } from '../dependencies';

/** Settings are read on first use, so a command needs only those that it uses. */
export interface AdminContext {
  clock: Clock;
  getDatabase: () => Promise<Database>;
  getSigningSecret: () => string;
  /** Standard output, for commands that stream data. */
  output: Writable;
  printLine: (line: string) => void;
  /** Prints to standard error, at most once every two seconds. */
  reportProgress: (message: string) => void;
}
