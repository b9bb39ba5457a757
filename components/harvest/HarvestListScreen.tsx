import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import type { Validation } from '@ptarmigan/domain/harvests/validation';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { TabScreen, useGutter } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, radii, spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHarvests } from '@/hooks/useHarvests';
import { groupHarvests, listUnsentValidations } from '@/state/harvestSelectors';

import { HarvestCard } from './HarvestCard';
import { NEW_HARVEST_ID, openHarvest } from './harvestNavigation';
import { QueueBanner } from './QueueBanner';
import { UnreadableCard } from './UnreadableCard';
import { ValidationCard } from './ValidationCard';

const FAB_SIZE = 56;

type ListItem =
  | { type: 'heading'; id: string; count: number }
  | { type: 'harvest'; id: string; harvest: Harvest }
  | { type: 'validation'; id: string; validation: Validation }
  | { type: 'unreadable'; id: string };

function buildSection(
  title: string,
  harvests: Harvest[],
  validations: Validation[],
  unreadableIds: string[],
): ListItem[] {
  const items = [
    ...unreadableIds.map((id): ListItem => ({ type: 'unreadable', id })),
    ...validations.map((validation): ListItem => ({
      type: 'validation',
      id: validation.id,
      validation,
    })),
    ...harvests.map((harvest): ListItem => ({ type: 'harvest', id: harvest.id, harvest })),
  ];
  return items.length > 0 ? [{ type: 'heading', id: title, count: items.length }, ...items] : [];
}

function useListItems(): ListItem[] {
  const { localHarvests, validations, history, unreadableIds } = useHarvests(
    (harvests) => harvests,
  );
  return useMemo(() => {
    const { unsent, submitted } = groupHarvests({ localHarvests, history });
    const validationsInReview = validations.filter(({ disposition }) => disposition === 'review');
    return [
      ...buildSection(
        'Not sent',
        unsent,
        listUnsentValidations({ validations, localHarvests }),
        unreadableIds,
      ),
      ...buildSection('Sent', submitted, validationsInReview, []),
    ];
  }, [localHarvests, validations, history, unreadableIds]);
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View style={styles.item}>
      {item.type === 'heading' && <SectionLabel title={item.id} count={item.count} />}
      {item.type === 'harvest' && <HarvestCard harvest={item.harvest} />}
      {item.type === 'validation' && <ValidationCard key={item.id} validation={item.validation} />}
      {item.type === 'unreadable' && <UnreadableCard key={item.id} id={item.id} />}
    </View>
  );
}

function ListNotices(): ReactNode {
  const { loadStatus, history, isUpdatingHistory, syncWithServer } = useHarvests(
    (harvests) => harvests,
  );
  const retryAction = { label: 'Retry', onPress: syncWithServer };
  return (
    <Column style={styles.notices}>
      <QueueBanner />
      {loadStatus === 'failed' && (
        <Banner
          kind="error"
          title="This phone’s storage could not be read"
          message="Unsent harvests are not listed. Nothing has been deleted."
          action={retryAction}
        />
      )}
      {history?.isComplete === false && !isUpdatingHistory && (
        <Banner
          kind="info"
          message="Reports that you sent earlier may be missing here until you connect."
          action={retryAction}
        />
      )}
      {history && history.unknownCount > 0 && (
        <Banner
          kind="info"
          message={`Update the app to see ${formatCount(history.unknownCount, 'more report')}.`}
        />
      )}
    </Column>
  );
}

function EmptyList(): ReactNode {
  const { loadStatus, history, isUpdatingHistory } = useHarvests((harvests) => harvests);
  if (loadStatus === 'loading' || !history || (!history.isComplete && isUpdatingHistory)) {
    return <LoadingState message="Getting your harvests" />;
  }
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={loadStatus === 'loaded' && history.isComplete ? 'No harvests yet' : 'Nothing to show'}
      message="Record a kill or a catch on the spot. The report is sent when you have a signal."
    >
      <Button label="Record a harvest" onPress={() => openHarvest(NEW_HARVEST_ID)} />
    </EmptyState>
  );
}

export function HarvestListScreen(): ReactNode {
  const items = useListItems();
  const loadHistory = useHarvests((harvests) => harvests.loadHistory);
  const refresh = useAsyncAction(useHarvests((harvests) => harvests.syncWithServer));
  const gutter = useGutter();
  useEffect(() => void loadHistory(), [loadHistory]);

  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      tintColor={colors.teal}
    />
  );
  return (
    <View style={styles.screen}>
      {items.length === 0 ? (
        <TabScreen title="Harvest" refreshControl={refreshControl}>
          <ListNotices />
          <EmptyList />
        </TabScreen>
      ) : (
        <TabScreen title="Harvest" scrollable={false}>
          <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={({ type, id }) => `${type}/${id}`}
            getItemType={({ type }) => type}
            ListHeaderComponent={ListNotices}
            refreshControl={refreshControl}
            // The default keeps the old first row in view, which hides a new record above it.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ ...styles.list, paddingHorizontal: gutter }}
          />
        </TabScreen>
      )}
      <Touchable
        accessibilityLabel="New harvest"
        onPress={() => openHarvest(NEW_HARVEST_ID)}
        style={[styles.fab, { right: gutter }]}
      >
        <Icon name="plus" size={28} color="page" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { paddingBottom: FAB_SIZE + spacing.xl },
  notices: { paddingBottom: spacing.xs },
  item: { paddingBottom: spacing.md },
  fab: {
    position: 'absolute',
    bottom: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.teal,
    boxShadow: `0 0 12px ${getTint('teal', 'border')}`,
  },
});
