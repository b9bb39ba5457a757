import {
  packageVersionsResponseSchema,
  sectionsResponseSchema,
  packageIdSchema,
  type PackageVersionsResponse,
  type SectionsResponse,
} from '@ptarmigan/domain/packages/packageFile';
import { sha256Schema } from '@ptarmigan/domain/packages/parts';
import { sectionCategorySchema } from '@ptarmigan/domain/regulations/regulation';
import { numberTextSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import { coalesceCalls } from './coalesceCalls';
import { createPackageReader } from './packageReader';
import { BUNDLE_CONTENT_TYPE, createPublishedFile, DOCUMENT_CONTENT_TYPE } from './publishedFiles';
import { sendFile } from './sendFile';
import { MAX_TILE_ZOOM } from './tileDirectory';

const CACHE_CONTROL = {
  /** For a URL that holds the content's hash. */
  immutable: 'public, max-age=31536000, immutable',
  revalidate: 'public, no-cache',
  tile: 'public, max-age=3600',
};

// react-native-maps on iOS ignores the status, and decodes any body as an image.
const TRANSPARENT_TILE = createPublishedFile(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
    'base64',
  ),
  'image/png',
);

const tileIndexSchema = v.pipe(
  numberTextSchema,
  v.safeInteger(),
  v.minValue(0),
  v.maxValue(2 ** MAX_TILE_ZOOM - 1),
);

function createNotPublishedError(): HttpError {
  return new HttpError(404, 'package_not_found', 'These regulations have not been published.');
}

export function registerPackageRoutes(server: ApiServer, { db, clock }: ServerDependencies): void {
  const reader = createPackageReader(db);
  // Every phone asks for this at launch, so under load the requests share their queries.
  const loadVersions = coalesceCalls(async (): Promise<PackageVersionsResponse> => {
    const [packages, emergencyOrders] = await Promise.all([
      reader.listVersions(),
      reader.listEmergencyOrders(clock.getTime()),
    ]);
    return { packages, emergencyOrders };
  });

  server.get(
    '/packages/versions',
    {
      schema: {
        summary: 'List the current packages and emergency orders',
        response: { 200: packageVersionsResponseSchema },
      },
    },
    loadVersions,
  );

  server.get(
    '/regions/:id/package',
    {
      schema: {
        summary: 'Download a package file',
        params: v.object({ id: packageIdSchema }),
        querystring: v.object({ sha256: v.optional(sha256Schema) }),
      },
    },
    async ({ params, query }, reply) => {
      const file = await reader.findPackageFile(params.id);
      if (!file) throw createNotPublishedError();
      if (query.sha256 && query.sha256 !== file.sha256) {
        const message = 'These regulations were just updated. Download them again.';
        throw new HttpError(409, 'package_superseded', message);
      }
      const cacheControl = query.sha256 ? CACHE_CONTROL.immutable : CACHE_CONTROL.revalidate;
      return sendFile(reply, file, cacheControl);
    },
  );

  server.get(
    '/packages/bundles/:sha256',
    {
      schema: {
        summary: 'Download a part of a package',
        params: v.object({ sha256: sha256Schema }),
      },
    },
    async ({ params }, reply) => {
      const file = await reader.findFile(params.sha256);
      if (!file || ![BUNDLE_CONTENT_TYPE, DOCUMENT_CONTENT_TYPE].includes(file.contentType)) {
        throw new HttpError(404, 'bundle_not_found', 'This download was updated. Try again.');
      }
      return sendFile(reply, file, CACHE_CONTROL.immutable);
    },
  );

  server.get(
    '/tiles/:z/:x/:y.png',
    {
      schema: {
        summary: 'Get a base map tile, or a transparent image where there is none',
        params: v.object({ z: tileIndexSchema, x: tileIndexSchema, y: tileIndexSchema }),
      },
    },
    async ({ params }, reply) =>
      sendFile(reply, (await reader.findTileFile(params)) ?? TRANSPARENT_TILE, CACHE_CONTROL.tile),
  );

  server.get(
    '/sections/:category',
    {
      schema: {
        summary: 'List the general regulatory text of one category',
        params: v.object({ category: sectionCategorySchema }),
        response: { 200: sectionsResponseSchema },
      },
    },
    async ({ params }): Promise<SectionsResponse> => {
      const published = await reader.findSections();
      if (!published) throw createNotPublishedError();
      const sections = published.sections.filter(({ category }) => category === params.category);
      return { ...published, sections };
    },
  );
}
