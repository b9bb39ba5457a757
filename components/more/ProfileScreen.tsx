import type { ReactNode } from 'react';

import { useOpenAuthScreen } from '@/components/account/authNavigation';
import { SignInBanner } from '@/components/account/SignInBanner';
import { PersonRecord } from '@/components/family/PersonRecord';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePeople } from '@/hooks/usePeople';
import { useSession } from '@/hooks/useSession';

export function ProfileScreen(): ReactNode {
  const email = useSession((session) => session.user?.authSubject);
  const person = usePeople().find(({ isOwn }) => isOwn);
  const openAuthScreen = useOpenAuthScreen();

  return (
    <StackScreen title="Profile">
      <SignInBanner message="Your details cannot be refreshed until you do." />
      {person && (
        <>
          <SectionLabel title="Your record" />
          <PersonRecord person={person} />
        </>
      )}
      <SectionLabel title="Your account" />
      {email !== undefined && (
        <ListCard variant="soft">
          <DetailRow label="Email" value={email} />
        </ListCard>
      )}
      <Button
        label="Change password"
        variant="secondary"
        onPress={() => openAuthScreen('/reset-password')}
      />
    </StackScreen>
  );
}
