import type { AccessRole } from '@ptarmigan/domain/accounts/person';
import type { EmailCodePurpose } from '@ptarmigan/domain/accounts/requests';

import type { ServerDependencies } from '../dependencies';
import type { MailMessage } from '../mail/mailer';

export type MailContent = Omit<MailMessage, 'to'>;

/** Which account asks for, or has got, access to whose record. */
export interface AccessDescription {
  role: AccessRole;
  accountEmail: string;
  customerName: string;
}

export const CODE_LIFETIME_MINUTES = 60;

const LIFETIME_NOTE = `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const IGNORE_NOTE = 'If you did not ask for this, you can ignore this email.';

export function composePasswordCodeMail(purpose: EmailCodePurpose, code: string): MailContent {
  const action = purpose === 'register' ? 'create your account' : 'reset your password';
  return {
    subject: 'Your Ptarmigan code',
    text: `Enter this code in Ptarmigan to ${action}:\n\n${code}\n\n${LIFETIME_NOTE} ${IGNORE_NOTE}`,
  };
}

/** Sent instead of a code, so that only the address's owner learns whether it has an account. */
export const WRONG_FLOW_MAILS: Record<EmailCodePurpose, MailContent> = {
  register: {
    subject: 'You already have a Ptarmigan account',
    text: `This address already has an account. Sign in, or choose "Forgot password". ${IGNORE_NOTE}`,
  },
  reset: {
    subject: 'No Ptarmigan account uses this address',
    text: `There is no password to reset. Choose "Create an account" instead. ${IGNORE_NOTE}`,
  },
};

const ACCESS_EFFECTS: Record<AccessRole, string> = {
  holder:
    'as its own. That takes the record from any account that had it as its own, and lets the ' +
    'new account decide who else carries it.',
  carrier:
    'as one of its family. That lets it show the licences, and buy, validate and report for them.',
};

export function composeConsentMail(
  { role, accountEmail, customerName }: AccessDescription,
  code: string,
): MailContent {
  return {
    subject: 'A Ptarmigan account asks for a licence record',
    text:
      `The Ptarmigan account ${accountEmail} asks to have the record of ${customerName} ` +
      `${ACCESS_EFFECTS[role]}\n\nIf you agree, give them this code:\n\n${code}\n\n` +
      `${LIFETIME_NOTE} If you do not agree, share it with nobody, and nothing changes.`,
  };
}

export function composeAccessNotice(
  { agencyName, agencyContact }: ServerDependencies,
  { role, accountEmail, customerName }: AccessDescription,
): MailContent {
  return {
    subject: 'A licence record was linked to a Ptarmigan account',
    text:
      `The Ptarmigan account ${accountEmail} now has the record of ${customerName} ` +
      `${ACCESS_EFFECTS[role]}\n\nIf this is wrong, contact ${agencyName}: ${agencyContact}`,
  };
}
