import { hasCatchRecord } from '../harvests/catchRecord';
import { coversOneAnimal, type HarvestCredential } from '../harvests/credentialUse';
import { isTicketOrPermit } from '../harvests/harvest';
import { coversHarvestType } from '../harvests/harvestTypes';
import type { CredentialKind } from './credential';

const LICENCE_KINDS: CredentialKind[] = ['hunting', 'fishing', 'combo'];

export function isHuntingLicence(credential: HarvestCredential): boolean {
  const { kind } = credential;
  return kind === 'hunting' || (kind === 'combo' && coversHarvestType(credential, 'hunt'));
}

function isForHunting(credential: HarvestCredential): boolean {
  return isHuntingLicence(credential) || coversOneAnimal(credential);
}

function isForFishing(credential: HarvestCredential): boolean {
  const isStamp = credential.kind === 'permit' && !coversOneAnimal(credential);
  return isStamp || hasCatchRecord(credential);
}

/** Higher for a credential that an officer who has seen `current` is more likely to ask for. */
function scoreRelation(current: HarvestCredential, other: HarvestCredential): number {
  const isSameActivity = [isForHunting, isForFishing].some(
    (isForActivity) => isForActivity(current) && isForActivity(other),
  );
  if (!isSameActivity) return 0;
  if (LICENCE_KINDS.includes(other.kind)) return 5;
  if (coversOneAnimal(current) && other.speciesCodes[0] === current.speciesCodes[0]) return 4;
  if (other.validation) return 3;
  return isTicketOrPermit(other) ? 2 : 1;
}

/** Puts those that go with `current` first. Equally related credentials keep their order. */
export function sortByRelation<Item extends HarvestCredential>(
  credentials: readonly Item[],
  current: HarvestCredential,
): Item[] {
  return [...credentials].sort(
    (left, right) => scoreRelation(current, right) - scoreRelation(current, left),
  );
}
