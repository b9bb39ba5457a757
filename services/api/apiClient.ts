import { ETAG_LENGTH } from '@ptarmigan/domain/api';
import type * as v from 'valibot';

import type { FileStore } from '@/device/fileStore';

import { NetworkError } from './errors';
import { assertSuccess, getServerTime, parseBody, readBytes } from './responses';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout';

interface JsonRequest<Body> {
  path: string;
  /** A successful response that does not match is a NetworkError. */
  responseSchema: v.GenericSchema<unknown, Body>;
  token?: string;
  signal?: AbortSignal;
}

interface ApiRequest<Body> extends JsonRequest<Body> {
  method: 'GET' | 'POST';
  body?: unknown;
}

interface SnapshotRequest<Body> extends JsonRequest<Body> {
  /** The file that keeps the last body. The caller deletes it at sign-out if it is personal. */
  cachePath: string;
}

export interface Snapshot<Body> {
  body: Body;
  /** When the server confirmed `body`. */
  serverTime: string;
}

interface BytesRequest {
  path: string;
  /** The exact size after decompression. */
  sizeBytes: number;
  signal?: AbortSignal;
}

/** Requests time out after 15 s, and reject with an ApiError or a NetworkError. */
export interface ApiClient {
  sendRequest: <Body>(request: ApiRequest<Body>) => Promise<Body>;
  /** A conditional GET: a body that has not changed is not transferred again. */
  fetchSnapshot: <Body>(request: SnapshotRequest<Body>) => Promise<Snapshot<Body>>;
}

export interface PublicApiClient extends ApiClient {
  /** Times out after 15 s without a byte, however long the whole transfer takes. */
  fetchBytes: (request: BytesRequest) => Promise<Uint8Array<ArrayBuffer>>;
  /** `listener` receives the time in each JSON response, including errors. */
  setServerTimeListener: (listener: (serverTime: string) => void) => void;
}

interface ApiClientOptions {
  apiUrl: string;
  files: FileStore;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}

const NOT_MODIFIED = 304;

export function createApiClient(options: ApiClientOptions): PublicApiClient {
  const { apiUrl, files, computeSha256 } = options;
  let onServerTime: ((serverTime: string) => void) | undefined;

  async function fetchResponse(
    { method, path, body, token, signal }: ApiRequest<unknown>,
    etag?: string,
  ): Promise<Response> {
    const headers: Record<string, string> = { accept: 'application/json' };
    if (body !== undefined) headers['content-type'] = 'application/json';
    if (token !== undefined) headers.authorization = `Bearer ${token}`;
    if (etag !== undefined) headers['if-none-match'] = etag;

    const startTimeMs = Date.now();
    const response = await fetch(apiUrl + path, {
      method,
      headers,
      body: body === undefined ? undefined : JSON.stringify(body),
      signal,
    });
    // A suspended app receives its response when it resumes, which can be days after it was sent.
    const isRecent = Date.now() - startTimeMs <= REQUEST_TIMEOUT_MS;
    const serverTime = getServerTime(response);
    if (isRecent && serverTime !== null) onServerTime?.(serverTime);
    return response;
  }

  // The server's ETag is the body's SHA-256, so it never confirms a damaged or edited cache file.
  async function computeEtag(text: string): Promise<string> {
    const sha256 = await computeSha256(new TextEncoder().encode(text));
    return `W/"${sha256.slice(0, ETAG_LENGTH)}"`;
  }

  return {
    sendRequest: (request) =>
      runWithTimeout(request.signal, async (signal) => {
        const response = await fetchResponse({ ...request, signal });
        await assertSuccess(response);
        return parseBody(response, await response.text(), request.responseSchema);
      }),
    fetchSnapshot: ({ cachePath, ...request }) =>
      runWithTimeout(request.signal, async (signal) => {
        const cachedText = await files.readText(cachePath).catch(() => '');
        const etag = cachedText ? await computeEtag(cachedText) : undefined;
        const response = await fetchResponse({ ...request, method: 'GET', signal }, etag);
        const isModified = response.status !== NOT_MODIFIED;
        if (isModified) await assertSuccess(response);

        const text = isModified ? await response.text() : cachedText;
        const body = parseBody(response, text, request.responseSchema);
        const serverTime = getServerTime(response);
        if (serverTime === null) throw new NetworkError('invalidResponse');
        // If the write fails, the next request transfers the body again.
        if (isModified) await files.writeFile(cachePath, text).catch(() => {});
        return { body, serverTime };
      }),
    fetchBytes: ({ path, sizeBytes, signal: callerSignal }) =>
      runWithTimeout(callerSignal, async (signal, restartTimer) => {
        // A native cache must not answer a retry with its copy of a damaged response.
        const headers = { 'cache-control': 'no-cache, no-store' };
        const response = await fetch(apiUrl + path, { headers, signal });
        await assertSuccess(response);
        return readBytes(response, sizeBytes, restartTimer);
      }),
    setServerTimeListener: (listener) => {
      onServerTime = listener;
    },
  };
}
