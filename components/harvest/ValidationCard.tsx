import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { isDeletable } from '@ptarmigan/domain/harvests/transitions';
import type { Validation } from '@ptarmigan/domain/harvests/validation';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePerson } from '@/hooks/usePeople';

import { DeleteRecordButton } from './DeleteRecordButton';
import { getStateChip, REVIEW_MESSAGE } from './harvestAppearance';

/** A validation that the server has not accepted. */
export function ValidationCard({ validation }: { validation: Validation }): ReactNode {
  const { id, credentialName, date, disposition, error } = validation;
  const person = usePerson(validation.customerId);
  const chip = getStateChip(validation);

  return (
    <Card edgeTone={chip.tone}>
      <Row gap="md">
        <IconTile icon="ticket-confirmation-outline" />
        <Column gap="xs" fill>
          <Text variant="rowTitle">Validation of {credentialName}</Text>
          <Text variant="caption" color="supporting">
            {[person?.name, formatDate(date)].filter(Boolean).join(' · ')}
          </Text>
          <Row>
            <StatusChip {...chip} />
          </Row>
          {error !== null && (
            <Text variant="caption" color="red">
              This validation does not count. {error}
            </Text>
          )}
          {disposition === 'review' && (
            <Text variant="caption" color="supporting">
              {REVIEW_MESSAGE}
            </Text>
          )}
        </Column>
      </Row>
      {isDeletable(validation) && (
        <DeleteRecordButton id={id} accessibilityLabel="Delete validation" />
      )}
    </Card>
  );
}
