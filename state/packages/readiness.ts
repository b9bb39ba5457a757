import { isBehindServer } from '@ptarmigan/domain/downloads/outdated';
import {
  assessReadiness,
  type Readiness,
  type ReadinessInput,
  type ReadinessItem,
} from '@ptarmigan/domain/downloads/readiness';

import type { SpeciesState } from '../speciesStore';
import type { WalletState } from '../walletStore';
import type { PackagesData } from './packagesData';
import { selectRulesFailure } from './selectors';

interface ReadinessSources {
  packages: PackagesData;
  species: SpeciesState;
  /** Null when signed out. */
  wallet: WalletState | null;
}

export interface ReadinessReport extends Readiness {
  /** Why the last attempt to get each subject failed. A download has its own message. */
  errorMessages: Partial<Record<ReadinessItem['subject'], string>>;
}

function selectRulesState(packages: PackagesData): ReadinessInput['rules'] {
  const { publication, versions, hasRulesAndDocuments, failures } = packages;
  if (!publication || !hasRulesAndDocuments || failures.save) return 'missing';
  return isBehindServer(publication.packages, versions) ? 'outdated' : 'current';
}

export function selectReadiness(sources: ReadinessSources, now: Date): ReadinessReport {
  const { packages, species, wallet } = sources;
  const input: ReadinessInput = {
    wallet: wallet && {
      ...wallet,
      isSaved: wallet.lastSync !== null && wallet.syncFailure?.reason !== 'storageWrite',
    },
    rules: selectRulesState(packages),
    downloads: packages.downloads,
    ordersConfirmedAt: packages.failures.save ? null : (packages.versions?.serverTime ?? null),
    guide: species.guide,
  };
  const rulesMessage = selectRulesFailure(packages)?.message;
  const errorMessages = {
    wallet: wallet?.syncFailure?.message,
    rules: rulesMessage,
    orders: rulesMessage,
    guide: species.failure?.message,
  };
  return { ...assessReadiness(input, now), errorMessages };
}
