import { RESIDENCIES, type Residency } from '../accounts/user';
import type { Privilege, Product } from './product';

export const REQUIRED_DOCUMENT_NAMES: Record<Privilege, string> = {
  bigGame: 'hunting licence',
  smallGame: 'hunting licence',
  trapping: 'trapping licence',
  fishing: 'fishing licence',
  kingSalmon: 'king salmon stamp',
  crew: 'crewmember licence',
};

const RESIDENCY_PLURALS: Record<Residency, string> = {
  resident: 'residents',
  nonresident: 'nonresidents',
  alien: 'nonresident aliens',
};

/** "Nonresidents" includes aliens when both may buy. */
export function formatResidencies(residencies: Residency[]): string {
  return residencies
    .filter((residency) => residency !== 'alien' || !residencies.includes('nonresident'))
    .map((residency) => RESIDENCY_PLURALS[residency])
    .join(' and ');
}

/** The words that follow `limit`. A used locking tag can be replaced. */
export function getLimitScope({ kind }: Product): string {
  return kind === 'lockingTag' ? 'at a time' : 'a year';
}

/** Example: `['For residents', 'Age 10+', 'Needs a hunting licence']`. */
export function listRequirements(product: Product): string[] {
  const { residencies, minAge, maxAge, permanentType, requiredPrivilege } = product;
  return [
    residencies.length === RESIDENCIES.length
      ? 'Any residency'
      : `For ${formatResidencies(residencies)}`,
    minAge !== null && `Age ${minAge}+`,
    maxAge !== null && `Under ${maxAge + 1}`,
    permanentType !== null && 'Needs a permanent ID',
    requiredPrivilege !== null && `Needs a ${REQUIRED_DOCUMENT_NAMES[requiredPrivilege]}`,
  ].filter((requirement) => requirement !== false);
}
