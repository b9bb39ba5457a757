import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

import { openAreaOnMap } from './regulationNavigation';

export function AreaBoundary({ area }: { area: RegArea }): ReactNode {
  return (
    <>
      <SectionLabel title="Written boundary" />
      <Card>
        {area.description === null ? (
          <Text variant="detail" color="supporting">
            The written boundary of {area.name} is not in this app. Look it up in the regulations
            booklet before you hunt near the line.
          </Text>
        ) : (
          <Text selectable>{area.description}</Text>
        )}
        <Button
          label="Show on map"
          icon="map-outline"
          variant="secondary"
          onPress={() => openAreaOnMap(area.id)}
        />
      </Card>
    </>
  );
}
