/** Example: `20E-2026-3fa94c01be77`. A leaf area's id has no hyphen. */
export function createEntryId(areaId: string, huntId: string): string {
  return `${areaId}-${huntId}`;
}

/** The id of the leaf area that holds the entry. It names no area if `entryId` is malformed. */
export function getEntryAreaId(entryId: string): string {
  return entryId.replace(/-.*/, '');
}
