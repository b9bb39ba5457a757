import { FailureError, type FailureReason } from '../failure';

/** True for the statuses that describe the server's condition, and not the request. */
export function isServerErrorStatus(status: number): boolean {
  return status >= 500 || status === 408 || status === 429;
}

function getFailureReason(status: number): FailureReason {
  if (status === 401) return 'unauthorized';
  return isServerErrorStatus(status) ? 'serverError' : 'refused';
}

/** The API answered, in its own error shape, that it refused or failed the request. */
export class ApiError extends FailureError {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
    retryAfterSeconds: number | null = null,
  ) {
    super(getFailureReason(status), { message, retryAfterSeconds });
  }
}

/** No usable response arrived. The server may or may not have acted on the request. */
export class NetworkError extends FailureError {}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
