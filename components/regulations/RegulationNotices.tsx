import { formatAlaskaDateTime, getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MissingRulesNotice } from '@/components/downloads/MissingRulesNotice';
import { useOutdatedNotice } from '@/components/downloads/useOutdatedNotice';
import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePackages } from '@/hooks/usePackages';

import { SourceLabel } from './SourceLabel';

interface RegulationNoticesProps {
  /** The region that the screen's content comes from. Without it, the whole state. */
  packageId?: string;
  /** Adds the time of day to "Last updated", which then needs a line of its own. */
  includeTime?: boolean;
}

/** Where the rules come from, how old they are, and why they may be outdated. */
export function RegulationNotices({
  packageId,
  includeTime = false,
}: RegulationNoticesProps): ReactNode {
  const publication = usePackages((packages) => packages.publication);
  const notice = useOutdatedNotice();
  if (publication === null) return null;

  const { packages, rules } = publication;
  const region = packages.find(({ id }) => id === packageId);
  const times = (region ? [region] : packages).map(({ publishedAt }) => Date.parse(publishedAt));
  const publicationTime = new Date(Math.max(...times));
  const lastUpdated = includeTime
    ? formatAlaskaDateTime(publicationTime)
    : formatDate(getAlaskaDate(publicationTime));
  return (
    <Column gap="sm" style={styles.notices}>
      <Row gap="xs" wrap style={styles.provenance}>
        <SourceLabel source={rules.source} />
        <Text variant="caption" color="faint">
          Last updated {lastUpdated}
        </Text>
      </Row>
      {notice && <Banner compact kind="warning" title="May be outdated" {...notice} />}
      {!region && <MissingRulesNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { maxWidth: '100%' },
  provenance: { justifyContent: 'space-between' },
});
