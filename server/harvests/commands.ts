import type { Command } from 'commander';

import type { AdminContext } from '../admin/context';
import { exportHarvests } from './exportHarvests';

export function addHarvestCommands(program: Command, context: AdminContext): void {
  program
    .command('export')
    .description('write data to standard output')
    .command('harvests')
    .description('write every accepted harvest to standard output as CSV')
    .action(async () => exportHarvests(await context.getDatabase(), context.output));
}
