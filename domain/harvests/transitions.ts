import type { Harvest, HarvestState } from './harvest';

const NEXT_STATES: Record<HarvestState, HarvestState[]> = {
  draft: ['draft', 'pending'],
  pending: ['submitted', 'rejected'],
  rejected: ['draft', 'pending'],
  submitted: [],
};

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
