import { sha256Schema } from '@ptarmigan/domain/packages/parts';
import { guideSchema, guideVersionSchema } from '@ptarmigan/domain/species/guide';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';
import { loadGuide, loadGuideVersion } from './guide';
import { speciesImages } from './tables';

const CONTENT_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

export function registerSpeciesRoutes(server: ApiServer, { db }: ServerDependencies): void {
  server.get(
    '/species',
    { schema: { summary: 'Get the species guide', response: { 200: guideSchema } } },
    () => loadGuide(db),
  );

  server.get(
    '/species/version',
    {
      schema: {
        summary: 'Get the version of the species guide',
        response: { 200: guideVersionSchema },
      },
    },
    async () => ({ version: await loadGuideVersion(db) }),
  );

  server.get(
    '/species/images/:sha256',
    { schema: { summary: 'Download a species image', params: v.object({ sha256: sha256Schema }) } },
    async ({ params }, reply) => {
      const [image] = await db
        .select()
        .from(speciesImages)
        .where(eq(speciesImages.sha256, params.sha256));
      if (!image) throw new HttpError(404, 'image_not_found', 'This picture is not in the guide.');
      return reply
        .header('cache-control', 'public, max-age=31536000, immutable')
        .type(CONTENT_TYPES[image.format])
        .send(image.content);
    },
  );
}
