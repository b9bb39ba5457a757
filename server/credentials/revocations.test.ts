import { expect } from 'vitest';

import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';
import { fetchCredential, postHarvest } from '@/test/support/harvestRequests';
import { createHunter, createMooseTicket } from '@/test/support/harvestScenario';
import { buildOrderRequest, postOrder } from '@/test/support/orderActions';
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

test.for([
  { flags: [], expected: { error: { code: 'revoked' } } },
  { flags: ['--refund'], expected: { status: 'awaiting_payment' } },
])(
  'after revoke $flags, ordering the ticket again gives $expected',
  async ({ flags, expected }, { backend }) => {
    await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
    const { account, ticket } = await createHunter(backend);
    await backend.runAdmin('revoke', ticket.number, ...flags, ...REASON);

    const request = buildOrderRequest(account, 'RES-HUNT', 'HT-MOOSE');

    expect((await postOrder(backend, account, request)).json()).toMatchObject(expected);
  },
);

test('revoking again as a refund lifts the bar', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);
  await backend.runAdmin('revoke', ticket.number, ...REASON);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ barsProduct: true });

  await backend.runAdmin('revoke', ticket.number, '--refund', ...REASON);

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ barsProduct: false });
});
