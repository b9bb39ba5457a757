import { expect } from 'vitest';

import { startPayment, submitCard } from '@/test/support/orderActions';
import { sharedTest as test } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';

import { sendOrderMails } from './sendOrderMails';
import { sweepOrders } from './sweepOrders';

const FAILING_MAILER = { sendMail: () => Promise.reject(new Error('Outage')) };
const RETRY_DELAY_MS = 15 * 60_000;

function listMails({ inbox }: TestBackend, { email }: { email: string }) {
  return inbox.messages.filter(({ to }) => to === email);
}

test('concurrent runs mail one receipt, with the person, items and total', async ({
  backend,
  buyer,
}) => {
  await submitCard(backend, (await startPayment(backend, buyer, 'RES-FISH', 'RES-KING')).id);

  await Promise.all([1, 2, 3].map(() => sendOrderMails(backend.dependencies)));
  backend.clock.advanceTime(RETRY_DELAY_MS);
  await sendOrderMails(backend.dependencies);

  expect(listMails(backend, buyer)).toMatchObject([
    { text: expect.stringMatching(/^For Ada Sorensen.*king salmon stamp.*Total: \$30/s) },
  ]);
});

test.for([
  { outageDays: 0, expectedCount: 1 },
  { outageDays: 8, expectedCount: 0 },
])(
  'a receipt that fails after $outageDays days is then sent $expectedCount times',
  async ({ outageDays, expectedCount }, { backend, buyer }) => {
    await submitCard(backend, (await startPayment(backend, buyer, 'RES-FISH')).id);
    backend.clock.advanceTime(outageDays * 86_400_000);
    await expect(
      sendOrderMails({ ...backend.dependencies, mailer: FAILING_MAILER }),
    ).rejects.toThrow('Outage');

    backend.clock.advanceTime(RETRY_DELAY_MS);
    await sendOrderMails(backend.dependencies);

    expect(listMails(backend, buyer)).toHaveLength(expectedCount);
  },
);

test('the refund of a wrong amount is mailed', async ({ backend, buyer }) => {
  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  backend.processor.paymentsByOrderId.get(id)!.amount = 1999;
  await submitCard(backend, id);

  await sweepOrders(backend.dependencies);
  await sendOrderMails(backend.dependencies);

  expect(listMails(backend, buyer)).toMatchObject([{ subject: 'Ptarmigan: Payment refunded' }]);
});
