import { expect, test, vi } from 'vitest';

import { buildHarvest } from '@/test/support/harvestFixtures';

import { ApiError, NetworkError } from '../api/errors';
import { postHarvest } from './harvestApi';

function postWithStatus(status: number) {
  const sendRequest = vi.fn().mockRejectedValue(new ApiError(status, 'code', 'The reason.'));
  return postHarvest({ sendRequest }, buildHarvest({ state: 'pending' }));
}

test.each([400, 413, 422])('status %i rejects the harvest with the reason', async (status) => {
  expect(await postWithStatus(status)).toMatchObject({ state: 'rejected', error: 'The reason.' });
});

test.each([401, 403, 404, 408, 429, 500, 503])('status %i is not a rejection', async (status) => {
  await expect(postWithStatus(status)).rejects.toThrow(ApiError);
});

test('an acceptance of another harvest is a network failure', async () => {
  const sendRequest = vi.fn().mockResolvedValue(buildHarvest({ state: 'submitted' }));
  await expect(postHarvest({ sendRequest }, buildHarvest())).rejects.toThrow(NetworkError);
});

test('a harvest for a person whom the account never carried is rejected', async () => {
  const sendRequest = vi.fn().mockRejectedValue(new ApiError(403, 'not_carried', 'The reason.'));
  expect(await postHarvest({ sendRequest }, buildHarvest())).toMatchObject({ state: 'rejected' });
});
