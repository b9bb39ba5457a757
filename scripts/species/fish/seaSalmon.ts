import type { Anatomy, Fish, Head } from '../drawing/fish';
import {
  ADIPOSE_FIN,
  DORSAL_FIN,
  FORKED_TAIL,
  IRIDESCENCE,
  PECTORAL_FIN,
  PELVIC_FIN,
  replaceFins,
  SALMON_ANAL_FIN,
  SALMON_HEAD,
  SALMON_TAIL,
  SILVER_FINS,
} from './salmonidParts';

const BLACK = '#0d1418';

const STOUT_ANATOMY: Anatomy = {
  head: SALMON_HEAD,
  back: '200,-90 300,-110 410,-116 520,-106 640,-82 750,-54 820,-39 860,-39 900,-47',
  belly: '190,92 300,111 420,117 540,108 650,85 750,53 820,39 860,39 900,47',
  lateralLine: '182,-30 270,-19 450,-8 700,-2 880,0',
  fins: [
    DORSAL_FIN,
    ADIPOSE_FIN,
    SALMON_TAIL,
    SALMON_ANAL_FIN,
    { ...PELVIC_FIN, base: '478,106 502,98' },
    PECTORAL_FIN,
  ],
};

const SLENDER_ANATOMY: Anatomy = {
  ...STOUT_ANATOMY,
  head: { ...SALMON_HEAD, eye: { x: 68, y: -10, radius: 13.5 }, toothLength: 0 },
  back: '200,-86 300,-101 410,-105 520,-96 640,-73 750,-46 820,-31 858,-33 895,-42',
  belly: '190,88 300,102 420,106 540,97 650,75 750,45 820,31 858,33 895,42',
  fins: replaceFins(STOUT_ANATOMY, FORKED_TAIL, PELVIC_FIN),
};

const SILVER_TAIL = '0 #b9c8ce, 0.4 #b4c3c9, 0.72 #748892, 1 #475863';
const SILVER_SALMON = { iris: '#d9d2a8', scaleSize: 9, shine: 1, mottling: IRIDESCENCE };
const SILVER_SIDES = '0.43 #a4b7c2, 0.55 #e6edf0, 0.68 #b3c2cb, 0.82 #f4f6f5, 1 #ffffff';

const CHINOOK: Fish = {
  ...SILVER_SALMON,
  anatomy: STOUT_ANATOMY,
  body: `0 #25494c, 0.16 #3c7072, 0.31 #77909f, ${SILVER_SIDES}`,
  mouth: '#17181c',
  gums: '#0b0c0f',
  spots: [
    {
      color: BLACK,
      count: 150,
      radius: [1.8, 3.7],
      roughness: 1,
      elongation: 1.2,
      spacing: 1.9,
      x: [170, 880],
      depth: [0.03, 0.36],
    },
  ],
  fins: {
    ...SILVER_FINS,
    dorsal: { ...SILVER_FINS.dorsal, spots: [{ color: BLACK, count: 24, radius: [1.8, 3] }] },
    tail: { gradient: SILVER_TAIL, spots: [{ color: BLACK, count: 105, radius: [2, 3.4] }] },
  },
};

const COHO: Fish = {
  ...SILVER_SALMON,
  anatomy: {
    ...STOUT_ANATOMY,
    back: '200,-87 300,-103 410,-108 520,-100 640,-79 750,-54 820,-40 860,-40 900,-47',
    belly: '190,89 300,105 420,111 540,104 650,82 750,53 820,40 860,40 900,47',
  },
  body: `0 #1f4160, 0.17 #33688a, 0.32 #7aa0b4, ${SILVER_SIDES}`,
  mouth: '#3d4046',
  gums: '#ffffff',
  spots: [{ color: BLACK, count: 105, radius: [1.5, 2.8], x: [150, 880], depth: [0.03, 0.32] }],
  fins: {
    ...SILVER_FINS,
    tail: {
      gradient: SILVER_TAIL,
      spots: [{ color: BLACK, count: 26, radius: [1.8, 2.8], rays: [0.02, 0.26] }],
    },
  },
};

const OPEN_MOUTHED_HEAD: Head = {
  ...SALMON_HEAD,
  bottom: '12,48 19,58 55,65 115,75',
  lowerLip: '12,48 18,44 42,43 72,40 100,36',
  creases: ['28,58 66,58 110,52', '84,63 124,65 168,56'],
  toothLength: 5,
  gumWidth: 14,
};

function showHeadAndTail(fish: Fish): Fish {
  return { ...fish, isCloseUp: true, anatomy: { ...fish.anatomy, head: OPEN_MOUTHED_HEAD } };
}

export const SEA_SALMON: Record<string, Fish> = {
  'chinook-salmon-sea': CHINOOK,
  'chinook-salmon-close-up': showHeadAndTail(CHINOOK),
  'coho-salmon-sea': COHO,
  'coho-salmon-close-up': showHeadAndTail(COHO),
  'sockeye-salmon-sea': {
    ...SILVER_SALMON,
    anatomy: SLENDER_ANATOMY,
    body: `0 #173f6b, 0.18 #226a9c, 0.32 #58a3bf, ${SILVER_SIDES}`,
    iris: '#ecc850',
    mouth: '#f2eae6',
    gums: '#ece8e4',
    fins: { ...SILVER_FINS, tail: { gradient: '0 #8299a6, 0.4 #6a8090, 1 #566977' } },
  },
  'pink-salmon-sea': {
    ...SILVER_SALMON,
    anatomy: SLENDER_ANATOMY,
    body: `0 #265560, 0.17 #3f848a, 0.32 #85b2b2, ${SILVER_SIDES}`,
    scaleSize: undefined,
    mouth: '#ddd2cc',
    gums: '#3a3d42',
    spots: [
      {
        color: '#14242acc',
        count: 46,
        radius: [3.4, 5.4],
        elongation: 1.6,
        roughness: 0.25,
        x: [210, 860],
        depth: [0.05, 0.3],
      },
    ],
    fins: {
      ...SILVER_FINS,
      tail: {
        gradient: '0 #8a9c9f, 1 #6c7f86',
        spots: [{ color: BLACK, count: 50, radius: [3.4, 5], elongation: 2, roughness: 0.2 }],
      },
    },
  },
  'chum-salmon-sea': {
    ...SILVER_SALMON,
    anatomy: {
      ...SLENDER_ANATOMY,
      head: { ...SALMON_HEAD, eye: { x: 68, y: -11, radius: 15 }, toothLength: 0 },
      back: '200,-89 300,-108 410,-113 520,-102 640,-76 750,-45 820,-29 858,-32 895,-42',
      belly: '190,90 300,106 420,110 540,99 650,76 750,43 820,29 858,32 895,42',
    },
    body: `0 #24454f, 0.17 #386a78, 0.32 #7b9ea6, ${SILVER_SIDES}`,
    mouth: '#f2eae6',
    gums: '#ece8e4',
    mottling: [
      ...IRIDESCENCE,
      {
        color: '#66648660',
        x: [250, 800],
        depth: [0.25, 0.72],
        size: [17, 170],
        barSpacing: 62,
        threshold: 0.55,
        softness: 0.2,
      },
    ],
    fins: {
      ...SILVER_FINS,
      all: { gradient: '0 #c5cfd2, 0.7 #8797a0, 0.95 #f2f5f5' },
      tail: {
        gradient: '0 #a5b6bd, 0.5 #748892, 0.88 #62757f, 1 #36444e',
        stripes: { color: '#e6eef2b8', count: 12 },
      },
    },
  },
};
