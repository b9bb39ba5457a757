import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateTotal, formatPrice, parsePrice } from './price';

const prices = fc.integer({ min: 1, max: 99_999_999 });

test.for([
  ['20', 2000],
  ['0.5', 50],
  ['19.99', 1999],
  ['20,50', 2050],
  ['1,000', 100_000],
  ['$ 1,300.00', 130_000],
  ['45 USD', 4500],
  ['FREE', 0],
] as const)('parsePrice reads "%s" as %d cents', ([text, expected]) => {
  expect(parsePrice(text)).toBe(expected);
});

test.for(['', '-5', '1.000', '0,500', '1e3', '€20', 'twenty'])(
  'parsePrice rejects "%s"',
  (text) => {
    expect(parsePrice(text)).toBeNull();
  },
);

test('parsePrice reverses formatPrice', () => {
  fc.assert(fc.property(prices, (price) => parsePrice(formatPrice(price)) === price));
});

test('formatPrice agrees with Intl, apart from zero cents', () => {
  const formatter = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
  fc.assert(
    fc.property(prices, (price) => {
      expect(formatPrice(price)).toBe(formatter.format(price / 100).replace('.00', ''));
    }),
  );
});

test('a total has no rounding error', () => {
  expect(formatPrice(calculateTotal([{ price: 10 }, { price: 20 }]))).toBe('$0.30');
});
