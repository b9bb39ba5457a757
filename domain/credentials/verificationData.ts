import * as v from 'valibot';

import { timestampSchema } from '../api';

const PUBLIC_KEY_TEXT_LENGTH = 43;

/** The body of `GET /.well-known/jwks.json`. `kid` and `x` are base64url. */
export const publicKeySetSchema = v.object({
  keys: v.array(
    v.object({
      kty: v.literal('OKP'),
      crv: v.literal('Ed25519'),
      alg: v.literal('EdDSA'),
      use: v.literal('sig'),
      kid: v.string(),
      x: v.pipe(v.string(), v.regex(/^[\w-]+$/), v.length(PUBLIC_KEY_TEXT_LENGTH)),
    }),
  ),
});
export type PublicKeySet = v.InferOutput<typeof publicKeySetSchema>;

/** The body of `GET /revocations`: hexadecimal serials of unexpired codes that are not valid. */
export const revocationListSchema = v.object({
  issuer: v.string(),
  serverTime: timestampSchema,
  revoked: v.array(v.string()),
  used: v.array(v.string()),
  /** Replaced by a code with another serial. */
  withdrawn: v.array(v.string()),
});
export type RevocationList = v.InferOutput<typeof revocationListSchema>;
export type Revocations = Omit<RevocationList, 'issuer'>;

/** Everything that a verifier needs from the server to check codes offline. */
export const verificationDataSchema = v.object({
  keySet: publicKeySetSchema,
  revocations: revocationListSchema,
});
export type VerificationData = v.InferOutput<typeof verificationDataSchema>;
