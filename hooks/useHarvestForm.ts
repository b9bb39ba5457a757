import {
  applyFieldChange,
  createFormValues,
  restoreFormValues,
} from '@ptarmigan/domain/harvests/formDefaults';
import {
  HARVEST_FIELD_NAMES,
  type HarvestFieldName,
  type HarvestFields,
} from '@ptarmigan/domain/harvests/harvest';
import {
  validateHarvest,
  type HarvestContext,
  type HarvestErrors,
} from '@ptarmigan/domain/harvests/validateHarvest';
import { useRef, useState } from 'react';

import { getErrorMessage } from '@/services/errorMessage';
import type { LocalHarvest } from '@/services/harvests/harvestStorage';
import { selectLatestHarvest } from '@/state/harvestSelectors';

import { useAccount } from './useAccount';
import { useApp } from './useApp';
import { useHarvestContext } from './useHarvestContext';

const CORRUPT_FIELD_MESSAGE = 'The saved value could not be read. Check this field.';

export type HarvestFormOutcome = 'saved' | 'submitted' | 'deleted';

export interface HarvestFormState {
  fields: HarvestFields;
  context: HarvestContext;
  /** Empty on a new form until Submit is pressed. */
  errors: HarvestErrors;
  /** The fields that block Submit. Empty until it is pressed. */
  invalidFields: HarvestFieldName[];
  /** Why the last write failed, or null. */
  storageError: string | null;
  /** Set once the final write has succeeded. */
  outcome: HarvestFormOutcome | null;
  /** Also saves the draft. */
  changeFields: (change: Partial<HarvestFields>) => void;
  saveDraft: () => void;
  submitHarvest: () => void;
  deleteHarvest: () => void;
}

/** The form for `storedHarvest`, or for a new harvest, which is not stored until it is changed. */
export function useHarvestForm(storedHarvest?: LocalHarvest): HarvestFormState {
  const { harvests } = useAccount();
  const { generateUuid } = useApp().services;
  const [id] = useState(() => storedHarvest?.id ?? generateUuid());
  const context = useHarvestContext(id);
  const [values, setValues] = useState(() =>
    storedHarvest
      ? restoreFormValues(storedHarvest)
      : createFormValues(context, selectLatestHarvest(harvests.getState())?.type),
  );
  const { fields } = values;
  const [corruptFields, setCorruptFields] = useState(storedHarvest?.corruptFields ?? []);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [storageError, setStorageError] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<HarvestFormOutcome | null>(null);
  // A GPS fix can arrive many renders after it was requested, or after the form has closed.
  const latestValuesRef = useRef(values);
  const isClosingRef = useRef(false);

  const validationErrors = validateHarvest(fields, context);
  const invalidFields = HARVEST_FIELD_NAMES.filter((name) => name in validationErrors);

  /** Resolves to whether `write` succeeded. */
  async function trackWrite(write: Promise<void>): Promise<boolean> {
    const errorMessage = await write.then(() => null, getErrorMessage);
    setStorageError(errorMessage);
    return errorMessage === null;
  }

  function changeFields(change: Partial<HarvestFields>): void {
    if (isClosingRef.current) return;
    latestValuesRef.current = applyFieldChange(latestValuesRef.current, change, context);
    setValues(latestValuesRef.current);
    setCorruptFields((names) => names.filter((name) => !(name in change)));
    void trackWrite(harvests.getState().saveDraft(id, latestValuesRef.current.fields));
  }

  async function closeForm(
    nextOutcome: HarvestFormOutcome,
    writeHarvest: (id: string, fields: HarvestFields) => Promise<void>,
  ): Promise<void> {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    if (await trackWrite(writeHarvest(id, latestValuesRef.current.fields))) setOutcome(nextOutcome);
    else isClosingRef.current = false;
  }

  return {
    fields,
    context,
    errors: {
      ...Object.fromEntries(corruptFields.map((name) => [name, CORRUPT_FIELD_MESSAGE])),
      ...((storedHarvest || hasTriedSubmit) && validationErrors),
    },
    invalidFields: hasTriedSubmit && outcome === null ? invalidFields : [],
    storageError,
    outcome,
    changeFields,
    saveDraft: () => void closeForm('saved', harvests.getState().saveDraft),
    submitHarvest: () => {
      if (invalidFields.length > 0) setHasTriedSubmit(true);
      else void closeForm('submitted', harvests.getState().submitHarvest);
    },
    deleteHarvest: () => void closeForm('deleted', harvests.getState().deleteHarvest),
  };
}
