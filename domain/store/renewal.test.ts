import { expect, test } from 'vitest';

import { canRenew, type RenewableCredential } from './renewal';

const LICENCE: RenewableCredential = {
  customerId: 'ada',
  code: 'RES-FISH',
  kind: 'fishing',
  validFrom: '2027-03-01',
  validTo: '2027-12-31',
  status: 'active',
};
const RENEWAL = { ...LICENCE, validFrom: '2028-01-01', validTo: '2028-12-31' };

test.for([
  ['2027-10-31', false],
  ['2027-11-01', true],
  ['2027-12-31', true],
  ['2028-11-01', false],
] as const)('on %s, a 2027 licence can be renewed: %s', ([today, expected]) => {
  expect(canRenew(LICENCE, [LICENCE], today)).toBe(expected);
});

test.for<Partial<RenewableCredential>>([
  { status: 'revoked' },
  { kind: 'lockingTag' },
  { validTo: null },
  { validTo: '2027-12-24' },
])('a credential with %o cannot be renewed', (changes) => {
  expect(canRenew({ ...LICENCE, ...changes }, [], '2027-12-20')).toBe(false);
});

test.for([
  ['ada', false],
  ['finn', true],
] as const)('when %s holds next year’s licence, Ada can renew: %s', ([customerId, expected]) => {
  expect(canRenew(LICENCE, [{ ...RENEWAL, customerId }], '2027-12-20')).toBe(expected);
});
