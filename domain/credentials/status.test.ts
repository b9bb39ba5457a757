import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../dates/calendarDate';
import { CREDENTIAL_KINDS } from './credential';
import { getCredentialStatus, getHeldStatus } from './status';
import { formatValidYears, groupCredentials, isExpiringSoon } from './walletGroups';

const dateArbitrary = fc.integer({ min: 0, max: 30 }).map((days) => addDays('2027-07-01', days));
const credentialArbitrary = fc
  .record({
    kind: fc.constantFrom(...CREDENTIAL_KINDS),
    type: fc.string(),
    number: fc.uuid(),
    status: fc.constantFrom('active', 'expired', 'revoked', 'used'),
    validFrom: dateArbitrary,
    dayCount: fc.option(fc.nat(14)),
  })
  .map(({ dayCount, ...credential }) => ({
    ...credential,
    validTo: dayCount === null ? null : addDays(credential.validFrom, dayCount),
  }));

test.each([
  ['2027-07-09', 'notYetValid'],
  ['2027-07-10', 'active'],
  ['2027-07-16', 'active'],
  ['2027-07-17', 'expired'],
])('on %s a licence for 10 to 16 July is %s', (today, expectedStatus) => {
  const credential = { status: 'active', validFrom: '2027-07-10', validTo: '2027-07-16' } as const;
  expect(getCredentialStatus(credential, today)).toBe(expectedStatus);
});

test('a revoked or used credential keeps that status on every date', () => {
  fc.assert(
    fc.property(
      credentialArbitrary,
      fc.constantFrom('revoked', 'used'),
      dateArbitrary,
      (credential, status, today) => {
        expect(getCredentialStatus({ ...credential, status }, today)).toBe(status);
      },
    ),
  );
});

test('grouping keeps every credential exactly once', () => {
  fc.assert(
    fc.property(fc.array(credentialArbitrary), dateArbitrary, (credentials, today) => {
      const grouped = Object.values(groupCredentials(credentials, today)).flat();
      expect(grouped).toHaveLength(credentials.length);
      expect(new Set(grouped)).toEqual(new Set(credentials));
    }),
  );
});

test('the valid group holds exactly the active credentials', () => {
  fc.assert(
    fc.property(fc.array(credentialArbitrary), dateArbitrary, (credentials, today) => {
      const expected = credentials.filter((item) => getCredentialStatus(item, today) === 'active');
      expect(new Set(groupCredentials(credentials, today).valid)).toEqual(new Set(expected));
    }),
  );
});

const VALIDATION = { date: '2026-09-10', validatedAt: '2026-09-10T17:30:00Z', isSent: false };

test.each([
  ['active', VALIDATION, '2026-09-16', 'validated', 'valid'],
  ['used', VALIDATION, '2026-09-16', 'usedAndValidated', 'valid'],
  ['used', VALIDATION, '2027-09-16', 'used', 'expired'],
  ['active', VALIDATION, '2027-07-01', 'expired', 'inactive'],
  ['revoked', VALIDATION, '2026-09-16', 'revoked', 'inactive'],
  ['active', null, '2026-09-16', 'closed', 'inactive'],
  ['used', null, '2026-09-16', 'used', 'inactive'],
] as const)(
  'a spent ticket that is %s with validation %j is, on %s, %s and grouped as %s',
  (status, validation, today, expectedStatus, expectedGroup) => {
    const dates = { validFrom: '2026-07-01', validTo: '2027-06-30' };
    const ticket = {
      kind: 'harvestTicket',
      type: 'Ticket',
      number: '1',
      ...dates,
      status,
      validation,
      report: status === 'used' ? { outcome: 'harvested', isSent: true } : null,
      isSpent: true,
    } as const;

    expect(getHeldStatus(ticket, { today, latestDate: today })).toBe(expectedStatus);
    expect(groupCredentials([ticket], today)[expectedGroup]).toEqual([ticket]);
  },
);

test('the expiry warning starts 30 days before the last day', () => {
  expect(isExpiringSoon('2027-12-31', '2027-11-30')).toBe(false);
  expect(isExpiringSoon('2027-12-31', '2027-12-01')).toBe(true);
});

test.each([
  ['2027-01-01', '2027-12-31', '2027'],
  ['2026-07-01', '2027-06-30', '2026–27'],
  ['2014-03-06', null, 'No expiry'],
])('%s to %s is labelled %s', (validFrom, validTo, expectedLabel) => {
  expect(formatValidYears({ validFrom, validTo })).toBe(expectedLabel);
});
