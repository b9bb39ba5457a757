import { classifyFailure } from './failure';

/** The sentence that a screen shows for `error`. */
export function getErrorMessage(error: unknown): string {
  return classifyFailure(error).message;
}
