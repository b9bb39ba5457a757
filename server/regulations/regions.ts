import { normalizeKey } from '../imports/inputFile';

export interface Region {
  id: string;
  numeral: string;
  name: string;
}

/** The agency's management regions. The areas file says which subunits each one has. */
export const REGIONS: Region[] = [
  { id: '1', numeral: 'I', name: 'Southeast' },
  { id: '2', numeral: 'II', name: 'Southcentral' },
  { id: '3', numeral: 'III', name: 'Interior and Northeast' },
  { id: '4', numeral: 'IV', name: 'Central and Southwest' },
  { id: '5', numeral: 'V', name: 'Arctic and Western' },
];

/** Reads "3", "03", "3.0", "Region III" or a region's name. */
export function parseRegion(text: string): Region | undefined {
  const key = normalizeKey(text.replace(/\.0+$/, '')).replace(/^(region)?0?/, '');
  return REGIONS.find(({ id, numeral, name }) =>
    [id, numeral, name].map(normalizeKey).includes(key),
  );
}
