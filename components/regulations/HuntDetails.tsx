import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import type { Hunt } from '@ptarmigan/domain/regulations/huntStatus';
import type { RegArea, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import type { ReactNode } from 'react';

import { Markdown } from '@/components/markdown/Markdown';
import { Card, ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEmergencyOrders } from '@/hooks/useEmergencyOrders';

import { EmergencyOrderCard } from './EmergencyOrderCard';
import { HuntStatusNotices } from './HuntStatusNotices';
import {
  capitalizeText,
  explainHuntStatus,
  formatPeriod,
  getHuntStatusChip,
  HUNT_RESIDENCY_LABELS,
} from './huntText';
import { openArea, openAreaOnMap, openMethodsAndMeans } from './regulationNavigation';
import { RegulationNotices } from './RegulationNotices';

function HuntStatusCard({ hunt: { entry, status } }: { hunt: Hunt }): ReactNode {
  const now = useCurrentMinute();
  const { confirmedAt } = useEmergencyOrders();
  const { label, tone, icon } = getHuntStatusChip(status);
  return (
    <Card edgeTone={tone}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xs" fill>
          <Text variant="title" color={tone}>
            {label}
          </Text>
          <Text variant="detailStrong">{HUNT_RESIDENCY_LABELS[entry.residency]}</Text>
        </Column>
      </Row>
      <Text variant="detail">{explainHuntStatus(status)}</Text>
      <Text variant="caption" color="supporting">
        Status at {formatAlaskaDateTime(now)}.
        {confirmedAt !== null && ` Emergency orders last checked ${formatAge(confirmedAt, now)}.`}
      </Text>
    </Card>
  );
}

/** Leaves out the fields that were published blank. */
function listHuntFields(entry: RegEntry, area: RegArea): { label: string; value: string }[] {
  return [
    { label: 'Season', value: entry.periods.map(formatPeriod).join('\n') },
    { label: 'Season as published', value: entry.seasonText },
    { label: 'Bag limit', value: entry.bagLimit },
    { label: 'Where', value: entry.areaDescription ?? area.name },
    { label: 'Who', value: HUNT_RESIDENCY_LABELS[entry.residency] },
    { label: 'Hunt code', value: entry.huntCode ?? '' },
    { label: 'Permit or ticket', value: capitalizeText(entry.permitKind ?? '') },
    {
      label: 'Effective dates',
      value: formatPeriod({ start: entry.effectiveFrom, end: entry.effectiveTo }),
    },
  ].filter(({ value }) => value !== '');
}

export function HuntDetails({ hunt, area }: { hunt: Hunt; area: RegArea }): ReactNode {
  const { entry, effects } = hunt;
  return (
    <>
      <RegulationNotices packageId={area.packageId} includeTime />
      <HuntStatusNotices regulatoryYear={getRegulatoryYear(entry.effectiveFrom)} />
      {effects.map(({ order }) => (
        <EmergencyOrderCard key={order.number} order={order} />
      ))}
      <HuntStatusCard hunt={hunt} />
      <ListCard>
        {listHuntFields(entry, area).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </ListCard>

      {entry.textMd.trim() !== '' && (
        <>
          <SectionLabel title="Notes" />
          <Card>
            <Markdown source={entry.textMd} />
          </Card>
        </>
      )}

      <SectionLabel title="See also" />
      <ListCard>
        <ListRow
          icon="format-list-bulleted"
          title={`All hunts in ${area.name}`}
          onPress={() => openArea(area.id)}
        />
        <ListRow
          icon="map-outline"
          title={`${area.name} on the map`}
          detail="The map does not show hunt areas. The written boundary governs."
          onPress={() => openAreaOnMap(area.id)}
        />
        <ListRow
          icon="bow-arrow"
          title="Methods and means"
          onPress={() => openMethodsAndMeans(area.packageId)}
        />
      </ListCard>
    </>
  );
}
