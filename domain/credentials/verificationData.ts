import { z } from 'zod';

import { timestampSchema } from '../api';

const PUBLIC_KEY_TEXT_LENGTH = 43;

/** The body of `GET /.well-known/jwks.json`. `kid` and `x` are base64url. */
export const publicKeySetSchema = z.object({
  keys: z.array(
    z.object({
      kty: z.literal('OKP'),
      crv: z.literal('Ed25519'),
      alg: z.literal('EdDSA'),
      use: z.literal('sig'),
      kid: z.string(),
      x: z.base64url().length(PUBLIC_KEY_TEXT_LENGTH),
    }),
  ),
});
export type PublicKeySet = z.infer<typeof publicKeySetSchema>;

/** The body of `GET /revocations`: hexadecimal serials of unexpired codes that are not valid. */
export const revocationListSchema = z.object({
  issuer: z.string(),
  serverTime: timestampSchema,
  revoked: z.array(z.string()),
  used: z.array(z.string()),
  /** Replaced by a code with another serial. */
  withdrawn: z.array(z.string()),
});
export type RevocationList = z.infer<typeof revocationListSchema>;
export type Revocations = Omit<RevocationList, 'issuer'>;

/** Everything that a verifier needs from the server to check codes offline. */
export const verificationDataSchema = z.object({
  keySet: publicKeySetSchema,
  revocations: revocationListSchema,
});
export type VerificationData = z.infer<typeof verificationDataSchema>;
