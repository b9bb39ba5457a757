import type { Importer } from '../imports/importer';

export const credentialsImporter: Importer = {
  kind: 'credentials',
  description: '',
  importFiles: () => Promise.reject(new Error('UNIMPLEMENTED')),
};
