import { getYear } from '@ptarmigan/domain/dates/calendarDate';
import { formatHarvestDate } from '@ptarmigan/domain/harvests/formatHarvest';
import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import { getSpeciesName } from '@ptarmigan/domain/species/speciesTable';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useCatchRecord } from '@/hooks/useCatchRecord';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

import { RecordRow, RecordTable } from './RecordTable';

const PAGE_ENTRY_COUNT = 20;
const STATE_LABELS: Record<Harvest['state'], string> = {
  draft: 'Not sent yet',
  pending: 'Not sent yet',
  rejected: 'Rejected',
  submitted: '',
};

function describeEntry(entry: Harvest): string {
  return [formatHarvestDate(entry), entry.water, STATE_LABELS[entry.state]]
    .filter(Boolean)
    .join(' · ');
}

export function CatchTable({ credential }: { credential: HeldCredential }): ReactNode {
  const today = useToday();
  // Limits are annual, so a permanent licence counts only this year's fish.
  const year = credential.validTo === null ? getYear(today) : null;
  const { entries, totals, isComplete } = useCatchRecord(credential.id, year);
  const [shownCount, setShownCount] = useState(PAGE_ENTRY_COUNT);

  return (
    <RecordTable title={year === null ? 'Catch record' : `Catch record, ${year}`}>
      {!isComplete && (
        <RecordRow
          title="May be incomplete"
          detail="Fish reported earlier may not be on this phone yet."
        />
      )}
      {isComplete && entries.length === 0 && <RecordRow title="No fish recorded" />}
      {totals.map(({ species, count }) => (
        <RecordRow
          key={species}
          title={`${getSpeciesName(species)}, total`}
          value={String(count)}
          isTotal
        />
      ))}
      {entries.slice(0, shownCount).map((entry) => (
        <RecordRow
          key={entry.id}
          title={getSpeciesName(entry.species)}
          detail={describeEntry(entry)}
          value={String(entry.count)}
        />
      ))}
      {entries.length > shownCount && (
        <Touchable
          accessibilityLabel="Earlier fish"
          onPress={() => setShownCount(shownCount + PAGE_ENTRY_COUNT)}
          style={styles.moreButton}
        >
          <Text variant="button" color="lightText" centered>
            Earlier fish
          </Text>
        </Touchable>
      )}
    </RecordTable>
  );
}

const styles = StyleSheet.create({
  moreButton: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.lightBorder },
});
