import { randomBytes } from 'node:crypto';

import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { formatPrice } from '@ptarmigan/domain/store/price';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import type { Clock } from '@ptarmigan/server/dependencies';
import { HttpError } from '@ptarmigan/server/http/httpError';
import {
  createHttpProcessor,
  SIGNATURE_HEADER,
  signNotice,
} from '@ptarmigan/server/payments/httpProcessor';
import type {
  Payment,
  PaymentProcessor,
  PaymentRequest,
} from '@ptarmigan/server/payments/paymentProcessor';
import type { FastifyInstance } from 'fastify';

import { sendPage } from '../renderPage';

export const TEST_CARDS = { approved: '4242 4242 4242 4242', declined: '4000 0000 0000 0002' };
export const PAYMENT_SECRET = 'development-only-payment-secret-0001';
export const API_PREFIX = '/processor';

type FakePayment = Payment & PaymentRequest & { createdAt: Date };
type OrderRoute = { Params: { orderId: string } };

export interface FakeProcessor {
  /** The server's real client, pointed at this fake. */
  client: PaymentProcessor;
  paymentsByOrderId: Map<string, FakePayment>;
  /** Set to false to lose the notices that follow a card post. */
  sendsNotices: boolean;
  /** Awaited before each API request. Replace it to delay requests or to fail them. */
  interceptRequest: () => Promise<void>;
  /** Posts a notice for the order's payment, and resolves to the HTTP status of the reply. */
  sendNotice: (orderId: string, overrides?: Partial<Payment>, secret?: string) => Promise<number>;
}

const PAGE = `
<article>
  <h2>Test cards</h2>
  <p><code>{{cards.approved}}</code> is approved.</p>
  <p><code>{{cards.declined}}</code> is declined, as is any other number.</p>
  <p>Use any expiry, security code and name.</p>
</article>
<h2>Charges</h2>
{{#charges}}<article><h3>{{amount}} {{status}}</h3><p>{{time}}<br />Order {{orderId}}</p></article>{{/charges}}
{{^charges}}<p>No charges yet. One appears here when a payment page opens.</p>{{/charges}}`;

/** The other end of the protocol in docs/payments.md, in memory, with a page at `/payments`. */
export function registerFakeProcessor(
  toolsServer: FastifyInstance,
  { toolsUrl, clock }: { toolsUrl: string; clock: Clock },
): FakeProcessor {
  const paymentsByOrderId = new Map<string, FakePayment>();

  function getPayment(orderId: string): FakePayment {
    const payment = paymentsByOrderId.get(orderId);
    if (!payment) throw new HttpError(404, 'unknown_payment', `Order ${orderId} has no payment.`);
    return payment;
  }

  function createPayment(request: PaymentRequest): FakePayment {
    const payment = paymentsByOrderId.get(request.orderId) ?? {
      ...request,
      reference: `pay_${randomBytes(8).toString('hex')}`,
      status: 'pending',
      formUrl: `${toolsUrl}/cards/${request.orderId}`,
      instructions: `Test mode: ${TEST_CARDS.approved} is approved, and other cards are declined.`,
      createdAt: clock.getTime(),
    };
    paymentsByOrderId.set(request.orderId, payment);
    return payment;
  }

  function changeStatus(
    orderId: string,
    from: Payment['status'],
    to: Payment['status'],
  ): FakePayment {
    const payment = getPayment(orderId);
    if (payment.status === from) payment.status = to;
    return payment;
  }

  const processor: FakeProcessor = {
    client: createHttpProcessor(toolsUrl + API_PREFIX, PAYMENT_SECRET),
    paymentsByOrderId,
    sendsNotices: true,
    interceptRequest: async () => {},
    sendNotice: async (orderId, overrides, secret = PAYMENT_SECRET) => {
      const payment = getPayment(orderId);
      const body = JSON.stringify({ ...payment, ...overrides });
      const headers = {
        'content-type': 'application/json',
        [SIGNATURE_HEADER]: signNotice(body, secret),
      };
      const response = await fetch(payment.noticeUrl, { method: 'POST', headers, body });
      return response.status;
    },
  };

  async function registerApiRoutes(api: FastifyInstance): Promise<void> {
    api.addHook('onRequest', async ({ headers }) => {
      if (headers.authorization !== `Bearer ${PAYMENT_SECRET}`) {
        throw new HttpError(401, 'invalid_secret', 'The bearer token is not PAYMENT_SECRET.');
      }
      await processor.interceptRequest();
    });
    api.put<OrderRoute & { Body: Omit<PaymentRequest, 'orderId'> }>(
      '/payments/:orderId',
      ({ params, body }) => createPayment({ ...body, orderId: params.orderId }),
    );
    api.get<OrderRoute>('/payments/:orderId', ({ params }) => getPayment(params.orderId));
    api.post<OrderRoute>('/payments/:orderId/cancel', ({ params }) =>
      changeStatus(params.orderId, 'pending', 'cancelled'),
    );
    api.post<OrderRoute>('/payments/:orderId/refund', ({ params }) =>
      changeStatus(params.orderId, 'paid', 'refunded'),
    );
  }
  toolsServer.register(registerApiRoutes, { prefix: API_PREFIX });

  toolsServer.post<OrderRoute & { Body: { cardNumber?: string } }>(
    '/cards/:orderId',
    async ({ params: { orderId }, body }, reply) => {
      const isApproved =
        normalizeIdentifier(body.cardNumber ?? '') === normalizeIdentifier(TEST_CARDS.approved);
      const payment = changeStatus(orderId, 'pending', isApproved ? 'paid' : 'declined');
      // The fault switch can drop the notice. The server's status query then finds the payment.
      if (processor.sendsNotices) await processor.sendNotice(orderId).catch(() => {});
      return reply.redirect(payment.returnUrl, 303);
    },
  );

  toolsServer.get('/payments', (_request, reply) => {
    const charges = [...paymentsByOrderId.values()].reverse().map((payment) => ({
      ...payment,
      amount: formatPrice(payment.amount),
      time: formatAlaskaDateTime(payment.createdAt),
    }));
    return sendPage(reply, 'Payments', PAGE, { cards: TEST_CARDS, charges });
  });

  return processor;
}
