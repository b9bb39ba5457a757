import { expect, test } from 'vitest';

import { SIGNATURE_HEADER, signNotice } from './httpProcessor';
import { createProcessorFromSettings } from './settings';

const PAYMENT_URL = 'https://processor.example.test';
const PAYMENT_SECRET = 's'.repeat(32);

test('without settings there is no processor', () => {
  expect(createProcessorFromSettings({ PAYMENT_URL: '' })).toBeNull();
});

test.for([
  ['PAYMENT_SECRET is missing', { PAYMENT_URL }],
  ['PAYMENT_URL is missing', { PAYMENT_SECRET }],
  ['PAYMENT_SECRET is invalid', { PAYMENT_URL, PAYMENT_SECRET: 'short' }],
] as const)('the error says that %s', ([message, environment]) => {
  expect(() => createProcessorFromSettings(environment)).toThrow(message);
});

test('the processor accepts a notice that is signed with PAYMENT_SECRET', () => {
  const processor = createProcessorFromSettings({ PAYMENT_URL, PAYMENT_SECRET });
  const payment = {
    reference: 'pay_1',
    orderId: crypto.randomUUID(),
    amount: 2000,
    currency: 'USD',
    status: 'paid',
    formUrl: PAYMENT_URL,
  };
  const body = Buffer.from(JSON.stringify(payment));

  const headers = { [SIGNATURE_HEADER]: signNotice(body, PAYMENT_SECRET) };

  expect(processor?.verifyNotice(body, headers)).toEqual(payment);
});
