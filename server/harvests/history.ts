import { hash } from 'node:crypto';

import type { HistoryChecksums } from '@ptarmigan/domain/harvests/harvest';
import { and, eq, gt, inArray, lte, ne } from 'drizzle-orm';

import { selectCarriedIds, selectRemovedIds } from '../accounts/access';
import { accounts } from '../accounts/tables';
import { customers } from '../customers/tables';
import type { Database } from '../database/connection';
import { harvests, type HarvestRow } from './tables';

const PAGE_SIZE = 200;
const CHECKSUM_LENGTH = 16;

const CHECKSUM_COLUMNS = {
  confirmationNumber: harvests.confirmationNumber,
  disposition: harvests.disposition,
};
const IS_NOT_IN_REVIEW = ne(harvests.disposition, 'review');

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
  const isInHistory = and(eq(harvests.customerId, customerId), IS_NOT_IN_REVIEW);
  const earlierRows = await db
    .select(CHECKSUM_COLUMNS)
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

async function listHistoryChecksums(
  db: Database,
  accountId: string,
): Promise<HistoryChecksums['histories']> {
  const rows = await db
    .select({ customerId: customers.id, harvest: CHECKSUM_COLUMNS })
    .from(customers)
    .leftJoin(harvests, and(eq(harvests.customerId, customers.id), IS_NOT_IN_REVIEW))
    .where(inArray(customers.id, selectCarriedIds(accountId)))
    .orderBy(customers.id, harvests.sequence);
  return [...new Set(rows.map((row) => row.customerId))].map((customerId) => {
    const customerRows = rows.filter((row) => row.customerId === customerId);
    return {
      customerId,
      checksum: computeChecksum(customerRows.flatMap(({ harvest }) => harvest ?? [])),
    };
  });
}

export async function loadHistoryChecksums(
  db: Database,
  accountId: string,
): Promise<HistoryChecksums> {
  const histories = await listHistoryChecksums(db, accountId);
  // Read second, so that a customer who is removed meanwhile is not absent from both lists.
  const [account] = await db
    .select({ removedIds: selectRemovedIds(accountId) })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  return { userId: accountId, histories, removedCustomerIds: account?.removedIds ?? [] };
}
