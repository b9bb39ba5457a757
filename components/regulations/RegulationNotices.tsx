import { formatAlaskaDateTime, getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentMinute } from '@/hooks/useClock';
import { usePackageStatus } from '@/hooks/usePackageStatus';

import { describeOutdatedStatus } from './outdatedText';
import { SourceLabel } from './SourceLabel';

interface RegulationNoticesProps {
  /** The package that the screen's content comes from. If it is not held, the statewide one. */
  packageId?: string;
  /** Adds the time of day to "Last updated", which then needs a line of its own. */
  includeTime?: boolean;
}

/** Where a package's rules come from, how old they are, and why they may be outdated. */
export function RegulationNotices({
  packageId = STATEWIDE_PACKAGE_ID,
  includeTime = false,
}: RegulationNoticesProps): ReactNode {
  const packageStatus = usePackageStatus(packageId);
  const statewideStatus = usePackageStatus(STATEWIDE_PACKAGE_ID);
  const status = packageStatus ?? statewideStatus;
  const now = useCurrentMinute();
  if (status === null) return null;

  const { source, publishedAt } = status;
  const outdatedMessage = describeOutdatedStatus(status, now);
  const publicationTime = new Date(publishedAt);
  const lastUpdated = includeTime
    ? formatAlaskaDateTime(publicationTime)
    : formatDate(getAlaskaDate(publicationTime));
  return (
    <Column gap="sm" style={styles.notices}>
      <Row gap="xs" wrap style={styles.provenance}>
        <SourceLabel source={source} />
        <Text variant="caption" color="faint">
          Last updated {lastUpdated}
        </Text>
      </Row>
      {outdatedMessage !== null && (
        <Banner
          kind="warning"
          title="May be outdated"
          message={outdatedMessage}
          action={{
            label: status.isUpdating ? 'Updating' : 'Update',
            onPress: status.updatePackage,
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { maxWidth: '100%' },
  provenance: { justifyContent: 'space-between' },
});
