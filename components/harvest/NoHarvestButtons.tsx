import { canReportNoHarvest, coversOneAnimal } from '@ptarmigan/domain/harvests/credentialUse';
import { formatCredentialName, NO_HARVEST_LABELS } from '@ptarmigan/domain/harvests/formatHarvest';
import { createNoHarvestFields } from '@ptarmigan/domain/harvests/formDefaults';
import { NO_HARVEST_OUTCOMES, type NoHarvestOutcome } from '@ptarmigan/domain/harvests/reportTerms';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useApp } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';
import { useHarvests } from '@/hooks/useHarvests';

import { ConfirmButton } from './ConfirmButton';
import { SummaryList } from './SummaryList';

interface NoHarvestDialogProps {
  credential: HeldCredential;
  outcome: NoHarvestOutcome;
  onDismiss: () => void;
}

function NoHarvestDialog({ credential, outcome, onDismiss }: NoHarvestDialogProps): ReactNode {
  const { generateUuid } = useApp().services;
  const [id] = useState(() => generateUuid());
  const today = useToday();
  const submitHarvest = useHarvests((harvests) => harvests.submitHarvest);
  const submission = useAsyncAction(async () => {
    const { customerId } = credential;
    await submitHarvest(id, createNoHarvestFields(credential, outcome, { customerId, today }));
    showToast('Report queued');
    onDismiss();
  });

  return (
    <Dialog visible title={`Report “${NO_HARVEST_LABELS[outcome]}”?`} onDismiss={onDismiss}>
      <SummaryList
        rows={[
          { label: 'For', value: credential.name },
          { label: 'On', value: formatCredentialName(credential) },
        ]}
      />
      <Text variant="detail" color="supporting">
        {coversOneAnimal(credential)
          ? 'This closes it for good, and no animal can be taken on it afterwards. Report once the hunting is over.'
          : 'This covers the whole season. Report once the fishing is over.'}
      </Text>
      <ErrorBanner message={submission.errorMessage} />
      <ConfirmButton
        label="Submit report"
        busy={submission.isRunning}
        onPress={submission.runAction}
      />
    </Dialog>
  );
}

/** "Did not go" and "Took nothing". Renders nothing if `credential` takes no such report. */
export function NoHarvestButtons({ credential }: { credential: HeldCredential }): ReactNode {
  const today = useToday();
  const [outcome, setOutcome] = useState<NoHarvestOutcome | null>(null);
  if (!canReportNoHarvest(credential, today)) return null;

  return (
    <Row wrap>
      {NO_HARVEST_OUTCOMES.map((option) => (
        <Button
          key={option}
          label={NO_HARVEST_LABELS[option]}
          accessibilityLabel={`${NO_HARVEST_LABELS[option]}, ${formatCredentialName(credential)}`}
          variant="link"
          onPress={() => setOutcome(option)}
          style={styles.button}
        />
      ))}
      {outcome && (
        <NoHarvestDialog
          credential={credential}
          outcome={outcome}
          onDismiss={() => setOutcome(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
