import { stat } from 'node:fs/promises';

import type { BoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import { PAN_LIMITS } from '@ptarmigan/domain/map/camera';
import { OperatorError } from '@ptarmigan/server/operatorError';
import { fromFile, type GeoTIFF, type GeoTIFFImage } from 'geotiff';

// Values of GeoTIFF keys.
const GEOGRAPHIC_MODEL_TYPE = 2;
const METER_UNIT_CODE = 9001;

/** A TIFF tile or strip is decoded whole, so its size bounds the memory that a read takes. */
const MAX_BLOCK_CELLS = 4096 * 4096;
/** A file east of the antimeridian, or with longitudes up to 360, needs the second offset. */
export const LONGITUDE_OFFSETS = [0, -360];

/** A GeoTIFF of heights in metres, with its bounds in degrees. */
export interface ElevationFile extends BoundingBox {
  filePath: string;
  cellHeightDegrees: number;
  noDataValue: number | null;
}

/** Opens the file for the duration of `read`, and reports any failure with the file's path. */
export async function readGeoTiff<Result>(
  filePath: string,
  read: (tiff: GeoTIFF) => Promise<Result>,
): Promise<Result> {
  let tiff: GeoTIFF | undefined;
  try {
    tiff = await fromFile(filePath);
    return await read(tiff);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`${filePath}: the file is not a readable GeoTIFF. ${String(error)}`);
  } finally {
    await tiff?.close();
  }
}

/** Returns the defect that gdalwarp would correct, if there is one. */
function findLayoutDefect(image: GeoTIFFImage): string | null {
  if (image.getGeoKeys()?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
    return 'its coordinates are not longitude and latitude';
  }
  if (image.fileDirectory.hasTag('ModelTransformation')) return 'it is rotated or flipped';
  if (image.getTileWidth() * image.getTileHeight() > MAX_BLOCK_CELLS) {
    return `it is stored in blocks of more than ${MAX_BLOCK_CELLS} cells`;
  }
  return null;
}

function assertUsableImage(image: GeoTIFFImage, filePath: string): void {
  if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() < 16) {
    throw new OperatorError(
      `${filePath}: the file is a picture. An elevation model has one band of 16 or more bits.`,
    );
  }
  const defect = findLayoutDefect(image);
  if (defect) {
    throw new OperatorError(
      `${filePath}: ${defect}. Convert it with: gdalwarp -t_srs EPSG:4326 -r bilinear -of COG IN.tif elevation.tif`,
    );
  }
  if ((image.getGeoKeys()?.VerticalUnitsGeoKey ?? METER_UNIT_CODE) !== METER_UNIT_CODE) {
    throw new OperatorError(`${filePath}: its heights are not in metres.`);
  }
}

/** geotiff reads past the end of a file as zeros, which would be drawn as flat land. */
async function assertComplete(image: GeoTIFFImage, filePath: string): Promise<void> {
  const blockType = image.isTiled ? 'Tile' : 'Strip';
  const offsets = (await image.fileDirectory.loadValue(`${blockType}Offsets`)) ?? [];
  const byteCounts = (await image.fileDirectory.loadValue(`${blockType}ByteCounts`)) ?? [];
  const { size } = await stat(filePath);
  if (offsets.some((offset, index) => Number(offset) + Number(byteCounts[index]) > size)) {
    throw new OperatorError(`${filePath}: the file is incomplete. Download or copy it again.`);
  }
}

/** Reads and checks the file's header only. */
export function inspectElevationFile(filePath: string): Promise<ElevationFile> {
  return readGeoTiff(filePath, async (tiff) => {
    const image = await tiff.getImage();
    assertUsableImage(image, filePath);
    await assertComplete(image, filePath);
    const [west = NaN, south = NaN, east = NaN, north = NaN] = image.getBoundingBox();
    const overlapsLongitudes = LONGITUDE_OFFSETS.some(
      (offset) => west + offset <= PAN_LIMITS.east && east + offset >= PAN_LIMITS.west,
    );
    if (!overlapsLongitudes || south > PAN_LIMITS.north || north < PAN_LIMITS.south) {
      throw new OperatorError(
        `${filePath}: its bounds (${[west, south, east, north].join(', ')}) are outside Alaska.`,
      );
    }
    const cellHeightDegrees = (north - south) / image.getHeight();
    return {
      filePath,
      west,
      south,
      east,
      north,
      cellHeightDegrees,
      noDataValue: image.getGDALNoData(),
    };
  });
}
