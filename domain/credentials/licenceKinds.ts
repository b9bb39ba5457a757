import type { CredentialKind } from './credential';

/** The other kinds are tags, tickets and permits, which go with a licence. */
export const LICENCE_KINDS: CredentialKind[] = [
  'hunting',
  'fishing',
  'trapping',
  'combo',
  'crewmember',
];
