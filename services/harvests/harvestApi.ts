import {
  harvestFieldsSchema,
  harvestPageSchema,
  submittedHarvestSchema,
  type Harvest,
  type HarvestPage,
} from '@ptarmigan/domain/harvests/harvest';
import * as v from 'valibot';

import type { ApiClient } from '../api/apiClient';
import { ApiError, NetworkError } from '../api/errors';

// These concern the session, the account, the route or the load, not the record that was sent.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 404, 408, 429];

function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Resolves to `harvest` as submitted or rejected. Rejects if it has to be sent again. */
export async function postHarvest(api: ApiClient, harvest: Harvest): Promise<Harvest> {
  try {
    const submitted = await api.sendRequest({
      method: 'POST',
      path: '/harvests',
      body: { id: harvest.id, ...v.parse(harvestFieldsSchema, harvest) },
      responseSchema: submittedHarvestSchema,
    });
    if (submitted.id !== harvest.id) {
      throw new NetworkError('invalidResponse');
    }
    return submitted;
  } catch (error) {
    if (!isRejection(error)) throw error;
    return { ...harvest, state: 'rejected', error: error.message };
  }
}

export async function fetchHarvestPage(
  api: ApiClient,
  accountId: string,
  cursor: number,
): Promise<HarvestPage> {
  const page = await api.sendRequest({
    method: 'GET',
    path: `/harvests?after=${cursor}`,
    responseSchema: harvestPageSchema,
  });
  if (page.userId !== accountId) throw new NetworkError('invalidResponse');
  return page;
}
