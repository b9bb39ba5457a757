/** The best-known peaks, most important first. Gazetteers give the first under either of two names. */
export const MAIN_PEAK_NAMES = [
  'Denali',
  'Mount McKinley',
  'Mount Saint Elias',
  'Mount Foraker',
  'Mount Blackburn',
  'Mount Sanford',
  'Mount Fairweather',
  'Mount Hayes',
  'Mount Marcus Baker',
  'Mount Spurr',
  'Redoubt Volcano',
  'Mount Katmai',
  'Mount Veniaminof',
  'Shishaldin Volcano',
  'Mount Isto',
  'Mount Igikpak',
];
