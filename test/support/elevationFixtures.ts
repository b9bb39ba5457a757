import { writeFile } from 'node:fs/promises';

import type { BoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import { writeArrayBuffer } from 'geotiff';

interface ElevationFixture extends BoundingBox {
  cellsPerDegree: number;
  getHeight: (lon: number, lat: number) => number;
  tags?: object;
}

/** Writes a GeoTIFF of float heights in WGS84. */
export async function writeElevationFile(filePath: string, fixture: ElevationFixture) {
  const { west, south, east, north, cellsPerDegree, getHeight, tags } = fixture;
  const width = Math.round((east - west) * cellsPerDegree);
  const height = Math.round((north - south) * cellsPerDegree);
  const heights = new Float32Array(width * height).map((_, index) =>
    getHeight(
      west + ((index % width) + 0.5) / cellsPerDegree,
      north - (Math.floor(index / width) + 0.5) / cellsPerDegree,
    ),
  );
  const content = writeArrayBuffer(heights, {
    width,
    height,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [1 / cellsPerDegree, 1 / cellsPerDegree, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    ...tags,
  });
  await writeFile(filePath, new Uint8Array(content));
}
