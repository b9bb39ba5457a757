import type { Coordinate } from '@ptarmigan/domain/geo/geometry';

interface RegionName extends Coordinate {
  kind: 'sea' | 'range';
  /** A newline starts another line. */
  text: string;
  minZoom: number;
  /** Clockwise, to follow the feature. */
  rotationDegrees?: number;
}

export const REGION_NAMES: RegionName[] = [
  { kind: 'sea', text: 'Arctic Ocean', lat: 74, lon: -154, minZoom: 3 },
  { kind: 'sea', text: 'Pacific Ocean', lat: 49.5, lon: -152, minZoom: 3 },
  { kind: 'sea', text: 'Bering\nSea', lat: 57.6, lon: -177, minZoom: 3 },
  { kind: 'sea', text: 'Gulf of\nAlaska', lat: 56.2, lon: -144, minZoom: 4 },
  { kind: 'sea', text: 'Beaufort\nSea', lat: 72, lon: -142, minZoom: 4 },
  { kind: 'sea', text: 'Chukchi\nSea', lat: 71.5, lon: -165.5, minZoom: 4 },
  { kind: 'sea', text: 'Bristol\nBay', lat: 57.5, lon: -161, minZoom: 5 },
  { kind: 'sea', text: 'Aleutian Islands', lat: 51.1, lon: -171, minZoom: 4, rotationDegrees: -16 },
  { kind: 'sea', text: 'Norton Sound', lat: 63.95, lon: -163.2, minZoom: 7 },
  { kind: 'sea', text: 'Kotzebue\nSound', lat: 66.82, lon: -163.8, minZoom: 7 },
  { kind: 'sea', text: 'Bering\nStrait', lat: 65.45, lon: -169.2, minZoom: 7 },
  { kind: 'sea', text: 'Kuskokwim\nBay', lat: 59.3, lon: -163, minZoom: 7 },
  { kind: 'sea', text: 'Cook Inlet', lat: 59.85, lon: -152.38, minZoom: 7, rotationDegrees: -62 },
  { kind: 'sea', text: 'Shelikof Strait', lat: 58, lon: -154.02, minZoom: 7, rotationDegrees: -42 },
  { kind: 'sea', text: 'Prince\nWilliam\nSound', lat: 60.58, lon: -146.95, minZoom: 8 },
  { kind: 'sea', text: 'Dixon Entrance', lat: 54.42, lon: -132.3, minZoom: 7 },
  { kind: 'range', text: 'Canada', lat: 64.5, lon: -134, minZoom: 4 },
  { kind: 'range', text: 'Russia', lat: 67, lon: 172, minZoom: 4 },
  { kind: 'range', text: 'Brooks Range', lat: 68.15, lon: -153.6, minZoom: 7, rotationDegrees: -4 },
  {
    kind: 'range',
    text: 'Alaska Range',
    lat: 63.25,
    lon: -150,
    minZoom: 7,
    rotationDegrees: -26,
  },
  { kind: 'range', text: 'Chugach Mountains', lat: 61.48, lon: -147, minZoom: 7 },
  { kind: 'range', text: 'Talkeetna\nMountains', lat: 62.25, lon: -148.6, minZoom: 7 },
  {
    kind: 'range',
    text: 'Wrangell Mountains',
    lat: 61.9,
    lon: -143.4,
    minZoom: 7,
    rotationDegrees: 22,
  },
  {
    kind: 'range',
    text: 'Saint Elias Mountains',
    lat: 60.55,
    lon: -139.9,
    minZoom: 7,
    rotationDegrees: 30,
  },
  {
    kind: 'range',
    text: 'Kenai Mountains',
    lat: 60.1,
    lon: -150.15,
    minZoom: 7,
    rotationDegrees: -55,
  },
  {
    kind: 'range',
    text: 'Kuskokwim Mountains',
    lat: 63.2,
    lon: -156.6,
    minZoom: 7,
    rotationDegrees: -45,
  },
  {
    kind: 'range',
    text: 'Aleutian Range',
    lat: 58.2,
    lon: -155.4,
    minZoom: 7,
    rotationDegrees: -40,
  },
  {
    kind: 'range',
    text: 'White Mountains',
    lat: 65.7,
    lon: -147.1,
    minZoom: 7,
    rotationDegrees: -20,
  },
  { kind: 'range', text: 'Nulato Hills', lat: 64.3, lon: -159.7, minZoom: 7, rotationDegrees: -62 },
  {
    kind: 'range',
    text: 'Coast Mountains',
    lat: 57.6,
    lon: -132.5,
    minZoom: 7,
    rotationDegrees: 58,
  },
  { kind: 'range', text: 'Seward Peninsula', lat: 65.45, lon: -163.9, minZoom: 7 },
  { kind: 'range', text: 'North Slope', lat: 69.7, lon: -155, minZoom: 7 },
];
