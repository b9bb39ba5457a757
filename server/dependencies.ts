import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { PaymentProcessor } from './payments/paymentProcessor';

export interface Clock {
  getTime: () => Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

export interface ServerDependencies {
  db: Database;
  mailer: Mailer;
  /** Null when no processor is configured: free products work and paid ones are refused. */
  payments: PaymentProcessor | null;
  clock: Clock;
  signingSecret: string;
  agencyName: string;
  /** Free text with a phone number, an e-mail address or a web address. */
  agencyContact: string;
  /** The address at which phones reach this server, without a trailing slash. */
  publicUrl: string;
  /** The prefix of links that open the app, with a trailing slash. */
  appUrl: string;
}
