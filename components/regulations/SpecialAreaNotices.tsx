import { formatCoordinate } from '@ptarmigan/domain/geo/formatCoordinate';
import { formatDistance } from '@ptarmigan/domain/geo/formatDistance';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import {
  listSpecialAreasIn,
  type SpecialArea,
  type SpecialAreaMatch,
} from '@ptarmigan/domain/regulations/specialArea';
import type { ReactNode } from 'react';

import { parseMarkdown } from '@/components/markdown/parseMarkdown';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSpecialAreas } from '@/hooks/useDocuments';
import { useRouteFix, useSpecialAreaMatches } from '@/hooks/useRoutePosition';

import { NoticeCard } from './NoticeCard';
import { openSpecialArea } from './regulationNavigation';
import { describeSpecialAreaEffect, SPECIAL_AREA_APPEARANCES } from './specialAreaText';

/** A restriction changes no status, so only its text tells what it forbids. */
const EXCERPT_LINE_COUNTS = { closed: 2, restricted: 5, info: 2 };

function convertToPlainText(markdown: string): string {
  return parseMarkdown(markdown)
    .flatMap(({ blocks }) => blocks)
    .map(({ spans }) => spans.map(({ text }) => text).join(''))
    .join('\n');
}

function SpecialAreaCard({ specialArea, isInside, isNearBoundary }: SpecialAreaMatch): ReactNode {
  const { tone, icon } = SPECIAL_AREA_APPEARANCES[specialArea.effect];
  const title = `${isInside ? 'In' : 'Possibly in'} ${specialArea.name}`;
  const effect = describeSpecialAreaEffect(specialArea);
  const text = convertToPlainText(specialArea.textMd);
  const doubt = isNearBoundary && 'GPS cannot tell which side of its boundary this spot is on.';
  return (
    <Touchable
      accessibilityLabel={[title, effect, doubt, text].filter(Boolean).join(', ')}
      onPress={() => openSpecialArea(specialArea.id)}
    >
      <NoticeCard
        title={title}
        tone={tone}
        icon={icon}
        trailing={<Icon name="chevron-right" color={tone} />}
      >
        <Text variant="detail" numberOfLines={EXCERPT_LINE_COUNTS[specialArea.effect]}>
          <Text variant="detailStrong">{effect}.</Text> {text}
        </Text>
        {doubt && (
          <Text variant="caption" color="supporting">
            {doubt}
          </Text>
        )}
      </NoticeCard>
    </Touchable>
  );
}

function PositionNotices({ fix }: { fix: LocationFix }): ReactNode {
  const matches = useSpecialAreaMatches() ?? [];
  const accuracy = fix.accuracyMeters > 0 ? ` (±${formatDistance(fix.accuracyMeters)})` : '';
  const spot = `${formatCoordinate(fix, 3)}${accuracy}`;
  return (
    <Column gap="sm">
      <Text variant="caption" color="supporting">
        {matches.length > 0 ? `Rules at ${spot}` : `${spot} is in no published special area.`}
      </Text>
      {matches.map((match) => (
        <SpecialAreaCard key={match.specialArea.id} {...match} />
      ))}
    </Column>
  );
}

function AreaNotice({ specialAreas }: { specialAreas: SpecialArea[] }): ReactNode {
  const names = specialAreas.filter(({ effect }) => effect !== 'info').map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Text variant="caption" color="amber" numberOfLines={3}>
      Hunting is closed or restricted in {[...new Set(names)].join(', ')}.
    </Text>
  );
}

/**
 * The special areas at the screen's position or, without one, those that limit hunting somewhere in
 * the leaf area `areaId`. If the phone cannot tell, it says so.
 */
export function SpecialAreaNotices({ areaId }: { areaId: string }): ReactNode {
  const fix = useRouteFix();
  const { status, value: specialAreas } = useSpecialAreas();
  if (status === 'loading') return null;

  if (specialAreas.length === 0) {
    const [title, advice] =
      status === 'current'
        ? ['Closed areas are not shown', 'Check the regulations booklet.']
        : ['Closed areas are not on this phone yet', 'Connect to get them.'];
    const risk = 'This spot may be in a park or another area where an open hunt is not allowed.';
    return fix ? (
      <Banner compact kind="warning" title={title} message={`${risk} ${advice}`} />
    ) : (
      <Text variant="caption" color="amber">
        {title}. {advice}
      </Text>
    );
  }
  if (!fix) return <AreaNotice specialAreas={listSpecialAreasIn(specialAreas, areaId)} />;
  return (
    <>
      {status === 'outdated' && (
        <Banner
          compact
          kind="warning"
          title="Closed areas have changed"
          message="This spot was checked against the older ones. Connect to get the new ones."
        />
      )}
      <PositionNotices fix={fix} />
    </>
  );
}
