import { acknowledgementSchema, type Acknowledgement } from '@ptarmigan/domain/api';
import { sql } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { HttpError } from '../http/httpError';

export function registerHealthRoutes(server: ApiServer, { db }: ServerDependencies): void {
  server.get(
    '/health',
    { schema: { summary: 'Check the database', response: { 200: acknowledgementSchema } } },
    async (): Promise<Acknowledgement> => {
      try {
        await db.execute(sql`select 1`);
      } catch {
        throw new HttpError(503, 'database_unavailable', 'The database is not reachable.');
      }
      return { ok: true };
    },
  );
}
