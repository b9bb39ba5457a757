import { errorResponseSchema, SERVER_TIME_HEADER, timestampSchema } from '@ptarmigan/domain/api';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { parseJson } from '../parseJson';
import { ApiError, isServerErrorStatus, NetworkError } from './errors';

const NETWORK_AUTHENTICATION_REQUIRED = 511;
// A misconfigured proxy must not hold back a closure or a report for longer.
const MAX_RETRY_AFTER_SECONDS = 3600;

export function getServerTime({ headers }: Response): string | null {
  return parseOrNull(timestampSchema, headers.get(SERVER_TIME_HEADER));
}

function hasContentType({ headers }: Response, contentType: string): boolean {
  return headers.get('content-type')?.startsWith(contentType) ?? false;
}

/** Retry-After is a number of seconds, or a date by the clock that wrote the Date header. */
function getRetryAfterSeconds({ headers }: Response): number | null {
  const value = headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value)
    ? Number(value)
    : (Date.parse(value) - Date.parse(headers.get('date') ?? '')) / 1000;
  return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS) : null;
}

/** Throws if `response` is an error or a captive portal's page. Otherwise leaves its body unread. */
export async function assertSuccess(response: Response): Promise<void> {
  const { ok, status } = response;
  if (status === NETWORK_AUTHENTICATION_REQUIRED || (ok && hasContentType(response, 'text/html'))) {
    throw new NetworkError('captivePortal');
  }
  if (ok) return;

  const retryAfterSeconds = getRetryAfterSeconds(response);
  // A proxy can answer with any status, so only the API's own error shape counts as a refusal.
  const error = parseOrNull(errorResponseSchema, parseJson(await response.text()))?.error;
  if (error) throw new ApiError(status, error.code, error.message, error.fields, retryAfterSeconds);
  const reason = isServerErrorStatus(status) ? 'serverError' : 'invalidResponse';
  throw new NetworkError(reason, { retryAfterSeconds });
}

export function parseBody<Body>(
  response: Response,
  text: string,
  schema: v.GenericSchema<unknown, Body>,
): Body {
  const json = parseJson(text);
  // On Android, `text()` resolves with the bytes that arrived before the connection was lost.
  if (json === undefined && hasContentType(response, 'application/json')) {
    throw new NetworkError('unreachable');
  }
  const result = v.safeParse(schema, json);
  if (result.success) return result.output;
  throw new NetworkError(getServerTime(response) === null ? 'invalidResponse' : 'unsupported');
}

/** Reads a body that must be `sizeBytes` long once decompressed. */
export async function readBytes(
  response: Response,
  sizeBytes: number,
  onChunk: () => void,
): Promise<Uint8Array<ArrayBuffer>> {
  if (!response.body) throw new NetworkError('invalidResponse');
  const reader = response.body.getReader();
  const bytes = new Uint8Array(sizeBytes);
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (receivedBytes + chunk.value.length > sizeBytes) throw new NetworkError('damaged');
    bytes.set(chunk.value, receivedBytes);
    receivedBytes += chunk.value.length;
    onChunk();
  }
  if (receivedBytes === sizeBytes) return bytes;

  // On Android, a stream can end without an error although the connection was lost.
  const isWholeBody = response.headers.get('content-length') === String(receivedBytes);
  throw new NetworkError(isWholeBody ? 'damaged' : 'unreachable');
}
