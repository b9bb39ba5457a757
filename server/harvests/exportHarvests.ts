import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import { eq, gt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { credentials } from '../credentials/tables';
import { customers } from '../customers/tables';
import type { Database, Transaction } from '../database/connection';
import { harvests } from './tables';

const BATCH_SIZE = 2000;

const lockingTags = alias(credentials, 'locking_tags');

const COLUMNS = {
  confirmation_number: harvests.confirmationNumber,
  received_at: harvests.receivedAt,
  customer_number: customers.number,
  type: harvests.type,
  credential_number: credentials.number,
  product_code: credentials.productCode,
  locking_tag_number: lockingTags.number,
  species: harvests.species,
  date: harvests.date,
  count: harvests.count,
  sex: harvests.sex,
  method: harvests.method,
  area: harvests.areaId,
  latitude: harvests.lat,
  longitude: harvests.lon,
  notes: harvests.notes,
};

async function* readRows(transaction: Transaction): AsyncGenerator<object> {
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const rows: { sequence: number }[] = await transaction
      .select({ sequence: harvests.sequence, ...COLUMNS })
      .from(harvests)
      .innerJoin(customers, eq(customers.id, harvests.customerId))
      .leftJoin(credentials, eq(credentials.id, harvests.credentialId))
      .leftJoin(lockingTags, eq(lockingTags.id, harvests.lockingTagId))
      .where(gt(harvests.sequence, cursor))
      .orderBy(harvests.sequence)
      .limit(BATCH_SIZE);
    yield* rows;
    cursor = rows.at(-1)?.sequence;
  }
}

/** Streams one snapshot of every accepted harvest to `output` as CSV, and leaves `output` open. */
export async function exportHarvests(db: Database, output: Writable): Promise<void> {
  const csvStream = stringify({
    header: true,
    columns: Object.keys(COLUMNS),
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    escape_formulas: true,
    // A spreadsheet starts a new row at an unquoted carriage return.
    quoted_match: /\r/,
    cast: { date: (time) => time.toISOString() },
  });
  await db.transaction(
    (transaction) => pipeline(readRows(transaction), csvStream, output, { end: false }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
