import type { Command } from 'commander';

import type { AdminContext } from '../admin/context';
import { addExportCommand } from '../admin/exportCommand';
import { createReasonOption } from '../admin/reasonOption';
import { createHarvestExport, createValidationExport } from './exports';
import { voidReport, voidValidations } from './voiding';

const ALL_DESCRIPTION = 'include those that are voided or kept for review';

export function addHarvestCommands(program: Command, context: AdminContext): void {
  addExportCommand(program, context, 'harvests', createHarvestExport)
    .description('export every accepted report as CSV')
    .option('--all', ALL_DESCRIPTION);
  addExportCommand(program, context, 'validations', createValidationExport)
    .description('export every accepted validation as CSV')
    .option('--all', ALL_DESCRIPTION);

  const voidCommand = program.command('void').description('undo a mistaken report or validation');
  voidCommand
    .command('report')
    .description('void a report, and free its ticket and tag')
    .argument('<number>', "the report's confirmation number")
    .addOption(createReasonOption())
    .action(async (number: string) => {
      const freedNames = await voidReport(await context.getDatabase(), number);
      context.printLine(`Voided report ${number}.`);
      for (const name of freedNames) context.printLine(`Freed ${name}.`);
    });
  voidCommand
    .command('validation')
    .description('void every validation of a ticket, tag or permit that has no report')
    .argument('<number>', "the credential's number")
    .addOption(createReasonOption())
    .action(async (number: string) => {
      context.printLine(`Freed ${await voidValidations(await context.getDatabase(), number)}.`);
    });
}
