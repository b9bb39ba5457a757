import { indexRules, type Outlines, type Rules } from '@ptarmigan/domain/downloads/rules';
import { listLeafAreas } from '@ptarmigan/domain/packages/packageFile';
import type { Place, RegSection } from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';

import type { PackagesData } from './packagesData';

export interface Documents {
  outlines: Outlines;
  sections: RegSection[];
  places: Place[];
  specialAreas: SpecialArea[];
}
type Content = Documents & { rules: Rules | null };

const NO_CONTENT: Content = {
  rules: null,
  outlines: { areas: [], outlineErrorMeters: 0 },
  sections: [],
  places: [],
  specialAreas: [],
};
const cache = new WeakMap<PackagesData['rules'], Content>();

function buildContent({ statewide, rules }: PackagesData): Content {
  if (!statewide || statewide.areas.some(({ packageId }) => !rules[packageId])) return NO_CONTENT;
  const { source, sections, outlineErrorMeters } = statewide;
  const regions = Object.values(rules).filter(({ packageId }) => packageId !== statewide.id);
  const areas = statewide.areas.map(({ geometry, ...area }) => ({ ...area, isLeaf: !!geometry }));
  return {
    rules: indexRules(
      areas,
      regions.flatMap(({ entries }) => entries),
      source,
    ),
    outlines: { areas: listLeafAreas(statewide.areas), outlineErrorMeters },
    sections,
    places: [
      ...regions.flatMap(({ places }) => places),
      ...statewide.places.filter(({ areaId }) => areaId === null),
    ],
    specialAreas: [],
  };
}

export function selectContent(data: PackagesData): Content {
  const content = cache.get(data.rules) ?? buildContent(data);
  cache.set(data.rules, content);
  return content;
}
