import assert from 'node:assert';

import type { RevocationUpdate, SerialGroup } from '@ptarmigan/domain/credentials/revocationList';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addCredentialUse } from '@ptarmigan/domain/harvests/credentialUse';
import { and, desc, eq, gt, gte, isNull, or, type SQL } from 'drizzle-orm';

import {
  credentials,
  IS_LISTED,
  revocationChanges,
  revocationVersions,
  withdrawnSerials,
} from '../credentials/tables';
import { matchAny } from '../database/bulk';
import type { Database, Transaction } from '../database/connection';
import { getSqlState, SQL_STATES } from '../database/errors';

/** An update before the route adds the agency's name. */
type ListUpdate = Omit<RevocationUpdate, 'issuer'>;
type ListEntry = Omit<SerialGroup, 'serials'> & { serial: string };

/** A client that is further behind gets the whole list, which is cached. */
export const MAX_CHANGE_COUNT = 20_000;

/**
 * Puts the committed changes that have no version into a new one, and returns the latest cursor. A
 * change that commits late therefore gets a later version than any that a client holds.
 */
async function assignVersion(transaction: Transaction): Promise<string> {
  const hasNoVersion = isNull(revocationChanges.versionNumber);
  const hasNewChanges = (await transaction.$count(revocationChanges, hasNoVersion)) > 0;
  if (hasNewChanges) await transaction.insert(revocationVersions).values({});

  const [version] = await transaction
    .select()
    .from(revocationVersions)
    .orderBy(desc(revocationVersions.number))
    .limit(1);
  assert(version, 'revocation_versions lacks the row that its migration inserts.');
  if (hasNewChanges) {
    await transaction
      .update(revocationChanges)
      .set({ versionNumber: version.number })
      .where(hasNoVersion);
  }
  return version.cursor;
}

/** Runs `readList` in a snapshot that holds exactly the version that its `cursor` identifies. */
async function readLatestVersion<Result>(
  db: Database,
  readList: (transaction: Transaction, cursor: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await db.transaction(
      async (transaction) => readList(transaction, await assignVersion(transaction)),
      { isolationLevel: 'repeatable read' },
    );
  } catch (error) {
    if (getSqlState(error) !== SQL_STATES.serializationFailure) throw error;
    // Another request assigned a version to the same changes first.
    return readLatestVersion(db, readList);
  }
}

function groupEntries(entries: ListEntry[]): SerialGroup[] {
  const groupsByKey = new Map<string, SerialGroup>();
  for (const { serial, status, validationDate, validTo } of entries) {
    const key = [status, validationDate, validTo].join();
    const group = groupsByKey.get(key) ?? { status, validationDate, validTo, serials: [] };
    group.serials.push(serial);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** Loads the listed codes that have not expired at `now`: all, or those among `serials`. */
async function loadGroups(
  transaction: Transaction,
  now: Date,
  serials?: string[],
): Promise<SerialGroup[]> {
  const buildFilter = (table: typeof credentials | typeof withdrawnSerials): SQL | undefined =>
    and(
      or(isNull(table.validTo), gte(table.validTo, getAlaskaDate(now))),
      serials && matchAny(table.serial, serials),
    );
  const credentialRows = await transaction
    .select({
      serial: credentials.serial,
      id: credentials.id,
      kind: credentials.kind,
      type: credentials.type,
      number: credentials.number,
      validFrom: credentials.validFrom,
      validTo: credentials.validTo,
      status: credentials.status,
      speciesCodes: credentials.speciesCodes,
      isPaper: credentials.isPaper,
      validations: credentials.validations,
      acceptedReport: credentials.acceptedReport,
    })
    .from(credentials)
    .where(and(IS_LISTED, buildFilter(credentials)));
  const withdrawnRows = await transaction
    .select()
    .from(withdrawnSerials)
    .where(buildFilter(withdrawnSerials));

  return groupEntries([
    ...credentialRows.map((row): ListEntry => {
      const { serial, status, validTo } = row;
      const validationDate = addCredentialUse(row).validation?.date ?? null;
      return { serial, status, validTo, validationDate };
    }),
    ...withdrawnRows.map((row): ListEntry => ({
      ...row,
      status: 'withdrawn',
      validationDate: null,
    })),
  ]);
}

export function listRevocations(db: Database, now: Date): Promise<ListUpdate> {
  return readLatestVersion(db, async (transaction, cursor) => ({
    serverTime: now.toISOString(),
    cursor,
    isComplete: true,
    groups: await loadGroups(transaction, now),
    removedSerials: [],
  }));
}

/** Returns null if `sinceCursor` is unknown, as after a restore, or too many changes follow it. */
export function listRevocationChanges(
  db: Database,
  now: Date,
  sinceCursor: string,
): Promise<ListUpdate | null> {
  return readLatestVersion(db, async (transaction, cursor) => {
    const [sinceVersion] = await transaction
      .select()
      .from(revocationVersions)
      .where(eq(revocationVersions.cursor, sinceCursor));
    if (!sinceVersion) return null;

    const changes = await transaction
      .select({ serial: revocationChanges.serial })
      .from(revocationChanges)
      .where(gt(revocationChanges.versionNumber, sinceVersion.number))
      .limit(MAX_CHANGE_COUNT + 1);
    if (changes.length > MAX_CHANGE_COUNT) return null;

    const changedSerials = [...new Set(changes.map(({ serial }) => serial))];
    const groups = changes.length > 0 ? await loadGroups(transaction, now, changedSerials) : [];
    const listedSerials = new Set(groups.flatMap(({ serials }) => serials));
    const removedSerials = changedSerials.filter((serial) => !listedSerials.has(serial));
    return { serverTime: now.toISOString(), cursor, isComplete: false, groups, removedSerials };
  });
}
