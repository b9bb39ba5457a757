import { LICENCE_KINDS } from '@ptarmigan/domain/credentials/licenceKinds';
import { getDisplayedStatus, type DisplayedStatus } from '@ptarmigan/domain/credentials/status';
import { calculateAge } from '@ptarmigan/domain/dates/calendarDate';
import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import { OVERVIEW_ID, type Download } from '@ptarmigan/domain/downloads/download';
import { isBehindServer, isRecentlyConfirmed } from '@ptarmigan/domain/downloads/outdated';
import { findAgeExemption } from '@ptarmigan/domain/store/exemptions';
import { formatCount } from '@ptarmigan/domain/text/formatCount';

import type { ClockState } from '../clockStore';
import type { SpeciesState } from '../speciesStore';
import type { WalletState } from '../walletStore';
import type { PackagesData } from './packagesData';
import { selectRulesFailure } from './selectors';

interface ReadinessSources {
  packages: PackagesData;
  species: SpeciesState;
  /** Null when signed out. */
  wallet: WalletState | null;
  clock: Pick<ClockState, 'today' | 'latestDate'>;
}

interface Finding {
  level: 'ready' | 'outdated' | 'missing';
  detail: string;
  fix?: 'signIn' | 'openWallet' | 'synchronize' | 'repair' | 'resume' | 'update';
}

export interface ReadinessItem extends Finding {
  title: string;
  /** Of a download. */
  areaId?: string;
  /** Why the last attempt to get the item failed. A download has its own message. */
  errorMessage?: string;
}

function reportMissing(detail: string, fix: Finding['fix'] = 'synchronize'): Finding {
  return { level: 'missing', detail, fix };
}

function reportOutdated(detail: string, fix: Finding['fix'] = 'synchronize'): Finding {
  return { level: 'outdated', detail, fix };
}

const NOT_SAVED = reportMissing('Not saved on this phone');

function assessLicences(statuses: DisplayedStatus[], exemption: string | null): Finding {
  const validCount = statuses.filter((status) => status === 'active').length;
  const futureCount = statuses.filter((status) => status === 'notYetValid').length;
  if (validCount > 0) return { level: 'ready', detail: `${validCount} saved and valid today` };
  if (statuses.includes('checkDate')) return reportMissing('Check the date', 'openWallet');
  if (futureCount > 0) return { level: 'ready', detail: `${futureCount} saved, not valid yet` };
  if (exemption) return { level: 'ready', detail: exemption };
  return reportMissing('No valid licence', 'openWallet');
}

/** A tag, ticket or permit is of no use without a licence, so each person's licences decide. */
function assessWallet({ wallet, clock }: ReadinessSources): ReadinessItem[] {
  const item = { title: 'Licences', errorMessage: wallet?.syncFailure?.message };
  if (!wallet) return [{ ...item, ...reportMissing('Not on this phone', 'signIn') }];
  const { people, credentials, damagedCount, lastSync, syncFailure } = wallet;
  const fix = syncFailure?.reason === 'unauthorized' ? 'signIn' : 'synchronize';
  const damage = `${formatCount(damagedCount, 'licence')} could not be read`;
  if (damagedCount > 0) return [{ ...item, ...reportMissing(damage, fix) }];
  if (!lastSync || syncFailure?.reason === 'storageWrite') return [{ ...item, ...NOT_SAVED, fix }];
  if (people.length === 0) return [{ ...item, ...assessLicences([], null) }];

  return people.map(({ customerId, name, dob, residency }) => {
    const statuses = credentials
      .filter((held) => held.customerId === customerId && LICENCE_KINDS.includes(held.kind))
      .map((licence) => getDisplayedStatus(licence, clock));
    const exemption = findAgeExemption('fishing', residency, calculateAge(dob, clock.today));
    const title = people.length > 1 ? `Licences of ${name}` : item.title;
    return { ...item, title, ...assessLicences(statuses, exemption) };
  });
}

function assessRules(packages: PackagesData): Finding {
  const { publication, versions, hasRulesAndDocuments, failures } = packages;
  if (!publication || !hasRulesAndDocuments || failures.save) {
    return reportMissing('Not all saved on this phone');
  }
  return isBehindServer(publication.packages, versions)
    ? reportOutdated('A newer version is published')
    : { level: 'ready', detail: 'The whole state' };
}

function assessEmergencyOrders({ versions, failures }: PackagesData, now: Date): Finding {
  if (!versions || failures.save) return NOT_SAVED;
  const detail = `Checked ${formatAge(versions.serverTime, now)}`;
  return isRecentlyConfirmed(versions, now) ? { level: 'ready', detail } : reportOutdated(detail);
}

function findDownloadProblem({ state, missingBytes, isUsable }: Download): Finding | null {
  if (state !== 'finished') {
    return isUsable
      ? reportOutdated('Its update has not finished', 'resume')
      : reportMissing('Its download has not finished', 'resume');
  }
  if (!isUsable) return reportMissing('Part of it is damaged', 'repair');
  return missingBytes > 0 ? reportOutdated('A newer map is published', 'update') : null;
}

function assessDownloads({ downloads }: PackagesData): ReadinessItem[] {
  const problems = downloads.flatMap((download) => {
    const problem = findDownloadProblem(download);
    return problem ? [{ areaId: download.areaId, title: download.name, ...problem }] : [];
  });
  const hasArea = downloads.some(({ areaId }) => areaId !== OVERVIEW_ID);
  const names = downloads.filter((held) => !findDownloadProblem(held)).map(({ name }) => name);
  if (hasArea && names.length === 0) return problems;
  const detail = hasArea ? names.join(', ') : 'No region or unit is downloaded';
  return [{ title: 'Maps', level: hasArea ? 'ready' : 'missing', detail }, ...problems];
}

function assessGuide({ guide }: SpeciesState): Finding {
  if (guide?.hasAllImages) return { level: 'ready', detail: 'Saved on this phone' };
  return guide ? reportMissing('Some pictures are not on this phone') : NOT_SAVED;
}

/** What the phone needs to go without a signal, whether it has each, and how to get the rest. */
export function selectReadiness(sources: ReadinessSources, now: Date): ReadinessItem[] {
  const { packages, species } = sources;
  const errorMessage = selectRulesFailure(packages)?.message;
  return [
    ...assessWallet(sources),
    { title: 'Rules', errorMessage, ...assessRules(packages) },
    { title: 'Emergency orders', errorMessage, ...assessEmergencyOrders(packages, now) },
    ...assessDownloads(packages),
    { title: 'Species guide', errorMessage: species.failure?.message, ...assessGuide(species) },
  ];
}

export function getWorstLevel(items: ReadinessItem[]): ReadinessItem['level'] {
  const levels = items.map(({ level }) => level);
  return (['missing', 'outdated'] as const).find((level) => levels.includes(level)) ?? 'ready';
}
