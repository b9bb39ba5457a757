import type { Fish } from '../drawing/fish';
import {
  ADIPOSE_FIN,
  DORSAL_FIN,
  DEEPLY_FORKED_TAIL,
  IRIDESCENCE,
  PECTORAL_FIN,
  PELVIC_FIN,
  SALMON_ANAL_FIN,
  TROUT_ANAL_FIN,
} from './salmonidParts';

const GRAYLING: Fish = {
  anatomy: {
    head: {
      top: '0,10 5,0 24,-18 58,-40 105,-62',
      bottom: '2,18 10,27 42,44 92,62',
      upperLip: '0,10 5,13 18,15 34,20 48,25',
      lowerLip: '2,18 7,17 20,19 35,22 48,25',
      maxilla: '8,10 24,10 42,14 53,21 54,28 45,29 30,21 16,15',
      cheek: '100,-32 113,-8 113,18 100,38 74,44',
      gillCover: '118,-46 146,-28 162,0 159,28 141,52 108,66',
      creases: ['14,27 42,36 74,40', '58,47 98,54 134,48'],
      eye: { x: 53, y: -7, radius: 15 },
      toothLength: 0,
    },
    back: '180,-83 280,-97 390,-97 520,-85 640,-65 750,-44 820,-31 858,-33 895,-42',
    belly: '180,78 300,88 420,90 540,82 650,64 750,43 820,31 858,33 895,42',
    lateralLine: '150,-22 260,-13 450,-6 700,-1 880,0',
    fins: [
      {
        name: 'dorsal',
        base: [255, 520],
        edge: '40,-74 110,-112 220,-138 330,-134 404,-90 392,-42 335,-2',
        rayCount: 22,
      },
      ADIPOSE_FIN,
      DEEPLY_FORKED_TAIL,
      TROUT_ANAL_FIN,
      { ...PELVIC_FIN, base: '410,83 436,75', edge: '92,78 114,72 116,44 96,16' },
      { ...PECTORAL_FIN, base: '154,58 162,40' },
    ],
  },
  body: '0 #33394f, 0.18 #4f5878, 0.4 #8489a6, 0.6 #a3adb6, 0.78 #bfbca8, 0.9 #dcdad0, 1 #eeeeea',
  iris: '#cdb460',
  scaleSize: 13,
  shine: 0.7,
  mottling: IRIDESCENCE,
  streaks: [
    { curve: '190,62 300,72 420,74', color: '#b8924890', width: 10, blur: 3 },
    { curve: '22,31 48,41 80,49', color: '#14161ec0', width: 7, blur: 1 },
  ],
  spots: [{ color: '#10121c', count: 24, radius: [2.4, 3.8], x: [180, 430], depth: [0.3, 0.66] }],
  fins: {
    all: { gradient: '0 #7d8094, 1 #5c5c78' },
    dorsal: {
      gradient: '0 #454c62, 0.6 #434a66, 0.9 #544a6c, 0.96 #b85c74, 1 #d4747c',
      spots: [
        {
          color: '#62cfc8d8',
          count: 135,
          radius: [2.2, 3.6],
          elongation: 1.6,
          roughness: 0.3,
          rays: [0.14, 1],
          rowCount: 18,
        },
        {
          color: '#dd84a0d0',
          count: 58,
          radius: [1.8, 3],
          roughness: 0.2,
          rays: [0, 0.62],
          rowCount: 13,
        },
      ],
    },
    pelvic: { gradient: '0 #666a84, 1 #40466a', stripes: { color: '#f79a90', count: 4 } },
  },
};

const SHEEFISH: Fish = {
  anatomy: {
    head: {
      top: '9,-6 16,-13 44,-22 90,-36 140,-54',
      bottom: '0,-3 0,8 18,25 60,46 115,64',
      upperLip: '9,-6 14,-3 34,4 60,15 84,25',
      lowerLip: '0,-3 6,-1 30,9 58,19 84,25',
      maxilla: '16,-6 40,-1 68,7 88,16 93,27 82,32 56,19 30,3',
      cheek: '128,-30 146,-6 148,20 134,42 102,48',
      gillCover: '152,-44 186,-28 206,0 203,30 181,56 138,69',
      creases: ['12,13 50,32 100,43', '70,46 122,57 172,52'],
      eye: { x: 66, y: -10, radius: 12 },
      toothLength: 0,
    },
    back: '210,-76 310,-93 420,-98 530,-90 640,-70 750,-45 820,-31 858,-33 895,-42',
    belly: '195,81 300,94 420,99 540,91 650,72 750,44 820,31 858,33 895,42',
    lateralLine: '190,-24 280,-14 450,-6 700,-1 880,0',
    fins: [
      { ...DORSAL_FIN, base: [430, 535], edge: '62,-104 78,-96 100,-52 126,-12' },
      ADIPOSE_FIN,
      DEEPLY_FORKED_TAIL,
      { ...SALMON_ANAL_FIN, edge: '52,72 66,62 92,18 130,-14' },
      { ...PELVIC_FIN, base: '458,90 482,82' },
      { ...PECTORAL_FIN, base: '196,62 204,44' },
    ],
  },
  body: '0 #465a54, 0.15 #6c8480, 0.32 #a9b9ba, 0.52 #e2e9ec, 0.68 #c9d3d8, 0.82 #f4f6f5, 1 #ffffff',
  iris: '#e0dcc0',
  scaleSize: 14,
  shine: 1,
  mottling: IRIDESCENCE,
  fins: {
    all: { gradient: '0 #e0e2dc, 1 #adb4b0' },
    dorsal: { gradient: '0 #93a29e, 1 #566462' },
    adipose: { gradient: '0 #667c78, 1 #82928e' },
    tail: { gradient: '0 #b9c5c6, 0.5 #93a2a2, 1 #566462' },
  },
};

const PIKE: Fish = {
  anatomy: {
    head: {
      top: '5,7 9,-3 45,-12 85,-24 118,-42 170,-56',
      bottom: '-2,14 3,24 50,39 130,57',
      upperLip: '6,6 14,9 45,11 85,16 124,24',
      lowerLip: '-2,14 8,16 45,21 88,23 124,24',
      maxilla: '48,8 76,5 106,9 128,16 134,25 122,28 90,19 58,12',
      cheek: '176,-34 192,-10 194,16 182,38 150,46',
      gillCover: '196,-44 228,-28 247,0 242,28 218,52 172,64',
      creases: ['14,25 70,33 146,40', '100,45 160,52 212,47', '26,0 66,-7 98,-19'],
      eye: { x: 118, y: -21, radius: 12.5 },
      toothLength: 8,
    },
    back: '250,-68 380,-77 520,-78 650,-70 750,-52 825,-32 862,-32 898,-40',
    belly: '240,73 380,85 520,87 650,75 750,52 825,32 862,32 898,40',
    lateralLine: '234,-24 330,-16 520,-8 720,-2 880,0',
    fins: [
      {
        name: 'dorsal',
        base: [680, 795],
        edge: '48,-58 86,-70 126,-48 143,-14 138,10',
        rayCount: 17,
      },
      { name: 'anal', base: [702, 796], edge: '42,56 78,68 110,46 122,14 116,-8', rayCount: 14 },
      { ...DEEPLY_FORKED_TAIL, edge: '140,-62 157,-54 140,-10 108,29 140,68 157,112 140,120' },
      { ...PELVIC_FIN, base: '478,80 500,73', edge: '52,56 76,58 86,36 74,12' },
      { ...PECTORAL_FIN, base: '232,62 246,48', edge: '58,54 82,52 90,28 76,2' },
    ],
  },
  body: '0 #2c3c22, 0.2 #415a2c, 0.5 #5f7c3a, 0.72 #8c9e54, 0.86 #e6e4b8, 1 #faf8e4',
  iris: '#e6c238',
  scaleSize: 7,
  shine: 0.25,
  mottling: [
    { color: '#d6d68488', x: [90, 230], depth: [0.25, 0.8], size: [20, 7], threshold: 0.55 },
  ],
  spots: [
    {
      color: '#dfe0a0',
      count: 175,
      radius: [3.4, 5.2],
      elongation: 2.1,
      roughness: 0.45,
      x: [262, 870],
      depth: [0.24, 0.82],
    },
    {
      color: '#c8cc7c',
      count: 150,
      radius: [1.4, 2.4],
      elongation: 2,
      roughness: 0.8,
      x: [220, 860],
      depth: [0.03, 0.2],
    },
  ],
  fins: {
    all: {
      gradient: '0 #74803c, 0.5 #9c823e, 1 #a86636',
      spots: [{ color: '#262812', count: 42, radius: [2.8, 4.8], elongation: 1.9, roughness: 0.9 }],
    },
    pectoral: { spots: [] },
    pelvic: { spots: [{ color: '#26281299', count: 9, radius: [2, 3], elongation: 1.5 }] },
  },
};

const BURBOT: Fish = {
  anatomy: {
    head: {
      top: '0,10 5,0 28,-14 70,-29 125,-44',
      bottom: '6,22 14,31 50,44 110,59',
      upperLip: '0,10 6,15 28,18 54,22 78,28',
      lowerLip: '6,22 12,21 32,22 56,25 78,28',
      maxilla: '8,10 32,10 58,13 78,19 84,28 75,31 52,24 24,17',
      cheek: '118,-26 134,-4 135,20 122,40 96,47',
      gillCover: '146,-36 174,-22 190,0 184,26 163,50 126,62',
      creases: ['20,31 54,38 94,42', '66,46 112,53 154,47'],
      barbel: '26,33 25,52 33,74',
      eye: { x: 54, y: -7, radius: 8.5 },
      toothLength: 0,
    },
    back: '200,-58 300,-68 420,-67 560,-57 700,-42 820,-26 880,-19 930,-17',
    belly: '200,76 300,87 400,82 500,66 600,54 720,39 820,26 880,19 930,17',
    lateralLine: '176,-26 300,-30 440,-16 580,-2 900,0',
    fins: [
      { name: 'dorsal', base: [335, 405], edge: '20,-30 44,-42 70,-34 82,-10', rayCount: 11 },
      {
        name: 'dorsal',
        base: [420, 878],
        edge: '18,-32 60,-40 200,-26 340,-10 440,2 474,20 472,40',
        rayCount: 62,
      },
      {
        name: 'anal',
        base: [470, 874],
        edge: '18,28 60,30 180,14 300,0 390,-12 418,-28 416,-44',
        rayCount: 56,
      },
      {
        name: 'tail',
        base: '880,-17 905,0 880,17',
        edge: '58,-32 96,-26 116,-4 121,17 116,38 96,60 58,66',
        rayCount: 26,
      },
      { name: 'pelvic', base: '140,60 154,56', edge: '58,58 52,38 50,24 42,12', rayCount: 7 },
      {
        name: 'pectoral',
        base: '192,36 196,8',
        edge: '56,30 86,16 98,-12 88,-38 66,-48',
        rayCount: 17,
      },
    ],
  },
  body: '0 #5c5630, 0.25 #857a3c, 0.55 #ad9c4e, 0.78 #cdc084, 1 #efe9cc',
  iris: '#c9b878',

  shine: 0.2,
  mottling: [
    {
      color: '#2e2a16e0',
      x: [130, 960],
      depth: [-0.2, 0.78],
      size: [15, 11],
      threshold: 0.5,
      softness: 0.08,
    },
    { color: '#3a341cb0', x: [-40, 960], depth: [-0.2, 0.7], size: [8, 6], threshold: 0.54 },
  ],
  fins: {
    all: {
      gradient: '0 #6c6234, 0.7 #8c7e42, 1 #5a4e2a',
      spots: [{ color: '#2e2a16cc', count: 120, radius: [2.2, 5], roughness: 1 }],
    },
    pelvic: { gradient: '0 #ddd4a8, 1 #bfb27c', spots: [] },
    pectoral: { spots: [{ color: '#2e2a1688', count: 26, radius: [1.6, 3], roughness: 1 }] },
  },
};

export const FRESHWATER_FISH: Record<string, Fish> = {
  'arctic-grayling': GRAYLING,
  sheefish: SHEEFISH,
  'northern-pike': PIKE,
  burbot: BURBOT,
};
