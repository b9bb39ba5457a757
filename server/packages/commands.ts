import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { Command } from 'commander';

import type { AdminContext } from '../admin/context';
import { OperatorError } from '../operatorError';
import { publishPackages } from './publish';
import type { SavedPackage } from './savePackage';

function describePackage({ row, isChanged }: SavedPackage): string {
  const bundleCount = formatCount(row.bundleSha256s.length, 'tile bundle');
  const kilobytes = Math.ceil((row.sizeBytes + row.tileBytes) / 1000);
  const version = `version ${row.version} (${isChanged ? 'new' : 'unchanged'})`;
  return `${row.name}: ${version}, ${bundleCount}, ${kilobytes} KB in all.`;
}

export function addPublishCommand(program: Command, context: AdminContext): void {
  program
    .command('publish')
    .description('build the offline packages from the imported areas, places, hunts and sections')
    .option(
      '--tiles <directory>',
      'replace the base map with a z/x/y directory of PNG or JPEG tiles',
    )
    .option('--official', 'remove the "Sample data, not the law" label; needs --source')
    .option('--source <text>', 'the publication that the data comes from, shown in the app')
    .action(async (options: { tiles?: string; official?: boolean; source?: string }) => {
      const source = { official: options.official ?? false, text: options.source?.trim() || null };
      if (source.official && source.text === null) {
        throw new OperatorError('--official needs --source, which names the publication.');
      }
      const savedPackages = await publishPackages(await context.getDatabase(), {
        tileDirectory: options.tiles,
        source,
        now: context.clock.getTime(),
        reportProgress: context.reportProgress,
      });
      for (const savedPackage of savedPackages) context.printLine(describePackage(savedPackage));
      const untiledNames = savedPackages.flatMap(({ row }) =>
        row.tileBytes === 0 ? [row.name] : [],
      );
      if (untiledNames.length > 0) {
        context.printLine(
          `No map tiles cover: ${untiledNames.join(', ')}. ` +
            '--tiles takes a z/x/y directory whose y counts from the north.',
        );
      }
      if (!source.official) {
        context.printLine('Without --official, the app says "Sample data, not the law".');
      }
    });
}
