import {
  findRegion,
  getChildAreas,
  getOtherUnitParts,
} from '@ptarmigan/domain/regulations/areaTree';
import type { RegArea } from '@ptarmigan/domain/regulations/regulation';
import { Fragment, type ReactNode } from 'react';

import { DownloadControl } from '@/components/downloads/DownloadControl';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { AreaRow } from './AreaRow';
import { RegulationNotices } from './RegulationNotices';

/** A unit with subunits. Those that lie in another region follow, under that region's name. */
export function UnitScreen({ unit, areas }: { unit: RegArea; areas: RegArea[] }): ReactNode {
  const otherParts = getOtherUnitParts(areas, unit);
  return (
    <StackScreen title={unit.name}>
      <RegulationNotices packageId={unit.packageId} />
      {[unit, ...otherParts].map((part) => (
        <Fragment key={part.id}>
          <SectionLabel
            title={`Region ${part.packageId} · ${findRegion(areas, part.packageId)?.name}`}
          />
          <ListCard>
            {getChildAreas(areas, part.id).map((subunit) => (
              <AreaRow key={subunit.id} area={subunit} />
            ))}
          </ListCard>
          <DownloadControl area={part} />
        </Fragment>
      ))}
      {otherParts.length > 0 && (
        <Banner
          kind="info"
          message={`${unit.name} lies in more than one region. Download each to have all of it offline.`}
        />
      )}
    </StackScreen>
  );
}
