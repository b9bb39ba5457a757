import { describeSignedFields } from '@ptarmigan/domain/credentials/describeFields';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ValidateButton } from '@/components/harvest/ValidateButton';
import { useGutter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import type { HeldCredential } from '@/hooks/useCredentials';

import { CredentialDetails } from './CredentialDetails';
import { FieldGrid } from './FieldGrid';

const MIN_CODE_SIZE = 180;
const MAX_CODE_SIZE = 288;
// Four modules of a version 7 symbol. Every signed code needs a higher version, whose modules are
// smaller, so its margin is at least the four that scanners require.
const QUIET_ZONE_RATIO = 4 / 45;
const MAX_LARGE_NAME_LENGTH = 18;

export function CredentialBody({ credential }: { credential: HeldCredential }): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [headingHeight, setHeadingHeight] = useState(0);
  const [fieldsHeight, setFieldsHeight] = useState(0);
  const isAfterFirstFrame = useAfterFirstFrame();
  // The code shrinks before the fields would need scrolling, whatever the name or the text size.
  const freeHeight = viewportHeight - headingHeight - fieldsHeight;
  const codeSize = Math.max(MIN_CODE_SIZE, Math.min(MAX_CODE_SIZE, freeHeight));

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
      <View
        style={styles.fields}
        onLayout={({ nativeEvent }) => setFieldsHeight(nativeEvent.layout.height)}
      >
        <FieldGrid fields={describeSignedFields(credential)} />
        <ValidateButton credential={credential} />
      </View>
      {isAfterFirstFrame && <CredentialDetails credential={credential} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  heading: { gap: spacing.xs, paddingTop: spacing.md },
  fields: { gap: spacing.md, paddingBottom: spacing.md },
  code: { alignSelf: 'center' },
});
