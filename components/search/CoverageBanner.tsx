import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import type { SearchCoverage } from '@/hooks/useSearchCoverage';

/** Says which regions search cannot see, and offers to fetch them. */
export function CoverageBanner({ coverage }: { coverage: SearchCoverage }): ReactNode {
  const { missingRegionIds, missingBytes, failure, isOffline, isFetching } = coverage;
  if (missingRegionIds.length === 0 || isFetching) return null;

  const regionWord = missingRegionIds.length === 1 ? 'Region' : 'Regions';
  const remedy = isOffline ? 'Connect to add the rest.' : (failure?.message ?? '');
  return (
    <View style={styles.container}>
      <Banner
        kind={failure && !isOffline ? 'warning' : 'info'}
        title={`${regionWord} ${missingRegionIds.join(', ')} not on this phone`}
        message={`Only towns and units are found there. ${remedy}`.trim()}
        action={{
          label: isOffline ? 'Retry' : `Add ${formatBytes(missingBytes)}`,
          onPress: coverage.fetchMissingRegions,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
