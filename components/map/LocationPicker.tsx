import { formatCoordinate } from '@ptarmigan/domain/geo/formatCoordinate';
import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { isWithinPanLimits, type MapCamera } from '@ptarmigan/domain/map/camera';
import type { MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RulesGate } from '@/components/downloads/RulesGate';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing, touchTargets } from '@/constants/theme';
import { useWatchedFix } from '@/hooks/useLocation';

import { MapCanvas } from './MapCanvas';
import { MapFooter } from './MapFooter';
import { MapOfflineNotice } from './MapOfflineNotice';

const TITLE = 'Pick on the map';
const COORDINATE_DECIMAL_COUNT = 4;
/** Below this zoom a fingertip covers many miles, so a press also zooms in for a second look. */
const MIN_PICKING_ZOOM = 7;

interface LocationPickerProps {
  visible: boolean;
  initialCoordinate: Coordinate | null;
  onPick: (coordinate: Coordinate) => void;
  onDismiss: () => void;
}

function PickerContent({
  initialCoordinate,
  onPick,
  onDismiss,
}: Omit<LocationPickerProps, 'visible'>): ReactNode {
  const position = useWatchedFix();
  const [shownCamera, setShownCamera] = useState<MapCamera | null>(null);
  const { top, bottom } = useSafeAreaInsets();
  const [coordinate, setCoordinate] = useState(
    initialCoordinate && isWithinPanLimits(initialCoordinate) ? initialCoordinate : null,
  );
  const [target, setTarget] = useState<MapTarget | null>(
    coordinate && { kind: 'place', name: null, coordinate },
  );

  function markCoordinate(pressedCoordinate: Coordinate, { zoom }: MapCamera): void {
    if (!isWithinPanLimits(pressedCoordinate)) return;
    setCoordinate(pressedCoordinate);
    if (zoom < MIN_PICKING_ZOOM) {
      setTarget({ kind: 'place', name: null, coordinate: pressedCoordinate });
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <Row style={styles.header}>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onDismiss} />
        <View style={styles.title}>
          <Text variant="heading" role="heading" centered>
            {TITLE}
          </Text>
          <Text variant="detail" color="supporting" centered aria-live="polite">
            {coordinate ? formatCoordinate(coordinate, COORDINATE_DECIMAL_COUNT) : 'Tap the spot'}
          </Text>
        </View>
      </Row>
      <RulesGate document="outlines">
        <MapCanvas
          target={target}
          position={position}
          marker={coordinate}
          onPress={markCoordinate}
          onCameraChange={setShownCamera}
          onLocate={setCoordinate}
        />
        <MapOfflineNotice camera={shownCamera} />
        <MapFooter />
        <Column style={styles.actions}>
          <Button
            label="Use this location"
            variant="prominent"
            disabled={coordinate === null}
            onPress={() => coordinate && onPick(coordinate)}
          />
        </Column>
      </RulesGate>
    </View>
  );
}

/** A full-screen map on which the user marks one coordinate. It works offline. */
export function LocationPicker({ visible, ...props }: LocationPickerProps): ReactNode {
  return (
    <Modal
      visible={visible}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onDismiss}
      aria-label={TITLE}
    >
      <PickerContent {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { padding: spacing.sm },
  title: { flex: 1, paddingRight: touchTargets.regular + spacing.sm },
  actions: { padding: spacing.md, paddingTop: spacing.xs },
});
