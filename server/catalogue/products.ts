import { getYear, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import type { Product } from '@ptarmigan/domain/store/product';
import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../database/connection';
import { products, type ProductRow } from './tables';

function serializeProduct(row: ProductRow, today: CalendarDate): Product {
  const { code, sortIndex, isOnSale, ...fields } = row;
  return {
    ...fields,
    id: code,
    currency: 'USD',
    year: row.term.type === 'regulatoryYear' ? getRegulatoryYear(today) : getYear(today),
    zeroCostEligible: row.price === 0,
  };
}

export async function listProductsOnSale(
  db: QueryExecutor,
  today: CalendarDate,
): Promise<Product[]> {
  const rows = await db
    .select()
    .from(products)
    .where(eq(products.isOnSale, true))
    .orderBy(products.sortIndex);
  return rows.map((row) => serializeProduct(row, today));
}
