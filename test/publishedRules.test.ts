import {
  findAreaByLabel,
  getChildAreas,
  getOtherUnitParts,
  listRegionUnits,
} from '@ptarmigan/domain/regulations/areaTree';
import { evaluateHunts } from '@ptarmigan/domain/regulations/huntStatus';
import { expect } from 'vitest';

import { test } from './support/backendTest';
import {
  createAreaFeature,
  createSquareRing,
  fetchPackage,
  fetchVersions,
  FIXTURE_AREAS,
  publishFixture,
} from './support/regulationFixtures';
import type { TestBackend } from './support/testBackend';

// Real rules with awkward shapes, imported, published and then read as the app reads them.
// Unless a case is about its area, its hunts are placed in 20E.

type PublishOptions = NonNullable<Parameters<typeof publishFixture>[1]>;

function publishRules(backend: TestBackend, options: PublishOptions, regulatoryYear = 2026) {
  backend.clock.setTime(`${regulatoryYear}-07-15T12:00Z`);
  return publishFixture(backend, { ...options, tiles: null });
}

async function importEmergencyOrder(backend: TestBackend, order: object) {
  const orders = [{ number: '05-01-26', text: 'By order.', ...order }];
  const result = await backend.importText('emergency-orders', JSON.stringify(orders));
  expect(result).toMatchObject({ exitCode: 0 });
}

async function readHunts(backend: TestBackend, time: string, areaId = '20E') {
  const { entries } = await fetchPackage(backend, '3');
  const { emergencyOrders } = await fetchVersions(backend);
  const areaEntries = entries.filter((entry) => entry.areaId === areaId);
  return evaluateHunts(areaEntries, emergencyOrders, new Date(time));
}

/** Each hunt's status kind, or its opening date if it opens later. */
async function readStatuses(backend: TestBackend, time: string, areaId?: string) {
  const hunts = await readHunts(backend, time, areaId);
  return hunts.map(({ status }) => (status.kind === 'opensLater' ? status.date : status.kind));
}

test('a season runs across New Year', async ({ backend }) => {
  await publishRules(backend, { hunts: [{ season_text: 'Oct. 27 - Mar. 31' }] });

  expect(await readStatuses(backend, '2026-12-31T23:59-09:00')).toEqual(['open']);
  expect(await readStatuses(backend, '2027-03-31T23:59-08:00')).toEqual(['open']);
  expect(await readStatuses(backend, '2027-04-01T00:00-08:00')).toEqual(['closed']);
});

test('a hunt is not open between its two periods', async ({ backend }) => {
  await publishRules(backend, {
    hunts: [{ season_text: 'Sept. 1-Nov. 15 and Dec. 15 thru Jan. 15' }],
  });

  expect(await readStatuses(backend, '2026-11-15T12:00-09:00')).toEqual(['open']);
  expect(await readStatuses(backend, '2026-11-16T12:00-09:00')).toEqual(['2026-12-15']);
  expect(await readStatuses(backend, '2027-01-15T12:00-09:00')).toEqual(['open']);
});

test('a season that may be announced is open only during its order', async ({ backend }) => {
  await publishRules(backend, {
    hunts: [{ hunt_code: 'RM844', season_text: 'Season may be announced' }],
  });
  await importEmergencyOrder(backend, {
    action: 'opening',
    huntCodes: ['RM844'],
    startsAt: '2026-12-01',
    endsAt: '2027-01-31',
  });

  expect(await readStatuses(backend, '2026-11-30T23:59-09:00')).toEqual(['2026-12-01']);
  expect(await readStatuses(backend, '2027-01-31T23:59-09:00')).toEqual(['open']);
  expect(await readStatuses(backend, '2027-02-01T00:00-09:00')).toEqual(['toBeAnnounced']);
});

test('a length within a window of dates is to be announced', async ({ backend }) => {
  await publishRules(backend, {
    hunts: [{ season_text: 'Up to a 14-day season may be announced Dec. 1 - Jan. 31' }],
  });

  expect(await readStatuses(backend, '2026-12-15T12:00-09:00')).toEqual(['toBeAnnounced']);
});

test('one code is always open in one subunit and dated in another', async ({ backend }) => {
  await publishRules(backend, {
    hunts: [
      { hunt_code: 'RB601', subunit: 'D', season_text: 'No closed season' },
      { hunt_code: 'RB601', subunit: 'E', season_text: 'Aug 10 - June 30' },
    ],
  });

  expect(await readStatuses(backend, '2026-07-20T12:00-08:00', '20D')).toEqual(['open']);
  expect(await readStatuses(backend, '2026-07-20T12:00-08:00', '20E')).toEqual(['2026-08-10']);
});

test('"No open season" is closed, and no data has no status', async ({ backend }) => {
  await publishRules(backend, { hunts: [{ bag_limit: '', season_text: 'No open season' }] });

  expect(await readStatuses(backend, '2026-11-10T12:00-09:00', '20E')).toEqual(['closed']);
  expect(await readStatuses(backend, '2026-11-10T12:00-09:00', '20D')).toEqual([]);
});

test('a subunit lists every hunt with its written area, in order', async ({ backend }) => {
  const descriptions = ['West of the highway', 'Northern part of the remainder', 'Remainder'];
  await publishRules(backend, {
    hunts: descriptions.map((description) => ({ area_description: description })),
  });

  const hunts = await readHunts(backend, '2026-11-10T12:00-09:00');
  expect(hunts.map(({ entry }) => entry.areaDescription)).toEqual(descriptions);
});

test('a closure of a code reaches every subunit that the hunt spans', async ({ backend }) => {
  await publishRules(backend, { hunts: [{ subunit: 'D' }, { subunit: 'E' }] });
  await importEmergencyOrder(backend, {
    action: 'closure',
    huntCodes: ['rc867'],
    startsAt: '2026-11-05',
  });

  expect(await readStatuses(backend, '2026-11-10T12:00-09:00', '20D')).toEqual(['closed']);
  expect(await readStatuses(backend, '2026-11-10T12:00-09:00', '20E')).toEqual(['closed']);
});

test('each zone of a hunt keeps its own dates', async ({ backend }) => {
  await publishRules(backend, {
    hunts: [
      { hunt_code: 'RM615', area_description: 'Zone 1', season_text: 'Sept. 1 - Sept. 8' },
      { hunt_code: 'RM615', area_description: 'Zone 2', season_text: 'Sept. 1 - Oct. 15' },
    ],
  });

  expect(await readStatuses(backend, '2026-09-09T12:00-08:00')).toEqual(['closed', 'open']);
});

test('a unit in two regions leads to its other part', async ({ backend }) => {
  await publishRules(backend, {});

  const { areas } = await fetchPackage(backend, 'statewide');
  const otherParts = getOtherUnitParts(areas, findAreaByLabel(areas, '14')!);
  expect(otherParts.flatMap(({ id }) => getChildAreas(areas, id))).toMatchObject([
    { id: '14A', packageId: '4' },
  ]);
});

test('a region lists units without subunits, and newly drawn ones', async ({ backend }) => {
  const newSubunit = createAreaFeature(3, '19E', createSquareRing(-157, 61));
  await publishRules(backend, { areas: [...FIXTURE_AREAS, newSubunit] });

  const { areas } = await fetchPackage(backend, 'statewide');
  const unitsByRegion = getChildAreas(areas, null).map((region) => listRegionUnits(areas, region));
  expect(unitsByRegion).toEqual([['14C'], ['12', '19', '20'], ['14A']]);
});

test('a unit without subunits holds its own hunts', async ({ backend }) => {
  await publishRules(backend, { hunts: [{ unit: '12', subunit: '' }] });

  expect(await readStatuses(backend, '2026-11-10T12:00-09:00', '12')).toEqual(['open']);
});

test.for([
  { regulatoryYear: 2026, lastDay: '2027-02-28', nextDay: '2027-03-01' },
  { regulatoryYear: 2027, lastDay: '2028-02-29', nextDay: '2028-03-01' },
])('"Feb. 1-29" ends on $lastDay', async ({ regulatoryYear, lastDay, nextDay }, { backend }) => {
  await publishRules(backend, { hunts: [{ season_text: 'Feb. 1-29' }] }, regulatoryYear);

  expect(await readStatuses(backend, `${lastDay}T23:59-09:00`)).toEqual(['open']);
  expect(await readStatuses(backend, `${nextDay}T00:00-09:00`)).toEqual(['closed']);
});

test('bag limits keep their wording', async ({ backend }) => {
  const bagLimits = [
    'Four deer; only bucks before Sept. 15',
    'No limit',
    'One bull with a spike or fork, a 50" spread, or three brow tines',
  ];
  await publishRules(backend, { hunts: bagLimits.map((bagLimit) => ({ bag_limit: bagLimit })) });

  const hunts = await readHunts(backend, '2026-11-10T12:00-09:00');
  expect(hunts.map(({ entry }) => entry.bagLimit)).toEqual(bagLimits);
});

test('a conflicting date in the notes is kept and does not set the status', async ({ backend }) => {
  const notes = 'The page header ends the season on Oct. 6.';
  await publishRules(backend, { hunts: [{ season_text: 'September 15 - October 15', notes }] });

  expect(await readHunts(backend, '2026-10-10T12:00-08:00')).toMatchObject([
    { entry: { textMd: notes }, status: { kind: 'open' } },
  ]);
});

test('an order reopens a hunt that has ended', async ({ backend }) => {
  await publishRules(backend, { hunts: [{ hunt_code: 'RM841', season_text: 'Sept. 1-30' }] });
  await importEmergencyOrder(backend, {
    action: 'opening',
    huntCodes: ['RM841'],
    startsAt: '2026-10-03',
    endsAt: '2026-10-06',
  });

  expect(await readStatuses(backend, '2026-10-02T12:00-08:00')).toEqual(['2026-10-03']);
  expect(await readStatuses(backend, '2026-10-06T23:59-08:00')).toEqual(['open']);
  expect(await readStatuses(backend, '2026-10-07T00:00-08:00')).toEqual(['closed']);
});

test('a closure takes effect at 11:59 p.m. Alaska time', async ({ backend }) => {
  await publishRules(backend, { hunts: [{ hunt_code: 'RG869', season_text: 'Sept. 1-Oct. 31' }] });
  await importEmergencyOrder(backend, {
    action: 'closure',
    huntCodes: ['RG869'],
    startsAt: '2026-09-20 11:59 p.m.',
  });

  expect(await readStatuses(backend, '2026-09-20T23:58-08:00')).toEqual(['open']);
  expect(await readStatuses(backend, '2026-09-20T23:59-08:00')).toEqual(['closed']);
});

test.for([
  { closedCodes: 'RG353', expected: 'open' },
  { closedCodes: 'RG340', expected: 'partlyClosed' },
  { closedCodes: 'RG331-RG352', expected: 'closed' },
])(
  'a closure of $closedCodes gives RG331-RG352 the status $expected',
  async ({ closedCodes, expected }, { backend }) => {
    await publishRules(backend, {
      hunts: [{ hunt_code: 'RG331-RG352' }, { hunt_code: 'RG353', subunit: 'D' }],
    });
    await importEmergencyOrder(backend, {
      action: 'closure',
      huntCodes: [closedCodes],
      startsAt: '2026-11-05',
    });

    expect(await readStatuses(backend, '2026-11-10T12:00-09:00')).toEqual([expected]);
  },
);
