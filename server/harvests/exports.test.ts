import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import { buildFields, buildNoHarvestFields, buildValidation } from '@/test/support/harvestFixtures';
import { insertHarvests } from '@/test/support/harvestRows';
import { createHunter } from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

async function exportRows(
  backend: TestBackend,
  name = 'harvests',
): Promise<Record<string, string>[]> {
  const { stdout } = await backend.runAdmin('export', name);
  return parse(stdout, { bom: true, columns: true, record_delimiter: ['\n', '\r'] });
}

async function exportNotes(backend: TestBackend, notesValues: string[]) {
  const { token } = await createAccount(backend);
  for (const notes of notesValues) {
    const body = { id: randomUUID(), ...buildFields({ notes }) };
    await backend.sendRequest('POST', '/harvests', { token, body });
  }
  return (await exportRows(backend)).map((row) => row.notes);
}

test('a row holds the harvest with its customer and credential numbers', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);
  const location = { lat: 64.07, lon: -141.93, areaId: '20E' };
  const body = { ...mooseFields, ...location, id: randomUUID(), sex: 'm' };
  const response = await backend.sendRequest('POST', '/harvests', { token: account.token, body });

  expect(await exportRows(backend)).toEqual([
    {
      confirmation_number: response.json().serverId,
      received_at: response.json().updatedAt,
      customer_number: account.customer.number,
      type: 'hunt',
      credential_number: ticket.number,
      product_code: ticket.productCode,
      locking_tag_number: '',
      species: 'moose',
      date: mooseFields.date,
      count: '1',
      sex: 'm',
      method: 'Rifle',
      area: '20E',
      latitude: '64.07',
      longitude: '-141.93',
      notes: '',
      outcome: 'harvested',
      water: '',
      accuracy_meters: '',
      disposition: 'accepted',
      sent_by: account.email,
    },
  ]);
});

test('a report of no harvest is exported with its outcome', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);
  const body = { ...buildNoHarvestFields({ credentialId: ticket.id }), id: randomUUID() };
  await backend.sendRequest('POST', '/harvests', { token: account.token, body });

  expect(await exportRows(backend)).toMatchObject([
    { credential_number: ticket.number, outcome: 'did_not_go', count: '0' },
  ]);
});

test('a validation is exported with its credential’s number', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);
  const body = buildValidation({ credentialId: ticket.id });
  await backend.sendRequest('POST', '/validations', { token: account.token, body });

  expect(await exportRows(backend, 'validations')).toMatchObject([
    { credential_number: ticket.number, date: body.date, validated_at: body.validatedAt },
  ]);
});

test('notes that start like a formula stay text', async ({ backend }) => {
  const notesValues = ['=1+1', '+3 more', '-20 F at dawn', '@camp', '\t=1+1'];
  expect(await exportNotes(backend, notesValues)).toEqual(notesValues.map((notes) => `'${notes}`));
});

test('notes keep their commas, quotes, line breaks and letters', async ({ backend }) => {
  const notesValues = ['52" rack, 4 tines', 'one\ntwo', 'one\r=1+1', 'Utqiaġvik'];
  expect(await exportNotes(backend, notesValues)).toEqual(notesValues);
});

test('an export longer than one batch holds each harvest once', async ({ backend }) => {
  await insertHarvests(backend, await createAccount(backend), 2001);

  const numbers = (await exportRows(backend)).map((row) => row.confirmation_number);

  expect([numbers.length, new Set(numbers).size]).toEqual([2001, 2001]);
});

test('an empty export has its header', async ({ backend }) => {
  const { stdout } = await backend.runAdmin('export', 'harvests');
  expect(stdout).toMatch(/confirmation_number,.*,sent_by\n$/);
});

test('--out writes the same CSV to a file', async ({ backend }) => {
  await insertHarvests(backend, await createAccount(backend), 2);
  const filePath = await backend.writeTemporaryFile('harvests.csv', 'an earlier export');

  await backend.runAdmin('export', 'harvests', '--out', filePath);

  const { stdout } = await backend.runAdmin('export', 'harvests');
  expect((await readFile(filePath, 'utf8')).trim()).toBe(stdout.trim());
});

test('an --out path that cannot be written is named', async ({ backend }) => {
  const filePath = `${await backend.writeTemporaryFile('file', '')}/harvests.csv`;

  const result = await backend.runAdmin('export', 'harvests', '--out', filePath);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(filePath) });
});
