import { MAIN_TOWNS } from '../map/mainTowns';
import type { Place } from '../regulations/regulation';
import { COMMUNITY_KIND } from './placeNames';

function getTownRank({ name }: Place): number {
  const rank = MAIN_TOWNS.findIndex((town) => town.name === name);
  return rank === -1 ? MAIN_TOWNS.length : rank;
}

export function isMainTown(place: Place): boolean {
  return place.kind === COMMUNITY_KIND && getTownRank(place) < MAIN_TOWNS.length;
}

/**
 * The names of the communities of a leaf area: the state's main towns, then the rest in the order
 * of `places`, which the import sorts by prominence.
 */
export function listCommunityNames(places: Place[], areaId: string): string[] {
  const communities = places
    .filter((place) => place.areaId === areaId && place.kind === COMMUNITY_KIND)
    .sort((left, right) => getTownRank(left) - getTownRank(right));
  return [...new Set(communities.map(({ name }) => name))];
}
