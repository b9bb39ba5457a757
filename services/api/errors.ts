/** The API answered, in its own error shape, that it refused or failed the request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

const NETWORK_ERROR_MESSAGES = {
  unreachable: 'No connection. Try again when you have a signal.',
  timeout: 'The server is taking too long. Try again.',
  invalidResponse:
    'The server did not answer properly. If you are on Wi-Fi, it may need a sign-in.',
  cancelled: 'The request was cancelled.',
};

/** No usable response arrived. The server may or may not have acted on the request. */
export class NetworkError extends Error {
  constructor(readonly reason: keyof typeof NETWORK_ERROR_MESSAGES) {
    super(NETWORK_ERROR_MESSAGES[reason]);
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
