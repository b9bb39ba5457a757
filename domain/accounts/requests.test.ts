import * as v from 'valibot';
import { expect, test } from 'vitest';

import { confirmEmailCodeRequestSchema, emailSchema, signInRequestSchema } from './requests';

test.each(["o'brien@example.test", 'ada.s+fish@mail.example.test'])('%s is an address', (email) => {
  expect(v.parse(emailSchema, email)).toBe(email);
});

test.each([
  'ada@example',
  'ada..s@example.test',
  'ada%relay.test@example.test',
  'ada@example.test,bo@example.test',
  'ada@example.test\nBcc: bo@example.test',
])('%j is not an address', (email) => {
  expect(v.is(emailSchema, email)).toBe(false);
});

test('the longest password is counted in characters, not UTF-16 units', () => {
  expect(v.is(signInRequestSchema.entries.password, '🐟'.repeat(200))).toBe(true);
});

test('the shortest password is counted in characters, not UTF-16 units', () => {
  expect(v.is(confirmEmailCodeRequestSchema.entries.password, '🐟'.repeat(9))).toBe(false);
});
