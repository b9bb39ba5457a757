import { inArray } from 'drizzle-orm';

import { unwrapQueryError } from '../database/errors';
import type { ServerDependencies } from '../dependencies';
import { cancelOrder, fulfilIfPaid, queryPayment, refundIfDue } from './settleOrder';
import { NEEDS_SWEEP, orders, type OrderRow } from './tables';

export const PAYMENT_TIMEOUT_MS = 60 * 60_000;
const BATCH_SIZE = 100;

/** Takes the orders swept longest ago, so instances share the work and no order is starved. */
function claimBatch({ db, clock }: ServerDependencies): Promise<OrderRow[]> {
  const batchIds = db
    .select({ id: orders.id })
    .from(orders)
    .where(NEEDS_SWEEP)
    .orderBy(orders.sweptAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(orders)
    .set({ sweptAt: clock.getTime() })
    .where(inArray(orders.id, batchIds))
    .returning();
}

async function sweepOrder(dependencies: ServerDependencies, order: OrderRow): Promise<void> {
  const ageMs = dependencies.clock.getTime().getTime() - order.createdAt.getTime();
  const updatePayment = ageMs >= PAYMENT_TIMEOUT_MS ? cancelOrder : queryPayment;
  const updatedOrder = await updatePayment(dependencies, order);
  await fulfilIfPaid(dependencies, updatedOrder);
  await refundIfDue(dependencies, updatedOrder);
}

/** Runs `processOrder` for all of `batch`, and then throws if any run failed. */
export async function processOrders<Row extends OrderRow>(
  batch: Row[],
  processOrder: (order: Row) => Promise<void>,
): Promise<void> {
  const failures: string[] = [];
  await Promise.all(
    batch.map((order) =>
      processOrder(order).catch((error: unknown) => {
        failures.push(`Order ${order.id}: ${String(unwrapQueryError(error))}`);
      }),
    ),
  );
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${batch.length} orders failed. ${failures[0]}`);
  }
}

/** Finishes what a closed app, a lost notice or a crash left. One failure stops no other order. */
export async function sweepOrders(dependencies: ServerDependencies): Promise<void> {
  await processOrders(await claimBatch(dependencies), (order) => sweepOrder(dependencies, order));
}
