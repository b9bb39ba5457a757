import { v7 } from 'uuid';

/** A time-ordered UUID. Random ones scatter a large import's writes across the whole index. */
export function generateRowId(): string {
  return v7();
}
