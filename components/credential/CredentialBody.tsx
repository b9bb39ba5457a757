import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useGutter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { WalletCredential } from '@/services/storage/walletStorage';

import { CredentialDetails } from './CredentialDetails';

const MIN_CODE_SIZE = 180;
const MAX_CODE_SIZE = 288;
// Four modules of a version 7 symbol. Every signed code needs a higher version, whose modules are
// smaller, so its margin is at least the four that scanners require.
const QUIET_ZONE_RATIO = 4 / 45;
const MAX_LARGE_NAME_LENGTH = 18;

export function CredentialBody({ credential }: { credential: WalletCredential }): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [headingHeight, setHeadingHeight] = useState(0);
  // The code shrinks before it would need scrolling, whatever the name's length or the text size.
  const codeSize = Math.max(MIN_CODE_SIZE, Math.min(MAX_CODE_SIZE, viewportHeight - headingHeight));

  return (
    <ScrollView
      tabIndex={0}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, { paddingHorizontal: useGutter() }]}
    >
      <View
        style={styles.heading}
        onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}
      >
        <Text
          variant={credential.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'figure'}
          color="lightText"
          centered
          maxFontSizeMultiplier={1.5}
        >
          {credential.name}
        </Text>
        <Text variant="rowTitle" color="lightText" centered maxFontSizeMultiplier={1.5}>
          {credential.type}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label="Code for an officer to scan"
        style={[styles.code, { width: codeSize, height: codeSize }]}
      >
        <QRCode
          value={credential.signedPayload}
          ecl="M"
          size={codeSize}
          quietZone={codeSize * QUIET_ZONE_RATIO}
        />
      </View>
      <CredentialDetails credential={credential} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  heading: { gap: spacing.xs, paddingTop: spacing.lg },
  code: { alignSelf: 'center' },
});
