import type { Importer } from '../imports/importer';

export const catalogueImporter: Importer = {
  kind: 'catalogue',
  description: '',
  importFiles: () => Promise.reject(new Error('UNIMPLEMENTED')),
};
