import { uuidSchema } from '@ptarmigan/domain/schemas';
import {
  eligibilityResponseSchema,
  orderSchema,
  ordersResponseSchema,
  type Order,
} from '@ptarmigan/domain/store/order';
import { eligibilityRequestSchema, orderRequestSchema } from '@ptarmigan/domain/store/requests';
import { desc, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import {
  createNotCarriedError,
  requireCarriedCustomer,
  selectRemovedIds,
} from '../accounts/access';
import { recordAttempt } from '../accounts/attemptLimits';
import { createAuthenticator, SESSION_SECURITY } from '../accounts/sessions';
import { customers } from '../customers/tables';
import { unwrapQueryError } from '../database/errors';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import { ProcessorError } from '../payments/paymentProcessor';
import { assessOrder, type Buyer } from './assessOrder';
import { isCarriedOrder, loadCustomerName } from './orderRows';
import { placeOrder } from './placeOrder';
import { cancelOrder, fulfilIfPaid, queryPayment } from './settleOrder';
import { orders, type OrderRow } from './tables';

const MAX_LISTED_ORDERS = 200;

const ORDER_ROUTE_SCHEMA = {
  security: SESSION_SECURITY,
  params: v.object({ id: v.string() }),
  response: { 200: orderSchema },
};

function serializeOrder(row: OrderRow, customerName: string, publicUrl: string): Order {
  return {
    id: row.id,
    userId: row.accountId,
    customerId: row.customerId,
    customerName,
    items: row.items,
    total: row.total,
    status: row.status,
    refundStatus: row.refundStatus,
    paymentRef: row.paymentRef,
    paymentUrl: row.status === 'awaiting_payment' ? `${publicUrl}/pay/${row.paymentToken}` : null,
    declaration: row.declaration,
    credentialIds: row.credentialIds,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
  };
}

export function registerOrderRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, publicUrl } = dependencies;
  const authenticateRequest = createAuthenticator(dependencies);

  async function identifyBuyer(request: FastifyRequest, customerId?: string): Promise<Buyer> {
    const principal = await authenticateRequest(request);
    const ownId = principal.customerId;
    return {
      accountId: principal.accountId,
      customerId: await requireCarriedCustomer(db, principal, customerId),
      accountHolderName: ownId === null ? undefined : await loadCustomerName(db, ownId),
    };
  }

  async function buildResponse(order: OrderRow): Promise<Order> {
    return serializeOrder(order, await loadCustomerName(db, order.customerId), publicUrl);
  }

  async function loadCarriedOrder(request: FastifyRequest, orderId: string): Promise<OrderRow> {
    const { accountId } = await authenticateRequest(request);
    const query = db
      .select({
        order: orders,
        isCarried: isCarriedOrder(accountId),
        removedIds: selectRemovedIds(accountId),
      })
      .from(orders)
      .where(eq(orders.id, orderId));
    const [row] = v.is(uuidSchema, orderId) ? await query : [];
    if (row?.isCarried) return row.order;
    // A phone takes `unknown_order` for a paid order to mean that the server has lost it.
    if (row?.removedIds.includes(row.order.customerId)) throw createNotCarriedError();
    throw new HttpError(404, 'unknown_order', 'Your account has no such order.');
  }

  /** Returns `order` unchanged if `runStep` fails. The next poll or the sweep repeats the step. */
  async function attemptStep(
    request: FastifyRequest,
    runStep: typeof queryPayment,
    order: OrderRow,
  ): Promise<OrderRow> {
    try {
      return await runStep(dependencies, order);
    } catch (error) {
      const cause = String(unwrapQueryError(error));
      request.log.error({ orderId: order.id, step: runStep.name, cause }, 'Order step failed');
      return order;
    }
  }

  server.post(
    '/eligibility',
    {
      schema: {
        summary: 'Price an order and list any reasons to refuse it, without placing it',
        security: SESSION_SECURITY,
        body: eligibilityRequestSchema,
        response: { 200: eligibilityResponseSchema },
      },
    },
    async (request) => {
      const buyer = await identifyBuyer(request, request.body.customerId);
      const { total, refusals } = await db.transaction((transaction) =>
        assessOrder(dependencies, transaction, buyer, request.body),
      );
      return { eligible: refusals.length === 0, total, refusals };
    },
  );

  server.post(
    '/orders',
    {
      schema: {
        summary: 'Place an order, or return the one that the request repeats',
        security: SESSION_SECURITY,
        body: orderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async (request) => {
      const buyer = await identifyBuyer(request, request.body.customerId);
      await recordAttempt(dependencies, 'ordersByAccount', buyer.accountId);
      return buildResponse(await placeOrder(dependencies, buyer, request.body));
    },
  );

  server.get(
    '/orders',
    {
      schema: {
        summary: `List the latest ${MAX_LISTED_ORDERS} orders of everyone whom the account carries`,
        security: SESSION_SECURITY,
        response: { 200: ordersResponseSchema },
      },
    },
    async (request) => {
      const { accountId } = await authenticateRequest(request);
      const rows = await db
        .select({ order: orders, name: customers.name })
        .from(orders)
        .innerJoin(customers, eq(customers.id, orders.customerId))
        .where(isCarriedOrder(accountId))
        .orderBy(desc(orders.createdAt))
        .limit(MAX_LISTED_ORDERS);
      return { orders: rows.map(({ order, name }) => serializeOrder(order, name, publicUrl)) };
    },
  );

  server.get(
    '/orders/:id',
    { schema: { summary: 'Get an order, and fulfil it if it is paid', ...ORDER_ROUTE_SCHEMA } },
    async (request) => {
      const storedOrder = await loadCarriedOrder(request, request.params.id);
      const order = await attemptStep(request, queryPayment, storedOrder);
      return buildResponse(await attemptStep(request, fulfilIfPaid, order));
    },
  );

  server.post(
    '/orders/:id/cancel',
    { schema: { summary: 'Cancel an order unless it has been paid', ...ORDER_ROUTE_SCHEMA } },
    async (request) => {
      const storedOrder = await loadCarriedOrder(request, request.params.id);
      const order = await cancelOrder(dependencies, storedOrder).catch((error: unknown) => {
        if (!(error instanceof ProcessorError)) throw error;
        request.log.error({ cause: error.message }, 'Cancellation failed');
        const message = 'We could not confirm that this order is unpaid. Try again soon.';
        throw new HttpError(503, 'processor_unavailable', message);
      });
      return buildResponse(await attemptStep(request, fulfilIfPaid, order));
    },
  );
}
