import { linkRequestSchema, newCustomerRequestSchema } from '@ptarmigan/domain/accounts/requests';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';

import { ResidencyField } from './ResidencyField';

// A birth date is quicker to type than to scroll to in a calendar.
const BIRTH_DATE_FIELD: TextFieldProps = {
  label: 'Date of birth',
  placeholder: 'MM/DD/YYYY',
  hint: 'Month first, such as 04/23/1985.',
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
};

function ExistingCustomerForm(): ReactNode {
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: linkRequestSchema,
    defaultValues: { dob: '', number: '' },
    onSubmit: useSession((session) => session.linkCustomer),
  });

  return (
    <Card variant="soft">
      <Text variant="title" role="heading">
        Link your record
      </Text>
      <Text color="supporting">
        If you have ever held an Alaska licence, link its record to bring your licences here.
      </Text>
      <FormTextField control={control} name="dob" {...BIRTH_DATE_FIELD} />
      <FormTextField
        control={control}
        name="number"
        label="Licence or customer number"
        hint="From any licence you have held, current or expired."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button label="Link record" variant="prominent" busy={isSubmitting} onPress={submitForm} />
    </Card>
  );
}

function NewCustomerForm(): ReactNode {
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: newCustomerRequestSchema,
    defaultValues: { name: '', dob: '', residency: undefined },
    onSubmit: useSession((session) => session.createCustomer),
  });

  return (
    <Card variant="soft">
      <Text variant="title" role="heading">
        Start your record
      </Text>
      <Text color="supporting">These details go on your licences, so they must match your ID.</Text>
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={control} name="dob" {...BIRTH_DATE_FIELD} />
      <ResidencyField control={control} name="residency" />
      <ErrorBanner message={errorMessage} />
      <Button label="Start record" variant="prominent" busy={isSubmitting} onPress={submitForm} />
    </Card>
  );
}

export function LinkCustomer(): ReactNode {
  const [isNewCustomer, setIsNewCustomer] = useState(false);
  return (
    <>
      {isNewCustomer ? <NewCustomerForm /> : <ExistingCustomerForm />}
      <Button
        label={isNewCustomer ? 'I have held a licence before' : 'I have never held a licence'}
        variant="link"
        onPress={() => setIsNewCustomer(!isNewCustomer)}
      />
    </>
  );
}
