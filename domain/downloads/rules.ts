import type { PackageFile } from '../packages/packageFile';
import type { LeafArea, RegArea, RegEntry } from '../regulations/regulation';

/** The whole state's rules, all of one publication. */
export interface Rules {
  /** The tree: each region, then each of its units followed by its subunits. */
  areas: RegArea[];
  entries: RegEntry[];
  entriesByAreaId: Map<string, RegEntry[]>;
  source: PackageFile['source'];
}

export interface Outlines {
  /** Every leaf area, with its simplified outline. */
  areas: LeafArea[];
  /** The farthest that an outline lies from its exact boundary. */
  outlineErrorMeters: number;
}

/**
 * Content that arrives after the rules. "loading" lasts while it is read from disk. "missing" is
 * published but not on this phone yet. "outdated" is an older version that awaits its replacement.
 */
export interface HeldDocument<Value> {
  status: 'loading' | 'missing' | 'outdated' | 'current';
  /** Empty while loading or missing. It keeps its identity until its content changes. */
  value: Value;
}

export function indexRules(areas: RegArea[], entries: RegEntry[], source: Rules['source']): Rules {
  const entriesByAreaId = new Map<string, RegEntry[]>();
  for (const entry of entries) {
    const areaEntries = entriesByAreaId.get(entry.areaId) ?? [];
    areaEntries.push(entry);
    entriesByAreaId.set(entry.areaId, areaEntries);
  }
  return { areas, entries, entriesByAreaId, source };
}
