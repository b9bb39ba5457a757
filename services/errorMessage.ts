import { ApiError, NetworkError } from './api/errors';
import { StorageError } from './storage/recordStore';

/** The sentence that a screen shows for `error`. */
export function getErrorMessage(error: unknown): string {
  const hasUserMessage =
    error instanceof ApiError || error instanceof NetworkError || error instanceof StorageError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again.';
}
