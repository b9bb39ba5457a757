import {
  confirmEmailCodeRequestSchema,
  emailCodeRequestSchema,
  MIN_PASSWORD_LENGTH,
  type EmailCodePurpose,
} from '@ptarmigan/domain/accounts/requests';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';

import { useAuthFlow } from './authNavigation';
import { BrandHeader } from './BrandHeader';
import { useEmailField } from './useEmailField';

const WORDING = {
  register: { title: 'Create an account', password: 'Choose a password', submit: 'Create account' },
  reset: { title: 'Reset password', password: 'New password', submit: 'Save password' },
};

interface StepProps {
  purpose: EmailCodePurpose;
  email: string;
}

function EmailStep({
  purpose,
  email,
  onCodeSent,
}: StepProps & { onCodeSent: (email: string) => void }): ReactNode {
  const requestEmailCode = useSession((session) => session.requestEmailCode);
  const { currentEmail, emailFieldProps } = useEmailField();
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: emailCodeRequestSchema,
    defaultValues: { email: currentEmail ?? email },
    onSubmit: async (request) => {
      await requestEmailCode(purpose, request.email);
      onCodeSent(request.email);
    },
  });

  return (
    <>
      <BrandHeader />
      <Card variant="soft">
        <Text color="supporting">
          We will email you a code to confirm that the address is yours.
        </Text>
        <FormTextField
          control={control}
          name="email"
          {...emailFieldProps}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner message={errorMessage} />
        <Button label="Send code" variant="prominent" busy={isSubmitting} onPress={submitForm} />
        <Button
          label="I already have a code"
          variant="link"
          onPress={control.handleSubmit((request) => onCodeSent(request.email))}
        />
      </Card>
    </>
  );
}

function CodeStep({ purpose, email, onRestart }: StepProps & { onRestart: () => void }): ReactNode {
  const confirmEmailCode = useSession((session) => session.confirmEmailCode);
  const { finishAuthFlow } = useAuthFlow();
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: confirmEmailCodeRequestSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: async (request) => {
      await confirmEmailCode(purpose, request);
      finishAuthFlow();
    },
  });

  return (
    <Card variant="soft">
      <Text variant="title" role="heading">
        Check your email
      </Text>
      <Text color="supporting">We sent a message to {email}.</Text>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormTextField
        control={control}
        name="password"
        label={WORDING[purpose].password}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button
        label={WORDING[purpose].submit}
        variant="prominent"
        busy={isSubmitting}
        onPress={submitForm}
      />
      <Button label="Send a new code" variant="link" onPress={onRestart} />
    </Card>
  );
}

/** Creates an account or resets a password: both prove the address with a code, then sign in. */
export function EmailCodeScreen({ purpose }: { purpose: EmailCodePurpose }): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(confirmedEmail: string): void {
    setEmail(confirmedEmail);
    setIsCodeSent(true);
  }

  return (
    <StackScreen title={WORDING[purpose].title}>
      {isCodeSent ? (
        <CodeStep purpose={purpose} email={email} onRestart={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep purpose={purpose} email={email} onCodeSent={handleCodeSent} />
      )}
    </StackScreen>
  );
}
