import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { TestBackend } from './testBackend';

type FileKind = 'package' | 'document' | 'bundle';

interface FileResponse {
  kind: FileKind;
  body: Buffer;
  /** Its headers are set, and none of its body has been written. */
  response: ServerResponse;
}

function classifyRequest(url: string, contentType: unknown): FileKind | 'other' {
  if (url.startsWith('/regions/')) return 'package';
  if (!url.startsWith('/packages/bundles/')) return 'other';
  return contentType === 'application/zip' ? 'bundle' : 'document';
}

export function sendWholeFile({ body, response }: FileResponse) {
  response.end(body);
}

/** A loopback proxy for `backend`. Tests replace `sendFile` to cut, stall or alter a download. */
export async function startDownloadProxy(backend: TestBackend) {
  const controls = {
    isOffline: false,
    sendFile: sendWholeFile,
    requestKinds: [] as ReturnType<typeof classifyRequest>[],
  };

  const server = createServer(async (request, response) => {
    if (controls.isOffline) return response.destroy();
    const etag = request.headers['if-none-match'];
    const reply = await backend.apiServer.inject({
      url: request.url!,
      headers: etag ? { 'if-none-match': etag } : {},
    });
    const { 'content-length': _contentLength, ...headers } = reply.headers;
    const kind = classifyRequest(request.url!, headers['content-type']);
    controls.requestKinds.push(kind);
    response.writeHead(reply.statusCode, headers);
    if (kind === 'other' || reply.statusCode !== 200) response.end(reply.rawPayload);
    else controls.sendFile({ kind, body: reply.rawPayload, response });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(controls, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    countRequests: (kind: FileKind) =>
      controls.requestKinds.filter((requestKind) => requestKind === kind).length,
    /** Sends files of `kind` through `sendFile`, and all others whole. */
    interceptFiles: (kind: FileKind, sendFile: (file: FileResponse) => void) => {
      controls.sendFile = (file) => (file.kind === kind ? sendFile(file) : sendWholeFile(file));
    },
    /** Lets `sentCount` files of `kind` pass, and stalls the rest. Resolves at the first stall. */
    stallFiles: (kind: FileKind, sentCount = 0) =>
      new Promise<{ releaseFiles: () => void }>((resolve) => {
        const stalledFiles: FileResponse[] = [];
        let fileCount = 0;
        function releaseFiles() {
          controls.sendFile = sendWholeFile;
          stalledFiles.forEach(sendWholeFile);
        }
        controls.sendFile = (file) => {
          if (file.kind !== kind || fileCount++ < sentCount) return sendWholeFile(file);
          stalledFiles.push(file);
          resolve({ releaseFiles });
        };
      }),
    closeProxy: () => server.close().closeAllConnections(),
  });
}

export type DownloadProxy = Awaited<ReturnType<typeof startDownloadProxy>>;
