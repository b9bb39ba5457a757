import { getLimitScope } from '@ptarmigan/domain/store/describeProduct';
import type { Product } from '@ptarmigan/domain/store/product';
import { formatTerm } from '@ptarmigan/domain/store/term';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';

import { ResidencyField } from '@/components/account/ResidencyField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField, type Option } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import type { EligibilityPreview } from '@/hooks/useEligibilityPreview';

import { RefusalNotice } from './RefusalNotice';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useDetailsForm } from './useDetailsForm';

interface DetailsFormProps {
  product: Product;
  preview: EligibilityPreview;
}

interface FieldsProps {
  product: Product;
  control: ReturnType<typeof useDetailsForm>['control'];
}

const MAX_QUANTITY = 10;

// AS 16.05.330(d) requires the second half of this statement.
const DECLARATION_TEXT =
  'By signing, I declare that these details are true, and that my right to hunt, fish or trap ' +
  'is not suspended or revoked in any state.';

function listQuantityOptions(limit: number): Option<string>[] {
  return Array.from({ length: Math.min(limit, MAX_QUANTITY) }, (_element, index) => {
    const quantity = String(index + 1);
    return { value: quantity, label: quantity };
  });
}

function ItemFields({ product, control }: FieldsProps): ReactNode {
  const { term, limit } = product;
  const today = useToday();
  if (term.type === 'days') {
    return (
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Start date"
            hint={`Valid ${formatTerm(term, today, field.value)}, Alaska time.`}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    );
  }
  if (limit === null || limit === 1) return null;
  return (
    <Controller
      control={control}
      name="quantity"
      render={({ field }) => (
        <ChoiceField
          label="How many"
          hint={`Up to ${limit} ${getLimitScope(product)}.`}
          options={listQuantityOptions(limit)}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}

function BuyerFields({ product, control }: FieldsProps): ReactNode {
  return (
    <>
      <ResidencyField control={control} name="residency" />
      {Boolean(product.requiresResidencyYears) && (
        <FormTextField
          control={control}
          name="residencyYears"
          label="Years of residency"
          hint="Full years that you have lived in Alaska without a break."
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={3}
        />
      )}
      {product.permanentType !== null && (
        <FormTextField
          control={control}
          name="permanentId"
          label="Permanent ID number"
          hint="As printed on the card that the agency gave you."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}

export function DetailsForm({ product, preview }: DetailsFormProps): ReactNode {
  const { control, submitForm, isSubmitting, errorMessage, refusal, skipsCheckout } =
    useDetailsForm(product, preview.getDefaultStartDate(product));
  const { errors, isSubmitted } = useFormState({ control });
  const startDate = useWatch({ control, name: 'startDate' });
  // The server's answer replaces the prediction, which would otherwise refuse the item just added.
  const predictedRefusal =
    isSubmitting || isSubmitted ? null : preview.predictRefusal(product, startDate);
  // On a small screen, the marked field can be out of view from the button.
  const fieldsMessage = Object.keys(errors).length > 0 ? 'Check the marked fields above.' : null;

  return (
    <>
      {predictedRefusal && <RefusalNotice kind="warning" refusal={predictedRefusal} />}
      <Card variant="soft">
        <ItemFields product={product} control={control} />
        <BuyerFields product={product} control={control} />
        <FormTextField
          control={control}
          name="signature"
          label="Signature"
          placeholder="Type your full name"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <Text variant="caption" color="supporting">
          {DECLARATION_TEXT}
        </Text>
      </Card>
      {refusal && <RefusalNotice kind="error" refusal={refusal} />}
      <RequestErrorBanner message={errorMessage ?? fieldsMessage} />
      <Button
        label={skipsCheckout ? 'Get it free' : 'Add to cart'}
        variant="prominent"
        busy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
