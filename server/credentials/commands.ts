import { describeSignedFields } from '@ptarmigan/domain/credentials/describeFields';
import { describeValidation, VERDICT_TEXTS } from '@ptarmigan/domain/credentials/verdictText';
import { verifyCode } from '@ptarmigan/domain/credentials/verifyCode';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { CommanderError, type Command } from 'commander';

import type { AdminContext } from '../admin/context';
import { addExportCommand } from '../admin/exportCommand';
import { createReasonOption } from '../admin/reasonOption';
import { listRevocations } from '../verify/revocationQueries';
import { deleteOlderKeys, rotateSigningKey, signAllCredentials } from './keyRotation';
import { reinstateCredential, revokeCredential } from './revocations';
import { createSalesExport } from './salesExport';
import { listPublicKeys } from './signingKeys';

interface RotateOptions {
  retire?: boolean;
  newSecret?: boolean;
}

async function runRevoke(context: AdminContext, number: string, isRefund: boolean): Promise<void> {
  const db = await context.getDatabase();
  const { description, wasAlreadyRevoked } = await revokeCredential(db, number, {
    barsProduct: !isRefund,
  });
  context.printLine(
    wasAlreadyRevoked ? `${description} was already revoked.` : `Revoked ${description}.`,
  );
  context.printLine(
    isRefund
      ? 'The holder can order this product again. Return any payment at the processor.'
      : 'The holder cannot order this product again for its term.',
  );
}

async function runReinstate(context: AdminContext, number: string): Promise<void> {
  const db = await context.getDatabase();
  const { description, duplicateNumbers } = await reinstateCredential(db, number);
  context.printLine(`Reinstated ${description}.`);
  if (duplicateNumbers.length === 0) return;
  context.printLine(
    `The holder also has this product for the same dates: ${duplicateNumbers.join(', ')}.`,
  );
}

async function runRotate(context: AdminContext, options: RotateOptions): Promise<void> {
  const signingSecret = context.getSigningSecret();
  const db = await context.getDatabase();
  const isNewSecret = options.newSecret ?? false;
  const keyId = await rotateSigningKey(db, signingSecret, { isNewSecret });
  context.printLine(`Key ${keyId} now signs new codes.`);
  if (isNewSecret) context.printLine('Restart the server with the new SIGNING_SECRET now.');
  if (!options.retire) {
    context.printLine('Codes signed with older keys still verify.');
    return;
  }

  // The older keys go last, so every stored code still verifies if the command is interrupted.
  const signedCount = await signAllCredentials(db, signingSecret, context.reportProgress);
  const retiredKeyIds = await deleteOlderKeys(db, keyId);
  context.printLine(
    `Signed ${formatCount(signedCount, 'credential')} again and retired ` +
      `${formatCount(retiredKeyIds.length, 'key')}. Phones get the new codes when they next sync.`,
  );
}

async function runVerify(context: AdminContext, code: string): Promise<void> {
  const db = await context.getDatabase();
  const now = context.clock.getTime();
  const data = { keySet: await listPublicKeys(db), revocations: await listRevocations(db, now) };
  const verification = verifyCode(code, { data, isDataCurrent: true, deviceTime: now });
  const { verdict, fields } = verification;

  const { label, explanation } = VERDICT_TEXTS[verdict];
  context.printLine(`${label}\n${explanation}`);
  if (fields !== null) {
    context.printLine(`\nName: ${fields.name}\nType: ${fields.type}`);
    for (const field of describeSignedFields(fields)) {
      context.printLine(`${field.label}: ${field.value}`);
    }
  }
  const validation = describeValidation(verification);
  if (validation) context.printLine(validation.label);
  // Sets the exit code and prints nothing more.
  if (verdict !== 'active') throw new CommanderError(1, 'verify.notValid', label);
}

export function addCredentialCommands(program: Command, context: AdminContext): void {
  program
    .command('revoke')
    .description('revoke a credential, and bar its holder from that product for its term')
    .argument('<number>', "the credential's number")
    .addOption(createReasonOption())
    .option('--refund', 'as a refund: the holder can order the product again')
    .action((number: string, { refund = false }: { refund?: boolean }) =>
      runRevoke(context, number, refund),
    );

  program
    .command('reinstate')
    .description('undo a revocation; the same code verifies again')
    .argument('<number>', "the credential's number")
    .addOption(createReasonOption())
    .action((number: string) => runReinstate(context, number));

  addExportCommand(program, context, 'credentials', createSalesExport).description(
    'export every credential that the store has issued as CSV',
  );

  program
    .command('keys')
    .description('manage the keys that sign credentials')
    .command('rotate')
    .description('sign new codes with a new key; codes signed with older keys still verify')
    .option('--retire', 'after a leak: sign every credential again and delete the older keys')
    .option('--new-secret', 'accept a SIGNING_SECRET that does not decrypt the current key')
    .action((options: RotateOptions) => runRotate(context, options));

  program
    .command('verify')
    .description('check a scanned code; the exit code is 0 only if it is valid')
    .argument('<code>', "the text of the QR code, in single quotes: 'PT1:...'")
    .action((code: string) => runVerify(context, code));
}
