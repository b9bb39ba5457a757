import { isNearAlaska } from '@ptarmigan/domain/geo/alaskaExtent';
import type { MultiPolygon, Polygon } from '@ptarmigan/domain/geo/geometry';
import { doesSpeciesCodeInclude } from '@ptarmigan/domain/regulations/coverage';
import { specialAreaSchema, type SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import {
  formatSpeciesCodes,
  resolveSpeciesName,
  resolveSpeciesNames,
} from '@ptarmigan/domain/species/resolveSpeciesName';
import { isSpeciesCode } from '@ptarmigan/domain/species/speciesTable';
import * as v from 'valibot';

import type { ImportContext, Importer } from '../imports/importer';
import { parseJsonObject } from '../imports/readJson';
import { suggestName } from '../imports/suggestName';
import { OperatorError } from '../operatorError';
import { assertAreasAreImported } from './areaLabel';
import { blankAsNullSchema, createListSchema, termSchema, textSchema } from './fieldSchemas';
import { loadSpecialAreas } from './loadSpecialAreas';
import { readFeatures } from './readFeatures';
import { createKey, replaceRows, type RowContent } from './replaceRows';
import { hunts, specialAreas } from './tables';

type SpecialAreaRow = RowContent<typeof specialAreas>;
type ImportedSpecialArea = Omit<SpecialAreaRow, 'geometryJson'> & { polygons: Polygon[] };

// Every phone downloads the whole set, and parses it on its main thread.
const MAX_AREA_COUNT = 500;
const MAX_VERTEX_COUNT = 200_000;
const MAX_NAME_LENGTH = 120;
const MAX_TEXT_LENGTH = 5000;

const propertiesSchema = v.object({
  name: v.pipe(textSchema, v.maxLength(MAX_NAME_LENGTH)),
  effect: v.pipe(termSchema, specialAreaSchema.entries.effect),
  text: v.pipe(textSchema, v.maxLength(MAX_TEXT_LENGTH)),
  species: v.pipe(blankAsNullSchema, createListSchema(termSchema)),
});

/** A misspelled species would leave its hunts reading Open in a closed area. */
function assertKnownSpecies(names: string[], huntSpecies: string[], location: string): void {
  const isKnownCode = (code: string): boolean =>
    isSpeciesCode(code) ||
    resolveSpeciesNames(huntSpecies).some((huntCode) => doesSpeciesCodeInclude(code, huntCode));
  const unknownName = names.find((name) => !resolveSpeciesName(name).every(isKnownCode));
  if (unknownName === undefined) return;
  throw new OperatorError(
    `${location}, property species: "${unknownName}" is not a game species.` +
      suggestName(unknownName, huntSpecies),
  );
}

function assertNearAlaska(polygons: Polygon[], location: string): void {
  const position = polygons.flat(2).find(([lon, lat]) => !isNearAlaska({ lon, lat }));
  if (position === undefined) return;
  throw new OperatorError(
    `${location}: position [${position.join(', ')}] is far outside Alaska. ` +
      'The longitude comes first, and is negative west of Greenwich.',
  );
}

function assertWithinLimits(areaCount: number, vertexCount: number, location: string): void {
  if (areaCount > MAX_AREA_COUNT) {
    throw new OperatorError(`${location}: there are more than ${MAX_AREA_COUNT} special areas.`);
  }
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new OperatorError(
      `${location}: the special areas have more than ${MAX_VERTEX_COUNT} vertices in all. ` +
        'Simplify them, for example to 20 m with: ogr2ogr -simplify 0.0002 OUT.geojson IN.geojson',
    );
  }
}

/** Features with equal properties become one area, since an export may have one for each island. */
async function readSpecialAreas(context: ImportContext): Promise<ImportedSpecialArea[]> {
  const { transaction, filePaths, reportProgress } = context;
  const huntRows = await transaction.selectDistinct({ species: hunts.species }).from(hunts);
  const huntSpecies = huntRows.map(({ species }) => species);
  const areasByProperties = new Map<string, ImportedSpecialArea>();
  let vertexCount = 0;

  for await (const { properties, polygons, location } of readFeatures(filePaths, reportProgress)) {
    const { name, effect, text, species } = parseJsonObject(properties, propertiesSchema, location);
    assertKnownSpecies(species, huntSpecies, location);
    assertNearAlaska(polygons, location);
    const content = { name, effect, textMd: text, speciesCodes: resolveSpeciesNames(species) };
    const key = JSON.stringify(content);
    const earlierPolygons = areasByProperties.get(key)?.polygons ?? [];
    areasByProperties.set(key, { ...content, polygons: earlierPolygons.concat(polygons) });
    vertexCount += polygons.flat(2).length;
    assertWithinLimits(areasByProperties.size, vertexCount, location);
  }
  return [...areasByProperties.values()];
}

function createRowContent({ polygons, ...content }: ImportedSpecialArea): SpecialAreaRow {
  const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates: polygons };
  return { ...content, geometryJson: JSON.stringify(geometry) };
}

function describeSpecialArea({ name, effect, speciesCodes, areaIds }: SpecialArea): string {
  const species = formatSpeciesCodes(speciesCodes) || 'all species';
  return `${name}: ${effect}, for ${species}, in ${areaIds.join(', ') || 'no subunit'}.`;
}

export const specialAreasImporter: Importer = {
  kind: 'special-areas',
  description: 'parks and closed areas (WGS84 GeoJSON); replaces all, then needs publish',
  importFiles: async (context) => {
    const { transaction } = context;
    await assertAreasAreImported(transaction);
    const summary = await replaceRows(transaction, {
      table: specialAreas,
      contents: (await readSpecialAreas(context)).map(createRowContent),
      getKey: ({ name }) => createKey(name),
    });
    summary.notes = (await loadSpecialAreas(transaction)).map(describeSpecialArea);
    return summary;
  },
};
