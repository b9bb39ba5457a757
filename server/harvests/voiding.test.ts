import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { buildValidation } from '@/test/support/harvestFixtures';
import { fetchCredential, postHarvest, postValidation } from '@/test/support/harvestRequests';
import { createHunter } from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

const FREE_TICKET = { status: 'active', validations: [], acceptedReport: null };

function runVoid(backend: TestBackend, kind: string, number: string) {
  return backend.runAdmin('void', kind, number, '--reason', 'Wrong ticket');
}

async function validateTicket(backend: TestBackend) {
  const hunter = await createHunter(backend);
  const validation = buildValidation({ credentialId: hunter.ticket.id });
  await postValidation(backend, hunter.account, validation);
  return { ...hunter, validation };
}

async function validateAndReport(backend: TestBackend) {
  const hunter = await validateTicket(backend);
  const report = { ...hunter.mooseFields, id: randomUUID() };
  const { serverId } = (await postHarvest(backend, hunter.account, report)).json();
  return { ...hunter, report, serverId };
}

test('a voided report frees its ticket for another', async ({ backend }) => {
  const { account, ticket, mooseFields, serverId } = await validateAndReport(backend);

  const { stdout } = await runVoid(backend, 'report', serverId.toLowerCase().replaceAll('-', ' '));

  expect(stdout).toContain(`Freed Moose harvest ticket ${ticket.number}.`);
  expect((await postHarvest(backend, account, mooseFields)).statusCode).toBe(200);
});

test('a resend revives neither a voided report nor its validation', async ({ backend }) => {
  const { account, ticket, report, validation, serverId } = await validateAndReport(backend);
  await runVoid(backend, 'report', serverId);

  expect((await postHarvest(backend, account, report)).json().disposition).toBe('voided');
  expect((await postValidation(backend, account, validation)).json().disposition).toBe('voided');
  expect(await fetchCredential(backend, account, ticket)).toMatchObject(FREE_TICKET);
});

test('a voided report is exported only with --all', async ({ backend }) => {
  const { serverId } = await validateAndReport(backend);
  await runVoid(backend, 'report', serverId);

  expect((await backend.runAdmin('export', 'harvests')).stdout).not.toContain(serverId);
  expect((await backend.runAdmin('export', 'harvests', '--all')).stdout).toContain(serverId);
});

test('voiding a report leaves a revoked ticket revoked', async ({ backend }) => {
  const { account, ticket, serverId } = await validateAndReport(backend);
  await backend.runAdmin('revoke', ticket.number, '--reason', 'Issued in error');

  await runVoid(backend, 'report', serverId);

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'revoked' });
});

test('a voided validation frees its ticket', async ({ backend }) => {
  const { account, ticket } = await validateTicket(backend);

  await runVoid(backend, 'validation', ticket.number);

  expect(await fetchCredential(backend, account, ticket)).toMatchObject(FREE_TICKET);
});

test('the validation of a reported ticket is not voided alone', async ({ backend }) => {
  const { ticket, serverId } = await validateAndReport(backend);

  const result = await runVoid(backend, 'validation', ticket.number);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(serverId) });
});

test('an unknown number is named', async ({ backend }) => {
  for (const kind of ['report', 'validation']) {
    const result = await runVoid(backend, kind, '404');
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('"404"') });
  }
});
