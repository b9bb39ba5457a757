import { credentialSchema } from '@ptarmigan/domain/credentials/credential';
import { uuidSchema } from '@ptarmigan/domain/schemas';
import { sql } from 'drizzle-orm';
import * as v from 'valibot';

import type { CsvRow } from '../imports/csvRow';
import { credentials } from './tables';

const restoreDataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    number: v.string(),
    id: uuidSchema,
    serial: v.pipe(v.string(), v.regex(/^[0-9a-f]{20}$/)),
    signature: credentialSchema.entries.signature,
    status: v.picklist(['active', 'revoked']),
    barsProduct: v.boolean(),
  }),
);

/**
 * What an import needs to rebuild a credential that the database has lost. Phones resend reports
 * under its `id`, and show a code with its `serial`.
 */
export type RestoreData = v.InferOutput<typeof restoreDataSchema>;

// A used ticket is restored as active, or the resend of its report would be refused.
export const RESTORE_DATA_SQL = sql`json_build_object(
  'number', ${credentials.number},
  'id', ${credentials.id},
  'serial', ${credentials.serial},
  'signature', ${credentials.signature},
  'status', case when ${credentials.status} = 'revoked' then 'revoked' else 'active' end,
  'barsProduct', ${credentials.barsProduct}
)::text`;

export function parseRestoreData(row: CsvRow, number: string): RestoreData | undefined {
  if (row.isBlank('restore_data')) return undefined;
  const restoreData = row.parseCell('restore_data', restoreDataSchema);
  if (restoreData.number === number) return restoreData;
  const cause = `the cell belongs to credential ${restoreData.number}, not ${number}`;
  throw row.createError('restore_data', `${cause}; correct the number, or clear the cell`);
}
