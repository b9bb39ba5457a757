import { and, eq, gt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import type { CsvExport } from '../admin/exportCommand';
import { credentials } from '../credentials/tables';
import { customers } from '../customers/tables';
import { harvests, validations } from './tables';

const BATCH_SIZE = 2000;

const lockingTags = alias(credentials, 'locking_tags');

const HARVEST_COLUMNS = {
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
  outcome: harvests.outcome,
  water: harvests.water,
  accuracy_meters: harvests.accuracyMeters,
  disposition: harvests.disposition,
  sent_by: accounts.email,
};

const VALIDATION_COLUMNS = {
  received_at: validations.receivedAt,
  customer_number: customers.number,
  credential_number: credentials.number,
  product_code: credentials.productCode,
  date: validations.date,
  validated_at: validations.validatedAt,
  disposition: validations.disposition,
  sent_by: accounts.email,
};

interface ExportOptions {
  /** Includes the records that are voided or kept for review. */
  all?: boolean;
}

async function* readBatches(
  readBatch: (cursor: number) => Promise<{ sequence: number }[]>,
): AsyncGenerator<object> {
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const rows: { sequence: number }[] = await readBatch(cursor);
    yield* rows;
    cursor = rows.at(-1)?.sequence;
  }
}

export function createHarvestExport({ all }: ExportOptions): CsvExport {
  const isIncluded = all ? undefined : eq(harvests.disposition, 'accepted');
  return {
    columnNames: Object.keys(HARVEST_COLUMNS),
    readRows: (transaction) =>
      readBatches((cursor) =>
        transaction
          .select({ sequence: harvests.sequence, ...HARVEST_COLUMNS })
          .from(harvests)
          .innerJoin(customers, eq(customers.id, harvests.customerId))
          .innerJoin(accounts, eq(accounts.id, harvests.accountId))
          .leftJoin(credentials, eq(credentials.id, harvests.credentialId))
          .leftJoin(lockingTags, eq(lockingTags.id, harvests.lockingTagId))
          .where(and(gt(harvests.sequence, cursor), isIncluded))
          .orderBy(harvests.sequence)
          .limit(BATCH_SIZE),
      ),
  };
}

export function createValidationExport({ all }: ExportOptions): CsvExport {
  const isIncluded = all ? undefined : eq(validations.disposition, 'accepted');
  return {
    columnNames: Object.keys(VALIDATION_COLUMNS),
    readRows: (transaction) =>
      readBatches((cursor) =>
        transaction
          .select({ sequence: validations.sequence, ...VALIDATION_COLUMNS })
          .from(validations)
          .innerJoin(customers, eq(customers.id, validations.customerId))
          .innerJoin(accounts, eq(accounts.id, validations.accountId))
          .innerJoin(credentials, eq(credentials.id, validations.credentialId))
          .where(and(gt(validations.sequence, cursor), isIncluded))
          .orderBy(validations.sequence)
          .limit(BATCH_SIZE),
      ),
  };
}
