import { randomUUID } from 'node:crypto';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addCredentialUse } from '@ptarmigan/domain/harvests/credentialUse';
import type { HarvestFields } from '@ptarmigan/domain/harvests/harvest';
import type { Customer } from '@ptarmigan/server/customers/tables';
import { onTestFinished } from 'vitest';

import { yieldToEventLoop } from '@/services/concurrency';
import { selectHarvest } from '@/state/harvestSelectors';

import { createAccount, createCarriedCustomer, createCredential } from './factories';
import { buildMooseFields } from './harvestFixtures';
import type { TestBackend } from './testBackend';
import { createTestPhone } from './testPhone';

type Account = Awaited<ReturnType<typeof createAccount>>;
type Phone = ReturnType<typeof createTestPhone>;

/** A moose ticket, and the fields of a moose harvest on it. */
export async function createMooseTicket(backend: TestBackend, customer: Customer) {
  const ticket = await createCredential(backend, customer, {
    kind: 'harvestTicket',
    type: 'Moose harvest ticket',
    speciesCodes: ['moose'],
  });
  return {
    ticket,
    mooseFields: buildMooseFields({ customerId: customer.id, credentialId: ticket.id }),
  };
}

export async function createHunter(backend: TestBackend, overrides: Partial<Customer> = {}) {
  const account = await createAccount(backend, overrides);
  return { account, ...(await createMooseTicket(backend, account.customer)) };
}

export async function signInHunter(backend: TestBackend) {
  const hunter = await createHunter(backend);
  return { ...hunter, app: await HarvestApp.signIn(backend, hunter.account) };
}

export async function signInParent(backend: TestBackend) {
  const account = await createAccount(backend);
  const child = await createCarriedCustomer(backend, account.id);
  const hunt = await createMooseTicket(backend, child);
  return { ...hunt, account, child, app: await HarvestApp.signIn(backend, account) };
}

/** One launch of the app on a test phone. */
export class HarvestApp {
  private constructor(
    readonly phone: Phone,
    readonly stores: Awaited<ReturnType<Phone['launchApp']>>,
  ) {
    onTestFinished(() => this.stopApp());
  }

  static async signIn(backend: TestBackend, account: Account) {
    const phone = createTestPhone(backend.apiUrl);
    return new HarvestApp(phone, await phone.launchAndSignIn(account));
  }

  get session() {
    return this.stores.session.getState();
  }

  get harvests() {
    return this.stores.getAccount().harvests.getState();
  }

  get wallet() {
    return this.stores.getAccount().wallet.getState();
  }

  /** The wallet as screens show it. */
  get credentials() {
    const records = {
      harvests: this.harvests.localHarvests,
      validations: this.harvests.validations,
    };
    return this.wallet.credentials.map((credential) => addCredentialUse(credential, records));
  }

  findHarvest(id: string) {
    return selectHarvest(this.harvests, id);
  }

  async saveDraft(fields: HarvestFields) {
    const id = randomUUID();
    await this.harvests.saveDraft(id, fields);
    return id;
  }

  /** Submits a harvest, and waits for the queue's attempt to end. */
  async submitAndSync(fields: HarvestFields, id: string = randomUUID()) {
    await this.harvests.submitHarvest(id, fields);
    await this.harvests.syncWithServer();
    await this.waitUntilIdle();
    return id;
  }

  validateToday(credential: { id: string }) {
    return this.harvests.validateCredential(credential.id, getAlaskaDate(new Date()));
  }

  /** Syncs once, and waits for what that starts, such as resending a record that the server lacks. */
  async syncFully() {
    await this.session.syncWithServer();
    await this.waitUntilIdle();
  }

  /** Removes every harvest and validation from AsyncStorage, which leaves their mirrors. */
  loseRecordKeys() {
    const { items } = this.phone.storage;
    for (const key of items.keys()) if (/\/(harvest|validation)\//.test(key)) items.delete(key);
  }

  /** Kills the app at this instant, and cold-starts it from a copy of its storage. */
  async restartApp() {
    const phone = createTestPhone(this.phone.services.apiUrl);
    this.phone.storage.items.forEach((text, key) => phone.storage.items.set(key, text));
    this.phone.files.contents.forEach((file, path) => phone.files.contents.set(path, file));
    await this.stopApp();
    return new HarvestApp(phone, await phone.launchApp());
  }

  // Memory storage resolves in microtasks, so a run's successor has started by the next check.
  private async waitUntilIdle() {
    do {
      await yieldToEventLoop();
    } while (this.wallet.isSyncing || this.harvests.isSending || this.harvests.isUpdatingHistory);
  }

  // Cancels this launch's requests and retry timers. What it erases is no longer in use.
  private async stopApp() {
    await this.session.account?.eraseFromStorage();
  }
}
