import {
  harvestFieldsSchema,
  harvestPageSchema,
  historyChecksumsSchema,
  submittedHarvestSchema,
  type Harvest,
} from '@ptarmigan/domain/harvests/harvest';
import { validationResponseSchema, type Validation } from '@ptarmigan/domain/harvests/validation';
import * as v from 'valibot';

import type { ApiClient } from '../api/apiClient';
import { ApiError, NetworkError } from '../api/errors';

// These concern the session, the account, the route or the load, not the record that was sent.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 404, 408, 429];

/** Its harvests are parsed one by one, so that one from a newer server blocks no other. */
const rawPageSchema = v.object({ ...harvestPageSchema.entries, harvests: v.array(v.unknown()) });
export type RawHarvestPage = v.InferOutput<typeof rawPageSchema>;

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status < 400 || error.status >= 500) return false;
  return error.code === 'not_carried' || !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Resolves to `record` as submitted or rejected. Rejects if it has to be sent again. */
async function awaitAnswer<Item extends Harvest | Validation>(
  record: Item,
  response: Promise<Partial<Item>>,
): Promise<Item> {
  try {
    const stored = await response;
    if (stored.id !== record.id) throw new NetworkError('invalidResponse');
    return { ...record, ...stored, state: 'submitted', error: null };
  } catch (error) {
    if (!isRejection(error)) throw error;
    return { ...record, state: 'rejected', error: error.message, errorCode: error.code };
  }
}

export function postHarvest(api: ApiClient, harvest: Harvest): Promise<Harvest> {
  const response = api.sendRequest({
    method: 'POST',
    path: '/harvests',
    body: { id: harvest.id, serverId: harvest.serverId, ...v.parse(harvestFieldsSchema, harvest) },
    responseSchema: submittedHarvestSchema,
  });
  return awaitAnswer(harvest, response);
}

export function postValidation(api: ApiClient, validation: Validation): Promise<Validation> {
  const { id, credentialId, date, validatedAt } = validation;
  const response = api.sendRequest({
    method: 'POST',
    path: '/validations',
    body: { id, credentialId, date, validatedAt },
    responseSchema: validationResponseSchema,
  });
  return awaitAnswer(validation, response);
}

export interface CustomerHistories {
  /** The checksum of each carried customer's whole history, by customer id. */
  checksums: Map<string, string>;
  /** The customers who were taken off the account. */
  removedIds: Set<string | null>;
}

export async function fetchHistoryChecksums(
  api: ApiClient,
  accountId: string,
  cachePath: string,
): Promise<CustomerHistories> {
  const { body } = await api.fetchSnapshot({
    path: '/harvests/checksums',
    responseSchema: historyChecksumsSchema,
    cachePath,
  });
  if (body.userId !== accountId) throw new NetworkError('invalidResponse');
  return {
    checksums: new Map(body.histories.map(({ customerId, checksum }) => [customerId, checksum])),
    removedIds: new Set(body.removedCustomerIds),
  };
}

export async function fetchHarvestPage(
  api: ApiClient,
  customerId: string,
  cursor: number,
): Promise<RawHarvestPage> {
  const page = await api.sendRequest({
    method: 'GET',
    path: `/harvests?customerId=${customerId}&after=${cursor}`,
    responseSchema: rawPageSchema,
  });
  if (page.customerId !== customerId) throw new NetworkError('invalidResponse');
  return page;
}
