import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { productsResponseSchema } from '@ptarmigan/domain/store/product';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { listProductsOnSale } from './products';

export function registerCatalogueRoutes(
  server: ApiServer,
  { db, clock }: ServerDependencies,
): void {
  server.get(
    '/products',
    { schema: { summary: 'List the products on sale', response: { 200: productsResponseSchema } } },
    async () => ({ products: await listProductsOnSale(db, getAlaskaDate(clock.getTime())) }),
  );
}
