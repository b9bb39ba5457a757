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
import { useCredentials, type HeldCredential } from '@/hooks/useCredentials';

interface SwitchButtonProps {
  credential: HeldCredential;
  label: string;
  selected: boolean;
}

const BUTTON_WIDTH = 136;
const ITEM_WIDTH = BUTTON_WIDTH + spacing.sm;
const VISIBLE_BUTTON_COUNT = 3;
const NUMBER_SUFFIX_LENGTH = 4;

/** The type, with the end of the number if another credential has the same type. */
function getLabel({ id, type, number }: HeldCredential, credentials: HeldCredential[]): string {
  const isTypeRepeated = credentials.some((other) => other.type === type && other.id !== id);
  return isTypeRepeated ? `${type} …${number.slice(-NUMBER_SUFFIX_LENGTH)}` : type;
}

function SwitchButton({ credential, label, selected }: SwitchButtonProps): ReactNode {
  const color = selected ? 'lightPage' : 'lightText';
  return (
    <Touchable
      accessibilityLabel={`${selected ? 'Showing' : 'Switch to'} ${label}`}
      onPress={() => router.setParams({ id: credential.id })}
      style={[styles.button, selected && styles.selectedButton]}
    >
      <Icon name={KIND_APPEARANCES[credential.kind].icon} size={18} color={color} />
      <Text
        variant="chip"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The holder's valid credentials, in an order that does not change as they are switched. */
export function CredentialSwitcher({ currentId }: { currentId: string }): ReactNode {
  const credentials = useCredentials();
  const { valid } = groupCredentials(credentials, useToday());
  if (valid.every(({ id }) => id === currentId)) return null;

  const currentIndex = valid.findIndex(({ id }) => id === currentId);
  return (
    <FlatList
      horizontal
      data={valid}
      initialNumToRender={VISIBLE_BUTTON_COUNT}
      initialScrollIndex={Math.max(0, currentIndex - 1)}
      getItemLayout={(_data, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <SwitchButton
          credential={item}
          label={getLabel(item, valid)}
          selected={item.id === currentId}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingLeft: spacing.sm, paddingBottom: spacing.sm },
  button: {
    width: BUTTON_WIDTH,
    minHeight: touchTargets.gloved,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.lightBorder,
    backgroundColor: colors.lightPage,
  },
  selectedButton: { borderColor: colors.lightText, backgroundColor: colors.lightText },
  label: { flexShrink: 1 },
});
