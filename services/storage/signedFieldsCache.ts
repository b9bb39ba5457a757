import type { RawCredential } from '@ptarmigan/domain/credentials/credential';
import { decodeSignedCode, type SignedFields } from '@ptarmigan/domain/credentials/signedCode';
import * as v from 'valibot';

/** A code's decoded fields. `checksum` covers both `json` and the code. */
export const signedFieldsCacheSchema = v.fallback(
  v.optional(v.object({ json: v.string(), checksum: v.number() })),
  undefined,
);
type SignedFieldsCache = v.InferOutput<typeof signedFieldsCacheSchema>;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. A cryptographic hash would cost Hermes more than decoding the code does. */
function computeChecksum(text: string): number {
  let checksum = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    checksum = Math.imul(checksum ^ text.charCodeAt(index), FNV_PRIME);
  }
  return checksum;
}

/** Decodes the code of a fetched `credential` once, so that no launch has to. */
export function addSignedFieldsCache(credential: RawCredential): RawCredential {
  const code = String(credential.signedPayload);
  const fields = decodeSignedCode(code)?.fields;
  if (!fields) return credential;
  const json = JSON.stringify(fields);
  return { ...credential, signedFieldsCache: { json, checksum: computeChecksum(code + json) } };
}

/** Decodes `code` only if `cache` is missing, or either has changed. Null if `code` is unreadable. */
export function readSignedFields(code: string, cache: SignedFieldsCache): SignedFields | null {
  if (cache && cache.checksum === computeChecksum(code + cache.json)) {
    return JSON.parse(cache.json) as SignedFields;
  }
  return decodeSignedCode(code)?.fields ?? null;
}
