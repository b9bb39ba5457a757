import * as v from 'valibot';

import { httpUrlSetting, readSettings, secretSetting, type Environment } from '../settings';
import { createHttpProcessor } from './httpProcessor';
import type { PaymentProcessor } from './paymentProcessor';

const paymentSettingsSchema = v.object({
  PAYMENT_URL: httpUrlSetting,
  PAYMENT_SECRET: secretSetting,
});

/** Returns null if neither setting is set. Throws an OperatorError if only one is. */
export function createProcessorFromSettings(environment: Environment): PaymentProcessor | null {
  if (!environment.PAYMENT_URL && !environment.PAYMENT_SECRET) return null;
  const settings = readSettings(paymentSettingsSchema, environment);
  return createHttpProcessor(settings.PAYMENT_URL, settings.PAYMENT_SECRET);
}
