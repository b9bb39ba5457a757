import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OpenOrderBanner } from '@/components/store/OpenOrderBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { StackScreen, TabScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOptionalAccount } from '@/hooks/useAccount';
import { usePeople } from '@/hooks/usePeople';
import { useSession } from '@/hooks/useSession';
import { selectIsUnlinked } from '@/state/sessionStore';

import { useOpenAuthScreen } from './authNavigation';
import { BrandHeader } from './BrandHeader';
import { FormerPeopleNotices } from './FormerPeopleNotices';
import { LinkCustomer } from './LinkCustomer';

interface AccountGateProps {
  /** The kind and title of the screen shown instead of `children`. */
  screen: 'tab' | 'stack';
  title: string;
  /** Says why this screen needs an account. */
  signInMessage: string;
  /** Lets an account without a record pass. */
  allowsUnlinked?: boolean;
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

function PromptScreen({ screen, title, children }: AccountGateProps): ReactNode {
  const Screen = screen === 'tab' ? TabScreen : StackScreen;
  return <Screen title={title}>{children}</Screen>;
}

function LinkGate(props: AccountGateProps): ReactNode {
  const isUnlinked = useSession(selectIsUnlinked);
  // The account may still carry others, and after a lost reply the wallet learns of a link first.
  const hasPeople = usePeople().length > 0;
  if (props.allowsUnlinked || !isUnlinked || hasPeople) return props.children;

  return (
    <PromptScreen {...props}>
      <FormerPeopleNotices />
      <OpenOrderBanner />
      <LinkCustomer role="holder" />
    </PromptScreen>
  );
}

/**
 * Renders `children`, which may call `useAccount`, for a linked account. Otherwise it asks the user
 * to sign in or to link. An expired session passes, so that stored data stays visible.
 */
export function AccountGate(props: AccountGateProps): ReactNode {
  const account = useOptionalAccount();
  if (account) return <LinkGate key={account.id} {...props} />;
  return (
    <PromptScreen {...props}>
      <SignInPrompt message={props.signInMessage} />
    </PromptScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
