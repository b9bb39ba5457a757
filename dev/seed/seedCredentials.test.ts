import {
  CREDENTIAL_KINDS,
  type CredentialsResponse,
} from '@ptarmigan/domain/credentials/credential';
import { getCredentialStatus } from '@ptarmigan/domain/credentials/status';
import { isExpiringSoon } from '@ptarmigan/domain/credentials/walletGroups';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import type { TestBackend } from '@/test/support/testBackend';

import { SEED_ACCOUNTS, seedAccounts, seedCustomers } from './seedAccounts';
import { seedCatalogue } from './seedCatalogue';
import type { SeedContext } from './seedContext';
import { seedCredentials } from './seedCredentials';

async function seedResidentWallet(backend: TestBackend, today: string) {
  const context: SeedContext = {
    db: backend.db,
    today,
    runCommand: async (commandLine) => {
      expect(await backend.runAdmin(...commandLine)).toMatchObject({ exitCode: 0 });
    },
    importText: async (kind, contents) => {
      expect(await backend.importText(kind, contents)).toMatchObject({ exitCode: 0 });
    },
    printLine: () => {},
  };
  await seedCatalogue(context);
  await seedCustomers(context);
  await seedAccounts(context);
  await seedCredentials(context);

  const body = SEED_ACCOUNTS.find(({ role }) => role === 'resident');
  const { token } = (await backend.sendRequest('POST', '/auth/login', { body })).json();
  const response = await backend.sendRequest('GET', '/credentials', { token });
  return response.json<CredentialsResponse>().credentials;
}

test.for(['2027-01-01', '2027-06-30', '2027-07-01', '2027-12-31', '2028-02-29'])(
  "the resident's wallet has every kind and status on %s",
  async (today, { backend }) => {
    const wallet = await seedResidentWallet(backend, today);

    const statuses = wallet.map((credential) => getCredentialStatus(credential, today));
    const activeCredentials = wallet.filter((_credential, index) => statuses[index] === 'active');
    expect(new Set(wallet.map(({ kind }) => kind))).toEqual(new Set(CREDENTIAL_KINDS));
    expect(new Set(statuses)).toEqual(
      new Set(['active', 'notYetValid', 'expired', 'used', 'revoked']),
    );
    expect(activeCredentials.some(({ validTo }) => isExpiringSoon(validTo!, today))).toBe(true);
  },
);
