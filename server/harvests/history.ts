import { hash } from 'node:crypto';

import { and, eq, gt, lte, ne } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { harvests, type HarvestRow } from './tables';

const PAGE_SIZE = 200;
const CHECKSUM_LENGTH = 16;

interface HistoryPage {
  rows: HarvestRow[];
  cursor: number;
  hasMore: boolean;
  checksum: string;
  previousChecksum: string;
}

// Changes if one of the rows is voided, or if a restored database has lost or replaced one.
function computeChecksum(rows: Pick<HarvestRow, 'confirmationNumber' | 'disposition'>[]): string {
  const text = rows.map((row) => `${row.confirmationNumber} ${row.disposition}`).join('\n');
  return hash('sha256', text).slice(0, CHECKSUM_LENGTH);
}

/** The customer's accepted and voided harvests whose sequence is above `after`. */
export async function loadHistoryPage(
  db: Database,
  customerId: string,
  after: number,
): Promise<HistoryPage> {
  const isInHistory = and(eq(harvests.customerId, customerId), ne(harvests.disposition, 'review'));
  const earlierRows = await db
    .select({ confirmationNumber: harvests.confirmationNumber, disposition: harvests.disposition })
    .from(harvests)
    .where(and(isInHistory, lte(harvests.sequence, after)))
    .orderBy(harvests.sequence);
  const laterRows = await db
    .select()
    .from(harvests)
    .where(and(isInHistory, gt(harvests.sequence, after)))
    .orderBy(harvests.sequence)
    .limit(PAGE_SIZE + 1);

  const rows = laterRows.slice(0, PAGE_SIZE);
  return {
    rows,
    cursor: rows.at(-1)?.sequence ?? after,
    hasMore: laterRows.length > PAGE_SIZE,
    checksum: computeChecksum([...earlierRows, ...rows]),
    previousChecksum: computeChecksum(earlierRows),
  };
}
