const FAILURE_MESSAGES = {
  unreachable: 'No connection. Try again when you have a signal.',
  timeout: 'The server is taking too long. Try again.',
  captivePortal: 'This Wi-Fi needs a sign-in. Sign in with your browser, or turn Wi-Fi off.',
  serverError: 'The server is not available right now. Try again soon.',
  invalidResponse: 'The server did not answer properly. Try again soon.',
  unsupported: 'This version of the app cannot read what the server sent. Update the app.',
  damaged: 'The download arrived damaged and was not used. Try again.',
  cancelled: 'The request was cancelled.',
  unauthorized: 'Sign in again to continue.',
  refused: 'The server refused the request.',
  storageRead: 'This phone’s storage could not be read. Try again.',
  storageWrite: 'Could not save on this phone. Free some space and try again.',
  unknown: 'Something went wrong. Try again.',
};

export type FailureReason = keyof typeof FAILURE_MESSAGES;

export interface Failure {
  reason: FailureReason;
  /** The sentence that a screen shows. */
  message: string;
  /** The response's Retry-After, or null. */
  retryAfterSeconds: number | null;
}

/** An error whose `message` is written for the user. */
export class FailureError extends Error implements Failure {
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly reason: FailureReason,
    options: Partial<Omit<Failure, 'reason'>> & ErrorOptions = {},
  ) {
    super(options.message ?? FAILURE_MESSAGES[reason], options);
    this.retryAfterSeconds = options.retryAfterSeconds ?? null;
  }
}

export function classifyFailure(error: unknown): Failure {
  const { reason, message, retryAfterSeconds } =
    error instanceof FailureError ? error : new FailureError('unknown');
  return { reason, message, retryAfterSeconds };
}
