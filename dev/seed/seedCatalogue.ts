import { fileURLToPath } from 'node:url';

import type { SeedContext } from './seedContext';

export const CATALOGUE_PATH = fileURLToPath(new URL('../../data/catalogue.csv', import.meta.url));

export function seedCatalogue(context: SeedContext): Promise<void> {
  return context.runCommand(['import', 'catalogue', CATALOGUE_PATH]);
}
