import { describeSignedFields } from '@ptarmigan/domain/credentials/describeFields';
import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { LOCKING_TAG_NOTE } from '@/components/wallet/kindAppearance';
import { colors, spacing } from '@/constants/theme';
import { useWallet } from '@/hooks/useWallet';
import type { WalletCredential } from '@/services/storage/walletStorage';

export function CredentialDetails({ credential }: { credential: WalletCredential }): ReactNode {
  const issuer = useWallet((wallet) => wallet.lastSync?.issuer);
  return (
    <Column>
      {credential.kind === 'lockingTag' && (
        <Text variant="detailStrong" color="lightText" centered>
          {LOCKING_TAG_NOTE}
        </Text>
      )}
      <View style={styles.grid}>
        {describeSignedFields(credential).map(({ label, value }, index) => (
          <View key={label} accessible style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
            <Text variant="label" color="lightSupporting">
              {label}
            </Text>
            <Text variant="rowTitle" color="lightText" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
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

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.lightBorder,
  },
  leftCell: { width: '56%', gap: 2, paddingRight: spacing.sm },
  rightCell: { width: '44%', gap: 2 },
  value: { fontVariant: ['tabular-nums'] },
});
