import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radii, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'teal' }: IconTileProps): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(tone, 'tile') }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radii.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
