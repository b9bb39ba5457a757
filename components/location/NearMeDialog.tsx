import type { AreaSummary } from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LoadingState } from '@/components/ui/EmptyState';
import type { NearMeFailure, NearMeState } from '@/hooks/useNearMe';

import { AreaChoices, CONFIRM_AREA_TITLE } from './AreaChoices';
import { NearestUnits } from './NearestUnits';

interface NearMeDialogProps {
  state: NearMeState;
  onConfirm: (area: AreaSummary, fix: LocationFix) => void;
  onRetry: () => void;
  onSearch: () => void;
  onDismiss: () => void;
}

const FAILURE_TEXTS: Record<NearMeFailure, { title: string; message: string }> = {
  denied: {
    title: 'Near me needs your location',
    message: 'Without it, you can still search for a place or unit.',
  },
  servicesOff: {
    title: 'Near me needs your location',
    message: 'Location is turned off on this phone. You can still search for a place or unit.',
  },
  noFix: {
    title: 'No position found',
    message: 'Move to where you can see more of the sky, or search for a place near you.',
  },
  unavailable: {
    title: 'No boundaries on this phone',
    message: 'Near me works once the regulations have loaded, which needs a connection.',
  },
};

// Every state renders the same Dialog, because iOS cannot present a modal while another closes.
export function NearMeDialog({
  state,
  onConfirm,
  onRetry,
  onSearch,
  onDismiss,
}: NearMeDialogProps): ReactNode {
  const searchLink = <Button label="Search instead" variant="link" onPress={onSearch} />;

  if (state.status === 'locating' && state.isSlow) {
    return (
      <Dialog visible title="Finding your position" onDismiss={onDismiss}>
        <LoadingState message="With no signal, GPS can take a minute. A clear view of the sky helps." />
        {searchLink}
      </Dialog>
    );
  }
  if (state.status === 'uncertain') {
    return (
      <Dialog visible title={CONFIRM_AREA_TITLE} onDismiss={onDismiss}>
        <AreaChoices resolution={state} onConfirm={(area) => onConfirm(area, state.fix)} />
        {searchLink}
      </Dialog>
    );
  }
  if (state.status === 'outside') {
    return (
      <Dialog
        visible
        title="No unit here"
        message="Your position is outside every mapped unit."
        dismissLabel="Close"
        onDismiss={onDismiss}
      >
        <NearestUnits coordinate={state.fix} onSelect={onConfirm} />
        {searchLink}
      </Dialog>
    );
  }
  if (state.status === 'failed') {
    const { reason } = state;
    return (
      <Dialog visible {...FAILURE_TEXTS[reason]} dismissLabel="Close" onDismiss={onDismiss}>
        {reason !== 'unavailable' && <Button label="Search" icon="magnify" onPress={onSearch} />}
        {(reason === 'noFix' || reason === 'unavailable') && (
          <Button label="Try again" variant="secondary" onPress={onRetry} />
        )}
      </Dialog>
    );
  }
  return null;
}
