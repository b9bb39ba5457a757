import {
  emailSchema,
  identifierSchema,
  personNameSchema,
} from '@ptarmigan/domain/accounts/requests';
import type { Residency } from '@ptarmigan/domain/accounts/user';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { and, gte, isNull, or } from 'drizzle-orm';
import { v7 as generateOrderedUuid } from 'uuid';

import { reissueCredentials } from '../credentials/issuing';
import { loadSigner } from '../credentials/signingKeys';
import { credentials } from '../credentials/tables';
import { matchAny, upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import { getNumberKey } from '../database/numberKey';
import type { CsvRow } from '../imports/csvRow';
import { createDuplicateCheck } from '../imports/duplicateCheck';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { createStagedChanges } from '../imports/stagedChanges';
import { countChange, createSummary } from '../imports/summary';
import { loadCustomerLookup } from './customerLookup';
import { customers, type Customer } from './tables';

const LAYOUT: CsvLayout = {
  requiredColumns: ['customer_number', 'name', 'dob', 'residency'],
  optionalColumns: ['email', 'permanent_id', 'permanent_type', 'permanent_issue_date'],
  dateColumns: ['dob', 'permanent_issue_date'],
  aliases: { date_of_birth: 'dob', birth_date: 'dob' },
};

const RESIDENCY_SPELLINGS: Record<string, Residency> = {
  resident: 'resident',
  nonresident: 'nonresident',
  alien: 'alien',
  'nonresident alien': 'alien',
};

const PERMANENT_TYPE_SPELLINGS: Record<string, Customer['permanentType']> = {
  senior: 'senior',
  veteran: 'veteran',
  'disabled veteran': 'veteran',
};

const SIGNED_FIELDS = ['name', 'dob', 'residency'] as const;

type PermanentCard = Pick<Customer, 'permanentId' | 'permanentType' | 'permanentIssueDate'>;

const NO_PERMANENT_CARD: PermanentCard = {
  permanentId: null,
  permanentType: null,
  permanentIssueDate: null,
};

/** Keeps `storedNumber` if the cell differs only in case, punctuation or dropped leading zeros. */
function parseNumber(row: CsvRow, column: string, storedNumber?: string | null): string {
  const number = row.parseCell(column, identifierSchema);
  if (!storedNumber || getNumberKey(storedNumber) !== getNumberKey(number)) return number;
  const addsZeros = normalizeIdentifier(number).length > normalizeIdentifier(storedNumber).length;
  return addsZeros ? number : storedNumber;
}

/** Keeps `storedName`, and so the codes that carry it, if the cell differs only in case. */
function parseName(row: CsvRow, storedName?: string): string {
  row.assertNoLostLetters('name');
  const name = row.parseCell('name', personNameSchema);
  return storedName?.toUpperCase() === name.toUpperCase() ? storedName : name;
}

/** A number with other leading zeros must not overwrite the record of another person. */
function assertSamePerson(row: CsvRow, stored: Customer, { name, dob }: Customer): void {
  const number = row.getText('customer_number');
  const isExactMatch = normalizeIdentifier(number) === stored.normalizedNumber;
  if (isExactMatch || name === stored.name || dob === stored.dob) return;
  throw row.createError(
    'customer_number',
    `"${number}" differs only in leading zeros from customer ${stored.number}, ` +
      'who has another name and date of birth',
  );
}

function parsePermanentCard(row: CsvRow, stored: Customer | undefined): PermanentCard {
  const columns = ['permanent_id', 'permanent_type', 'permanent_issue_date'];
  if (columns.every((column) => row.isBlank(column))) return NO_PERMANENT_CARD;
  return {
    permanentId: parseNumber(row, 'permanent_id', stored?.permanentId),
    permanentType: row.getChoice('permanent_type', PERMANENT_TYPE_SPELLINGS),
    permanentIssueDate: row.getDate('permanent_issue_date'),
  };
}

/** An optional column that the file lacks keeps its stored value; a blank cell clears it. */
function parseCustomer(row: CsvRow, stored: Customer | undefined, today: CalendarDate): Customer {
  const number = parseNumber(row, 'customer_number', stored?.number);
  const customer: Customer = {
    ...(stored ?? { id: generateOrderedUuid(), email: null, ...NO_PERMANENT_CARD }),
    number,
    normalizedNumber: normalizeIdentifier(number),
    name: parseName(row, stored?.name),
    dob: row.getDate('dob'),
    residency: row.getChoice('residency', RESIDENCY_SPELLINGS),
    status: 'imported',
  };
  if (customer.dob > today) throw row.createError('dob', `${customer.dob} is in the future`);
  if (stored) assertSamePerson(row, stored, customer);
  if (row.hasColumn('email')) {
    customer.email = row.isBlank('email') ? null : row.parseCell('email', emailSchema);
  }
  return row.hasColumn('permanent_id')
    ? { ...customer, ...parsePermanentCard(row, stored) }
    : customer;
}

function changesSignedFields(stored: Customer | undefined, customer: Customer): boolean {
  return stored !== undefined && SIGNED_FIELDS.some((field) => stored[field] !== customer[field]);
}

async function countUnexpiredCodes(
  transaction: Transaction,
  customerIds: string[],
  today: CalendarDate,
): Promise<number> {
  const isUnexpired = or(isNull(credentials.validTo), gte(credentials.validTo, today));
  return transaction.$count(
    credentials,
    and(matchAny(credentials.customerId, customerIds), isUnexpired),
  );
}

async function saveCustomers(
  transaction: Transaction,
  changedCustomers: Customer[],
  getSigningSecret: () => string,
): Promise<void> {
  const ids = changedCustomers.map(({ id }) => id);
  // Read again under the lock, because a record can be corrected in the app during the import.
  const storedRows = await transaction
    .select()
    .from(customers)
    .where(matchAny(customers.id, ids))
    .for('update');
  const storedById = new Map(storedRows.map((stored) => [stored.id, stored]));
  const reissueIds = changedCustomers
    .filter((customer) => changesSignedFields(storedById.get(customer.id), customer))
    .map(({ id }) => id);

  await upsertRows(transaction, customers, customers.id, changedCustomers);
  if (reissueIds.length === 0) return;
  const signer = await loadSigner(transaction, getSigningSecret());
  await reissueCredentials(transaction, signer, reissueIds);
}

export const customersImporter: Importer = {
  kind: 'customers',
  description: 'customer records (CSV); adds or updates',
  importFiles: async ({ transaction, filePaths, now, getSigningSecret, reportProgress }) => {
    const summary = createSummary();
    const today = getAlaskaDate(now);
    const assertUnique = await createDuplicateCheck(transaction, 'customer_number');
    const stagedChanges = await createStagedChanges<Customer>(transaction, reportProgress);
    let needsSigner = false;

    for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
      const findCustomer = await loadCustomerLookup(transaction, rows);
      const keysByRow = new Map<CsvRow, string>();
      const changedCustomers: Customer[] = [];
      const reissueIds: string[] = [];
      for (const row of rows) {
        const stored = findCustomer(row);
        const customer = parseCustomer(row, stored, today);
        keysByRow.set(row, stored?.normalizedNumber ?? getNumberKey(customer.number));
        if (countChange(summary, stored, customer)) changedCustomers.push(customer);
        if (changesSignedFields(stored, customer)) reissueIds.push(customer.id);
      }
      await assertUnique(keysByRow);
      await stagedChanges.addChanges(changedCustomers);
      summary.withdrawn += await countUnexpiredCodes(transaction, reissueIds, today);
      needsSigner ||= reissueIds.length > 0;
    }

    return {
      ...summary,
      saveChanges: async (db) => {
        // A missing or wrong SIGNING_SECRET must stop the import before its first batch.
        if (needsSigner) {
          await db.transaction((keyTransaction) => loadSigner(keyTransaction, getSigningSecret()));
        }
        await stagedChanges.saveBatches(db, (batchTransaction, changes) =>
          saveCustomers(batchTransaction, changes, getSigningSecret),
        );
      },
    };
  },
};
