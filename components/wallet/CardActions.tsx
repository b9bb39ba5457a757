import { canReportNoHarvest, canValidate } from '@ptarmigan/domain/harvests/credentialUse';
import { canRenew } from '@ptarmigan/domain/store/renewal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NoHarvestButtons } from '@/components/harvest/NoHarvestButtons';
import { getReportLabel, ReportButton } from '@/components/harvest/ReportButton';
import { ValidateButton } from '@/components/harvest/ValidateButton';
import { RenewButton } from '@/components/store/RenewButton';
import { Column } from '@/components/ui/Layout';
import { colors, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';
import { useWallet } from '@/hooks/useWallet';

/** The footer of a wallet card: whatever can be validated, reported or renewed today. */
export function CardActions({ credential }: { credential: HeldCredential }): ReactNode {
  const today = useToday();
  const isRenewable = useWallet(({ credentials }) => canRenew(credential, credentials, today));
  const hasAction =
    isRenewable ||
    canValidate(credential, today) ||
    canReportNoHarvest(credential, today) ||
    getReportLabel(credential, today) !== null;
  if (!hasAction) return null;

  return (
    <Column gap="xs" style={styles.footer}>
      <ValidateButton credential={credential} />
      <ReportButton credential={credential} />
      <NoHarvestButtons credential={credential} />
      {isRenewable && <RenewButton credential={credential} />}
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
