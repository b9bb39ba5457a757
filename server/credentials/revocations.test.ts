import { expect } from 'vitest';

import { fetchCredential, postHarvest } from '@/test/support/harvestRequests';
import { createHunter, createMooseTicket } from '@/test/support/harvestScenario';
import { test } from '@/test/support/sharedBackendTest';
import { getVerdictLabel } from '@/test/support/signedCodes';

const REASON = ['--reason', 'Wrong number'];

test('the original code of a reinstated credential verifies again', async ({ backend }) => {
  const { ticket } = await createHunter(backend);
  await backend.runAdmin('revoke', ticket.number, ...REASON);

  const { stdout } = await backend.runAdmin('reinstate', ticket.number, ...REASON);

  expect(stdout).toBe(`Reinstated ${ticket.number} (Moose harvest ticket, Ada Sorensen).\n`);
  expect(await getVerdictLabel(backend, ticket.signedPayload)).toBe('Valid');
});

test('a reported ticket is reinstated as used', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);
  await postHarvest(backend, account, mooseFields);
  await backend.runAdmin('revoke', ticket.number, ...REASON);

  await backend.runAdmin('reinstate', ticket.number, ...REASON);

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'used' });
});

test('reinstating names a replacement that the holder got meanwhile', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);
  await backend.runAdmin('revoke', ticket.number, '--refund', ...REASON);
  const { ticket: replacement } = await createMooseTicket(backend, account.customer);

  const { stdout } = await backend.runAdmin('reinstate', ticket.number, ...REASON);

  expect(stdout).toContain(`also has this product for the same dates: ${replacement.number}.`);
});

test('a credential that is not revoked cannot be reinstated', async ({ backend }) => {
  const { ticket } = await createHunter(backend);

  expect(await backend.runAdmin('reinstate', ticket.number, ...REASON)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('is not revoked'),
  });
});

test('revoking again as a refund lifts the bar', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);
  await backend.runAdmin('revoke', ticket.number, ...REASON);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ barsProduct: true });

  await backend.runAdmin('revoke', ticket.number, '--refund', ...REASON);

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ barsProduct: false });
});
