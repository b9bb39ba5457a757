import type { HarvestState } from './harvest';

const NEXT_STATES: Record<HarvestState, HarvestState[]> = {
  draft: ['draft', 'pending'],
  pending: ['submitted', 'rejected'],
  rejected: ['draft', 'pending'],
  submitted: [],
};

export function canTransition(state: HarvestState, nextState: HarvestState): boolean {
  return NEXT_STATES[state].includes(nextState);
}

/** Only an editable harvest can be deleted. A pending one may already be on the server. */
export function isEditable(state: HarvestState): boolean {
  return canTransition(state, 'draft');
}
