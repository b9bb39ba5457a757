import type { Clock } from '@ptarmigan/server/dependencies';
import type { PaymentProcessor } from '@ptarmigan/server/payments/paymentProcessor';
import type { FastifyInstance } from 'fastify';

export interface FakeProcessor {
  client: PaymentProcessor;
}

// UNIMPLEMENTED
export function registerFakeProcessor(
  _toolsServer: FastifyInstance,
  _options: { toolsUrl: string; apiUrl: string; clock: Clock },
): FakeProcessor {
  return { client: {} };
}
