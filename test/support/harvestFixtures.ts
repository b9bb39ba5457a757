import { randomUUID } from 'node:crypto';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { Harvest, HarvestFields } from '@ptarmigan/domain/harvests/harvest';
import type { HarvestCredential } from '@ptarmigan/domain/harvests/validateHarvest';

/** By default, a valid harvest that needs no credential: one coho caught today. */
export function buildFields(overrides: Partial<HarvestFields> = {}): HarvestFields {
  return {
    type: 'sport_fish',
    credentialId: null,
    lockingTagId: null,
    species: 'coho-salmon',
    date: getAlaskaDate(new Date()),
    count: 1,
    sex: null,
    lat: null,
    lon: null,
    areaId: null,
    method: 'Rod and reel',
    notes: '',
    ...overrides,
  };
}

export function buildMooseFields(overrides: Partial<HarvestFields> = {}): HarvestFields {
  return buildFields({ type: 'hunt', species: 'moose', method: 'Rifle', ...overrides });
}

export function buildHarvest(overrides: Partial<Harvest> = {}): Harvest {
  return {
    ...buildFields(),
    id: randomUUID(),
    userId: randomUUID(),
    state: 'draft',
    serverId: null,
    error: null,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** An unsigned credential for the calendar year 2026, whose id, type and number are `name`. */
export function buildCredential(
  name: string,
  kind: HarvestCredential['kind'],
  speciesCodes: string[],
): HarvestCredential {
  const dates = { validFrom: '2026-01-01', validTo: '2026-12-31' };
  return { id: name, type: name, number: name, kind, speciesCodes, status: 'active', ...dates };
}
