import {
  applyFieldChange,
  createCredentialFormValues,
  createFormValues,
  restoreFormValues,
  type FormValues,
} from '@ptarmigan/domain/harvests/formDefaults';
import {
  listFieldNames,
  type HarvestFieldName,
  type HarvestFields,
} from '@ptarmigan/domain/harvests/harvest';
import {
  validateHarvest,
  type HarvestContext,
  type HarvestErrors,
} from '@ptarmigan/domain/harvests/validateHarvest';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { classifyFailure } from '@/services/failure';
import type { LocalHarvest } from '@/services/harvests/harvestStorage';
import { selectLatestHarvest } from '@/state/harvestSelectors';

import { useAccount } from './useAccount';
import { useApp } from './useApp';
import type { HeldCredential } from './useCredentials';
import { useHarvestContext } from './useHarvestContext';
import { useHarvestLocation, type HarvestLocationState } from './useHarvestLocation';

const CORRUPT_FIELD_MESSAGE = 'The saved value could not be read. Check this field.';

export type HarvestFormOutcome = 'saved' | 'submitted' | 'deleted';

/** With neither, the form is for a new harvest, which is not stored until it is changed. */
export interface HarvestFormSource {
  storedHarvest?: LocalHarvest;
  /** Starts a new harvest on this credential. */
  credential?: HeldCredential;
}

export interface HarvestFormState {
  fields: HarvestFields;
  context: HarvestContext;
  location: HarvestLocationState;
  /** Until Submit is pressed, a new form marks only a species that the user has chosen. */
  errors: HarvestErrors;
  /** The fields that block Submit. Empty until it is pressed. */
  invalidFields: HarvestFieldName[];
  /** Whether the summary that precedes the submission is showing. */
  isReviewing: boolean;
  /** Why the last write failed, or null. */
  storageError: string | null;
  /** Set once the final write has succeeded. */
  outcome: HarvestFormOutcome | null;
  /** Also saves the draft. */
  changeFields: (change: Partial<HarvestFields>) => void;
  saveDraft: () => void;
  /** Shows the summary, or else marks the fields that block it. */
  startReview: () => void;
  cancelReview: () => void;
  submitHarvest: () => void;
  deleteHarvest: () => void;
}

export function useHarvestForm({ storedHarvest, credential }: HarvestFormSource): HarvestFormState {
  const { harvests } = useAccount();
  const { generateUuid } = useApp().services;
  const getContext = useHarvestContext();

  function createInitialValues(): FormValues {
    if (storedHarvest)
      return restoreFormValues(storedHarvest, getContext(storedHarvest.customerId));
    if (credential)
      return createCredentialFormValues(credential, getContext(credential.customerId));
    return createFormValues(getContext(null), selectLatestHarvest(harvests.getState())?.type);
  }

  const [id] = useState(() => storedHarvest?.id ?? generateUuid());
  const [values, setValues] = useState(createInitialValues);
  const [corruptFields, setCorruptFields] = useState(storedHarvest?.corruptFields ?? []);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const [isReviewing, setIsReviewing] = useState(false);
  const [storageError, setStorageError] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<HarvestFormOutcome | null>(null);
  // A GPS fix can arrive many renders after it was requested, or after the form has closed.
  const latestValuesRef = useRef(values);
  const isClosingRef = useRef(false);

  /** Resolves to whether `write` succeeded. */
  async function trackWrite(write: Promise<void>): Promise<boolean> {
    const failure = await write.then(() => null, classifyFailure);
    setStorageError(failure?.message ?? null);
    return failure === null;
  }

  function writeDraft(): void {
    void trackWrite(harvests.getState().saveDraft(id, latestValuesRef.current.fields));
  }

  function changeFields(change: Partial<HarvestFields>): void {
    if (isClosingRef.current) return;
    const previous = latestValuesRef.current;
    const nextContext = getContext(change.customerId ?? previous.fields.customerId);
    latestValuesRef.current = applyFieldChange(previous, change, nextContext);
    setValues(latestValuesRef.current);
    setCorruptFields((names) => names.filter((name) => !(name in change)));
    writeDraft();
  }

  async function closeForm(
    nextOutcome: HarvestFormOutcome,
    writeHarvest: (id: string, fields: HarvestFields) => Promise<void>,
  ): Promise<void> {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    setIsReviewing(false);
    if (await trackWrite(writeHarvest(id, latestValuesRef.current.fields))) setOutcome(nextOutcome);
    else isClosingRef.current = false;
  }

  // A validated ticket owes a report, so its draft is listed even if the user leaves at once.
  const onMount = useEffectEvent(() => {
    if (credential?.validation) writeDraft();
  });
  useEffect(() => onMount(), []);

  const { fields, chosenFields } = values;
  const context = getContext(fields.customerId);
  const location = useHarvestLocation(fields, changeFields);
  const ruleErrors = outcome === null ? validateHarvest(fields, context) : {};
  const blockingErrors = {
    ...ruleErrors,
    ...(location.unsettledMessage !== null && { lat: location.unsettledMessage }),
  };
  const invalidFields = listFieldNames(blockingErrors);

  function getVisibleErrors(): HarvestErrors {
    if (hasTriedSubmit) return blockingErrors;
    if (storedHarvest) return ruleErrors;
    return chosenFields.includes('species') ? { species: ruleErrors.species } : {};
  }

  return {
    fields,
    context,
    location,
    errors: {
      ...Object.fromEntries(corruptFields.map((name) => [name, CORRUPT_FIELD_MESSAGE])),
      ...getVisibleErrors(),
    },
    invalidFields: hasTriedSubmit ? invalidFields : [],
    isReviewing,
    storageError,
    outcome,
    changeFields,
    saveDraft: () => void closeForm('saved', harvests.getState().saveDraft),
    startReview: () => {
      setHasTriedSubmit(invalidFields.length > 0);
      setIsReviewing(invalidFields.length === 0);
    },
    cancelReview: () => setIsReviewing(false),
    submitHarvest: () => void closeForm('submitted', harvests.getState().submitHarvest),
    deleteHarvest: () => void closeForm('deleted', harvests.getState().deleteRecord),
  };
}
