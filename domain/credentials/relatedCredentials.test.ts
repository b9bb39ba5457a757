import { expect, test } from 'vitest';

import { buildCredential } from '@/test/support/harvestFixtures';

import { sortByRelation } from './relatedCredentials';

const validations = [{ id: 'first', date: '2026-09-10', validatedAt: '2026-09-10T17:30:00Z' }];
const WALLET = [
  buildCredential('hunting licence', 'hunting', ['moose', 'deer']),
  buildCredential('fishing licence', 'fishing', ['coho-salmon']),
  buildCredential('bear tag', 'lockingTag', ['brown-bear', 'moose']),
  buildCredential('moose tag', 'lockingTag', ['moose']),
  buildCredential('stamp', 'permit', []),
  buildCredential('moose ticket', 'harvestTicket', ['moose']),
  buildCredential('validated ticket', 'harvestTicket', ['deer'], { validations }),
  buildCredential('dip net permit', 'puPermit', ['sockeye-salmon']),
];

test.each([
  ['hunting licence', ['validated ticket', 'moose ticket', 'bear tag']],
  ['moose ticket', ['hunting licence', 'moose tag']],
  ['fishing licence', ['stamp', 'dip net permit']],
  ['dip net permit', ['fishing licence']],
])('after the %s come %j', (id, expectedIds) => {
  const current = WALLET.find((credential) => credential.id === id)!;
  const others = WALLET.filter((credential) => credential !== current);

  const sortedIds = sortByRelation(others, current).map((credential) => credential.id);

  expect(sortedIds.slice(0, expectedIds.length)).toEqual(expectedIds);
});
