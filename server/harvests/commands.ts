import type { Command } from 'commander';

import type { AdminContext } from '../admin/context';

// UNIMPLEMENTED
export function addHarvestCommands(_program: Command, _context: AdminContext): void {}
