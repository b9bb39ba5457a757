import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_APPEARANCES } from '@/components/wallet/kindAppearance';
import { colors, radii, spacing, touchTargets } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useCredentials, type HeldCredential } from '@/hooks/useCredentials';

import { findNextDocument } from './documentSections';
import { DocumentSheet } from './DocumentSheet';

const MAX_FONT_SCALE = 1.3;

function showCredential(id: string): void {
  router.setParams({ id });
}

function NextButton({ current, next }: Record<'current' | 'next', HeldCredential>): ReactNode {
  const detail = next.customerId === current.customerId ? next.number : next.name;
  return (
    <Touchable
      accessibilityLabel={`Switch to ${next.type}, ${detail}`}
      onPress={() => showCredential(next.id)}
      style={[styles.button, styles.fill]}
    >
      <Icon name={KIND_APPEARANCES[next.kind].icon} color="lightText" />
      <View style={styles.fill}>
        <Text
          variant="chip"
          color="lightText"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {next.type}
        </Text>
        <Text
          variant="caption"
          color="lightSupporting"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="lightText" />
    </Touchable>
  );
}

/** The most closely related document is one tap away, and any other is two. */
export function CredentialSwitcher({ current }: { current: HeldCredential }): ReactNode {
  const credentials = useCredentials();
  const next = findNextDocument(current, credentials, useToday());
  const [isListOpen, setIsListOpen] = useState(false);
  if (credentials.length === 1) return null;

  const listLabel = `All ${credentials.length}`;
  return (
    <View style={styles.bar}>
      {next && <NextButton current={current} next={next} />}
      <Touchable
        accessibilityLabel={`${listLabel} documents`}
        onPress={() => setIsListOpen(true)}
        style={[styles.button, styles.listButton, !next && styles.fill]}
      >
        <Icon name="format-list-bulleted" color="lightPage" />
        <Text variant="button" color="lightPage" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {listLabel}
        </Text>
      </Touchable>
      {isListOpen && (
        <DocumentSheet
          current={current}
          onSelect={(id) => {
            setIsListOpen(false);
            showCredential(id);
          }}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
  fill: { flex: 1 },
  button: {
    minHeight: touchTargets.gloved + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.lightText,
    backgroundColor: colors.lightPage,
  },
  listButton: { backgroundColor: colors.lightText },
});
