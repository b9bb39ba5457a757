import { hasCatchRecord } from '@ptarmigan/domain/harvests/catchRecord';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { canValidate, requiresReport, takesReport } from '@ptarmigan/domain/harvests/credentialUse';
import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import { containsDate } from '@ptarmigan/domain/store/term';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { openCredentialReport } from './harvestNavigation';

/** Null if `credential` has no form to open, or has Validate instead. */
export function getReportLabel(credential: HeldCredential, today: CalendarDate): string | null {
  if (!takesReport(credential) || canValidate(credential, today)) return null;
  if (credential.validation) return 'Finish report';
  if (hasCatchRecord(credential)) return containsDate(credential, today) ? 'Record fish' : null;
  return requiresReport(credential) && credential.validFrom <= today ? 'Report a kill' : null;
}

interface ReportButtonProps {
  credential: HeldCredential;
  variant?: 'primary' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

/** Opens the harvest form on `credential`. */
export function ReportButton({
  credential,
  variant = 'secondary',
  style,
}: ReportButtonProps): ReactNode {
  const label = getReportLabel(credential, useToday());
  if (label === null) return null;
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${formatCredentialName(credential)}`}
      icon={hasCatchRecord(credential) ? 'fish' : 'clipboard-text-outline'}
      variant={variant}
      onPress={() => openCredentialReport(credential.id)}
      style={style}
    />
  );
}
