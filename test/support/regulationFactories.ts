import { randomUUID } from 'node:crypto';

import {
  getRegulatoryYearEnd,
  getRegulatoryYearStart,
} from '@ptarmigan/domain/dates/regulatoryYear';
import { parseSeason } from '@ptarmigan/domain/regulations/parseSeason';
import type { EmergencyOrder, RegEntry } from '@ptarmigan/domain/regulations/regulation';

/** By default, RC867 for residents in 20E, from 27 October to 31 March. */
export function createEntry(overrides: Partial<RegEntry> = {}, regulatoryYear = 2026): RegEntry {
  const seasonText = overrides.seasonText ?? 'Oct. 27 - Mar. 31';
  return {
    id: randomUUID(),
    areaId: '20E',
    areaDescription: null,
    species: 'caribou',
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
    text: 'The quota has been met.',
    ...overrides,
    startsAt: new Date(startsAt).toISOString(),
    endsAt: endsAt && new Date(endsAt).toISOString(),
  };
}
