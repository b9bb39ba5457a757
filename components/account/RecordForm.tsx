import {
  newCustomerRequestSchema,
  type NewCustomerRequest,
} from '@ptarmigan/domain/accounts/requests';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { hasErrorCode } from '@/services/api/errors';

import { BIRTH_DATE_FIELD } from './fieldProps';
import { FormCard } from './FormCard';
import { RecordDetails } from './RecordDetails';
import { ResidencyField } from './ResidencyField';

interface RecordFormProps {
  title: string;
  /** The text of the review's button, which calls `saveRecord`. */
  submitLabel: string;
  /** The details that are being corrected. */
  current?: NewCustomerRequest;
  saveRecord: (request: NewCustomerRequest) => Promise<void>;
  /** Offered if the record may be a duplicate. */
  onLinkInstead?: () => void;
}

function ReviewDialog({
  submitLabel,
  saveRecord,
  onLinkInstead,
  request,
  onBack,
}: RecordFormProps & { request: NewCustomerRequest; onBack: () => void }): ReactNode {
  const [warning, setWarning] = useState<string | null>(null);
  const save = useAsyncAction(() =>
    saveRecord({ ...request, isDifferentPerson: warning !== null }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'similar_customer')) throw error;
      setWarning(error.message);
    }),
  );

  return (
    <Dialog
      visible
      title={warning === null ? 'Check the details' : 'Is this a second record?'}
      message={warning ?? 'Once the record holds a licence, only the agency can change them.'}
      dismissLabel="Change details"
      onDismiss={onBack}
    >
      {warning === null && <RecordDetails {...request} />}
      <ErrorBanner message={save.errorMessage} />
      {warning !== null && onLinkInstead && (
        <Button label="Link that record" onPress={onLinkInstead} />
      )}
      <Button
        label={warning === null ? submitLabel : 'A twin or someone else'}
        variant={warning === null ? 'primary' : 'secondary'}
        busy={save.isRunning}
        onPress={save.runAction}
      />
    </Dialog>
  );
}

/** Asks for a record's details, and shows them for review before it saves them. */
export function RecordForm(props: RecordFormProps): ReactNode {
  const { title, current } = props;
  const [request, setRequest] = useState<NewCustomerRequest | null>(null);
  const { control, submitForm } = useSchemaForm({
    schema: newCustomerRequestSchema,
    defaultValues: {
      name: current?.name ?? '',
      dob: current ? formatDate(current.dob) : '',
      residency: current?.residency,
    },
    onSubmit: async (values) => {
      Keyboard.dismiss();
      setRequest(values);
    },
  });

  return (
    <FormCard title={title} message="These details go on every licence.">
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        hint="The legal name, as on an ID or a birth certificate."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField control={control} name="dob" {...BIRTH_DATE_FIELD} />
      <ResidencyField control={control} name="residency" />
      <Button label="Review" variant="prominent" onPress={submitForm} />
      {request && <ReviewDialog {...props} request={request} onBack={() => setRequest(null)} />}
    </FormCard>
  );
}
