import type { Anatomy, FinColoring, Fish, Head } from '../drawing/fish';
import {
  DEEPLY_FORKED_TAIL,
  FORKED_TAIL,
  LONG_JAWED_HEAD,
  PECTORAL_FIN,
  PELVIC_FIN,
  replaceFins,
  SQUARE_TAIL,
  TROUT_ANATOMY,
  TROUT_HEAD,
} from './salmonidParts';

const WHITE = '#fbf8f0';
const CREAM = '#dfdcb0';

/** The lower jaw of a spawning male hooks up in front of the snout. */
const HOOKED_HEAD: Head = {
  ...LONG_JAWED_HEAD,
  top: '6,6 11,-5 34,-19 72,-38 125,-59',
  bottom: '-2,12 -5,24 8,38 50,52 110,68',
  upperLip: '6,6 12,10 32,14 65,25 100,36',
  lowerLip: '-2,12 5,19 18,26 60,32 100,36',
};

const DOLLY_VARDEN_ANATOMY: Anatomy = {
  ...TROUT_ANATOMY,
  head: { ...LONG_JAWED_HEAD, maxilla: '14,10 42,10 72,16 96,25 103,34 95,38 66,27 30,16' },
  back: '200,-76 300,-89 410,-93 520,-87 640,-70 750,-50 820,-41 860,-42 900,-50',
  belly: '190,80 300,91 420,95 540,88 650,72 750,50 820,41 860,42 900,50',
  lateralLine: '186,-24 270,-14 450,-6 700,-1 880,0',
  fins: replaceFins(
    TROUT_ANATOMY,
    { ...SQUARE_TAIL, edge: '146,-56 152,-48 144,-22 131,10 126,38 131,66 144,98 152,124 146,132' },
    { ...PELVIC_FIN, base: '478,85 502,77' },
    { ...PECTORAL_FIN, base: '191,60 199,42' },
  ),
};

const FORK_TAILED_ANATOMY: Anatomy = {
  ...DOLLY_VARDEN_ANATOMY,
  back: '200,-78 300,-93 410,-98 520,-90 640,-69 750,-44 820,-31 858,-33 895,-42',
  belly: '190,81 300,94 420,98 540,89 650,69 750,42 820,31 858,33 895,42',
  fins: replaceFins(DOLLY_VARDEN_ANATOMY, FORKED_TAIL),
};

/** Every char has white leading edges on its lower fins. */
function createCharFins(upperFins: FinColoring, lowerGradient: string): Fish['fins'] {
  const lowerFin = { gradient: lowerGradient, leadingEdge: WHITE, spots: [] };
  return { all: upperFins, pectoral: lowerFin, pelvic: lowerFin, anal: lowerFin };
}

export const CHAR: Record<string, Fish> = {
  'dolly-varden-sea': {
    anatomy: DOLLY_VARDEN_ANATOMY,
    body: '0 #2c4a48, 0.18 #456e68, 0.4 #628680, 0.62 #8ca5a2, 0.8 #dbe2dc, 1 #ffffff',
    iris: '#d6c888',

    shine: 0.7,
    spots: [
      {
        color: '#d9e2cc',
        count: 110,
        radius: [1.8, 2.8],
        roughness: 0.15,
        spacing: 2.8,
        x: [205, 870],
        depth: [0.05, 0.28],
      },
      {
        color: '#ffb0a8',
        count: 115,
        radius: [2.8, 4.2],
        roughness: 0.15,
        spacing: 2.2,
        x: [215, 870],
        depth: [0.3, 0.68],
      },
    ],
    fins: createCharFins({ gradient: '0 #718c86, 1 #566c6a' }, '0 #c8c6ba, 1 #a08e84'),
  },
  'dolly-varden-spawning': {
    anatomy: {
      ...DOLLY_VARDEN_ANATOMY,
      head: HOOKED_HEAD,
      back: '200,-83 300,-101 410,-105 520,-96 640,-75 750,-52 820,-41 860,-42 900,-50',
    },
    body: '0 #24382c, 0.25 #36553e, 0.55 #52704c, 0.68 #8a6a3a, 0.78 #e2502a, 1 #f0602c',
    head: '0 #202e26, 0.45 #3a4e3a, 0.75 #38403a, 1 #44463f',
    iris: '#d6b050',

    shine: 0.15,
    streaks: [
      { curve: '-4,8 6,30 56,42', color: '#ee8a30', width: 18, blur: 3 },
      { curve: '4,2 20,2 46,8', color: '#ee8a30c0', width: 14, blur: 3 },
    ],
    spots: [
      {
        color: '#d9c88c',
        count: 90,
        radius: [1.7, 2.7],
        roughness: 0.15,
        spacing: 2.8,
        x: [205, 870],
        depth: [0.05, 0.26],
      },
      {
        color: '#ff5a3c',
        haloColor: '#ffb09050',
        count: 105,
        radius: [2.9, 4.2],
        roughness: 0.15,
        spacing: 2.2,
        x: [215, 870],
        depth: [0.28, 0.68],
      },
    ],
    fins: createCharFins({ gradient: '0 #4a6044, 1 #5c5c44' }, '0 #5c4636, 0.5 #c84a28, 1 #e4582c'),
  },
  'arctic-char': {
    anatomy: {
      ...FORK_TAILED_ANATOMY,
      head: TROUT_HEAD,
      fins: replaceFins(FORK_TAILED_ANATOMY, { ...PECTORAL_FIN, base: '178,60 186,42' }),
    },
    body: '0 #38433a, 0.2 #586248, 0.42 #8a8450, 0.62 #c4963f, 0.8 #ee8c2c, 1 #f6a850',
    head: '0 #38433a, 0.35 #69704c, 0.62 #b8a05c, 0.85 #efdcb0',
    iris: '#dcb850',

    shine: 0.35,
    spots: [
      {
        color: '#fbb79ce0',
        count: 40,
        radius: [6, 9.5],
        roughness: 0.2,
        spacing: 1.9,
        x: [220, 850],
        depth: [0.2, 0.64],
      },
    ],
    fins: createCharFins({ gradient: '0 #77734a, 1 #7a6448' }, '0 #e09a48, 1 #d8582a'),
  },
  'lake-trout': {
    anatomy: {
      ...FORK_TAILED_ANATOMY,
      head: LONG_JAWED_HEAD,
      fins: replaceFins(FORK_TAILED_ANATOMY, DEEPLY_FORKED_TAIL),
    },
    body: '0 #313f37, 0.22 #485a4a, 0.52 #6a7a62, 0.74 #9ca488, 0.88 #e6e4cc, 1 #faf8ec',
    iris: '#d2c070',

    shine: 0.3,
    spots: [
      {
        color: CREAM,
        count: 620,
        radius: [2, 4.6],
        elongation: 1.3,
        roughness: 0.85,
        x: [205, 890],
        depth: [0.02, 0.8],
      },
      {
        color: CREAM,
        count: 52,
        radius: [1.6, 3.2],
        elongation: 1.2,
        roughness: 0.85,
        x: [88, 190],
        depth: [0.04, 0.62],
      },
    ],
    fins: createCharFins(
      {
        gradient: '0 #566650, 1 #4c5a4c',
        spots: [{ color: CREAM, count: 110, radius: [2, 3.5], elongation: 1.4, roughness: 0.8 }],
      },
      '0 #a8a482, 1 #b98850',
    ),
  },
};
