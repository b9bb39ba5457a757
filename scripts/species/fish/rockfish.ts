import type { Anatomy, Fin, Fish, Head } from '../drawing/fish';

const GILL_SPINES = [
  '276,-62 312,-62',
  '284,-38 322,-32',
  '214,-6 240,-8',
  '216,18 243,24',
  '208,44 232,56',
  '192,66 210,82',
];

const ROCKFISH_HEAD: Head = {
  top: '10,8 18,-6 52,-38 100,-80 170,-122',
  bottom: '-1,20 1,37 40,72 130,116',
  upperLip: '10,8 18,13 46,27 84,48 120,66',
  lowerLip: '-1,20 8,21 42,38 82,55 120,66',
  maxilla: '16,2 52,13 98,28 138,42 144,62 126,73 84,49 38,23',
  cheek: '196,-64 218,-24 222,22 202,66 156,88',
  gillCover: '226,-100 276,-76 310,-36 300,22 262,84 186,132',
  creases: [
    '12,40 66,70 146,86',
    '96,92 170,104 246,86',
    '130,110 184,117 228,104',
    '84,-14 122,-2 166,-14 204,-10',
  ],
  spines: GILL_SPINES,
  eye: { x: 122, y: -42, radius: 25 },
  toothLength: 0,
};

const SHARED_FINS: Fin[] = [
  { name: 'dorsal', base: [590, 765], edge: '26,-58 78,-68 144,-44 196,2 204,46', rayCount: 15 },
  { name: 'anal', base: [600, 640], edge: '18,44 46,70 76,76', rayCount: 3, notchDepth: 0.2 },
  { name: 'anal', base: [638, 728], edge: '40,90 84,98 122,66 132,18 120,-22', rayCount: 9 },
  { name: 'pelvic', base: '312,146 346,142', edge: '84,92 122,92 132,62 112,24', rayCount: 7 },
  {
    name: 'pectoral',
    base: '290,100 306,66 310,30',
    edge: '70,42 136,36 190,0 200,-48 150,-86',
    rayCount: 18,
  },
];

const YELLOWEYE_ANATOMY: Anatomy = {
  head: {
    ...ROCKFISH_HEAD,
    spines: [
      ...GILL_SPINES,
      '88,-64 112,-80 136,-84',
      '128,-78 150,-84 170,-84',
      '160,-102 188,-116 214,-120',
      '54,-32 70,-48',
    ],
  },
  back: '260,-152 360,-163 480,-153 600,-121 700,-82 780,-50 830,-44 880,-52',
  belly: '230,146 350,162 480,156 600,126 700,82 780,50 830,44 880,52',
  lateralLine: '278,-80 380,-88 520,-68 660,-30 770,-4 860,0',
  fins: [
    {
      name: 'dorsal',
      base: [262, 590],
      edge: '4,-48 56,-92 130,-108 220,-94 296,-56 352,-28',
      rayCount: 13,
      notchDepth: 0.26,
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
    top: '10,8 18,-6 52,-36 100,-73 170,-111',
    maxilla: '16,2 54,13 104,28 146,41 153,61 134,73 86,49 38,23',
    eye: { x: 116, y: -35, radius: 23 },
  },
  back: '260,-141 360,-153 480,-145 600,-115 700,-77 780,-46 830,-40 880,-48',
  belly: '230,144 350,158 480,151 600,121 700,78 780,46 830,40 880,48',
  fins: [
    {
      name: 'dorsal',
      base: [272, 590],
      edge: '8,-34 60,-72 132,-84 216,-72 290,-42 342,-24',
      rayCount: 13,
      notchDepth: 0.17,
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
  iris: '#ffdc14',
  mouth: '#eab8a0',
  scaleSize: 14,
  shine: 0.25,
};
const UPPER_STRIPE = '290,-74 390,-82 520,-64 660,-28 770,-4 850,0';

export const ROCKFISH: Record<string, Fish> = {
  'yelloweye-rockfish-adult': {
    ...YELLOWEYE,
    body: '0 #cf3c16, 0.25 #ec581c, 0.55 #f67c2a, 0.8 #f9a552, 1 #fbd09a',
    mottling: [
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
      all: { gradient: '0 #f2762c, 0.6 #ea5c24, 0.86 #d2481e, 1 #3c1c16' },
      dorsal: { gradient: '0 #e4501c, 0.8 #ee6c2a, 1 #b8401c' },
    },
  },
  'yelloweye-rockfish-juvenile': {
    ...YELLOWEYE,
    body: '0 #8f1c16, 0.3 #b92a1a, 0.65 #d03e20, 1 #e87a48',
    streaks: [
      { curve: UPPER_STRIPE, color: '#fff6ea', width: 19, blur: 1.4 },
      { curve: '316,-2 440,8 580,26 730,32', color: '#fff6ea', width: 16, blur: 1.4 },
    ],
    fins: { all: { gradient: '0 #c4341e, 0.5 #a5281a, 0.82 #421a18, 0.92 #5c2a24, 1 #f6e8dc' } },
  },
  'black-rockfish': {
    anatomy: BLACK_ROCKFISH_ANATOMY,
    body: '0 #2c3236, 0.25 #474f54, 0.5 #6c767a, 0.75 #9aa3a4, 0.92 #d9dcd8, 1 #eceeea',
    head: '0 #2a3034, 0.4 #464e52, 0.7 #778082, 1 #cfd3d0',
    iris: '#8a8260',
    scaleSize: 13,
    shine: 0.35,
    mottling: [
      {
        color: '#b9c2c2b0',
        x: [330, 840],
        depth: [0.3, 0.5],
        size: [40, 20],
        threshold: 0.34,
        softness: 0.14,
      },
      {
        color: '#171b1ec0',
        x: [150, 900],
        depth: [-0.2, 0.66],
        size: [20, 15],
        threshold: 0.52,
        softness: 0.08,
      },
      { color: '#b9c2c2a0', x: [320, 760], depth: [-0.1, 0.16], size: [34, 40], threshold: 0.55 },
    ],
    streaks: [{ curve: '136,-14 180,14 214,48', color: '#171b1e80', width: 16, blur: 3 }],
    fins: {
      all: { gradient: '0 #626b70, 1 #3f474d' },
      dorsal: {
        gradient: '0 #778084, 1 #454d53',
        spots: [{ color: '#0f1214', count: 80, radius: [2.2, 4] }],
      },
    },
  },
};
