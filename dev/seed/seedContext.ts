import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import type { Database } from '@ptarmigan/server/database/connection';

export interface SeedContext {
  db: Database;
  today: CalendarDate;
  /** Runs an operator command, and throws if it fails. */
  runCommand: (commandLine: string[]) => Promise<void>;
  /** Writes `contents` to a temporary file and runs `import KIND FILE ...options` on it. */
  importText: (kind: string, contents: string, options?: string[]) => Promise<void>;
  printLine: (line: string) => void;
}
