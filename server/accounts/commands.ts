import type { AccessRole } from '@ptarmigan/domain/accounts/person';
import { emailSchema } from '@ptarmigan/domain/accounts/requests';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import type { Command } from 'commander';
import { and, eq, ne } from 'drizzle-orm';

import type { AdminContext } from '../admin/context';
import { reissueCredentials } from '../credentials/issuing';
import { loadSigner } from '../credentials/signingKeys';
import { lockCustomer } from '../customers/lockCustomer';
import { customers } from '../customers/tables';
import type { Database } from '../database/connection';
import { HttpError } from '../http/httpError';
import { OperatorError } from '../operatorError';
import {
  findHolder,
  grantAccess,
  listCarriers,
  removeApprovedCarriers,
  revokeAccess,
} from './carriers';
import { carriers, type Account } from './tables';
import { findAccount } from './users';

async function loadAccount(db: Database, emailText: string): Promise<Account> {
  const email = parseOrNull(emailSchema, emailText);
  if (!email) throw new OperatorError(`"${emailText}" is not an e-mail address.`);
  const account = await findAccount(db, email);
  if (!account) throw new OperatorError(`No account has the e-mail address ${email}.`);
  return account;
}

async function loadCustomerId(db: Database, number: string): Promise<string> {
  const hasNumber = eq(customers.normalizedNumber, normalizeIdentifier(number));
  const [customer] = await db
    .select({ id: customers.id })
    .from(customers)
    .where(and(hasNumber, ne(customers.status, 'dropped')));
  if (!customer) throw new OperatorError(`No customer has the number ${number}.`);
  return customer.id;
}

async function printAccounts(context: AdminContext, customerId: string): Promise<void> {
  const db = await context.getDatabase();
  context.printLine(`Holder: ${(await findHolder(db, customerId))?.email ?? 'none'}`);
  for (const { email } of await listCarriers(db, customerId)) {
    context.printLine(`Carrier: ${email}`);
  }
  for (const { email } of await listCarriers(db, customerId, 'barred')) {
    context.printLine(`Barred: ${email}`);
  }
}

// The account's sessions stay valid, so that its phones learn of the change and erase the record.
async function unlinkAccount(
  context: AdminContext,
  emailText: string,
  number: string | undefined,
): Promise<void> {
  const db = await context.getDatabase();
  const account = await loadAccount(db, emailText);
  const { id: accountId, email, customerId: ownId } = account;
  const customerId = number === undefined ? ownId : await loadCustomerId(db, number);
  if (customerId === null) throw new OperatorError(`Account ${email} is not linked.`);
  // A removed carrier counts, because its phones may still hold the codes.
  const isCarrierRow = and(eq(carriers.accountId, accountId), eq(carriers.customerId, customerId));
  if (customerId !== ownId && (await db.$count(carriers, isCarrierRow)) === 0) {
    throw new OperatorError(`Account ${email} has never carried customer ${number}.`);
  }

  await db.transaction(async (transaction) => {
    const signer = await loadSigner(transaction, context.getSigningSecret());
    await lockCustomer(transaction, customerId, 'update');
    const change = { accountId, customerId, updatedAt: context.clock.getTime() };
    await revokeAccess(transaction, change, 'barred');
    await removeApprovedCarriers(transaction, change, account);
    await reissueCredentials(transaction, signer, [customerId]);
  });
  context.printLine(`Unlinked ${email}. The codes on its phones no longer verify.`);
  await printAccounts(context, customerId);
}

async function linkAccount(
  context: AdminContext,
  emailText: string,
  number: string,
  role: AccessRole,
): Promise<void> {
  const db = await context.getDatabase();
  const { id: accountId, email } = await loadAccount(db, emailText);
  const customerId = await loadCustomerId(db, number);

  const { name } = await db.transaction(async (transaction) => {
    const customer = await lockCustomer(transaction, customerId, 'update');
    const holder = await findHolder(transaction, customerId);
    if (holder && (role === 'holder' || holder.id === accountId)) {
      throw new OperatorError(`Account ${holder.email} holds customer ${number}. Unlink it first.`);
    }
    const change = { accountId, customerId, updatedAt: context.clock.getTime() };
    await grantAccess(transaction, change, role).catch((error: unknown) => {
      throw error instanceof HttpError ? new OperatorError(error.message) : error;
    });
    return customer;
  });
  context.printLine(`Linked ${email} to customer ${number}, ${name}, as its ${role}.`);
}

async function printCarriers(context: AdminContext, number: string): Promise<void> {
  await printAccounts(context, await loadCustomerId(await context.getDatabase(), number));
}

export function addAccountCommands(program: Command, context: AdminContext): void {
  program
    .command('carriers')
    .description('list the accounts that hold, carry or are barred from a customer record')
    .argument('<number>', 'the customer number')
    .action((number: string) => printCarriers(context, number));
  program
    .command('link')
    .description('give an account a customer record, without a birth date or a code')
    .argument('<email>', "the account's e-mail address")
    .argument('<number>', 'the customer number')
    .option('--carrier', "as one of the account's family, and not as its own")
    .action((email: string, number: string, options: { carrier?: boolean }) =>
      linkAccount(context, email, number, options.carrier ? 'carrier' : 'holder'),
    );
  program
    .command('unlink')
    .description('bar an account from a customer record and withdraw the codes it held')
    .argument('<email>', "the account's e-mail address")
    .argument('[number]', "the customer number, by default the account's own")
    .action((email: string, number?: string) => unlinkAccount(context, email, number));
}
