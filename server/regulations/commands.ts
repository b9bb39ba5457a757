import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { Option, type Command } from 'commander';
import { eq } from 'drizzle-orm';

import type { AdminContext } from '../admin/context';
import { addExportCommand, type CsvExport } from '../admin/exportCommand';
import { parseYear } from '../admin/importCommand';
import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { IMPORT_LOCK } from '../imports/runImport';
import { OperatorError } from '../operatorError';
import { hunts, type HuntRow } from './tables';

/** The columns of a file that `import hunts` reads back unchanged. */
const CELL_GETTERS: Record<string, (hunt: HuntRow) => string | number | null> = {
  unit: ({ unit }) => unit,
  subunit: ({ subunit }) => subunit,
  species: ({ species }) => species,
  residency: ({ residency }) => (residency === 'notStated' ? 'not stated' : residency),
  hunt_code: ({ huntCode }) => huntCode,
  permit_kind: ({ permitKind }) => permitKind,
  // A spreadsheet would read "1, 4" as a number or a date.
  zone: ({ zones }) => zones.join(' and '),
  area_description: ({ areaDescription }) => areaDescription,
  bag_limit: ({ bagLimit }) => bagLimit,
  season_text: ({ seasonText }) => seasonText,
  notes: ({ textMd }) => textMd,
};

async function loadHuntsOfYear(transaction: Transaction, year: number): Promise<HuntRow[]> {
  const { regulatoryYear, sortIndex } = hunts;
  const rows = await transaction
    .select()
    .from(hunts)
    .where(eq(regulatoryYear, year))
    .orderBy(sortIndex);
  if (rows.length > 0) return rows;
  const years = await transaction
    .selectDistinct({ regulatoryYear })
    .from(hunts)
    .orderBy(regulatoryYear);
  const yearsText = years.map((row) => row.regulatoryYear).join(', ') || 'none';
  throw new OperatorError(`There are no hunts of --year ${year}. Imported years: ${yearsText}.`);
}

function createHuntExport({ year }: { year: number }): CsvExport {
  return {
    columnNames: Object.keys(CELL_GETTERS),
    readRows: async function* (transaction) {
      for (const hunt of await loadHuntsOfYear(transaction, year)) {
        yield Object.values(CELL_GETTERS).map((getCell) => getCell(hunt));
      }
    },
  };
}

/** Returns the number of hunts that were removed. */
function clearHunts(db: Database, year: number, isConfirmed: boolean): Promise<number> {
  return db.transaction(async (transaction) => {
    await acquireLock(transaction, IMPORT_LOCK);
    const huntCount = (await loadHuntsOfYear(transaction, year)).length;
    if (!isConfirmed) {
      const huntsText = formatCount(huntCount, 'hunt');
      throw new OperatorError(
        `This would remove ${huntsText} of ${year}. Give --confirm to do so.`,
      );
    }
    await transaction.delete(hunts).where(eq(hunts.regulatoryYear, year));
    return huntCount;
  });
}

function createYearOption(): Option {
  return new Option('--year <year>', 'the regulatory year, which starts on 1 July')
    .argParser(parseYear)
    .makeOptionMandatory();
}

export function addHuntCommands(program: Command, context: AdminContext): void {
  addExportCommand(program, context, 'hunts', createHuntExport)
    .description('export the imported hunts of one year as CSV, to correct and import again')
    .addOption(createYearOption());

  program
    .command('clear')
    .description('remove imported data')
    .command('hunts')
    .description('remove the hunts of one year, such as a mistyped one; then needs publish')
    .addOption(createYearOption())
    .option('--confirm', 'remove them; without it, they are only counted')
    .action(async ({ year, confirm = false }: { year: number; confirm?: boolean }) => {
      const huntCount = await clearHunts(await context.getDatabase(), year, confirm);
      context.printLine(`Removed ${formatCount(huntCount, 'hunt')} of ${year}. Run publish next.`);
    });
}
