import type { LabelledValue } from '@ptarmigan/domain/credentials/describeFields';
import { isHuntingLicence } from '@ptarmigan/domain/credentials/relatedCredentials';
import {
  formatAlaskaDateTime,
  formatAlaskaTime,
  getAlaskaDate,
} from '@ptarmigan/domain/dates/alaskaTime';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { hasCatchRecord } from '@ptarmigan/domain/harvests/catchRecord';
import { formatPrice } from '@ptarmigan/domain/store/price';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReportButton } from '@/components/harvest/ReportButton';
import { describeReportStatus } from '@/components/harvest/reportStatusText';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';
import { useWallet } from '@/hooks/useWallet';

import { CatchTable } from './CatchTable';
import { FieldGrid } from './FieldGrid';
import { TicketTable } from './TicketTable';

function describePurchase({ signature, surcharge }: HeldCredential): LabelledValue[] {
  const fields: LabelledValue[] = [];
  if (signature) {
    const signedAt = new Date(signature.signedAt);
    fields.push(
      { label: 'Signed by', value: signature.name },
      {
        label: 'Signed on',
        value: `${formatDate(getAlaskaDate(signedAt))}\n${formatAlaskaTime(signedAt)}`,
      },
    );
  }
  if (surcharge) fields.push({ label: 'Surcharge included', value: formatPrice(surcharge) });
  return fields;
}

/** What the document says beyond its signed fields. */
export function CredentialDetails({ credential }: { credential: HeldCredential }): ReactNode {
  const issuer = useWallet((wallet) => wallet.lastSync?.issuer);
  const reportStatus = describeReportStatus(credential, useToday());
  const purchaseFields = describePurchase(credential);
  return (
    <Column>
      {purchaseFields.length > 0 && <FieldGrid fields={purchaseFields} />}
      {isHuntingLicence(credential) && <TicketTable licence={credential} />}
      <ReportButton credential={credential} variant="primary" />
      {reportStatus !== null && (
        <Text variant="detailStrong" color="lightText" centered>
          {reportStatus}
        </Text>
      )}
      {hasCatchRecord(credential) && <CatchTable credential={credential} />}
      <View>
        {issuer !== undefined && (
          <Text variant="detailStrong" color="lightText" centered>
            Issued by {issuer}
          </Text>
        )}
        <Text variant="detail" color="lightSupporting" centered>
          Last checked {formatAlaskaDateTime(new Date(credential.fetchedAt))}
        </Text>
      </View>
    </Column>
  );
}
