import type { HarvestCredential } from '@ptarmigan/domain/harvests/credentialUse';
import { listSelectableCredentials } from '@ptarmigan/domain/harvests/formDefaults';
import { SEX_LABELS } from '@ptarmigan/domain/harvests/formatHarvest';
import { HARVEST_TYPES, isSingleUse, SEXES } from '@ptarmigan/domain/harvests/harvest';
import { HARVEST_TYPE_DEFINITIONS } from '@ptarmigan/domain/harvests/harvestTypes';
import { findCredential, getRequirements } from '@ptarmigan/domain/harvests/validateHarvest';
import { getSpeciesName } from '@ptarmigan/domain/species/speciesTable';
import { compareText } from '@ptarmigan/domain/text/compareText';
import { useState, type ReactNode } from 'react';

import { PersonField } from '@/components/account/PersonField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import type { FieldProps } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { TextField } from '@/components/ui/TextField';
import type { HarvestFormState } from '@/hooks/useHarvestForm';

import { CredentialNotices } from './CredentialNotices';
import { FIELD_LABELS } from './harvestAppearance';
import { LocationField } from './LocationField';

const MAX_COUNT_DIGITS = 6;
const OPTIONAL_PERMIT_HINT =
  'Choose your registration permit. A drawing permit must also be reported to the agency.';
const OPTIONAL_TAG_HINT = 'Some units waive this tag. Submit without one only if yours does.';

const TYPE_OPTIONS = HARVEST_TYPES.map((type) => ({
  value: type,
  label: HARVEST_TYPE_DEFINITIONS[type].label,
}));
const SEX_OPTIONS = SEXES.map((sex) => ({ value: sex, label: SEX_LABELS[sex] }));

/** A picker must show the stored value even if it would no longer offer it. */
function includeSelection<Item>(items: Iterable<Item>, selection: Item | undefined): Item[] {
  return [...new Set(selection ? [...items, selection] : items)];
}

interface CredentialFieldProps extends FieldProps {
  credentials: HarvestCredential[];
  selection: HarvestCredential | undefined;
  onChange: (id: string | null) => void;
}

function CredentialField({
  credentials,
  selection,
  hint,
  ...props
}: CredentialFieldProps): ReactNode {
  const listedCredentials = includeSelection(credentials, selection);
  const options = listedCredentials.map(({ id, type, number }) => {
    const isAmbiguous = listedCredentials.some((other) => other.id !== id && other.type === type);
    return { value: id, label: isAmbiguous ? `${type} ${number}` : type };
  });
  const numberText = selection && `Number ${selection.number}`;
  const isConsumed = selection !== undefined && isSingleUse(selection) && !selection.isSpent;
  return (
    <PickerField
      placeholder={options.length > 0 ? 'None' : 'None available in your wallet'}
      hint={isConsumed ? `${numberText} · Submitting uses it up` : (hint ?? numberText)}
      options={options}
      value={selection?.id ?? null}
      {...props}
    />
  );
}

interface CountFieldProps extends FieldProps {
  initialCount: number | null;
  onChange: (count: number | null) => void;
}

// Keeps the typed text, so that "1.5" is marked as invalid instead of being rewritten.
function CountField({ initialCount, onChange, ...fieldProps }: CountFieldProps): ReactNode {
  const [text, setText] = useState(initialCount?.toString() ?? '');

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(/^\s*\d+\s*$/.test(nextText) ? Number(nextText) : null);
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      // iOS's number pad has no return key. This adds a Done button above it.
      enterKeyHint="done"
      maxLength={MAX_COUNT_DIGITS}
      selectTextOnFocus
      value={text}
      onChangeText={changeText}
    />
  );
}

export function HarvestFormFields({ form }: { form: HarvestFormState }): ReactNode {
  const { fields, context, errors, changeFields } = form;
  const { speciesCodes, methods } = HARVEST_TYPE_DEFINITIONS[fields.type];
  const credentials = listSelectableCredentials(fields, context);
  const lockingTags = credentials.filter(
    (credential) =>
      credential.kind === 'lockingTag' && credential.speciesCodes.includes(fields.species),
  );
  const requirements = getRequirements(fields, context);
  const hasLockingTagField = fields.lockingTagId !== null || requirements.lockingTag !== 'none';
  // A validation has settled the hunter and the type, which the notice above the form states.
  const isValidated = Boolean(findCredential(context, fields.credentialId)?.validation);
  const speciesOptions = includeSelection(speciesCodes, fields.species)
    .map((code) => ({ value: code, label: getSpeciesName(code) }))
    .sort((left, right) => compareText(left.label, right.label));
  const methodOptions = includeSelection(methods, fields.method).map((method) => ({
    value: method,
    label: method,
  }));

  return (
    <Column gap="lg">
      {!isValidated && (
        <>
          <PersonField
            label={FIELD_LABELS.customerId}
            value={fields.customerId}
            error={errors.customerId}
            onChange={(customerId) => changeFields({ customerId })}
          />
          <ChoiceField
            label={FIELD_LABELS.type}
            options={TYPE_OPTIONS}
            value={fields.type}
            error={errors.type}
            onChange={(type) => changeFields({ type })}
          />
        </>
      )}
      <CredentialField
        label={FIELD_LABELS.credentialId}
        hint={requirements.ticketOrPermit === 'optional' ? OPTIONAL_PERMIT_HINT : undefined}
        credentials={credentials}
        selection={findCredential(context, fields.credentialId)}
        error={errors.credentialId}
        onChange={(credentialId) => changeFields({ credentialId })}
      />
      <PickerField
        label={FIELD_LABELS.species}
        placeholder="Not chosen"
        options={speciesOptions}
        value={fields.species}
        error={errors.species}
        onChange={(species) => changeFields({ species: species ?? '' })}
      />
      <CredentialNotices form={form} />
      {hasLockingTagField && (
        <CredentialField
          label={FIELD_LABELS.lockingTagId}
          hint={requirements.lockingTag === 'optional' ? OPTIONAL_TAG_HINT : undefined}
          credentials={lockingTags}
          selection={findCredential(context, fields.lockingTagId)}
          error={errors.lockingTagId}
          onChange={(lockingTagId) => changeFields({ lockingTagId })}
        />
      )}
      <DateField
        label={FIELD_LABELS.date}
        value={fields.date}
        error={errors.date}
        onChange={(date) => changeFields({ date })}
      />
      {fields.type !== 'hunt' && (
        <TextField
          label={FIELD_LABELS.water}
          placeholder="River, lake or bay"
          autoCapitalize="words"
          value={fields.water}
          error={errors.water}
          onChangeText={(water) => changeFields({ water })}
        />
      )}
      <LocationField
        location={fields}
        error={errors.lat ?? errors.lon ?? errors.areaId}
        state={form.location}
      />
      <CountField
        label={FIELD_LABELS.count}
        initialCount={fields.count}
        error={errors.count}
        onChange={(count) => changeFields({ count })}
      />
      <PickerField
        label={FIELD_LABELS.sex}
        placeholder="Not recorded"
        options={SEX_OPTIONS}
        value={fields.sex}
        error={errors.sex}
        onChange={(sex) => changeFields({ sex })}
      />
      <PickerField
        label={FIELD_LABELS.method}
        placeholder="Not recorded"
        options={methodOptions}
        value={fields.method}
        error={errors.method}
        onChange={(method) => changeFields({ method: method ?? '' })}
      />
      <TextField
        label={FIELD_LABELS.notes}
        placeholder="Optional"
        multiline
        value={fields.notes}
        error={errors.notes}
        onChangeText={(notes) => changeFields({ notes })}
      />
    </Column>
  );
}
