import type { Importer } from '../imports/importer';
import { areasImporter } from './areasImporter';
import { emergencyOrdersImporter } from './emergencyOrdersImporter';
import { huntsImporter } from './huntsImporter';
import { placesImporter } from './placesImporter';
import { sectionsImporter } from './sectionsImporter';

export const regulationImporters: Importer[] = [
  areasImporter,
  placesImporter,
  huntsImporter,
  sectionsImporter,
  emergencyOrdersImporter,
];
