import type { CsvRow } from '../imports/csvRow';
import type { Importer } from '../imports/importer';
import { readCsvBatches, type CsvLayout } from '../imports/readCsv';
import { normalizeTerm } from './fieldSchemas';
import { roundDegrees, shiftLongitude } from './parseGeometry';
import { createKey, replaceRows, type RowContent } from './replaceRows';
import { places } from './tables';

export const COMMUNITY_KIND = 'community';

const LAYOUT: CsvLayout = {
  requiredColumns: ['name', 'latitude', 'longitude'],
  optionalColumns: ['alt_name', 'kind'],
  aliases: { lat: 'latitude', lon: 'longitude', lng: 'longitude', long: 'longitude' },
};

function parseDegrees(row: CsvRow, column: string, maxDegrees: number): number {
  const degrees = row.getDecimal(column);
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw row.createError(column, `${degrees} is not from -${maxDegrees} to ${maxDegrees} degrees`);
}

function parsePlace(row: CsvRow): RowContent<typeof places> {
  const altNames = row.getOptionalText('alt_name')?.split(' / ') ?? [];
  return {
    name: row.getText('name').normalize(),
    altNames: altNames.map((name) => name.trim().normalize()).filter((name) => name !== ''),
    kind: normalizeTerm(row.getOptionalText('kind') ?? COMMUNITY_KIND),
    lat: roundDegrees(parseDegrees(row, 'latitude', 90)),
    lon: roundDegrees(shiftLongitude(parseDegrees(row, 'longitude', 360), 0)),
  };
}

export const placesImporter: Importer = {
  kind: 'places',
  description: 'place names (CSV); replaces all, then needs publish',
  importFiles: async ({ transaction, filePaths, reportProgress }) => {
    const contents: RowContent<typeof places>[] = [];
    for await (const rows of readCsvBatches(filePaths, LAYOUT, reportProgress)) {
      contents.push(...rows.map(parsePlace));
    }
    return replaceRows(transaction, {
      table: places,
      contents,
      getKey: ({ name, kind }) => createKey(name, kind),
    });
  },
};
