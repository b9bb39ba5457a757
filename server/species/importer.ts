import type { Importer } from '../imports/importer';

export const speciesImporter: Importer = {
  kind: 'species',
  description: '',
  importFiles: () => Promise.reject(new Error('UNIMPLEMENTED')),
};
