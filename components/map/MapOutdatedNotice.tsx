import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeOutdatedStatus } from '@/components/regulations/outdatedText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, spacing } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';
import { useDownloadedRegionIds } from '@/hooks/useInstalledTiles';
import { usePackages } from '@/hooks/usePackages';
import { usePackageStatus } from '@/hooks/usePackageStatus';
import { isPackageBehind } from '@/state/packages/packagesData';

import { MAX_TEXT_SCALE } from './MapFooter';

/** "May be outdated" for the packages that the map reads, in less height than a Banner takes. */
export function MapOutdatedNotice(): ReactNode {
  const regionIds = useDownloadedRegionIds();
  const behindRegionId = usePackages((packages) =>
    regionIds.find((id) => isPackageBehind(packages, id)),
  );
  const status = usePackageStatus(behindRegionId ?? STATEWIDE_PACKAGE_ID);
  const now = useCurrentMinute();
  const message = status && describeOutdatedStatus(status, now);
  if (status === null || message === null) return null;

  const actionLabel = status.isUpdating ? 'Updating' : 'Update';
  return (
    <Row gap="xs" style={styles.notice}>
      <View aria-live="polite" style={styles.text}>
        <Row gap="xs">
          <Icon name="alert-outline" size={14} color="amber" />
          <Text variant="chip" color="amber" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            May be outdated
          </Text>
        </Row>
        <Text variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {message}
        </Text>
      </View>
      <Touchable
        accessibilityLabel={actionLabel}
        onPress={() => status.updatePackage()}
        style={styles.action}
      >
        <Text variant="label" color="amber" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {actionLabel}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, backgroundColor: getTint('amber', 'notice') },
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  action: { justifyContent: 'center' },
});
