import { isNearAlaska } from '@ptarmigan/domain/geo/alaskaExtent';
import { formatCoordinate } from '@ptarmigan/domain/geo/formatCoordinate';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { COMMUNITY_KIND } from '@ptarmigan/domain/search/placeNames';
import { formatCount } from '@ptarmigan/domain/text/formatCount';

import type { CsvRow } from '../imports/csvRow';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { normalizeTerm } from './fieldSchemas';
import { mergePlaces, type PlaceRecord } from './mergePlaces';
import { roundDegrees, shiftLongitude } from './parseGeometry';
import { createKey, replaceRows } from './replaceRows';
import { places } from './tables';

const LAYOUT: CsvLayout = {
  requiredColumns: ['name', 'latitude', 'longitude'],
  optionalColumns: ['alt_name', 'kind', 'category', 'population', 'state_name'],
  aliases: {
    alt_names: 'alt_name',
    lat: 'latitude',
    lon: 'longitude',
    lng: 'longitude',
    long: 'longitude',
    // The columns of the federal gazetteer.
    feature_name: 'name',
    feature_class: 'kind',
    prim_lat_dec: 'latitude',
    prim_long_dec: 'longitude',
  },
};

const COMMUNITY_KIND_PATTERN = /^(populated place|city|town|village|settlement)(?![a-z])/;
const MAX_LISTED_ROW_COUNT = 10;

function parseDegrees(row: CsvRow, column: string, maxDegrees: number): number {
  const degrees = row.getDecimal(column);
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw row.createError(column, `${degrees} is not from -${maxDegrees} to ${maxDegrees} degrees`);
}

function parseCoordinate(row: CsvRow): Coordinate {
  return {
    lat: roundDegrees(parseDegrees(row, 'latitude', 90)),
    lon: roundDegrees(shiftLongitude(parseDegrees(row, 'longitude', 360), 0)),
  };
}

function createOutsideError(row: CsvRow): Error {
  const { lat, lon } = parseCoordinate(row);
  const remedy = isNearAlaska({ lat, lon: -lon })
    ? 'a western longitude needs a minus sign'
    : 'check both numbers, and put quotes around one that has a decimal comma';
  const cause = `${formatCoordinate({ lat, lon }, 2)} is far outside Alaska; ${remedy}`;
  return row.createError('longitude', cause);
}

/** The gazetteer also lists seas that Alaska shares, and gives 0, 0 for an unknown position. */
function isUnlocatedGazetteerRow(row: CsvRow, { lat, lon }: Coordinate): boolean {
  const stateName = row.getOptionalText('state_name');
  return stateName !== null && (!/^(alaska|ak)$/i.test(stateName) || (lat === 0 && lon === 0));
}

function parseKind(row: CsvRow, name: string): string {
  const kind = normalizeTerm(
    row.getOptionalText('kind') ?? row.getOptionalText('category') ?? COMMUNITY_KIND,
  );
  if (!COMMUNITY_KIND_PATTERN.test(kind)) return kind;
  return name.endsWith('(historical)') ? 'ppl' : COMMUNITY_KIND;
}

function parseRecord(row: CsvRow, coordinate: Coordinate): PlaceRecord {
  row.assertNoLostLetters('name');
  row.assertNoLostLetters('alt_name');
  const name = row.getText('name').normalize();
  const altNames = (row.getOptionalText('alt_name')?.split(/ \/ |[;|]/) ?? [])
    .map((altName) => altName.trim().normalize())
    .filter((altName) => altName !== '');
  // A population is whole, so "32,515", "32.515" and "32515.0" are the same number.
  const populationDigits = row.getOptionalText('population')?.replace(/[.,]\d\d?$|\D/g, '');
  return {
    place: { name, altNames, kind: parseKind(row, name), ...coordinate },
    filePath: row.file.path,
    population: Number(populationDigits ?? 0),
  };
}

function describeSkippedRows(rows: CsvRow[]): string {
  const names = rows
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map((row) => `${row.getText('name')} (row ${row.rowNumber})`);
  return `Skipped ${formatCount(rows.length, 'row')} without a position in Alaska: ${names.join(', ')}.`;
}

export async function readPlaceRecords(
  filePaths: string[],
  reportProgress: (message: string) => void,
): Promise<{ records: PlaceRecord[]; skippedRows: CsvRow[] }> {
  const records: PlaceRecord[] = [];
  const skippedRows: CsvRow[] = [];
  for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
    for (const row of rows) {
      const coordinate = parseCoordinate(row);
      if (isNearAlaska(coordinate)) records.push(parseRecord(row, coordinate));
      else if (isUnlocatedGazetteerRow(row, coordinate)) skippedRows.push(row);
      else throw createOutsideError(row);
    }
  }
  // Another state's gazetteer must not replace the stored places.
  if (skippedRows[0] && skippedRows.length > records.length) {
    throw createOutsideError(skippedRows[0]);
  }
  return { records, skippedRows };
}

export const placesImporter: Importer = {
  kind: 'places',
  description: 'place names (CSV); replaces all, then needs publish',
  importFiles: async ({ transaction, filePaths, reportProgress }) => {
    const { records, skippedRows } = await readPlaceRecords(filePaths, reportProgress);
    const contents = mergePlaces(records);
    const summary = await replaceRows(transaction, {
      table: places,
      contents,
      getKey: ({ name, kind }) => createKey(name, kind),
    });
    if (contents.length < records.length) {
      summary.notes.push(`Merged ${formatCount(records.length - contents.length, 'duplicate')}.`);
    }
    if (skippedRows.length > 0) summary.notes.push(describeSkippedRows(skippedRows));
    return summary;
  },
};
