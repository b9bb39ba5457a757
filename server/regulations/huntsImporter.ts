import {
  parseSeason,
  SeasonTextError,
  type Season,
} from '@ptarmigan/domain/regulations/parseSeason';
import type { RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { eq } from 'drizzle-orm';

import type { CsvRow } from '../imports/csvRow';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { OperatorError } from '../operatorError';
import { formatAreaLabel, loadKnownLabels, parseAreaLabel, type AreaLabel } from './areaLabel';
import { normalizeHuntCode, normalizeTerm, parseZones } from './fieldSchemas';
import { createKey, replaceRows, type RowContent } from './replaceRows';
import { hunts } from './tables';

type Hunt = RowContent<typeof hunts>;

const LAYOUT: CsvLayout = {
  requiredColumns: ['unit', 'subunit', 'species', 'residency', 'bag_limit', 'season_text'],
  optionalColumns: ['area_description', 'zone', 'hunt_code', 'permit_kind', 'notes', 'source'],
  aliases: { season: 'season_text', zones: 'zone' },
};

const RESIDENCY_SPELLINGS: Record<string, RegEntry['residency']> = {
  resident: 'resident',
  residents: 'resident',
  nonresident: 'nonresident',
  nonresidents: 'nonresident',
  both: 'both',
  'not stated': 'notStated',
};

function parseHuntArea(row: CsvRow, knownLabels: Set<string>): AreaLabel {
  const unitText = row.getText('unit');
  const unitLabel = parseAreaLabel(unitText);
  if (!unitLabel || !knownLabels.has(formatAreaLabel(unitLabel))) {
    throw row.createError('unit', `"${unitText}" is not a unit of the imported areas`);
  }
  const subunitText = row.getOptionalText('subunit');
  if (subunitText === null) return unitLabel;

  // The cell holds the letter ("E") or the whole label ("20E").
  const label = parseAreaLabel(subunitText) ?? parseAreaLabel(`${unitText}${subunitText}`);
  if (label?.unit === unitLabel.unit && knownLabels.has(formatAreaLabel(label))) return label;
  const cause = `unit ${unitText} has no subunit "${subunitText}" in the imported areas`;
  throw row.createError('subunit', cause);
}

function parseHuntSeason(row: CsvRow, regulatoryYear: number): Season {
  const seasonText = row.getText('season_text');
  try {
    return parseSeason(seasonText, regulatoryYear);
  } catch (error) {
    if (!(error instanceof SeasonTextError)) throw error;
    const cause = `"${seasonText}" cannot be read as a season: ${error.message}`;
    throw row.createError('season_text', cause);
  }
}

function parseHuntZones(row: CsvRow): string[] {
  const text = row.getOptionalText('zone') ?? '';
  // A spreadsheet turns "1-3" into a date and "1,4" into a decimal, which no order would match.
  if (/^\d+-[a-z]{3}$|^[a-z]{3}-\d+$|\d{4}|\d\.0*[1-9]/i.test(text)) {
    throw row.createError(
      'zone',
      `"${text}" is a date or a decimal; write "Zones 1-3" or "1 and 4"`,
    );
  }
  return parseZones(text);
}

/** Removes the apostrophe with which `export hunts` keeps a spreadsheet from running a cell. */
function getFreeText(row: CsvRow, column: string): string | null {
  return row.getOptionalText(column)?.replace(/^'(?=[-=+@])/, '') ?? null;
}

function parseHunt(row: CsvRow, regulatoryYear: number, knownLabels: Set<string>): Hunt {
  const huntCode = row.getOptionalText('hunt_code');
  const permitKind = row.getOptionalText('permit_kind');
  const source = row.getOptionalText('source');
  const paragraphs = [getFreeText(row, 'notes'), source && `Source: ${source}`];
  return {
    regulatoryYear,
    ...parseHuntArea(row, knownLabels),
    areaDescription: getFreeText(row, 'area_description'),
    zones: parseHuntZones(row),
    species: normalizeTerm(row.getText('species')),
    huntCode: huntCode && normalizeHuntCode(huntCode),
    permitKind: permitKind && normalizeTerm(permitKind),
    residency: row.isBlank('residency')
      ? 'notStated'
      : row.getChoice('residency', RESIDENCY_SPELLINGS),
    bagLimit: getFreeText(row, 'bag_limit') ?? '',
    seasonText: row.getText('season_text'),
    season: parseHuntSeason(row, regulatoryYear),
    textMd: paragraphs.filter((paragraph) => paragraph !== null).join('\n\n'),
  };
}

/** Leaves out the season, bag limit and notes, so that a link to the hunt survives their change. */
function getHuntKey(hunt: Hunt): string {
  const { regulatoryYear, unit, subunit, species, residency, huntCode, areaDescription } = hunt;
  const key = createKey(
    unit,
    subunit,
    species,
    residency,
    huntCode,
    areaDescription,
    ...hunt.zones,
  );
  return `${regulatoryYear}-${key}`;
}

export const huntsImporter: Importer = {
  kind: 'hunts',
  description: 'seasons and bag limits (CSV); replaces those of --year, then needs publish',
  importFiles: async ({ transaction, filePaths, year, reportProgress }) => {
    if (year === undefined) {
      throw new OperatorError(
        'Hunts need --year, the regulatory year: --year 2026 is 1 July 2026 to 30 June 2027.',
      );
    }
    const knownLabels = await loadKnownLabels(transaction);
    const contents: Hunt[] = [];
    for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
      contents.push(...rows.map((row) => parseHunt(row, year, knownLabels)));
    }
    return replaceRows(transaction, {
      table: hunts,
      contents,
      getKey: getHuntKey,
      scope: eq(hunts.regulatoryYear, year),
    });
  },
};
