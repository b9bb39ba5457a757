import { canReportNoHarvest, canValidate } from '@ptarmigan/domain/harvests/credentialUse';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { colors, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { NoHarvestButtons } from './NoHarvestButtons';
import { getReportLabel, ReportButton } from './ReportButton';
import { ValidateButton } from './ValidateButton';

/** The footer of a wallet card: whatever can be validated or reported on `credential` today. */
export function CredentialActions({ credential }: { credential: HeldCredential }): ReactNode {
  const today = useToday();
  const hasAction =
    canValidate(credential, today) ||
    canReportNoHarvest(credential, today) ||
    getReportLabel(credential, today) !== null;
  if (!hasAction) return null;

  return (
    <Column gap="xs" style={styles.footer}>
      <ValidateButton credential={credential} />
      <ReportButton credential={credential} />
      <NoHarvestButtons credential={credential} />
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
