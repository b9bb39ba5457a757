import { getDisplayedStatus } from '@ptarmigan/domain/credentials/status';
import { groupCredentials } from '@ptarmigan/domain/credentials/walletGroups';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, touchTargets } from '@/constants/theme';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useClock, useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { CredentialCard } from './CredentialCard';

interface CredentialsProps {
  credentials: HeldCredential[];
  showsHolder?: boolean;
}

const FIRST_SCREEN_CARD_COUNT = 6;

function CredentialGroup({
  title,
  credentials,
  showsHolder,
}: CredentialsProps & { title?: string }): ReactNode {
  return (
    <>
      {title !== undefined && credentials.length > 0 && <SectionLabel title={title} />}
      {credentials.map((credential) => (
        <CredentialCard key={credential.id} credential={credential} showsHolder={showsHolder} />
      ))}
    </>
  );
}

function ExpiredGroup({ credentials, showsHolder }: CredentialsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (credentials.length === 0) return null;

  const title = `Expired (${credentials.length})`;
  return (
    <>
      <Touchable
        accessibilityLabel={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="supporting">
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="supporting" />
      </Touchable>
      {isExpanded && <CredentialGroup credentials={credentials} showsHolder={showsHolder} />}
    </>
  );
}

/** One person's credentials, by status. */
export function CredentialList({ credentials, showsHolder }: CredentialsProps): ReactNode {
  const today = useToday();
  const { valid, upcoming, inactive, expired } = groupCredentials(credentials, today);
  const isDateInDoubt = useClock((clock) =>
    valid.some((credential) => getDisplayedStatus(credential, clock) === 'checkDate'),
  );
  // The first screenful draws at once, however large the wallet is; the rest follows.
  const isComplete = useAfterFirstFrame({ isInterruptible: true });

  return (
    <>
      {valid.length === 0 && <Text color="supporting">Nothing is valid today.</Text>}
      <CredentialGroup
        title={isDateInDoubt ? `Valid on ${formatDate(today)}` : 'Valid today'}
        credentials={isComplete ? valid : valid.slice(0, FIRST_SCREEN_CARD_COUNT)}
        showsHolder={showsHolder}
      />
      {isComplete && (
        <>
          <CredentialGroup title="Starts later" credentials={upcoming} showsHolder={showsHolder} />
          <CredentialGroup
            title="Used or revoked"
            credentials={inactive}
            showsHolder={showsHolder}
          />
          <ExpiredGroup credentials={expired} showsHolder={showsHolder} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
