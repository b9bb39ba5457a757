import type { Anatomy, Fish, Mottling } from '../drawing/fish';
import {
  ADIPOSE_FIN,
  DORSAL_FIN,
  FORKED_TAIL,
  KYPED_HEAD,
  PECTORAL_FIN,
  PELVIC_FIN,
  replaceFins,
  SALMON_ANAL_FIN,
  SALMON_TAIL,
} from './salmonidParts';

const BLACK = '#14110f';

const MALE_ANATOMY: Anatomy = {
  head: KYPED_HEAD,
  back: '225,-103 320,-123 420,-126 530,-112 640,-86 750,-56 820,-39 860,-39 900,-47',
  belly: '210,100 310,114 420,119 540,110 650,87 750,54 820,39 860,39 900,47',
  lateralLine: '220,-32 300,-21 460,-10 700,-2 880,0',
  fins: [
    { ...DORSAL_FIN, base: [425, 535] },
    { ...ADIPOSE_FIN, edge: '44,-17 58,-12 63,-1 55,7' },
    SALMON_TAIL,
    SALMON_ANAL_FIN,
    { ...PELVIC_FIN, base: '492,107 516,99' },
    { ...PECTORAL_FIN, base: '226,76 234,57' },
  ],
};

// A spawner's skin thickens over its scales.
const SPAWNING_MALE = { anatomy: MALE_ANATOMY, iris: '#d8b24e', shine: 0.15 };

const BLOTCHES: Mottling = {
  color: '#1c100c38',
  x: [0, 900],
  depth: [0, 1],
  size: [30, 20],
  threshold: 0.54,
  softness: 0.2,
};

export const SPAWNING_SALMON: Record<string, Fish> = {
  'chinook-salmon-spawning': {
    ...SPAWNING_MALE,
    body: '0 #4a3a28, 0.18 #74402e, 0.4 #a03f36, 0.62 #a8483c, 0.82 #77463a, 1 #5d5045',
    head: '0 #3e3d27, 0.4 #666038, 0.7 #75663f, 1 #57503f',
    mouth: '#17181c',
    gums: '#0b0c0f',
    mottling: [
      BLOTCHES,
      {
        color: '#5c553099',
        x: [170, 380],
        depth: [0, 1],
        size: [60, 40],
        threshold: 0.36,
        softness: 0.3,
      },
    ],
    spots: [
      {
        color: BLACK,
        count: 160,
        radius: [2, 4.4],
        roughness: 1,
        elongation: 1.2,
        x: [150, 880],
        depth: [0.03, 0.38],
      },
    ],
    fins: {
      all: { gradient: '0 #85463a, 1 #5d4c3e' },
      dorsal: { spots: [{ color: BLACK, count: 26, radius: [1.8, 3.2] }] },
      tail: {
        gradient: '0 #a0463a, 0.5 #985443, 1 #70604a',
        spots: [{ color: BLACK, count: 105, radius: [2, 3.5] }],
      },
    },
  },
  'coho-salmon-spawning': {
    ...SPAWNING_MALE,
    anatomy: {
      ...MALE_ANATOMY,
      head: {
        ...KYPED_HEAD,
        top: '4,41 -5,24 0,1 22,-16 60,-28 105,-47 155,-73',
        upperLip: '4,41 12,32 24,19 50,16 92,28 138,46',
      },
    },
    body: '0 #263c33, 0.2 #3f5240, 0.33 #74303a, 0.5 #a82c3c, 0.68 #8c2836, 0.86 #58484a, 1 #6c6e6c',
    head: '0 #22382f, 0.4 #3c5a44, 0.7 #4c5c48, 1 #414846',
    mouth: '#2a2c31',
    gums: '#f4f0ea',
    mottling: [
      BLOTCHES,
      {
        color: '#2f4436b0',
        x: [200, 900],
        depth: [0, 0.36],
        size: [26, 24],
        threshold: 0.42,
        softness: 0.2,
      },
    ],
    spots: [{ color: BLACK, count: 110, radius: [1.7, 3.1], x: [180, 880], depth: [0.03, 0.3] }],
    fins: {
      all: { gradient: '0 #57564e, 1 #5e6c64' },
      tail: {
        gradient: '0 #74404a, 0.45 #626a5c, 1 #4d5a54',
        spots: [{ color: BLACK, count: 26, radius: [1.9, 3], rays: [0.02, 0.26] }],
      },
    },
  },
  'sockeye-salmon-spawning': {
    ...SPAWNING_MALE,
    anatomy: {
      ...MALE_ANATOMY,
      back: '215,-116 290,-152 380,-163 480,-147 620,-98 750,-54 820,-37 860,-38 900,-47',
      fins: replaceFins(MALE_ANATOMY, {
        ...DORSAL_FIN,
        base: [440, 545],
        edge: '66,-64 83,-58 105,-26 126,10',
      }),
    },
    body: '0 #9c1a1c, 0.2 #c42622, 0.5 #d83628, 0.78 #bd2724, 1 #7d302a',
    head: '0 #39552a, 0.35 #5c7838, 0.6 #75884a, 0.74 #aab48a, 0.9 #e0dfc8',
    gums: '#e9e4d6',
    mottling: [BLOTCHES],
    streaks: [{ curve: '4,14 50,8 100,22 146,44', color: '#1c2618b0', width: 20, blur: 4 }],
    fins: {
      all: { gradient: '0 #bd2a26, 1 #8b4430' },
      pectoral: { gradient: '0 #77703c, 1 #4a5a32' },
      tail: { gradient: '0 #b52a26, 0.3 #8b4a2e, 0.5 #65793c, 1 #4a6236' },
    },
  },
  'pink-salmon-spawning': {
    ...SPAWNING_MALE,
    anatomy: {
      ...MALE_ANATOMY,
      back: '200,-118 260,-180 345,-211 440,-190 530,-140 640,-88 750,-50 820,-32 858,-33 895,-42',
      belly: '210,99 310,112 420,117 540,108 650,83 750,48 820,32 858,33 895,42',
      fins: replaceFins(MALE_ANATOMY, FORKED_TAIL, {
        ...DORSAL_FIN,
        base: [462, 555],
        edge: '76,-46 91,-36 104,0 116,34',
      }),
    },
    body: '0 #3d3a2e, 0.25 #5f5a40, 0.45 #77704f, 0.6 #8c6c66, 0.72 #6c6650, 0.79 #e6e0cc, 1 #faf6e8',
    head: '0 #36392b, 0.45 #5a6042, 0.7 #70704f, 0.85 #d9d5c0',

    mouth: '#ddd2cc',
    gums: '#3a3d42',
    mottling: [
      {
        color: '#46503299',
        x: [260, 840],
        depth: [0.42, 0.74],
        size: [24, 46],
        threshold: 0.5,
        softness: 0.1,
      },
    ],
    spots: [
      {
        color: '#1a1812dd',
        count: 48,
        radius: [3.4, 5.6],
        elongation: 1.6,
        roughness: 0.25,
        x: [300, 860],
        depth: [0.05, 0.36],
      },
    ],
    fins: {
      all: { gradient: '0 #77735a, 1 #565846' },
      tail: {
        gradient: '0 #858064, 1 #73745c',
        spots: [{ color: BLACK, count: 50, radius: [3.4, 5], elongation: 2, roughness: 0.2 }],
      },
    },
  },
  'chum-salmon-spawning': {
    ...SPAWNING_MALE,
    anatomy: {
      ...MALE_ANATOMY,
      head: { ...KYPED_HEAD, toothLength: 15 },
      back: '225,-106 320,-129 420,-132 530,-115 640,-84 750,-48 820,-30 858,-32 895,-42',
      belly: '210,100 310,114 420,119 540,109 650,83 750,47 820,30 858,32 895,42',
      fins: replaceFins(MALE_ANATOMY, FORKED_TAIL),
    },
    body: '0 #37452f, 0.2 #596a3c, 0.45 #99a05a, 0.7 #aaa66a, 0.88 #85866c, 1 #a5a694',
    head: '0 #323f2c, 0.4 #5c6a3e, 0.7 #85884f, 1 #a3a386',
    gums: '#e9e4d6',
    mottling: [
      {
        color: '#87293ee8',
        x: [260, 840],
        depth: [0.2, 0.86],
        size: [17, 90],
        barSpacing: 66,
        threshold: 0.45,
        softness: 0.1,
      },
      {
        color: '#33203ad8',
        x: [260, 820],
        depth: [0.46, 0.92],
        size: [17, 70],
        barSpacing: 66,
        threshold: 0.54,
        softness: 0.12,
      },
    ],
    fins: {
      all: { gradient: '0 #66704c, 1 #48524a' },
      anal: { gradient: '0 #5c5850, 0.72 #3f4044, 0.92 #eeeee6' },
      pelvic: { gradient: '0 #6c6c58, 0.72 #3f4044, 0.92 #eeeee6' },
    },
  },
};
