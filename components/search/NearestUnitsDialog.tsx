import type { Place } from '@ptarmigan/domain/regulations/regulation';
import { formatPlaceName } from '@ptarmigan/domain/search/placeNames';
import type { ReactNode } from 'react';

import { NearestUnits } from '@/components/location/NearestUnits';
import { openArea } from '@/components/regulations/regulationNavigation';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

import { returnToMapAtPlace } from './searchNavigation';

interface NearestUnitsDialogProps {
  /** A place that lies in no area, such as a bay. */
  place: Place;
  onDismiss: () => void;
}

export function NearestUnitsDialog({ place, onDismiss }: NearestUnitsDialogProps): ReactNode {
  return (
    <Dialog
      visible
      title={formatPlaceName(place.name)}
      message="Its map point is outside every unit."
      onDismiss={onDismiss}
    >
      <NearestUnits
        coordinate={place}
        onSelect={(area, fix) => {
          onDismiss();
          openArea(area.id, fix);
        }}
      />
      <Button
        label="Show on the map"
        variant="link"
        onPress={() => {
          onDismiss();
          returnToMapAtPlace(place);
        }}
      />
    </Dialog>
  );
}
