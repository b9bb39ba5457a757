import type { GeoTIFFImage } from 'geotiff';

const WINDOW_COLUMNS = 2048;
const MAX_WINDOW_CELLS = 2048 * 512;
const FILTER_RADIUS = 2;
/** Heights beyond this, such as -9999 and -32768, mark voids even where no tag declares them. */
const MAX_HEIGHT_METERS = 9000;

/** The consecutive cells, along one axis, that contribute to a sample. */
interface FilterTaps {
  sampleIndex: number;
  start: number;
  end: number;
  weights: Float32Array;
}

/** Sums for each sample, row by row. A weight is 1 where the image has data all around it. */
export interface WeightedSums {
  heights: Float32Array;
  weights: Float32Array;
}

/** The Mitchell-Netravali filter with B = 0.6 and C = 0.2. A sharper one shows the source's grid. */
function evaluateFilter(distance: number): number {
  const x = Math.abs(distance);
  if (x < 1) return 0.9 * x ** 3 - 1.6 * x ** 2 + 0.8;
  return x < FILTER_RADIUS ? -0.3 * x ** 3 + 1.6 * x ** 2 - 2.8 * x + 1.6 : 0;
}

/** `positions` are in cells. Samples that no cell reaches are left out. */
function computeTaps(positions: number[], cellCount: number): FilterTaps[] {
  return positions.flatMap((position, sampleIndex) => {
    const neighbor = positions[sampleIndex + 1] ?? positions[sampleIndex - 1] ?? position;
    // Where samples are sparser than cells, a wider filter averages the cells between them.
    const scale = Math.max(Math.abs(neighbor - position) * 0.75, 1);
    const first = Math.round(position - FILTER_RADIUS * scale);
    const length = Math.round(position + FILTER_RADIUS * scale) - first;
    const start = Math.max(first, 0);
    const end = Math.min(first + length, cellCount);
    if (start >= end) return [];
    const values = Float32Array.from({ length }, (_, index) =>
      evaluateFilter((first + index + 0.5 - position) / scale),
    );
    const total = values.reduce((sum, value) => sum + value);
    const weights = values.subarray(start - first, end - first).map((value) => value / total);
    return [{ sampleIndex, start, end, weights }];
  });
}

/** A range of cells along one axis, with the taps that overlap it. */
interface WindowSpan {
  start: number;
  end: number;
  taps: FilterTaps[];
}

function splitIntoSpans(allTaps: FilterTaps[], maxLength: number): WindowSpan[] {
  const lastEnd = Math.max(...allTaps.map(({ end }) => end));
  const spans: WindowSpan[] = [];
  for (let start = Math.min(...allTaps.map((taps) => taps.start)); start < lastEnd;) {
    // Ending on a multiple of maxLength keeps a TIFF block from being decoded for two windows.
    const end = Math.min(start - (start % maxLength) + maxLength, lastEnd);
    spans.push({
      start,
      end,
      taps: allTaps.filter((taps) => taps.start < end && taps.end > start),
    });
    start = end;
  }
  return spans;
}

/** Filters one row of a window horizontally, into one sum for each of `columns.taps`. */
function filterRow(
  cells: ArrayLike<number>,
  columns: WindowSpan,
  noDataValue: number | null,
): WeightedSums {
  const sums = createSums(columns.taps.length);
  columns.taps.forEach(({ start, end, weights }, index) => {
    let heightSum = 0;
    let weightSum = 0;
    for (let cell = Math.max(start, columns.start); cell < Math.min(end, columns.end); cell++) {
      const height = cells[cell - columns.start] ?? 0;
      if (height !== noDataValue && Math.abs(height) < MAX_HEIGHT_METERS) {
        heightSum += height * (weights[cell - start] ?? 0);
        weightSum += weights[cell - start] ?? 0;
      }
    }
    sums.heights[index] = heightSum;
    sums.weights[index] = weightSum;
  });
  return sums;
}

function addScaledRow(sums: WeightedSums, offset: number, row: WeightedSums, scale: number): void {
  for (let index = 0; index < row.heights.length; index++) {
    sums.heights[offset + index] =
      (sums.heights[offset + index] ?? 0) + (row.heights[index] ?? 0) * scale;
    sums.weights[offset + index] =
      (sums.weights[offset + index] ?? 0) + (row.weights[index] ?? 0) * scale;
  }
}

export function createSums(sampleCount: number): WeightedSums {
  return { heights: new Float32Array(sampleCount), weights: new Float32Array(sampleCount) };
}

/**
 * Resamples `image` at every pair of a column and a row position, which are in cells and
 * ascending. It reads one window at a time, so memory use does not depend on the image's size.
 */
export async function resampleImage(
  image: GeoTIFFImage,
  positions: { columns: number[]; rows: number[] },
  noDataValue: number | null,
): Promise<WeightedSums> {
  const sums = createSums(positions.columns.length * positions.rows.length);
  // A strip is decoded at the image's full width, however narrow the window.
  const windowColumns = Math.max(image.getTileWidth(), WINDOW_COLUMNS);
  const windowRows = Math.max(image.getTileHeight(), Math.floor(MAX_WINDOW_CELLS / windowColumns));
  const columnSpans = splitIntoSpans(
    computeTaps(positions.columns, image.getWidth()),
    windowColumns,
  );
  const rowSpans = splitIntoSpans(computeTaps(positions.rows, image.getHeight()), windowRows);

  for (const rows of rowSpans) {
    for (const columns of columnSpans) {
      const window = [columns.start, rows.start, columns.end, rows.end];
      const cells = await image.readRasters({ window, interleave: true });
      const width = columns.end - columns.start;
      const filteredRows = Array.from({ length: rows.end - rows.start }, (_, row) =>
        filterRow(cells.subarray(row * width, (row + 1) * width), columns, noDataValue),
      );
      for (const { sampleIndex, start, weights } of rows.taps) {
        const offset = sampleIndex * positions.columns.length + (columns.taps[0]?.sampleIndex ?? 0);
        weights.forEach((weight, index) => {
          const filteredRow = filteredRows[start + index - rows.start];
          if (filteredRow) addScaledRow(sums, offset, filteredRow, weight);
        });
      }
    }
  }
  return sums;
}
