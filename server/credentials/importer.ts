import { isDeepStrictEqual } from 'node:util';

import { identifierSchema } from '@ptarmigan/domain/accounts/requests';
import type { Signer } from '@ptarmigan/domain/credentials/signedCode';
import { resolveReportDue } from '@ptarmigan/domain/harvests/reportDue';
import type { ValidityPeriod } from '@ptarmigan/domain/store/term';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';

import { products, type ProductRow } from '../catalogue/tables';
import { customers } from '../customers/tables';
import { matchAny, upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import type { CsvRow } from '../imports/csvRow';
import { createDuplicateCheck } from '../imports/duplicateCheck';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { countChange, createSummary } from '../imports/summary';
import { buildCredential, withdrawSerials, type CredentialDetails, type Holder } from './issuing';
import { credentials, type CredentialRow } from './tables';

const LAYOUT: CsvLayout = {
  requiredColumns: [
    'customer_number',
    'number',
    'product_code',
    'valid_from',
    'valid_to',
    'issue_date',
  ],
  optionalColumns: ['paper'],
  dateColumns: ['valid_from', 'valid_to', 'issue_date'],
  aliases: { licence_number: 'number', license_number: 'number' },
};

// Drawing hunts have codes such as DM422, or YM541 for a youth drawing.
const DRAWING_PERMIT_CODE = /^([DY][A-Z]\d{3}$|DRAW)/;

/** The part of a credential that an import decides. */
type ImportedFields = Omit<CredentialDetails, 'signature'> & { customerId: string };

interface CredentialChange {
  fields: ImportedFields;
  holder: Holder;
  /** Only fields outside the signed code have changed, so the code on phones stays valid. */
  keepsCode: boolean;
}

function getIdentifier(row: CsvRow, column: string): string {
  return normalizeIdentifier(row.getOptionalText(column) ?? '');
}

function getRowKey(row: CsvRow): string {
  return getIdentifier(row, 'number');
}

async function loadHolders(transaction: Transaction, rows: CsvRow[]): Promise<Map<string, Holder>> {
  const { normalizedNumber, id, name, dob, residency } = customers;
  const keys = rows.map((row) => getIdentifier(row, 'customer_number'));
  const storedRows = await transaction
    .select({ key: normalizedNumber, id, name, dob, residency })
    .from(customers)
    .where(matchAny(normalizedNumber, keys));
  return new Map(storedRows.map(({ key, ...holder }) => [key, holder]));
}

async function loadStoredFields(
  transaction: Transaction,
  rows: CsvRow[],
): Promise<Map<string, ImportedFields>> {
  const storedRows = await transaction
    .select({
      key: credentials.normalizedNumber,
      customerId: credentials.customerId,
      number: credentials.number,
      productCode: credentials.productCode,
      kind: credentials.kind,
      type: credentials.type,
      speciesCodes: credentials.speciesCodes,
      reportDue: credentials.reportDue,
      surcharge: credentials.surcharge,
      isPaper: credentials.isPaper,
      validFrom: credentials.validFrom,
      validTo: credentials.validTo,
      issueDate: credentials.issueDate,
    })
    .from(credentials)
    .where(matchAny(credentials.normalizedNumber, rows.map(getRowKey)));
  return new Map(storedRows.map(({ key, ...fields }) => [key, fields]));
}

function getHolder(row: CsvRow, holdersByKey: Map<string, Holder>): Holder {
  const holder = holdersByKey.get(getIdentifier(row, 'customer_number'));
  if (holder) return holder;
  const cause = `no customer has the number "${row.getText('customer_number')}"`;
  throw row.createError(
    'customer_number',
    `${cause}; import customers first, and keep leading zeros`,
  );
}

/** Returns null for a drawing permit, whose paper tag the app does not replace. */
function findProduct(row: CsvRow, productsByCode: Map<string, ProductRow>): ProductRow | null {
  const code = row.getText('product_code');
  const product = productsByCode.get(code.toUpperCase());
  if (product) return product;
  if (DRAWING_PERMIT_CODE.test(normalizeIdentifier(code))) return null;
  throw row.createError('product_code', `"${code}" is not in the catalogue`);
}

function parseValidityPeriod(row: CsvRow, product: ProductRow): ValidityPeriod {
  const validFrom = row.getDate('valid_from');
  if (product.term.type === 'permanent') {
    if (row.isBlank('valid_to')) return { validFrom, validTo: null };
    throw row.createError('valid_to', `${product.code} is permanent, so the cell must be empty`);
  }
  if (row.isBlank('valid_to')) {
    throw row.createError('valid_to', `the cell is empty, but ${product.code} is not permanent`);
  }
  const validTo = row.getDate('valid_to');
  if (validTo < validFrom) {
    throw row.createError('valid_to', `${validTo} is before valid_from, ${validFrom}`);
  }
  return { validFrom, validTo };
}

/** A file without the column keeps the stored value. */
function parseIsPaper(row: CsvRow, stored: ImportedFields | undefined): boolean {
  if (!row.hasColumn('paper')) return stored?.isPaper ?? false;
  return !row.isBlank('paper') && row.getBoolean('paper');
}

function hasSameSignedFields(stored: ImportedFields | undefined, fields: ImportedFields): boolean {
  const { isPaper, reportDue, surcharge } = fields;
  return isDeepStrictEqual({ ...stored, isPaper, reportDue, surcharge }, fields);
}

function parseFields(
  row: CsvRow,
  product: ProductRow,
  holder: Holder,
  stored: ImportedFields | undefined,
): ImportedFields {
  // A credential keeps the product details that it was issued with.
  const { kind, type, speciesCodes } =
    stored?.productCode === product.code ? stored : { ...product, type: product.name };
  const period = parseValidityPeriod(row, product);
  const isSameIssue = stored?.productCode === product.code && stored.validFrom === period.validFrom;
  const sameIssue = isSameIssue ? stored : undefined;
  return {
    customerId: holder.id,
    number: row.parseCell('number', identifierSchema),
    productCode: product.code,
    kind,
    type,
    speciesCodes,
    reportDue: sameIssue?.reportDue ?? resolveReportDue(product.reportDue, period.validFrom),
    surcharge: sameIssue?.surcharge ?? product.surcharge,
    isPaper: parseIsPaper(row, stored),
    ...period,
    issueDate: row.getDate('issue_date'),
  };
}

async function saveChanges(
  transaction: Transaction,
  signer: Signer,
  changes: CredentialChange[],
): Promise<void> {
  const signedRows = await Promise.all(
    changes.map(({ fields, holder }) =>
      buildCredential({ ...fields, signature: null }, holder, signer),
    ),
  );
  const keys = signedRows.map((row) => row.normalizedNumber);
  // Status and serial are read under a row lock, so a concurrent harvest or revocation is kept.
  // Unchanged rows are never locked, and can take harvests throughout the import.
  const replacedRows = await transaction
    .select()
    .from(credentials)
    .where(matchAny(credentials.normalizedNumber, keys))
    .for('update');
  const replacedByKey = new Map(replacedRows.map((row) => [row.normalizedNumber, row]));

  const withdrawnRows: CredentialRow[] = [];
  const rows = signedRows.map((row, index): CredentialRow => {
    const replaced = replacedByKey.get(row.normalizedNumber);
    if (!replaced) return row;
    if (changes[index]?.keepsCode) {
      return {
        ...replaced,
        isPaper: row.isPaper,
        reportDue: row.reportDue,
        surcharge: row.surcharge,
      };
    }
    withdrawnRows.push(replaced);
    const { id, status, barsProduct, validations, acceptedReport } = replaced;
    const signature = replaced.customerId === row.customerId ? replaced.signature : null;
    return { ...row, id, status, barsProduct, validations, acceptedReport, signature };
  });
  await withdrawSerials(transaction, withdrawnRows);
  await upsertRows(transaction, credentials, credentials.id, rows);
}

export const credentialsImporter: Importer = {
  kind: 'credentials',
  description: 'licences, tags and permits issued elsewhere (CSV); adds or updates',
  importFiles: async ({ transaction, filePaths, getSigner, reportProgress }) => {
    const summary = createSummary();
    const assertUnique = await createDuplicateCheck(transaction, 'number', getRowKey);
    const productRows = await transaction.select().from(products);
    const productsByCode = new Map(productRows.map((product) => [product.code, product]));
    let drawingPermitCount = 0;

    for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
      const holdersByKey = await loadHolders(transaction, rows);
      const storedByKey = await loadStoredFields(transaction, rows);

      const importedRows: CsvRow[] = [];
      const changes: CredentialChange[] = [];
      for (const row of rows) {
        const product = findProduct(row, productsByCode);
        if (product === null) {
          drawingPermitCount += 1;
          continue;
        }
        importedRows.push(row);
        const holder = getHolder(row, holdersByKey);
        const stored = storedByKey.get(getRowKey(row));
        const fields = parseFields(row, product, holder, stored);
        if (countChange(summary, stored, fields)) {
          changes.push({ fields, holder, keepsCode: hasSameSignedFields(stored, fields) });
        }
      }
      await assertUnique(importedRows);
      if (changes.length > 0) await saveChanges(transaction, await getSigner(), changes);
    }

    if (drawingPermitCount > 0) {
      summary.notes.push(`${formatCount(drawingPermitCount, 'drawing permit')} skipped.`);
    }
    return summary;
  },
};
