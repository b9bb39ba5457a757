import { acknowledgementSchema, type Acknowledgement } from '@ptarmigan/domain/api';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import { isCarrying } from '../accounts/access';
import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import {
  cancelOrder,
  createPayment,
  fulfilIfPaid,
  NOTICE_PATH,
  recordPayment,
} from '../orders/settleOrder';
import { orders } from '../orders/tables';
import { sendPaymentPage } from './paymentPage';
import { ProcessorError } from './paymentProcessor';

function registerPageRoute(server: ApiServer, dependencies: ServerDependencies): void {
  server.get(
    '/pay/:token',
    { schema: { summary: 'The hosted payment page', params: v.object({ token: v.string() }) } },
    async (request, reply) => {
      const [storedOrder] = await dependencies.db
        .select()
        .from(orders)
        .where(eq(orders.paymentToken, request.params.token));
      if (!storedOrder) return sendPaymentPage(reply.status(404), dependencies);
      if (storedOrder.status !== 'awaiting_payment') {
        return sendPaymentPage(reply, dependencies, storedOrder);
      }

      try {
        // A buyer who has lost the record would pay for credentials that only others receive.
        if (!(await isCarrying(dependencies.db, storedOrder.accountId, storedOrder.customerId))) {
          return sendPaymentPage(reply, dependencies, await cancelOrder(dependencies, storedOrder));
        }
        const payment = await createPayment(dependencies, storedOrder);
        // The reference is stored before the form is served, so the sweep finds every charge.
        const order = await recordPayment(dependencies, storedOrder, payment);
        return sendPaymentPage(reply, dependencies, order, payment);
      } catch (error) {
        if (!(error instanceof ProcessorError)) throw error;
        request.log.error({ cause: error.message }, 'Payment page failed');
        return sendPaymentPage(reply.status(503), dependencies, storedOrder);
      }
    },
  );
}

function registerNoticeRoute(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, payments } = dependencies;
  // The signature covers the bytes as sent, so the body must not be parsed first.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.post(
    NOTICE_PATH,
    {
      schema: {
        summary: "Receive the processor's signed notice",
        response: { 200: acknowledgementSchema },
      },
    },
    async ({ body, headers }): Promise<Acknowledgement> => {
      const payment = Buffer.isBuffer(body) && payments?.verifyNotice(body, headers);
      if (!payment) {
        throw new HttpError(400, 'invalid_notice', 'The notice has an invalid signature or body.');
      }
      const [order] = await db.select().from(orders).where(eq(orders.id, payment.orderId));
      if (!order) throw new HttpError(404, 'unknown_order', `No order has id ${payment.orderId}.`);

      await fulfilIfPaid(dependencies, await recordPayment(dependencies, order, payment));
      return { ok: true };
    },
  );
}

export function registerPaymentRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  registerPageRoute(server, dependencies);
  server.register(async (scope: ApiServer) => registerNoticeRoute(scope, dependencies));
}
