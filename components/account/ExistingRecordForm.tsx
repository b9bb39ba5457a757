import type { AccessRole } from '@ptarmigan/domain/accounts/person';
import { linkRequestSchema, type LinkRequest } from '@ptarmigan/domain/accounts/requests';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { hasErrorCode } from '@/services/api/errors';

import { BIRTH_DATE_FIELD, CODE_FIELD } from './fieldProps';
import { FormCard } from './FormCard';
import { ResendCodeButton } from './ResendCodeButton';

interface ExistingRecordFormProps {
  role: AccessRole;
  linkRecord: (request: LinkRequest) => Promise<void>;
}

/** A request that the server will accept only with a mailed code, and its explanation. */
interface CodePrompt {
  request: LinkRequest;
  message: string;
}

const WORDING = {
  holder: {
    title: 'Link your record',
    message:
      'If you have ever held an Alaska licence, link its record to bring your licences here.',
    submit: 'Link record',
  },
  carrier: {
    title: 'Find their record',
    message: 'If they have ever held an Alaska licence or ticket, add the record that it is on.',
    submit: 'Add person',
  },
};

function ConsentStep({
  role,
  linkRecord,
  request,
  message,
  onBack,
}: ExistingRecordFormProps & CodePrompt & { onBack: () => void }): ReactNode {
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: linkRequestSchema,
    defaultValues: { ...request, code: '' },
    onSubmit: linkRecord,
  });

  async function sendCode(): Promise<void> {
    try {
      await linkRecord(request);
    } catch (error) {
      // With status 429, the same error code does not promise that a mail was sent.
      if (!hasErrorCode(error, 'code_required') || error.status === 429) throw error;
    }
  }

  return (
    <FormCard title="Enter the code" message={message}>
      <FormTextField
        control={control}
        name="code"
        {...CODE_FIELD}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button
        label={WORDING[role].submit}
        variant="prominent"
        busy={isSubmitting}
        onPress={submitForm}
      />
      <ResendCodeButton sendCode={sendCode} />
      <Button label="Change details" variant="link" onPress={onBack} />
    </FormCard>
  );
}

export function ExistingRecordForm(props: ExistingRecordFormProps): ReactNode {
  const [prompt, setPrompt] = useState<CodePrompt | null>(null);
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: linkRequestSchema,
    defaultValues: { dob: '', number: '' },
    onSubmit: (request) =>
      props.linkRecord(request).catch((error: unknown) => {
        if (!hasErrorCode(error, 'code_required')) throw error;
        setPrompt({ request, message: error.message });
      }),
  });
  if (prompt) return <ConsentStep {...props} {...prompt} onBack={() => setPrompt(null)} />;

  const { title, message, submit } = WORDING[props.role];
  return (
    <FormCard title={title} message={message}>
      <FormTextField control={control} name="dob" {...BIRTH_DATE_FIELD} />
      <FormTextField
        control={control}
        name="number"
        label="Licence or customer number"
        hint="From any licence, current or expired."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button label={submit} variant="prominent" busy={isSubmitting} onPress={submitForm} />
    </FormCard>
  );
}
