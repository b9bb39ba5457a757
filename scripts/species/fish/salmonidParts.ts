import type { Anatomy, Fin, Head, Mottling } from '../drawing/fish';

export const SALMON_HEAD: Head = {
  top: '0,8 2,0 12,-9 32,-22 70,-43 125,-66',
  bottom: '5,24 14,34 50,50 110,70',
  upperLip: '0,8 6,13 30,16 65,25 100,36',
  lowerLip: '5,24 11,22 35,27 70,32 100,36',
  maxilla: '14,10 42,10 76,17 103,26 111,35 102,40 68,28 30,16',
  cheek: '124,-36 140,-8 143,22 131,46 108,55',
  gillCover: '146,-52 178,-34 198,0 197,32 177,61 135,78',
  creases: [
    '22,35 62,45 108,50',
    '70,53 120,62 168,56',
    '92,62 128,69 160,66',
    '52,6 74,12 94,2 98,-16',
  ],
  eye: { x: 68, y: -9, radius: 11.5 },
  toothLength: 3.5,
};

/** A spawning male's long, hooked jaws. */
export const KYPED_HEAD: Head = {
  top: '4,36 -3,21 2,4 22,-9 60,-22 105,-44 155,-73',
  bottom: '19,36 13,48 23,61 68,66 135,82',
  upperLip: '4,36 11,28 24,18 50,16 92,28 138,46',
  lowerLip: '19,36 25,42 37,46 62,41 98,38 138,46',
  maxilla: '30,13 58,9 100,19 136,34 146,45 135,50 94,30 50,16',
  cheek: '158,-40 176,-10 179,26 166,54 142,65',
  gillCover: '182,-60 215,-38 236,0 234,38 211,72 165,91',
  creases: [
    '36,59 85,60 142,60',
    '96,69 150,73 203,66',
    '122,78 160,81 194,77',
    '84,2 106,8 124,-2 128,-20',
  ],
  eye: { x: 102, y: -14, radius: 11 },
  toothLength: 9,
};

export const TROUT_HEAD: Head = {
  top: '0,9 5,-4 26,-22 64,-42 120,-62',
  bottom: '5,21 13,31 46,47 105,65',
  upperLip: '0,9 6,14 28,16 56,23 82,31',
  lowerLip: '5,21 10,20 32,22 58,27 82,31',
  maxilla: '12,11 36,10 62,14 82,21 89,30 80,35 55,26 26,16',
  cheek: '114,-36 130,-10 132,18 120,41 96,50',
  gillCover: '136,-48 168,-32 186,0 184,29 165,56 125,71',
  creases: [
    '20,32 54,41 96,45',
    '62,49 110,57 156,51',
    '84,57 118,63 149,60',
    '42,4 64,9 84,0 88,-18',
  ],
  eye: { x: 60, y: -11, radius: 13 },
  toothLength: 0,
};

/** The upper jaw reaches well behind the eye. */
export const LONG_JAWED_HEAD: Head = {
  ...SALMON_HEAD,
  top: '0,8 6,-4 30,-21 70,-39 125,-58',
  bottom: '3,21 11,32 50,49 110,66',
  maxilla: '14,10 44,10 80,17 110,26 119,35 109,40 70,28 30,16',
  gillCover: '148,-46 180,-30 200,0 198,30 177,57 135,72',
  creases: ['22,34 62,44 108,49', '70,51 120,59 168,53', '52,6 74,11 94,2 98,-16'],
  lowerLip: '3,21 10,19 33,22 68,29 100,36',
  eye: { x: 66, y: -10, radius: 12.5 },
  toothLength: 0,
};

export const DORSAL_FIN: Fin = {
  name: 'dorsal',
  base: [405, 515],
  edge: '56,-78 70,-78 88,-58 108,-32 134,-8',
  rayCount: 12,
};
export const ADIPOSE_FIN: Fin = {
  name: 'adipose',
  base: [712, 744],
  edge: '40,-13 52,-9 57,0 51,6',
  rayCount: 12,
};
export const PECTORAL_FIN: Fin = {
  name: 'pectoral',
  base: '190,66 198,48',
  edge: '116,36 117,27 94,6 62,-12',
  rayCount: 12,
};
export const PELVIC_FIN: Fin = {
  name: 'pelvic',
  base: '478,94 502,86',
  edge: '78,56 86,50 82,28 70,8',
  rayCount: 9,
};

/** A salmon's anal fin is longer than it is tall, and a trout's is taller than it is long. */
export const SALMON_ANAL_FIN: Fin = {
  name: 'anal',
  base: [650, 765],
  edge: '52,52 64,49 80,24 104,-2 134,-20',
  rayCount: 15,
};
export const TROUT_ANAL_FIN: Fin = {
  name: 'anal',
  base: [662, 742],
  edge: '64,68 77,65 86,30 104,-8',
  rayCount: 10,
};

export const SALMON_TAIL: Fin = {
  name: 'tail',
  base: '846,-35 856,0 846,35',
  edge: '148,-70 152,-63 139,-34 121,2 114,35 121,68 139,104 152,133 148,140',
  rayCount: 22,
};
export const FORKED_TAIL: Fin = {
  name: 'tail',
  base: '842,-29 852,0 842,29',
  edge: '153,-72 157,-65 141,-36 117,0 106,29 117,58 141,94 157,123 153,130',
  rayCount: 22,
};
export const DEEPLY_FORKED_TAIL: Fin = {
  ...FORKED_TAIL,
  edge: '153,-72 158,-64 142,-34 112,2 93,29 112,56 142,92 158,122 153,130',
};
export const SQUARE_TAIL: Fin = {
  name: 'tail',
  base: '846,-38 856,0 846,38',
  edge: '142,-56 150,-48 146,-22 138,8 134,38 138,68 146,98 150,124 142,132',
  rayCount: 22,
};

export const TROUT_ANATOMY: Anatomy = {
  head: TROUT_HEAD,
  back: '200,-83 300,-99 410,-104 520,-96 640,-76 750,-53 820,-41 860,-42 900,-50',
  belly: '190,84 300,100 420,105 540,97 650,78 750,51 820,41 860,42 900,50',
  lateralLine: '172,-28 260,-16 450,-6 700,-1 880,0',
  fins: [
    DORSAL_FIN,
    ADIPOSE_FIN,
    SQUARE_TAIL,
    TROUT_ANAL_FIN,
    PELVIC_FIN,
    { ...PECTORAL_FIN, base: '178,60 186,42' },
  ],
};

export const IRIDESCENCE: Mottling[] = [
  {
    color: '#c9a6d850',
    x: [110, 860],
    depth: [0.32, 0.56],
    size: [110, 34],
    threshold: 0.45,
    softness: 0.25,
  },
  {
    color: '#8fdbe048',
    x: [60, 880],
    depth: [0.2, 0.44],
    size: [90, 26],
    threshold: 0.48,
    softness: 0.25,
  },
];

export const SILVER_FINS = {
  all: { gradient: '0 #d3dbdc, 0.5 #a3b1b6, 1 #73858e' },
  dorsal: { gradient: '0 #587680, 1 #687e89' },
  adipose: { gradient: '0 #3a5b66, 1 #566f7a' },
  pectoral: { gradient: '0 #bcc8cc, 0.5 #788a93, 1 #465762' },
};

/** Replaces the fins of `anatomy` that have the same names as `fins`. */
export function replaceFins(anatomy: Anatomy, ...fins: Fin[]): Fin[] {
  return anatomy.fins.map((fin) => fins.find(({ name }) => name === fin.name) ?? fin);
}
