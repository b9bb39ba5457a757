import { decode as decodeBase45, encode as encodeBase45 } from '@digitalbazaar/base45';
import { base64urlnopad, hex } from '@scure/base';
import { decode as decodeCbor, encode as encodeCbor, Tagged } from 'cborg';
import * as v from 'valibot';

import { RESIDENCIES, residencySchema, type Residency } from '../accounts/user';
import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { integerSchema } from '../schemas';
import { CREDENTIAL_KINDS, credentialKindSchema, type CredentialKind } from './credential';

// docs/credential-format.md specifies this format.
const CODE_PREFIX = 'PT1:';
// The base45 decoder reads characters above U+00FF as zero instead of refusing them.
const CODE_PATTERN = /^PT1:[0-9A-Z $%*+\-./:]+$/;
const MAX_CODE_LENGTH = 2048;
const COSE_SIGN1_TAG = 18;
const ALGORITHM_LABEL = 1;
const KEY_ID_LABEL = 4;
const EDDSA_ALGORITHM = -8;
const SIGNATURE_BYTE_COUNT = 64;
const STRICT_CBOR_OPTIONS = {
  strict: true,
  useMaps: true,
  allowIndefinite: false,
  rejectDuplicateMapKeys: true,
  tags: Tagged.preserve(COSE_SIGN1_TAG),
};

export interface SignedFields {
  /** Random bytes in lower-case hexadecimal. */
  serial: string;
  name: string;
  dob: CalendarDate;
  number: string;
  kind: CredentialKind;
  type: string;
  residency: Residency;
  validFrom: CalendarDate;
  validTo: CalendarDate | null;
  issueDate: CalendarDate;
}

export interface Signer {
  /** In base64url, as the JWKS lists it. */
  keyId: string;
  signMessage: (message: Uint8Array) => Promise<Uint8Array>;
}

export interface DecodedCode {
  fields: SignedFields;
  keyId: string;
  /** Builds the bytes that `signature` covers, which only a verifier needs. */
  getSignedMessage: () => Uint8Array;
  signature: Uint8Array;
}

const bytesSchema = v.instance(Uint8Array);

const packedDateSchema = v.pipe(
  integerSchema,
  v.transform((packedDate) => String(packedDate).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
  calendarDateSchema,
);

const payloadSchema = v.strictTuple([
  v.pipe(
    bytesSchema,
    v.transform((serial) => hex.encode(serial)),
  ),
  v.string(),
  packedDateSchema,
  v.string(),
  v.pipe(
    v.number(),
    v.transform((index) => CREDENTIAL_KINDS[index]),
    credentialKindSchema,
  ),
  v.string(),
  v.pipe(
    v.number(),
    v.transform((index) => RESIDENCIES[index]),
    residencySchema,
  ),
  packedDateSchema,
  v.nullable(packedDateSchema),
  packedDateSchema,
]);

const headerSchema = v.map(integerSchema, v.unknown());

const envelopeSchema = v.object({
  tag: v.literal(COSE_SIGN1_TAG),
  value: v.strictTuple([
    bytesSchema,
    headerSchema,
    bytesSchema,
    v.pipe(
      bytesSchema,
      v.check((signature) => signature.length === SIGNATURE_BYTE_COUNT),
    ),
  ]),
});

function packDate(date: CalendarDate): number {
  return Number(date.replaceAll('-', ''));
}

function encodePayload(fields: SignedFields): Uint8Array {
  return encodeCbor([
    hex.decode(fields.serial),
    fields.name,
    packDate(fields.dob),
    fields.number,
    CREDENTIAL_KINDS.indexOf(fields.kind),
    fields.type,
    RESIDENCIES.indexOf(fields.residency),
    packDate(fields.validFrom),
    fields.validTo === null ? null : packDate(fields.validTo),
    packDate(fields.issueDate),
  ]);
}

function decodeStrictCbor(bytes: Uint8Array): unknown {
  return decodeCbor(bytes, STRICT_CBOR_OPTIONS);
}

function decodePayload(payload: Uint8Array): SignedFields {
  const [serial, name, dob, number, kind, type, residency, validFrom, validTo, issueDate] = v.parse(
    payloadSchema,
    decodeStrictCbor(payload),
  );
  return { serial, name, dob, number, kind, type, residency, validFrom, validTo, issueDate };
}

// The Sig_structure of RFC 9052, section 4.4, with no external data.
function buildSignedMessage(protectedHeader: Uint8Array, payload: Uint8Array): Uint8Array {
  return encodeCbor(['Signature1', protectedHeader, new Uint8Array(0), payload]);
}

export async function encodeSignedCode(fields: SignedFields, signer: Signer): Promise<string> {
  const protectedHeader = encodeCbor(
    new Map<number, number | Uint8Array>([
      [ALGORITHM_LABEL, EDDSA_ALGORITHM],
      [KEY_ID_LABEL, base64urlnopad.decode(signer.keyId)],
    ]),
  );
  const payload = encodePayload(fields);
  const signature = await signer.signMessage(buildSignedMessage(protectedHeader, payload));
  const envelope = encodeCbor(
    new Tagged(COSE_SIGN1_TAG, [protectedHeader, new Map(), payload, signature]),
  );
  // The base45 encoder ignores byteOffset, and cborg can return a view into a pooled buffer.
  const text = encodeBase45(new Uint8Array(envelope));
  // Unlike `+`, join flattens the encoder's rope, whose node for each character slows bulk signing.
  return [CODE_PREFIX, text].join('');
}

/** Parses `code` without checking its signature. Returns null if it is not a well-formed code. */
export function decodeSignedCode(code: string): DecodedCode | null {
  if (code.length > MAX_CODE_LENGTH || !CODE_PATTERN.test(code)) return null;
  try {
    const envelope = decodeStrictCbor(decodeBase45(code.slice(CODE_PREFIX.length)));
    const [protectedHeader, , payload, signature] = v.parse(envelopeSchema, envelope).value;
    const header = v.parse(headerSchema, decodeStrictCbor(protectedHeader));
    if (header.get(ALGORITHM_LABEL) !== EDDSA_ALGORITHM) return null;
    return {
      fields: decodePayload(payload),
      keyId: base64urlnopad.encode(v.parse(bytesSchema, header.get(KEY_ID_LABEL))),
      getSignedMessage: () => buildSignedMessage(protectedHeader, payload),
      signature,
    };
  } catch {
    // base45, CBOR and schema errors all mean the same to callers: this is not one of our codes.
    return null;
  }
}
