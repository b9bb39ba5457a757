import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildCartItem } from '@/test/support/storeFixtures';

import { listKeptItems, reviewCart } from './cart';
import type { EligibilityContext } from './eligibility';
import { convertItemToHolding } from './holdings';
import { createCartItem, type CartItem } from './order';
import {
  checkNewItem,
  findAdvice,
  suggestCheaperProduct,
  suggestStamp,
  suggestStartDate,
} from './suggestions';

const TODAY = '2027-01-09';
const NEXT_WEEK = '2027-01-16';

function buildLicence(dayCount: number, startDate: string | null = null) {
  const term = { type: 'days', dayCount } as const;
  return buildCartItem(`${dayCount}-day licence`, { privileges: ['fishing'], term, startDate });
}

function buildStamp(dayCount: number, startDate: string | null = null) {
  return buildCartItem(`${dayCount}-day stamp`, {
    privileges: ['kingSalmon'],
    requiredPrivilege: 'fishing',
    term: { type: 'days', dayCount },
    startDate,
  });
}

const FISHING = buildCartItem('fishing', { privileges: ['fishing'] });
const HUNTING = buildCartItem('hunting', { privileges: ['bigGame'], price: 4500 });
const COMBO = buildCartItem('combo', { privileges: ['bigGame', 'fishing'], price: 6000 });
const TRAPPING = buildCartItem('trapping', {
  privileges: ['trapping'],
  term: { type: 'trappingYear' },
});
const HUNTING_TRAPPING = buildCartItem('hunting and trapping', {
  privileges: ['bigGame', 'trapping'],
  price: 6500,
});
const TICKET = buildCartItem('ticket', { price: 0, requiredPrivilege: 'bigGame', limit: 1 });
const SENIOR = buildCartItem('senior', {
  price: 0,
  privileges: COMBO.privileges,
  term: { type: 'permanent' },
  permanentType: 'senior',
  minAge: 60,
});
const ANNUAL_PRODUCTS = [FISHING, HUNTING, COMBO, TRAPPING, HUNTING_TRAPPING, TICKET];
const SHORT_PRODUCTS = [1, 3, 7, 14].flatMap((count) => [buildLicence(count), buildStamp(count)]);

function buildContext(heldItems: CartItem[] = [], overrides: Partial<EligibilityContext> = {}) {
  return {
    residency: 'resident' as const,
    dob: '1985-04-23',
    holdings: heldItems.map((item) => ({
      ...convertItemToHolding(item, TODAY),
      credentialId: item.id,
    })),
    productsOnSale: [...ANNUAL_PRODUCTS, ...SHORT_PRODUCTS, SENIOR],
    today: TODAY,
    ...overrides,
  };
}

describe('a stamp', () => {
  test('starts with the licence in the cart, although one is held for today', () => {
    const context = buildContext([buildLicence(1, TODAY)]);
    expect(suggestStartDate(buildStamp(1), [buildLicence(3, NEXT_WEEK)], context)).toBe(NEXT_WEEK);
  });

  test('starts with the first held licence that is long enough', () => {
    const context = buildContext([buildLicence(1, TODAY), buildLicence(3, NEXT_WEEK)]);
    expect(suggestStartDate(buildStamp(3), [], context)).toBe(NEXT_WEEK);
  });

  test('starts today if its licence has begun', () => {
    const context = buildContext([FISHING], { today: NEXT_WEEK });
    expect(suggestStartDate(buildStamp(3), [], context)).toBe(NEXT_WEEK);
  });

  test('is refused if it outlasts its licence', () => {
    const refusal = checkNewItem(buildStamp(14, TODAY), [buildLicence(1, TODAY)], buildContext());
    expect(refusal?.message).toContain('covers only some of these days');
  });

  test('may span two licences in a row', () => {
    const context = buildContext([buildLicence(7, TODAY), buildLicence(7, NEXT_WEEK)]);
    expect(checkNewItem(buildStamp(14, TODAY), [], context)).toBeNull();
  });

  test('moves, with a notice, to the licence that replaced its own', () => {
    const [line] = reviewCart([buildStamp(3, TODAY), buildLicence(3, NEXT_WEEK)], buildContext());
    expect(line).toMatchObject({
      item: { startDate: NEXT_WEEK },
      changes: ['The start date has moved from Jan 9, 2027 to Jan 16, 2027.'],
      refusal: null,
    });
  });

  test('of the same length is offered with a licence', () => {
    const cart = [buildLicence(3, NEXT_WEEK)];
    expect(suggestStamp(cart, cart, buildContext())?.id).toBe('3-day stamp');
  });

  test('is not offered once it is in the cart', () => {
    const cart = [buildLicence(3, NEXT_WEEK), buildStamp(3, NEXT_WEEK)];
    expect(suggestStamp(cart, cart, buildContext())).toBeUndefined();
  });
});

describe('with a licence held for 15 to 21 January', () => {
  const context = buildContext([buildLicence(7, '2027-01-15')]);

  test('one for 14 to 20 January is refused', () => {
    expect(checkNewItem(buildLicence(7, '2027-01-14'), [], context)).toMatchObject({
      field: 'startDate',
      message: expect.stringContaining('Jan 15 – Jan 21, 2027'),
    });
  });

  test('a longer one around it gets a warning', () => {
    expect(findAdvice(buildLicence(14, '2027-01-12'), [], context)?.code).toBe('overlap');
  });

  test('its form opens on the dates that are held', () => {
    expect(suggestStartDate(buildLicence(7), [], context)).toBe('2027-01-15');
  });
});

describe('a combination', () => {
  test('is accepted with one of its parts in the cart', () => {
    expect(checkNewItem(COMBO, [FISHING], buildContext())).toBeNull();
  });

  test('replaces only its parts in the cart', () => {
    expect(listKeptItems(COMBO, [FISHING, TRAPPING, TICKET], TODAY)).toEqual([TRAPPING, TICKET]);
  });

  test('is suggested when its parts in the cart cost more', () => {
    expect(suggestCheaperProduct([FISHING, HUNTING], buildContext())?.message).toBe(
      '“combo” covers the same for $5 less.',
    );
  });

  test.for([
    [6000, 'partly_covered'],
    [4000, undefined],
  ] as const)('for %i cents, whose missing part costs 4500, gets %s', ([price, expected]) => {
    expect(checkNewItem({ ...COMBO, price }, [], buildContext([FISHING]))?.code).toBe(expected);
  });
});

test('items that were each accepted into a cart are all accepted at checkout', () => {
  const items = fc
    .tuple(
      fc.constantFrom(...ANNUAL_PRODUCTS, ...SHORT_PRODUCTS),
      fc.constantFrom(TODAY, '2027-01-11', NEXT_WEEK),
    )
    .map(([product, startDate]) => createCartItem(product, startDate));
  const context = buildContext();
  const addItem = (cart: CartItem[], item: CartItem) =>
    checkNewItem(item, cart, context) ? cart : [...listKeptItems(item, cart, TODAY), item];

  fc.assert(
    fc.property(fc.array(items, { maxLength: 8 }), (choices) => {
      const lines = reviewCart(choices.reduce(addItem, []), context);
      expect(lines.filter(({ refusal, changes }) => refusal || changes.length > 0)).toEqual([]);
    }),
    { examples: [[[HUNTING_TRAPPING, TRAPPING]]] },
  );
});

describe('a senior', () => {
  const senior = { dob: '1954-02-17' };

  test('with a card on record is refused a paid licence until the free one is claimed', () => {
    const context = buildContext([], { ...senior, permanentType: 'senior' });
    expect(checkNewItem(FISHING, [], context)?.productId).toBe('senior');
  });

  test('without a card may pay', () => {
    expect(checkNewItem(FISHING, [], buildContext([], senior))).toBeNull();
  });

  test.for([FISHING, TICKET])('who chooses $name is pointed to the free licence', (item) => {
    expect(findAdvice(item, [], buildContext([], senior))?.productId).toBe('senior');
  });
});

describe('a cart gives notice', () => {
  test('of a new price', () => {
    const [line] = reviewCart([{ ...FISHING, price: 1500 }], buildContext());
    expect(line.changes).toEqual(['The price has changed from $15 to $20.']);
  });

  test('of a start date that has passed', () => {
    const [line] = reviewCart([buildLicence(7, '2027-01-08')], buildContext());
    expect(line.changes).toEqual(['The start date has moved from Jan 8, 2027 to Jan 9, 2027.']);
  });

  test('of a new year', () => {
    const [line] = reviewCart([{ ...FISHING, year: 2026 }], buildContext());
    expect(line.changes).toEqual(['The year has changed from 2026 to 2027.']);
  });

  test('of a withdrawn product', () => {
    const [line] = reviewCart([FISHING], buildContext([], { productsOnSale: [] }));
    expect(line.refusal?.code).toBe('not_on_sale');
  });
});

describe('next year’s licence', () => {
  test.for([
    ['2027-10-31', '2028-01-01', 'invalid_start_date'],
    ['2027-11-01', '2028-01-01', undefined],
    ['2027-11-01', '2029-01-01', 'invalid_start_date'],
  ] as const)('chosen on %s from %s gets %s', ([today, startDate, expected]) => {
    const context = buildContext([FISHING], { today });
    expect(checkNewItem(createCartItem(FISHING, startDate), [], context)?.code).toBe(expected);
  });

  test('is suggested to the holder of this year’s', () => {
    const context = buildContext([FISHING], { today: '2027-12-20' });
    expect(suggestStartDate(FISHING, [], context)).toBe('2028-01-01');
  });
});
