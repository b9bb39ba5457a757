import type {
  AreaCandidate,
  AreaSummary,
  UncertainResolution,
} from '@ptarmigan/domain/geo/areaResolution';
import { formatDistance } from '@ptarmigan/domain/geo/formatDistance';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLocationAccess } from '@/hooks/useLocation';

export const CONFIRM_AREA_TITLE = 'Confirm your area';

interface AreaChoicesProps {
  resolution: UncertainResolution;
  onConfirm: (area: AreaSummary) => void;
}

function describeUncertainty({ reason, accuracyMeters }: UncertainResolution): string {
  return reason === 'lowAccuracy'
    ? `Your position could be off by ${formatDistance(accuracyMeters)}. Which unit are you in?`
    : 'You are too close to a boundary to be sure. Which unit are you in?';
}

function describeDistance({ distanceMeters }: AreaCandidate): string {
  return distanceMeters === 0 ? 'Most likely' : `About ${formatDistance(distanceMeters)} away`;
}

/** Says why the area is uncertain, and lists the candidates. */
export function AreaChoices({ resolution, onConfirm }: AreaChoicesProps): ReactNode {
  const { access } = useLocationAccess();
  const { reason, candidates } = resolution;
  // This close to a boundary, an outline may put the position on the wrong side of it.
  const isOutlineTooCoarse =
    reason === 'nearBoundary' && candidates.some(({ isFromOutline }) => isFromOutline);
  return (
    <>
      <Text color="supporting">{describeUncertainty(resolution)}</Text>
      <ListCard>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.area.id}
            title={candidate.area.name}
            detail={isOutlineTooCoarse ? 'At or near your position' : describeDistance(candidate)}
            onPress={() => onConfirm(candidate.area)}
          />
        ))}
      </ListCard>
      {reason === 'lowAccuracy' && access === 'approximate' && (
        <Banner kind="info" message="Turn on Precise Location for Ptarmigan in Settings." />
      )}
      {isOutlineTooCoarse && (
        <Banner
          kind="info"
          message="This phone has only a rough outline here. Download the region for its full boundaries."
        />
      )}
    </>
  );
}
