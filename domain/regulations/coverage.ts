import { getBaseSpeciesCode } from '../finder/huntSpecies';

/** How much of a hunt a rule applies to. */
export type Coverage = 'none' | 'part' | 'whole';

/** Whether `code` stands for all of `otherCode`, as `goose` does for `goose:emperor`. */
export function doesSpeciesCodeInclude(code: string, otherCode: string): boolean {
  return otherCode === code || otherCode.startsWith(`${code}:`);
}

function doSpeciesCodesOverlap(first: string, second: string): boolean {
  if (getBaseSpeciesCode(first) !== getBaseSpeciesCode(second)) return false;
  const firstQualifier = first.split(':')[1];
  const secondQualifier = second.split(':')[1];
  if (firstQualifier === undefined || secondQualifier === undefined) return true;
  return firstQualifier.split('-').some((word) => secondQualifier.split('-').includes(word));
}

// A statewide query calls this for every entry, and on Hermes `some` costs three times a loop.
function doSpeciesListsOverlap(firstCodes: string[], secondCodes: string[]): boolean {
  for (const first of firstCodes) {
    for (const second of secondCodes) if (doSpeciesCodesOverlap(first, second)) return true;
  }
  return false;
}

/** How much of a hunt for `entryCodes` a rule for `ruleCodes` covers. No `ruleCodes` means all. */
export function getSpeciesCoverage(ruleCodes: string[], entryCodes: string[]): Coverage {
  if (ruleCodes.length === 0) return 'whole';
  if (!doSpeciesListsOverlap(ruleCodes, entryCodes)) return 'none';
  const isIncluded = (entryCode: string): boolean =>
    ruleCodes.some((code) => doesSpeciesCodeInclude(code, entryCode));
  return entryCodes.every(isIncluded) ? 'whole' : 'part';
}
