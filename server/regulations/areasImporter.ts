import type { MultiPolygon, Polygon } from '@ptarmigan/domain/geo/geometry';
import * as v from 'valibot';

import type { Importer } from '../imports/importer';
import { parseJsonObject } from '../imports/readJson';
import { OperatorError } from '../operatorError';
import { formatAreaLabel, type AreaLabel } from './areaLabel';
import { areaLabelSchema, optionalTextSchema, regionIdSchema } from './fieldSchemas';
import { readFeatures, type PolygonFeature } from './readFeatures';
import { replaceRows, type RowContent } from './replaceRows';
import { areas } from './tables';

interface ImportedArea extends AreaLabel {
  regionId: string;
  description: string | null;
  polygons: Polygon[];
  /** Of the area's first feature, for error messages. */
  location: string;
}

const propertiesSchema = v.object({
  Region: regionIdSchema,
  SubLabel: areaLabelSchema,
  Description: optionalTextSchema,
});

function parseFeature(feature: PolygonFeature): ImportedArea {
  const { polygons, location } = feature;
  const properties = parseJsonObject(feature.properties, propertiesSchema, location);
  return {
    ...properties.SubLabel,
    regionId: properties.Region,
    description: properties.Description,
    polygons,
    location,
  };
}

/** An export may have a feature for each island of one subunit. */
function mergeFeature(area: ImportedArea, feature: ImportedArea): void {
  if (feature.regionId !== area.regionId) {
    throw new OperatorError(
      `${feature.location}, property Region: ${formatAreaLabel(area)} is in region ` +
        `${feature.regionId} here, but in region ${area.regionId} at ${area.location}.`,
    );
  }
  area.description ??= feature.description;
  for (const polygon of feature.polygons) area.polygons.push(polygon);
}

function assertUnitsAreNotRepeated(areasById: Map<string, ImportedArea>): void {
  for (const [id, { unit, subunit }] of areasById) {
    const wholeUnit = areasById.get(String(unit));
    if (subunit === null || !wholeUnit) continue;
    throw new OperatorError(
      `${wholeUnit.location}, property SubLabel: unit ${unit} is given both whole and as ${id}.`,
    );
  }
}

function createRowContent(area: ImportedArea): RowContent<typeof areas> {
  const { regionId, unit, subunit, description, polygons } = area;
  const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates: polygons };
  return { regionId, unit, subunit, description, geometryJson: JSON.stringify(geometry) };
}

async function readAreas(
  filePaths: string[],
  reportProgress: (message: string) => void,
): Promise<RowContent<typeof areas>[]> {
  const areasById = new Map<string, ImportedArea>();
  for await (const geoJsonFeature of readFeatures(filePaths, reportProgress)) {
    const feature = parseFeature(geoJsonFeature);
    const area = areasById.get(formatAreaLabel(feature));
    if (area) mergeFeature(area, feature);
    else areasById.set(formatAreaLabel(feature), feature);
  }
  assertUnitsAreNotRepeated(areasById);
  return [...areasById.values()].map(createRowContent);
}

export const areasImporter: Importer = {
  kind: 'areas',
  description: 'subunit boundaries (WGS84 GeoJSON); replaces all, then needs publish',
  importFiles: async ({ transaction, filePaths, reportProgress }) =>
    replaceRows(transaction, {
      table: areas,
      contents: await readAreas(filePaths, reportProgress),
      getKey: formatAreaLabel,
      batchRowCount: 1,
    }),
};
