import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { doHuntCodesOverlap } from '@ptarmigan/domain/regulations/huntCodes';
import { emergencyOrderSchema } from '@ptarmigan/domain/regulations/regulation';
import * as v from 'valibot';

import { upsertRows } from '../database/bulk';
import type { Transaction } from '../database/connection';
import type { Importer } from '../imports/importer';
import { readJsonItems, type JsonItem } from '../imports/readJson';
import { countChange, createSummary } from '../imports/summary';
import { OperatorError } from '../operatorError';
import { formatAreaLabel, loadKnownLabels } from './areaLabel';
import {
  areaLabelSchema,
  normalizeHuntCode,
  normalizeTerm,
  optionalTextSchema,
  textSchema,
} from './fieldSchemas';
import { parseOrderTime } from './parseOrderTime';
import { emergencyOrders, hunts, type EmergencyOrderRow } from './tables';

/** Accepts an array, one value, or nothing. */
function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.unknown(),
    v.transform((value) => [value ?? []].flat()),
    v.array(itemSchema),
  );
}

const orderItemSchema = v.object({
  number: textSchema,
  action: v.pipe(textSchema, v.transform(normalizeTerm), emergencyOrderSchema.entries.action),
  areas: createListSchema(v.pipe(areaLabelSchema, v.transform(formatAreaLabel))),
  huntCodes: createListSchema(v.pipe(textSchema, v.transform(normalizeHuntCode))),
  species: createListSchema(v.pipe(textSchema, v.transform(normalizeTerm))),
  startsAt: textSchema,
  endsAt: optionalTextSchema,
  text: textSchema,
});
type OrderItem = JsonItem<v.InferOutput<typeof orderItemSchema>>;

function parseOrder({ value, location }: OrderItem, knownLabels: Set<string>): EmergencyOrderRow {
  if (value.areas.length === 0 && value.huntCodes.length === 0) {
    throw new OperatorError(`${location}: an order needs areas or huntCodes.`);
  }
  const unknownLabel = value.areas.find((label) => !knownLabels.has(label));
  if (unknownLabel) {
    throw new OperatorError(
      `${location}, property areas: ${unknownLabel} is not an imported area.`,
    );
  }

  const startsAt = parseOrderTime(value.startsAt, 'start', `${location}, property startsAt`);
  const endLocation = `${location}, property endsAt`;
  const endsAt = value.endsAt === null ? null : parseOrderTime(value.endsAt, 'end', endLocation);
  if (endsAt !== null && endsAt <= startsAt) {
    throw new OperatorError(`${endLocation}: "${value.endsAt}" is not after "${value.startsAt}".`);
  }
  return { ...value, startsAt, endsAt };
}

/** Lets the operator confirm how the times were read. */
function describeOrder({ number, action, startsAt, endsAt }: EmergencyOrderRow): string {
  const end = endsAt === null ? 'further notice' : formatAlaskaDateTime(endsAt);
  return `${number}: ${action} from ${formatAlaskaDateTime(startsAt)} until ${end}.`;
}

/** A misspelled name would touch no hunt. It is not refused, because an order cannot wait. */
async function listUnknownNameWarnings(
  transaction: Transaction,
  orders: EmergencyOrderRow[],
): Promise<string[]> {
  const knownHunts = await transaction
    .selectDistinct({ huntCode: hunts.huntCode, species: hunts.species })
    .from(hunts);
  const isUnknownCode = (code: string): boolean =>
    !knownHunts.some(({ huntCode }) => huntCode !== null && doHuntCodesOverlap(code, huntCode));
  const isUnknownSpecies = (name: string): boolean =>
    !knownHunts.some(({ species }) => species === name);

  return orders.flatMap(({ number, huntCodes, species }) =>
    [...huntCodes.filter(isUnknownCode), ...species.filter(isUnknownSpecies)].map(
      (name) => `Warning: ${number} names "${name}", which no imported hunt has.`,
    ),
  );
}

export const emergencyOrdersImporter: Importer = {
  kind: 'emergency-orders',
  description: 'openings and closures (JSON); adds or updates, with immediate effect',
  importFiles: async ({ transaction, filePaths }) => {
    const summary = createSummary();
    const knownLabels = await loadKnownLabels(transaction);
    const storedOrders = await transaction.select().from(emergencyOrders);
    const storedByNumber = new Map(storedOrders.map((order) => [order.number, order]));

    const locationsByNumber = new Map<string, string>();
    const changedOrders: EmergencyOrderRow[] = [];
    for (const item of await readJsonItems(filePaths, orderItemSchema)) {
      const order = parseOrder(item, knownLabels);
      const firstLocation = locationsByNumber.get(order.number);
      if (firstLocation) {
        const cause = `"${order.number}" repeats ${firstLocation}`;
        throw new OperatorError(`${item.location}, property number: ${cause}.`);
      }
      locationsByNumber.set(order.number, item.location);
      if (countChange(summary, storedByNumber.get(order.number), order)) changedOrders.push(order);
    }
    await upsertRows(transaction, emergencyOrders, emergencyOrders.number, changedOrders);
    const warnings = await listUnknownNameWarnings(transaction, changedOrders);
    summary.notes = [...changedOrders.map(describeOrder), ...warnings];
    return summary;
  },
};
