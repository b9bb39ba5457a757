import type { Environment } from '../settings';
import type { PaymentProcessor } from './paymentProcessor';

// UNIMPLEMENTED
export function createProcessorFromSettings(_environment: Environment): PaymentProcessor | null {
  return null;
}
