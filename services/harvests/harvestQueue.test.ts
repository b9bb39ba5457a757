import { expect, test, vi } from 'vitest';

import { buildHarvest, buildValidation } from '@/test/support/harvestFixtures';

import { ApiError, NetworkError } from '../api/errors';
import { listPendingRecords, sendRecords } from './harvestQueue';

test('pending harvests and validations are listed oldest first', () => {
  const localHarvests = [
    buildHarvest({ id: 'newer', state: 'pending', updatedAt: '2026-09-02T00:00:00.000Z' }),
    buildHarvest({ id: 'draft', state: 'draft' }),
    buildHarvest({ id: 'older', state: 'pending', updatedAt: '2026-09-01T00:00:00.000Z' }),
  ];
  const validations = [buildValidation({ id: 'between', validatedAt: '2026-09-01T12:00:00.000Z' })];

  const records = listPendingRecords({ localHarvests, validations });

  expect(records.map(({ id }) => id)).toEqual(['older', 'between', 'newer']);
});

test('a failed record does not block the rest', async () => {
  const sendRecord = vi.fn().mockRejectedValueOnce(new NetworkError('timeout'));
  expect(await sendRecords(['first', 'second'], sendRecord)).toMatchObject({ reason: 'timeout' });
  expect(sendRecord.mock.calls).toEqual([['first'], ['second']]);
});

test.for([
  ['a 401', new ApiError(401, 'sign_in_required', 'Sign in.')],
  ['Retry-After', new ApiError(429, 'rate_limited', 'Wait.', {}, 100)],
] as const)('%s ends the attempt', async ([, error]) => {
  const sendRecord = vi.fn().mockRejectedValue(error);
  await sendRecords(['first', 'second'], sendRecord);
  expect(sendRecord).toHaveBeenCalledOnce();
});
