import { formatDate, formatMonthDay } from '@ptarmigan/domain/dates/calendarDate';
import { canValidate } from '@ptarmigan/domain/harvests/credentialUse';
import { getSpeciesName } from '@ptarmigan/domain/species/speciesTable';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';
import { useHarvests } from '@/hooks/useHarvests';

import { ConfirmButton } from './ConfirmButton';
import { openCredentialReport } from './harvestNavigation';
import { SummaryList } from './SummaryList';

interface ValidateDialogProps {
  credential: HeldCredential;
  onDismiss: () => void;
}

function ValidateDialog({ credential, onDismiss }: ValidateDialogProps): ReactNode {
  const today = useToday();
  const validateCredential = useHarvests((harvests) => harvests.validateCredential);
  const [ownSpecies = '', ...otherSpecies] = credential.speciesCodes;

  function openReport(): void {
    onDismiss();
    openCredentialReport(credential.id);
  }

  const validation = useAsyncAction(async () => {
    await validateCredential(credential.id, today);
    openReport();
  });

  return (
    <Dialog visible title={`Validate ${credential.type}?`} onDismiss={onDismiss}>
      <SummaryList
        rows={[
          { label: 'Hunter', value: credential.name },
          { label: 'Animal', value: getSpeciesName(ownSpecies) },
          { label: 'Taken', value: `Today, ${formatDate(today)}` },
          { label: 'Number', value: credential.number },
        ]}
      />
      <Text variant="detail" color="supporting">
        Only the agency can undo this.
      </Text>
      <ErrorBanner message={validation.errorMessage} />
      <ConfirmButton
        label={`Validate for ${formatMonthDay(today)}`}
        busy={validation.isRunning}
        onPress={validation.runAction}
      />
      <Button
        label={otherSpecies.length > 0 ? 'Another animal or day' : 'Taken on another day'}
        variant="link"
        onPress={openReport}
      />
    </Dialog>
  );
}

interface ValidateButtonProps {
  credential: HeldCredential;
  style?: StyleProp<ViewStyle>;
}

/** Validates in two taps, then opens the report. Renders nothing if `credential` cannot be validated. */
export function ValidateButton({ credential, style }: ValidateButtonProps): ReactNode {
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!canValidate(credential, today)) return null;

  return (
    <>
      <Button
        label="Validate"
        accessibilityLabel={`Validate ${credential.type} ${credential.number}`}
        icon="check"
        onPress={() => setIsConfirming(true)}
        style={[styles.button, style]}
      />
      {isConfirming && (
        <ValidateDialog credential={credential} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56 },
});
