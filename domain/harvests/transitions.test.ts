import { expect, test } from 'vitest';

import { buildHarvest } from '@/test/support/harvestFixtures';

import { canResendRejected } from './transitions';

const WALLET = {
  people: [{ customerId: 'parent' }, { customerId: 'child' }],
  credentials: [{ id: 'ticket', customerId: 'child' }],
};
const REJECTED_HARVEST = buildHarvest({
  state: 'rejected',
  errorCode: 'unknown_credential',
  customerId: 'child',
  credentialId: 'ticket',
});

test('a report is resent once the wallet has its customer and ticket', () => {
  expect(canResendRejected(REJECTED_HARVEST, WALLET)).toBe(true);
});

test.each([
  ['it broke a rule', { errorCode: 'harvest_rejected' }],
  ['its ticket belongs to another carried person', { customerId: 'parent' }],
  ['its locking tag is still missing', { lockingTagId: 'tag' }],
  ['its customer is still not carried', { customerId: 'spouse', credentialId: null }],
])('a rejected report is not resent if %s', (_reason, overrides) => {
  expect(canResendRejected({ ...REJECTED_HARVEST, ...overrides }, WALLET)).toBe(false);
});
