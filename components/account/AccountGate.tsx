import { Fragment, lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { StackScreen, TabScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOptionalAccount } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';

import { useOpenAuthScreen } from './authNavigation';
import { BrandHeader } from './BrandHeader';
import { SignInBanner } from './SignInBanner';

// Keeps the form libraries out of the wallet's cold start.
const LinkCustomer = lazy(async () => ({ default: (await import('./LinkCustomer')).LinkCustomer }));

interface AccountGateProps {
  /** The kind and title of the screen that stands in for `children`. */
  screen: 'tab' | 'stack';
  title: string;
  /** Says why this screen needs an account. */
  signInMessage: string;
  children: ReactNode;
}

function SignInPrompt({ message }: { message: string }): ReactNode {
  const openAuthScreen = useOpenAuthScreen();
  return (
    <Column style={styles.prompt}>
      <BrandHeader />
      <Card variant="soft">
        <Text centered>{message}</Text>
        <Button label="Sign in" variant="prominent" onPress={() => openAuthScreen('/sign-in')} />
        <Button
          label="Create an account"
          variant="link"
          onPress={() => openAuthScreen('/create-account')}
        />
      </Card>
      <Text variant="detail" color="faint" centered>
        Regulations and the map need no account.
      </Text>
    </Column>
  );
}

/**
 * Renders `children`, which may call `useAccount`, for a linked account. Otherwise it asks the user
 * to sign in or to link. An expired session passes, so that stored data stays visible.
 */
export function AccountGate({
  screen,
  title,
  signInMessage,
  children,
}: AccountGateProps): ReactNode {
  const account = useOptionalAccount();
  const needsLink = useSession((session) => session.user?.customerId === null);
  if (account && !needsLink) return <Fragment key={account.id}>{children}</Fragment>;

  const Screen = screen === 'tab' ? TabScreen : StackScreen;
  return (
    <Screen title={title}>
      {account ? (
        <Suspense>
          <SignInBanner message="You need to be signed in to link your record." />
          <LinkCustomer />
        </Suspense>
      ) : (
        <SignInPrompt message={signInMessage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
