import { isOrderAbandoned } from '@ptarmigan/domain/store/orderStatus';

import type { ServerDependencies } from '../dependencies';
import { ProcessorError, type Payment, type PaymentProcessor } from '../payments/paymentProcessor';
import { fulfilOrder } from './fulfilOrder';
import { runOrderTransaction, updateOrder } from './orderRows';
import type { OrderRow } from './tables';

// Every processor call in this module is made between transactions, holding no connection.

export const NOTICE_PATH = '/payments/notices';
const CURRENCY = 'USD';

export function getReturnUrl(appUrl: string, order: OrderRow): string {
  return `${appUrl}order/${order.id}`;
}

function requireProcessor({ payments }: ServerDependencies): PaymentProcessor {
  if (!payments)
    throw new ProcessorError('An order needs the processor, but PAYMENT_URL is unset.');
  return payments;
}

function getOrderChanges(order: OrderRow, payment: Payment, now: Date): Partial<OrderRow> {
  if (order.status === 'awaiting_payment') {
    if (payment.status === 'pending') return {};
    if (payment.status === 'declined') return { status: 'failed' };
    if (payment.status !== 'paid') return { status: 'cancelled' };
    const isCorrectAmount = payment.amount === order.total && payment.currency === CURRENCY;
    return isCorrectAmount
      ? { status: 'paid', paidAt: now }
      : { status: 'failed', refundStatus: 'due' };
  }
  if (isOrderAbandoned(order)) {
    if (order.refundStatus === 'refunded') return {};
    // The buyer may have ordered again since, so late money is refunded, not fulfilled.
    if (payment.status === 'paid') return { refundStatus: 'due' };
    if (payment.status === 'refunded') return { refundStatus: 'refunded', mailDueAt: now };
    if (payment.status !== 'pending' && order.refundStatus === 'unverified') {
      return { refundStatus: null };
    }
  }
  return {};
}

/** Stores what the processor says. Repeated and reordered reports are harmless. */
export function recordPayment(
  { db, clock }: ServerDependencies,
  order: OrderRow,
  payment: Payment,
): Promise<OrderRow> {
  if (payment.orderId !== order.id) {
    throw new ProcessorError(`Expected a payment for ${order.id}, received ${payment.orderId}.`);
  }
  return runOrderTransaction(db, order, (transaction, lockedOrder) =>
    updateOrder(transaction, lockedOrder, {
      paymentRef: payment.reference,
      ...getOrderChanges(lockedOrder, payment, clock.getTime()),
    }),
  );
}

export function createPayment(dependencies: ServerDependencies, order: OrderRow): Promise<Payment> {
  return requireProcessor(dependencies).createPayment({
    orderId: order.id,
    amount: order.total,
    currency: CURRENCY,
    returnUrl: getReturnUrl(dependencies.appUrl, order),
    noticeUrl: dependencies.publicUrl + NOTICE_PATH,
  });
}

/** Asks the processor about an order whose card form has been served. */
export async function queryPayment(
  dependencies: ServerDependencies,
  order: OrderRow,
): Promise<OrderRow> {
  const { payments } = dependencies;
  if (!payments || order.status !== 'awaiting_payment' || order.paymentRef === null) return order;
  const payment = await payments.getPayment(order.id);
  return payment.status === 'pending' ? order : recordPayment(dependencies, order, payment);
}

async function cancelPayment(dependencies: ServerDependencies, order: OrderRow): Promise<OrderRow> {
  // Without a payment to cancel, a page that is loading now could still create one.
  await createPayment(dependencies, order);
  const payment = await requireProcessor(dependencies).cancelPayment(order.id);
  return recordPayment(dependencies, order, payment);
}

/** If a processor is set, the order is cancelled only when it confirms. It may turn out to be paid. */
export async function cancelOrder(
  dependencies: ServerDependencies,
  order: OrderRow,
): Promise<OrderRow> {
  if (order.status !== 'awaiting_payment') return order;
  if (dependencies.payments) return cancelPayment(dependencies, order);
  return runOrderTransaction(dependencies.db, order, async (transaction, lockedOrder) => {
    if (lockedOrder.status !== 'awaiting_payment') return lockedOrder;
    const refundStatus = lockedOrder.paymentRef === null ? null : 'unverified';
    return updateOrder(transaction, lockedOrder, { status: 'cancelled', refundStatus });
  });
}

export async function fulfilIfPaid(
  dependencies: ServerDependencies,
  order: OrderRow,
): Promise<OrderRow> {
  if (order.status !== 'paid') return order;
  return runOrderTransaction(dependencies.db, order, async (transaction, lockedOrder) =>
    lockedOrder.status === 'paid'
      ? fulfilOrder(dependencies, transaction, lockedOrder)
      : lockedOrder,
  );
}

export async function refundIfDue(
  dependencies: ServerDependencies,
  storedOrder: OrderRow,
): Promise<OrderRow> {
  const isUnverified = storedOrder.refundStatus === 'unverified';
  const order = isUnverified ? await cancelPayment(dependencies, storedOrder) : storedOrder;
  if (order.refundStatus !== 'due') return order;
  const payment = await requireProcessor(dependencies).refundPayment(order.id);
  return recordPayment(dependencies, order, payment);
}
