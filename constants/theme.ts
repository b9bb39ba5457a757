export const colors = {
  page: '#07111F',
  panel: '#0D1A2D',
  inset: '#122036',
  track: '#172845',
  text: '#EFF6FF',
  supporting: '#7A9BB5',
  faint: '#7692AE',
  teal: '#00D4AA',
  tealDark: '#00B892',
  blue: '#4DA3FF',
  amber: '#F59E0B',
  green: '#10B981',
  red: '#F87171',
  violet: '#A78BFA',
  fieldBorder: '#56728E',
  hairline: 'rgba(0, 212, 170, 0.12)',
  softHairline: 'rgba(255, 255, 255, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  // The credential display is the one light screen. Its text has a contrast of at least 7:1.
  lightPage: '#FFFFFF',
  lightPanel: '#EEF2F6',
  lightBorder: '#CBD5E1',
  lightText: '#07111F',
  lightSupporting: '#3B4A5E',
  lightRed: '#8F1616',
  lightAmber: '#FCD34D',
  auroraTeal: '#3FEBC5',
  auroraBlue: '#7DBEFF',
  auroraViolet: '#C5A8FF',
  // Marks on the light base map.
  mapGround: '#EDEFE1',
  mapHalo: 'rgba(255, 255, 255, 0.72)',
  mapBoundary: '#4A1D78',
  mapApproximate: 'rgba(74, 29, 120, 0.35)',
  mapDownloaded: '#00695C',
  mapWater: '#14568C',
  mapLandform: '#4A3520',
  mapClosed: '#B91C1C',
  mapRestricted: '#8A4B00',
  mapInfo: '#1F6B2E',
  mapPosition: '#1565E0',
} as const;

export type ColorName = keyof typeof colors;

/** The colours that can tint a chip, banner or icon tile. */
export type Tone = 'teal' | 'blue' | 'amber' | 'green' | 'red' | 'violet' | 'supporting';

const TINT_ALPHAS = { notice: '14', badge: '21', tile: '2E', border: '47' } as const;

export function getTint(tone: Tone, strength: keyof typeof TINT_ALPHAS): string {
  return colors[tone] + TINT_ALPHAS[strength];
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 4, panel: 8, field: 12, menu: 16, sheet: 24, capsule: 999 } as const;

/** Minimum touch target sizes in points. */
export const touchTargets = { regular: 44, gloved: 48 } as const;

/** A second tap within this time is taken as part of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

// Each is a font's file name, which Android goes by, and its PostScript name, which iOS goes by.
export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  icons: 'MaterialDesignIcons',
} as const;

const { regular, semibold, bold } = fontFamilies;
const capitals = { fontFamily: bold, textTransform: 'uppercase' } as const;

export const textVariants = {
  figure: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  wordmark: { ...capitals, fontSize: 24, lineHeight: 30, letterSpacing: 4 },
  screenTitle: { ...capitals, fontSize: 18, lineHeight: 24, letterSpacing: 3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  button: { ...capitals, fontSize: 12, lineHeight: 16, letterSpacing: 1.5 },
  largeButton: { ...capitals, fontSize: 15, lineHeight: 20, letterSpacing: 1 },
  label: { ...capitals, fontSize: 11, lineHeight: 14, letterSpacing: 1.5 },
  tabLabel: { fontFamily: semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} as const;

export type TextVariant = keyof typeof textVariants;
