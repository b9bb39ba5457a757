import type { Transaction } from '../database/connection';
import { createNumberLookup, matchNumberKeys } from '../database/numberKey';
import type { CsvRow } from '../imports/csvRow';
import { customers, type Customer } from './tables';

export type CustomerLookup = (row: CsvRow) => Customer | undefined;

/** Returns a function that finds the stored customer in the `customer_number` of any of `rows`. */
export async function loadCustomerLookup(
  transaction: Transaction,
  rows: CsvRow[],
): Promise<CustomerLookup> {
  const numbers = rows.map((row) => row.getOptionalText('customer_number') ?? '');
  const listMatches = createNumberLookup(
    await transaction
      .select()
      .from(customers)
      .where(matchNumberKeys(customers.normalizedNumber, numbers)),
  );
  return (row) => {
    const number = row.getText('customer_number');
    const matches = listMatches(number);
    if (matches.length <= 1) return matches[0];
    const storedNumbers = matches.map((customer) => customer.number).sort();
    const cause = `"${number}" could be customer ${storedNumbers.join(' or ')}`;
    throw row.createError('customer_number', `${cause}; write it with its leading zeros`);
  };
}
