import type { Polygon as Rings, Position } from '@ptarmigan/domain/geo/geometry';
import { clamp } from '@ptarmigan/domain/map/camera';
import { memo, type ReactNode } from 'react';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';

import type { MapFillLayer, MapLineLayer } from '../../mapView';

// Exactly 180° belongs to both edges of MapKit's world.
const MAX_LONGITUDE = 179.99999;

function convertPositions(positions: Position[]): LatLng[] {
  return positions.map((position) => ({
    latitude: position[1],
    longitude: clamp(position[0], -MAX_LONGITUDE, MAX_LONGITUDE),
  }));
}

/**
 * One ring that visits each hole and returns along the same path. The `holes` prop has no effect if
 * it is applied after `coordinates`, and the order varies.
 */
function joinHoles([outerRing = [], ...holes]: Rings): Position[] {
  return outerRing.concat(...holes.map((hole) => [...hole, ...outerRing.slice(-1)]));
}

// Shapes are keyed by index, so a pan updates the native views instead of replacing them.

export const AppleFillLayer = memo(function AppleFillLayer({
  color,
  polygons,
}: MapFillLayer): ReactNode {
  return polygons.map((rings, index) => (
    <Polygon
      key={index}
      coordinates={convertPositions(joinHoles(rings))}
      fillColor={color}
      strokeColor="transparent"
    />
  ));
});

export const AppleLineLayer = memo(function AppleLineLayer({
  stroke,
  lines,
}: MapLineLayer): ReactNode {
  return lines.map((line, index) => (
    <Polyline
      key={index}
      coordinates={convertPositions(line)}
      strokeColor={stroke.color}
      strokeWidth={stroke.width}
      lineDashPattern={stroke.dashPattern}
      lineCap={stroke.dashPattern ? 'butt' : 'round'}
      lineJoin="round"
    />
  ));
});
