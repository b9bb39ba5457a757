import {
  emailSchema,
  identifierSchema,
  personNameSchema,
} from '@ptarmigan/domain/accounts/requests';
import type { Residency } from '@ptarmigan/domain/accounts/user';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { v7 as generateOrderedUuid } from 'uuid';

import { reissueCredentials } from '../credentials/issuing';
import { matchAny, upsertRows } from '../database/bulk';
import type { CsvRow } from '../imports/csvRow';
import { createDuplicateCheck } from '../imports/duplicateCheck';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { countChange, createSummary } from '../imports/summary';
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

type PermanentCard = Pick<Customer, 'permanentId' | 'permanentType' | 'permanentIssueDate'>;

const NO_PERMANENT_CARD: PermanentCard = {
  permanentId: null,
  permanentType: null,
  permanentIssueDate: null,
};

function parsePermanentCard(row: CsvRow): PermanentCard {
  const columns = ['permanent_id', 'permanent_type', 'permanent_issue_date'];
  if (columns.every((column) => row.isBlank(column))) return NO_PERMANENT_CARD;
  return {
    permanentId: row.parseCell('permanent_id', identifierSchema),
    permanentType: row.getChoice('permanent_type', PERMANENT_TYPE_SPELLINGS),
    permanentIssueDate: row.getDate('permanent_issue_date'),
  };
}

/** An optional column that the file lacks keeps its stored value; a blank cell clears it. */
function parseCustomer(row: CsvRow, stored: Customer | undefined, today: CalendarDate): Customer {
  const number = row.parseCell('customer_number', identifierSchema);
  const customer: Customer = {
    ...(stored ?? { id: generateOrderedUuid(), email: null, ...NO_PERMANENT_CARD }),
    number,
    normalizedNumber: normalizeIdentifier(number),
    name: row.parseCell('name', personNameSchema),
    dob: row.getDate('dob'),
    residency: row.getChoice('residency', RESIDENCY_SPELLINGS),
    status: 'imported',
  };
  if (customer.dob > today) throw row.createError('dob', `${customer.dob} is in the future`);
  if (row.hasColumn('email')) {
    customer.email = row.isBlank('email') ? null : row.parseCell('email', emailSchema);
  }
  return row.hasColumn('permanent_id') ? { ...customer, ...parsePermanentCard(row) } : customer;
}

function hasSameSignedFields(left: Customer, right: Customer): boolean {
  return left.name === right.name && left.dob === right.dob && left.residency === right.residency;
}

function getRowKey(row: CsvRow): string {
  return normalizeIdentifier(row.getText('customer_number'));
}

export const customersImporter: Importer = {
  kind: 'customers',
  description: 'customer records (CSV); adds or updates',
  importFiles: async ({ transaction, filePaths, now, getSigner, reportProgress }) => {
    const summary = createSummary();
    const today = getAlaskaDate(now);
    const assertUnique = await createDuplicateCheck(transaction, 'customer_number', getRowKey);

    for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
      const storedRows = await transaction
        .select()
        .from(customers)
        .where(matchAny(customers.normalizedNumber, rows.map(getRowKey)));
      const storedByKey = new Map(storedRows.map((stored) => [stored.normalizedNumber, stored]));

      const changedCustomers: Customer[] = [];
      const reissueIds: string[] = [];
      for (const row of rows) {
        const stored = storedByKey.get(getRowKey(row));
        const customer = parseCustomer(row, stored, today);
        if (countChange(summary, stored, customer)) changedCustomers.push(customer);
        if (stored && !hasSameSignedFields(stored, customer)) reissueIds.push(customer.id);
      }
      await assertUnique(rows);
      await upsertRows(transaction, customers, customers.id, changedCustomers);
      if (reissueIds.length > 0) {
        await reissueCredentials(transaction, await getSigner(), reissueIds);
      }
    }
    return summary;
  },
};
