import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { NamedPlace } from '@ptarmigan/domain/map/labelledPlaces';
import { OperatorError } from '@ptarmigan/server/operatorError';
import { readPlaceRecords } from '@ptarmigan/server/regulations/placesImporter';

import { inspectElevationFile, type ElevationFile } from './elevationFile';
import type { SourceFeature } from './layers';
import { LAYER_NAMES, readLayerFile } from './readLayerFile';

const ELEVATION_FILE_NAME = /^elevation.*\.tiff?$/i;
const PLACES_FILE_NAME = /^places.*\.(csv|txt)$/i;
const GEOJSON_FILE_NAME = /\.(geo)?json$/i;

export interface MapData {
  elevationFiles: ElevationFile[];
  features: SourceFeature[];
  /** Not drawn. The app names them, and the tiles' text keeps clear of those names. */
  places: NamedPlace[];
}

/** Reads the layers that `directory` has, and prints the name of each file that is not one. */
export async function readDataDirectory(
  directory: string,
  maxZoom: number,
  printLine: (line: string) => void,
): Promise<MapData> {
  const fileNames = await readdir(directory).catch((error: Error) => {
    throw new OperatorError(`Cannot read the --data directory: ${error.message}`);
  });
  const elevationFiles: ElevationFile[] = [];
  const layers: SourceFeature[][] = [];
  const placeLists: NamedPlace[][] = [];
  for (const fileName of fileNames.sort()) {
    const filePath = path.join(directory, fileName);
    const layerName = LAYER_NAMES.find((name) => fileName.toLowerCase().startsWith(name));
    if (ELEVATION_FILE_NAME.test(fileName)) {
      elevationFiles.push(await inspectElevationFile(filePath));
    } else if (layerName && GEOJSON_FILE_NAME.test(fileName)) {
      layers.push(await readLayerFile(filePath, layerName, maxZoom));
    } else if (PLACES_FILE_NAME.test(fileName)) {
      const { records } = await readPlaceRecords([filePath], () => {});
      placeLists.push(records.map(({ place }) => place));
    } else {
      printLine(`Skipped ${filePath}: its name matches no layer.`);
    }
  }
  if (elevationFiles.length + layers.length === 0) {
    const patterns = ['elevation*.tif', ...LAYER_NAMES.map((name) => `${name}*.geojson`)];
    throw new OperatorError(
      `The --data directory ${directory} has none of ${patterns.join(', ')}.`,
    );
  }
  return { elevationFiles, features: layers.flat(), places: placeLists.flat() };
}
