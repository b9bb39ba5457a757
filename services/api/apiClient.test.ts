import { acknowledgementSchema } from '@ptarmigan/domain/api';
import * as v from 'valibot';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { startTestBackend, type TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

const HEALTH_REQUEST = {
  method: 'GET',
  path: '/health',
  responseSchema: acknowledgementSchema,
  cachePath: 'health.json',
  sizeBytes: '{"ok":true}'.length,
} as const;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterEach(() => {
  vi.useRealTimers().restoreAllMocks();
  backend.faults.setFault({ kind: 'none' });
});
afterAll(() => backend.closeBackend());

function createClient(apiUrl = backend.apiUrl) {
  return createTestPhone(apiUrl).services.api;
}

function mockResponse(body: BodyInit, init?: ResponseInit) {
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, init));
}

/** Mocks a body that delivers one byte after each of `delaysMs`. */
function mockSlowBody(delaysMs: number[]) {
  vi.useFakeTimers();
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => {
    const body = new ReadableStream({
      start: (controller) => init!.signal!.addEventListener('abort', () => controller.error()),
      pull: async (controller) => {
        if (delaysMs.length === 0) return controller.close();
        await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
        controller.enqueue(Uint8Array.of(1));
      },
    });
    return new Response(body);
  });
}

describe.for(['sendRequest', 'fetchSnapshot', 'fetchBytes'] as const)('%s', (functionName) => {
  test.for([
    ['htmlPage', { reason: 'captivePortal' }],
    ['droppedReply', { reason: 'unreachable' }],
    ['unauthorized', { reason: 'unauthorized' }],
    ['badGateway', { reason: 'serverError' }],
    ['serverError', { reason: 'serverError', retryAfterSeconds: 30 }],
    ['rateLimited', { reason: 'serverError', retryAfterSeconds: 30 }],
  ] as const)('the %s fault rejects with %j', async ([kind, expectedError]) => {
    backend.faults.setFault({ kind });
    await expect(createClient()[functionName](HEALTH_REQUEST)).rejects.toMatchObject(expectedError);
  });

  test('a body that is cut without an error is a lost connection', async () => {
    mockResponse('{"ok":tr', { headers: { 'content-type': 'application/json' } });
    await expect(createClient()[functionName](HEALTH_REQUEST)).rejects.toThrow('No connection');
  });

  test('a stalled response times out at 15 seconds', async () => {
    mockSlowBody([60_000]);
    const onError = vi.fn();
    createClient()[functionName](HEALTH_REQUEST).catch(onError);

    await vi.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
  });
});

test('a reply that fits its schema is returned', async () => {
  expect(await createClient().sendRequest(HEALTH_REQUEST)).toEqual({ ok: true });
});

test('a reply of the API that does not fit its schema asks for an app update', async () => {
  const request = { ...HEALTH_REQUEST, responseSchema: v.array(v.string()) };
  await expect(createClient().sendRequest(request)).rejects.toThrow('Update the app');
});

test('a 404 from something other than the API is not a refusal', async () => {
  await expect(createClient(backend.toolsUrl).sendRequest(HEALTH_REQUEST)).rejects.toMatchObject({
    reason: 'invalidResponse',
  });
});

test.for([
  ['120', 120],
  ['Sat, 10 Jul 2027 20:05:00 GMT', 300],
  ['31536000', 3600],
  ['soon', null],
] as const)("a proxy's Retry-After of %s is %s seconds", async ([value, retryAfterSeconds]) => {
  const headers = { date: 'Sat, 10 Jul 2027 20:00:00 GMT', 'retry-after': value };
  mockResponse('Down for maintenance', { status: 503, headers });
  await expect(createClient().sendRequest(HEALTH_REQUEST)).rejects.toMatchObject({
    retryAfterSeconds,
  });
});

test('the time in a response that waited for a suspended app is ignored', async () => {
  vi.useFakeTimers({ now: new Date('2027-07-10') });
  mockResponse('{"ok":true}', { headers: { 'server-time': new Date().toISOString() } });
  const client = createClient();
  const onServerTime = vi.fn();
  client.setServerTimeListener(onServerTime);

  const request = client.sendRequest(HEALTH_REQUEST);
  vi.setSystemTime('2027-07-12');
  await request;

  expect(onServerTime).not.toHaveBeenCalled();
});

test('an unchanged snapshot is a 304 that carries the current time', async () => {
  const client = createClient();
  await client.fetchSnapshot(HEALTH_REQUEST);
  backend.clock.setTime('2030-05-01T12:00:00Z');
  const fetchSpy = vi.spyOn(globalThis, 'fetch');

  expect(await client.fetchSnapshot(HEALTH_REQUEST)).toEqual({
    body: { ok: true },
    serverTime: expect.stringContaining('2030-05-01T12:'),
  });
  expect(fetchSpy.mock.settledResults[0]!.value.status).toBe(304);
});

test('an altered cache file is replaced', async () => {
  const { services, files } = createTestPhone(backend.apiUrl);
  await files.writeFile(HEALTH_REQUEST.cachePath, '{"ok":false}');
  await services.api.fetchSnapshot(HEALTH_REQUEST);
  expect(await files.readText(HEALTH_REQUEST.cachePath)).toBe('{"ok":true}');
});

test('a snapshot is returned although its cache file cannot be written', async () => {
  const { services, files } = createTestPhone(backend.apiUrl);
  vi.spyOn(files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  expect((await services.api.fetchSnapshot(HEALTH_REQUEST)).body).toEqual({ ok: true });
});

test('bytes that keep arriving do not time out', async () => {
  mockSlowBody([10_000, 10_000, 10_000]);
  const bytes = createClient().fetchBytes({ path: '/part', sizeBytes: 3 });
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await bytes).toEqual(Uint8Array.of(1, 1, 1));
});

test.for([5, 50])(
  'a whole body that is not the expected %i bytes is damaged',
  async (sizeBytes) => {
    await expect(createClient().fetchBytes({ path: '/health', sizeBytes })).rejects.toMatchObject({
      reason: 'damaged',
    });
  },
);
