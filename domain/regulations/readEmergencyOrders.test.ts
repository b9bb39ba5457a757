import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createEmergencyOrder, createEntry } from '@/test/support/regulationFactories';

import { evaluateHunts } from './huntStatus';
import { readEmergencyOrders } from './readEmergencyOrders';

const IN_SEASON = '2026-12-10T12:00-09:00';
const AFTER_SEASON = '2027-04-10T12:00-08:00';

function getStatusKinds(input: unknown, entries = [createEntry()], time = IN_SEASON) {
  const hunts = evaluateHunts(entries, readEmergencyOrders([input]), new Date(time));
  return hunts.map(({ status }) => status.kind);
}

test('a current order is read unchanged', () => {
  const emergencyOrder = createEmergencyOrder({ zones: ['1'], residency: 'resident' });
  expect(readEmergencyOrders([emergencyOrder])).toEqual([emergencyOrder]);
});

describe('a version 1 order', () => {
  const closure = {
    number: '03-07-26',
    action: 'closure',
    areas: ['20'],
    huntCodes: [],
    species: [],
    startsAt: '2026-12-01T09:00:00.000Z',
    endsAt: null,
    text: 'By order.',
  };

  test('closes the species that it names, and no other', () => {
    const entries = ['wolf', 'wolverine'].map((species) => createEntry({ species }));
    expect(getStatusKinds({ ...closure, species: ['wolves'] }, entries)).toEqual([
      'closed',
      'open',
    ]);
  });

  test('without an end still closes the next regulatory year', () => {
    expect(getStatusKinds(closure, [createEntry({}, 2027)], '2027-12-10')).toEqual(['closed']);
  });

  test('does not open every part of a hunt, since its text may name one', () => {
    const opening = { ...closure, action: 'opening', huntCodes: ['RC867'] };
    const entries = ['Zone 1', 'Zone 2'].map((areaDescription) => createEntry({ areaDescription }));
    expect(getStatusKinds(opening, entries, AFTER_SEASON)).toEqual(['seeOrder', 'seeOrder']);
  });

  test('that starts at 12:01 AM leaves no open minute before it', () => {
    const cancellation = { ...closure, startsAt: '2026-10-27T08:01:00.000Z' };
    expect(getStatusKinds(cancellation, [createEntry()], '2026-10-01')).toEqual(['closed']);
  });
});

describe('an order from a newer server', () => {
  test.each([
    { action: 'suspension' },
    { weapons: ['rifle'] },
    { residency: 'nonlocal' },
    { startsAt: { sunrise: '2026-12-01' } },
  ])('with %j reads See order on the hunts that it names', (overrides) => {
    const entries = [createEntry(), createEntry({ huntCode: 'RC860' })];
    const input = { ...createEmergencyOrder(), ...overrides };
    expect(getStatusKinds(input, entries)).toEqual(['seeOrder', 'open']);
  });

  test('does not read as the cancellation of a season to come', () => {
    const input = { ...createEmergencyOrder({ startsAt: '2026-10-20' }), action: 'suspension' };
    expect(getStatusKinds(input, [createEntry()], '2026-10-01')).toEqual(['seeOrder']);
  });

  test('is kept, whatever it holds, beside the others', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (input) => {
        const actions = readEmergencyOrders([input, createEmergencyOrder()]).map(
          ({ action }) => action,
        );
        expect(actions).toEqual(['closure', 'unknown']);
      }),
    );
  });
});
