import { tracksReport } from '@ptarmigan/domain/harvests/credentialUse';
import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import { isSingleUse } from '@ptarmigan/domain/harvests/harvest';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { credentials, type CredentialRow } from '../credentials/tables';
import type { Database, Transaction } from '../database/connection';
import { OperatorError } from '../operatorError';
import { summarizeReport } from './acceptHarvest';
import { harvests, validations, type HarvestRow } from './tables';

async function findLatestReport(
  transaction: Transaction,
  { id, customerId }: CredentialRow,
): Promise<HarvestRow | undefined> {
  const namesCredential = or(eq(harvests.credentialId, id), eq(harvests.lockingTagId, id));
  const [row] = await transaction
    .select()
    .from(harvests)
    .where(
      and(
        eq(harvests.customerId, customerId),
        eq(harvests.disposition, 'accepted'),
        namesCredential,
      ),
    )
    .orderBy(desc(harvests.sequence))
    .limit(1);
  return row;
}

/** Voids the validations of the locked `credential`, and forgets its voided report. */
async function releaseCredential(
  transaction: Transaction,
  credential: CredentialRow,
): Promise<void> {
  await transaction
    .update(validations)
    .set({ disposition: 'voided' })
    .where(
      and(eq(validations.credentialId, credential.id), eq(validations.disposition, 'accepted')),
    );
  // Only a personal use permit can have another report.
  const report = await findLatestReport(transaction, credential);
  await transaction
    .update(credentials)
    .set({
      status: credential.status === 'used' ? 'active' : credential.status,
      validations: [],
      acceptedReport: report ? summarizeReport(report) : null,
    })
    .where(eq(credentials.id, credential.id));
}

/** Voids a report and its validations. Returns the names of the ticket and tag that this frees. */
export function voidReport(db: Database, confirmationNumber: string): Promise<string[]> {
  const normalizedNumber = sql`replace(${harvests.confirmationNumber}, '-', '')`;
  return db.transaction(async (transaction) => {
    const [report] = await transaction
      .select()
      .from(harvests)
      .where(eq(normalizedNumber, normalizeIdentifier(confirmationNumber)))
      .for('update');
    if (!report) {
      throw new OperatorError(`No report has the confirmation number "${confirmationNumber}".`);
    }
    if (report.disposition === 'voided') {
      throw new OperatorError(`Report ${report.confirmationNumber} is already voided.`);
    }
    await transaction
      .update(harvests)
      .set({ disposition: 'voided' })
      .where(eq(harvests.sequence, report.sequence));
    if (report.disposition === 'review') return [];

    const ids = [report.credentialId, report.lockingTagId].filter((id) => id !== null);
    const namedCredentials = await transaction
      .select()
      .from(credentials)
      .where(inArray(credentials.id, ids))
      .orderBy(credentials.id)
      .for('no key update');
    for (const credential of namedCredentials.filter(tracksReport)) {
      await releaseCredential(transaction, credential);
    }
    return namedCredentials.filter(isSingleUse).map(formatCredentialName);
  });
}

/** Voids every validation of an unreported credential, and returns the credential's name. */
export function voidValidations(db: Database, credentialNumber: string): Promise<string> {
  return db.transaction(async (transaction) => {
    const [credential] = await transaction
      .select()
      .from(credentials)
      .where(eq(credentials.normalizedNumber, normalizeIdentifier(credentialNumber)))
      .for('no key update');
    if (!credential) throw new OperatorError(`No credential has the number "${credentialNumber}".`);

    const name = formatCredentialName(credential);
    const report = isSingleUse(credential) && (await findLatestReport(transaction, credential));
    if (report) {
      throw new OperatorError(
        `${name} has a report. To void both, run: void report ${report.confirmationNumber}`,
      );
    }
    if (credential.validations.length === 0) {
      throw new OperatorError(
        `No validation of ${name} has reached the server. Ask its holder to connect first.`,
      );
    }
    await releaseCredential(transaction, credential);
    return name;
  });
}
