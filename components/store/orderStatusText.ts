import { REFUND_TEXTS } from '@ptarmigan/domain/store/describeOrder';
import type { OrderStatus } from '@ptarmigan/domain/store/orderStatus';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { KnownOrder } from '@/services/storage/ordersStorage';

export interface OrderStatusText {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const WAITING_TEXT: OrderStatusText = {
  icon: 'clock-outline',
  tone: 'blue',
  title: 'Waiting for payment',
  message: 'Pay on the payment page. This screen updates by itself.',
};

const STATUS_TEXTS: Record<OrderStatus | 'overdue' | 'lost', OrderStatusText> = {
  created: WAITING_TEXT,
  awaiting_payment: WAITING_TEXT,
  paid: {
    icon: 'clock-outline',
    tone: 'teal',
    title: 'Payment received',
    message: 'Your order is being issued. This screen updates by itself.',
  },
  overdue: {
    icon: 'clock-outline',
    tone: 'amber',
    title: 'Purchase received – licence pending',
    message:
      'Do not pay again. It will appear in your wallet once it is issued. ' +
      'If you need it now, give the agency your order number.',
  },
  lost: {
    icon: 'alert-outline',
    tone: 'amber',
    title: 'Paid, but missing at the agency',
    message:
      'The server no longer has this order. Give the agency its number before you pay again.',
  },
  fulfilled: {
    icon: 'check-circle',
    tone: 'green',
    title: 'Order complete',
    message: 'Saved on this phone, ready to show without a signal.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'red',
    title: 'Payment declined',
    message: 'The payment did not go through. You can try again with another card.',
  },
  cancelled: {
    icon: 'cancel',
    tone: 'supporting',
    title: 'Order cancelled',
    message: 'It was not paid for. Try again to put its items back in the cart.',
  },
};

export function describeOrderStatus(
  { status, refundStatus, isLost }: KnownOrder,
  isOverdue = false,
): OrderStatusText {
  if (isLost) return STATUS_TEXTS.lost;
  if (refundStatus) return { icon: 'alert-outline', tone: 'amber', ...REFUND_TEXTS[refundStatus] };
  return STATUS_TEXTS[isOverdue ? 'overdue' : status];
}
