import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { test } from '@/test/support/sharedBackendTest';

import { closeDatabase, connectDatabase, type Database } from './connection';

const TERMINATE_OWN_CONNECTION = 'select pg_terminate_backend(pg_backend_pid())';

function countConnectionsInUse({ $client: pool }: Database) {
  return pool.totalCount - pool.idleCount;
}

/** A loopback proxy for PostgreSQL whose open connections can stop forwarding without closing. */
async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  const proxy = createServer((clientSocket) => {
    const databaseSocket = connect(target);
    sockets.push(clientSocket, databaseSocket);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return { url: url.href, stopForwarding: () => sockets.forEach((socket) => socket.unpipe()) };
}

test.for([
  { name: 'a query', runQueries: (db: Database) => db.execute('select 1') },
  { name: 'a transaction', runQueries: (db: Database) => db.transaction(async () => {}) },
])(
  'the pool replaces a connection that goes silent in $name',
  async ({ runQueries }, { backend }) => {
    const proxy = await startDatabaseProxy(backend.databaseUrl);
    const db = await connectDatabase(proxy.url, { max: 1, socketTimeoutMs: 4000 });
    onTestFinished(() => closeDatabase(db));

    proxy.stopForwarding();

    await expect(runQueries(db)).rejects.toMatchObject({
      cause: { message: 'The database connection had no traffic for 4000 ms.' },
    });
    expect((await db.execute('select 1 as value')).rows).toEqual([{ value: 1 }]);
  },
);

test('a connection lost at BEGIN does not leak from the pool', async ({ backend: { db } }) => {
  db.$client.once('acquire', (client) => client.query(TERMINATE_OWN_CONNECTION, () => {}));

  await expect(db.transaction(async () => {})).rejects.toThrow('Failed query: begin');

  expect(countConnectionsInUse(db)).toBe(0);
});

test('a connection lost at ROLLBACK does not leak from the pool', async ({ backend: { db } }) => {
  await expect(
    db.transaction((transaction) => transaction.execute(TERMINATE_OWN_CONNECTION)),
  ).rejects.toThrow('Failed query: rollback');

  expect(countConnectionsInUse(db)).toBe(0);
});

test('the pool replaces a lost connection', async ({ backend: { db } }) => {
  await expect(db.execute(TERMINATE_OWN_CONNECTION)).rejects.toThrow();

  expect((await db.execute(sql`select 1 as value`)).rows).toEqual([{ value: 1 }]);
});
