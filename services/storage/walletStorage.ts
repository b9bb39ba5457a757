import { timestampSchema } from '@ptarmigan/domain/api';
import {
  credentialSchema,
  type Credential,
  type CredentialsResponse,
} from '@ptarmigan/domain/credentials/credential';
import { decodeSignedCode, type SignedFields } from '@ptarmigan/domain/credentials/signedCode';
import { integerSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { getAccountKey } from './accountKeys';
import type { RecordFormat, RecordStore } from './recordStore';

/** A credential whose signed fields come from its code, so screen and code cannot disagree. */
export type WalletCredential = Credential & SignedFields;

const lastSyncSchema = v.object({
  customerId: v.nullable(v.string()),
  issuer: v.string(),
  serverTime: timestampSchema,
  credentialCount: integerSchema,
});
type LastSync = v.InferOutput<typeof lastSyncSchema>;

export interface Wallet {
  credentials: WalletCredential[];
  /** How many more credentials the wallet should hold than it can show. */
  damagedCount: number;
  /** Null if the wallet has never been fetched on this phone. */
  lastSync: LastSync | null;
}

const CREDENTIAL_FORMAT: RecordFormat<Credential> = { version: 1, schema: credentialSchema };
const LAST_SYNC_FORMAT: RecordFormat<LastSync> = { version: 1, schema: lastSyncSchema };

function getCredentialPrefix(accountId: string): string {
  return getAccountKey(accountId, 'credential/');
}

function getLastSyncKey(accountId: string): string {
  return getAccountKey(accountId, 'wallet');
}

function buildWallet(
  credentials: Credential[],
  recordCount: number,
  lastSync: LastSync | null,
): Wallet {
  const decodedCredentials = credentials.flatMap((credential) => {
    const code = decodeSignedCode(credential.signedPayload);
    return code ? [{ ...credential, ...code.fields }] : [];
  });
  const expectedCount = Math.max(recordCount, lastSync?.credentialCount ?? 0);
  return {
    credentials: decodedCredentials,
    damagedCount: expectedCount - decodedCredentials.length,
    lastSync,
  };
}

function getLastSync({
  customerId,
  issuer,
  serverTime,
  credentials,
}: CredentialsResponse): LastSync {
  return { customerId, issuer, serverTime, credentialCount: credentials.length };
}

export function convertToWallet(response: CredentialsResponse): Wallet {
  return buildWallet(response.credentials, response.credentials.length, getLastSync(response));
}

export async function readWallet(records: RecordStore, accountId: string): Promise<Wallet> {
  const keys = await records.listKeys(getCredentialPrefix(accountId));
  const credentialRecords = await records.readRecords(keys, CREDENTIAL_FORMAT);
  const lastSyncRecord = await records
    .readRecord(getLastSyncKey(accountId), LAST_SYNC_FORMAT)
    .catch(() => null);
  return buildWallet(
    credentialRecords.flatMap((record) => (record.status === 'found' ? [record.value] : [])),
    keys.length,
    lastSyncRecord?.status === 'found' ? lastSyncRecord.value : null,
  );
}

/** Writes the sync time last, so an interrupted write never claims to be current. */
export async function writeWallet(
  records: RecordStore,
  response: CredentialsResponse,
): Promise<void> {
  const prefix = getCredentialPrefix(response.userId);
  const credentialsByKey = new Map(
    response.credentials.map((credential) => [prefix + credential.id, credential]),
  );
  await records.writeRecords([...credentialsByKey], CREDENTIAL_FORMAT);
  const storedKeys = await records.listKeys(prefix);
  await records.deleteRecords(storedKeys.filter((key) => !credentialsByKey.has(key)));
  await records.writeRecord(
    getLastSyncKey(response.userId),
    LAST_SYNC_FORMAT,
    getLastSync(response),
  );
}

export async function deleteWallet(records: RecordStore, accountId: string): Promise<void> {
  const credentialKeys = await records.listKeys(getCredentialPrefix(accountId));
  await records.deleteRecords([getLastSyncKey(accountId), ...credentialKeys]);
}
