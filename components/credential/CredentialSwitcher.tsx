import { groupCredentials } from '@ptarmigan/domain/credentials/walletGroups';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_APPEARANCES } from '@/components/wallet/kindAppearance';
import { colors, radii, spacing, touchTargets } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useWallet } from '@/hooks/useWallet';
import type { WalletCredential } from '@/services/storage/walletStorage';

interface SwitchButtonProps {
  credential: WalletCredential;
  selected: boolean;
}

function SwitchButton({ credential, selected }: SwitchButtonProps): ReactNode {
  const color = selected ? 'lightPage' : 'lightText';
  return (
    <Touchable
      accessibilityLabel={`${selected ? 'Showing' : 'Switch to'} ${credential.type}`}
      onPress={() => router.setParams({ id: credential.id })}
      style={[styles.button, selected && styles.selectedButton]}
    >
      <Icon name={KIND_APPEARANCES[credential.kind].icon} color={color} />
      <Text
        variant="chip"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {credential.type}
      </Text>
    </Touchable>
  );
}

/** The holder's valid credentials, in an order that does not change as they are switched. */
export function CredentialSwitcher({ currentId }: { currentId: string }): ReactNode {
  const credentials = useWallet((wallet) => wallet.credentials);
  const { valid } = groupCredentials(credentials, useToday());
  if (valid.every(({ id }) => id === currentId)) return null;

  return (
    <FlatList
      horizontal
      data={valid}
      initialNumToRender={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <SwitchButton credential={item} selected={item.id === currentId} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  button: {
    maxWidth: 164,
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.lightBorder,
    backgroundColor: colors.lightPage,
  },
  selectedButton: { borderColor: colors.lightText, backgroundColor: colors.lightText },
  label: { flexShrink: 1 },
});
