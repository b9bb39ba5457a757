import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from './connection';

/** Like Drizzle's `inArray`, but binds one array parameter instead of one for each value. */
export function matchAny(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Inserts complete `rows`, replacing those whose `keyColumn` exists. The rows travel as one JSON
 * parameter, because Drizzle's `values()` binds each cell separately, which dominates a large
 * import. Not for tables with bytea columns.
 */
export async function upsertRows<Table extends PgTable>(
  db: QueryExecutor,
  table: Table,
  keyColumn: Column,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.values<Column>(getTableColumns(table));
  const quoteName = (column: Column): string => `"${toSnakeCase(column.name)}"`;
  const joinColumns = (formatColumn: (column: Column) => string): SQL =>
    sql.raw(columns.map(formatColumn).join(', '));

  await db.execute(sql`
    insert into ${table} (${joinColumns(quoteName)})
    select * from jsonb_to_recordset(${JSON.stringify(rows)})
      as source(${joinColumns((column) => `"${column.name}" ${column.getSQLType()}`)})
    on conflict (${sql.raw(quoteName(keyColumn))}) do update
    set ${joinColumns((column) => `${quoteName(column)} = excluded.${quoteName(column)}`)}`);
}
