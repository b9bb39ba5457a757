import { upsertRows } from '../database/bulk';
import { createDuplicateCheck } from '../imports/duplicateCheck';
import type { Importer } from '../imports/importer';
import { readCsvRows, type CsvLayout } from '../imports/readCsv';
import { countChange, createSummary } from '../imports/summary';
import { parseProduct, parseProductCode } from './parseProduct';
import { products, type ProductRow } from './tables';

const LAYOUT: CsvLayout = {
  requiredColumns: ['code', 'name', 'kind', 'price', 'term', 'species', 'residency'],
  optionalColumns: [
    'surcharge',
    'residency_years',
    'min_age',
    'max_age',
    'permanent_type',
    'privileges',
    'requires',
    'limit',
    'report_due',
    'on_sale',
    'notes',
    'source',
  ],
  dateColumns: ['report_due'],
  aliases: { product_code: 'code', species_allowed: 'species', who_may_buy: 'residency' },
};

export const catalogueImporter: Importer = {
  kind: 'catalogue',
  description: 'products and their fees (CSV); adds or updates',
  importFiles: async ({ transaction, filePaths }) => {
    const summary = createSummary();
    const assertUnique = await createDuplicateCheck(transaction, 'code');
    const storedRows = await transaction.select().from(products);
    const storedByCode = new Map(storedRows.map((stored) => [stored.code, stored]));

    const rows = await readCsvRows(filePaths, LAYOUT);
    await assertUnique(new Map(rows.map((row) => [row, parseProductCode(row)])));

    const changedProducts: ProductRow[] = [];
    for (const row of rows) {
      row.assertNoLostLetters('name');
      const stored = storedByCode.get(parseProductCode(row));
      const product = parseProduct(row, stored, storedRows.length + summary.added);
      if (countChange(summary, stored, product)) changedProducts.push(product);
    }
    await upsertRows(transaction, products, products.code, changedProducts);
    return summary;
  },
};
