import { finiteNumberSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { parseAreaLabel } from './areaLabel';
import { parseRegion } from './regions';

// PostgreSQL rejects NUL in text, and unpaired surrogates in JSON.
const trimmedTextSchema = v.pipe(
  v.union([v.string(), v.pipe(finiteNumberSchema, v.transform(String))], 'Expected text.'),
  v.trim(),
  v.check((text) => !/[\0\p{Surrogate}]/u.test(text), 'The text has an invalid character.'),
);

export const textSchema = v.pipe(trimmedTextSchema, v.nonEmpty('The text is empty.'));

/** Blank, null and missing all become null. */
export const optionalTextSchema = v.pipe(
  v.nullish(trimmedTextSchema, null),
  v.transform((text) => text || null),
);

/** A schema for text that `parseText` converts, or rejects by returning no value. */
export function createParsedTextSchema<Value>(
  parseText: (text: string) => Value | null | undefined,
  expectedForm: string,
): v.GenericSchema<string | number, Value> {
  return v.pipe(
    textSchema,
    v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
      const value = parseText(text);
      if (value !== null && value !== undefined) return value;
      addIssue({ message: `"${text}" is not ${expectedForm}.` });
      return NEVER;
    }),
  );
}

/** Accepts an array, one value, text with commas or semicolons between the values, or nothing. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.unknown(),
    v.transform((value) =>
      [value ?? []]
        .flat()
        .flatMap((item) => (typeof item === 'string' ? item.split(/[,;]/) : item)),
    ),
    v.array(itemSchema),
  );
}

/** A GIS or spreadsheet export writes an empty string where there is no value. */
export const blankAsNullSchema = v.pipe(
  v.unknown(),
  v.transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value)),
);

export const termSchema = v.pipe(textSchema, v.transform(normalizeTerm));

export const regionIdSchema = createParsedTextSchema(
  (text) => parseRegion(text)?.id,
  'a region from 1 to 5',
);

export const areaLabelSchema = createParsedTextSchema(
  parseAreaLabel,
  'a unit or subunit such as 7 or 20E',
);

/** The form of a species, a permit kind or a place kind: lower case, with single spaces. */
export function normalizeTerm(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');
}

/** Example: `rg331 – rg352` becomes `RG331-RG352`. */
export function normalizeHuntCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?[-\u2010-\u2015] ?/g, '-')
    .replace(/\b([A-Z]{2}) (\d{3})\b/g, '$1$2');
}

function expandZoneRange(zone: string): string[] {
  const [, first, last = first] =
    /^(\d\d?)(?:\.0+)?(?: ?[-\u2010-\u2015] ?(\d\d?))?$/.exec(zone) ?? [];
  const length = Number(last) - Number(first) + 1;
  return length > 0 ? Array.from({ length }, (_, index) => String(Number(first) + index)) : [zone];
}

/** Reads "Zone 1", "1 and 4", "Zones 1-3" or "Blue Lake". "All zones" names none in particular. */
export function parseZones(text: string): string[] {
  const zones = text
    .replace(/\bzones?(?![a-z])/gi, '')
    .replace(/(?<=\d)\s+(to|thru|through)\s+(?=\d)/gi, '-')
    .split(/[,;&/]|\b(?:and|or)\b|(?<=\d)\s+(?=\d)/i)
    .map((zone) => zone.replace(/\s+/g, ' ').trim())
    .filter((zone) => !/^(all)?$/i.test(zone));
  return [...new Set(zones.flatMap(expandZoneRange))];
}
