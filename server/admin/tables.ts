import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../database/columns';

export const auditLog = pgTable('audit_log', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  startedAt: timestamptz().notNull(),
  /** The operating system user who ran the command. */
  operator: text().notNull(),
  commandLine: text().array().notNull(),
  /** Null if the process ended before the command did. */
  succeeded: boolean(),
});
