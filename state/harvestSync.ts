import { isAccepted, type Harvest } from '@ptarmigan/domain/harvests/harvest';
import { canResendRejected } from '@ptarmigan/domain/harvests/transitions';
import type { Validation } from '@ptarmigan/domain/harvests/validation';

import { postHarvest, postValidation } from '@/services/harvests/harvestApi';
import { createHistoryCache } from '@/services/harvests/harvestHistory';
import { listPendingRecords, sendRecords } from '@/services/harvests/harvestQueue';
import { NO_LOCAL_HARVESTS, type LocalHarvests } from '@/services/harvests/harvestStorage';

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
        !current || isAccepted(current) ? markPending(harvest) : undefined,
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
    const { removedIds } = await historyCache.updateHistory();

    for (const { id, customerId } of [...acceptedHarvests, ...acceptedValidations]) {
      if (removedIds.has(customerId)) await records.deleteRecord(id);
    }
    const localIds = new Set(getState().localHarvests.map(({ id }) => id));
    const listedHarvests = getState().history?.harvests.filter(({ id }) => localIds.has(id)) ?? [];
    const listedIds = new Set(listedHarvests.map(({ id }) => id));
    await requeueHarvests(
      acceptedHarvests.filter(({ id }) => localIds.has(id) && !listedIds.has(id)),
    );
    await removeHarvestsInHistory(listedHarvests);
  }

  // After a failure, the next run resumes from the stored cursor.
  const updateHistory = scheduler.addTask(async () => {
    setState({ isUpdatingHistory: true });
    await reconcileWithHistory().finally(() => setState({ isUpdatingHistory: false }));
    return 'succeeded';
  }, signal);

  /** `localHarvests` and `validations` are as they were before the wallet was fetched. */
  async function reconcileWithWallet({ localHarvests, validations }: LocalHarvests): Promise<void> {
    const walletState = wallet.getState();
    const listedIds = walletState.credentials.flatMap((credential) =>
      credential.validations.map(({ id }) => id),
    );
    // The wallet lacks an accepted validation that was voided or lost. Sending it again tells which.
    const missingValidations = validations.filter((validation) =>
      isAccepted(validation)
        ? !listedIds.includes(validation.id)
        : canResendRejected(validation, walletState),
    );
    for (const { id } of missingValidations) {
      await records.updateValidation(id, (current) => current && markPending(current));
    }
    const rejectedHarvests = localHarvests.filter((harvest) =>
      canResendRejected(harvest, walletState),
    );
    for (const { id } of rejectedHarvests) {
      await records.updateHarvest(id, (current) =>
        current?.state === 'rejected' ? markPending(current) : undefined,
      );
    }
    if (missingValidations.length + rejectedHarvests.length > 0) await sendPendingRecords();
  }

  let recordsBeforeSync = NO_LOCAL_HARVESTS;
  wallet.subscribe(({ isSyncing, syncFailure }, previous) => {
    if (isSyncing === previous.isSyncing) return;
    if (isSyncing) recordsBeforeSync = getState();
    // If a write fails, the next synchronization finds the same records.
    else if (syncFailure === null) reconcileWithWallet(recordsBeforeSync).catch(() => {});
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
