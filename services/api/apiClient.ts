import { errorResponseSchema } from '@ptarmigan/domain/api';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { parseJson } from '../parseJson';
import { ApiError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiRequest<Result> {
  method: 'GET' | 'POST';
  path: string;
  body?: unknown;
  /** A successful response that does not match is a NetworkError. */
  responseSchema: v.GenericSchema<unknown, Result>;
  token?: string;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with an ApiError or a NetworkError, and nothing else. */
  sendRequest: <Result>(request: ApiRequest<Result>) => Promise<Result>;
}

async function fetchText(
  apiUrl: string,
  { method, path, body, token, signal }: ApiRequest<unknown>,
): Promise<{ response: Response; text: string }> {
  const headers: Record<string, string> = { accept: 'application/json' };
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (token !== undefined) headers.authorization = `Bearer ${token}`;

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(apiUrl + path, {
      method,
      headers,
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    });
    return { response, text: await response.text() };
  } catch {
    if (signal?.aborted) throw new NetworkError('cancelled');
    throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

// A proxy or a Wi-Fi portal can answer with any status, so only our own error shape is trusted.
function createResponseError(response: Response, body: unknown): Error {
  const error = parseOrNull(errorResponseSchema, body)?.error;
  if (!error) return new NetworkError('invalidResponse');
  const retryAfterSeconds = Number(response.headers.get('retry-after')) || null;
  return new ApiError(response.status, error.code, error.message, error.fields, retryAfterSeconds);
}

export function createApiClient(apiUrl: string): ApiClient {
  return {
    sendRequest: async (request) => {
      if (request.signal?.aborted) throw new NetworkError('cancelled');
      const { response, text } = await fetchText(apiUrl, request);
      if (request.signal?.aborted) throw new NetworkError('cancelled');

      const body = parseJson(text);
      if (!response.ok) throw createResponseError(response, body);
      const result = v.safeParse(request.responseSchema, body);
      if (!result.success) throw new NetworkError('invalidResponse');
      return result.output;
    },
  };
}
