import {
  addDays,
  createCalendarDate,
  getYear,
  type CalendarDate,
} from '@ptarmigan/domain/dates/calendarDate';
import {
  getRegulatoryYear,
  getRegulatoryYearEnd,
  getRegulatoryYearStart,
} from '@ptarmigan/domain/dates/regulatoryYear';
import type { ValidityPeriod } from '@ptarmigan/domain/store/term';
import { credentials } from '@ptarmigan/server/credentials/tables';
import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';

import { SEED_ACCOUNTS, SEED_CHILD, type SeedRole } from './seedAccounts';
import type { SeedContext } from './seedContext';

type SeedCredential = [number: string, productCode: string, period: ValidityPeriod];

const USED_NUMBER = '60418377';
const REVOKED_NUMBER = '50093126';

function getCalendarYearPeriod(year: number): ValidityPeriod {
  return { validFrom: createCalendarDate(year, 1, 1), validTo: createCalendarDate(year, 12, 31) };
}

function getRegulatoryYearPeriod(year: number): ValidityPeriod {
  return { validFrom: getRegulatoryYearStart(year), validTo: getRegulatoryYearEnd(year) };
}

function buildWallets(today: CalendarDate): Record<SeedRole | 'child', SeedCredential[]> {
  const year = getYear(today);
  const thisYear = getCalendarYearPeriod(year);
  const thisSeason = getRegulatoryYearPeriod(getRegulatoryYear(today));
  return {
    resident: [
      ['24417350', 'RES-HUNT', thisYear],
      ['24417351', 'RES-FISH', thisYear],
      ['24417352', 'RES-TRAP', { ...thisYear, validTo: createCalendarDate(year + 1, 9, 30) }],
      ['31208864', 'CREW-7', { validFrom: addDays(today, -2), validTo: addDays(today, 4) }],
      ['40027719', 'RES-TAG-BROWN-BEAR', thisYear],
      ['50186402', 'RES-KING', thisYear],
      ['60418375', 'HT-MOOSE', thisSeason],
      ['60418376', 'HT-DEER', thisSeason],
      ['70052948', 'PU-COOK-INLET', thisYear],
      ['25003118', 'RES-HUNT-FISH', getCalendarYearPeriod(year + 1)],
      [USED_NUMBER, 'HT-CARIBOU', thisSeason],
      [REVOKED_NUMBER, 'RG365', thisSeason],
      ['23390571', 'RES-HUNT-TRAP-FISH', getCalendarYearPeriod(year - 1)],
      ['60277140', 'HT-SHEEP', getRegulatoryYearPeriod(getRegulatoryYear(today) - 1)],
    ],
    parent: [
      ['24471805', 'RES-HUNT-FISH', thisYear],
      ['60452210', 'HT-MOOSE', thisSeason],
      ['70058316', 'PU-COOK-INLET', thisYear],
    ],
    spouse: [
      ['24471806', 'RES-FISH', thisYear],
      ['50190277', 'RES-KING', thisYear],
    ],
    child: [
      ['60452211', 'HT-MOOSE', thisSeason],
      ['60452212', 'HT-CARIBOU', thisSeason],
    ],
    unlinked: [
      ['24462093', 'RES-HUNT-FISH', thisYear],
      ['60431558', 'HT-CARIBOU', thisSeason],
    ],
    nonresident: [
      ['24488617', 'NR-HUNT', thisYear],
      ['40031284', 'NR-TAG-MOOSE', thisYear],
      ['60449902', 'HT-MOOSE', thisSeason],
    ],
    empty: [],
    senior: [],
  };
}

/** Needs the catalogue and the customers of the seed accounts. */
export async function seedCredentials(context: SeedContext): Promise<void> {
  const { db, today } = context;
  const wallets = buildWallets(today);
  const holders = [...SEED_ACCOUNTS, { ...SEED_CHILD, role: 'child' as const }];
  const rows = holders.flatMap((holder) =>
    wallets[holder.role].map(([number, productCode, { validFrom, validTo }]) => ({
      customer_number: holder.number,
      number,
      product_code: productCode,
      valid_from: validFrom,
      valid_to: validTo,
      issue_date: validFrom < today ? validFrom : today,
    })),
  );
  await context.importText('credentials', stringify(rows, { header: true }));
  await context.runCommand(['revoke', REVOKED_NUMBER, '--reason', 'Issued in error']);
  // Stands for a harvest reported on paper, for which there is no operator command.
  await db.update(credentials).set({ status: 'used' }).where(eq(credentials.number, USED_NUMBER));
}
