import { describe, expect, test } from 'vitest';

import {
  isFulfilmentOverdue,
  isOrderOpen,
  isTransitionAllowed,
  ORDER_STATUSES,
} from './orderStatus';

const ALLOWED_TRANSITIONS = [
  'created to awaiting_payment',
  'awaiting_payment to paid',
  'awaiting_payment to failed',
  'awaiting_payment to cancelled',
  'paid to fulfilled',
];

describe.for(ORDER_STATUSES)('an order with a price whose status is %s', (status) => {
  const transitions = ORDER_STATUSES.map((nextStatus) => ({
    nextStatus,
    isAllowed: ALLOWED_TRANSITIONS.includes(`${status} to ${nextStatus}`),
  }));

  test.for(transitions)('may become $nextStatus: $isAllowed', ({ nextStatus, isAllowed }) => {
    expect(isTransitionAllowed({ status, total: 2000 }, nextStatus)).toBe(isAllowed);
  });

  test('is open exactly if it has a next status', () => {
    expect(isOrderOpen({ status })).toBe(transitions.some(({ isAllowed }) => isAllowed));
  });
});

test('a free order goes from created only to fulfilled', () => {
  const nextStatuses = ORDER_STATUSES.filter((nextStatus) =>
    isTransitionAllowed({ status: 'created', total: 0 }, nextStatus),
  );
  expect(nextStatuses).toEqual(['fulfilled']);
});

test.for([
  ['paid', '20:09:59', false],
  ['paid', '20:10:00', true],
  ['fulfilled', '20:10:00', false],
] as const)('a %s order, paid at 20:00, is overdue at %s: %s', ([status, time, expected]) => {
  const order = { status, paidAt: '2027-07-10T20:00:00.000Z' };
  expect(isFulfilmentOverdue(order, Date.parse(`2027-07-10T${time}Z`))).toBe(expected);
});
