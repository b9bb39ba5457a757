import type { Credential } from './credential';

type Statuses = Pick<Credential, 'id' | 'status'>[];

/** The ids of the revoked `credentials` that `previous` held as not revoked, or was still announcing. */
export function listNewlyRevokedIds(
  previous: { credentials: Statuses; newlyRevokedIds: string[] },
  credentials: Statuses,
): string[] {
  const candidateIds = new Set([
    ...previous.newlyRevokedIds,
    ...previous.credentials.filter(({ status }) => status !== 'revoked').map(({ id }) => id),
  ]);
  return credentials
    .filter(({ id, status }) => status === 'revoked' && candidateIds.has(id))
    .map(({ id }) => id);
}
