import { randomUUID } from 'node:crypto';

import {
  getRegulatoryYearEnd,
  getRegulatoryYearStart,
} from '@ptarmigan/domain/dates/regulatoryYear';
import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import { parseSeason } from '@ptarmigan/domain/regulations/parseSeason';
import type { EmergencyOrder, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { resolveSpeciesNames } from '@ptarmigan/domain/species/resolveSpeciesName';

import { createRectangleRing } from './mapFixtures';

/** By default, RC867 for residents in 20E, from 27 October to 31 March. */
export function createEntry(overrides: Partial<RegEntry> = {}, regulatoryYear = 2026): RegEntry {
  const { species = 'caribou', seasonText = 'Oct. 27 - Mar. 31' } = overrides;
  return {
    id: randomUUID(),
    areaId: '20E',
    areaDescription: null,
    zones: [],
    species,
    speciesCodes: resolveSpeciesNames([species]),
    huntCode: 'RC867',
    permitKind: 'registration',
    residency: 'resident',
    bagLimit: 'One caribou',
    textMd: '',
    effectiveFrom: getRegulatoryYearStart(regulatoryYear),
    effectiveTo: getRegulatoryYearEnd(regulatoryYear),
    seasonText,
    ...parseSeason(seasonText, regulatoryYear),
    ...overrides,
  };
}

/** By default, a closure of RC867 until further notice. Times may have any UTC offset. */
export function createEmergencyOrder(overrides: Partial<EmergencyOrder> = {}): EmergencyOrder {
  const { startsAt = '2026-12-01T00:00-09:00', endsAt = null } = overrides;
  return {
    number: randomUUID(),
    action: 'closure',
    areas: [],
    huntCodes: ['RC867'],
    species: [],
    speciesCodes: resolveSpeciesNames(overrides.species ?? []),
    permitKinds: [],
    zones: [],
    residency: null,
    part: null,
    bagLimit: null,
    hasExactScope: true,
    text: 'The quota has been met.',
    ...overrides,
    startsAt: new Date(startsAt).toISOString(),
    endsAt: endsAt && new Date(endsAt).toISOString(),
  };
}

/** By default, a park in 20E from 64° to 65° N and 143° to 142° W, closed to all hunting. */
export function createSpecialArea(overrides: Partial<SpecialArea> = {}): SpecialArea {
  const coordinates = overrides.geometry?.coordinates ?? [
    [createRectangleRing(-143, 64, -142, 65)],
  ];
  return {
    id: randomUUID(),
    name: 'Eagle Park',
    effect: 'closed',
    textMd: 'No hunting.',
    speciesCodes: [],
    areaIds: ['20E'],
    box: computeBoundingBox(coordinates.flat(2)),
    geometry: { type: 'MultiPolygon', coordinates },
    ...overrides,
  };
}
