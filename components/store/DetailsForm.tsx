import { getYear } from '@ptarmigan/domain/dates/calendarDate';
import { listReplacedItems } from '@ptarmigan/domain/store/cart';
import { getSignerName } from '@ptarmigan/domain/store/checkDeclaration';
import { getLimitScope } from '@ptarmigan/domain/store/describeProduct';
import type { CartItem } from '@ptarmigan/domain/store/order';
import type { Product } from '@ptarmigan/domain/store/product';
import { findAdvice } from '@ptarmigan/domain/store/suggestions';
import { formatPeriod, getAdvanceStartDate, getValidityPeriod } from '@ptarmigan/domain/store/term';
import type { ReactNode } from 'react';
import { Controller, useController, useFormState } from 'react-hook-form';

import { AgencyContact } from '@/components/account/AgencyContact';
import { ResidencyField } from '@/components/account/ResidencyField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField, type Option } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import type { BuyerCart } from '@/hooks/useBuyerCart';
import { useToday } from '@/hooks/useClock';
import { usePeople } from '@/hooks/usePeople';

import { RefusalNotice } from './RefusalNotice';
import { RequestErrorBanner } from './RequestErrorBanner';
import { useDetailsForm } from './useDetailsForm';

type Form = ReturnType<typeof useDetailsForm>;

interface FieldsProps {
  item: CartItem;
  control: Form['control'];
}

const MAX_QUANTITY = 10;

function listQuantityOptions(limit: number): Option<string>[] {
  return Array.from({ length: Math.min(limit, MAX_QUANTITY) }, (_element, index) => {
    const quantity = String(index + 1);
    return { value: quantity, label: quantity };
  });
}

function StartField({ item: { term, startDate }, control }: FieldsProps): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'startDate' });
  const fieldProps = {
    hint: `Valid ${formatPeriod(getValidityPeriod(term, today, startDate))}, Alaska time.`,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
  if (term.type === 'days')
    return <DateField label="Start date" value={field.value} {...fieldProps} />;

  const advanceDate = getAdvanceStartDate(today);
  if (term.type !== 'calendarYear' || advanceDate === null) return null;
  const options = [today, advanceDate].map((value) => ({ value, label: String(getYear(value)) }));
  return <ChoiceField label="Year" options={options} value={startDate ?? today} {...fieldProps} />;
}

function QuantityField({ item, control }: FieldsProps): ReactNode {
  const { limit } = item;
  if (limit === null || limit === 1 || item.term.type === 'days') return null;
  return (
    <Controller
      control={control}
      name="quantity"
      render={({ field }) => (
        <ChoiceField
          label="How many"
          hint={`Up to ${limit} ${getLimitScope(item)}.`}
          options={listQuantityOptions(limit)}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}

function BuyerFields({ item, control }: FieldsProps): ReactNode {
  return (
    <>
      <ResidencyField control={control} name="residency" />
      {Boolean(item.requiresResidencyYears) && (
        <FormTextField
          control={control}
          name="residencyYears"
          label="Years of residency"
          hint="Full years of living in Alaska without a break."
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={3}
        />
      )}
      {item.permanentType !== null && (
        <FormTextField
          control={control}
          name="permanentId"
          label="Permanent ID number"
          hint="As printed on the card from the agency."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}

function SignatureField({ cart, form }: { cart: BuyerCart; form: Form }): ReactNode {
  const { buyer, context } = cart;
  const accountHolder = usePeople().find(({ isOwn }) => isOwn);
  const signerName = getSignerName(buyer, accountHolder?.name, context.today);
  const isOwnSignature = signerName === buyer.name;
  const signer = signerName ?? 'A parent or guardian';
  return (
    <>
      <FormTextField
        control={form.control}
        name="signature"
        label="Signature"
        hint={isOwnSignature ? `Only ${signer} may sign.` : `${signer} signs for ${buyer.name}.`}
        placeholder="Type your full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      {/* AS 16.05.330(d) requires the second half of this statement. */}
      <Text variant="caption" color="supporting">
        By signing, I declare that these details are true, and that{' '}
        {isOwnSignature ? 'my' : 'this child’s'} right to hunt, fish or trap is not suspended or
        revoked in any state.
      </Text>
    </>
  );
}

export function DetailsForm({ product, cart }: { product: Product; cart: BuyerCart }): ReactNode {
  const form = useDetailsForm(product, cart);
  const { control, item, predictedRefusal, refusal } = form;
  const { errors } = useFormState({ control });
  const { customerId } = cart.buyer;
  const advice = findAdvice(item, cart.items, cart.context);
  const replacedNames = listReplacedItems(item, cart.items, cart.context.today).map(
    ({ name }) => `“${name}”`,
  );
  // On a small screen, the marked field can be out of view from the button.
  const fieldsMessage = Object.keys(errors).length > 0 ? 'Check the marked fields above.' : null;

  return (
    <>
      {advice && <RefusalNotice kind="warning" refusal={advice} customerId={customerId} />}
      {predictedRefusal && (
        <RefusalNotice kind="warning" refusal={predictedRefusal} customerId={customerId} />
      )}
      {replacedNames.length > 0 && (
        <Banner kind="info" message={`This replaces ${replacedNames.join(' and ')} in the cart.`} />
      )}
      <Card variant="soft">
        <StartField item={item} control={control} />
        <QuantityField item={item} control={control} />
        <BuyerFields item={item} control={control} />
        <SignatureField cart={cart} form={form} />
      </Card>
      {(errors.residency ?? errors.permanentId) && <AgencyContact />}
      {refusal && <RefusalNotice kind="error" refusal={refusal} customerId={customerId} />}
      <RequestErrorBanner message={form.errorMessage ?? fieldsMessage} />
      <Button
        label={form.skipsCheckout ? 'Get it free' : 'Add to cart'}
        variant="prominent"
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
