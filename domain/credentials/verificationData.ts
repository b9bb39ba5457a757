import * as v from 'valibot';

import type { RevocationList } from './revocationList';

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

/** Everything that a verifier needs from the server to check codes offline. */
export interface VerificationData {
  keySet: PublicKeySet;
  revocations: RevocationList;
}
