import { RESIDENCY_LABELS } from '@ptarmigan/domain/accounts/user';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import type { ReactNode } from 'react';

import { useOpenAuthScreen } from '@/components/account/authNavigation';
import { SignInBanner } from '@/components/account/SignInBanner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';

export function ProfileScreen(): ReactNode {
  const user = useSession((session) => session.user);
  const openAuthScreen = useOpenAuthScreen();

  return (
    <StackScreen title="Profile">
      <SignInBanner message="Your details cannot be refreshed until you do." />
      {user && (
        <ListCard variant="soft">
          {user.name !== null && <DetailRow label="Name" value={user.name} />}
          {user.dob !== null && <DetailRow label="Date of birth" value={formatDate(user.dob)} />}
          {user.residency !== null && (
            <DetailRow label="Residency" value={RESIDENCY_LABELS[user.residency]} />
          )}
          {user.customerNumber !== null && (
            <DetailRow label="Customer number" value={user.customerNumber} />
          )}
          <DetailRow label="Email" value={user.authSubject} />
        </ListCard>
      )}
      <Text variant="detail" color="supporting">
        Your name, date of birth and residency are signed into your licences. To change them,
        contact the agency named on your licence.
      </Text>
      <Button
        label="Change password"
        variant="secondary"
        onPress={() => openAuthScreen('/reset-password')}
      />
    </StackScreen>
  );
}
