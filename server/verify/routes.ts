import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';

// UNIMPLEMENTED
export async function registerVerifyRoutes(
  _server: ApiServer,
  _dependencies: ServerDependencies,
): Promise<void> {}
