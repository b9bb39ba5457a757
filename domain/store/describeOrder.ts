import { formatDate, type CalendarDate } from '../dates/calendarDate';
import type { CartItem } from './order';
import { formatPrice } from './price';
import { formatTerm } from './term';

export const REFUND_TEXTS = {
  unverified: {
    title: 'Payment not confirmed',
    message:
      'Card payments stopped before this order was confirmed, so nothing was issued. ' +
      'If your card was charged, give the agency the order number for a refund.',
  },
  due: {
    title: 'Refund on its way',
    message:
      'A payment arrived late or in the wrong amount, so nothing was issued. ' +
      'It is being refunded to your card in full.',
  },
  refunded: {
    title: 'Payment refunded',
    message:
      'A payment arrived late or in the wrong amount, so nothing was issued. ' +
      'It has been refunded to your card in full.',
  },
};

export function describeMovedStart(from: CalendarDate, to: CalendarDate): string {
  return `The start date has moved from ${formatDate(from)} to ${formatDate(to)}.`;
}

interface ItemDescription {
  name: string;
  term: string;
  price: string;
  /** Set if the chosen start date had passed by the day of issue. */
  change: string | null;
}

export function describeItems(items: CartItem[], issueDate: CalendarDate): ItemDescription[] {
  return items.map(({ name, term, startDate, price }) => ({
    name,
    term: formatTerm(term, issueDate, startDate),
    price: formatPrice(price),
    change: startDate && startDate < issueDate ? describeMovedStart(startDate, issueDate) : null,
  }));
}

/** Example: `Resident hunting licence and 2 more`. */
export function summarizeItems([firstItem, ...otherItems]: CartItem[]): string {
  return `${firstItem?.name}${otherItems.length > 0 ? ` and ${otherItems.length} more` : ''}`;
}
