import { expect, test } from 'vitest';

import { getSpanChip } from './finderText';

function createMoment(localTime: string) {
  return { date: `2026-${localTime.slice(0, 5)}`, instant: new Date(`2026-${localTime}-08:00`) };
}

test.each([
  ['09-05T00:00', '09-16T00:00', 'Open Sep 5 – Sep 15'],
  ['09-01T09:30', '09-02T00:00', 'Open today'],
  ['09-01T09:30', '09-10T12:00', 'Open today – Sep 10, 12:00 PM AKDT'],
  ['09-05T18:00', '09-07T00:00', 'Open Sep 5, 6:00 PM AKDT – Sep 6'],
])('a span from %s to %s reads "%s"', (start, end, expectedLabel) => {
  const span = { status: { kind: 'open' }, start: createMoment(start), end: createMoment(end) };
  expect(getSpanChip(span, createMoment('09-01T09:30')).label).toBe(expectedLabel);
});
