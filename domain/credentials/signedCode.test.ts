import { encode as encodeBase45 } from '@digitalbazaar/base45';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTestKey, SAMPLE_FIELDS } from '@/test/support/signedCodes';

import { RESIDENCIES } from '../accounts/user';
import { addDays } from '../dates/calendarDate';
import { CREDENTIAL_KINDS } from './credential';
import { decodeSignedCode, encodeSignedCode } from './signedCode';

const { signer } = createTestKey();

const dateArbitrary = fc.nat(100_000).map((dayCount) => addDays('1900-01-01', dayCount));
const fieldsArbitrary = fc.record({
  serial: fc.stringMatching(/^[0-9a-f]{20}$/),
  name: fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 120, size: 'max' }),
  dob: dateArbitrary,
  number: fc.string({ minLength: 1, maxLength: 40, size: 'max' }),
  kind: fc.constantFrom(...CREDENTIAL_KINDS),
  type: fc.string({ minLength: 1, maxLength: 120, size: 'max' }),
  residency: fc.constantFrom(...RESIDENCIES),
  validFrom: dateArbitrary,
  validTo: fc.option(dateArbitrary),
  issueDate: dateArbitrary,
});

function encodeBytes(bytes: Iterable<number>) {
  return `PT1:${encodeBase45(Uint8Array.from(bytes))}`;
}

test('decoding returns the fields and key id that were encoded', async () => {
  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async (fields) => {
      const decoded = decodeSignedCode(await encodeSignedCode(fields, signer));
      expect(decoded).toMatchObject({ fields, keyId: signer.keyId });
    }),
  );
});

test('a code never ends with a space, so trimming is safe', async () => {
  await fc.assert(
    fc.asyncProperty(fieldsArbitrary, async (fields) => {
      expect(await encodeSignedCode(fields, signer)).not.toMatch(/ $/);
    }),
  );
});

test('random text is refused', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'PT1:'), fc.string({ unit: 'binary' }), (prefix, text) => {
      expect(decodeSignedCode(prefix + text)).toBeNull();
    }),
  );
});

test('random bytes inside a COSE_Sign1 tag are refused', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => {
      expect(decodeSignedCode(encodeBytes([0xd2, 0x84, ...bytes]))).toBeNull();
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['1300 nested arrays', encodeBytes([...Array(1300).fill(0x81), 0x00])],
  ['1300 nested tags', encodeBytes([...Array(1300).fill(0xd2), 0x00])],
  ['an array that declares 2^32 - 1 items', encodeBytes([0xd2, 0x9a, 0xff, 0xff, 0xff, 0xff])],
  ['a byte string that declares 4 GB', encodeBytes([0xd2, 0x84, 0x5a, 0xff, 0xff, 0xff, 0xff])],
  ['30 MB of base45', `PT1:${'000'.repeat(10_000_000)}`],
  [
    'another format version',
    (await encodeSignedCode(SAMPLE_FIELDS, signer)).replace('PT1:', 'PT2:'),
  ],
])('%s is refused', (_description, code) => {
  expect(decodeSignedCode(code)).toBeNull();
});

test('a character outside the base45 alphabet is refused', async () => {
  const code = await encodeSignedCode(SAMPLE_FIELDS, signer);
  expect(decodeSignedCode(code.replace('0', 'Ω'))).toBeNull();
});

test('every truncation of a code is refused', async () => {
  const code = await encodeSignedCode(SAMPLE_FIELDS, signer);
  for (let length = 0; length < code.length; length += 1) {
    expect(decodeSignedCode(code.slice(0, length))).toBeNull();
  }
});
