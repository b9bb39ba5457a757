import { randomUUID } from 'node:crypto';

import { harvests } from '@ptarmigan/server/harvests/tables';
import { generateReferenceNumber } from '@ptarmigan/server/referenceNumber';

import { buildFields } from './harvestFixtures';
import type { TestBackend } from './testBackend';

export async function insertHarvests(
  backend: TestBackend,
  account: { id: string; customer: { id: string } },
  rowCount: number,
) {
  const rows = Array.from({ length: rowCount }, () => ({
    ...buildFields(),
    id: randomUUID(),
    date: '2026-07-15',
    count: 1,
    accountId: account.id,
    customerId: account.customer.id,
    confirmationNumber: generateReferenceNumber(),
    receivedAt: new Date(),
  }));
  await backend.db.insert(harvests).values(rows);
}
