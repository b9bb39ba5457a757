import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { Command } from 'commander';

import type { AdminContext } from '../admin/context';
import { publishPackages } from './publish';
import type { SavedPackage } from './savePackage';

function describePackage({ row, isChanged }: SavedPackage): string {
  const version = `version ${row.version} (${isChanged ? 'new' : 'unchanged'})`;
  const tiles = row.tileBytes === 0 ? 'no map tiles' : `${formatBytes(row.tileBytes)} of map tiles`;
  return `${row.name}: ${version}, ${tiles}.`;
}

export function addPublishCommand(program: Command, context: AdminContext): void {
  program
    .command('publish')
    .description('build the offline packages from the imported regulations')
    .option(
      '--tiles <directory>',
      'replace the base map with a z/x/y directory of PNG or JPEG tiles',
    )
    .option('--official', 'remove the "Sample data, not the law" label; needs a source')
    .option('--no-official', 'restore that label')
    .option('--source <text>', 'the publication that the data comes from, shown in the app')
    .action(async (options: { tiles?: string; official?: boolean; source?: string }) => {
      const text = options.source?.trim();
      const { source, savedPackages } = await publishPackages(await context.getDatabase(), {
        tileDirectory: options.tiles,
        sourceChanges: { official: options.official, text: text === '' ? null : text },
        now: context.clock.getTime(),
        reportProgress: context.reportProgress,
      });
      for (const savedPackage of savedPackages) context.printLine(describePackage(savedPackage));
      context.printLine(
        source.official
          ? `The app names "${source.text}" as the official source.`
          : 'Until a publish with --official, the app says "Sample data, not the law".',
      );
    });
}
