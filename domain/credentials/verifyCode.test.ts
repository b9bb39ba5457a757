import { decode as decodeBase45, encode as encodeBase45 } from '@digitalbazaar/base45';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import storedCode from '@/test/fixtures/signed-code-v1.json';
import { createTestKey, SAMPLE_FIELDS } from '@/test/support/signedCodes';

import type { SerialGroup } from './revocationList';
import { encodeSignedCode } from './signedCode';
import { describeValidation } from './verdictText';
import { publicKeySetSchema, type PublicKeySet } from './verificationData';
import { verifyCode } from './verifyCode';

const agencyKey = createTestKey();
const CODE = await encodeSignedCode(SAMPLE_FIELDS, agencyKey.signer);

interface Overrides {
  serverTime?: string;
  groups?: SerialGroup[];
  keySet?: PublicKeySet;
  isDataCurrent?: boolean;
  deviceTime?: string;
}

function checkCode(text: string, overrides: Overrides = {}) {
  const {
    keySet = agencyKey.keySet,
    isDataCurrent = false,
    deviceTime = '2027-07-01T20:00:00Z',
    serverTime = '2026-12-20T20:00:00Z',
    groups = [],
  } = overrides;
  return verifyCode(text, {
    data: { keySet, revocations: { serverTime, groups } },
    isDataCurrent,
    deviceTime: new Date(deviceTime),
  });
}

function listSampleSerial(status: SerialGroup['status'], validationDate: string | null = null) {
  return [{ status, validationDate, validTo: null, serials: [SAMPLE_FIELDS.serial] }];
}

test('a code stored by release 1.0 verifies with its stored keys', () => {
  const keySet = v.parse(publicKeySetSchema, storedCode.keySet);
  expect(checkCode(storedCode.code, { keySet })).toMatchObject({
    verdict: 'active',
    fields: storedCode.fields,
  });
});

test.each([
  ['2027-01-01T08:59:59Z', 'notYetValid'],
  ['2027-01-01T09:00:00Z', 'active'],
  ['2028-01-01T08:59:59Z', 'active'],
  ['2028-01-01T09:00:00Z', 'expired'],
])('validity follows midnight in Alaska: at %s the verdict is %s', (deviceTime, expected) => {
  expect(checkCode(CODE, { deviceTime }).verdict).toBe(expected);
});

test('a permanent code does not expire', async () => {
  const code = await encodeSignedCode({ ...SAMPLE_FIELDS, validTo: null }, agencyKey.signer);
  expect(checkCode(code, { deviceTime: '2090-01-01T00:00:00Z' }).verdict).toBe('active');
});

test.each(['revoked', 'used', 'withdrawn', 'active'] as const)(
  'a serial listed as %s gets that verdict',
  (status) => {
    expect(checkCode(CODE, { groups: listSampleSerial(status) }).verdict).toBe(status);
  },
);

test.each([
  ['harvestTicket', 'Moose harvest ticket', '2027-06-10', 'Validated Jun 10, 2027'],
  ['harvestTicket', 'Moose harvest ticket', null, 'No validation has reached the agency'],
  ['permit', 'RM049 moose registration permit', null, 'No validation has reached the agency'],
  ['permit', 'Resident king salmon stamp', null, undefined],
  ['hunting', 'Resident hunting licence', null, undefined],
] as const)('a %s named "%s", validated on %s, reads %s', async (kind, type, date, expected) => {
  const code = await encodeSignedCode({ ...SAMPLE_FIELDS, kind, type }, agencyKey.signer);
  const groups = date === null ? [] : listSampleSerial('active', date);
  expect(describeValidation(checkCode(code, { groups }))?.label).toBe(expected);
});

test('nothing is claimed about the validation of an expired ticket', async () => {
  const code = await encodeSignedCode(
    { ...SAMPLE_FIELDS, kind: 'harvestTicket' },
    agencyKey.signer,
  );
  expect(describeValidation(checkCode(code, { deviceTime: '2028-02-01T00:00:00Z' }))).toBeNull();
});

test('a device clock behind the list does not revive an expired code', () => {
  const times = { serverTime: '2028-02-01T00:00:00Z', deviceTime: '2027-07-01T00:00:00Z' };
  expect(checkCode(CODE, times).verdict).toBe('expired');
});

test('with current data, the server time overrides a device clock that is ahead', () => {
  const times = { serverTime: '2027-07-01T00:00:00Z', deviceTime: '2030-07-01T00:00:00Z' };
  expect(checkCode(CODE, { ...times, isDataCurrent: true }).verdict).toBe('active');
});

test('changing any byte makes the code fail, and reveals no fields', () => {
  const bytes = decodeBase45(CODE.slice('PT1:'.length));
  for (const [index, byte] of bytes.entries()) {
    for (const mask of [0x01, 0x20, 0x80]) {
      const alteredCode = `PT1:${encodeBase45(bytes.with(index, byte ^ mask))}`;
      expect(checkCode(alteredCode).fields, `byte ${index}, mask ${mask}`).toBeNull();
    }
  }
});

test("another key's signature under the agency's key id is refused", async () => {
  const signer = { ...createTestKey().signer, keyId: agencyKey.signer.keyId };
  expect(checkCode(await encodeSignedCode(SAMPLE_FIELDS, signer))).toMatchObject({
    verdict: 'badSignature',
    fields: null,
  });
});

test.each([
  [true, 'unknownKey'],
  [false, 'cannotCheck'],
])('with isDataCurrent %s, an unlisted key gives %s', async (isDataCurrent, expected) => {
  const code = await encodeSignedCode(SAMPLE_FIELDS, createTestKey().signer);
  expect(checkCode(code, { isDataCurrent })).toMatchObject({ verdict: expected, fields: null });
});

test('a well-formed code cannot be checked before any data is downloaded', () => {
  const options = { data: null, isDataCurrent: false, deviceTime: new Date() };
  expect(verifyCode(CODE, options).verdict).toBe('cannotCheck');
});

test.each([
  ['surrounding whitespace', `\n\t ${storedCode.code} \r\n`],
  ['wrapped lines', storedCode.code.replace(/.{72}/g, '$&\r\n')],
  ['no-break spaces', storedCode.code.replaceAll(' ', '\u00a0')],
])('a code pasted with %s verifies', (_description, text) => {
  const keySet = v.parse(publicKeySetSchema, storedCode.keySet);
  expect(checkCode(text, { keySet }).verdict).toBe('active');
});
