import type { TextBox } from '../map/textBoxes';
import type {
  Outlines as OutlinesDocument,
  PackageSource,
  RegionPackage,
  StatewidePackage,
} from '../packages/packageFile';
import type { LeafArea, Place, RegArea, RegEntry, RegSection } from '../regulations/regulation';
import type { SpecialArea } from '../regulations/specialArea';

/** The whole state's rules, all of one publication. */
export interface Rules {
  /** The tree: each region, then each of its units followed by its subunits. */
  areas: RegArea[];
  entries: RegEntry[];
  entriesByAreaId: Map<string, RegEntry[]>;
  source: PackageSource;
  /** The leaves whose entries are unknown. Empty unless their file was lost while offline. */
  missingLeafIds: string[];
}

export interface Outlines {
  /** Every leaf area, with its simplified outline. */
  areas: LeafArea[];
  /** The farthest that an outline lies from its exact boundary. */
  outlineErrorMeters: number;
}

/** What every phone fetches after the rules. */
export interface DocumentValues {
  outlines: Outlines;
  specialAreas: SpecialArea[];
  sections: RegSection[];
  places: Place[];
  textBoxes: TextBox[];
}

/**
 * "loading" lasts while a document is read from disk. "missing" is published but not on this phone
 * yet. "outdated" is an older version that awaits its replacement.
 */
export interface HeldDocument<Value> {
  status: 'loading' | 'missing' | 'outdated' | 'current';
  /** Empty while loading or missing. It keeps its identity until its content changes. */
  value: Value;
}

export function buildRules({ areas, source }: StatewidePackage, regions: RegionPackage[]): Rules {
  const entriesByAreaId = new Map<string, RegEntry[]>();
  for (const { boundaries, entries } of regions) {
    for (const leafId of Object.keys(boundaries)) entriesByAreaId.set(leafId, []);
    for (const entry of entries) entriesByAreaId.get(entry.areaId)?.push(entry);
  }
  const leafIds = areas.filter(({ isLeaf }) => isLeaf).map(({ id }) => id);
  return {
    areas,
    entries: leafIds.flatMap((leafId) => entriesByAreaId.get(leafId) ?? []),
    entriesByAreaId,
    source,
    missingLeafIds: leafIds.filter((leafId) => !entriesByAreaId.has(leafId)),
  };
}

export function joinOutlines({ areas, errorMeters }: OutlinesDocument, tree: RegArea[]): Outlines {
  const outlinesById = new Map(areas.map((outline) => [outline.id, outline]));
  const leaves = tree.flatMap((area) => {
    const outline = outlinesById.get(area.id);
    return outline ? [{ ...area, ...outline }] : [];
  });
  return { areas: leaves, outlineErrorMeters: errorMeters };
}
