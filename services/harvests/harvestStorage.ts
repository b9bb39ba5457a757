import {
  harvestSchema,
  type Harvest,
  type HarvestFieldName,
} from '@ptarmigan/domain/harvests/harvest';
import { recoverFields } from '@ptarmigan/domain/harvests/recoverFields';
import { validationSchema, type Validation } from '@ptarmigan/domain/harvests/validation';

import type { Services } from '../services';
import { getAccountKey } from '../storage/accountKeys';
import { createMirroredRecords } from './mirroredRecords';

export interface LocalHarvest extends Harvest {
  /** Present on a draft that was recovered from a corrupt record. Never stored. */
  corruptFields?: HarvestFieldName[];
}

export interface LocalHarvests {
  /** The unsent harvests, and submitted ones that have not moved to the history yet. */
  localHarvests: LocalHarvest[];
  /** Made on this phone. An accepted one stays, so that it can be sent again if the server loses it. */
  validations: Validation[];
  /** The records of which nothing could be recovered. */
  unreadableIds: string[];
}

export const NO_LOCAL_HARVESTS: LocalHarvests = {
  localHarvests: [],
  validations: [],
  unreadableIds: [],
};

/** Every function rejects with a StorageError if storage fails. */
interface HarvestStorage {
  readHarvests: () => Promise<LocalHarvests>;
  writeHarvest: (harvest: Harvest) => Promise<void>;
  writeValidation: (validation: Validation) => Promise<void>;
  /** Deletes a harvest, a validation or an unreadable record. */
  deleteRecord: (id: string) => Promise<void>;
}

export function createHarvestStorage(services: Services, accountId: string): HarvestStorage {
  const harvests = createMirroredRecords<Harvest>(services, {
    keyPrefix: getAccountKey(accountId, 'harvest/'),
    mirrorDirectory: `harvests/${accountId}/mirror`,
    format: { version: 1, schema: harvestSchema },
  });
  const validations = createMirroredRecords<Validation>(services, {
    keyPrefix: getAccountKey(accountId, 'validation/'),
    mirrorDirectory: `harvests/${accountId}/validations`,
    format: { version: 1, schema: validationSchema },
  });

  // A recovered record is never sent without review, so it is a draft whatever state it had.
  function recoverDraft(id: string, corruptCopies: unknown[]): LocalHarvest | null {
    const recovered = corruptCopies.map(recoverFields).find((copy) => copy !== null);
    if (!recovered) return null;
    return {
      ...recovered.fields,
      corruptFields: recovered.corruptFields,
      id,
      userId: accountId,
      state: 'draft',
      disposition: 'accepted',
      serverId: null,
      error: null,
      updatedAt: new Date(0).toISOString(),
    };
  }

  return {
    readHarvests: async () => {
      const [harvestRecords, validationRecords] = await Promise.all([
        harvests.readRecords(),
        validations.readRecords(),
      ]);
      const recoveredRecords = harvestRecords.map(({ id, value, corruptCopies }) => ({
        id,
        value: value ? { ...value, userId: accountId } : recoverDraft(id, corruptCopies),
      }));
      return {
        localHarvests: recoveredRecords.flatMap(({ value }) => value ?? []),
        validations: validationRecords.flatMap(({ value }) => value ?? []),
        unreadableIds: [...recoveredRecords, ...validationRecords]
          .filter(({ value }) => value === null)
          .map(({ id }) => id),
      };
    },
    // A draft is saved on every keystroke, and a slow file write must not delay the next save.
    writeHarvest: (harvest) =>
      harvests.writeRecord(harvest, { waitsForMirror: harvest.state !== 'draft' }),
    writeValidation: validations.writeRecord,
    deleteRecord: async (id) => {
      await harvests.deleteRecord(id);
      await validations.deleteRecord(id);
    },
  };
}
