import type { BoundarySet } from '../geo/areaResolution';
import type { RegArea, RegEntry } from '../regulations/regulation';
import type { SpecialArea } from '../regulations/specialArea';
import type { PlaceIndex } from './placeIndex';
import { listNameWords } from './placeNames';
import { buildHuntAreaIndex, type HuntAreaIndex } from './searchHuntAreas';
import { buildHuntIndex, type HuntIndex } from './searchHunts';
import { buildRegionIndex } from './searchRegions';
import { buildUnitIndex, type UnitIndex } from './searchUnits';
import { buildSpeciesIndex, type SpeciesIndex } from './speciesQuery';
import { buildWordIndex, type WordIndex } from './wordIndex';

/** The part of the search index that is small enough to build at once. */
interface RulesIndex {
  units: UnitIndex;
  regions: WordIndex<RegArea>;
  species: SpeciesIndex;
  hunts: HuntIndex;
  huntAreas: HuntAreaIndex;
  specialAreas: WordIndex<SpecialArea>;
}

export interface SearchIndex extends RulesIndex {
  places: PlaceIndex;
  outlines: BoundarySet;
}

export function buildRulesIndex(
  areas: RegArea[],
  entries: RegEntry[],
  specialAreas: SpecialArea[],
): RulesIndex {
  return {
    units: buildUnitIndex(areas),
    regions: buildRegionIndex(areas),
    species: buildSpeciesIndex(entries),
    hunts: buildHuntIndex(entries),
    huntAreas: buildHuntAreaIndex(entries),
    specialAreas: buildWordIndex(specialAreas, ({ name }) => listNameWords(name)),
  };
}
