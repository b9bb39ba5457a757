import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { describeItems, REFUND_TEXTS } from '@ptarmigan/domain/store/describeOrder';
import { formatPrice } from '@ptarmigan/domain/store/price';
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';

import type { ServerDependencies } from '../dependencies';
import { loadCustomerName } from '../orders/orderRows';
import { getReturnUrl } from '../orders/settleOrder';
import type { OrderRow } from '../orders/tables';
import type { Payment } from './paymentProcessor';

const TEMPLATE = readFileSync(new URL('paymentPage.mustache', import.meta.url), 'utf8');
const STYLES = readFileSync(new URL('paymentPage.css', import.meta.url), 'utf8');
const STYLES_HASH = hash('sha256', STYLES, 'base64');

function describePage(
  order: OrderRow | undefined,
  hasForm: boolean,
): { title: string; message?: string } {
  if (hasForm) return { title: 'Pay by card' };
  if (order?.refundStatus) return REFUND_TEXTS[order.refundStatus];
  switch (order?.status) {
    case undefined:
      return { title: 'Order not found', message: 'Open the order in the app and try again.' };
    case 'created':
    case 'awaiting_payment':
      return {
        title: 'Card payments are unavailable',
        message: 'Your order is saved. Try again from the app in a few minutes.',
      };
    case 'paid':
    case 'fulfilled':
      return { title: 'Payment received', message: 'There is nothing more to pay for this order.' };
    case 'failed':
      return { title: 'Payment declined', message: 'You can try again from the app.' };
    case 'cancelled':
      return { title: 'Order cancelled', message: 'You can order again from the app.' };
  }
}

/** An app link such as `ptarmigan://` has no origin, so CSP names its scheme. */
function getCspSource(url: string): string {
  const { origin, protocol } = new URL(url);
  return origin === 'null' ? protocol : origin;
}

// Browsers apply form-action to the redirect after the post too, so it includes the app's link.
function buildCsp(formUrl: string | undefined, appUrl: string): string {
  const formTargets = formUrl ? `${getCspSource(formUrl)} ${getCspSource(appUrl)}` : "'none'";
  return [
    "default-src 'none'",
    `style-src 'sha256-${STYLES_HASH}'`,
    'img-src data:',
    `form-action ${formTargets}`,
    "frame-ancestors 'none'",
    "base-uri 'none'",
  ].join('; ');
}

/** Sends the card form if `order` can be paid through `payment`, and otherwise the reason. */
export async function sendPaymentPage(
  reply: FastifyReply,
  { agencyName, appUrl, clock, db }: ServerDependencies,
  order?: OrderRow,
  payment?: Payment,
): Promise<FastifyReply> {
  const form = order?.status === 'awaiting_payment' ? payment : undefined;
  const html = Mustache.render(TEMPLATE, {
    ...describePage(order, form !== undefined),
    styles: STYLES,
    agencyName,
    form,
    returnUrl: order ? getReturnUrl(appUrl, order) : appUrl,
    total: order && formatPrice(order.total),
    customerName: order && (await loadCustomerName(db, order.customerId)),
    items: order && describeItems(order.items, getAlaskaDate(order.paidAt ?? clock.getTime())),
  });
  return reply
    .header('content-security-policy', buildCsp(form?.formUrl, appUrl))
    .type('text/html; charset=utf-8')
    .send(html);
}
