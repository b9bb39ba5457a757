import type { Anatomy, FinSpots, Fish } from '../drawing/fish';
import {
  IRIDESCENCE,
  LONG_JAWED_HEAD,
  PECTORAL_FIN,
  PELVIC_FIN,
  replaceFins,
  SILVER_FINS,
  TROUT_ANATOMY,
  TROUT_HEAD,
} from './salmonidParts';

const BLACK = '#12150f';
const DORSAL_SPOTS: FinSpots[] = [{ color: BLACK, count: 48, radius: [1.8, 2.9] }];
const ADIPOSE_SPOTS: FinSpots[] = [{ color: BLACK, count: 5, radius: [1.6, 2.4] }];
const TAIL_SPOTS: FinSpots[] = [{ color: BLACK, count: 190, radius: [1.7, 2.8], rowCount: 16 }];

const SLIM_ANATOMY: Anatomy = {
  ...TROUT_ANATOMY,
  back: '200,-77 300,-90 410,-94 520,-88 640,-71 750,-51 820,-41 860,-42 900,-50',
  belly: '190,80 300,91 420,95 540,88 650,72 750,50 820,41 860,42 900,50',
  fins: replaceFins(TROUT_ANATOMY, { ...PELVIC_FIN, base: '478,85 502,77' }),
};

export const TROUT: Record<string, Fish> = {
  'rainbow-trout': {
    anatomy: TROUT_ANATOMY,
    body: '0 #3a4f2e, 0.16 #5f7a42, 0.33 #a3ad72, 0.43 #c9948a, 0.52 #d46e7c, 0.61 #d8a49c, 0.72 #cfd0b0, 0.88 #f3f0e0, 1 #ffffff',
    head: '0 #3a4f2e, 0.3 #6c8249, 0.55 #b3b088, 0.8 #e6e0cc, 1 #ffffff',
    iris: '#d9bd62',
    mouth: '#e3d6d0',
    scaleSize: 7,
    shine: 0.5,
    streaks: [{ curve: '96,12 145,10 188,8', color: '#dc5c74c8', width: 52, blur: 8 }],
    spots: [
      {
        color: BLACK,
        count: 380,
        radius: [1.5, 3.1],
        roughness: 0.8,
        x: [70, 890],
        depth: [0.02, 0.42],
      },
      {
        color: BLACK,
        count: 150,
        radius: [1.3, 2.6],
        roughness: 0.8,
        x: [230, 890],
        depth: [0.42, 0.8],
      },
    ],
    fins: {
      all: { gradient: '0 #cdb49a, 0.7 #b07c6e, 0.86 #b88c7c, 1 #f1e8dc' },
      pectoral: { gradient: '0 #cdb49a, 1 #a5775f' },
      dorsal: { gradient: '0 #6f8250, 1 #8b9468', spots: DORSAL_SPOTS },
      adipose: { gradient: '0 #586e3e, 1 #7d8a5a', spots: ADIPOSE_SPOTS },
      tail: { gradient: '0 #b09a80, 0.45 #8f966c, 1 #74805c', spots: TAIL_SPOTS },
    },
  },
  steelhead: {
    anatomy: { ...SLIM_ANATOMY, head: { ...TROUT_HEAD, eye: { x: 60, y: -10, radius: 11 } } },
    body: '0 #2c4650, 0.17 #4c707a, 0.32 #8fa6ae, 0.43 #c5ccd3, 0.53 #e6ccd4, 0.66 #cbd3d8, 0.82 #f4f6f5, 1 #ffffff',
    iris: '#d9d2a8',
    mouth: '#efe6e2',
    gums: '#ffffff',
    scaleSize: 8,
    shine: 1,
    mottling: IRIDESCENCE,
    streaks: [{ curve: '104,12 145,10 186,8', color: '#e08ca088', width: 44, blur: 8 }],
    spots: [
      {
        color: BLACK,
        count: 230,
        radius: [1.3, 2.5],
        roughness: 0.8,
        x: [80, 890],
        depth: [0.02, 0.42],
      },
    ],
    fins: {
      ...SILVER_FINS,
      dorsal: { gradient: '0 #678088, 1 #7d9096', spots: DORSAL_SPOTS },
      adipose: { ...SILVER_FINS.adipose, spots: ADIPOSE_SPOTS },
      tail: { gradient: '0 #bcc8ce, 0.5 #a5b4ba, 1 #6d8088', spots: TAIL_SPOTS },
    },
  },
  'cutthroat-trout': {
    anatomy: {
      ...SLIM_ANATOMY,
      head: LONG_JAWED_HEAD,
      fins: replaceFins(SLIM_ANATOMY, { ...PECTORAL_FIN, base: '191,60 199,42' }),
    },
    body: '0 #414a28, 0.18 #6c7638, 0.38 #aaa458, 0.56 #cdb672, 0.74 #d9c48c, 0.9 #efe6cc, 1 #faf6e8',
    iris: '#d9b552',

    shine: 0.4,
    streaks: [
      { curve: '125,14 160,12 198,8', color: '#cf7a6080', width: 46, blur: 9 },
      { curve: '30,38 76,51 138,62', color: '#ff4420', width: 15, blur: 1 },
    ],
    spots: [
      {
        color: BLACK,
        count: 560,
        radius: [1.6, 3.5],
        roughness: 0.9,
        x: [205, 890],
        depth: [0.02, 0.88],
      },
      { color: BLACK, count: 42, radius: [1.4, 2.7], x: [60, 190], depth: [0.04, 0.6] },
    ],
    fins: {
      all: {
        gradient: '0 #d0b478, 1 #b8834a',
        spots: [{ color: BLACK, count: 14, radius: [1.3, 2.1] }],
      },
      dorsal: { gradient: '0 #7d8244, 1 #9b975a', spots: DORSAL_SPOTS },
      adipose: { gradient: '0 #666e36, 1 #8b8a50', spots: ADIPOSE_SPOTS },
      tail: { gradient: '0 #b3a562, 1 #8a8450', spots: TAIL_SPOTS },
    },
  },
};
