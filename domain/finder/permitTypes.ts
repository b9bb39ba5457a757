import { getUnitNumber } from '../regulations/areaTree';
import type { RegEntry } from '../regulations/regulation';
import { getHuntRequirements } from '../species/speciesTable';
import { getBaseSpeciesCode } from './huntSpecies';

/** "other" covers Tier II, community, youth and targeted hunts, and any wording that is not known. */
export const PERMIT_TYPES = ['harvestTicket', 'registration', 'drawing', 'other', 'none'] as const;
export type PermitType = (typeof PERMIT_TYPES)[number];

const WORDING_PATTERNS: [PermitType, RegExp][] = [
  ['harvestTicket', /harvest ticket|^(harvest|ticket|ht)$/],
  ['registration', /regist/],
  ['drawing', /draw/],
];
const CODE_PATTERNS: [PermitType, RegExp][] = [
  ['harvestTicket', /\b(HT\b|G[A-Z] ?000)/i],
  ['registration', /\bR[A-Z] ?\d/i],
  ['drawing', /\bD[A-Z] ?\d/i],
  ['other', /\b[TCYA][A-Z] ?\d/i],
];
const NO_PERMIT_PATTERN = /^(none|no .*)$/;
const GENERAL_SEASON_PATTERN = /^(general.*)?$/;

function listMatchingTypes(patterns: [PermitType, RegExp][], text: string): PermitType[] {
  return patterns.filter(([, pattern]) => pattern.test(text)).map(([type]) => type);
}

function doesSpeciesNeedTicket({ speciesCodes, areaId }: RegEntry): boolean {
  const unitNumber = Number(getUnitNumber(areaId));
  return speciesCodes
    .map((code) => getHuntRequirements(getBaseSpeciesCode(code), 'resident', unitNumber))
    .some(({ ticketOrPermit }) => ticketOrPermit === 'required');
}

/**
 * The documents of which one admits a hunter to `entry`. Never empty. The published wording
 * decides, then the hunt code's first letter, then the general rule for the species.
 */
export function listPermitTypes(entry: RegEntry): PermitType[] {
  const wording = entry.permitKind ?? '';
  if (NO_PERMIT_PATTERN.test(wording)) return ['none'];
  const wordingTypes = listMatchingTypes(WORDING_PATTERNS, wording);
  if (wordingTypes.length > 0) return wordingTypes;
  const codeTypes = listMatchingTypes(CODE_PATTERNS, entry.huntCode ?? '');
  if (codeTypes.length > 0) return codeTypes;
  if (!GENERAL_SEASON_PATTERN.test(wording) || entry.huntCode !== null) return ['other'];
  return [doesSpeciesNeedTicket(entry) ? 'harvestTicket' : 'none'];
}
