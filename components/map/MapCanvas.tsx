import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { clampCamera, type MapCamera, type ViewportSize } from '@ptarmigan/domain/map/camera';
import { frameTarget, PLACE_ZOOM, type MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import type { MapViewProps } from '@/device/mapView';
import { useWatchedFix } from '@/hooks/useLocation';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useTileLayers, useBaseMap } from '@/hooks/useTileLayers';

import { LocateControl, ZoomControl } from './MapControls';
import { MapMessage } from './MapMessage';
import { ScaleBar } from './ScaleBar';
import { useMapFeatures } from './useMapFeatures';

/** How many zooms past the sharpest tiles the user may go. */
const OVERZOOM_LEVELS = 3;
/** Leaves Apple's and Google's logos uncovered, as their terms require. */
const LOGO_CLEARANCE_POINTS = 36;

interface MapCanvasProps {
  MapView: ComponentType<MapViewProps>;
  /** The camera frames each new target. It stays where it is when the target becomes null. */
  target: MapTarget | null;
  marker: Coordinate | null;
  onPress: (coordinate: Coordinate, camera: MapCamera) => void;
  /** Floats above the top of the map. */
  children?: ReactNode;
}

function MeasuredMap({
  MapView,
  size,
  target,
  marker,
  onPress,
  children,
}: MapCanvasProps & { size: ViewportSize }): ReactNode {
  const tiles = useBaseMap();
  const maxZoom = Math.max(tiles?.maxZoom ?? 0, PLACE_ZOOM) + OVERZOOM_LEVELS;
  const [camera, setCamera] = useState(() => clampCamera(frameTarget(target, size), maxZoom));
  const [framedTarget, setFramedTarget] = useState(target);
  const [viewKey, setViewKey] = useState(0);
  const [locateMessage, setLocateMessage] = useState<string | null>(null);
  const position = useWatchedFix();
  const tileLayers = useTileLayers();
  const features = useMapFeatures(camera, size, target?.kind === 'areas' ? target.areas : []);
  const isAnimated = !useReduceMotion();

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(clampCamera(nextCamera, maxZoom));
  }

  if (target && target !== framedTarget) {
    setFramedTarget(target);
    moveCamera(frameTarget(target, size));
    // A link arrives while the map is hidden, and Android's view restores its old camera when shown.
    setViewKey(viewKey + 1);
  }

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          key={viewKey}
          {...features}
          size={size}
          tileLayers={tileLayers}
          position={position}
          marker={marker}
          camera={camera}
          maxZoom={maxZoom}
          isAnimated={isAnimated}
          onCameraChange={moveCamera}
          onPress={(coordinate) => onPress(coordinate, camera)}
        />
      </View>
      <View style={styles.scale}>
        <ScaleBar camera={camera} />
      </View>
      <Column gap="sm" style={styles.top}>
        {children}
        {locateMessage !== null && (
          <MapMessage text={locateMessage} onDismiss={() => setLocateMessage(null)} />
        )}
      </Column>
      <Column gap="sm" style={styles.controls}>
        <ZoomControl
          zoom={camera.zoom}
          maxZoom={maxZoom}
          onChange={(zoom) => moveCamera({ ...camera, zoom })}
        />
        <LocateControl
          position={position}
          onLocate={(center) => {
            setLocateMessage(null);
            moveCamera({ center, zoom: Math.max(camera.zoom, PLACE_ZOOM) });
          }}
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
  canvas: { flex: 1, overflow: 'hidden' },
  top: { zIndex: 1, padding: spacing.md, pointerEvents: 'box-none' },
  scale: {
    position: 'absolute',
    left: spacing.md,
    bottom: LOGO_CLEARANCE_POINTS,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: spacing.md, bottom: LOGO_CLEARANCE_POINTS },
});
