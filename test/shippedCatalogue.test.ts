import { productsResponseSchema } from '@ptarmigan/domain/store/product';
import * as v from 'valibot';
import { expect } from 'vitest';

import { test } from './support/storeTest';

test.for(['nonresident', 'alien'] as const)(
  'a tag for the residency "%s" covers exactly the species whose tags cost no more',
  async (residency, { backend }) => {
    const response = await backend.sendRequest('GET', '/products');
    const tags = v
      .parse(productsResponseSchema, response.json())
      .products.filter(
        ({ kind, residencies }) => kind === 'lockingTag' && residencies.includes(residency),
      );

    expect(tags).toHaveLength(12);
    for (const tag of tags) {
      const expectedCodes = tags
        .filter(({ price }) => price <= tag.price)
        .map(({ speciesCodes }) => speciesCodes[0]);
      expect(new Set(tag.speciesCodes)).toEqual(new Set(expectedCodes));
    }
  },
);
