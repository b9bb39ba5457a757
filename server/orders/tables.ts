import type { CartItem, Declaration } from '@ptarmigan/domain/store/order';
import { ORDER_STATUSES, REFUND_STATUSES } from '@ptarmigan/domain/store/orderStatus';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import { customers } from '../customers/tables';
import { timestamptz } from '../database/columns';

export const NEEDS_SWEEP = sql`status in ('awaiting_payment', 'paid') or refund_status in ('unverified', 'due')`;

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    // A copy, so a later catalogue changes neither the price nor what is issued.
    items: jsonb().$type<CartItem[]>().notNull(),
    /** In cents. */
    total: bigint({ mode: 'number' }).notNull(),
    /** Signed at `createdAt`. */
    declaration: jsonb().$type<Declaration>().notNull(),
    /** The random part of the payment page's address. */
    paymentToken: text().notNull().unique('orders_payment_token_unique'),
    /** Null until the processor has a payment for the order. */
    paymentRef: text(),
    refundStatus: text({ enum: REFUND_STATUSES }),
    credentialIds: uuid().array().notNull(),
    createdAt: timestamptz().notNull(),
    paidAt: timestamptz(),
    sweptAt: timestamptz().notNull(),
    /** When to send the receipt or the notice of a refund. Null if there is nothing to send. */
    mailDueAt: timestamptz(),
  },
  (table) => [
    index('orders_customer_index').on(table.customerId),
    index('orders_sweep_index').on(table.sweptAt).where(NEEDS_SWEEP),
    index('orders_mail_index')
      .on(table.mailDueAt)
      .where(sql`mail_due_at is not null`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
