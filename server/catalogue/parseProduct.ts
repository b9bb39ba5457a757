import { RESIDENCIES, type Residency } from '@ptarmigan/domain/accounts/user';
import { CREDENTIAL_KINDS, type CredentialKind } from '@ptarmigan/domain/credentials/credential';
import { requiresReport } from '@ptarmigan/domain/harvests/credentialUse';
import { resolveSpeciesCodes } from '@ptarmigan/domain/species/speciesTable';
import { parsePrice } from '@ptarmigan/domain/store/price';
import { DEFAULT_PRIVILEGES, type Privilege } from '@ptarmigan/domain/store/product';
import { MAX_TERM_DAYS, type Term } from '@ptarmigan/domain/store/term';
import * as v from 'valibot';

import type { CsvRow } from '../imports/csvRow';
import { parseReportDue } from './parseReportDue';
import type { ProductRow } from './tables';

// The name is part of the signed code, and a longer one would need a denser QR code.
const MAX_NAME_BYTES = 60;
const LIST_SEPARATOR = /[;,/|+]/;

const codeSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^[A-Z0-9_-]{1,40}$/, 'Use at most 40 letters, digits, hyphens and underscores.'),
);

const nameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.normalize('NFC').replace(/\s+/g, ' ')),
  v.check(
    (name) => Buffer.byteLength(name) <= MAX_NAME_BYTES,
    `Use at most ${MAX_NAME_BYTES} bytes of UTF-8, so that the QR code stays small.`,
  ),
);

const priceSchema = v.pipe(
  v.string(),
  v.transform(parsePrice),
  v.number('Write dollars with at most two decimals, such as 1000 or 0.50.'),
);

const countSchema = v.pipe(
  v.string(),
  v.regex(/^\d{1,3}([.,]0{1,2})?$/, 'Write a whole number below 1000.'),
  v.transform((text) => parseInt(text, 10)),
);

const KIND_SPELLINGS: Record<string, CredentialKind> = {
  ...Object.fromEntries(CREDENTIAL_KINDS.map((kind) => [kind, kind])),
  stamp: 'permit',
};

const TERM_SPELLINGS: Record<string, Term> = {
  'calendar year': { type: 'calendarYear' },
  'regulatory year': { type: 'regulatoryYear' },
  'trapping year': { type: 'trappingYear' },
  permanent: { type: 'permanent' },
  // Listed so that the error for an unknown term shows this form too.
  '7 days': { type: 'days', dayCount: 7 },
};

const RESIDENCIES_BY_NAME = new Map<string, readonly Residency[]>([
  ['any', RESIDENCIES],
  ['resident', ['resident']],
  ['nonresident', ['nonresident']],
  ['alien', ['alien']],
]);

const PRIVILEGES_BY_NAME = new Map<string, Privilege[]>([
  ['hunting', ['bigGame', 'smallGame']],
  ['small-game', ['smallGame']],
  ['trapping', ['trapping']],
  ['fishing', ['fishing']],
  ['king-salmon', ['kingSalmon']],
  ['crewmember', ['crew']],
]);

function parseTerm(row: CsvRow): Term {
  const dayCountText = /^(\d+)[\s-]*days?$/i.exec(row.getText('term'))?.[1];
  if (dayCountText === undefined) return row.getChoice('term', TERM_SPELLINGS);
  const dayCount = Number(dayCountText);
  if (dayCount < 1 || dayCount > MAX_TERM_DAYS) {
    throw row.createError('term', `${dayCount} is not from 1 to ${MAX_TERM_DAYS} days`);
  }
  return { type: 'days', dayCount };
}

/** `resolveName` receives each entry of the cell in lower case, with hyphens for spaces. */
function parseList<Value>(
  row: CsvRow,
  column: string,
  resolveName: (name: string) => readonly Value[] | null | undefined,
  expectedText: string,
): Value[] {
  const entries = row.getText(column).split(LIST_SEPARATOR);
  const values = entries.flatMap((entry) => {
    const resolvedValues = resolveName(entry.trim().toLowerCase().replace(/\s+/g, '-'));
    if (!resolvedValues) throw row.createError(column, `"${entry.trim()}" is not ${expectedText}`);
    return resolvedValues;
  });
  return [...new Set(values)];
}

function parseChoices<Value>(
  row: CsvRow,
  column: string,
  valuesByName: Map<string, readonly Value[]>,
): Value[] {
  const expectedText = `one of: ${[...valuesByName.keys()].join(', ')}`;
  return parseList(row, column, (name) => valuesByName.get(name), expectedText);
}

function assertConsistent(row: CsvRow, product: ProductRow): void {
  const { kind, term, permanentType, minAge, maxAge } = product;
  if ((term.type === 'permanent') !== (permanentType !== null) && product.isOnSale) {
    throw row.createError('permanent_type', 'set it if, and only if, the term is permanent');
  }
  if (minAge !== null && maxAge !== null && maxAge < minAge) {
    throw row.createError('max_age', `${maxAge} is below min_age ${minAge}`);
  }
  if (product.isOnSale && (product.surcharge ?? 0) > product.price) {
    throw row.createError('price', 'the price includes the surcharge, so it cannot be lower');
  }
  if (product.limit === 0) {
    throw row.createError('limit', 'use at least 1; to stop sales, set on_sale to no');
  }
  if (kind === 'combo' && product.privileges.length === 0) {
    throw row.createError('privileges', 'a combo needs a list such as "hunting; fishing"');
  }
  if (product.reportDue !== null && !requiresReport(product)) {
    throw row.createError('report_due', 'only a harvest ticket or a permit has a report');
  }
  if (kind === 'puPermit' && product.reportDue?.type === 'daysAfterKill') {
    throw row.createError('report_due', 'a personal use permit needs a date, such as "Aug 15"');
  }
  const needsSpecies = kind === 'lockingTag' || kind === 'harvestTicket' || kind === 'puPermit';
  if (needsSpecies && product.speciesCodes.length === 0) {
    throw row.createError('species', `a ${kind} needs at least one species`);
  }
}

export function parseProductCode(row: CsvRow): string {
  return row.parseCell('code', codeSchema);
}

/** An optional column that the file lacks keeps its stored value; a blank cell clears it. */
export function parseProduct(
  row: CsvRow,
  stored: ProductRow | undefined,
  nextSortIndex: number,
): ProductRow {
  function parseOptional<Value>(
    column: string,
    storedValue: Value | null | undefined,
    parseColumn: (column: string) => Value,
  ): Value | null {
    if (!row.hasColumn(column)) return storedValue ?? null;
    return row.isBlank(column) ? null : parseColumn(column);
  }
  const parseCount = (column: string): number => row.parseCell(column, countSchema);
  const parseText = (column: string): string => row.getText(column);

  const kind = row.getChoice('kind', KIND_SPELLINGS);
  const listedPrivileges = parseOptional('privileges', stored?.privileges, (column) =>
    parseChoices(row, column, PRIVILEGES_BY_NAME),
  );
  const privileges = listedPrivileges ?? DEFAULT_PRIVILEGES[kind] ?? [];
  const defaultLimit = privileges.length === 0 ? 1 : null;
  const isOnSale =
    parseOptional('on_sale', stored?.isOnSale, (column) => row.getBoolean(column)) ?? true;

  const product: ProductRow = {
    code: parseProductCode(row),
    sortIndex: stored?.sortIndex ?? nextSortIndex,
    name: row.parseCell('name', nameSchema),
    kind,
    price: !isOnSale && row.isBlank('price') ? 0 : row.parseCell('price', priceSchema),
    surcharge: parseOptional('surcharge', stored?.surcharge, (column) =>
      row.parseCell(column, priceSchema),
    ),
    term: parseTerm(row),
    speciesCodes: row.isBlank('species')
      ? []
      : parseList(row, 'species', resolveSpeciesCodes, 'a species code or group'),
    residencies: parseChoices(row, 'residency', RESIDENCIES_BY_NAME),
    requiresResidencyYears: parseOptional(
      'residency_years',
      stored?.requiresResidencyYears,
      parseCount,
    ),
    minAge: parseOptional('min_age', stored?.minAge, parseCount),
    maxAge: parseOptional('max_age', stored?.maxAge, parseCount),
    permanentType: parseOptional('permanent_type', stored?.permanentType, (column) =>
      row.getChoice(column, { senior: 'senior', veteran: 'veteran' } as const),
    ),
    privileges,
    requiredPrivilege: parseOptional('requires', stored?.requiredPrivilege, (column) =>
      row.getChoice<Privilege>(column, {
        hunting: 'bigGame',
        fishing: 'fishing',
        trapping: 'trapping',
      }),
    ),
    limit: parseOptional('limit', stored?.limit, parseCount) ?? defaultLimit,
    reportDue: parseOptional('report_due', stored?.reportDue, (column) =>
      parseReportDue(row, column),
    ),
    isOnSale,
    notes: parseOptional('notes', stored?.notes, parseText),
    source: parseOptional('source', stored?.source, parseText),
  };
  assertConsistent(row, product);
  return product;
}
