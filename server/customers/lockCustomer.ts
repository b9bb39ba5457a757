import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { customers, type Customer } from './tables';

/**
 * Reads a customer, and keeps its details from changing until `transaction` ends. Take `update`
 * before changing who has access to the record, or deciding anything from that.
 */
export async function lockCustomer(
  transaction: Transaction,
  customerId: string,
  lockStrength: 'share' | 'update',
): Promise<Customer> {
  const [customer] = await transaction
    .select()
    .from(customers)
    .where(eq(customers.id, customerId))
    .for(lockStrength);
  if (!customer) throw new Error(`No customer has id ${customerId}.`);
  return customer;
}
