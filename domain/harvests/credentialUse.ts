import type { Credential } from '../credentials/credential';
import type { CalendarDate } from '../dates/calendarDate';
import { containsDate } from '../store/term';
import { compareText } from '../text/compareText';
import {
  isInEffect,
  isSingleUse,
  isTicketOrPermit,
  namesCredential,
  type Harvest,
} from './harvest';
import type { Outcome } from './reportTerms';
import type { Validation } from './validation';

/** The part of a credential that harvests and validations depend on. */
export type HarvestCredentialFields = Pick<
  Credential,
  | 'id'
  | 'kind'
  | 'type'
  | 'number'
  | 'validFrom'
  | 'validTo'
  | 'status'
  | 'speciesCodes'
  | 'isPaper'
  | 'validations'
  | 'acceptedReport'
>;

export interface CredentialUse {
  /** The earliest validation, from any phone. */
  validation: { date: CalendarDate; validatedAt: string; isSent: boolean } | null;
  /** The queued or accepted report. A personal use permit has its latest one. */
  report: { outcome: Outcome; isSent: boolean } | null;
  /** It covers one animal, and has been validated or reported, so it covers no other. */
  isSpent: boolean;
}

export type HarvestCredential = HarvestCredentialFields & CredentialUse;

/** The phone's own records, of which the server's copy of a credential may not know yet. */
interface LocalRecords {
  harvests: readonly Harvest[];
  validations: readonly Validation[];
}

const NO_RECORDS: LocalRecords = { harvests: [], validations: [] };

type KindAndSpecies = Pick<Credential, 'kind' | 'speciesCodes'>;

/** A stamp has the kind "permit", but no species. */
export function coversOneAnimal(credential: KindAndSpecies): boolean {
  return isSingleUse(credential) && credential.speciesCodes.length > 0;
}

/** Whether its holder owes a report even after taking nothing. */
export function requiresReport(credential: KindAndSpecies): boolean {
  return (
    credential.kind === 'puPermit' || (isTicketOrPermit(credential) && coversOneAnimal(credential))
  );
}

/** Whether the credential records its report. A licence, which takes any number, does not. */
export function tracksReport(credential: KindAndSpecies): boolean {
  return coversOneAnimal(credential) || requiresReport(credential);
}

interface Report {
  outcome: Outcome;
  date: CalendarDate;
  recordedAt: string;
  isSent: boolean;
}

function findReport(credential: HarvestCredentialFields, records: LocalRecords): Report | null {
  if (!tracksReport(credential)) return null;
  const { acceptedReport } = credential;
  if (acceptedReport) {
    return { ...acceptedReport, recordedAt: acceptedReport.receivedAt, isSent: true };
  }
  const harvest = records.harvests.find(
    (record) => isInEffect(record) && namesCredential(record, credential.id),
  );
  if (!harvest?.date) return null;
  const { outcome, date, updatedAt, state } = harvest;
  return { outcome, date, recordedAt: updatedAt, isSent: state === 'submitted' };
}

function findValidation(
  credential: HarvestCredentialFields,
  records: LocalRecords,
  report: Report | null,
): CredentialUse['validation'] {
  const [earliest] = [
    ...credential.validations.map(({ date, validatedAt }) => ({ date, validatedAt, isSent: true })),
    ...records.validations
      .filter((record) => isInEffect(record) && record.credentialId === credential.id)
      .map(({ date, validatedAt, state }) => ({ date, validatedAt, isSent: state !== 'pending' })),
  ].sort((left, right) => compareText(left.validatedAt, right.validatedAt));
  if (earliest) return earliest;

  // The report of a kill records the same facts, so it stands for a validation that is missing.
  if (report?.outcome !== 'harvested' || !isSingleUse(credential) || credential.isPaper)
    return null;
  return { date: report.date, validatedAt: report.recordedAt, isSent: report.isSent };
}

/**
 * The one place that decides whether a credential is validated, reported or spent. Its `status` also
 * becomes "used" as soon as `records` holds an accepted report.
 */
export function addCredentialUse<Fields extends HarvestCredentialFields>(
  credential: Fields,
  records: LocalRecords = NO_RECORDS,
): Fields & CredentialUse {
  const report = findReport(credential, records);
  const validation = findValidation(credential, records, report);
  const isReported = isSingleUse(credential) && report !== null;
  const isUsed = isReported && report.isSent && credential.status !== 'revoked';
  return {
    ...credential,
    status: isUsed ? 'used' : credential.status,
    validation,
    report: report && { outcome: report.outcome, isSent: report.isSent },
    isSpent: isReported || validation !== null || credential.status === 'used',
  };
}

/** A ticket, tag or hunt permit takes one report, whether or not it has been validated. */
export function takesReport(credential: HarvestCredential): boolean {
  if (credential.status === 'revoked' || credential.status === 'used') return false;
  return !isSingleUse(credential) || credential.report === null;
}

export function canValidate(credential: HarvestCredential, date: CalendarDate): boolean {
  const isAvailable = !credential.isPaper && !credential.isSpent && takesReport(credential);
  return isAvailable && coversOneAnimal(credential) && containsDate(credential, date);
}

/** Whether "Did not go" or "Took nothing" can be reported, which is so even after the last day. */
export function canReportNoHarvest(credential: HarvestCredential, today: CalendarDate): boolean {
  const isUnreported = !credential.isSpent && credential.report === null;
  const hasStarted = credential.validFrom <= today;
  return requiresReport(credential) && takesReport(credential) && isUnreported && hasStarted;
}
