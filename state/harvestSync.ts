import {
  isAccepted,
  isRejectedAsNotCarried,
  type Harvest,
} from '@ptarmigan/domain/harvests/harvest';
import type { Validation } from '@ptarmigan/domain/harvests/validation';

import { postHarvest, postValidation } from '@/services/harvests/harvestApi';
import { createHistoryCache } from '@/services/harvests/harvestHistory';
import { listPendingRecords, sendRecords } from '@/services/harvests/harvestQueue';

import type { HarvestRecords } from './harvestRecords';
import type { HarvestsStore } from './harvestsStore';
import type { AccountStoreDependencies } from './lifecycle';
import type { WalletStore } from './walletStore';

/** Only `deleteHistory` can reject. */
interface HarvestSync {
  sendPendingRecords: () => Promise<void>;
  updateHistory: () => Promise<void>;
  loadHistory: () => Promise<void>;
  deleteHistory: () => Promise<void>;
}

function markPending<Item extends Harvest | Validation>(record: Item): Item {
  return { ...record, state: 'pending', error: null, errorCode: undefined };
}

/** Sends the queue, fetches the history, and queues again whatever the server turns out to lack. */
export function createHarvestSync(
  { accountId, storedUser, api, scheduler, services, signal }: AccountStoreDependencies,
  { getState, setState }: HarvestsStore,
  records: HarvestRecords,
  wallet: WalletStore,
): HarvestSync {
  const historyCache = createHistoryCache({
    files: services.files,
    api,
    accountId,
    storedUser,
    onChange: (history) => setState({ history }),
    onHarvestsLost: requeueHarvests,
  });

  async function sendHarvest(pendingHarvest: Harvest): Promise<Harvest> {
    const harvest = await postHarvest(api, pendingHarvest);
    await records.updateHarvest(harvest.id, () => harvest);
    return harvest;
  }

  async function sendValidation(pendingValidation: Validation): Promise<Validation> {
    const validation = await postValidation(api, pendingValidation);
    if (validation.disposition === 'voided') await records.deleteRecord(validation.id);
    else await records.updateValidation(validation.id, () => validation);
    return validation;
  }

  async function sendRecord(record: Harvest | Validation): Promise<void> {
    const { state } = await ('validatedAt' in record
      ? sendValidation(record)
      : sendHarvest(record));
    // The phone passed this record, so a rejection suggests that the wallet is outdated.
    if (state === 'rejected') void wallet.getState().syncWithServer();
  }

  const sendPendingRecords = scheduler.addTask(async () => {
    if (getState().loadStatus === 'failed') await records.loadRecords();
    const pendingRecords = listPendingRecords(getState());
    if (pendingRecords.length === 0) return 'skipped';
    setState({ isSending: true, sendFailure: null });
    const sendFailure = await sendRecords(pendingRecords, sendRecord);
    setState({ isSending: false, sendFailure });
    if (!sendFailure) void updateHistory();
    return sendFailure ?? 'succeeded';
  }, signal);

  async function requeueHarvests(lostHarvests: Harvest[]): Promise<void> {
    for (const harvest of lostHarvests) {
      await records.updateHarvest(harvest.id, (current) =>
        !current || isAccepted(current) || isRejectedAsNotCarried(current)
          ? markPending(harvest)
          : undefined,
      );
    }
    if (lostHarvests.length > 0) void sendPendingRecords();
  }

  // A local record stays until the stored wallet shows its ticket as used.
  async function removeHarvestsInHistory(harvests: Harvest[]): Promise<void> {
    if (harvests.length === 0) return;
    // The history can be the first to tell of an acceptance whose response was lost.
    for (const harvest of harvests) await records.updateHarvest(harvest.id, () => harvest);
    await wallet.getState().syncWithServer();
    if (wallet.getState().syncFailure !== null) return;
    for (const { id } of harvests) await records.deleteRecord(id);
  }

  async function reconcileWithHistory(): Promise<void> {
    // Only what was accepted before the history is fetched has to be in it.
    const acceptedHarvests = getState().localHarvests.filter(isAccepted);
    const acceptedValidations = getState().validations.filter(isAccepted);
    if (acceptedHarvests.length > 0) await historyCache.loadHistory();
    const { checksums, removedIds } = await historyCache.updateHistory();

    for (const { id, customerId } of [...acceptedHarvests, ...acceptedValidations]) {
      if (removedIds.has(customerId)) await records.deleteRecord(id);
    }
    const localIds = new Set(getState().localHarvests.map(({ id }) => id));
    const listedHarvests = getState().history?.harvests.filter(({ id }) => localIds.has(id)) ?? [];
    const listedIds = new Set(listedHarvests.map(({ id }) => id));
    const unblockedHarvests = getState().localHarvests.filter(
      (harvest) => isRejectedAsNotCarried(harvest) && checksums.has(harvest.customerId ?? ''),
    );
    await requeueHarvests(
      [...acceptedHarvests, ...unblockedHarvests].filter(
        ({ id }) => localIds.has(id) && !listedIds.has(id),
      ),
    );
    await removeHarvestsInHistory(listedHarvests);
  }

  // After a failure, the next run resumes from the stored cursor.
  const updateHistory = scheduler.addTask(async () => {
    setState({ isUpdatingHistory: true });
    await reconcileWithHistory().finally(() => setState({ isUpdatingHistory: false }));
    return 'succeeded';
  }, signal);

  /**
   * The wallet lacks an accepted validation that was voided or lost, and sending it again tells
   * which. One whose customer was not carried is sent again once its credential is back.
   */
  async function requeueValidations(localValidations: Validation[]): Promise<void> {
    const { credentials } = wallet.getState();
    const listedIds = credentials.flatMap(({ validations }) => validations.map(({ id }) => id));
    const missingValidations = localValidations.filter((validation) =>
      isAccepted(validation)
        ? !listedIds.includes(validation.id)
        : isRejectedAsNotCarried(validation) &&
          credentials.some(({ id }) => id === validation.credentialId),
    );
    for (const { id } of missingValidations) {
      await records.updateValidation(id, (current) => current && markPending(current));
    }
    if (missingValidations.length > 0) await sendPendingRecords();
  }

  let validationsBeforeSync: Validation[] = [];
  wallet.subscribe(({ isSyncing, syncFailure }, previous) => {
    if (isSyncing === previous.isSyncing) return;
    if (isSyncing) validationsBeforeSync = getState().validations;
    // If the write fails, the next synchronization finds the same validations missing.
    else if (syncFailure === null) requeueValidations(validationsBeforeSync).catch(() => {});
  });

  return {
    sendPendingRecords,
    updateHistory,
    loadHistory: async () => {
      await historyCache.loadHistory();
      if (!getState().history?.isComplete) await updateHistory();
    },
    deleteHistory: historyCache.deleteHistory,
  };
}
