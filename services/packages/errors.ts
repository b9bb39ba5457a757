import { formatBytes } from '@ptarmigan/domain/text/formatBytes';

import { getErrorMessage } from '../errorMessage';

const PACKAGE_ERROR_MESSAGES = {
  mismatch: 'The download arrived damaged and was not used. Try again.',
  unsupported: 'This version of the app cannot read the download. Update the app.',
  notPublished: 'These regulations have not been published yet.',
};

/** The server has no such package, or sent a file that was refused. */
export class PackageError extends Error {
  constructor(readonly reason: keyof typeof PACKAGE_ERROR_MESSAGES) {
    super(PACKAGE_ERROR_MESSAGES[reason]);
  }
}

export class InsufficientSpaceError extends Error {
  constructor(shortfallBytes: number) {
    super(`Not enough space. Free ${formatBytes(shortfallBytes)} on this phone and try again.`);
  }
}

/** The sentence that a screen shows for an error from this directory. */
export function getPackageErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof PackageError || error instanceof InsufficientSpaceError;
  return hasUserMessage ? error.message : getErrorMessage(error);
}
