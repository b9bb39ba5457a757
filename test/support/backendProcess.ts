import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';

import { createAccount } from './factories';
import { startPayment, submitCard } from './orderActions';
import { publishFixture } from './regulationFixtures';
import { startTestBackend } from './testBackend';

// Jest cannot load the server's ES modules, so a phone test forks this program.
const backend = await startTestBackend();
process.once('disconnect', () => void backend.closeBackend());

await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
await publishFixture(backend);
const account = await createAccount(backend);
const order = await startPayment(backend, account, 'RES-FISH');
await submitCard(backend, order.id);

const details = {
  apiUrl: backend.apiUrl,
  accountId: account.id,
  token: account.token,
  paidOrderId: order.id,
};
export type BackendDetails = typeof details;
process.send!(details);
