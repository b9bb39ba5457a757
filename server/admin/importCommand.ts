import { Argument, InvalidArgumentError, type Command } from 'commander';

import { catalogueImporter } from '../catalogue/importer';
import { credentialsImporter } from '../credentials/importer';
import { customersImporter } from '../customers/importer';
import type { Importer } from '../imports/importer';
import { runImport } from '../imports/runImport';
import { formatSummary } from '../imports/summary';
import { regulationImporters } from '../regulations/importers';
import { speciesImporter } from '../species/importer';
import type { AdminContext } from './context';

const IMPORTERS: Importer[] = [
  ...regulationImporters,
  speciesImporter,
  catalogueImporter,
  customersImporter,
  credentialsImporter,
];

function parseKind(kind: string): Importer {
  const importer = IMPORTERS.find((candidate) => candidate.kind === kind.toLowerCase());
  if (importer) return importer;
  const kinds = IMPORTERS.map((candidate) => candidate.kind).join(', ');
  throw new InvalidArgumentError(`Expected one of: ${kinds}.`);
}

export function parseYear(text: string): number {
  if (!/^20\d\d$/.test(text)) throw new InvalidArgumentError('Expected a year such as 2026.');
  return Number(text);
}

export function addImportCommand(program: Command, context: AdminContext): void {
  const kindLines = IMPORTERS.map(({ kind, description }) => `  ${kind.padEnd(18)}${description}`);
  program
    .command('import')
    .description('load files into the database; a bad file changes nothing')
    .addArgument(new Argument('<kind>', 'one of the kinds below').argParser(parseKind))
    .argument('<files...>', 'the files to read; an .xlsx workbook can replace any CSV file')
    .option('--dry-run', 'report what would change, and change nothing')
    .option('--confirm', 'allow an import that removes many records or withdraws many codes')
    .option('--year <year>', 'for hunts: the regulatory year, which starts on 1 July', parseYear)
    .addHelpText('after', `\nKinds:\n${kindLines.join('\n')}`)
    .action(
      async (
        importer: Importer,
        filePaths: string[],
        options: { dryRun?: boolean; confirm?: boolean; year?: number },
      ) => {
        const summary = await runImport(await context.getDatabase(), importer, {
          ...options,
          filePaths,
          now: context.clock.getTime(),
          getSigningSecret: context.getSigningSecret,
          reportProgress: context.reportProgress,
        });
        context.printLine(`${importer.kind}: ${formatSummary(summary)}`);
        if (options.dryRun) context.printLine('Dry run: nothing was saved.');
      },
    );
}
