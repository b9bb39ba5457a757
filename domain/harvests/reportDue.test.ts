import { expect, test } from 'vitest';

import { getReportDueDate, resolveReportDue } from './reportDue';

test.each([
  ['2026-05-01', '2026-08-15'],
  ['2026-08-15', '2026-08-15'],
  ['2026-08-16', '2027-08-15'],
])('a credential from %s with a yearly deadline of Aug 15 is due on %s', (validFrom, date) => {
  const rule = { type: 'annual', month: 8, day: 15 } as const;
  expect(resolveReportDue(rule, validFrom)).toEqual({ type: 'date', date });
});

test('last year’s deadline is not copied to a new credential', () => {
  expect(resolveReportDue({ type: 'date', date: '2025-08-15' }, '2026-05-01')).toBeNull();
});

test('a deadline in days runs from the kill', () => {
  const due = { type: 'daysAfterKill', dayCount: 15 } as const;

  expect(getReportDueDate(due, '2026-09-20')).toBe('2026-10-05');
  expect(getReportDueDate(due, null)).toBeNull();
});
