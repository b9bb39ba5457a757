import type { CartItem } from '@ptarmigan/domain/store/order';

export function buildCartItem(id: string, overrides: Partial<CartItem>): CartItem {
  return {
    id,
    name: id,
    kind: 'combo',
    price: 2000,
    currency: 'USD',
    year: 2027,
    requiresResidencyYears: null,
    zeroCostEligible: false,
    term: { type: 'calendarYear' },
    speciesCodes: [],
    residencies: ['resident', 'nonresident', 'alien'],
    minAge: null,
    maxAge: null,
    permanentType: null,
    privileges: [],
    requiredPrivilege: null,
    limit: null,
    notes: null,
    source: null,
    startDate: null,
    ...overrides,
  };
}
