import type { Fish } from '../drawing/fish';

const HALIBUT_LATERAL_LINE = '186,-26 226,-40 272,-62 322,-52 372,-14 440,-2 650,0 880,0';

const HALIBUT: Fish = {
  facesRight: true,
  anatomy: {
    head: {
      top: '6,-2 14,-14 40,-32 72,-58 130,-92',
      bottom: '0,10 2,23 28,46 70,69 130,98',
      upperLip: '6,-2 13,2 32,13 52,28 70,43',
      lowerLip: '0,10 7,9 28,20 50,32 70,43',
      maxilla: '14,-3 36,6 60,21 78,35 80,46 68,47 48,28 26,9',
      cheek: '146,-42 164,-10 165,28 148,60 112,72',
      gillCover: '168,-56 202,-30 222,6 214,46 186,82 142,102',
      creases: ['10,28 44,48 90,64', '56,-22 82,-23 116,-30'],
      eye: { x: 78, y: -3, radius: 13 },
      secondEye: { x: 86, y: -44, radius: 13 },
      toothLength: 4.5,
    },
    back: '220,-125 330,-150 440,-156 550,-137 660,-95 760,-48 820,-29 858,-31 900,-46',
    belly: '220,127 330,150 440,155 550,135 660,93 760,48 820,29 858,31 900,46',
    lateralLine: HALIBUT_LATERAL_LINE,
    fins: [
      {
        name: 'dorsal',
        base: [84, 800],
        edge: '2,-12 110,-72 230,-114 325,-152 368,-163 415,-143 540,-78 650,-16 724,24',
        rayCount: 84,
      },
      {
        name: 'anal',
        base: [262, 800],
        edge: '10,18 90,52 156,86 192,94 238,73 360,8 470,-54 546,-95',
        rayCount: 64,
      },
      {
        name: 'tail',
        base: '838,-27 850,0 838,27',
        edge: '162,-92 154,-56 138,-10 133,27 138,64 154,110 162,146',
        rayCount: 20,
      },
      { name: 'pelvic', base: '190,108 204,104', edge: '36,48 50,48 56,36 50,20', rayCount: 6 },
      { name: 'pectoral', base: '220,36 223,10', edge: '58,18 90,0 108,-26 106,-44', rayCount: 14 },
    ],
  },
  body: '0 #5a5238, 0.3 #6c6344, 0.6 #6f6546, 1 #655c40',
  iris: '#c9b060',

  shine: 0.08,
  mottling: [
    {
      color: '#35321f98',
      x: [-40, 940],
      depth: [-0.2, 1.2],
      size: [32, 26],
      threshold: 0.52,
      softness: 0.18,
    },
    {
      color: '#a89e7880',
      x: [-40, 940],
      depth: [-0.2, 1.2],
      size: [11, 10],
      threshold: 0.67,
      softness: 0.1,
    },
  ],
  streaks: [{ curve: HALIBUT_LATERAL_LINE, color: '#d6cda488', width: 5, blur: 0.8 }],
  spots: [
    {
      color: '#d6d0b088',
      count: 36,
      radius: [3, 7],
      roughness: 1,
      x: [200, 840],
      depth: [0.08, 0.95],
    },
  ],
  fins: {
    all: {
      gradient: '0 #575036, 1 #746848',
      spots: [{ color: '#35321f70', count: 60, radius: [3, 7], roughness: 1 }],
    },
  },
};

const LINGCOD: Fish = {
  anatomy: {
    head: {
      top: '9,2 16,-9 48,-28 92,-52 150,-70',
      bottom: '-3,25 1,41 44,62 125,83',
      upperLip: '9,2 16,7 44,14 84,27 122,42',
      lowerLip: '-3,25 6,25 42,35 84,40 122,42',
      maxilla: '14,-2 48,2 90,13 124,26 135,40 122,47 82,28 36,12',
      cheek: '164,-42 186,-12 190,22 174,52 140,63',
      gillCover: '192,-56 232,-42 262,-14 250,26 220,66 168,88',
      creases: [
        '12,35 64,52 138,58',
        '90,66 150,72 208,63',
        '120,76 160,80 198,74',
        '76,-36 98,-48 124,-42',
      ],
      eye: { x: 98, y: -25, radius: 14 },
      toothLength: 11,
    },
    back: '230,-84 330,-88 450,-81 580,-66 700,-49 810,-32 865,-29 910,-35',
    belly: '220,96 330,102 450,92 580,72 700,51 810,32 865,29 910,35',
    lateralLine: '236,-44 340,-46 500,-32 700,-10 890,0',
    fins: [
      {
        name: 'spinyDorsal',
        base: [212, 545],
        edge: '22,-36 76,-62 160,-62 250,-46 312,-24 350,-8',
        rayCount: 25,
        notchDepth: 0.12,
      },
      {
        name: 'dorsal',
        base: [545, 820],
        edge: '20,-22 60,-52 130,-44 220,-20 280,4 290,28',
        rayCount: 22,
      },
      {
        name: 'anal',
        base: [555, 815],
        edge: '20,36 60,46 130,32 210,10 264,-12 274,-34',
        rayCount: 22,
      },
      {
        name: 'tail',
        base: '862,-27 874,0 862,27',
        edge: '126,-48 137,-30 136,0 134,27 136,54 137,84 126,102',
        rayCount: 17,
      },
      { name: 'pelvic', base: '262,93 284,88', edge: '58,66 78,64 84,42 70,18', rayCount: 7 },
      {
        name: 'pectoral',
        base: '240,70 256,42 260,12',
        edge: '52,36 104,26 142,-6 150,-44 122,-72',
        rayCount: 17,
      },
    ],
  },
  body: '0 #4c4c3a, 0.25 #6c6e52, 0.55 #8b9072, 0.78 #b2bba2, 1 #e2e8d8',
  iris: '#d0aa48',
  mouth: '#7d8678',

  shine: 0.15,
  mottling: [
    {
      color: '#2b271cd8',
      x: [-40, 940],
      depth: [-0.2, 0.68],
      size: [28, 24],
      barSpacing: 105,
      threshold: 0.52,
      softness: 0.13,
    },
    {
      color: '#d6d8b880',
      x: [-40, 940],
      depth: [-0.2, 0.8],
      size: [9, 7],
      threshold: 0.68,
      softness: 0.1,
    },
  ],
  spots: [
    {
      color: '#b07c3c',
      haloColor: '#33291a70',
      count: 170,
      radius: [2, 4],
      roughness: 0.8,
      x: [110, 890],
      depth: [0.06, 0.7],
    },
    {
      color: '#2b271c',
      count: 260,
      radius: [1.4, 3],
      roughness: 1,
      x: [40, 890],
      depth: [0.03, 0.78],
    },
  ],
  fins: {
    all: {
      gradient: '0 #62644c, 1 #757052',
      spots: [{ color: '#2b271cb0', count: 60, radius: [2.6, 6], roughness: 1 }],
    },
    pelvic: { gradient: '0 #c2c8b2, 1 #8a8c70', spots: [] },
  },
};

export const GROUNDFISH: Record<string, Fish> = { 'pacific-halibut': HALIBUT, lingcod: LINGCOD };
