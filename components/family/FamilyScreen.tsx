import { MAX_PEOPLE, type Person } from '@ptarmigan/domain/accounts/person';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { ConnectionNotice } from '@/components/wallet/WalletNotices';
import { usePeople } from '@/hooks/usePeople';
import { useSession } from '@/hooks/useSession';
import { useSyncOnFocus } from '@/hooks/useSyncOnFocus';
import { useWallet } from '@/hooks/useWallet';
import { selectIsUnlinked } from '@/state/sessionStore';

import { CarrierList } from './CarrierList';

function PersonRow({ customerId, name, dob, isOwn }: Person): ReactNode {
  return (
    <ListRow
      icon="account-outline"
      tone={isOwn ? 'teal' : 'blue'}
      title={name}
      detail={isOwn ? 'You' : `Born ${formatDate(dob)}`}
      onPress={() => router.navigate(isOwn ? '/profile' : `/person/${customerId}`)}
    />
  );
}

export function FamilyScreen(): ReactNode {
  const people = usePeople();
  const isUnlinked = useSession(selectIsUnlinked);
  const isOutdated = useWallet((wallet) => wallet.syncFailure !== null);
  useSyncOnFocus();

  return (
    <StackScreen title="Family">
      {isOutdated && <ConnectionNotice />}
      <Text color="supporting">
        Keep the licences of up to {MAX_PEOPLE} people on this phone, and buy, validate and report
        for them. A child needs no email address.
      </Text>
      {people.length > 0 && (
        <>
          <SectionLabel title="On this phone" />
          <ListCard variant="soft">
            {people.map((person) => (
              <PersonRow key={person.customerId} {...person} />
            ))}
          </ListCard>
        </>
      )}
      {people.length < MAX_PEOPLE && (
        <Button
          label={isUnlinked ? 'Link your record' : 'Add a person'}
          icon="plus"
          onPress={() => router.navigate('/family/add')}
        />
      )}
      {!isUnlinked && <CarrierList />}
    </StackScreen>
  );
}
