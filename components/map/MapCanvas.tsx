import type { Coordinate, LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { MapCamera, ViewportSize } from '@ptarmigan/domain/map/camera';
import type { ScreenBox } from '@ptarmigan/domain/map/labelBox';
import type { MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { colors, spacing, touchTargets } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useTileLayers, useTileRevision } from '@/hooks/useTileLayers';

import { LocateControl, ZoomControl } from './MapControls';
import { MapMessage } from './MapMessage';
import { SCALE_BAR_SIZE, ScaleBar } from './ScaleBar';
import { useMapCamera } from './useMapCamera';
import { useMapFeatures } from './useMapFeatures';

/** Leaves Apple's logo uncovered, as its terms require. */
const LOGO_CLEARANCE_POINTS = 36;
/** Three buttons, with their gaps and borders. */
const CONTROLS_SIZE = {
  width: touchTargets.regular + 2,
  height: 3 * touchTargets.regular + spacing.lg,
};

interface MapCanvasProps {
  target: MapTarget | null;
  position: LocationFix | null;
  marker: Coordinate | null;
  onPress: (coordinate: Coordinate, camera: MapCamera) => void;
  onCameraChange: (camera: MapCamera) => void;
  /** Called by "Show my position". Without it, that button makes the map follow the position. */
  onLocate?: (coordinate: Coordinate) => void;
  /** Floats above the top of the map. */
  children?: ReactNode;
}

/** What the messages, the scale bar and the buttons cover. */
function listControlBoxes({ width, height }: ViewportSize, messagesHeight: number): ScreenBox[] {
  const bottom = height - LOGO_CLEARANCE_POINTS;
  const left = spacing.md;
  const right = width - spacing.md;
  return [
    { left, top: 0, right, bottom: messagesHeight > 0 ? spacing.md + messagesHeight : 0 },
    { left, top: bottom - SCALE_BAR_SIZE.height, right: left + SCALE_BAR_SIZE.width, bottom },
    { left: right - CONTROLS_SIZE.width, top: bottom - CONTROLS_SIZE.height, right, bottom },
  ];
}

function MeasuredMap({ size, ...props }: MapCanvasProps & { size: ViewportSize }): ReactNode {
  const { target, position, marker, onPress, onCameraChange, onLocate, children } = props;
  const { MapView } = useApp().device;
  const { camera, moveCamera, showCoordinate, isFollowing, setIsFollowing } = useMapCamera(
    target,
    position,
    size,
  );
  const [locateMessage, setLocateMessage] = useState<string | null>(null);
  const [messagesHeight, setMessagesHeight] = useState(0);
  const controlBoxes = useMemo(
    () => listControlBoxes(size, messagesHeight),
    [size, messagesHeight],
  );
  const features = useMapFeatures({ camera, size, target, position, marker, controlBoxes });
  const tileLayers = useTileLayers();
  const tileRevision = useTileRevision();
  const isAnimated = !useReduceMotion();
  useEffect(() => onCameraChange(camera), [onCameraChange, camera]);

  function showPosition(coordinate: Coordinate): void {
    setLocateMessage(null);
    showCoordinate(coordinate);
    if (onLocate) onLocate(coordinate);
    else setIsFollowing(true);
  }

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          {...features}
          size={size}
          tileLayers={tileLayers}
          tileRevision={tileRevision}
          camera={camera}
          isAnimated={isAnimated}
          onDrag={() => setIsFollowing(false)}
          onCameraChange={moveCamera}
          onPress={(coordinate) => onPress(coordinate, camera)}
        />
      </View>
      <View style={styles.scale}>
        <ScaleBar camera={camera} />
      </View>
      <Column
        gap="sm"
        style={styles.messages}
        onLayout={({ nativeEvent }) => setMessagesHeight(nativeEvent.layout.height)}
      >
        {children}
        {locateMessage !== null && (
          <MapMessage text={locateMessage} onDismiss={() => setLocateMessage(null)} />
        )}
      </Column>
      <Column gap="sm" style={styles.controls}>
        <ZoomControl zoom={camera.zoom} onChange={(zoom) => moveCamera({ ...camera, zoom })} />
        <LocateControl
          position={position}
          isFollowing={isFollowing}
          onLocate={showPosition}
          onStopFollowing={() => setIsFollowing(false)}
          onFailure={setLocateMessage}
        />
      </Column>
    </>
  );
}

/** The map with its boundaries, position and controls. Render it below a RulesGate. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const [size, setSize] = useState<ViewportSize | null>(null);
  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can measure zero.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
  messages: { zIndex: 1, margin: spacing.md, pointerEvents: 'box-none' },
  scale: {
    position: 'absolute',
    left: spacing.md,
    bottom: LOGO_CLEARANCE_POINTS,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: spacing.md, bottom: LOGO_CLEARANCE_POINTS },
});
