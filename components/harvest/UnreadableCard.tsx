import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { DeleteRecordButton } from './DeleteRecordButton';

export function UnreadableCard({ id }: { id: string }): ReactNode {
  return (
    <Card edgeTone="red">
      <Row gap="md">
        <IconTile icon="alert-circle-outline" tone="red" />
        <Column gap="xs" fill>
          <Text variant="rowTitle">This record could not be read</Text>
          <Text variant="caption" color="supporting">
            If a harvest or a validation is missing, record it again.
          </Text>
        </Column>
      </Row>
      <DeleteRecordButton id={id} accessibilityLabel="Delete unreadable record" />
    </Card>
  );
}
