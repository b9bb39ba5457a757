import type { Person } from '@ptarmigan/domain/accounts/person';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getStoreLink } from '@/components/store/storeLinks';
import { Button } from '@/components/ui/Button';
import { FilterChip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import type { HeldCredential } from '@/hooks/useCredentials';
import { usePeople, usePerson } from '@/hooks/usePeople';

import { CredentialList } from './CredentialList';

interface CredentialsProps {
  /** Everyone's. */
  credentials: HeldCredential[];
}

/** The first name, unless another of `people` shares it. */
function getShortName({ name }: Person, people: Person[]): string {
  const [firstName = name] = name.split(' ');
  const namesakes = people.filter((person) => person.name.split(' ')[0] === firstName);
  return namesakes.length === 1 ? firstName : name;
}

function PersonSection({ person, credentials }: CredentialsProps & { person: Person }): ReactNode {
  const ownCredentials = credentials.filter(({ customerId }) => customerId === person.customerId);
  return (
    <>
      <Row gap="md" style={styles.heading}>
        <IconTile icon="account-outline" />
        <Text variant="heading" role="heading" style={styles.name}>
          {person.name}
        </Text>
      </Row>
      {ownCredentials.length > 0 ? (
        <CredentialList credentials={ownCredentials} showsHolder />
      ) : (
        <>
          <Text color="supporting">No licences yet.</Text>
          <Button
            label="Go to Store"
            accessibilityLabel={`Go to Store for ${person.name}`}
            icon="cart-outline"
            variant="secondary"
            onPress={() => router.navigate(getStoreLink(person.customerId))}
          />
        </>
      )}
    </>
  );
}

/** The wallet of an account that carries other people. */
export function FamilyCredentials({ credentials }: CredentialsProps): ReactNode {
  const people = usePeople();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPerson = usePerson(selectedId);
  const isAfterFirstFrame = useAfterFirstFrame({ isInterruptible: true });
  const shownPeople = selectedPerson ? [selectedPerson] : people;

  return (
    <>
      {people.length > 1 && (
        <Row wrap role="radiogroup" aria-label="Whose licences">
          <FilterChip
            role="radio"
            label="All"
            selected={!selectedPerson}
            onPress={() => setSelectedId(null)}
          />
          {people.map((person) => (
            <FilterChip
              key={person.customerId}
              role="radio"
              label={getShortName(person, people)}
              selected={person === selectedPerson}
              onPress={() => setSelectedId(person.customerId)}
            />
          ))}
        </Row>
      )}
      {(isAfterFirstFrame ? shownPeople : shownPeople.slice(0, 1)).map((person) => (
        <PersonSection key={person.customerId} person={person} credentials={credentials} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.softHairline,
  },
  name: { flex: 1 },
});
