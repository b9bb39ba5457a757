import type { Anatomy, Fin, Fish, Head } from '../drawing/fish';

const GILL_SPINES = [
  '268,-62 296,-62',
  '280,-36 310,-34',
  '221,-8 240,-10',
  '222,18 243,22',
  '215,44 234,54',
  '202,66 216,80',
];

const ROCKFISH_HEAD: Head = {
  top: '8,9 11,-8 30,-24 56,-44 100,-81 170,-122',
  bottom: '-2,14 -5,32 8,48 46,76 130,116',
  upperLip: '8,9 18,13 46,27 84,48 120,66',
  lowerLip: '-2,14 8,17 42,34 82,53 120,66',
  maxilla: '16,2 52,13 98,28 138,42 144,62 126,73 84,49 38,23',
  cheek: '196,-64 218,-24 222,22 202,66 156,88',
  gillCover: '226,-100 276,-76 310,-36 300,22 262,84 186,132',
  creases: [
    '12,40 66,70 146,86',
    '96,92 170,104 246,86',
    '130,110 184,117 228,104',
    '16,-8 48,0 96,18',
    '2,30 40,48 96,70',
  ],
  spines: GILL_SPINES,
  eye: { x: 122, y: -42, radius: 24, pupilRadius: 12.5 },
  toothLength: 0,
};

const SHARED_FINS: Fin[] = [
  { name: 'dorsal', base: [590, 765], edge: '26,-58 78,-68 144,-44 196,2 204,46', rayCount: 15 },
  { name: 'anal', base: [600, 640], edge: '26,34 60,62 88,70', rayCount: 3, notchDepth: 0.3 },
  { name: 'anal', base: [638, 728], edge: '62,92 96,88 124,54 130,12 120,-22', rayCount: 9 },
  { name: 'pelvic', base: '312,146 356,144', edge: '112,92 128,92 134,56 126,18', rayCount: 7 },
  {
    name: 'pectoral',
    base: '290,100 306,66 310,30',
    edge: '64,36 130,34 190,8 220,-30 196,-62 140,-82',
    rayCount: 18,
  },
];

const YELLOWEYE_ANATOMY: Anatomy = {
  head: {
    ...ROCKFISH_HEAD,
    spines: [...GILL_SPINES, '104,-72 134,-86', '138,-80 168,-88', '172,-108 208,-124'],
  },
  back: '260,-152 360,-163 480,-153 600,-121 700,-82 780,-50 830,-44 880,-52',
  belly: '230,146 350,162 480,156 600,126 700,82 780,50 830,44 880,52',
  lateralLine: '278,-80 380,-88 520,-68 660,-30 770,-4 860,0',
  fins: [
    {
      name: 'spinyDorsal',
      base: [262, 590],
      edge: '10,-44 68,-88 146,-102 236,-86 308,-46 362,-24',
      rayCount: 13,
      notchDepth: 0.36,
    },
    ...SHARED_FINS,
    {
      name: 'tail',
      base: '826,-42 840,0 826,42',
      edge: '150,-66 168,-42 174,0 174,42 174,84 168,126 150,150',
      rayCount: 17,
    },
  ],
};

const BLACK_ROCKFISH_ANATOMY: Anatomy = {
  ...YELLOWEYE_ANATOMY,
  head: {
    ...ROCKFISH_HEAD,
    top: '8,9 11,-7 30,-22 56,-41 100,-73 170,-111',
    maxilla: '16,2 54,13 104,28 146,41 153,61 134,73 86,49 38,23',
    eye: { x: 116, y: -35, radius: 21 },
  },
  back: '260,-141 360,-153 480,-145 600,-115 700,-77 780,-46 830,-40 880,-48',
  belly: '230,144 350,158 480,151 600,121 700,78 780,46 830,40 880,48',
  fins: [
    {
      name: 'spinyDorsal',
      base: [272, 590],
      edge: '14,-32 72,-70 148,-82 232,-68 300,-36 352,-20',
      rayCount: 13,
      notchDepth: 0.26,
    },
    ...SHARED_FINS,
    {
      name: 'tail',
      base: '826,-38 840,0 826,38',
      edge: '168,-74 172,-48 161,0 156,38 161,76 172,124 168,150',
      rayCount: 17,
    },
  ],
};

const YELLOWEYE = {
  anatomy: YELLOWEYE_ANATOMY,
  iris: '#ffd81e',
  mouth: '#eab8a0',
  scaleSize: 12,
  shine: 0.25,
};
const UPPER_STRIPE = '290,-74 390,-82 520,-64 660,-28 770,-4 850,0';

export const ROCKFISH: Record<string, Fish> = {
  'yelloweye-rockfish-adult': {
    ...YELLOWEYE,
    body: '0 #cf3c16, 0.25 #ec581c, 0.55 #f67c2a, 0.8 #f9a552, 1 #fbd09a',
    mottling: [
      {
        color: '#b02c1460',
        x: [-40, 860],
        depth: [-0.2, 0.55],
        size: [16, 12],
        threshold: 0.52,
        softness: 0.2,
      },
      {
        color: '#fbb04070',
        x: [0, 860],
        depth: [0.1, 0.8],
        size: [50, 36],
        threshold: 0.54,
        softness: 0.18,
      },
    ],
    streaks: [{ curve: UPPER_STRIPE, color: '#ffe2c070', width: 8, blur: 2 }],
    fins: {
      all: { gradient: '0 #ee7a34, 0.55 #e05c28, 0.82 #c0441e, 0.97 #3c1c16' },
      spinyDorsal: { gradient: '0 #e4501c, 0.8 #ee6c2a, 1 #b8401c' },
    },
  },
  'yelloweye-rockfish-juvenile': {
    ...YELLOWEYE,
    body: '0 #8f1c16, 0.3 #b92a1a, 0.65 #d03e20, 1 #e87a48',
    streaks: [
      { curve: UPPER_STRIPE, color: '#fff0e0e8', width: 17, blur: 2.2 },
      { curve: '316,-2 440,8 580,26 730,32', color: '#fff0e0e8', width: 14, blur: 2.2 },
    ],
    fins: { all: { gradient: '0 #c4341e, 0.5 #a5281a, 0.82 #421a18, 0.92 #5c2a24, 1 #f6e8dc' } },
  },
  'black-rockfish': {
    anatomy: BLACK_ROCKFISH_ANATOMY,
    body: '0 #202426, 0.25 #33393c, 0.5 #4e5659, 0.72 #747d7e, 0.9 #c4c8c4, 1 #e4e6e2',
    head: '0 #202426, 0.4 #363c3f, 0.7 #626a6c, 1 #c4c8c4',
    iris: '#5e5a4c',
    scaleSize: 13,
    shine: 0.35,
    mottling: [
      {
        color: '#aab4b4a8',
        x: [330, 840],
        depth: [0.33, 0.48],
        size: [30, 14],
        threshold: 0.34,
        softness: 0.2,
      },
      {
        color: '#14171ab0',
        x: [60, 900],
        depth: [-0.2, 0.72],
        size: [11, 9],
        threshold: 0.52,
        softness: 0.14,
      },
      {
        color: '#aab4b480',
        x: [320, 760],
        depth: [-0.1, 0.12],
        size: [20, 20],
        barSpacing: 90,
        threshold: 0.6,
        softness: 0.15,
      },
    ],
    streaks: [{ curve: '136,-14 180,14 214,48', color: '#171b1e80', width: 16, blur: 3 }],
    fins: {
      all: { gradient: '0 #545c5f, 1 #3e4548' },
      spinyDorsal: {
        gradient: '0 #687073, 1 #363c40',
        spots: [{ color: '#0f1214', count: 80, radius: [2.2, 4] }],
      },
    },
  },
};
