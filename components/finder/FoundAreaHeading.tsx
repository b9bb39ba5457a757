import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import type { AreaHunts } from '@ptarmigan/domain/finder/findHunts';
import { getSpeciesCoverage } from '@ptarmigan/domain/regulations/coverage';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openArea } from '@/components/regulations/regulationNavigation';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useSpecialAreas } from '@/hooks/useDocuments';
import { useHuntFilter } from '@/hooks/useHuntFilter';

import { describeSpecialAreas } from './finderText';

/** Names a leaf area and the special areas that limit its `hunts`, and opens its page. */
export function FoundAreaHeading({ area, hunts }: AreaHunts): ReactNode {
  const { updateFilter } = useHuntFilter();
  const huntedCodes = hunts.flatMap(({ entry }) => entry.speciesCodes);
  const limitsText = describeSpecialAreas(
    useSpecialAreas().value.filter(
      ({ areaIds, speciesCodes }) =>
        areaIds.includes(area.id) && getSpeciesCoverage(speciesCodes, huntedCodes) !== 'none',
    ),
  );
  const countText = formatCount(hunts.length, 'hunt');

  function openFoundArea(): void {
    const years = hunts.map(({ entry }) => getRegulatoryYear(entry.effectiveFrom));
    updateFilter({ regulatoryYear: Math.min(...years), isOpenNow: false });
    openArea(area.id);
  }

  return (
    <Touchable
      accessibilityLabel={[area.name, countText, limitsText].filter(Boolean).join(', ')}
      onPress={openFoundArea}
      style={styles.heading}
    >
      <Row gap="xs">
        <Text variant="heading" style={styles.name}>
          {area.name}
        </Text>
        <Text variant="chip" color="teal">
          {countText}
        </Text>
        <Icon name="chevron-right" color="teal" />
      </Row>
      {limitsText !== '' && (
        <Text variant="detail" color="amber">
          {limitsText}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end', gap: spacing.xs, paddingTop: spacing.md },
  name: { flex: 1 },
});
