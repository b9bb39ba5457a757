import { isSameCamera, type MapCamera } from '@ptarmigan/domain/map/camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapViewProps } from '../../mapView';

const ANIMATION_MS = 250;

interface NativeCamera {
  /** Call when the native view starts to accept camera commands. */
  markReady: () => void;
  /** Call when a movement of the native view ends. */
  reportCamera: (camera: MapCamera) => void;
}

/** Keeps a native view's own camera and the `camera` prop in step. */
export function useNativeCamera(
  { camera, isAnimated, onCameraChange }: MapViewProps,
  moveView: (camera: MapCamera, durationMs: number) => void,
): NativeCamera {
  const shownCameraRef = useRef(camera);
  const [isReady, setIsReady] = useState(false);
  const showCamera = useEffectEvent(() => moveView(camera, isAnimated ? ANIMATION_MS : 0));

  useEffect(() => {
    if (!isReady || isSameCamera(camera, shownCameraRef.current)) return;
    shownCameraRef.current = camera;
    showCamera();
  }, [camera, isReady]);

  return {
    markReady: () => setIsReady(true),
    reportCamera: (shownCamera) => {
      // Before its first layout, a view reports a default or empty region.
      if (!isReady || !Number.isFinite(shownCamera.zoom)) return;
      shownCameraRef.current = shownCamera;
      onCameraChange(shownCamera);
    },
  };
}
