import path from 'node:path';

import type { Polygon } from '@ptarmigan/domain/geo/geometry';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { parseJsonObject, readJsonFile } from '../imports/readJson';
import { OperatorError } from '../operatorError';
import { parseGeometry } from './parseGeometry';

export interface PolygonFeature {
  properties: unknown;
  polygons: Polygon[];
  /** For error messages, for example `units.geojson, feature 3`. */
  location: string;
}

const collectionSchema = v.object({ features: v.pipe(v.array(v.unknown()), v.minLength(1)) });
const featureSchema = v.object({ properties: v.unknown(), geometry: v.unknown() });

/** The other formats in which agencies publish boundaries, by file extension. */
const GIS_FORMAT_NAMES: Record<string, string> = {
  '.shp': 'a shapefile',
  '.shx': 'part of a shapefile',
  '.dbf': 'part of a shapefile',
  '.prj': 'part of a shapefile',
  '.cpg': 'part of a shapefile',
  '.zip': 'a zip archive',
  '.gpkg': 'a GeoPackage',
  '.kml': 'KML',
  '.kmz': 'KMZ',
};

function assertNotOtherGisFormat(filePath: string): void {
  const formatName = GIS_FORMAT_NAMES[path.extname(filePath).toLowerCase()];
  if (formatName === undefined) return;
  const { dir, name } = path.parse(filePath);
  const basePath = path.join(dir, name);
  const sourcePath = /shapefile|zip/.test(formatName) ? `${basePath}.shp` : filePath;
  throw new OperatorError(
    `${filePath}: the file is ${formatName}, not GeoJSON. Convert the layer with GDAL: ` +
      `ogr2ogr -f GeoJSON -t_srs EPSG:4326 ${basePath}.geojson ${sourcePath}`,
  );
}

/** Reads GeoJSON FeatureCollections of Polygons and MultiPolygons. */
export async function* readFeatures(
  filePaths: string[],
  reportProgress: (message: string) => void,
): AsyncGenerator<PolygonFeature> {
  for (const filePath of filePaths) {
    assertNotOtherGisFormat(filePath);
    const features = parseOrNull(collectionSchema, await readJsonFile(filePath))?.features;
    if (!features) {
      throw new OperatorError(`${filePath}: expected a GeoJSON FeatureCollection with features.`);
    }
    for (const [index, value] of features.entries()) {
      const location = `${filePath}, feature ${index + 1}`;
      reportProgress(`${filePath}: feature ${index + 1} of ${features.length}`);
      const { properties, geometry } = parseJsonObject(value, featureSchema, location);
      // Lets the source coordinates be garbage-collected.
      features[index] = null;
      yield { properties: properties ?? {}, polygons: parseGeometry(geometry, location), location };
    }
  }
}
