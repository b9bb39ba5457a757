import type { Importer } from '../imports/importer';

// UNIMPLEMENTED
export const regulationImporters: Importer[] = [];
