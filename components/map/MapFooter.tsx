import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceLabel } from '@/components/regulations/SourceLabel';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, fontFamilies, spacing } from '@/constants/theme';
import { useRules } from '@/hooks/useRules';
import { useBaseMap } from '@/hooks/useTileLayers';

import { MapKey } from './MapKey';

// Larger text would leave little room for the map.
export const MAX_TEXT_SCALE = 1.3;

/** The boundaries' source, the credits, and the key, which has the credits in full. */
export function MapFooter(): ReactNode {
  const { source } = useRules();
  const baseMap = useBaseMap();
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  return (
    <Row style={styles.footer}>
      <View style={styles.sources}>
        <SourceLabel source={source} />
        <Text
          variant="tabLabel"
          color="faint"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.credits}
        >
          {baseMap ? baseMap.attribution : 'No base map published'}
        </Text>
      </View>
      <Touchable accessibilityLabel="Map key" onPress={() => setIsKeyOpen(true)} style={styles.key}>
        <Icon name="format-list-bulleted" size={18} color="teal" />
        <Text variant="label" color="teal" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          Key
        </Text>
      </Touchable>
      {isKeyOpen && <MapKey onDismiss={() => setIsKeyOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, borderTopWidth: 1, borderTopColor: colors.softHairline },
  sources: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  credits: { fontFamily: fontFamilies.regular },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
