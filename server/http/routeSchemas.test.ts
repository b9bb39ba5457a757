import { finiteNumberSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { compileSerializer, compileValidator } from './routeSchemas';

const ROUTE = {
  method: 'POST',
  url: '/',
  schema: v.object({ items: v.array(v.object({ count: finiteNumberSchema })) }),
};
const validateRequest = compileValidator(ROUTE);
const serializeResponse = compileSerializer(ROUTE);

test('a refused request names each bad field by its path', () => {
  expect(validateRequest({ items: [{ count: 1 }, {}] })).toMatchObject({
    error: { statusCode: 400, details: { fields: { 'items/1/count': expect.any(String) } } },
  });
});

test('a refusal quotes only the start of a long value', () => {
  expect(validateRequest({ items: 'x'.repeat(60_000) })).toMatchObject({
    error: { message: expect.stringMatching(/^.{1,201}$/) },
  });
});

test('a number that overflows to Infinity is refused', () => {
  expect(validateRequest(JSON.parse('{"items":[{"count":1e999}]}'))).toHaveProperty('error');
});

test('a response loses the properties that its schema does not declare', () => {
  expect(serializeResponse({ items: [{ count: 1, secret: 'x' }] })).toBe('{"items":[{"count":1}]}');
});

test('the error for a bad response names the property and not its value', () => {
  expect(() => serializeResponse({ items: [{ count: 'Ada Sorensen' }] })).toThrow(
    /^The response does not fit its schema at items\.0\.count\.$/,
  );
});
