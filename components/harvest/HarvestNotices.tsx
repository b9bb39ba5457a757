import { formatMonthDay } from '@ptarmigan/domain/dates/calendarDate';
import { namesCredential, type HarvestFields } from '@ptarmigan/domain/harvests/harvest';
import type { ReactNode } from 'react';

import { AgencyContact } from '@/components/account/AgencyContact';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/useClock';
import { useCredentials } from '@/hooks/useCredentials';
import type { LocalHarvest } from '@/services/harvests/harvestStorage';

import { describeRejection, REVIEW_MESSAGE } from './harvestAppearance';
import { describeReportStatus } from './reportStatusText';

/** Says what has gone wrong with a stored harvest, if anything has. */
export function HarvestNotices({ harvest }: { harvest: LocalHarvest }): ReactNode {
  const { state, disposition, serverId, corruptFields } = harvest;
  const rejection = describeRejection(harvest);
  return (
    <>
      {rejection !== null && (
        <Banner kind="error" title="This report was rejected" message={rejection} />
      )}
      {rejection !== null && serverId !== null && <AgencyContact />}
      {state === 'pending' && serverId !== null && (
        <Banner
          kind="info"
          message="The agency’s server no longer has this report, so it is being sent again."
        />
      )}
      {disposition === 'voided' && (
        <Banner kind="info" message="The agency has voided this report. It no longer counts." />
      )}
      {disposition === 'review' && <Banner kind="warning" message={REVIEW_MESSAGE} />}
      {corruptFields && (
        <Banner
          kind="warning"
          title="This record was damaged"
          message="Check every field before you submit it."
        />
      )}
    </>
  );
}

/** Confirms the validation of each ticket or tag on a draft. */
export function ValidatedNotices({ fields }: { fields: HarvestFields }): ReactNode {
  const today = useToday();
  return useCredentials()
    .filter(({ id, report }) => namesCredential(fields, id) && report === null)
    .map(
      (credential) =>
        credential.validation && (
          <Banner
            key={credential.id}
            kind="success"
            title={`${credential.name}: ${credential.type} validated ${formatMonthDay(credential.validation.date)}`}
            message={['This draft can wait', describeReportStatus(credential, today)]
              .filter(Boolean)
              .join(' · ')}
          />
        ),
    );
}
