import { userSchema, type User } from '@ptarmigan/domain/accounts/user';
import * as v from 'valibot';

import type { Services } from '../services';
import { ACCOUNT_KEY_PREFIX, getAccountKey } from './accountKeys';
import type { RecordFormat, RecordStore } from './recordStore';
import { readWalletBackup } from './walletBackup';
import { writeWallet } from './walletStorage';

export interface Session {
  /** Null only if the stored record was corrupt or lost. */
  user: User | null;
  /** Null when the account needs a new sign-in. */
  token: string | null;
}

const SESSION_FORMAT: RecordFormat<Session> = {
  version: 1,
  schema: v.object({ user: v.nullable(userSchema), token: v.nullable(v.string()) }),
};

const PHONE_KEY_RECORD = 'phone-key';
const PHONE_KEY_FORMAT: RecordFormat<string> = { version: 1, schema: v.string() };

const LOST_SESSION: Session = { user: null, token: null };

function getSessionKey(accountId: string): string {
  return getAccountKey(accountId, 'session');
}

/** Rebuilds AsyncStorage from the wallet's backup. Returns the account id, if there is a backup. */
async function restoreAccount({ records, files }: Services): Promise<string | undefined> {
  const backup = await readWalletBackup(files);
  if (!backup) return undefined;
  await writeWallet(records, backup);
  await writeSession(records, backup.userId, LOST_SESSION);
  return backup.userId;
}

/** The account id comes from the key, so a corrupt session record cannot hide the wallet. */
export async function readSession(
  services: Services,
): Promise<{ accountId: string; session: Session } | null> {
  const keys = await services.records.listKeys(ACCOUNT_KEY_PREFIX);
  const sessionKey = keys.find((key) => key.endsWith('/session'));
  const accountId = sessionKey?.split('/')[1] ?? (await restoreAccount(services));
  if (accountId === undefined) return null;

  const record = await services.records.readRecord(getSessionKey(accountId), SESSION_FORMAT);
  return { accountId, session: record.status === 'found' ? record.value : LOST_SESSION };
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

/** The key outlives a sign-out. A phone that cannot read or write it signs in as an unknown one. */
export async function readPhoneKey(records: RecordStore): Promise<string | undefined> {
  const record = await records.readRecord(PHONE_KEY_RECORD, PHONE_KEY_FORMAT).catch(() => null);
  return record?.status === 'found' ? record.value : undefined;
}

export function writePhoneKey(records: RecordStore, phoneKey: string): Promise<void> {
  return records.writeRecord(PHONE_KEY_RECORD, PHONE_KEY_FORMAT, phoneKey).catch(() => {});
}
