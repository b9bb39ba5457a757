import { expect, test } from 'vitest';

import { buildCredential, buildHarvest, buildValidation } from '@/test/support/harvestFixtures';

import { addCredentialUse, canReportNoHarvest, canValidate, takesReport } from './credentialUse';
import type { Harvest } from './harvest';
import type { Validation } from './validation';

const TODAY = '2026-09-10';
const TICKET = buildCredential('ticket', 'harvestTicket', ['moose']);

function addHarvest(overrides: Partial<Harvest>, credential = TICKET) {
  const harvest = buildHarvest({ credentialId: credential.id, date: TODAY, ...overrides });
  return addCredentialUse(credential, { harvests: [harvest], validations: [] });
}

function addValidation(overrides: Partial<Validation>, credential = TICKET) {
  const validation = buildValidation({ credentialId: credential.id, date: TODAY, ...overrides });
  return addCredentialUse(credential, { harvests: [], validations: [validation] });
}

test('an unsent validation spends a ticket, which stays active', () => {
  expect(addValidation({})).toMatchObject({
    status: 'active',
    isSpent: true,
    validation: { date: TODAY, isSent: false },
  });
});

test('a validated ticket takes the report of its kill, and nothing else', () => {
  const ticket = addValidation({});

  expect(takesReport(ticket)).toBe(true);
  expect(canValidate(ticket, TODAY)).toBe(false);
  expect(canReportNoHarvest(ticket, TODAY)).toBe(false);
});

test('the earliest of two phones’ validations is shown', () => {
  const validations = [
    buildValidation({ date: '2026-09-12', validatedAt: '2026-09-12T20:00:00.000Z' }),
  ];
  const ticket = addValidation(
    { validatedAt: '2026-09-10T20:00:00.000Z' },
    { ...TICKET, validations },
  );
  expect(ticket.validation?.date).toBe(TODAY);
});

test.each([
  { state: 'rejected' },
  { state: 'submitted', disposition: 'voided' },
  { state: 'submitted', disposition: 'review' },
] as const)('a record with %j spends nothing', (overrides) => {
  expect(addValidation(overrides).isSpent).toBe(false);
  expect(addHarvest(overrides).isSpent).toBe(false);
});

test('a draft spends nothing', () => {
  expect(addHarvest({ state: 'draft' }).isSpent).toBe(false);
});

test('a pending report without a validation stands for one', () => {
  expect(addHarvest({ state: 'pending' })).toMatchObject({
    status: 'active',
    validation: { date: TODAY },
    report: { outcome: 'harvested', isSent: false },
  });
});

test('an accepted report makes the ticket used before the wallet knows', () => {
  expect(addHarvest({ state: 'submitted' }).status).toBe('used');
});

test('"Took nothing" spends a ticket without validating it', () => {
  const ticket = addHarvest({ state: 'pending', outcome: 'took_nothing' });
  expect(ticket).toMatchObject({ isSpent: true, validation: null });
});

test('a personal use permit is reported without being spent', () => {
  const permit = addHarvest(
    { state: 'submitted' },
    buildCredential('permit', 'puPermit', ['flounder']),
  );
  expect(permit).toMatchObject({ status: 'active', isSpent: false, report: { isSent: true } });
});

test.each([
  ['a ticket', TICKET, true],
  ['a locking tag', buildCredential('tag', 'lockingTag', ['moose']), true],
  ['a hunt permit', buildCredential('permit', 'permit', ['moose']), true],
  ['a stamp', buildCredential('stamp', 'permit', []), false],
  ['a licence', buildCredential('licence', 'hunting', ['moose']), false],
  ['a paper ticket', { ...TICKET, isPaper: true }, false],
  ['an expired ticket', { ...TICKET, validTo: '2026-09-09' }, false],
])('whether %s can be validated', (_name, credential, expected) => {
  expect(canValidate(credential, TODAY)).toBe(expected);
});
