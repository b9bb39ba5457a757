import { expect, test } from 'vitest';

import { buildCredential, buildValidation } from '@/test/support/harvestFixtures';

import { SPECIES_GROUPS } from '../species/speciesTable';
import {
  applyFieldChange,
  createCredentialFormValues,
  createFormValues,
  createNoHarvestFields,
  listOmittedPermits,
  listSelectableCredentials,
  restoreFormValues,
} from './formDefaults';
import type { HarvestFields } from './harvest';
import { validateHarvest, type HarvestContext } from './validateHarvest';

const TODAY = '2026-09-10';
const HUNTING = buildCredential('hunting', 'hunting', [...SPECIES_GROUPS['big-game'], 'grouse']);
const FISHING = buildCredential('fishing', 'fishing', SPECIES_GROUPS['sport-fish']);
const TICKET = buildCredential('ticket', 'harvestTicket', ['moose']);
const TAG = buildCredential('tag', 'lockingTag', ['moose', 'wolf']);
const BEAR_TAG = buildCredential('bear tag', 'lockingTag', ['brown-bear']);
const RESIDENT: HarvestContext = {
  today: TODAY,
  customerId: null,
  residency: 'resident',
  credentials: [HUNTING, FISHING, TICKET],
};
const NONRESIDENT: HarvestContext = {
  today: TODAY,
  customerId: null,
  residency: 'nonresident',
  credentials: [HUNTING, TICKET, TAG],
};

function fillForm(context: HarvestContext, ...changes: Partial<HarvestFields>[]) {
  return changes.reduce(
    (values, change) => applyFieldChange(values, change, context),
    createFormValues(context),
  ).fields;
}

test('a new form is one animal today, and uses up no ticket', () => {
  expect(fillForm(RESIDENT)).toMatchObject({ date: TODAY, count: 1, credentialId: 'hunting' });
});

test('an angler’s new form is for a sport fish on the licence', () => {
  const fields = fillForm({ ...RESIDENT, credentials: [FISHING] });
  expect(fields).toMatchObject({ type: 'sport_fish', credentialId: 'fishing' });
});

test('a new form continues with the latest type', () => {
  expect(createFormValues(RESIDENT, 'sport_fish').fields.credentialId).toBe('fishing');
});

test('no method is filled in', () => {
  expect(fillForm(RESIDENT, { species: 'duck' }).method).toBe('');
});

test('a ticket that the user chose stays when the species changes, and is marked', () => {
  const credentials = ['caribou', 'deer'].map((code) =>
    buildCredential(code, 'harvestTicket', [code]),
  );
  const context = { ...RESIDENT, credentials };

  const fields = fillForm(context, { credentialId: 'caribou' }, { species: 'deer' });

  expect(fields).toMatchObject({ credentialId: 'caribou', species: 'deer' });
  expect(validateHarvest(fields, context)).toHaveProperty('species');
});

test('a species that the user chose stays when the ticket changes', () => {
  expect(fillForm(RESIDENT, { species: 'deer' }, { credentialId: 'ticket' }).species).toBe('deer');
});

test('a reopened draft keeps its ticket when the species changes', () => {
  const values = restoreFormValues(fillForm(RESIDENT, { species: 'moose' }), RESIDENT);
  expect(applyFieldChange(values, { species: 'grouse' }, RESIDENT).fields.credentialId).toBe(
    'ticket',
  );
});

test.each(['moose', 'brown-bear', 'goat'])(
  'a %s permit is offered, and not filled in',
  (species) => {
    const permit = buildCredential('permit', 'permit', [species]);
    const context = { ...RESIDENT, credentials: [HUNTING, permit] };

    const fields = fillForm(context, { species, areaId: '20B' });

    expect(fields.credentialId).not.toBe('permit');
    expect(listOmittedPermits(fields, context)).toEqual([permit]);
  },
);

test('the user chooses between a ticket and a permit', () => {
  const credentials = [TICKET, buildCredential('permit', 'permit', ['moose'])];
  expect(fillForm({ ...RESIDENT, credentials }, { species: 'moose' }).credentialId).toBeNull();
});

test('a ticket that was validated for another animal is not suggested', () => {
  const validations = [buildValidation({ date: TODAY })];
  const credentials = [
    buildCredential('D1', 'harvestTicket', ['deer'], { validations }),
    buildCredential('D2', 'harvestTicket', ['deer']),
  ];
  expect(fillForm({ ...RESIDENT, credentials }, { species: 'deer' }).credentialId).toBe('D2');
});

test('the form for a validated ticket has its species and the date of the kill', () => {
  const validations = [buildValidation({ date: '2026-09-04' })];
  const ticket = buildCredential('ticket', 'harvestTicket', ['moose'], { validations });

  const { fields } = createCredentialFormValues(ticket, { ...RESIDENT, credentials: [ticket] });

  expect(fields).toMatchObject({ credentialId: 'ticket', species: 'moose', date: '2026-09-04' });
});

test('"Did not go" is valid after the ticket’s last day', () => {
  const context = { ...RESIDENT, today: '2027-01-10' };
  const fields = createNoHarvestFields(TICKET, 'did_not_go', context);
  expect(validateHarvest(fields, context)).toEqual({});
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

test('a tag is not suggested for a cheaper species', () => {
  const fields = fillForm(NONRESIDENT, { species: 'moose' }, { species: 'wolf' });
  expect(fields).toMatchObject({ credentialId: 'hunting', lockingTagId: null });
});

test('choosing a tag for a cheaper species keeps that species', () => {
  const fields = fillForm(NONRESIDENT, { species: 'wolf' }, { credentialId: 'tag' });
  expect(fields).toMatchObject({ species: 'wolf', credentialId: 'tag', lockingTagId: null });
});

test('a tag that may be waived is suggested if it is held', () => {
  const context = { ...RESIDENT, credentials: [HUNTING, BEAR_TAG] };
  expect(fillForm(context, { species: 'brown-bear' }).lockingTagId).toBe('bear tag');
});

test('a tag that the user removed stays unused when the date changes', () => {
  const context = { ...RESIDENT, credentials: [HUNTING, BEAR_TAG] };
  const changes = [{ species: 'brown-bear' }, { lockingTagId: null }, { date: '2026-09-09' }];
  expect(fillForm(context, ...changes).lockingTagId).toBeNull();
});

test('changing the type resets only the fields that depend on it', () => {
  const fields = fillForm(
    RESIDENT,
    { species: 'moose', method: 'Bow', notes: 'Rain' },
    { type: 'sport_fish' },
  );
  expect(fields).toMatchObject({
    species: '',
    credentialId: 'fishing',
    method: '',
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
