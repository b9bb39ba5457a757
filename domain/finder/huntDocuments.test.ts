import { expect, test } from 'vitest';

import { createEntry } from '@/test/support/regulationFactories';

import { listHuntDocuments } from './huntDocuments';

const GENERAL_MOOSE = { species: 'moose', huntCode: null, permitKind: 'harvest ticket' };
const TICKET = {
  kind: 'harvestTicket',
  code: 'HT-MOOSE',
  speciesCodes: ['moose'],
  validFrom: '2026-07-01',
  validTo: '2027-06-30',
  status: 'active',
  isSpent: false,
};

function listDocuments(entryFields, hunterFields = {}) {
  const hunter = { residency: 'resident', dob: '1980-01-01', credentials: [], ...hunterFields };
  return listHuntDocuments(createEntry(entryFields), hunter, '2026-09-05');
}

test.each([
  [GENERAL_MOOSE, 'resident', ['harvestTicket']],
  [GENERAL_MOOSE, 'alien', ['harvestTicket', 'lockingTag']],
  [{ ...GENERAL_MOOSE, permitKind: null }, 'resident', ['harvestTicket']],
  [{ huntCode: 'RC867', permitKind: null }, 'resident', ['registration']],
  [{ huntCode: 'DC001', permitKind: 'permit' }, 'resident', ['drawing']],
  [{ huntCode: 'TC505', permitKind: 'tier ii' }, 'resident', ['other']],
  [{ species: 'black bear', huntCode: null, permitKind: null, areaId: '25C' }, 'resident', []],
  [{ species: 'grouse', huntCode: null, permitKind: null }, 'nonresident', []],
])('the hunt %j needs of a %s a licence and %j', (entryFields, residency, expectedTypes) => {
  const types = listDocuments(entryFields, { residency }).map(({ type }) => type);
  expect(types).toEqual(['licence', ...expectedTypes]);
});

test.each([
  [{}, true],
  [{ isSpent: true }, false],
  [{ status: 'revoked' }, false],
  [{ validTo: '2026-09-04' }, false],
  [{ speciesCodes: ['deer'] }, false],
])('a ticket with %j counts as held: %s', (overrides, isHeld) => {
  const [, ticket] = listDocuments(GENERAL_MOOSE, { credentials: [{ ...TICKET, ...overrides }] });
  expect(ticket.credential !== null).toBe(isHeld);
});

test.each([
  ['RC867', true],
  ['RC860', false],
])('the permit %s counts for hunt RC867: %s', (code, isHeld) => {
  const credentials = [{ ...TICKET, kind: 'permit', code, speciesCodes: ['caribou'] }];
  expect(listDocuments({}, { credentials })[1].credential !== null).toBe(isHeld);
});

test('a small game licence does not count for moose', () => {
  const credentials = [{ ...TICKET, kind: 'hunting', speciesCodes: ['grouse'] }];
  expect(listDocuments(GENERAL_MOOSE, { credentials })[0].credential).toBeNull();
});

test('a resident under 18 needs no licence', () => {
  expect(listDocuments(GENERAL_MOOSE, { dob: '2010-01-01' })[0].exemption).toMatch(/under 18/);
});

test("a resident's brown bear tag may be waived", () => {
  const documents = listDocuments({ species: 'brown bear' });
  expect(documents.at(-1)).toMatchObject({ type: 'lockingTag', mayBeWaived: true });
});
