import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';

// UNIMPLEMENTED
export function registerCatalogueRoutes(
  _server: ApiServer,
  _dependencies: ServerDependencies,
): void {}
