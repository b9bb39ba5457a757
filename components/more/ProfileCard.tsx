import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, radii } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(' ').map(([letter = '']) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Opens the profile, or the sign-in screen if there is no user. */
export function ProfileCard(): ReactNode {
  const user = useSession((session) => session.user);
  const title = user ? (user.name ?? 'Profile') : 'Sign in';

  return (
    <Touchable
      accessibilityLabel={user ? 'Profile' : 'Sign in'}
      onPress={() => router.navigate(user ? '/profile' : '/sign-in')}
    >
      <Card variant="soft">
        <Row gap="md">
          <View style={styles.avatar}>
            {user?.name ? (
              <Text variant="heading" color="teal" allowFontScaling={false}>
                {getInitials(user.name)}
              </Text>
            ) : (
              <Icon name="account-outline" size={28} color="teal" />
            )}
          </View>
          <Column gap="xs" fill>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="supporting">
              {user?.authSubject ?? 'For your licences and harvest reports'}
            </Text>
          </Column>
          <Icon name="chevron-right" color="faint" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.teal,
    backgroundColor: getTint('teal', 'notice'),
  },
});
