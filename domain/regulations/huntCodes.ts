import { memoize } from '../memoize';
import { normalizeIdentifier } from '../text/normalize';

/** A single code is a range whose `first` equals its `last`. */
interface HuntCodeRange {
  prefix: string;
  first: number;
  last: number;
}

const SINGLE_CODE_PATTERN = /^[A-Z]{2}\d+$/;
// Matches "RC867", "RC 867", "RG331-RG352" and "RG331-352".
const RANGE_PATTERN = /([A-Z]+)[\s-]?(\d+)(?:\s*[-\u2010-\u2015]\s*(?:\1\s?)?(\d+))?/g;
// Matches "DM827/829" and "DM827, 829 or 831", whose later codes leave out the prefix.
const SHORT_LIST_PATTERN = /([A-Z]+)[\s-]?\d[\d-]*(?:(?:[\s,/&]|AND|OR)+\d{3}\b[\d-]*)+/g;

function restorePrefixes(text: string): string {
  return text.replace(SHORT_LIST_PATTERN, (list, prefix: string) =>
    (list.match(/\d[\d-]*/g) ?? []).map((digits) => prefix + digits).join(),
  );
}

function parseHuntCodeRanges(text: string): HuntCodeRange[] {
  // Nearly every published code is a single one, and `matchAll` is slow on Hermes.
  if (SINGLE_CODE_PATTERN.test(text)) {
    const number = Number(text.slice(2));
    return [{ prefix: text.slice(0, 2), first: number, last: number }];
  }
  const matches = [...restorePrefixes(text.toUpperCase()).matchAll(RANGE_PATTERN)];
  return matches.map(([, prefix = '', firstDigits = '', lastDigits = firstDigits]) => {
    // In "RG331-52", the last number omits the leading digits that it shares with the first.
    const sharedDigits = firstDigits.slice(0, -lastDigits.length);
    const bounds = [Number(firstDigits), Number(sharedDigits + lastDigits)];
    return { prefix, first: Math.min(...bounds), last: Math.max(...bounds) };
  });
}

// A statewide query compares each order's codes with thousands of published ones.
const getRanges = memoize(parseHuntCodeRanges);
const getIdentifier = memoize(normalizeIdentifier);

function doRangesOverlap(left: HuntCodeRange, right: HuntCodeRange): boolean {
  return left.prefix === right.prefix && left.first <= right.last && right.first <= left.last;
}

/** `doHuntCodesOverlap` with a fixed `first`, for comparing it with many codes. */
export function createOverlapTest(first: string): (second: string) => boolean {
  const firstIdentifier = getIdentifier(first);
  const firstRanges = getRanges(first);
  return (second) => {
    const secondIdentifier = getIdentifier(second);
    if (firstIdentifier === secondIdentifier) return true;
    for (const range of firstRanges) {
      if (!secondIdentifier.includes(range.prefix)) continue;
      for (const other of getRanges(second)) if (doRangesOverlap(range, other)) return true;
    }
    return false;
  };
}

/**
 * Whether `first` and `second` have a hunt code in common. Each is a code ("RG340"), a range
 * ("RG331-RG352") or a list of these, in any case.
 */
export function doHuntCodesOverlap(first: string, second: string): boolean {
  return createOverlapTest(first)(second);
}

function isRangeCovered(range: HuntCodeRange, coveringRanges: HuntCodeRange[]): boolean {
  const sortedRanges = coveringRanges
    .filter(({ prefix }) => prefix === range.prefix)
    .sort((left, right) => left.first - right.first);
  let firstUncovered = range.first;
  for (const { first, last } of sortedRanges) {
    if (first <= firstUncovered) firstUncovered = Math.max(firstUncovered, last + 1);
  }
  return firstUncovered > range.last;
}

/** Whether `coveringCodes` together include every code of `huntCode`, which may be a range. */
export function isHuntCodeCovered(huntCode: string, coveringCodes: string[]): boolean {
  const ranges = getRanges(huntCode);
  // A code without a number, such as "HT", can only be equal to another.
  if (ranges.length === 0) return coveringCodes.some((code) => doHuntCodesOverlap(code, huntCode));
  const coveringRanges = coveringCodes.flatMap(getRanges);
  return ranges.every((range) => isRangeCovered(range, coveringRanges));
}
