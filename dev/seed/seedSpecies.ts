import type { SeedContext } from './seedContext';

// UNIMPLEMENTED
export async function seedSpecies(_context: SeedContext): Promise<void> {}
