import type { FormerPerson } from '@ptarmigan/domain/accounts/formerPeople';
import { personSchema, type Person } from '@ptarmigan/domain/accounts/person';
import type { User } from '@ptarmigan/domain/accounts/user';
import { timestampSchema } from '@ptarmigan/domain/api';
import {
  credentialSchema,
  rawCredentialSchema,
  walletSnapshotSchema,
  type Credential,
  type MissingCredential,
  type RawCredential,
  type WalletSnapshot,
} from '@ptarmigan/domain/credentials/credential';
import type { SignedFields } from '@ptarmigan/domain/credentials/signedCode';
import { integerSchema, parseItems } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { getAccountKey } from './accountKeys';
import type { RecordFormat, RecordStore } from './recordStore';
import { readSignedFields, signedFieldsCacheSchema } from './signedFieldsCache';

/** A credential whose signed fields come from its code, so screen and code cannot disagree. */
export type WalletCredential = Credential & SignedFields;

const walletCredentialSchema = v.pipe(
  v.object({ ...credentialSchema.entries, signedFieldsCache: signedFieldsCacheSchema }),
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }): WalletCredential => {
    const { signedFieldsCache, ...credential } = value;
    const fields = readSignedFields(credential.signedPayload, signedFieldsCache);
    if (fields) return { ...credential, ...fields };
    addIssue({ message: 'signedPayload is not a signed code of a known format.' });
    return NEVER;
  }),
);

const lastSyncSchema = v.object({
  customerId: v.nullable(v.string()),
  issuer: v.string(),
  serverTime: timestampSchema,
  credentialCount: integerSchema,
  people: walletSnapshotSchema.entries.people,
  missingCredentials: walletSnapshotSchema.entries.missingCredentials,
  newlyRevokedIds: walletSnapshotSchema.entries.newlyRevokedIds,
  formerPeople: walletSnapshotSchema.entries.formerPeople,
});
type LastSync = v.InferOutput<typeof lastSyncSchema>;

export interface Wallet {
  /** The account's own record comes first. Includes the holder of each of `credentials`. */
  people: Person[];
  credentials: WalletCredential[];
  /** From a newer server. They stay in storage, where an updated app can read them. */
  unknownCredentials: RawCredential[];
  /** Those that the server once listed, and has lost. */
  missingCredentials: MissingCredential[];
  /** Those whose revocation the user has not yet dismissed. */
  newlyRevokedIds: string[];
  /** Those who have left the account, and whose notice the user has not yet dismissed. */
  formerPeople: FormerPerson[];
  /** How many credentials are corrupt or missing in storage. */
  damagedCount: number;
  /** Null if the wallet has never been fetched on this phone. */
  lastSync: LastSync | null;
}

const CREDENTIAL_FORMAT: RecordFormat<RawCredential> = { version: 1, schema: rawCredentialSchema };
const LAST_SYNC_FORMAT: RecordFormat<LastSync> = { version: 1, schema: lastSyncSchema };

function getCredentialPrefix(accountId: string): string {
  return getAccountKey(accountId, 'credential/');
}

function getLastSyncKey(accountId: string): string {
  return getAccountKey(accountId, 'wallet');
}

/** Adds the holders that `listedPeople` lacks, so that a damaged list cannot hide a credential. */
function completePeople(
  listedPeople: Person[],
  credentials: WalletCredential[],
  ownCustomerId: string,
): Person[] {
  const people = [...listedPeople];
  for (const { customerId, name, dob, residency } of credentials) {
    if (people.some((person) => person.customerId === customerId)) continue;
    const isOwn = customerId === ownCustomerId;
    people.push({
      customerId,
      name,
      dob,
      residency,
      isOwn,
      customerNumber: '',
      isStartedInApp: false,
    });
  }
  return people;
}

/** The first release stored no people and no `customerId`: everything was `storedUser`'s. */
function buildWallet(
  credentials: RawCredential[],
  recordCount: number,
  lastSync: LastSync | null,
  storedUser?: User | null,
): Wallet {
  const ownCustomerId = lastSync?.customerId ?? storedUser?.customerId ?? '';
  const { items, unknownItems } = parseItems(
    walletCredentialSchema,
    credentials.map((credential) => ({ customerId: ownCustomerId, ...credential })),
  );
  const rawPeople = lastSync?.people ?? [{ ...storedUser, isOwn: true }];
  const expectedCount = Math.max(recordCount, lastSync?.credentialCount ?? 0);
  return {
    people: completePeople(parseItems(personSchema, rawPeople).items, items, ownCustomerId),
    credentials: items,
    unknownCredentials: unknownItems,
    missingCredentials: lastSync?.missingCredentials ?? [],
    newlyRevokedIds: lastSync?.newlyRevokedIds ?? [],
    formerPeople: lastSync?.formerPeople ?? [],
    damagedCount: expectedCount - credentials.length,
    lastSync,
  };
}

function getLastSync(snapshot: WalletSnapshot): LastSync {
  const { customerId, issuer, serverTime, people, credentials, missingCredentials } = snapshot;
  return {
    customerId,
    issuer,
    serverTime,
    people,
    missingCredentials,
    newlyRevokedIds: snapshot.newlyRevokedIds,
    formerPeople: snapshot.formerPeople,
    credentialCount: credentials.length,
  };
}

function listCredentials({ credentials, serverTime }: WalletSnapshot): RawCredential[] {
  return credentials.map((credential) => ({ ...credential, fetchedAt: serverTime }));
}

export function convertToWallet(snapshot: WalletSnapshot): Wallet {
  return buildWallet(listCredentials(snapshot), snapshot.credentials.length, getLastSync(snapshot));
}

export async function readWallet(
  records: RecordStore,
  accountId: string,
  storedUser?: User | null,
): Promise<Wallet> {
  const keys = await records.listKeys(getCredentialPrefix(accountId));
  const credentialRecords = await records.readRecords(keys, CREDENTIAL_FORMAT);
  const lastSyncRecord = await records
    .readRecord(getLastSyncKey(accountId), LAST_SYNC_FORMAT)
    .catch(() => null);
  return buildWallet(
    credentialRecords.flatMap((record) => (record.status === 'found' ? [record.value] : [])),
    keys.length,
    lastSyncRecord?.status === 'found' ? lastSyncRecord.value : null,
    storedUser,
  );
}

export function writeLastSync(
  records: RecordStore,
  accountId: string,
  lastSync: LastSync,
): Promise<void> {
  return records.writeRecord(getLastSyncKey(accountId), LAST_SYNC_FORMAT, lastSync);
}

/** Writes the sync time last, so an interrupted write never claims to be current. */
export async function writeWallet(records: RecordStore, snapshot: WalletSnapshot): Promise<void> {
  const prefix = getCredentialPrefix(snapshot.userId);
  const credentialsByKey = new Map(
    listCredentials(snapshot).map((credential) => [prefix + credential.id, credential]),
  );
  await records.writeRecords([...credentialsByKey], CREDENTIAL_FORMAT);
  const storedKeys = await records.listKeys(prefix);
  await records.deleteRecords(storedKeys.filter((key) => !credentialsByKey.has(key)));
  await writeLastSync(records, snapshot.userId, getLastSync(snapshot));
}

export async function deleteWallet(records: RecordStore, accountId: string): Promise<void> {
  const credentialKeys = await records.listKeys(getCredentialPrefix(accountId));
  await records.deleteRecords([getLastSyncKey(accountId), ...credentialKeys]);
}
