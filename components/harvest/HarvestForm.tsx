import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { StackScreen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import {
  useHarvestForm,
  type HarvestFormOutcome,
  type HarvestFormSource,
} from '@/hooks/useHarvestForm';

import { DeleteHarvestDialog } from './DeleteHarvestDialog';
import { FIELD_LABELS } from './harvestAppearance';
import { HarvestFormFields } from './HarvestFormFields';
import { HarvestNotices, ValidatedNotices } from './HarvestNotices';
import { ReviewDialog } from './ReviewDialog';

const OUTCOME_MESSAGES: Record<HarvestFormOutcome, string> = {
  saved: 'Draft saved',
  submitted: 'Report queued',
  deleted: 'Record deleted',
};

/** Asks before the screen closes with changes that storage has refused. */
function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      visible={blockedAction !== null}
      title="Leave without saving?"
      message="This phone could not store your latest changes. They will be lost if you leave."
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    >
      <Button label="Leave" variant="destructive" onPress={leaveScreen} />
    </Dialog>
  );
}

interface HarvestFormProps extends HarvestFormSource {
  /** Leaves the screen after Save draft, Submit or Delete. */
  onClose: () => void;
}

export function HarvestForm({ storedHarvest, credential, onClose }: HarvestFormProps): ReactNode {
  const form = useHarvestForm({ storedHarvest, credential });
  const { outcome, invalidFields, storageError } = form;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => {
    if (outcome === null) return;
    showToast(OUTCOME_MESSAGES[outcome]);
    onClose();
  }, [outcome, onClose]);

  // On a small phone, the keyboard and the footer together would hide the marked fields.
  function startReview(): void {
    Keyboard.dismiss();
    form.startReview();
  }

  const invalidLabels = invalidFields.map((name) => FIELD_LABELS[name]).join(' · ');
  const validationMessage = invalidLabels ? `Not submitted. Check: ${invalidLabels}` : null;
  const footer = (
    <>
      <ErrorBanner message={storageError ?? validationMessage} />
      <Row wrap>
        <Button
          label="Save draft"
          variant="secondary"
          onPress={form.saveDraft}
          style={styles.button}
        />
        <Button label="Submit" icon="send" onPress={startReview} style={styles.button} />
      </Row>
    </>
  );
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      color="supporting"
      accessibilityLabel="Delete record"
      onPress={() => setIsConfirmingDelete(true)}
    />
  );

  return (
    <StackScreen
      title={storedHarvest ? 'Edit harvest' : 'New harvest'}
      headerAction={deleteButton}
      footer={footer}
    >
      {storedHarvest && <HarvestNotices harvest={storedHarvest} />}
      <ValidatedNotices fields={form.fields} />
      <HarvestFormFields form={form} />
      {form.isReviewing && <ReviewDialog form={form} />}
      <DeleteHarvestDialog
        visible={isConfirmingDelete}
        onDelete={form.deleteHarvest}
        onDismiss={() => setIsConfirmingDelete(false)}
      />
      <UnsavedChangesGuard hasUnsavedChanges={storageError !== null} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
