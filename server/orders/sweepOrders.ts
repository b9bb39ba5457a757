import type { ServerDependencies } from '../dependencies';

// UNIMPLEMENTED
export async function sweepOrders(_dependencies: ServerDependencies): Promise<void> {}
