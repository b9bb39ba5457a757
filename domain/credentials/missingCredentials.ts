import type { Credential, MissingCredential } from './credential';

interface WalletContents {
  credentials: Pick<Credential, 'id' | 'number'>[];
  unknownCredentials: { id: string }[];
}

/**
 * Returns those of `known` that `wallet` lacks although their holder was not removed. The server
 * deletes no credential, so this means a restored database, or a credential moved to someone else.
 */
export function listMissingCredentials(
  known: MissingCredential[],
  { credentials, unknownCredentials }: WalletContents,
  removedCustomerIds: string[],
): MissingCredential[] {
  const heldIds = new Set([...credentials, ...unknownCredentials].map(({ id }) => id));
  // A credential that is imported again has its old number and a new id.
  const heldNumbers = new Set(credentials.map(({ number }) => number));
  return known
    .filter(({ id, number }) => !heldIds.has(id) && !heldNumbers.has(number))
    .filter(({ customerId }) => !removedCustomerIds.includes(customerId))
    .map(({ id, customerId, type, number }) => ({ id, customerId, type, number }));
}
