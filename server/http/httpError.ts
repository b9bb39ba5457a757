interface HttpErrorDetails {
  /** Messages by request field name. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A refusal that a route throws. The app shows `message` to the user as it is. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message);
  }
}
