import type { Person } from '../accounts/person';
import type { Credential, CredentialKind } from '../credentials/credential';
import { getCredentialStatus } from '../credentials/status';
import { getAlaskaDate } from '../dates/alaskaTime';
import { calculateAge, type CalendarDate } from '../dates/calendarDate';
import { formatAge } from '../dates/formatAge';
import { findAgeExemption } from '../store/exemptions';
import { formatCount } from '../text/formatCount';
import { OVERVIEW_ID, type Download } from './download';
import { isConfirmationExpired } from './outdated';

type HeldCredential = Pick<Credential, 'customerId' | 'kind' | 'validFrom' | 'validTo' | 'status'>;

interface HeldWallet {
  people: Pick<Person, 'customerId' | 'name' | 'dob' | 'residency'>[];
  credentials: HeldCredential[];
  damagedCount: number;
  /** False if the wallet was never stored, or its last change could not be. */
  isSaved: boolean;
}

export interface ReadinessInput {
  /** Null when signed out. */
  wallet: HeldWallet | null;
  /** The rules, with their outlines, special areas, general text and places. */
  rules: 'missing' | 'outdated' | 'current';
  downloads: Pick<Download, 'areaId' | 'name' | 'state' | 'missingBytes' | 'isUsable'>[];
  /** Null unless the latest emergency orders are stored. */
  ordersConfirmedAt: string | null;
  /** Null unless the species guide's text is stored. */
  guide: { hasAllImages: boolean } | null;
}

export interface ReadinessItem {
  level: 'ready' | 'outdated' | 'missing';
  subject: 'wallet' | 'rules' | 'download' | 'orders' | 'guide';
  /** Of a download. */
  areaId?: string;
  title: string;
  detail: string;
  fix?: 'signIn' | 'openWallet' | 'synchronize' | 'repair' | 'resume' | 'update';
}

export interface Readiness {
  /** The worst level of any item. */
  level: ReadinessItem['level'];
  items: ReadinessItem[];
}

type Finding = Pick<ReadinessItem, 'level' | 'detail' | 'fix'>;

const LICENCE_KINDS: CredentialKind[] = ['hunting', 'fishing', 'trapping', 'combo', 'crewmember'];

const NOT_SAVED = reportMissing('Not saved on this phone', 'synchronize');

const RULES_FINDINGS: Record<ReadinessInput['rules'], Finding> = {
  missing: reportMissing('Not all saved on this phone', 'synchronize'),
  outdated: { level: 'outdated', detail: 'A newer version is published', fix: 'synchronize' },
  current: { level: 'ready', detail: 'The whole state' },
};

function reportMissing(detail: string, fix?: Finding['fix']): Finding {
  return { level: 'missing', detail, fix };
}

/** A tag, ticket or permit is of no use without a licence, unless its holder needs none. */
function assessLicences(held: HeldCredential[], isExempt: boolean, today: CalendarDate): Finding {
  const statuses = held
    .filter(({ kind }) => LICENCE_KINDS.includes(kind))
    .map((credential) => getCredentialStatus(credential, today));
  const validCount = statuses.filter((status) => status === 'active').length;
  const futureCount = statuses.filter((status) => status === 'notYetValid').length;
  if (validCount > 0) return { level: 'ready', detail: `${validCount} saved and valid today` };
  if (futureCount > 0) return { level: 'ready', detail: `${futureCount} saved, not valid yet` };
  if (isExempt) return { level: 'ready', detail: 'Residents under 18 need no licence' };
  return reportMissing('No valid licence', 'openWallet');
}

function assessWallet(wallet: HeldWallet | null, today: CalendarDate): ReadinessItem[] {
  const item = { subject: 'wallet', title: 'Licences' } as const;
  if (!wallet) return [{ ...item, ...reportMissing('Not on this phone', 'signIn') }];
  if (wallet.damagedCount > 0) {
    const detail = `${formatCount(wallet.damagedCount, 'licence')} could not be read`;
    return [{ ...item, ...reportMissing(detail, 'synchronize') }];
  }
  if (!wallet.isSaved) return [{ ...item, ...NOT_SAVED }];
  const { people, credentials } = wallet;
  if (people.length === 0) return [{ ...item, ...assessLicences(credentials, false, today) }];

  return people.map(({ customerId, name, dob, residency }) => {
    const held = credentials.filter((credential) => credential.customerId === customerId);
    const isExempt = findAgeExemption('bigGame', residency, calculateAge(dob, today)) !== null;
    const title = people.length > 1 ? `Licences of ${name}` : item.title;
    return { ...item, title, ...assessLicences(held, isExempt, today) };
  });
}

function findDownloadProblem(download: ReadinessInput['downloads'][number]): Finding | null {
  const { state, missingBytes, isUsable } = download;
  if (state !== 'finished') {
    return isUsable
      ? { level: 'outdated', detail: 'Its update has not finished', fix: 'resume' }
      : reportMissing('Its download has not finished', 'resume');
  }
  if (!isUsable) return reportMissing('Part of it is damaged', 'repair');
  if (missingBytes === 0) return null;
  return { level: 'outdated', detail: 'A newer map is published', fix: 'update' };
}

function assessDownloads({ downloads }: ReadinessInput): ReadinessItem[] {
  const item = { subject: 'download', title: 'Maps' } as const;
  const problems = downloads.flatMap((download) => {
    const problem = findDownloadProblem(download);
    return problem ? [{ ...item, areaId: download.areaId, title: download.name, ...problem }] : [];
  });
  if (downloads.every(({ areaId }) => areaId === OVERVIEW_ID)) {
    return [{ ...item, ...reportMissing('No region or unit is downloaded') }, ...problems];
  }
  const whole = downloads.filter((download) => !findDownloadProblem(download));
  const detail = whole.map(({ name }) => name).join(', ');
  return whole.length > 0 ? [{ ...item, level: 'ready', detail }, ...problems] : problems;
}

function assessOrders(confirmedAt: string | null, now: Date): Finding {
  if (confirmedAt === null) return NOT_SAVED;
  const detail = `Checked ${formatAge(confirmedAt, now)}`;
  return isConfirmationExpired(confirmedAt, now)
    ? { level: 'outdated', detail, fix: 'synchronize' }
    : { level: 'ready', detail };
}

function assessGuide(guide: ReadinessInput['guide']): Finding {
  if (guide?.hasAllImages) return { level: 'ready', detail: 'Saved on this phone' };
  return guide ? reportMissing('Some pictures are not on this phone', 'synchronize') : NOT_SAVED;
}

/** Whether the phone can go without a signal and, if not, what is missing and how to get it. */
export function assessReadiness(input: ReadinessInput, now: Date): Readiness {
  const items: ReadinessItem[] = [
    ...assessWallet(input.wallet, getAlaskaDate(now)),
    { subject: 'rules', title: 'Rules', ...RULES_FINDINGS[input.rules] },
    { subject: 'orders', title: 'Emergency orders', ...assessOrders(input.ordersConfirmedAt, now) },
    ...assessDownloads(input),
    { subject: 'guide', title: 'Species guide', ...assessGuide(input.guide) },
  ];
  const levels = new Set(items.map(({ level }) => level));
  const worstLevel = (['missing', 'outdated'] as const).find((level) => levels.has(level));
  return { level: worstLevel ?? 'ready', items };
}
