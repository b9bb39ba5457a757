import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { isPrivatePeer } from './trustedProxy';

const CLIENT_ADDRESS = '203.0.113.7';

const server = Fastify({ trustProxy: isPrivatePeer }).get('/', (request) => request.ip);

async function resolveClientAddress(remoteAddress: string, forwardedFor: string) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await server.inject({ url: '/', remoteAddress, headers })).body;
}

test.each(['127.0.0.1', '::1', '::ffff:10.1.2.3', '172.17.0.1', '192.168.1.1', 'fd00::1'])(
  'a proxy at %s names the client',
  async (proxyAddress) => {
    expect(await resolveClientAddress(proxyAddress, CLIENT_ADDRESS)).toBe(CLIENT_ADDRESS);
  },
);

test('a client that connects directly cannot choose its address', async () => {
  expect(await resolveClientAddress(CLIENT_ADDRESS, '198.51.100.1')).toBe(CLIENT_ADDRESS);
});

test.each([CLIENT_ADDRESS, '10.9.9.9'])(
  'a client that the proxy sees as %s cannot choose its address',
  async (clientAddress) => {
    const forwardedFor = `198.51.100.1, ${clientAddress}`;
    expect(await resolveClientAddress('127.0.0.1', forwardedFor)).toBe(clientAddress);
  },
);
