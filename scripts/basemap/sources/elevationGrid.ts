import type { BoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import { TILE_POINTS, type ScreenPoint } from '@ptarmigan/domain/map/camera';
import { projectCoordinate, unprojectPoint } from '@ptarmigan/domain/map/tileGrid';
import type { GeoTIFF, GeoTIFFImage } from 'geotiff';

import { LONGITUDE_OFFSETS, readGeoTiff, type ElevationFile } from './elevationFile';
import { createSums, resampleImage, type WeightedSums } from './resampleImage';

/** A sample with less weight than this lies outside the data. */
const MIN_WEIGHT = 0.5;
const EDGE_FADE_POINTS = 32;
const OVERVIEW_SUBFILE_TYPE = 1;

/** A square of samples in Web Mercator. Each sample is at the centre of its cell. */
export interface GridFrame {
  zoom: number;
  /** The top left corner, in the coordinates of `projectToPoints`. */
  origin: ScreenPoint;
  spacingPoints: number;
  /** The number of samples on a side. */
  size: number;
}

export interface ElevationGrid extends GridFrame {
  /** Metres, row by row. NaN where no file has data. */
  heights: Float32Array;
  /** From 0 to 1 for each sample. It falls to 0 at the files' outer edge, which would be a seam. */
  opacities: Float32Array;
}

interface GridAxes {
  longitudes: number[];
  latitudes: number[];
}

export function computeGridAxes({ zoom, origin, spacingPoints, size }: GridFrame): GridAxes {
  const diagonal = Array.from({ length: size }, (_, index) => {
    const offset = (index + 0.5) * spacingPoints;
    const point = { x: (origin.x + offset) / TILE_POINTS, y: (origin.y + offset) / TILE_POINTS };
    return unprojectPoint(point, zoom);
  });
  return { longitudes: diagonal.map(({ lon }) => lon), latitudes: diagonal.map(({ lat }) => lat) };
}

/** The files that overlap the grid, finest first. */
function selectFiles(files: ElevationFile[], { longitudes, latitudes }: GridAxes): ElevationFile[] {
  return files
    .filter(({ west, east }) => longitudes.some((lon) => west < lon && lon < east))
    .filter(({ south, north }) => latitudes.some((lat) => south < lat && lat < north))
    .sort((left, right) => left.cellHeightDegrees - right.cellHeightDegrees);
}

/** The smallest overview that is at least `minWidth` cells wide, or else the full image. */
async function selectImage(tiff: GeoTIFF, minWidth: number): Promise<GeoTIFFImage> {
  for (let index = (await tiff.getImageCount()) - 1; index > 0; index--) {
    const image = await tiff.getImage(index);
    const isOverview = image.fileDirectory.getValue('NewSubfileType') === OVERVIEW_SUBFILE_TYPE;
    if (isOverview && image.getWidth() >= minWidth) return image;
  }
  return tiff.getImage();
}

function resampleFile(
  file: ElevationFile,
  { longitudes, latitudes }: GridAxes,
): Promise<WeightedSums> {
  const { filePath, west, south, east, north, noDataValue } = file;
  return readGeoTiff(filePath, async (tiff) => {
    const image = await selectImage(
      tiff,
      (east - west) / ((longitudes[1] ?? 0) - (longitudes[0] ?? 0)),
    );
    const columns = longitudes.map((lon) => ((lon - west) / (east - west)) * image.getWidth());
    const rows = latitudes.map((lat) => ((north - lat) / (north - south)) * image.getHeight());
    return resampleImage(image, { columns, rows }, noDataValue);
  });
}

/** Derives each sample's opacity from the share of a square around it that the boxes cover. */
function computeOpacities(boxes: BoundingBox[], frame: GridFrame): Float32Array {
  const { zoom, origin, spacingPoints, size } = frame;
  const listShares = (start: number, end: number): number[] =>
    Array.from({ length: size }, (_, index) => {
      const center = (index + 0.5) * spacingPoints;
      const overlap =
        Math.min(end, center + EDGE_FADE_POINTS) - Math.max(start, center - EDGE_FADE_POINTS);
      return Math.max(overlap, 0) / (2 * EDGE_FADE_POINTS);
    });
  const shares = new Float32Array(size ** 2);
  for (const { west, south, east, north } of boxes) {
    const start = projectCoordinate({ lat: north, lon: west }, zoom);
    const end = projectCoordinate({ lat: south, lon: east }, zoom);
    const columnShares = listShares(
      start.x * TILE_POINTS - origin.x,
      end.x * TILE_POINTS - origin.x,
    );
    if (Math.max(...columnShares) === 0) continue;
    const rowShares = listShares(start.y * TILE_POINTS - origin.y, end.y * TILE_POINTS - origin.y);
    rowShares.forEach((rowShare, row) => {
      for (let column = 0; rowShare > 0 && column < size; column++) {
        const index = row * size + column;
        shares[index] = (shares[index] ?? 0) + rowShare * (columnShares[column] ?? 0);
      }
    });
  }
  // Half of the square is covered at the edge itself.
  return shares.map((share) => Math.min(Math.max(2 * share - 1, 0), 1));
}

/** Resolves to null if no file overlaps `frame`. Where files overlap, the finest one is used. */
export async function readElevationGrid(
  files: ElevationFile[],
  frame: GridFrame,
): Promise<ElevationGrid | null> {
  const axes = computeGridAxes(frame);
  const shiftedFiles = files.flatMap((file) =>
    LONGITUDE_OFFSETS.map((offset) => ({
      ...file,
      west: file.west + offset,
      east: file.east + offset,
    })),
  );
  const selectedFiles = selectFiles(shiftedFiles, axes);
  if (selectedFiles.length === 0) return null;

  const { heights, weights } = createSums(frame.size ** 2);
  for (const file of selectedFiles) {
    const sums = await resampleFile(file, axes);
    for (let index = 0; index < heights.length; index++) {
      const weight = sums.weights[index] ?? 0;
      if (weight <= 0) continue;
      // A file supplies only the weight that earlier ones left, which also joins adjacent files.
      const share = Math.min((1 - (weights[index] ?? 0)) / weight, 1);
      heights[index] = (heights[index] ?? 0) + (sums.heights[index] ?? 0) * share;
      weights[index] = (weights[index] ?? 0) + weight * share;
    }
  }
  for (let index = 0; index < heights.length; index++) {
    heights[index] =
      (weights[index] ?? 0) < MIN_WEIGHT ? NaN : (heights[index] ?? 0) / (weights[index] ?? 0);
  }
  return { ...frame, heights, opacities: computeOpacities(shiftedFiles, frame) };
}
