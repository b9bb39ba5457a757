import { fileURLToPath } from 'node:url';

import type { SeedContext } from './seedContext';

export const GUIDE_PATH = fileURLToPath(new URL('../../data/species/guide.json', import.meta.url));

export function seedSpecies(context: SeedContext): Promise<void> {
  return context.runCommand(['import', 'species', GUIDE_PATH]);
}
