import { emailSchema } from '@ptarmigan/domain/accounts/requests';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import type { AdminContext } from '../admin/context';
import { reissueCredentials } from '../credentials/issuing';
import { loadSigner } from '../credentials/signingKeys';
import type { Database } from '../database/connection';
import { OperatorError } from '../operatorError';
import { accounts } from './tables';

// The account's sessions stay valid, so that its phones learn of the change and empty their wallets.
async function unlinkAccount(db: Database, email: string, signingSecret: string): Promise<void> {
  await db.transaction(async (transaction) => {
    const signer = await loadSigner(transaction, signingSecret);
    const [account] = await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.email, email))
      .for('no key update');
    if (!account) throw new OperatorError(`No account has the e-mail address ${email}.`);
    if (account.customerId === null) throw new OperatorError(`Account ${email} is not linked.`);

    await transaction
      .update(accounts)
      .set({ customerId: null, linkedAt: null })
      .where(eq(accounts.id, account.id));
    await reissueCredentials(transaction, signer, [account.customerId]);
  });
}

export function addAccountCommands(program: Command, context: AdminContext): void {
  program
    .command('unlink')
    .description('detach an account from its customer record and withdraw the codes it held')
    .argument('<email>', "the account's e-mail address")
    .action(async (emailText: string) => {
      const email = parseOrNull(emailSchema, emailText);
      if (!email) throw new OperatorError(`"${emailText}" is not an e-mail address.`);
      await unlinkAccount(await context.getDatabase(), email, context.getSigningSecret());
      context.printLine(`Unlinked ${email}. The codes on its phones no longer verify.`);
    });
}
