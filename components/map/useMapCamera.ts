import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { clampCamera, type MapCamera, type ViewportSize } from '@ptarmigan/domain/map/camera';
import { frameTarget, PLACE_ZOOM, type MapTarget } from '@ptarmigan/domain/map/mapTarget';
import { useState } from 'react';

interface MapCameraControl {
  camera: MapCamera;
  moveCamera: (camera: MapCamera) => void;
  /** Centres on `coordinate`, and zooms in if the camera is far out. */
  showCoordinate: (coordinate: Coordinate) => void;
  /** Whether the camera moves to each new position. */
  isFollowing: boolean;
  setIsFollowing: (isFollowing: boolean) => void;
}

/** The camera frames each new target. It stays where it is when the target becomes null. */
export function useMapCamera(
  target: MapTarget | null,
  position: Coordinate | null,
  size: ViewportSize,
): MapCameraControl {
  const [camera, setCamera] = useState(() => clampCamera(frameTarget(target, size)));
  const [framedTarget, setFramedTarget] = useState(target);
  const [followedPosition, setFollowedPosition] = useState(position);
  const [isFollowing, setIsFollowing] = useState(false);

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(clampCamera(nextCamera));
  }

  if (target && target !== framedTarget) {
    setFramedTarget(target);
    setIsFollowing(false);
    moveCamera(frameTarget(target, size));
  } else if (isFollowing && position && position !== followedPosition) {
    setFollowedPosition(position);
    moveCamera({ ...camera, center: position });
  }

  return {
    camera,
    moveCamera,
    showCoordinate: (center) => moveCamera({ center, zoom: Math.max(camera.zoom, PLACE_ZOOM) }),
    isFollowing,
    setIsFollowing,
  };
}
