import type { Harvest, HarvestState } from './harvest';
import type { Validation } from './validation';

interface WalletContents {
  people: { customerId: string }[];
  credentials: { id: string; customerId: string }[];
}

const NEXT_STATES: Record<HarvestState, HarvestState[]> = {
  draft: ['draft', 'pending'],
  pending: ['submitted', 'rejected'],
  rejected: ['draft', 'pending'],
  submitted: [],
};

// The server lacked the record's customer or credential, as it can after a database restore.
const RECOVERABLE_ERROR_CODES = ['not_carried', 'unknown_credential'];

export function canTransition(state: HarvestState, nextState: HarvestState): boolean {
  return NEXT_STATES[state].includes(nextState);
}

export function isEditable(state: HarvestState): boolean {
  return canTransition(state, 'draft');
}

/** A pending record may already be on the server. One kept for review joins no history. */
export function isDeletable({
  state,
  disposition,
}: Pick<Harvest, 'state' | 'disposition'>): boolean {
  return isEditable(state) || disposition === 'review';
}

/** Whether `record` was rejected for lack of a customer or credential that `wallet` has again. */
export function canResendRejected(record: Harvest | Validation, wallet: WalletContents): boolean {
  const { state, errorCode = '', customerId, credentialId } = record;
  if (state !== 'rejected' || !RECOVERABLE_ERROR_CODES.includes(errorCode)) return false;
  const heldIds = wallet.credentials
    .filter((credential) => credential.customerId === customerId)
    .map(({ id }) => id);
  const namedIds = [credentialId, 'lockingTagId' in record ? record.lockingTagId : null];
  return (
    wallet.people.some((person) => person.customerId === customerId) &&
    namedIds.every((id) => id === null || heldIds.includes(id))
  );
}
