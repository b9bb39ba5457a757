import type { Person } from '@ptarmigan/domain/accounts/person';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { RecordForm } from '@/components/account/RecordForm';
import { SignInBanner } from '@/components/account/SignInBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, StackScreen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { usePerson } from '@/hooks/usePeople';
import { useSession } from '@/hooks/useSession';

import { PersonRecord } from './PersonRecord';

function useRoutePerson(): Person | undefined {
  return usePerson(useLocalSearchParams<{ id: string }>().id);
}

function UnknownPersonScreen(): ReactNode {
  return (
    <StackScreen title="Family">
      <EmptyState
        icon="account-outline"
        title="Not on your account"
        message="This person was removed, or has not been added."
      >
        <Button label="Go to Family" onPress={() => router.dismissTo('/family')} />
      </EmptyState>
    </StackScreen>
  );
}

export function PersonScreen(): ReactNode {
  const person = useRoutePerson();
  if (!person) return <UnknownPersonScreen />;
  return (
    <StackScreen title={person.name}>
      <SignInBanner message="This record cannot be changed until you do." />
      <PersonRecord person={person} />
    </StackScreen>
  );
}

export function CorrectPersonScreen(): ReactNode {
  const person = useRoutePerson();
  const correctRecord = useSession((session) => session.correctRecord);
  if (!person) return <UnknownPersonScreen />;
  return (
    <StackScreen title={person.name}>
      <SignInBanner message="This record cannot be changed until you do." />
      <RecordForm
        title="Correct the record"
        submitLabel="Save details"
        current={person}
        saveRecord={async (request) => {
          await correctRecord(person.customerId, request);
          showToast('Details saved');
          navigateBack();
        }}
      />
      <AgencyContact />
    </StackScreen>
  );
}
