import { isDeepStrictEqual } from 'node:util';

import { formatCount } from '@ptarmigan/domain/text/formatCount';

export interface ImportSummary {
  added: number;
  changed: number;
  removed: number;
  unchanged: number;
  /** The unexpired codes that are replaced, and stop verifying on phones that have not synced. */
  withdrawn: number;
  /** Further sentences for the operator. */
  notes: string[];
}

export function createSummary(): ImportSummary {
  return { added: 0, changed: 0, removed: 0, unchanged: 0, withdrawn: 0, notes: [] };
}

/** Counts `imported` as added, changed or unchanged. Returns true if it must be written. */
export function countChange<Row>(
  summary: ImportSummary,
  stored: Row | undefined,
  imported: Row,
): boolean {
  if (isDeepStrictEqual(stored, imported)) {
    summary.unchanged += 1;
    return false;
  }
  summary[stored === undefined ? 'added' : 'changed'] += 1;
  return true;
}

export function formatSummary({
  added,
  changed,
  removed,
  unchanged,
  withdrawn,
  notes,
}: ImportSummary): string {
  const counts = `${added} added, ${changed} changed, ${removed} removed, ${unchanged} unchanged.`;
  const withdrawals = withdrawn > 0 ? [`${formatCount(withdrawn, 'code')} withdrawn.`] : [];
  return [counts, ...withdrawals, ...notes].join('\n');
}
