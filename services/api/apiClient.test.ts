import { acknowledgementSchema } from '@ptarmigan/domain/api';
import * as v from 'valibot';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from '@/test/support/backendTest';

import { createApiClient } from './apiClient';

const HEALTH_REQUEST = {
  method: 'GET',
  path: '/health',
  responseSchema: acknowledgementSchema,
} as const;

test('a reply that fits its schema is returned', async ({ backend }) => {
  expect(await createApiClient(backend.apiUrl).sendRequest(HEALTH_REQUEST)).toEqual({ ok: true });
});

test('a reply that does not fit its schema is a network failure', async ({ backend }) => {
  const request = { ...HEALTH_REQUEST, responseSchema: v.array(v.string()) };
  await expect(createApiClient(backend.apiUrl).sendRequest(request)).rejects.toMatchObject({
    reason: 'invalidResponse',
  });
});

test('a 404 from something other than the API is a network failure', async ({ backend }) => {
  await expect(createApiClient(backend.toolsUrl).sendRequest(HEALTH_REQUEST)).rejects.toMatchObject(
    { reason: 'invalidResponse' },
  );
});

test.for([
  ['htmlPage', { reason: 'invalidResponse' }],
  ['droppedReply', { reason: 'unreachable' }],
  ['unauthorized', { status: 401 }],
  ['serverError', { status: 503, retryAfterSeconds: 30 }],
] as const)('the %s fault rejects with %j', async ([kind, expectedError], { backend }) => {
  backend.faults.setFault({ kind });
  await expect(createApiClient(backend.apiUrl).sendRequest(HEALTH_REQUEST)).rejects.toMatchObject(
    expectedError,
  );
});

test('a request times out at 15 seconds', async () => {
  vi.useFakeTimers();
  vi.stubGlobal(
    'fetch',
    (_url: string, { signal }: { signal: AbortSignal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
  const onError = vi.fn();
  createApiClient('http://127.0.0.1').sendRequest(HEALTH_REQUEST).catch(onError);

  await vi.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});
