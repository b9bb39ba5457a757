import { stat } from 'node:fs/promises';

import { OperatorError } from '../operatorError';

/** The form in which column names, property names and choices are compared. */
export function normalizeKey(key: string): string {
  return key.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export async function assertReadableFile(filePath: string, maxMegabytes: number): Promise<void> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`${filePath}: no such file.`);
  if (stats.size > maxMegabytes * 1e6) {
    throw new OperatorError(`${filePath}: the file is larger than ${maxMegabytes} MB.`);
  }
}
