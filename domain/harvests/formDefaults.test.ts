import { expect, test } from 'vitest';

import { buildCredential, buildFields } from '@/test/support/harvestFixtures';

import { SPECIES_GROUPS } from '../species/speciesTable';
import { applyFieldChange, createDefaultFields, listSelectableCredentials } from './formDefaults';
import type { HarvestFields } from './harvest';
import type { HarvestContext } from './validateHarvest';

const TODAY = '2026-09-10';
const HUNTING = buildCredential('hunting', 'hunting', ['moose', 'deer', 'grouse']);
const FISHING = buildCredential('fishing', 'fishing', SPECIES_GROUPS['sport-fish']);
const TICKET = buildCredential('ticket', 'harvestTicket', ['moose']);
const TAG = buildCredential('tag', 'lockingTag', ['moose']);
const RESIDENT: HarvestContext = {
  today: TODAY,
  residency: 'resident',
  credentials: [HUNTING, FISHING, TICKET],
};
const NONRESIDENT: HarvestContext = {
  today: TODAY,
  residency: 'nonresident',
  credentials: [HUNTING, TICKET, TAG],
};

function fillForm(context: HarvestContext, ...changes: Partial<HarvestFields>[]) {
  return changes.reduce<HarvestFields>(
    (fields, change) => applyFieldChange(fields, change, context),
    createDefaultFields(context),
  );
}

test('a new form is one animal today, and uses up no ticket', () => {
  expect(fillForm(RESIDENT)).toMatchObject({ date: TODAY, count: 1, credentialId: 'hunting' });
});

test('an angler’s new form is for a sport fish on the licence', () => {
  const fields = fillForm({ ...RESIDENT, credentials: [FISHING] });
  expect(fields).toMatchObject({ type: 'sport_fish', credentialId: 'fishing' });
});

test('a new form continues with the latest type and method', () => {
  const fields = createDefaultFields(RESIDENT, buildFields({ method: 'Trolling' }));
  expect(fields).toMatchObject({ type: 'sport_fish', method: 'Trolling', species: '' });
});

test('choosing a ticket fills in its species', () => {
  expect(fillForm(RESIDENT, { credentialId: 'ticket' }).species).toBe('moose');
});

test('choosing a species fills in the ticket with the lowest number', () => {
  const credentials = ['D2', 'D1'].map((name) => buildCredential(name, 'harvestTicket', ['deer']));
  expect(fillForm({ ...RESIDENT, credentials }, { species: 'deer' }).credentialId).toBe('D1');
});

test('the user chooses between two permits', () => {
  const credentials = ['A', 'B'].map((name) => buildCredential(name, 'permit', ['moose']));
  expect(fillForm({ ...RESIDENT, credentials }, { species: 'moose' }).credentialId).toBeNull();
});

test.each([{ species: 'moose' }, { credentialId: 'ticket' }, { credentialId: 'tag' }])(
  'the change %j fills in a nonresident’s ticket and tag',
  (change) => {
    const expected = { species: 'moose', credentialId: 'ticket', lockingTagId: 'tag' };
    expect(fillForm(NONRESIDENT, change)).toMatchObject(expected);
  },
);

test('changing to small game releases the ticket and the tag', () => {
  const fields = fillForm(NONRESIDENT, { species: 'moose' }, { species: 'grouse' });
  expect(fields).toMatchObject({ credentialId: 'hunting', lockingTagId: null });
});

test('changing the type resets only the fields that depend on it', () => {
  const fields = fillForm(RESIDENT, { species: 'moose', notes: 'Rain' }, { type: 'sport_fish' });
  expect(fields).toMatchObject({
    species: '',
    credentialId: 'fishing',
    method: 'Rod and reel',
    notes: 'Rain',
  });
});

test('a used ticket and a stamp cannot be selected', () => {
  const credentials = [{ ...TICKET, status: 'used' as const }, buildCredential('S', 'permit', [])];
  const context = { ...RESIDENT, credentials };
  expect(listSelectableCredentials({ type: 'hunt', date: TODAY }, context)).toEqual([]);
});

test('an earlier date selects the licence that was valid then', () => {
  const lastYear = { ...FISHING, id: 'old', validFrom: '2025-01-01', validTo: '2025-12-31' };
  const context = { ...RESIDENT, credentials: [FISHING, lastYear] };
  expect(fillForm(context, { date: '2025-12-31' }).credentialId).toBe('old');
});
