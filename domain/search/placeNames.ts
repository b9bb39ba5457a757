import type { Place } from '../regulations/regulation';
import { foldText } from '../text/normalize';

export const COMMUNITY_KIND = 'community';

// Gazetteers file "Mount Saint Elias" as "Saint Elias, Mount".
const INVERTED_NAME_PATTERN = /^(.+), *((?:mount|mt|lake|point|cape|port|fort|saint|the)\b.*)$/i;

const ABBREVIATIONS = new Map([
  ['ck', 'creek'],
  ['crk', 'creek'],
  ['fk', 'fork'],
  ['ft', 'fort'],
  ['hbr', 'harbor'],
  ['hwy', 'highway'],
  ['jct', 'junction'],
  ['jctn', 'junction'],
  ['lk', 'lake'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['mtns', 'mountains'],
  ['mts', 'mountains'],
  ['natl', 'national'],
  ['pk', 'peak'],
  ['pt', 'point'],
  ['rd', 'road'],
  ['rvr', 'river'],
  ['spgs', 'springs'],
  ['st', 'saint'],
]);

// Feature classes of the federal gazetteer whose own names would mean little to the user.
const KIND_LABELS = new Map([
  ['civil', 'District'],
  ['gap', 'Pass'],
  ['gut', 'Slough'],
  ['locale', 'Place'],
  ['other', 'Place'],
  ['pillar', 'Rock'],
  ['ppl', 'Settlement'],
]);

function matchInvertedName(name: string): RegExpExecArray | null {
  return name.includes(',') ? INVERTED_NAME_PATTERN.exec(name) : null;
}

/** `McKinley, Mount` becomes `Mount McKinley`. */
export function formatPlaceName(name: string): string {
  const match = matchInvertedName(name);
  return match ? `${match[2]} ${match[1]}` : name;
}

export function formatPlaceKind(kind: string): string {
  return KIND_LABELS.get(kind) ?? kind.charAt(0).toUpperCase() + kind.slice(1);
}

/** The words of `foldedText`, with `mt` as `mount`, `st` as `saint` and so on. */
export function splitAndExpandWords(foldedText: string): string[] {
  const words: string[] = [];
  for (const word of foldedText.split(' ')) words.push(ABBREVIATIONS.get(word) ?? word);
  return words;
}

export function listNameWords(name: string): string[] {
  return splitAndExpandWords(foldText(name));
}

/** The ways in which a user may type `name`. */
export function listSpellings(name: string): string[] {
  const nameWithoutGeneric = matchInvertedName(name)?.[1];
  const spellings = nameWithoutGeneric ? [formatPlaceName(name), nameWithoutGeneric] : [name];
  // "ŋ" folds to "ng", as it sounds, but is as often typed as it looks.
  if (name.includes('ŋ')) spellings.push(name.replace(/ŋ/g, 'n'));
  return spellings;
}

/** 0 for a community, 1 for another populated place, 2 for any other feature. */
export function getKindRank({ kind }: Pick<Place, 'kind'>): number {
  if (kind === COMMUNITY_KIND) return 0;
  return kind === 'ppl' ? 1 : 2;
}

/** Equal for two records of one place. Sources give a town slightly different coordinates. */
export function getPlaceKey(place: Place): string {
  const { name, kind, lat, lon, areaId } = place;
  const isPopulated = kind === COMMUNITY_KIND || kind === 'ppl';
  return isPopulated && areaId !== null ? `${name}|${areaId}` : `${name}|${lat}|${lon}`;
}
