import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { TestBackend } from './testBackend';

interface FileResponse {
  kind: 'package' | 'bundle';
  body: Buffer;
  /** Its headers are set, and none of its body has been written. */
  response: ServerResponse;
}

function classifyUrl(url: string): FileResponse['kind'] | 'other' {
  if (url.startsWith('/regions/')) return 'package';
  return url.startsWith('/packages/bundles/') ? 'bundle' : 'other';
}

function sendWholeFile({ body, response }: FileResponse) {
  response.end(body);
}

/** A loopback proxy for `backend`. Tests replace `sendFile` to cut, stall or alter a download. */
export async function startDownloadProxy(backend: TestBackend) {
  const controls = {
    isOffline: false,
    sendFile: sendWholeFile,
    requestKinds: [] as ReturnType<typeof classifyUrl>[],
  };

  const server = createServer(async (request, response) => {
    const kind = classifyUrl(request.url!);
    controls.requestKinds.push(kind);
    if (controls.isOffline) return response.destroy();
    const { statusCode, rawPayload: body } = await backend.sendRequest('GET', request.url!);
    response.writeHead(statusCode, { 'transfer-encoding': 'chunked' });
    if (kind === 'other' || statusCode !== 200) response.end(body);
    else controls.sendFile({ kind, body, response });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(controls, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    countRequests: (kind: FileResponse['kind']) =>
      controls.requestKinds.filter((requestKind) => requestKind === kind).length,
    /** Lets `sentCount` files of `kind` pass, and resolves to the next one without sending it. */
    holdFile: (kind: FileResponse['kind'], sentCount = 0) =>
      new Promise<FileResponse>((resolve) => {
        let fileCount = 0;
        controls.sendFile = (file) => {
          if (file.kind === kind && fileCount++ === sentCount) resolve(file);
          else sendWholeFile(file);
        };
      }),
    closeProxy: () => server.close().closeAllConnections(),
  });
}

export type DownloadProxy = Awaited<ReturnType<typeof startDownloadProxy>>;
