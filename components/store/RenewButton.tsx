import { getYear } from '@ptarmigan/domain/dates/calendarDate';
import { canRenew } from '@ptarmigan/domain/store/renewal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useClock';
import { useWallet } from '@/hooks/useWallet';
import type { WalletCredential } from '@/services/storage/walletStorage';

import { getProductLink } from './storeLinks';

interface RenewButtonProps {
  credential: WalletCredential;
  style?: StyleProp<ViewStyle>;
}

/** Opens the form for next year's licence. Renders nothing unless `credential` can be renewed. */
export function RenewButton({ credential, style }: RenewButtonProps): ReactNode {
  const today = useToday();
  const isRenewable = useWallet(({ credentials }) => canRenew(credential, credentials, today));
  if (!isRenewable) return null;
  const label = `Renew for ${getYear(today) + 1}`;
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${credential.type}, ${credential.name}`}
      icon="update"
      variant="secondary"
      onPress={() => router.navigate(getProductLink(credential.customerId, credential.code))}
      style={style}
    />
  );
}
