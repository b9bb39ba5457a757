import type { Importer } from '../imports/importer';
import { areasImporter } from './areasImporter';
import { emergencyOrdersImporter } from './emergencyOrdersImporter';
import { huntsImporter } from './huntsImporter';
import { placesImporter } from './placesImporter';
import { sectionsImporter } from './sectionsImporter';
import { specialAreasImporter } from './specialAreasImporter';

export const regulationImporters: Importer[] = [
  areasImporter,
  specialAreasImporter,
  placesImporter,
  huntsImporter,
  sectionsImporter,
  emergencyOrdersImporter,
];
