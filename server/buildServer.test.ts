import { errorResponseSchema } from '@ptarmigan/domain/api';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { buildServer } from './buildServer';

const SAMPLE_UUID = '7d444840-9dc0-4d1a-b245-5ffdce74fad2';

async function listOperations(backend: TestBackend, method: 'get' | 'post') {
  const { paths } = (await backend.sendRequest('GET', '/openapi.json')).json();
  return Object.keys(paths)
    .filter((path) => method in paths[path])
    .map((path) => ({
      buildUrl: (parameter: string) => path.replace(/{\w+}/g, parameter),
      bodySchema: paths[path][method].requestBody?.content['application/json']?.schema,
    }));
}

function postJson(backend: TestBackend, url: string, token: string, body: string) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return backend.apiServer.inject({ method: 'POST', url, headers, body });
}

test('OpenAPI lists the routes that the app calls', async ({ backend }) => {
  const { paths } = (await backend.sendRequest('GET', '/openapi.json')).json();
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/auth/login',
      '/auth/link',
      '/credentials',
      '/products',
      '/eligibility',
      '/orders',
      '/orders/{id}',
      '/packages/versions',
      '/regions/{id}/package',
      '/sections/{category}',
      '/species',
      '/harvests',
    ]),
  );
});

test('OpenAPI states the limits of a password', async ({ backend }) => {
  const operations = await listOperations(backend, 'post');
  const { bodySchema } = operations.find(({ buildUrl }) => buildUrl('') === '/auth/reset/confirm')!;
  expect(bodySchema.properties.password).toEqual({ type: 'string', minLength: 10, maxLength: 200 });
});

test('an order of thousands of bad items is refused at the first', async ({ backend }) => {
  const body = { residency: 'resident', items: Array(30_000).fill(1) };
  const response = await backend.sendRequest('POST', '/eligibility', { body });
  expect(Object.keys(response.json().error.fields)).toEqual(['items/0']);
});

test.for([
  ['malformed', '{"id": '],
  ['oversized', JSON.stringify({ notes: 'x'.repeat(1_000_000) })],
  ['deeply nested', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['prototype-polluting', '{"__proto__": {"admin": true}}'],
  ['NUL-containing', '{"name": "a\\u0000b"}'],
])('every POST route refuses a %s body in the error shape', async ([, body], { backend }) => {
  const { token } = await createAccount(backend);
  for (const { buildUrl } of await listOperations(backend, 'post')) {
    const url = buildUrl(SAMPLE_UUID);
    const response = await postJson(backend, url, token, body);
    expect(String(response.statusCode), url).toMatch(/^4/);
    expect(v.is(errorResponseSchema, response.json()), url).toBe(true);
  }
});

test('no POST route fails on arbitrary values in its own fields', async ({ backend }) => {
  for (const { buildUrl, bodySchema } of await listOperations(backend, 'post')) {
    const { token } = await createAccount(backend);
    const url = buildUrl(SAMPLE_UUID);
    const fields = Object.keys(bodySchema?.properties ?? {}).map((name) => [name, fc.jsonValue()]);
    await fc.assert(
      fc.asyncProperty(fc.record(Object.fromEntries(fields)), async (body) => {
        const response = await postJson(backend, url, token, JSON.stringify(body));
        expect(response.statusCode, url).toBeLessThan(500);
      }),
      { numRuns: 25 },
    );
  }
});

test('no GET route fails on a bad path parameter', async ({ backend }) => {
  const { token } = await createAccount(backend);
  for (const { buildUrl } of await listOperations(backend, 'get')) {
    for (const parameter of ['%00', '%E0', '..%2F..', '-1', '9'.repeat(30), 'x'.repeat(500)]) {
      const response = await backend.sendRequest('GET', buildUrl(parameter), { token });
      expect(response.statusCode, buildUrl(parameter)).toBeLessThan(500);
    }
  }
});

test('replies carry security headers and are not cached by default', async ({ backend }) => {
  expect((await backend.sendRequest('GET', '/health')).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining('default-src'),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

test('a long reply is compressed', async ({ backend }) => {
  const request = { url: '/openapi.json', headers: { 'accept-encoding': 'zstd, br, gzip' } };
  expect((await backend.apiServer.inject(request)).headers['content-encoding']).toBe('gzip');
});

test('a reply that a cache may store carries no server time', async ({ backend }) => {
  const { headers } = await backend.sendRequest('GET', '/tiles/1/0/0.png');
  expect(headers['cache-control']).toContain('public');
  expect(headers).not.toHaveProperty('server-time');
});

test('a page carries the security headers that data does without', async ({ backend }) => {
  expect((await backend.sendRequest('GET', '/verify')).headers).toMatchObject({
    'cross-origin-opener-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
  });
});

test.for([undefined, '127.0.0.1'])(
  'with trustedProxies %s, each client behind the proxy has its own rate limit',
  async (trustedProxies, { backend }) => {
    const server = await buildServer({
      ...backend.dependencies,
      requestsPerMinute: 1,
      trustedProxies,
    });
    const requestFrom = (address: string) =>
      server.inject({ url: '/health', headers: { 'x-forwarded-for': address } });

    await requestFrom('127.0.0.2');
    expect((await requestFrom('127.0.0.2')).json().error.code).toBe('rate_limited');
    expect((await requestFrom('127.0.0.3')).statusCode).toBe(200);
  },
);

test('the log of a failed query holds no password, token or address', async ({ backend }) => {
  const { email, password, token } = await createAccount(backend);
  const logLines: string[] = [];
  const server = await buildServer({
    ...backend.dependencies,
    logStream: { write: (line) => logLines.push(line) },
  });
  await backend.db.execute(sql`alter table accounts rename to missing_accounts`);

  const headers = { authorization: `Bearer ${token}` };
  await server.inject({ method: 'POST', url: '/auth/login', headers, body: { email, password } });

  const log = logLines.join('');
  expect(log).toContain('does not exist');
  for (const secret of [email, password, token]) expect(log).not.toContain(secret);
});

test('a request logs one line, with the route pattern instead of the URL', async ({ backend }) => {
  const logLines: string[] = [];
  const server = await buildServer({
    ...backend.dependencies,
    logStream: { write: (line) => logLines.push(line) },
  });

  await server.inject({ url: '/pay/secret-token' });

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/pay/:token', statusCode: 404 },
  ]);
  expect(logLines[0]).not.toContain('secret-token');
});
