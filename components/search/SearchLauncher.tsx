import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InputFrame } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

import { openSearch, type SearchTarget } from './searchNavigation';

export const SEARCH_LABEL = 'Search places, units, hunts';

/** Looks like a search field and opens the search screen. */
export function SearchLauncher({ target }: { target?: SearchTarget }): ReactNode {
  // On the Map, the launcher shares its row with Near me.
  const text = target === 'map' ? 'Search places' : SEARCH_LABEL;
  return (
    <Touchable accessibilityLabel={SEARCH_LABEL} onPress={() => openSearch(target)}>
      <InputFrame>
        <Row gap="md" fill style={styles.content}>
          <Icon name="magnify" color="faint" />
          <Text color="faint" numberOfLines={1} style={styles.label}>
            {text}
          </Text>
        </Row>
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  label: { flex: 1 },
});
