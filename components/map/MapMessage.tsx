import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/constants/theme';

import { MapPanel } from './MapPanel';

interface MapMessageProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  onDismiss: () => void;
}

export function MapMessage({
  text,
  icon = 'information-outline',
  tone = 'blue',
  onDismiss,
}: MapMessageProps): ReactNode {
  return (
    <MapPanel aria-live="polite" style={styles.panel}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detailStrong" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon="close"
        color="supporting"
        accessibilityLabel="Dismiss"
        onPress={onDismiss}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  text: { flexShrink: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
});
