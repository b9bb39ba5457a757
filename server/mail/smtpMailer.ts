import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

// Below the app's 15 s request timeout, so that the user sees why no code arrived.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
