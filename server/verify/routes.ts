import type { ApiServer } from '../http/apiServer';

// UNIMPLEMENTED
export async function registerVerifyRoutes(_server: ApiServer): Promise<void> {}
