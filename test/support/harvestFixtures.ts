import { randomUUID } from 'node:crypto';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import {
  addCredentialUse,
  type HarvestCredential,
  type HarvestCredentialFields,
} from '@ptarmigan/domain/harvests/credentialUse';
import type { Harvest, HarvestFields } from '@ptarmigan/domain/harvests/harvest';
import type { Validation } from '@ptarmigan/domain/harvests/validation';

/** By default, a valid harvest that needs no credential: one coho caught today. */
export function buildFields(overrides: Partial<HarvestFields> = {}): HarvestFields {
  return {
    customerId: null,
    type: 'sport_fish',
    outcome: 'harvested',
    credentialId: null,
    lockingTagId: null,
    species: 'coho-salmon',
    date: getAlaskaDate(new Date()),
    count: 1,
    sex: null,
    lat: null,
    lon: null,
    accuracyMeters: null,
    areaId: null,
    water: '',
    method: 'Rod and reel',
    notes: '',
    ...overrides,
  };
}

export function buildMooseFields(overrides: Partial<HarvestFields> = {}): HarvestFields {
  return buildFields({ type: 'hunt', species: 'moose', method: 'Rifle', ...overrides });
}

export function buildNoHarvestFields(overrides: Partial<HarvestFields> = {}): HarvestFields {
  const fields = { outcome: 'did_not_go', species: '', count: 0, method: '' } as const;
  return buildFields({ type: 'hunt', ...fields, ...overrides });
}

export function buildValidation(overrides: Partial<Validation> = {}): Validation {
  return {
    id: randomUUID(),
    customerId: randomUUID(),
    credentialId: randomUUID(),
    credentialName: 'Moose harvest ticket 60418375',
    date: getAlaskaDate(new Date()),
    validatedAt: new Date().toISOString(),
    state: 'pending',
    disposition: 'accepted',
    error: null,
    ...overrides,
  };
}

export function buildHarvest(overrides: Partial<Harvest> = {}): Harvest {
  return {
    ...buildFields(),
    id: randomUUID(),
    userId: randomUUID(),
    state: 'draft',
    disposition: 'accepted',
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
  overrides: Partial<HarvestCredentialFields> = {},
): HarvestCredential {
  return addCredentialUse({
    id: name,
    type: name,
    number: name,
    kind,
    speciesCodes,
    status: 'active',
    validFrom: '2026-01-01',
    validTo: '2026-12-31',
    isPaper: false,
    validations: [],
    acceptedReport: null,
    ...overrides,
  });
}
