import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { sql, type Column, type SQL } from 'drizzle-orm';

/** People and spreadsheets drop leading zeros, so `51907` and `005-1907` have the same key. */
export function getNumberKey(number: string): string {
  return normalizeIdentifier(number).replace(/^0+/, '');
}

/** `getNumberKey` of a column of normalized numbers. */
export function selectNumberKey(column: Column): SQL {
  return sql`ltrim(${column}, '0')`;
}

export function matchNumberKeys(column: Column, numbers: string[]): SQL {
  return sql`${selectNumberKey(column)} = any(${sql.param(numbers.map(getNumberKey))})`;
}

/**
 * Returns a function that lists the `rows` which a number can mean: the one with exactly its
 * digits, or else all with its key. Stored numbers can differ in their leading zeros alone.
 */
export function createNumberLookup<Row extends { normalizedNumber: string }>(
  rows: Row[],
): (number: string) => Row[] {
  const rowsByKey = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getNumberKey(row.normalizedNumber);
    rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), row]);
  }
  return (number) => {
    const candidates = rowsByKey.get(getNumberKey(number)) ?? [];
    const exactRow = candidates.find((row) => row.normalizedNumber === normalizeIdentifier(number));
    return exactRow ? [exactRow] : candidates;
  };
}
