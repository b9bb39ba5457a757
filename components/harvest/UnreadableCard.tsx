import { useState, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHarvests } from '@/hooks/useHarvests';

import { DeleteHarvestDialog } from './DeleteHarvestDialog';

export function UnreadableCard({ id }: { id: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteHarvest = useHarvests((harvests) => harvests.deleteHarvest);
  const deletion = useAsyncAction(() => deleteHarvest(id));

  return (
    <Card edgeTone="red">
      <Row gap="md">
        <IconTile icon="alert-circle-outline" tone="red" />
        <Column gap="xs" fill>
          <Text variant="rowTitle">This record could not be read</Text>
          <Text variant="caption" color="supporting">
            If a harvest is missing from your list, record it again.
          </Text>
        </Column>
      </Row>
      <ErrorBanner message={deletion.errorMessage} />
      <Button
        label="Delete"
        accessibilityLabel="Delete unreadable record"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteHarvestDialog
        visible={isConfirming}
        onDelete={deletion.runAction}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}
