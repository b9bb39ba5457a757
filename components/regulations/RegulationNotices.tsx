import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import type { OutdatedReason } from '@ptarmigan/domain/downloads/outdated';
import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';
import { usePackageStatus } from '@/hooks/usePackageStatus';

interface RegulationNoticesProps {
  /** The package that the screen's content comes from. If it is not held, the statewide one. */
  packageId?: string;
}

function describeOutdatedReason(reason: OutdatedReason, confirmedAge: string): string {
  switch (reason) {
    case 'behind':
      return 'A newer version has been published.';
    case 'unconfirmed':
      return `Last checked ${confirmedAge}.`;
    case 'unreachable':
      return `No connection. Checked ${confirmedAge}.`;
  }
}

/** Where a package's rules come from, how old they are, and why they may be outdated. */
export function RegulationNotices({
  packageId = STATEWIDE_PACKAGE_ID,
}: RegulationNoticesProps): ReactNode {
  const packageStatus = usePackageStatus(packageId);
  const statewideStatus = usePackageStatus(STATEWIDE_PACKAGE_ID);
  const status = packageStatus ?? statewideStatus;
  const now = useCurrentMinute();
  if (status === null) return null;

  const { source, publishedAt, confirmedAt, outdatedReason, errorMessage } = status;
  const sourceColor = source.official ? 'supporting' : 'amber';
  return (
    <Column gap="sm">
      <Row wrap style={styles.provenance}>
        <Row gap="xs" style={styles.source}>
          <Icon
            name={source.official ? 'check-decagram-outline' : 'flask-outline'}
            size={14}
            color={sourceColor}
          />
          <Text variant="chip" color={sourceColor} style={styles.source}>
            {source.official ? `Source: ${source.text ?? 'official'}` : 'Sample data, not the law'}
          </Text>
        </Row>
        <Text variant="caption" color="faint">
          Last updated {formatDate(getAlaskaDate(new Date(publishedAt)))}
        </Text>
      </Row>
      {outdatedReason !== null && (
        <Banner
          kind="warning"
          title="May be outdated"
          message={[
            describeOutdatedReason(outdatedReason, formatAge(confirmedAt, now)),
            errorMessage,
          ]
            .join(' ')
            .trim()}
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
  provenance: { justifyContent: 'space-between', rowGap: spacing.xs },
  source: { flexShrink: 1 },
});
