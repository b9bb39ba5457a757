import { expect, test } from 'vitest';

import { canRenew, type RenewableCredential } from './renewal';

const LICENCE: RenewableCredential = {
  customerId: 'ada',
  code: 'RES-FISH',
  kind: 'fishing',
  speciesCodes: ['burbot'],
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

test.for([
  ['2027-12-17', true],
  ['2027-12-18', false],
  ['2027-12-31', false],
] as const)('a licence from %s to the year’s end can be renewed: %s', ([validFrom, expected]) => {
  expect(canRenew({ ...LICENCE, validFrom }, [], '2027-12-20')).toBe(expected);
});

const HUNTING = { code: 'RES-HUNT', kind: 'hunting', speciesCodes: ['moose'] };
const COMBINATION = { code: 'RES-HUNT-FISH', kind: 'combo', speciesCodes: ['moose', 'burbot'] };
const CREW = { code: 'RES-CREW', kind: 'crewmember', speciesCodes: [] };

test.for([
  ['a combination covers its part', {}, [COMBINATION], false],
  ['a permanent licence covers an annual one', {}, [{ ...COMBINATION, validTo: null }], false],
  ['both parts cover a combination', COMBINATION, [{}, HUNTING], false],
  ['one part does not cover a combination', COMBINATION, [HUNTING], true],
  ['a week does not cover the year', {}, [{ code: 'FISH-7', validTo: '2028-01-07' }], true],
  ['a permit does not cover a licence', {}, [{ code: 'PU-CHITINA', kind: 'puPermit' }], true],
  ['a fishing licence does not cover a crewmember', CREW, [{}], true],
  ['one crewmember licence covers another', { ...CREW, code: 'RES-CREW-CHILD' }, [CREW], false],
])('for next year, %s', ([, product, nextYearProducts, expected]) => {
  const credentials = nextYearProducts.map((changes) => ({ ...RENEWAL, ...changes }));
  expect(canRenew({ ...LICENCE, ...product }, credentials, '2027-12-20')).toBe(expected);
});
