import { createHmac, timingSafeEqual } from 'node:crypto';

import { parseResponse } from '../schemaErrors';
import {
  paymentSchema,
  ProcessorError,
  type Payment,
  type PaymentProcessor,
} from './paymentProcessor';

export const SIGNATURE_HEADER = 'payment-signature';

// Two calls in a row must fit in the app's own timeout of 15 s.
const REQUEST_TIMEOUT_MS = 6000;

export function signNotice(body: Buffer | string, secret: string): string {
  return createHmac('sha256', secret).update(body).digest('hex');
}

/** A client of the protocol in docs/payments.md. */
export function createHttpProcessor(baseUrl: string, secret: string): PaymentProcessor {
  async function sendRequest(method: string, path: string, body?: object): Promise<Payment> {
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          authorization: `Bearer ${secret}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
      return parseResponse(paymentSchema, JSON.parse(text));
    } catch (cause) {
      const message = `Processor request ${method} ${path} failed. ${String(cause)}`;
      throw new ProcessorError(message, { cause });
    }
  }

  return {
    createPayment: ({ orderId, ...body }) => sendRequest('PUT', `/payments/${orderId}`, body),
    getPayment: (orderId) => sendRequest('GET', `/payments/${orderId}`),
    cancelPayment: (orderId) => sendRequest('POST', `/payments/${orderId}/cancel`),
    refundPayment: (orderId) => sendRequest('POST', `/payments/${orderId}/refund`),
    verifyNotice: (body, headers) => {
      const expected = Buffer.from(signNotice(body, secret));
      const received = Buffer.from(String(headers[SIGNATURE_HEADER]));
      if (received.length !== expected.length || !timingSafeEqual(received, expected)) return null;
      try {
        return parseResponse(paymentSchema, JSON.parse(body.toString()));
      } catch {
        return null;
      }
    },
  };
}
