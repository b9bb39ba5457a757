import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { getRegulatoryYear, getRegulatoryYearEnd } from '@ptarmigan/domain/dates/regulatoryYear';
import {
  hasEmergencyOrderEnded,
  roundUpToMinute,
  snapEmergencyOrderTime,
  snapToDayBoundary,
} from '@ptarmigan/domain/regulations/emergencyOrders';
import { STATEWIDE_AREA } from '@ptarmigan/domain/regulations/regulation';
import { resolveSpeciesNames } from '@ptarmigan/domain/species/resolveSpeciesName';
import * as v from 'valibot';

import { upsertRows } from '../database/bulk';
import type { Importer } from '../imports/importer';
import { normalizeKey } from '../imports/inputFile';
import { readJsonItems, type JsonItem } from '../imports/readJson';
import { suggestName } from '../imports/suggestName';
import { countChange, createSummary } from '../imports/summary';
import { OperatorError } from '../operatorError';
import { expandHunts, loadPublishedEntries } from '../packages/entries';
import { formatAreaLabel, loadKnownLabels, parseAreaLabel } from './areaLabel';
import { findEmergencyOrderMismatch, type KnownRules } from './emergencyOrderCheck';
import { convertEmergencyOrderRow, prepareEmergencyOrdersQuery } from './emergencyOrderQueries';
import { reportEmergencyOrder } from './emergencyOrderReport';
import {
  blankAsNullSchema,
  createListSchema,
  createParsedTextSchema,
  normalizeHuntCode,
  optionalTextSchema,
  parseZones,
  termSchema,
  textSchema,
} from './fieldSchemas';
import { parseEmergencyOrderTime } from './parseEmergencyOrderTime';
import { emergencyOrders, type EmergencyOrderRow } from './tables';

// Every phone fetches the unexpired orders whenever one of them changes.
const MAX_TEXT_LENGTH = 20_000;
// The report compares each order with every other, so its cost is quadratic.
const MAX_CHANGED_COUNT = 500;

function parseEmergencyOrderArea(text: string): string | null {
  if (normalizeKey(text) === STATEWIDE_AREA) return STATEWIDE_AREA;
  const label = parseAreaLabel(text);
  return label && formatAreaLabel(label);
}

const residencySchema = createParsedTextSchema(
  (text) =>
    (['resident', 'nonresident', 'both'] as const).find(
      (residency) => residency === normalizeKey(text).replace(/s$/, ''),
    ),
  'one of: resident, nonresident, both',
);

// Strict, because an order without a misspelled property would touch more hunts than it should.
const itemSchema = v.strictObject({
  number: textSchema,
  action: v.pipe(termSchema, v.picklist(emergencyOrders.action.enumValues)),
  areas: createListSchema(
    createParsedTextSchema(
      parseEmergencyOrderArea,
      'a unit or subunit such as 7 or 20E, or "statewide"',
    ),
  ),
  huntCodes: createListSchema(v.pipe(textSchema, v.transform(normalizeHuntCode))),
  species: createListSchema(termSchema),
  permitKinds: createListSchema(termSchema),
  zones: createListSchema(textSchema),
  residency: v.pipe(blankAsNullSchema, v.nullish(residencySchema, 'both')),
  part: optionalTextSchema,
  bagLimit: optionalTextSchema,
  startsAt: textSchema,
  endsAt: optionalTextSchema,
  rescinded: v.nullish(v.boolean(), null),
  text: v.pipe(textSchema, v.maxLength(MAX_TEXT_LENGTH)),
});
type Item = JsonItem<v.InferOutput<typeof itemSchema>>;

/** Without `endsAt`, an order ends with the regulatory year in which it starts. */
function parseTimes({ value, location }: Item): { startsAt: Date; endsAt: Date } {
  const startsAt = parseEmergencyOrderTime(
    value.startsAt,
    'start',
    `${location}, property startsAt`,
  );
  const firstDay = getAlaskaDate(roundUpToMinute(snapToDayBoundary(startsAt).toISOString()));
  const endText = value.endsAt ?? getRegulatoryYearEnd(getRegulatoryYear(firstDay));
  const endLocation = `${location}, property endsAt`;
  const endsAt = parseEmergencyOrderTime(endText, 'end', endLocation);
  if (endsAt <= startsAt) {
    throw new OperatorError(`${endLocation}: "${endText}" is not after "${value.startsAt}".`);
  }
  return {
    startsAt: snapEmergencyOrderTime(startsAt, 'start', value.action),
    endsAt: snapEmergencyOrderTime(endsAt, 'end', value.action),
  };
}

function parseEmergencyOrder(item: Item, storedRow?: EmergencyOrderRow): EmergencyOrderRow {
  const { value, location } = item;
  // The item may be from a file that is older than the rescission, or may be meant to undo it.
  if (storedRow?.rescinded && value.rescinded === null) {
    throw new OperatorError(
      `${location}: order "${value.number}" has been rescinded. ` +
        'Give "rescinded": true to leave it so, or "rescinded": false to reinstate it.',
    );
  }
  if (value.areas.length === 0 && value.huntCodes.length === 0) {
    throw new OperatorError(
      `${location}: an order needs areas or huntCodes. For the whole state, give "areas": ["statewide"].`,
    );
  }
  if (value.areas.length > 1 && value.areas.includes(STATEWIDE_AREA)) {
    throw new OperatorError(`${location}, property areas: give "statewide" or units, not both.`);
  }
  if (value.action === 'closure' && value.bagLimit !== null) {
    throw new OperatorError(
      `${location}, property bagLimit: a closure has none. To change a bag limit, use the action "notice".`,
    );
  }
  return {
    ...value,
    ...parseTimes(item),
    speciesCodes: resolveSpeciesNames(value.species),
    zones: parseZones(value.zones.join()),
    residency: value.residency === 'both' ? null : value.residency,
    rescinded: value.rescinded ?? false,
  };
}

/** Refuses an order that would not do what its author expects. */
function assertEmergencyOrderTakesEffect(
  row: EmergencyOrderRow,
  location: string,
  { rules, storedNumbers, now }: { rules: KnownRules; storedNumbers: string[]; now: Date },
): void {
  if (row.rescinded && !storedNumbers.includes(row.number)) {
    throw new OperatorError(
      `${location}, property number: there is no order "${row.number}" to rescind.` +
        suggestName(row.number, storedNumbers),
    );
  }
  const emergencyOrder = convertEmergencyOrderRow(row);
  if (row.rescinded || hasEmergencyOrderEnded(emergencyOrder, now)) return;
  const mismatch = findEmergencyOrderMismatch(emergencyOrder, rules, now);
  if (mismatch !== null) throw new OperatorError(`${location}, ${mismatch}`);
}

export const emergencyOrdersImporter: Importer = {
  kind: 'emergency-orders',
  description: 'openings, closures and notices (JSON); adds or updates, with immediate effect',
  importFiles: async ({ transaction, filePaths, now }) => {
    const summary = createSummary();
    const areaLabels = await loadKnownLabels(transaction);
    const published = await loadPublishedEntries(transaction);
    const imported = (await expandHunts(transaction, now)).flatMap(({ entries }) => entries);
    // An order applies to the published hunts now, and to the imported ones after `publish`.
    const rules = { areaLabels, entries: [...published, ...imported] };
    const storedRows = await transaction.select().from(emergencyOrders);
    const storedByNumber = new Map(storedRows.map((row) => [row.number, row]));
    const storedNumbers = [...storedByNumber.keys()];

    const locationsByNumber = new Map<string, string>();
    const changedRows: EmergencyOrderRow[] = [];
    for (const item of await readJsonItems(filePaths, itemSchema)) {
      const row = parseEmergencyOrder(item, storedByNumber.get(item.value.number));
      const firstLocation = locationsByNumber.get(row.number);
      if (firstLocation) {
        const cause = `"${row.number}" repeats ${firstLocation}`;
        throw new OperatorError(`${item.location}, property number: ${cause}.`);
      }
      locationsByNumber.set(row.number, item.location);
      if (!countChange(summary, storedByNumber.get(row.number), row)) continue;
      if (changedRows.length === MAX_CHANGED_COUNT) {
        throw new OperatorError(
          `${item.location}: one import can add or change at most ${MAX_CHANGED_COUNT} orders.`,
        );
      }
      assertEmergencyOrderTakesEffect(row, item.location, { rules, storedNumbers, now });
      changedRows.push(row);
    }
    await upsertRows(transaction, emergencyOrders, emergencyOrders.number, changedRows);

    const unexpiredEmergencyOrders = await prepareEmergencyOrdersQuery(transaction)(now);
    summary.notes = changedRows.flatMap((row) =>
      reportEmergencyOrder(row, unexpiredEmergencyOrders, { published, imported }, now),
    );
    return summary;
  },
};
