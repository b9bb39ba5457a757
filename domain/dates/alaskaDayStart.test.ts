import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAlaskaDayStart } from './alaskaDayStart';
import { getAlaskaDate } from './alaskaTime';
import { addDays } from './calendarDate';

const CLOCK_CHANGE_DATES = ['2026-11-01', '2026-11-02', '2027-03-14', '2027-03-15'];

test('a day starts at its first millisecond in Alaska', () => {
  const dateArbitrary = fc.nat(3650).map((dayCount) => addDays('2025-01-01', dayCount));
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const start = getAlaskaDayStart(date);
      expect(getAlaskaDate(start)).toBe(date);
      expect(getAlaskaDate(new Date(start.getTime() - 1))).toBe(addDays(date, -1));
    }),
    { examples: CLOCK_CHANGE_DATES.map((date) => [date]) },
  );
});
