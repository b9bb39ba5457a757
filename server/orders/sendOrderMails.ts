import { formatAlaskaDateTime, getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { describeItems, REFUND_TEXTS } from '@ptarmigan/domain/store/describeOrder';
import { formatPrice } from '@ptarmigan/domain/store/price';
import { addMinutes, differenceInDays } from 'date-fns';
import { and, eq, getTableColumns, inArray, lte } from 'drizzle-orm';

import type { MailContent } from '../accounts/messages';
import { accounts } from '../accounts/tables';
import type { ServerDependencies } from '../dependencies';
import { loadCustomerName } from './orderRows';
import { processOrders } from './sweepOrders';
import { orders, type OrderRow } from './tables';

type AddressedOrder = OrderRow & { email: string };

const BATCH_SIZE = 10;
const MAX_BATCHES_PER_RUN = 20;
const RETRY_DELAY_MINUTES = 15;
const RETRY_DAYS = 7;

function composeOrderMail(
  { agencyName, agencyContact }: ServerDependencies,
  order: OrderRow,
  customerName: string,
): MailContent {
  const { title, message } = order.refundStatus
    ? REFUND_TEXTS[order.refundStatus]
    : { title: 'Your receipt', message: 'This receipt is not a licence. Show yours in the app.' };
  const itemLines = describeItems(order.items, getAlaskaDate(order.paidAt ?? order.createdAt)).map(
    ({ name, term, price, change }) => `${name} (${term}): ${price}${change ? `\n${change}` : ''}`,
  );
  const lines = [
    `For ${customerName}`,
    '',
    ...itemLines,
    `Total: ${formatPrice(order.total)}`,
    '',
    message,
    '',
    `Signed by ${order.declaration.signature}, ${formatAlaskaDateTime(order.createdAt)}`,
    `Order number: ${order.id}`,
    `Contact ${agencyName}: ${agencyContact}`,
  ];
  return { subject: `Ptarmigan: ${title}`, text: lines.join('\n') };
}

/** Postpones the due mails that it returns, so no other instance sends them and a failure retries. */
function claimBatch({ db, clock }: ServerDependencies): Promise<AddressedOrder[]> {
  const batchIds = db
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.mailDueAt, clock.getTime()))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(orders)
    .set({ mailDueAt: addMinutes(clock.getTime(), RETRY_DELAY_MINUTES) })
    .from(accounts)
    .where(and(inArray(orders.id, batchIds), eq(accounts.id, orders.accountId)))
    .returning({ ...getTableColumns(orders), email: accounts.email });
}

async function sendOrderMail(
  dependencies: ServerDependencies,
  order: AddressedOrder,
): Promise<void> {
  const { db, clock, mailer } = dependencies;
  const clearMail = (): Promise<unknown> =>
    db.update(orders).set({ mailDueAt: null }).where(eq(orders.id, order.id));
  const isLastAttempt = differenceInDays(clock.getTime(), order.sweptAt) >= RETRY_DAYS;
  if (isLastAttempt) await clearMail();

  const customerName = await loadCustomerName(db, order.customerId);
  await mailer.sendMail({
    to: order.email,
    ...composeOrderMail(dependencies, order, customerName),
  });
  await clearMail();
}

/** Mails each due receipt or refund notice to the account that placed the order. */
export async function sendOrderMails(dependencies: ServerDependencies): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex += 1) {
    const batch = await claimBatch(dependencies);
    await processOrders(batch, (order) => sendOrderMail(dependencies, order));
    if (batch.length < BATCH_SIZE) return;
  }
}
