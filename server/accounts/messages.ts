import type { EmailCodePurpose } from '@ptarmigan/domain/accounts/requests';

import type { MailMessage } from '../mail/mailer';

type MailContent = Omit<MailMessage, 'to'>;

const IGNORE_NOTE = 'If you did not ask for this, you can ignore this email.';

export function composeCodeMail(
  purpose: EmailCodePurpose,
  code: string,
  lifetimeMinutes: number,
): MailContent {
  const action = purpose === 'register' ? 'create your account' : 'reset your password';
  return {
    subject: 'Your Ptarmigan code',
    text:
      `Enter this code in Ptarmigan to ${action}:\n\n${code}\n\n` +
      `It works once, for ${lifetimeMinutes} minutes. ${IGNORE_NOTE}`,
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

export function composeLinkNotice(agencyName: string, accountEmail: string): MailContent {
  return {
    subject: 'Your licence record was linked to a Ptarmigan account',
    text:
      `Your customer record is now linked to the Ptarmigan account ${accountEmail}.\n\n` +
      `If this was not you, contact ${agencyName} to have it unlinked.`,
  };
}
