import type { Credential } from '../credentials/credential';
import { getCredentialStatus } from '../credentials/status';
import { getAlaskaDate } from '../dates/alaskaTime';
import { formatAge } from '../dates/formatAge';
import { STATEWIDE_PACKAGE_ID } from '../packages/packageFile';
import { formatCount } from '../text/formatCount';
import type { PackageDamage } from './installedPackage';
import { isConfirmationExpired } from './outdated';

export interface WalletReadiness {
  credentials: Pick<Credential, 'validFrom' | 'validTo' | 'status'>[];
  damagedCount: number;
  /** False if the wallet was never stored, or its last change could not be. */
  isSaved: boolean;
}

export interface PackageReadiness {
  id: string;
  name: string;
  isDownloaded: boolean;
  isBehind: boolean;
  /** True until its files have been read back. */
  isChecking: boolean;
  fault: PackageDamage | 'unreadable' | null;
  download: 'active' | 'stopped' | null;
}

/** What was read back from storage. */
export interface ReadinessInput {
  /** Null when signed out. */
  wallet: WalletReadiness | null;
  /** Includes the statewide package, whether or not the phone holds it. */
  packages: PackageReadiness[];
  /** Null unless the latest emergency orders are stored. */
  ordersConfirmedAt: string | null;
}

export type ReadinessFix = { label: string } & (
  | { action: 'signIn' | 'syncWallet' | 'openWallet' | 'checkAgain' }
  | { action: 'download'; packageId: string }
);

export interface ReadinessItem {
  level: 'ready' | 'outdated' | 'missing' | 'checking';
  title: string;
  detail: string;
  fix?: ReadinessFix;
}

export interface Readiness {
  /** The first of `LEVEL_PRECEDENCE` that an item has, or else "ready". */
  level: ReadinessItem['level'];
  items: ReadinessItem[];
}

type Finding = Omit<ReadinessItem, 'title'>;

const LEVEL_PRECEDENCE = ['checking', 'missing', 'outdated'] as const;

const CHECK_AGAIN: ReadinessFix = { label: 'Retry', action: 'checkAgain' };

const DAMAGE_DETAILS: Record<PackageDamage, string> = {
  rules: 'Its regulations are damaged',
  tiles: 'Part of its map is damaged',
};

function reportMissing(detail: string, fix?: ReadinessFix): Finding {
  return { level: 'missing', detail, fix };
}

function assessWallet(wallet: WalletReadiness | null, now: Date): Finding {
  if (!wallet) return reportMissing('Not on this phone', { label: 'Sign in', action: 'signIn' });
  if (wallet.damagedCount > 0) {
    const detail = `${formatCount(wallet.damagedCount, 'licence')} could not be read`;
    return reportMissing(detail, { label: 'Restore', action: 'syncWallet' });
  }
  if (!wallet.isSaved) {
    return reportMissing('Not saved on this phone', { label: 'Save', action: 'syncWallet' });
  }
  const today = getAlaskaDate(now);
  const statuses = wallet.credentials.map((credential) => getCredentialStatus(credential, today));
  const validCount = statuses.filter((status) => status === 'active').length;
  const futureCount = statuses.filter((status) => status === 'notYetValid').length;
  if (validCount > 0) return { level: 'ready', detail: `${validCount} saved and valid today` };
  if (futureCount > 0) return { level: 'ready', detail: `${futureCount} saved, not valid yet` };
  return reportMissing('None is valid', { label: 'View', action: 'openWallet' });
}

/** Null if the package is whole and current, is downloading, or is a region that was not requested. */
function findPackageProblem(packageReadiness: PackageReadiness): Finding | null {
  const { id, isDownloaded, isBehind, fault, download } = packageReadiness;
  const createFix = (label: string): ReadinessFix | undefined =>
    download === 'active' ? undefined : { label, action: 'download', packageId: id };

  if (fault === 'unreadable') return reportMissing('Its files could not be read', CHECK_AGAIN);
  if (fault) return reportMissing(DAMAGE_DETAILS[fault], createFix('Repair'));
  if (isDownloaded) {
    const detail = 'A newer version is published';
    return isBehind ? { level: 'outdated', detail, fix: createFix('Update') } : null;
  }
  if (download === 'active') return null;
  if (download) return reportMissing('Its download has not finished', createFix('Resume'));
  return id === STATEWIDE_PACKAGE_ID ? reportMissing('Not downloaded', createFix('Get')) : null;
}

function joinNames(packages: PackageReadiness[]): string {
  return packages.map(({ name }) => name).join(', ');
}

/** One line for the packages that have no problem of their own. Null if there are none. */
function summarizePackages(packages: PackageReadiness[]): Finding | null {
  if (packages.some(({ isChecking }) => isChecking)) {
    return { level: 'checking', detail: 'Reading every file' };
  }
  const hasRegion = packages.some(
    ({ id, isDownloaded, fault, download }) =>
      id !== STATEWIDE_PACKAGE_ID && (isDownloaded || fault !== null || download !== null),
  );
  if (!hasRegion) return reportMissing('No region is downloaded. Choose yours below.');

  const remaining = packages.filter((candidate) => !findPackageProblem(candidate));
  const downloading = remaining.filter(({ isDownloaded, download }) => !isDownloaded && download);
  if (downloading.length > 0) return reportMissing(`Still downloading ${joinNames(downloading)}`);
  const downloaded = remaining.filter(({ isDownloaded }) => isDownloaded);
  return downloaded.length > 0 ? { level: 'ready', detail: joinNames(downloaded) } : null;
}

function assessPackages(packages: PackageReadiness[]): ReadinessItem[] {
  const summary = summarizePackages(packages);
  const problems = packages.flatMap((packageReadiness) => {
    const problem = findPackageProblem(packageReadiness);
    return problem ? [{ title: packageReadiness.name, ...problem }] : [];
  });
  return summary ? [{ title: 'Rules and maps', ...summary }, ...problems] : problems;
}

function assessOrders(confirmedAt: string | null, now: Date): Finding {
  if (confirmedAt === null) return reportMissing('Not saved on this phone', CHECK_AGAIN);
  const detail = `Checked ${formatAge(confirmedAt, now)}`;
  return isConfirmationExpired(confirmedAt, now)
    ? { level: 'outdated', detail, fix: { label: 'Check', action: 'checkAgain' } }
    : { level: 'ready', detail };
}

/** Whether the phone can go without a signal and, if not, what is missing and how to get it. */
export function assessReadiness(input: ReadinessInput, now: Date): Readiness {
  const items = [
    { title: 'Licences', ...assessWallet(input.wallet, now) },
    ...assessPackages(input.packages),
    { title: 'Emergency orders', ...assessOrders(input.ordersConfirmedAt, now) },
  ];
  const levels = new Set(items.map(({ level }) => level));
  return { level: LEVEL_PRECEDENCE.find((level) => levels.has(level)) ?? 'ready', items };
}
