import type { Position } from '@ptarmigan/domain/geo/geometry';

interface SampleSpecialArea {
  name: string;
  effect: 'closed' | 'restricted' | 'info';
  text: string;
  species?: string[];
  /** Corners as `latitude,longitude`, separated by spaces. */
  outline: string;
}

const OUTLINE_NOTE = '*This sample outline is rough, and may be miles from the legal boundary.*';
const PARK_TEXT = 'State hunting seasons do not apply in the park.';

const PARK_OUTLINES = {
  Denali:
    '63.8,-148.95 63.45,-148.85 63.3,-149.3 62.75,-150.4 62.6,-151.2 62.75,-152 63.1,-152.45 63.6,-152.1 64,-151.6 64.05,-150.3 64,-149.6 63.8,-149.6',
  'Gates of the Arctic':
    '68.5,-149.8 68,-150.05 67.4,-150.5 67.1,-151.2 67.5,-152 67.15,-153.4 67.3,-155.6 67.7,-156.7 68.3,-155.8 68.35,-152.5',
  'Glacier Bay':
    '59.15,-136.6 59,-135.7 58.5,-135.5 58.48,-135.9 58.2,-136.6 58.6,-137.7 59.05,-138.3 59.25,-137.7 58.9,-137.5',
  Katmai:
    '59.05,-154.2 58.85,-153.25 58.3,-154.1 57.9,-155.05 58.2,-155.8 58.6,-156.4 58.9,-156 58.9,-154.9',
  'Kenai Fjords':
    '60.22,-149.65 59.9,-149.55 59.6,-149.7 59.4,-150.35 59.55,-150.75 59.9,-150.35 60.2,-149.95',
  'Kobuk Valley': '67.75,-158.4 67,-158.3 66.9,-159.1 67.1,-159.7 67.8,-160.1',
  'Lake Clark':
    '61.45,-152.7 60.6,-152.6 59.9,-152.8 59.9,-153.5 60.1,-154.15 60.6,-153.9 61.2,-153.7',
  'Wrangell-St. Elias':
    '62.45,-143.9 62,-142.7 61.6,-141.02 60.3,-141.02 59.8,-140.2 60.05,-141.5 60.6,-143.2 60.9,-144.3 61.05,-142.3 61.6,-142.6 61.8,-144.5 62.3,-144.7',
};

const SAMPLE_SPECIAL_AREAS: SampleSpecialArea[] = [
  ...Object.entries(PARK_OUTLINES).map(([name, outline]) => ({
    name: `${name} National Park`,
    effect: 'closed' as const,
    text: PARK_TEXT,
    outline,
  })),
  {
    name: 'Sheep Mountain Closed Area',
    effect: 'closed',
    species: ['Dall sheep', 'mountain goat'],
    text: 'Other species may be hunted in their seasons.',
    outline: '61.89,-147.65 61.88,-147.35 61.82,-147.35 61.79,-147.68',
  },
  {
    name: 'Dalton Highway Corridor',
    effect: 'restricted',
    text: '**No hunting with firearms** within five miles of the highway north of the Yukon River.',
    outline:
      '65.88,-149.55 66.55,-150.62 67.25,-150 68.13,-149.28 69,-148.6 70.15,-148.2 70.15,-148.68 69,-149.02 68.13,-149.68 67.25,-150.38 66.55,-151 65.88,-149.92',
  },
  {
    name: 'Glacier Mountain Controlled Use Area',
    effect: 'restricted',
    text: 'No motorized vehicles for hunting from Aug. 5 to Sept. 20.',
    outline: '64.85,-142.2 64.8,-141.35 64.45,-141.35 64.4,-142 64.6,-142.3',
  },
  {
    name: 'Wood River Controlled Use Area',
    effect: 'restricted',
    text: 'No motorized vehicles except aircraft for big game hunting from Aug. 1 to Sept. 30.',
    outline: '64.3,-149 64.3,-147.9 63.75,-147.5 63.65,-148.1 63.75,-148.8',
  },
  {
    name: 'Yukon Flats National Wildlife Refuge',
    effect: 'info',
    text: 'Refuge rules apply as well as state rules.',
    outline: '67.3,-148.5 67.5,-144.5 67,-142.8 66,-143.5 65.8,-146.5 65.95,-149.2',
  },
];

function parseOutline(outline: string): Position[] {
  return outline.split(' ').map((corner) => {
    const [lat, lon] = corner.split(',');
    return [Number(lon), Number(lat)];
  });
}

export function buildSampleSpecialAreasGeoJson(): string {
  const features = SAMPLE_SPECIAL_AREAS.map(({ outline, text, ...properties }) => ({
    type: 'Feature',
    properties: { ...properties, text: `${text}\n\n${OUTLINE_NOTE}` },
    geometry: { type: 'Polygon', coordinates: [parseOutline(outline)] },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
