import { userSchema, type User } from '@ptarmigan/domain/accounts/user';
import { z } from 'zod';

import { ACCOUNT_KEY_PREFIX, getAccountKey } from './accountKeys';
import type { RecordFormat, RecordStore } from './recordStore';

export interface Session {
  /** Null only if the stored record was corrupt. */
  user: User | null;
  /** Null when the account needs a new sign-in. */
  token: string | null;
}

const SESSION_FORMAT: RecordFormat<Session> = {
  version: 1,
  schema: z.object({ user: userSchema.nullable(), token: z.string().nullable() }),
};

function getSessionKey(accountId: string): string {
  return getAccountKey(accountId, 'session');
}

/** The account id comes from the key, so a corrupt session record cannot hide the wallet. */
export async function readSession(
  records: RecordStore,
): Promise<{ accountId: string; session: Session } | null> {
  const keys = await records.listKeys(ACCOUNT_KEY_PREFIX);
  const accountId = keys.find((key) => key.endsWith('/session'))?.split('/')[1];
  if (accountId === undefined) return null;

  const record = await records.readRecord(getSessionKey(accountId), SESSION_FORMAT);
  const session = record.status === 'found' ? record.value : { user: null, token: null };
  return { accountId, session };
}

export function writeSession(
  records: RecordStore,
  accountId: string,
  session: Session,
): Promise<void> {
  return records.writeRecord(getSessionKey(accountId), SESSION_FORMAT, session);
}

export function deleteSession(records: RecordStore, accountId: string): Promise<void> {
  return records.deleteRecords([getSessionKey(accountId)]);
}
