import type { SQL } from 'drizzle-orm';

import { upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import { createSummary, type ImportSummary } from '../imports/summary';
import { computeSha256 } from './sha256';
import type { areas, hunts, places, sections, specialAreas } from './tables';

type ReplaceableTable =
  typeof areas | typeof places | typeof hunts | typeof sections | typeof specialAreas;

/** A row without the columns that `replaceRows` fills in. */
export type RowContent<Table extends ReplaceableTable> = Omit<
  Table['$inferSelect'],
  'id' | 'sortIndex' | 'contentSha256'
>;

interface Replacement<Table extends ReplaceableTable> {
  table: Table;
  contents: RowContent<Table>[];
  /** Rows with equal keys are versions of one record. A key is URL-safe and has no underscore. */
  getKey: (content: RowContent<Table>) => string;
  /** Selects the stored rows to replace; all of them by default. */
  scope?: SQL;
  batchRowCount?: number;
}

interface RowVersion {
  key: string;
  contentSha256: string;
}

const DEFAULT_BATCH_ROW_COUNT = 2000;
const KEY_LENGTH = 12;

export function createKey(...identifyingValues: (string | number | null)[]): string {
  return computeSha256(JSON.stringify(identifyingValues)).slice(0, KEY_LENGTH);
}

function appendToGroup(groups: Map<string, string[]>, groupKey: string, id: string): void {
  const group = groups.get(groupKey);
  if (group) group.push(id);
  else groups.set(groupKey, [id]);
}

/**
 * Gives each imported row the id of a stored row with the same content or, failing that, the same
 * key. Any other row gets its key as its id, with a suffix such as `_2` if that id is taken.
 */
function assignIds(
  storedRows: { id: string; contentSha256: string }[],
  versions: RowVersion[],
  summary: ImportSummary,
): string[] {
  const idsByContent = new Map<string, string[]>();
  for (const { id, contentSha256 } of storedRows) appendToGroup(idsByContent, contentSha256, id);
  const unchangedIds = versions.map(({ contentSha256 }) => idsByContent.get(contentSha256)?.pop());

  const unmatchedIdsByKey = new Map<string, string[]>();
  for (const id of [...idsByContent.values()].flat()) {
    appendToGroup(unmatchedIdsByKey, id.replace(/_\d+$/, ''), id);
  }

  const storedIds = new Set(storedRows.map(({ id }) => id));
  const suffixesByKey = new Map<string, number>();
  function createUnusedId(key: string): string {
    for (let suffix = (suffixesByKey.get(key) ?? 0) + 1; ; suffix += 1) {
      suffixesByKey.set(key, suffix);
      const id = suffix === 1 ? key : `${key}_${suffix}`;
      if (!storedIds.has(id)) return id;
    }
  }

  return versions.map(({ key }, index) => {
    const unchangedId = unchangedIds[index];
    if (unchangedId) {
      summary.unchanged += 1;
      return unchangedId;
    }
    const changedId = unmatchedIdsByKey.get(key)?.pop();
    summary[changedId ? 'changed' : 'added'] += 1;
    return changedId ?? createUnusedId(key);
  });
}

/** Replaces a set of rows, keeping the id of each record that remains, and counts the changes. */
export async function replaceRows<Table extends ReplaceableTable>(
  transaction: Transaction,
  replacement: Replacement<Table>,
): Promise<ImportSummary> {
  const { contents, getKey, scope, batchRowCount = DEFAULT_BATCH_ROW_COUNT } = replacement;
  const table: ReplaceableTable = replacement.table;
  const storedRows = await transaction
    .delete(table)
    .where(scope)
    .returning({ id: table.id, sortIndex: table.sortIndex, contentSha256: table.contentSha256 });
  // Descending, because assignIds takes ids from the end of each group.
  storedRows.sort((left, right) => right.sortIndex - left.sortIndex);

  const versions = contents.map((content) => ({
    key: getKey(content),
    contentSha256: computeSha256(JSON.stringify(content)),
  }));
  const summary = createSummary();
  const ids = assignIds(storedRows, versions, summary);
  summary.removed = storedRows.length - summary.changed - summary.unchanged;

  const rows = contents.map((content, sortIndex) => ({
    ...content,
    id: ids[sortIndex],
    sortIndex,
    contentSha256: versions[sortIndex]?.contentSha256,
  })) as Table['$inferSelect'][];
  for (let start = 0; start < rows.length; start += batchRowCount) {
    await upsertRows(transaction, table, table.id, rows.slice(start, start + batchRowCount));
  }
  return summary;
}
