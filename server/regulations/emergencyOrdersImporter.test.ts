import { evaluateHunts, formatHuntStatus } from '@ptarmigan/domain/regulations/huntStatus';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  assertSuccess,
  createAreaFeature,
  createSquareRing,
  fetchPackage,
  fetchVersions,
  importAreas,
} from '@/test/support/regulationFixtures';
import { startTestBackend, type TestBackend } from '@/test/support/testBackend';

import { emergencyOrders } from './tables';

const AREA_LABELS = ['4', '8', '13A', '16A', '16B', '18', '20D', '20E', '25C'];
const HUNTS_CSV = `unit,subunit,species,residency,hunt_code,permit_kind,zone,bag_limit,season_text
4,,mountain goat,both,RG150,registration,,One goat,Aug. 1 - Dec. 31
4,,deer,both,,harvest ticket,,Any deer,Sept. 15 - Dec. 31
8,,deer,resident,,harvest ticket,,Three deer,Aug. 1 - Dec. 31
8,,deer,nonresident,,harvest ticket,,One buck,Aug. 1 - Dec. 31
13,,caribou,resident,RC562,registration,,One caribou,Sept. 1-20; Oct. 21 - Mar. 31
16,A,black bear,resident,,harvest ticket,,Three bears,No closed season
16,A,black bear,nonresident,,harvest ticket,,Three bears,No closed season
16,B,black bear,both,,harvest ticket,,Three bears,No closed season
18,,moose,resident,RM615,registration,1,One bull,Sept. 1-25
18,,moose,resident,RM615,registration,2,One bull,Sept. 1-25
20,E,caribou,resident,RC867,registration,,One caribou,Oct. 27 - Mar. 31
20,E,grouse,both,,,,15 a day,Aug. 10 - Mar. 31
25,C,caribou,resident,RC860,registration,4,One bull,Aug. 11 - Sept. 30`;

const CLOSURE = {
  number: '03-07-27',
  action: 'closure',
  startsAt: '2027-11-20 11:59 PM',
  text: 'The quota has been met.',
};
const QUOTA_CLOSURE = { huntCodes: ['RC867'] };

let backend: TestBackend;

function importHuntsCsv(csv: string, year = '2027') {
  return assertSuccess(backend.importText('hunts', csv, '--year', year));
}

function importEmergencyOrders(...overrides: object[]) {
  const items = overrides.map((override) => ({ ...CLOSURE, ...override }));
  return backend.importText('emergency-orders', JSON.stringify(items));
}

async function fetchEmergencyOrders() {
  return (await fetchVersions(backend)).emergencyOrders;
}

/** The hunts of one regulatory year in `areaId`, as a phone reads them at noon on `date`. */
async function readHunts(areaId: string, date: string, residency?: 'resident' | 'nonresident') {
  const { entries } = await fetchPackage(backend, '3');
  const areaEntries = entries.filter((entry) => entry.areaId === areaId);
  const now = new Date(`${date}T12:00-09:00`);
  return evaluateHunts(areaEntries, await fetchEmergencyOrders(), now, { residency }).filter(
    ({ entry }) => entry.effectiveFrom <= date && date <= entry.effectiveTo,
  );
}

async function readStatuses(...parameters: Parameters<typeof readHunts>) {
  return (await readHunts(...parameters)).map(({ status }) => formatHuntStatus(status));
}

beforeAll(async () => {
  backend = await startTestBackend();
  backend.clock.setTime('2027-07-20T20:00:00Z');
  const features = AREA_LABELS.map((label, index) =>
    createAreaFeature(3, label, createSquareRing(-160 + index, 62)),
  );
  await importAreas(backend, features);
  await importHuntsCsv(HUNTS_CSV);
  await importHuntsCsv(HUNTS_CSV, '2028');
  await assertSuccess(backend.runAdmin('publish'));
});

beforeEach(async () => {
  await backend.db.delete(emergencyOrders);
});

afterAll(() => backend.closeBackend());

describe('on a phone', () => {
  test('a closure of one zone leaves the other open', async () => {
    await importEmergencyOrders({
      huntCodes: ['RM615'],
      zones: ['1'],
      startsAt: '2027-09-06 11:59 p.m.',
    });
    expect(await readStatuses('18', '2027-09-10')).toEqual(['Closed', 'Open']);
  });

  test('a closure of part of a hunt names the part', async () => {
    await importEmergencyOrders({
      huntCodes: ['RG150'],
      part: 'One lake basin',
      startsAt: 'Monday, November 1, 2027 11:59 PM',
    });
    expect((await readHunts('4', '2027-11-05'))[0]).toMatchObject({
      status: { kind: 'partlyClosed' },
      effects: [{ part: 'One lake basin' }],
    });
  });

  test.each([
    ['16A', undefined, ['Open', 'Closed']],
    ['16B', undefined, ['Partly closed']],
    ['16B', 'resident', ['Open']],
    ['16B', 'nonresident', ['Closed']],
  ] as const)(
    'a statewide closure to nonresidents, in %s for residency %s, reads %j',
    async (areaId, residency, expected) => {
      await importEmergencyOrders({
        areas: ['statewide'],
        species: ['black bears'],
        residency: 'nonresident',
        startsAt: '2028-04-02',
        endsAt: '2028-05-31',
      });
      expect(await readStatuses(areaId, '2028-04-10', residency)).toEqual(expected);
    },
  );

  test('a notice replaces the bag limit of a hunt that stays open', async () => {
    await importEmergencyOrders({
      action: 'notice',
      areas: ['4'],
      species: ['deer'],
      bagLimit: 'Bucks only',
    });
    expect(await readHunts('4', '2027-12-20')).toMatchObject([
      { status: { kind: 'open' }, bagLimit: 'One goat' },
      { status: { kind: 'open' }, bagLimit: 'Bucks only' },
    ]);
  });

  test('a notice is attached to a hunt that has not opened yet', async () => {
    await importEmergencyOrders({ action: 'notice', huntCodes: ['RC562'], startsAt: '2027-08-01' });
    expect(await readHunts('13A', '2027-08-05')).toMatchObject([
      {
        status: { kind: 'opensLater', date: '2027-09-01' },
        effects: [{ emergencyOrder: { action: 'notice' } }],
      },
    ]);
  });

  describe('a closure from 12:01 AM on the first day of a season', () => {
    const closure = {
      areas: ['25C'],
      huntCodes: ['RC860'],
      startsAt: '2027-08-11 12:01 AM',
      endsAt: '2027-09-30',
    };

    test('cancels that season', async () => {
      await importEmergencyOrders(closure);
      expect(await readHunts('25C', '2027-08-05')).toMatchObject([
        { status: { kind: 'closed', reason: 'emergencyOrder' } },
      ]);
    });

    test('can be rescinded', async () => {
      await importEmergencyOrders(closure);
      await importEmergencyOrders({ ...closure, rescinded: true });
      expect(await readStatuses('25C', '2027-08-05')).toEqual(['Opens Aug 11']);
    });
  });

  test('an extension for residents leaves the nonresident hunt closed', async () => {
    await importEmergencyOrders({
      action: 'opening',
      areas: ['8'],
      species: ['deer'],
      residency: 'resident',
      startsAt: '2028-01-01',
      endsAt: '2028-01-15',
    });
    expect(await readStatuses('8', '2028-01-05')).toEqual(['Open', 'Closed']);
  });

  test.each([
    ['2027-12-10', ['Closed', 'Open']],
    ['2028-12-10', ['Open', 'Open']],
  ])('a closure without an end reads, on %s, %j', async (date, expected) => {
    await importEmergencyOrders(QUOTA_CLOSURE);
    expect(await readStatuses('20E', date)).toEqual(expected);
  });
});

test('an order is served at once, with its spelling normalized', async () => {
  await importEmergencyOrders({
    action: 'Closure',
    areas: ['20e', 25],
    hunt_codes: 'rc867, RC 860',
    species: ['Caribou'],
    zones: ['Zone 4'],
    residency: 'Residents',
  });
  expect(await fetchEmergencyOrders()).toMatchObject([
    {
      action: 'closure',
      areas: ['20E', '25'],
      huntCodes: ['RC867', 'RC860'],
      speciesCodes: ['caribou'],
      zones: ['4'],
      residency: 'resident',
    },
  ]);
});

test.each([
  ['opening', '11:59 PM', '12:01 AM', '2027-11-21T08:59:59.999Z', '2027-11-25T09:00:00.000Z'],
  ['opening', '12:01 AM', '11:59 PM', '2027-11-20T09:00:00.000Z', '2027-11-26T08:59:59.999Z'],
  ['closure', '12:01 AM', '11:59 PM', '2027-11-20T09:00:00.000Z', '2027-11-26T08:59:59.999Z'],
  ['closure', '11:59 PM', '12:01 AM', '2027-11-21T08:59:00.000Z', '2027-11-25T09:01:00.000Z'],
])(
  'the %s from %s to %s lasts from %s to %s',
  async (action, startTime, endTime, startsAt, endsAt) => {
    const times = { startsAt: `2027-11-20 ${startTime}`, endsAt: `2027-11-25 ${endTime}` };
    await importEmergencyOrders({ ...QUOTA_CLOSURE, action, ...times });
    expect(await fetchEmergencyOrders()).toMatchObject([{ startsAt, endsAt }]);
  },
);

test('an order from the end of 30 June lasts through the next regulatory year', async () => {
  await importEmergencyOrders({ ...QUOTA_CLOSURE, startsAt: '2028-06-30 11:59 PM' });
  expect(await fetchEmergencyOrders()).toMatchObject([{ endsAt: '2029-07-01T07:59:59.999Z' }]);
});

test('only orders that are in force or to come are served', async () => {
  await importEmergencyOrders(
    { ...QUOTA_CLOSURE, number: 'future' },
    { huntCodes: ['XX001'], number: 'ended', startsAt: '2027-07-01', endsAt: '2027-07-19' },
    { ...QUOTA_CLOSURE, number: 'last day', startsAt: '2027-07-01', endsAt: '2027-07-20' },
  );
  expect((await fetchEmergencyOrders()).map(({ number }) => number)).toEqual([
    'last day',
    'future',
  ]);
});

test('an import updates by number and removes no order', async () => {
  await importEmergencyOrders(...['1', '2', '3'].map((number) => ({ ...QUOTA_CLOSURE, number })));
  const { stdout } = await importEmergencyOrders(
    { ...QUOTA_CLOSURE, number: '1' },
    { ...QUOTA_CLOSURE, number: '2', endsAt: '2027-12-31' },
  );
  expect(stdout).toContain('0 added, 1 changed, 0 removed, 1 unchanged');
  expect(await fetchEmergencyOrders()).toHaveLength(3);
});

describe('a rescinded order', () => {
  beforeEach(async () => {
    await importEmergencyOrders(QUOTA_CLOSURE);
    await importEmergencyOrders({ ...QUOTA_CLOSURE, rescinded: true });
  });

  test('is not reinstated by its original file', async () => {
    const { stderr } = await importEmergencyOrders(QUOTA_CLOSURE);
    expect(stderr).toContain('order "03-07-27" has been rescinded');
    expect(await fetchEmergencyOrders()).toEqual([]);
  });

  test('is reinstated by "rescinded": false', async () => {
    await importEmergencyOrders({ ...QUOTA_CLOSURE, rescinded: false });
    expect(await fetchEmergencyOrders()).toHaveLength(1);
  });
});

test('the summary gives the times as they were read, and each hunt that is touched', async () => {
  const { stdout } = await importEmergencyOrders({ areas: ['16'], residency: 'nonresident' });
  expect(stdout.trimEnd().split('\n').slice(1)).toEqual([
    '03-07-27: closure from Nov 20, 2027, 11:59 PM AKST until Jun 30, 2028, 11:59 PM AKDT.',
    '  16A black bear (2027), harvest ticket, nonresidents: Open -> Closed',
    '  16B black bear (2027), harvest ticket, everyone: Open -> Partly closed (nonresidents)',
  ]);
});

describe('after a hunt’s code has changed in the imported hunts', () => {
  beforeEach(async () => {
    await importHuntsCsv(HUNTS_CSV.replace('RC867', 'RC868'));
    return () => importHuntsCsv(HUNTS_CSV);
  });

  test('an order can still close the published hunt', async () => {
    await importEmergencyOrders(QUOTA_CLOSURE);
    expect(await readStatuses('20E', '2027-12-10')).toEqual(['Closed', 'Open']);
  });

  test('publish stops rather than reopen the closed hunt', async () => {
    await importEmergencyOrders(QUOTA_CLOSURE);
    expect((await backend.runAdmin('publish')).stderr).toContain(
      'Emergency order 03-07-27, property huntCodes: "RC867" matches no hunt',
    );
  });

  test('an order for the new code says that it waits for publish', async () => {
    expect((await importEmergencyOrders({ huntCodes: ['RC868'] })).stdout).toMatch(
      /no published hunt\.\n {2}After the next publish:\n.*RC868.*Open -> Closed/,
    );
  });
});

test('an order for an area without hunts is accepted', async () => {
  expect((await importEmergencyOrders({ action: 'notice', areas: ['20D'] })).stdout).toContain(
    '1 added',
  );
});

test.each([
  [{ areas: ['20E'], hunt_code: 'RC867' }, /"hunt_code" is not a known .* mean "huntCodes"/],
  [{ areas: ['20E'], weapons: 'bow' }, /"weapons" is not a known property\. Expected one of/],
  [{ species: ['moose'] }, /an order needs areas or huntCodes/],
  [{ areas: ['20G'] }, /property areas: 20G is not an imported area/],
  [{ areas: ['statewide', '8'] }, /property areas: give "statewide" or units/],
  [{ huntCodes: ['RC867', 'RC870'] }, /huntCodes: "RC870" matches no hunt.* mean "RC860"/],
  [{ areas: ['18'], huntCodes: ['RC867'] }, /huntCodes: "RC867" matches no hunt/],
  [{ huntCodes: ['RC867'], residency: 'nonresident' }, /huntCodes: "RC867" matches no hunt/],
  [{ huntCodes: ['RC867'], startsAt: '2037-11-20' }, /huntCodes: "RC867" matches no hunt/],
  [{ huntCodes: ['RC867'], species: ['cariboo'] }, /species: "cariboo" .* mean "caribou"/],
  [{ areas: ['4'], species: ['mountian goats'] }, /species: .* mean "mountain goat"/],
  [{ areas: ['20E'], species: ['caribou and grose'] }, /species: "caribou and grose" matches no/],
  [{ huntCodes: ['RM615'], zones: ['3'] }, /zones: "3" matches no hunt/],
  [{ areas: ['20E'], permitKinds: ['drawing'] }, /permitKinds: "drawing" matches no hunt/],
  [{ areas: ['4'], bagLimit: 'Bucks only' }, /bagLimit: a closure has none/],
  [{ areas: ['4'], residency: 'local' }, /residency: "local" is not one of/],
  [{ areas: ['4'], action: 'extension' }, /property action/],
  [{ areas: ['4'], startsAt: 'tomorrow' }, /startsAt: "tomorrow" is not a time/],
  [{ areas: ['4'], endsAt: '2027-11-19' }, /endsAt: "2027-11-19" is not after/],
  [{ areas: ['4'], rescinded: true }, /there is no order "03-07-27" to rescind/],
  [{ areas: ['4'], number: 'first' }, /number: "first" repeats/],
])('%j is refused, and so is the rest of its file', async (overrides, expectedMessage) => {
  const { stderr } = await importEmergencyOrders({ ...QUOTA_CLOSURE, number: 'first' }, overrides);
  expect(stderr).toMatch(expectedMessage);
  expect(await fetchEmergencyOrders()).toEqual([]);
});

test('a file of 501 new orders is refused', async () => {
  const items = Array.from({ length: 501 }, (_, index) => ({
    ...QUOTA_CLOSURE,
    number: `${index}`,
  }));
  expect((await importEmergencyOrders(...items)).stderr).toContain('at most 500 orders');
});
