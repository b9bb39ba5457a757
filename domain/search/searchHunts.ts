import type { CalendarDate } from '../dates/calendarDate';
import { doHuntCodesOverlap } from '../regulations/huntCodes';
import type { RegEntry } from '../regulations/regulation';
import { compareText } from '../text/compareText';
import { normalizeIdentifier } from '../text/normalize';
import { compareAreaIds } from './unitLabel';

/** The entries that share one published code, range or list of codes. */
interface IndexedHuntCode {
  huntCode: string;
  normalizedCode: string;
  isSingleCode: boolean;
  entries: RegEntry[];
}

export interface HuntIndex {
  codes: IndexedHuntCode[];
  /** Every normalized code, so that one search rules out a query that is part of none. */
  joinedCodes: string;
}

const CODE_DIGIT_COUNT = 3;
const SINGLE_CODE_PATTERN = /^[a-z]*[\s-]?\d*$/i;
/** Letters, digits, and the rest of a range, in normalized text. */
const QUERY_PATTERN = /^(?:HUNT)?([A-Z]*)(\d{0,3})(.*)$/;

export function buildHuntIndex(entries: readonly RegEntry[]): HuntIndex {
  const codes = new Map<string, IndexedHuntCode>();
  for (const entry of entries) {
    const { huntCode } = entry;
    if (huntCode === null) continue;
    const indexedCode = codes.get(huntCode) ?? {
      huntCode,
      normalizedCode: normalizeIdentifier(huntCode),
      isSingleCode: SINGLE_CODE_PATTERN.test(huntCode),
      entries: [],
    };
    indexedCode.entries.push(entry);
    codes.set(huntCode, indexedCode);
  }
  const indexedCodes = [...codes.values()];
  const joinedCodes = indexedCodes.map(({ normalizedCode }) => normalizedCode).join();
  return { codes: indexedCodes, joinedCodes };
}

/** Null if `text` starts no code: one letter, a unit's number, or letters that no code has. */
function createCodeMatcher(
  { joinedCodes }: HuntIndex,
  text: string,
): ((code: IndexedHuntCode) => boolean) | null {
  const [, letters = '', digits = '', rest = ''] =
    QUERY_PATTERN.exec(normalizeIdentifier(text)) ?? [];
  if (letters.length < 2 && digits.length < CODE_DIGIT_COUNT) return null;
  if (!joinedCodes.includes(letters)) return null;

  const typedCode = letters + digits + rest;
  // An unfinished "RG34" stands for RG340-349.
  const numberRange = `${digits.padEnd(CODE_DIGIT_COUNT, '0')}-${digits.padEnd(CODE_DIGIT_COUNT, '9')}`;

  return ({ huntCode, normalizedCode, isSingleCode }) => {
    if (!normalizedCode.includes(letters)) return false;
    if (rest !== '') return doHuntCodesOverlap(huntCode, text);
    if (isSingleCode) return normalizedCode.includes(typedCode);
    const codeLetters = letters || normalizedCode.replace(/\d.*/, '');
    return doHuntCodesOverlap(huntCode, codeLetters + numberRange);
  };
}

/** Leaves out the entries of an ended regulatory year, unless there are no others. */
export function excludeEndedEntries(entries: RegEntry[], today: CalendarDate): RegEntry[] {
  const unexpiredEntries = entries.filter(({ effectiveTo }) => effectiveTo >= today);
  return unexpiredEntries.length > 0 ? unexpiredEntries : entries;
}

/** At most `limit` entries whose code starts with `text`, or whose range includes such a code. */
export function searchHunts(
  index: HuntIndex,
  text: string,
  today: CalendarDate,
  limit: number,
): RegEntry[] {
  const isMatch = createCodeMatcher(index, text);
  if (!isMatch) return [];

  return index.codes
    .filter(isMatch)
    .flatMap(({ entries }) => excludeEndedEntries(entries, today))
    .sort(
      (left, right) =>
        compareText(left.huntCode ?? '', right.huntCode ?? '') ||
        compareText(left.effectiveFrom, right.effectiveFrom) ||
        compareAreaIds(left.areaId, right.areaId),
    )
    .slice(0, limit);
}
