import type { LinkRequest } from '@ptarmigan/domain/accounts/requests';

import { lockCustomer } from '../customers/lockCustomer';
import type { Customer } from '../customers/tables';
import type { Transaction } from '../database/connection';
import { unwrapQueryError } from '../database/errors';
import { getNumberKey } from '../database/numberKey';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { isCarrying } from './access';
import { limitWrongGuesses, type AttemptCounter } from './attemptLimits';
import {
  findHolder,
  grantAccess,
  listCarriers,
  removeApprovedCarriers,
  revokeAccess,
} from './carriers';
import { getConsentPurpose, listApprovers, sendConsentCodes, type Applicant } from './consent';
import { consumeCode, createCodeError, findCode, type EmailCode } from './emailCodes';
import { findCustomer } from './findCustomer';
import { composeAccessNotice } from './messages';

/** The record that a request names, and the mailed code that came with it. */
interface Claim {
  customer: Customer;
  code?: EmailCode;
}

type ClaimOutcome =
  | { status: 'needsConsent'; approvers: string[] }
  | { status: 'granted'; formerHolderEmail?: string };

/** A wrong birth date and a wrong code get one reply, so this needs no limit on guesses. */
async function identifyByCode(
  dependencies: ServerDependencies,
  applicant: Applicant,
  customer: Customer | undefined,
  codeText: string,
): Promise<Claim> {
  const code = await findCode(dependencies, getConsentPurpose(applicant, customer?.id), codeText);
  if (!customer || !code) throw createCodeError();
  return { customer, code };
}

async function sendRecoveryCodes(
  dependencies: ServerDependencies,
  applicant: Applicant,
  customer: Customer,
): Promise<void> {
  const { db, clock } = dependencies;
  const approvers = await listApprovers(db, customer, applicant.role, clock.getTime());
  if (approvers.length === 0 && customer.email !== null) approvers.push(customer.email);
  await sendConsentCodes(dependencies, applicant, customer, approvers);
}

/**
 * Applies the limits on guessing one number's birth date. Past them, the reply no longer says
 * whether the date was right: only the record's mailbox learns that, with a code.
 */
async function identifyByBirthDate(
  dependencies: ServerDependencies,
  applicant: Applicant,
  customer: Customer | undefined,
  numberKey: string,
): Promise<Claim> {
  const { agencyName } = dependencies;
  if (customer?.email === applicant.accountEmail) return { customer };
  const counters: AttemptCounter[] = [
    ['linkByNumberAndAccount', `${numberKey} ${applicant.accountId}`],
    ['linkByNumber', numberKey],
  ];
  try {
    return await limitWrongGuesses(dependencies, counters, async () => {
      if (customer) return { customer };
      const message = `We could not find one record with that date of birth and number. Check both, try another number, or contact ${agencyName}.`;
      throw new HttpError(422, 'link_mismatch', message);
    });
  } catch (error) {
    if (!(error instanceof HttpError && error.statusCode === 429)) throw error;
    if (customer) {
      // Not awaited, or the time that mail takes would confirm the birth date.
      sendRecoveryCodes(dependencies, applicant, customer).catch((cause: unknown) =>
        applicant.logger.error({ cause: String(unwrapQueryError(cause)) }, 'Link code not sent'),
      );
    }
    const message =
      'Too many wrong dates of birth have been tried with this number. If yours is right and the ' +
      'record has an email address, we are sending a code there. Otherwise use another licence ' +
      `number of the same person, or contact ${agencyName}.`;
    throw new HttpError(429, 'code_required', message, error.details);
  }
}

async function settleClaim(
  { clock, agencyName }: ServerDependencies,
  transaction: Transaction,
  { accountId, role }: Applicant,
  { customer: { id: customerId }, code }: Claim,
): Promise<ClaimOutcome> {
  const updatedAt = clock.getTime();
  const customer = await lockCustomer(transaction, customerId, 'update');
  const barredAccounts = await listCarriers(transaction, customerId, 'barred');
  if (barredAccounts.some((account) => account.accountId === accountId)) {
    const message = `${agencyName} took this record off your account. Contact them to get it back.`;
    throw new HttpError(403, 'link_barred', message);
  }

  const approvers = await listApprovers(transaction, customer, role, updatedAt);
  if (approvers.length === 0 && barredAccounts.length > 0) {
    const message = `Only ${agencyName} can put this record on an account. Contact them.`;
    throw new HttpError(403, 'link_barred', message);
  }
  if (code) {
    // The code's recipient may have lost the record since it was mailed.
    const isApproved = approvers.length === 0 || approvers.includes(code.email);
    if (!isApproved || !(await consumeCode(transaction, code))) throw createCodeError();
  } else if (approvers.length > 0) {
    return { status: 'needsConsent', approvers };
  }

  const formerHolder = role === 'holder' ? await findHolder(transaction, customerId) : undefined;
  if (formerHolder) {
    const change = { accountId: formerHolder.id, customerId, updatedAt };
    await revokeAccess(transaction, change, 'removed');
    // A holder who did not agree may be an impostor, so the consents that it gave end too.
    if (code?.email !== formerHolder.email) {
      await removeApprovedCarriers(transaction, change, formerHolder);
    }
  }
  await grantAccess(transaction, { accountId, customerId, updatedAt }, role);
  return { status: 'granted', formerHolderEmail: formerHolder?.email };
}

function maskEmail(email: string): string {
  return email.replace(/(?<=.)[^@]*/, '•••');
}

/**
 * Gives the applicant its role on an existing record. If someone must agree first, mails them a
 * code and throws `code_required`; the same request with that code then succeeds.
 */
export async function linkExistingCustomer(
  dependencies: ServerDependencies,
  applicant: Applicant,
  request: LinkRequest,
): Promise<void> {
  const { db, mailer } = dependencies;
  const { accountId, role, logger } = applicant;
  const match = await findCustomer(db, request);
  // A retry after a lost reply.
  if (role === 'carrier' && match && (await isCarrying(db, accountId, match.id))) return;

  const claim = await (request.code
    ? identifyByCode(dependencies, applicant, match, request.code)
    : limitWrongGuesses(dependencies, [['linkByAccount', accountId]], () =>
        identifyByBirthDate(dependencies, applicant, match, getNumberKey(request.number)),
      ));
  const { customer, code } = claim;

  const outcome = await db.transaction((transaction) =>
    settleClaim(dependencies, transaction, applicant, claim),
  );
  if (outcome.status === 'needsConsent') {
    const recipients = await sendConsentCodes(dependencies, applicant, customer, outcome.approvers);
    const message = `This record needs permission. We emailed a code to ${recipients.map(maskEmail).join(' and another to ')}.`;
    throw new HttpError(403, 'code_required', message);
  }

  const notice = composeAccessNotice(dependencies, { ...applicant, customerName: customer.name });
  for (const to of new Set([customer.email, outcome.formerHolderEmail])) {
    if (!to || to === code?.email) continue;
    // An outdated address on the record must not keep its holder from their licences.
    await mailer
      .sendMail({ to, ...notice })
      .catch((error) => logger.error({ accountId, cause: String(error) }, 'Link notice failed'));
  }
}
