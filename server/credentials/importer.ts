import { isDeepStrictEqual } from 'node:util';

import { identifierSchema } from '@ptarmigan/domain/accounts/requests';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { resolveReportDue } from '@ptarmigan/domain/harvests/reportDue';
import type { ValidityPeriod } from '@ptarmigan/domain/store/term';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';

import { products, type ProductRow } from '../catalogue/tables';
import { loadCustomerLookup, type CustomerLookup } from '../customers/customerLookup';
import type { Transaction } from '../database/connection';
import { createNumberLookup, matchNumberKeys } from '../database/numberKey';
import type { CsvRow } from '../imports/csvRow';
import { createDuplicateCheck } from '../imports/duplicateCheck';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { createStagedChanges } from '../imports/stagedChanges';
import { countChange, createSummary } from '../imports/summary';
import { parseRestoreData } from './restoreData';
import {
  saveImportedCredentials,
  type CredentialChange,
  type ImportedFields,
} from './saveImported';
import { loadSigner } from './signingKeys';
import { credentials } from './tables';

const LAYOUT: CsvLayout = {
  requiredColumns: [
    'customer_number',
    'number',
    'product_code',
    'valid_from',
    'valid_to',
    'issue_date',
  ],
  optionalColumns: ['paper', 'restore_data'],
  dateColumns: ['valid_from', 'valid_to', 'issue_date'],
  aliases: { licence_number: 'number', license_number: 'number' },
};

// Drawing hunts have codes such as DM422, or YM541 for a youth drawing.
const DRAWING_PERMIT_CODE = /^([DY][A-Z]\d{3}$|DRAW)/;

/** Returns a function that finds the stored fields of the credential in any of `rows`. */
async function loadCredentialLookup(
  transaction: Transaction,
  rows: CsvRow[],
): Promise<(row: CsvRow, customerId: string) => ImportedFields | undefined> {
  const numbers = rows.map((row) => row.getOptionalText('number') ?? '');
  const storedRows = await transaction
    .select({
      normalizedNumber: credentials.normalizedNumber,
      fields: {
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
      },
    })
    .from(credentials)
    .where(matchNumberKeys(credentials.normalizedNumber, numbers));
  const listMatches = createNumberLookup(storedRows);

  return (row, customerId) => {
    const number = row.getText('number');
    // Two series can differ in their leading zeros alone, so other digits need the same holder.
    const matches = listMatches(number).filter(
      ({ normalizedNumber, fields }) =>
        fields.customerId === customerId || normalizedNumber === normalizeIdentifier(number),
    );
    if (matches.length <= 1) return matches[0]?.fields;
    throw row.createError('number', `"${number}" is ambiguous; write it with its leading zeros`);
  };
}

function getCustomerId(row: CsvRow, findCustomer: CustomerLookup): string {
  const customer = findCustomer(row);
  if (customer) return customer.id;
  const cause = `no customer has the number "${row.getText('customer_number')}"`;
  throw row.createError('customer_number', `${cause}; import customers first`);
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
  customerId: string,
  stored: ImportedFields | undefined,
): ImportedFields {
  // A credential keeps the product details that it was issued with.
  const { kind, type, speciesCodes } =
    stored?.productCode === product.code ? stored : { ...product, type: product.name };
  const period = parseValidityPeriod(row, product);
  const isSameIssue = stored?.productCode === product.code && stored.validFrom === period.validFrom;
  const sameIssue = isSameIssue ? stored : undefined;
  return {
    customerId,
    // The number is signed, so another spelling of it must not withdraw the code.
    number: stored?.number ?? row.parseCell('number', identifierSchema),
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

export const credentialsImporter: Importer = {
  kind: 'credentials',
  description: 'licences, tags and permits issued elsewhere (CSV); adds or updates',
  importFiles: async ({ transaction, filePaths, now, getSigningSecret, reportProgress }) => {
    const summary = createSummary();
    const today = getAlaskaDate(now);
    const assertUnique = await createDuplicateCheck(transaction, 'number');
    const stagedChanges = await createStagedChanges<CredentialChange>(transaction, reportProgress);
    const productRows = await transaction.select().from(products);
    const productsByCode = new Map(productRows.map((product) => [product.code, product]));
    let drawingPermitCount = 0;

    for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
      const findCustomer = await loadCustomerLookup(transaction, rows);
      const findCredential = await loadCredentialLookup(transaction, rows);

      const keysByRow = new Map<CsvRow, string>();
      const changes: CredentialChange[] = [];
      for (const row of rows) {
        const product = findProduct(row, productsByCode);
        if (product === null) {
          drawingPermitCount += 1;
          continue;
        }
        const customerId = getCustomerId(row, findCustomer);
        const stored = findCredential(row, customerId);
        const fields = parseFields(row, product, customerId, stored);
        keysByRow.set(row, normalizeIdentifier(fields.number));
        if (!countChange(summary, stored, fields)) continue;

        const keepsCode = hasSameSignedFields(stored, fields);
        if (stored && !keepsCode && (stored.validTo ?? today) >= today) summary.withdrawn += 1;
        const restoreData = stored ? undefined : parseRestoreData(row, fields.number);
        changes.push({ fields, keepsCode, restoreData });
      }
      await assertUnique(keysByRow);
      await stagedChanges.addChanges(changes);
    }

    if (drawingPermitCount > 0) {
      summary.notes.push(`${formatCount(drawingPermitCount, 'drawing permit')} skipped.`);
    }
    return {
      ...summary,
      saveChanges: (db) =>
        stagedChanges.saveBatches(db, async (batchTransaction, changes) => {
          const signer = await loadSigner(batchTransaction, getSigningSecret());
          await saveImportedCredentials(batchTransaction, signer, changes);
        }),
    };
  },
};
