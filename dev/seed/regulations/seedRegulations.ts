import { fileURLToPath } from 'node:url';

import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';

import { ensureBasemap } from '../../basemap';
import type { SeedContext } from '../seedContext';
import { buildSampleAreasGeoJson, SAMPLE_PLACES_PATH } from './sampleAreas';
import { buildSampleEmergencyOrdersJson } from './sampleEmergencyOrders';
import { buildSampleHuntsCsv } from './sampleHunts';
import { buildSampleSpecialAreasGeoJson } from './sampleSpecialAreas';

const SAMPLE_SECTIONS_PATH = fileURLToPath(new URL('sections.json', import.meta.url));

/** Imports a sample of the whole state. Its outlines and seasons are plausible, not the law. */
export async function importSampleRegulations({
  today,
  runCommand,
  importText,
}: SeedContext): Promise<void> {
  await importText('areas', buildSampleAreasGeoJson());
  await runCommand(['import', 'places', SAMPLE_PLACES_PATH]);
  for (const year of [getRegulatoryYear(today), getRegulatoryYear(today) + 1]) {
    await importText('hunts', buildSampleHuntsCsv(), ['--year', String(year)]);
  }
  await importText('special-areas', buildSampleSpecialAreasGeoJson());
  await runCommand(['import', 'sections', SAMPLE_SECTIONS_PATH]);
  await importText('emergency-orders', buildSampleEmergencyOrdersJson(today));
}

export async function seedRegulations(context: SeedContext): Promise<void> {
  await importSampleRegulations(context);
  await context.runCommand(['publish', '--tiles', await ensureBasemap(context.printLine)]);
}
