import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatCoordinate } from '../geo/formatCoordinate';
import { parseCoordinates } from './parseCoordinates';

test.each([
  '63.55, -150.25',
  '63.55,-150.25',
  '63.55 150.25',
  '(63.55, −150.25)',
  '-150.25, 63.55',
  '63,55; -150,25',
  '63.55N 150.25W',
  'N63.55° W150.25°',
  'Lat: 63.55 Long: -150.25',
  '63.55 north, 150.25 west',
  'N 63 33.000 W 150 15.000',
  "63°33'N, 150°15'W",
  '63°33’00”N 150°15’00”W',
  '63-33-00N 150-15-00W',
  '63 deg 33 min N 150 deg 15 min W',
])('"%s" is 63.55° N, 150.25° W', (text) => {
  expect(parseCoordinates(text)).toEqual([{ lat: 63.55, lon: -150.25 }]);
});

test.each([
  ['52.9, 173.2 E', [173.2]],
  ['52.9, -173.2', [-173.2]],
  ['52.9, 173.2', [-173.2, 173.2]],
])('in the far Aleutians, "%s" has the longitudes %j', (text, expectedLongitudes) => {
  expect(parseCoordinates(text).map(({ lon }) => lon)).toEqual(expectedLongitudes);
});

test.each([
  '',
  '20e',
  '63.55',
  '20 13',
  '47.6, -122.3',
  '63.55 S, 150.25 W',
  '63.55 N, 150.25 E',
  '63 75 150 15',
  '63.5 33 150.2 15',
  'RM63-150',
])('"%s" is no position in Alaska', (text) => {
  expect(parseCoordinates(text)).toEqual([]);
});

test('a position is read back as the app prints it', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
  const coordinateArbitrary = fc.oneof(
    fc.record({ lat: degrees(51, 72), lon: degrees(-180, -141) }),
    fc.record({ lat: degrees(54, 60), lon: degrees(-141, -130) }),
    fc.record({ lat: degrees(51, 54), lon: degrees(172, 180) }),
  );
  fc.assert(
    fc.property(coordinateArbitrary, (coordinate) => {
      expect(parseCoordinates(formatCoordinate(coordinate, 4))).toEqual([{ ...coordinate }]);
    }),
  );
});
