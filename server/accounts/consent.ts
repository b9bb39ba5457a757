import { isAdult, type AccessRole } from '@ptarmigan/domain/accounts/person';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { FastifyBaseLogger } from 'fastify';

import type { Customer } from '../customers/tables';
import type { QueryExecutor } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { findHolder, listCarriers } from './carriers';
import { sendCode } from './emailCodes';
import { composeConsentMail, type MailContent } from './messages';

/** An account that asks for access to a record. */
export interface Applicant {
  accountId: string;
  accountEmail: string;
  role: AccessRole;
  logger: FastifyBaseLogger;
}

/** A code gives one account one role for one record. */
export function getConsentPurpose({ role, accountId }: Applicant, customerId = ''): string {
  return `${role}:${accountId}:${customerId}`;
}

/**
 * The addresses that can each agree to `role` on the record. If there is none, no consent is needed,
 * unless the record has a barred account.
 */
export async function listApprovers(
  db: QueryExecutor,
  customer: Customer,
  role: AccessRole,
  now: Date,
): Promise<string[]> {
  const holderEmail = (await findHolder(db, customer.id))?.email;
  const carrierEmail = (await listCarriers(db, customer.id))[0]?.email;
  const accountEmail = holderEmail ?? carrierEmail;
  const barredAccounts = await listCarriers(db, customer.id, 'barred');
  const isAddressBarred = barredAccounts.some(({ email }) => email === customer.email);
  const recordEmail = isAddressBarred ? null : customer.email;
  // A barred user knows the birth date and a number, and can create another account.
  if (!accountEmail && barredAccounts.length > 0) return recordEmail ? [recordEmail] : [];

  if (role === 'carrier') {
    const adultEmail = isAdult(customer.dob, getAlaskaDate(now)) ? recordEmail : null;
    const approver = holderEmail ?? adultEmail ?? carrierEmail;
    return approver ? [approver] : [];
  }
  // The address on the record can claim it, so whoever took it first cannot keep it.
  return accountEmail ? [...new Set([accountEmail, recordEmail ?? accountEmail])] : [];
}

/** Mails a code to each of `approvers`. Returns those reached, and throws if none was. */
export async function sendConsentCodes(
  dependencies: ServerDependencies,
  applicant: Applicant,
  customer: Customer,
  approvers: string[],
): Promise<string[]> {
  const purpose = getConsentPurpose(applicant, customer.id);
  const composeMail = (code: string): MailContent =>
    composeConsentMail({ ...applicant, customerName: customer.name }, code);
  const results = await Promise.allSettled(
    approvers.map((email) =>
      sendCode(dependencies, { email, purpose, composeMail }, applicant.logger),
    ),
  );
  const reachedApprovers = approvers.filter((_, index) => results[index]?.status === 'fulfilled');
  if (reachedApprovers.length === 0 && results[0]?.status === 'rejected') throw results[0].reason;
  return reachedApprovers;
}
