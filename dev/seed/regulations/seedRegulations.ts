import type { SeedContext } from '../seedContext';

// UNIMPLEMENTED
export async function seedRegulations(_context: SeedContext): Promise<void> {}
