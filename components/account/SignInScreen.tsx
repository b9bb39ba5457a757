import { signInRequestSchema } from '@ptarmigan/domain/accounts/requests';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';

import { useAuthFlow } from './authNavigation';
import { BrandHeader } from './BrandHeader';
import { useEmailField } from './useEmailField';

export function SignInScreen(): ReactNode {
  const signIn = useSession((session) => session.signIn);
  const { currentEmail, emailFieldProps } = useEmailField();
  const { openAuthScreen, finishAuthFlow } = useAuthFlow();
  const { control, submitForm, isSubmitting, errorMessage } = useSchemaForm({
    schema: signInRequestSchema,
    defaultValues: { email: currentEmail ?? '', password: '' },
    onSubmit: async (request) => {
      await signIn(request);
      finishAuthFlow();
    },
  });
  const email = useWatch({ control, name: 'email' });

  return (
    <StackScreen title="Sign in">
      <BrandHeader />
      <Card variant="soft">
        <FormTextField control={control} name="email" {...emailFieldProps} />
        <FormTextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner message={errorMessage} />
        <Button label="Sign in" variant="prominent" busy={isSubmitting} onPress={submitForm} />
        <Button
          label="Forgot password"
          variant="link"
          onPress={() => openAuthScreen('/reset-password', email)}
        />
      </Card>
      <Button
        label="Create an account"
        variant="link"
        onPress={() => openAuthScreen('/create-account', email)}
      />
    </StackScreen>
  );
}
