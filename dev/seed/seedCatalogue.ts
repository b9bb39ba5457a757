import type { SeedContext } from './seedContext';

// UNIMPLEMENTED
export async function seedCatalogue(_context: SeedContext): Promise<void> {}
