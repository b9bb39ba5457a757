import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildCartItem } from '@/test/support/storeFixtures';

import { checkCart, checkItem, type EligibilityContext } from './eligibility';
import { convertItemToHolding, type Holding } from './holdings';
import type { CartItem } from './order';
import { groupProducts } from './storeGroups';

const TODAY = '2027-07-10';

function createTicket(species: string, limit: number) {
  return buildCartItem(species, {
    kind: 'harvestTicket',
    term: { type: 'regulatoryYear' },
    speciesCodes: [species],
    requiredPrivilege: 'bigGame',
    minAge: 10,
    limit,
  });
}

function createWeekLicence(startDate: string | null, overrides: Partial<CartItem> = {}) {
  const term = { type: 'days', dayCount: 7 } as const;
  return buildCartItem('week', { privileges: ['fishing'], term, startDate, ...overrides });
}

const FISHING = buildCartItem('fishing', { privileges: ['fishing'] });
const HUNTING = buildCartItem('hunting', { privileges: ['bigGame', 'smallGame'] });
const SMALL_GAME = buildCartItem('small game', { privileges: ['smallGame'] });
const COMBO = buildCartItem('combo', {
  privileges: ['bigGame', 'smallGame', 'fishing'],
  price: 3000,
});
const HUNTING_TRAPPING = buildCartItem('hunting and trapping', {
  privileges: ['bigGame', 'smallGame', 'trapping'],
});
const STAMP = buildCartItem('stamp', { privileges: ['kingSalmon'], requiredPrivilege: 'fishing' });
const SENIOR = buildCartItem('senior', {
  price: 0,
  residencies: ['resident'],
  privileges: COMBO.privileges,
  term: { type: 'permanent' },
  permanentType: 'senior',
  minAge: 60,
});
const MOOSE = createTicket('moose', 1);
const DEER = createTicket('deer', 3);
const MOOSE_TAG = buildCartItem('moose tag', {
  kind: 'lockingTag',
  speciesCodes: ['moose', 'elk'],
  limit: 1,
});
const PRODUCTS = [
  FISHING,
  HUNTING,
  SMALL_GAME,
  COMBO,
  HUNTING_TRAPPING,
  STAMP,
  SENIOR,
  MOOSE,
  DEER,
];

const CONTEXT: EligibilityContext = {
  residency: 'resident',
  dob: '1985-04-23',
  holdings: [],
  productsOnSale: PRODUCTS,
  today: TODAY,
};

const BARRED = { isRevoked: true, barsProduct: true };

function createHolding(item: CartItem, overrides: Partial<Holding> = {}): Holding {
  return { ...convertItemToHolding(item, TODAY), credentialId: 'credential', ...overrides };
}

function getResult(item: CartItem, overrides: Partial<EligibilityContext> = {}) {
  return checkItem(item, [], { ...CONTEXT, ...overrides })?.code ?? 'eligible';
}

test.for(['nonresident', 'alien'] as const)(
  'a resident product is refused to a %s',
  (residency) => {
    expect(getResult({ ...FISHING, residencies: ['resident'] }, { residency })).toBe(
      'wrong_residency',
    );
  },
);

describe('age', () => {
  test.for([
    ['resident', '2010-01-01', 'not_needed', FISHING],
    ['resident', '2009-12-31', 'eligible', FISHING],
    ['nonresident', '2011-07-17', 'not_needed', createWeekLicence(TODAY)],
    ['nonresident', '2011-07-16', 'eligible', createWeekLicence(TODAY)],
    ['nonresident', '2015-01-01', 'eligible', HUNTING],
    ['resident', '1967-07-10', 'not_needed', STAMP],
    ['resident', '2017-07-11', 'wrong_age', MOOSE],
    ['resident', '2017-07-10', 'eligible', MOOSE],
    ['nonresident', '2017-07-10', 'licence_required', MOOSE],
  ] as const)('a %s born on %s gets %s', ([residency, dob, expected, item]) => {
    expect(getResult(item, { residency, dob })).toBe(expected);
  });

  test('a child product is refused above its maximum age', () => {
    const childLicence = buildCartItem('child', { privileges: ['crew'], maxAge: 10 });
    expect(getResult(childLicence, { dob: '2016-07-11' })).toBe('eligible');
    expect(getResult(childLicence, { dob: '2016-07-10' })).toBe('wrong_age');
  });

  test('a short licence goes by the age on its start date', () => {
    const visitor = { residency: 'nonresident', dob: '2011-08-01' } as const;
    expect(getResult(createWeekLicence('2027-08-01'), visitor)).toBe('eligible');
  });
});

test.for([null, '2027-07-09', '2028-07-10'])('the start date %s is refused', (startDate) => {
  expect(getResult(createWeekLicence(startDate))).toBe('invalid_start_date');
});

describe('the licence that a ticket or stamp needs', () => {
  test('may be a combination licence', () => {
    expect(getResult(MOOSE, { holdings: [createHolding(COMBO)] })).toBe('eligible');
  });

  test('may be in the same cart', () => {
    expect(checkCart([MOOSE, HUNTING], CONTEXT)).toEqual([]);
  });

  test.for<[string, Holding]>([
    ['a fishing licence', createHolding(FISHING)],
    ['a small game licence', createHolding(SMALL_GAME)],
    ['revoked', createHolding(HUNTING, { isRevoked: true })],
    ['expired', createHolding(HUNTING, { validFrom: '2026-01-01', validTo: '2026-12-31' })],
    ['in an unpaid order', convertItemToHolding(HUNTING, TODAY, 'order')],
  ])('may not be %s', ([, holding]) => {
    expect(getResult(MOOSE, { holdings: [holding] })).toBe('licence_required');
  });
});

describe('what the buyer holds', () => {
  test.for([
    { held: FISHING, item: FISHING, expected: 'already_held' },
    { held: COMBO, item: FISHING, expected: 'already_covered' },
    { held: HUNTING, item: SMALL_GAME, expected: 'already_covered' },
    { held: FISHING, item: createWeekLicence(TODAY), expected: 'already_covered' },
    { held: FISHING, item: COMBO, expected: 'partly_covered' },
    { held: FISHING, item: HUNTING, expected: 'eligible' },
    { held: SMALL_GAME, item: HUNTING, expected: 'eligible' },
    { held: HUNTING, item: HUNTING_TRAPPING, expected: 'eligible' },
    { held: createWeekLicence(TODAY), item: FISHING, expected: 'eligible' },
  ])('$held.name makes $item.name $expected', ({ held, item, expected }) => {
    expect(getResult(item, { holdings: [createHolding(held)] })).toBe(expected);
  });

  test('a second short licence can start only after the first has ended', () => {
    const holdings = [createHolding(createWeekLicence(TODAY))];
    expect(getResult(createWeekLicence('2027-07-16'), { holdings })).toBe('already_held');
    expect(getResult(createWeekLicence('2027-07-17'), { holdings })).toBe('eligible');
  });

  test('the limit of a short licence counts by calendar year', () => {
    const holdings = [createHolding(createWeekLicence(TODAY))];
    expect(getResult(createWeekLicence('2027-12-31', { limit: 1 }), { holdings })).toBe(
      'already_held',
    );
    expect(getResult(createWeekLicence('2028-01-01', { limit: 1 }), { holdings })).toBe('eligible');
  });

  test('an annual licence does not block the permanent one', () => {
    expect(getResult(SENIOR, { dob: '1960-01-01', holdings: [createHolding(COMBO)] })).toBe(
      'eligible',
    );
  });

  test.for<[string, string, Partial<Holding>]>([
    ['a revoked ticket', 'revoked', {}],
    ['a revoked ticket with another product code', 'revoked', { productId: 'imported' }],
    ['a refunded ticket', 'eligible', { barsProduct: false }],
    [
      'last season’s revoked ticket',
      'eligible',
      { validFrom: '2026-07-01', validTo: '2027-06-30' },
    ],
    ['a revoked deer ticket', 'eligible', { productId: 'deer', speciesCodes: ['deer'] }],
  ])('%s makes a moose ticket %s', ([, expected, overrides]) => {
    const holdings = [createHolding(HUNTING), createHolding(MOOSE, { ...BARRED, ...overrides })];
    expect(getResult(MOOSE, { holdings })).toBe(expected);
  });

  test('a revoked permanent licence cannot be claimed again', () => {
    const holdings = [createHolding(SENIOR, BARRED)];
    expect(getResult(SENIOR, { dob: '1960-01-01', holdings })).toBe('revoked');
  });

  test('a ticket with another product code counts toward the limit for its species', () => {
    const holdings = [createHolding(HUNTING), createHolding(MOOSE, { productId: 'imported' })];
    expect(getResult(MOOSE, { holdings })).toBe('already_covered');
  });

  test('a used ticket counts toward the limit', () => {
    const holdings = [createHolding(HUNTING), createHolding(MOOSE, { isUsed: true })];
    expect(getResult(MOOSE, { holdings })).toBe('already_held');
  });

  test.for([
    { isUsed: false, expected: 'already_held' },
    { isUsed: true, expected: 'eligible' },
  ])('a tag with isUsed $isUsed makes another one $expected', ({ isUsed, expected }) => {
    const holdings = [createHolding(MOOSE_TAG, { isUsed })];
    expect(getResult(MOOSE_TAG, { holdings })).toBe(expected);
  });

  test('a tag does not block the tag of a cheaper species that it covers', () => {
    const elkTag = { ...MOOSE_TAG, id: 'elk tag', speciesCodes: ['elk'] };
    expect(getResult(elkTag, { holdings: [createHolding(MOOSE_TAG)] })).toBe('eligible');
  });

  test('a ticket of the last regulatory year does not count', () => {
    const lastTicket = createHolding(MOOSE, { validFrom: '2027-01-05', validTo: '2027-06-30' });
    expect(getResult(MOOSE, { holdings: [createHolding(HUNTING), lastTicket] })).toBe('eligible');
  });
});

describe('any cart', () => {
  const carts = fc.array(fc.constantFrom(...PRODUCTS, createWeekLicence(TODAY)), { maxLength: 5 });

  test('gets the same number of refusals in reverse order', () => {
    fc.assert(
      fc.property(carts, (cart) => {
        const reversedCart = [...cart].reverse();
        expect(checkCart(reversedCart, CONTEXT)).toHaveLength(checkCart(cart, CONTEXT).length);
      }),
    );
  });

  test('is refused if it has a licence that the buyer holds', () => {
    const licences = fc.constantFrom(...PRODUCTS.filter(({ privileges }) => privileges.length > 0));
    fc.assert(
      fc.property(licences, carts, (licence, cart) => {
        const context = { ...CONTEXT, holdings: [createHolding(licence)] };
        expect(checkCart([licence, ...cart], context)[0]).toMatchObject({ itemIndex: 0 });
      }),
    );
  });

  test('may bring the tickets held up to their limit and no further', () => {
    fc.assert(
      fc.property(fc.nat(4), fc.integer({ min: 1, max: 4 }), (heldCount, cartCount) => {
        const holdings = [HUNTING, ...Array(heldCount).fill(DEER)].map((item) =>
          createHolding(item),
        );
        const refusals = checkCart(Array(cartCount).fill(DEER), { ...CONTEXT, holdings });
        expect(refusals.length === 0).toBe(heldCount + cartCount <= 3);
      }),
    );
  });
});

describe('the store list', () => {
  function listLicences(dob: string) {
    return groupProducts(PRODUCTS, (product) =>
      checkItem({ ...product, startDate: null }, [], { ...CONTEXT, dob }),
    )[0];
  }

  test('puts the permanent licence first for a senior', () => {
    expect(listLicences('1960-01-01').matchingEntries[0].product).toBe(SENIOR);
  });

  test('separates the products for other ages', () => {
    expect(listLicences('1985-04-23').otherEntries).toMatchObject([{ product: SENIOR }]);
  });
});
