import { RESIDENCY_LABELS, type Residency } from '@ptarmigan/domain/accounts/user';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { listHuntDocuments, type Hunter } from '@ptarmigan/domain/finder/huntDocuments';
import { listEntryResidencies } from '@ptarmigan/domain/regulations/emergencyOrderEffects';
import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useOptionalAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useCredentials } from '@/hooks/useCredentials';
import { useHuntFilter } from '@/hooks/useHuntFilter';
import { usePeople } from '@/hooks/usePeople';

import { describeDocument, type DocumentRow } from './documentRows';

function DocumentListRow({ href, ...row }: DocumentRow): ReactNode {
  if (href !== null) return <ListRow {...row} onPress={() => router.navigate(href)} />;
  return (
    <Row accessible gap="md" style={styles.staticRow}>
      <IconTile icon={row.icon} tone={row.tone} />
      <Column gap="xs" fill>
        <Text variant="rowTitle">{row.title}</Text>
        <Text variant="caption" color="supporting">
          {row.detail}
        </Text>
      </Column>
    </Row>
  );
}

function DocumentList({
  hunt: { entry, status },
  hunter,
  customerId,
}: {
  hunt: Hunt;
  hunter: Hunter;
  customerId: string | null;
}): ReactNode {
  const today = useToday();
  const earliestDate = entry.effectiveFrom > today ? entry.effectiveFrom : today;
  const date = status.kind === 'opensLater' ? status.date : earliestDate;
  return (
    <>
      <ListCard>
        {listHuntDocuments(entry, hunter, date).map((document) => (
          <DocumentListRow key={document.type} {...describeDocument(document, entry, customerId)} />
        ))}
      </ListCard>
      <Text variant="caption" color="supporting">
        For a {RESIDENCY_LABELS[hunter.residency].toLowerCase()} on {formatDate(date)}. You may also
        need a guide, hunter education or a stamp.
      </Text>
    </>
  );
}

/** Checks the wallet of one of the account's people who may take part in `hunt`. */
function PersonDocuments({ hunt }: { hunt: Hunt }): ReactNode {
  const people = usePeople().filter(({ residency }) =>
    listEntryResidencies(hunt).includes(residency === 'alien' ? 'nonresident' : residency),
  );
  const allCredentials = useCredentials();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const person = people.find(({ customerId }) => customerId === selectedId) ?? people[0];
  if (!person) return <VisitorDocuments hunt={hunt} />;

  const credentials = allCredentials.filter(({ customerId }) => customerId === person.customerId);
  const options = people.map(({ customerId, name }) => ({ value: customerId, label: name }));
  return (
    <>
      {(people.length > 1 || !person.isOwn) && (
        <ChoiceField
          label="Hunter"
          options={options}
          value={person.customerId}
          onChange={setSelectedId}
        />
      )}
      <DocumentList
        hunt={hunt}
        hunter={{ ...person, credentials }}
        customerId={person.customerId}
      />
    </>
  );
}

/** For a reader who has no wallet to check. */
function VisitorDocuments({ hunt }: { hunt: Hunt }): ReactNode {
  const residencies = listEntryResidencies(hunt);
  const [selected, setSelected] = useState<Residency | null>(useHuntFilter().filter.residency);
  const residency = residencies.find((option) => option === selected) ?? residencies[0];
  if (!residency) return null;

  const options = residencies.map((value) => ({ value, label: RESIDENCY_LABELS[value] }));
  return (
    <>
      {options.length > 1 && (
        <ChoiceField label="Hunter" options={options} value={residency} onChange={setSelected} />
      )}
      <DocumentList
        hunt={hunt}
        hunter={{ residency, dob: null, credentials: [] }}
        customerId={null}
      />
    </>
  );
}

/** The licence, ticket or permit, and tag that `hunt` needs. Shows nothing if it cannot be hunted. */
export function HuntDocuments({ hunt }: { hunt: Hunt }): ReactNode {
  const hasWallet = useOptionalAccount() !== null;
  if (hunt.status.kind === 'closed' || hunt.status.kind === 'rulesEnded') return null;
  return (
    <>
      <SectionLabel title="What you need" />
      {hasWallet ? <PersonDocuments hunt={hunt} /> : <VisitorDocuments hunt={hunt} />}
    </>
  );
}

const styles = StyleSheet.create({
  staticRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
