import type { ReactNode } from 'react';
import { Modal, SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_APPEARANCES } from '@/components/wallet/kindAppearance';
import { colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useCredentials, type HeldCredential } from '@/hooks/useCredentials';
import { usePeople } from '@/hooks/usePeople';

import { listDocumentSections } from './documentSections';
import { useStatusLabel } from './useStatusLabel';

interface DocumentRowProps {
  credential: HeldCredential;
  isCurrent: boolean;
  onPress: () => void;
}

interface DocumentSheetProps {
  current: HeldCredential;
  onSelect: (id: string) => void;
  onDismiss: () => void;
}

const TITLE = 'All documents';

function DocumentRow({ credential, isCurrent, onPress }: DocumentRowProps): ReactNode {
  const { kind, type, number, name } = credential;
  const detail = `${number} · ${useStatusLabel(credential)}`;
  const color = isCurrent ? 'lightPage' : 'lightText';
  return (
    <Touchable
      accessibilityLabel={[type, detail, name, ...(isCurrent ? ['showing'] : [])].join(', ')}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Icon name={KIND_APPEARANCES[kind].icon} size={24} color={color} />
      <View style={styles.fill}>
        <Text variant="rowTitle" color={color}>
          {type}
        </Text>
        <Text variant="detail" color={isCurrent ? color : 'lightSupporting'}>
          {detail}
        </Text>
      </View>
      <Icon name={isCurrent ? 'eye-outline' : 'chevron-right'} color={color} />
    </Touchable>
  );
}

export function DocumentSheet({ current, onSelect, onDismiss }: DocumentSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const sections = listDocumentSections(current, useCredentials(), usePeople(), useToday());

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss} aria-label={TITLE}>
      <View style={styles.scrim}>
        <View
          style={styles.fill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View style={styles.sheet}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" color="lightText" style={styles.fill}>
              {TITLE}
            </Text>
            <IconButton
              icon="chevron-down"
              color="lightText"
              accessibilityLabel="Hide the list"
              onPress={onDismiss}
            />
          </Row>
          <SectionList
            sections={sections}
            stickySectionHeadersEnabled
            contentContainerStyle={{ paddingBottom: bottom }}
            renderSectionHeader={({ section }) => (
              <Text variant="label" role="heading" color="lightText" style={styles.sectionTitle}>
                {section.title}
              </Text>
            )}
            renderItem={({ item }) => (
              <DocumentRow
                credential={item}
                isCurrent={item.id === current.id}
                onPress={() => onSelect(item.id)}
              />
            )}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '85%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.lightPage,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  sectionTitle: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.lightPanel,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.lightPanel,
  },
  currentRow: { backgroundColor: colors.lightText },
});
