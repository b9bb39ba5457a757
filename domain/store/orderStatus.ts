export const ORDER_STATUSES = [
  'created',
  'awaiting_payment',
  'paid',
  'failed',
  'cancelled',
  'fulfilled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/**
 * For money that an order could not accept. `unverified` means that the order was cancelled while
 * no processor was set, so its card may have been charged.
 */
export const REFUND_STATUSES = ['unverified', 'due', 'refunded'] as const;

/** An order never leaves any other status. */
export const OPEN_ORDER_STATUSES: OrderStatus[] = ['created', 'awaiting_payment', 'paid'];

const FULFILMENT_TIMEOUT_MS = 10 * 60_000;

export function isOrderOpen({ status }: { status: OrderStatus }): boolean {
  return OPEN_ORDER_STATUSES.includes(status);
}

/** True if the order has closed without issuing anything. */
export function isOrderAbandoned({ status }: { status: OrderStatus }): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** True once `order` is closed and `credentials` include all that it issued. */
export function isOrderFinished(
  order: { status: OrderStatus; credentialIds: string[] },
  credentials: readonly { id: string }[],
): boolean {
  const isHeld = (credentialId: string): boolean =>
    credentials.some(({ id }) => id === credentialId);
  return !isOrderOpen(order) && order.credentialIds.every(isHeld);
}

export function isTransitionAllowed(
  order: { status: OrderStatus; total: number },
  nextStatus: OrderStatus,
): boolean {
  switch (order.status) {
    case 'created':
      return nextStatus === (order.total === 0 ? 'fulfilled' : 'awaiting_payment');
    case 'awaiting_payment':
      return nextStatus === 'paid' || nextStatus === 'failed' || nextStatus === 'cancelled';
    case 'paid':
      return nextStatus === 'fulfilled';
    case 'failed':
    case 'cancelled':
    case 'fulfilled':
      return false;
  }
}

/** True once a paid order has waited 10 minutes for its credentials. */
export function isFulfilmentOverdue(
  { status, paidAt }: { status: OrderStatus; paidAt: string | null },
  nowMs: number,
): boolean {
  return (
    status === 'paid' && paidAt !== null && nowMs - Date.parse(paidAt) >= FULFILMENT_TIMEOUT_MS
  );
}
