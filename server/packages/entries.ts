import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import {
  getRegulatoryYear,
  getRegulatoryYearEnd,
  getRegulatoryYearStart,
} from '@ptarmigan/domain/dates/regulatoryYear';
import { createEntryId } from '@ptarmigan/domain/regulations/entryId';
import type { RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { resolveSpeciesName } from '@ptarmigan/domain/species/resolveSpeciesName';
import { gte, max } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import { OperatorError } from '../operatorError';
import { formatAreaLabel } from '../regulations/areaLabel';
import { areas, hunts, type HuntRow } from '../regulations/tables';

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

/** Expands each hunt into an entry for every leaf area that it covers. */
export async function loadEntries(transaction: Transaction, now: Date): Promise<RegEntry[]> {
  const currentYear = getRegulatoryYear(getAlaskaDate(now));
  const leaves = await transaction
    .select({ id: areas.id, unit: areas.unit, subunit: areas.subunit })
    .from(areas)
    .orderBy(areas.unit, areas.subunit);

  return (await loadRecentHunts(transaction, currentYear)).flatMap((hunt) => {
    const coveredLeaves = leaves.filter(
      ({ unit, subunit }) => unit === hunt.unit && (hunt.subunit ?? subunit) === subunit,
    );
    // A past year's hunt may name a subunit that has since been redrawn.
    if (coveredLeaves.length === 0 && hunt.regulatoryYear >= currentYear) {
      throw new OperatorError(
        `A ${hunt.species} hunt of ${hunt.regulatoryYear} is in ${formatAreaLabel(hunt)}, which ` +
          "the areas no longer include. Import the areas or that year's hunts again.",
      );
    }
    return coveredLeaves.map(({ id }) => createEntry(hunt, id));
  });
}
