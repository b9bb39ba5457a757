import { InvalidArgumentError, Option } from 'commander';

function parseReason(reason: string): string {
  if (reason.trim() === '') throw new InvalidArgumentError('The reason must not be blank.');
  return reason;
}

/** A required `--reason`, which the audit log keeps with the rest of the command line. */
export function createReasonOption(): Option {
  return new Option('--reason <text>', 'why, kept in the audit log')
    .argParser(parseReason)
    .makeOptionMandatory();
}
