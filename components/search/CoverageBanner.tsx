import { formatBytes } from '@ptarmigan/domain/text/formatBytes';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { SearchCoverage } from '@/hooks/useSearchCoverage';

export function CoverageSummary({ coverage }: { coverage: SearchCoverage }): ReactNode {
  return (
    <Text variant="caption" color="blue">
      Limited results: {formatCount(coverage.missingRegionIds.length, 'region')} not on this phone
    </Text>
  );
}

/** Says which regions search cannot see, and offers to fetch them. */
export function CoverageBanner({ coverage }: { coverage: SearchCoverage }): ReactNode {
  const { missingRegionIds, missingBytes, failure, isOffline, fetchMissingRegions } = coverage;
  const regionWord = missingRegionIds.length === 1 ? 'Region' : 'Regions';
  const remedy = isOffline ? 'Connect to add them.' : (failure?.message ?? '');
  return (
    <Banner
      kind={failure && !isOffline ? 'warning' : 'info'}
      title={`${regionWord} ${missingRegionIds.join(', ')} not on this phone`}
      message={`Hunt codes, creeks, lakes and peaks there are left out. ${remedy}`.trim()}
      action={{ label: `Add ${formatBytes(missingBytes)}`, onPress: fetchMissingRegions }}
    />
  );
}
