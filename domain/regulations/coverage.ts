import { getBaseSpeciesCode } from '../finder/huntSpecies';

/** How much of a hunt a rule applies to. */
export type Coverage = 'none' | 'part' | 'whole';

/** Whether `code` stands for all of `otherCode`, as `goose` does for `goose:emperor`. */
export function doesSpeciesCodeInclude(code: string, otherCode: string): boolean {
  return otherCode === code || otherCode.startsWith(`${code}:`);
}

function doSpeciesCodesOverlap(first: string, second: string): boolean {
  if (first === second) return true;
  // The initials tell most species apart, at a fraction of the cost.
  if (first[0] !== second[0] || getBaseSpeciesCode(first) !== getBaseSpeciesCode(second))
    return false;
  const firstQualifier = first.split(':')[1];
  const secondQualifier = second.split(':')[1];
  if (firstQualifier === undefined || secondQualifier === undefined) return true;
  return firstQualifier.split('-').some((word) => secondQualifier.split('-').includes(word));
}

// A statewide query calls this for every entry, and on Hermes `some` costs three times a loop.
export function doSpeciesListsOverlap(firstCodes: string[], secondCodes: string[]): boolean {
  for (const first of firstCodes) {
    for (const second of secondCodes) if (doSpeciesCodesOverlap(first, second)) return true;
  }
  return false;
}

function doesSpeciesListInclude(codes: string[], otherCode: string): boolean {
  for (const code of codes) if (doesSpeciesCodeInclude(code, otherCode)) return true;
  return false;
}

/** How much of a hunt for `entryCodes` a rule for `ruleCodes` covers. No `ruleCodes` means all. */
export function getSpeciesCoverage(ruleCodes: string[], entryCodes: string[]): Coverage {
  if (ruleCodes.length === 0) return 'whole';
  if (!doSpeciesListsOverlap(ruleCodes, entryCodes)) return 'none';
  for (const entryCode of entryCodes) {
    if (!doesSpeciesListInclude(ruleCodes, entryCode)) return 'part';
  }
  return 'whole';
}
