import { memoize } from '../memoize';
import type { RegArea } from './regulation';

/** The unit number in a leaf area's id: "20" for "20E", and "12" for "12". */
export const getUnitNumber = memoize((leafAreaId: string): string =>
  leafAreaId.replace(/\D+$/, ''),
);

export function getChildAreas(areas: RegArea[], parentId: string | null): RegArea[] {
  return areas.filter((area) => area.parentId === parentId);
}

/** The ids of the leaves at or below `root`. */
export function listLeafIds(areas: RegArea[], root: RegArea): string[] {
  if (root.isLeaf) return [root.id];
  return getChildAreas(areas, root.id).flatMap((child) => listLeafIds(areas, child));
}

/** Ignores case, since `id` may come from a typed link. */
export function findArea(areas: RegArea[], id: string): RegArea | undefined {
  return areas.find((area) => area.id.toLowerCase() === id.toLowerCase());
}

/** `label` is a leaf area's id ("20E") or a unit number ("20"). */
export function findAreaByLabel(areas: RegArea[], label: string): RegArea | undefined {
  return areas.find((area) => area.name === `Unit ${label}`);
}

export function findRegion(areas: RegArea[], packageId: string): RegArea | undefined {
  return areas.find((area) => area.level === 'region' && area.packageId === packageId);
}

/** The nodes that `unit` has in other regions. Empty unless the unit spans regions. */
export function getOtherUnitParts(areas: RegArea[], unit: RegArea): RegArea[] {
  return areas.filter(
    (area) => area.level === 'unit' && area.name === unit.name && area.id !== unit.id,
  );
}

/** Example: `["6", "7", "8", "14C", "15"]`. A unit that spans regions is listed by subunit. */
export function listRegionUnits(areas: RegArea[], region: RegArea): string[] {
  return getChildAreas(areas, region.id).flatMap((unit) => {
    if (unit.isLeaf) return [unit.id];
    const subunitIds = getChildAreas(areas, unit.id).map(({ id }) => id);
    const spansRegions = getOtherUnitParts(areas, unit).length > 0;
    return spansRegions ? subunitIds : [...new Set(subunitIds.map(getUnitNumber))];
  });
}
