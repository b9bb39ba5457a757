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
import { showToast } from '@/components/ui/Toast';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { hasErrorCode } from '@/services/api/errors';

import { useAuthFlow } from './authNavigation';
import { BrandHeader } from './BrandHeader';
import { CODE_FIELD } from './fieldProps';
import { FormCard } from './FormCard';
import { ResendCodeButton } from './ResendCodeButton';
import { useEmailField } from './useEmailField';

const WORDING = {
  register: {
    title: 'Create an account',
    password: 'Choose a password',
    submit: 'Create account',
    confirmation: 'Account created',
  },
  reset: {
    title: 'Reset password',
    password: 'New password',
    submit: 'Save password',
    confirmation: 'Password saved',
  },
};

interface StepProps {
  purpose: EmailCodePurpose;
  email: string;
}

/** `onContinue` receives the address, and what the next step can truly say about its mail. */
function EmailStep({
  purpose,
  email,
  onContinue,
}: StepProps & { onContinue: (email: string, message: string) => void }): ReactNode {
  const requestEmailCode = useSession((session) => session.requestEmailCode);
  const { currentEmail, emailFieldProps } = useEmailField();
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: emailCodeRequestSchema,
    defaultValues: { email: currentEmail ?? email },
    onSubmit: async (request) => {
      try {
        await requestEmailCode(purpose, request.email);
        onContinue(request.email, `We sent a message to ${request.email}.`);
      } catch (error) {
        if (!hasErrorCode(error, 'code_required')) throw error;
        onContinue(request.email, error.message);
      }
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
          onPress={control.handleSubmit((request) =>
            onContinue(request.email, `Enter the code that you received at ${request.email}.`),
          )}
        />
      </Card>
    </>
  );
}

function CodeStep({ purpose, email, message }: StepProps & { message: string }): ReactNode {
  const requestEmailCode = useSession((session) => session.requestEmailCode);
  const confirmEmailCode = useSession((session) => session.confirmEmailCode);
  const { finishAuthFlow } = useAuthFlow();
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: confirmEmailCodeRequestSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: async (request) => {
      await confirmEmailCode(purpose, request);
      showToast(WORDING[purpose].confirmation);
      finishAuthFlow();
    },
  });

  return (
    <FormCard title="Check your email" message={message}>
      <FormTextField control={control} name="code" {...CODE_FIELD} />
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
      <ResendCodeButton sendCode={() => requestEmailCode(purpose, email)} />
    </FormCard>
  );
}

/** Creates an account or resets a password: both prove the address with a code, then sign in. */
export function EmailCodeScreen({ purpose }: { purpose: EmailCodePurpose }): ReactNode {
  const { typedEmail } = useAuthFlow();
  const isSignedIn = useEmailField().currentEmail !== null;
  const [email, setEmail] = useState(typedEmail);
  const [codeMessage, setCodeMessage] = useState<string | null>(null);

  function handleContinue(confirmedEmail: string, message: string): void {
    setEmail(confirmedEmail);
    setCodeMessage(message);
  }

  return (
    <StackScreen
      title={isSignedIn && purpose === 'reset' ? 'Change password' : WORDING[purpose].title}
    >
      {codeMessage === null ? (
        <EmailStep purpose={purpose} email={email} onContinue={handleContinue} />
      ) : (
        <CodeStep purpose={purpose} email={email} message={codeMessage} />
      )}
      {codeMessage !== null && !isSignedIn && (
        <Button label="Use another address" variant="link" onPress={() => setCodeMessage(null)} />
      )}
    </StackScreen>
  );
}
