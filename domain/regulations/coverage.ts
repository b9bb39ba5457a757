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

/** How much of a hunt for `entryCodes` a rule for `ruleCodes` covers. No `ruleCodes` means all. */
export function getSpeciesCoverage(ruleCodes: string[], entryCodes: string[]): Coverage {
  if (ruleCodes.length === 0) return 'whole';
  const isOverlapped = (entryCode: string): boolean =>
    ruleCodes.some((code) => doSpeciesCodesOverlap(code, entryCode));
  if (!entryCodes.some(isOverlapped)) return 'none';
  const isIncluded = (entryCode: string): boolean =>
    ruleCodes.some((code) => doesSpeciesCodeInclude(code, entryCode));
  return entryCodes.every(isIncluded) ? 'whole' : 'part';
}
