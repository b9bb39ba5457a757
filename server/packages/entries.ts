import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import {
  getRegulatoryYear,
  getRegulatoryYearEnd,
  getRegulatoryYearStart,
} from '@ptarmigan/domain/dates/regulatoryYear';
import { packageFileSchema } from '@ptarmigan/domain/packages/packageFile';
import { createEntryId } from '@ptarmigan/domain/regulations/entryId';
import type { RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { resolveSpeciesName } from '@ptarmigan/domain/species/resolveSpeciesName';
import { gte, max } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { OperatorError } from '../operatorError';
import { formatAreaLabel } from '../regulations/areaLabel';
import { areas, hunts, type HuntRow } from '../regulations/tables';
import { loadListedPackages } from './publishedFiles';

function createEntry(hunt: HuntRow, areaId: string): RegEntry {
  return {
    id: createEntryId(areaId, hunt.id),
    areaId,
    areaDescription: hunt.areaDescription,
    zones: hunt.zones,
    species: hunt.species,
    speciesCodes: resolveSpeciesName(hunt.species),
    huntCode: hunt.huntCode,
    permitKind: hunt.permitKind,
    residency: hunt.residency,
    bagLimit: hunt.bagLimit,
    ...hunt.season,
    seasonText: hunt.seasonText,
    textMd: hunt.textMd,
    effectiveFrom: getRegulatoryYearStart(hunt.regulatoryYear),
    effectiveTo: getRegulatoryYearEnd(hunt.regulatoryYear),
  };
}

/** The hunts from the year before `currentYear` on or, if there are none, of the newest year. */
async function loadRecentHunts(transaction: Transaction, currentYear: number): Promise<HuntRow[]> {
  const [newest] = await transaction.select({ year: max(hunts.regulatoryYear) }).from(hunts);
  return transaction
    .select()
    .from(hunts)
    .where(gte(hunts.regulatoryYear, Math.min(currentYear - 1, newest?.year ?? currentYear)))
    .orderBy(hunts.regulatoryYear, hunts.sortIndex);
}

/** Each recent hunt, with an entry for every leaf area that it covers. */
export async function expandHunts(
  transaction: Transaction,
  now: Date,
): Promise<{ hunt: HuntRow; entries: RegEntry[] }[]> {
  const leaves = await transaction
    .select({ id: areas.id, unit: areas.unit, subunit: areas.subunit })
    .from(areas)
    .orderBy(areas.unit, areas.subunit);
  const recentHunts = await loadRecentHunts(transaction, getRegulatoryYear(getAlaskaDate(now)));
  return recentHunts.map((hunt) => ({
    hunt,
    entries: leaves
      .filter(({ unit, subunit }) => unit === hunt.unit && (hunt.subunit ?? subunit) === subunit)
      .map(({ id }) => createEntry(hunt, id)),
  }));
}

/** The entries to publish. Throws if a hunt that has not ended would be left out. */
export async function loadEntries(transaction: Transaction, now: Date): Promise<RegEntry[]> {
  const currentYear = getRegulatoryYear(getAlaskaDate(now));
  return (await expandHunts(transaction, now)).flatMap(({ hunt, entries }) => {
    // A past year's hunt may name a subunit that has since been redrawn.
    if (entries.length === 0 && hunt.regulatoryYear >= currentYear) {
      throw new OperatorError(
        `A ${hunt.species} hunt of ${hunt.regulatoryYear} is in ${formatAreaLabel(hunt)}, which ` +
          "the areas no longer include. Import the areas or that year's hunts again.",
      );
    }
    return entries;
  });
}

/** The entries that phones read. */
export async function loadPublishedEntries(transaction: Transaction): Promise<RegEntry[]> {
  const files = await loadListedPackages(transaction, packageFileSchema);
  return files.flatMap((file) => ('entries' in file ? file.entries : []));
}
