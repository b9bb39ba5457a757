import type { MultiPolygon } from '@ptarmigan/domain/geo/geometry';
import type { LeafArea, RegArea } from '@ptarmigan/domain/regulations/regulation';

import type { Transaction } from '../database/connection';
import { REGIONS } from '../regulations/regions';
import { areas } from '../regulations/tables';

export interface AreaTree {
  /** Each region that has areas, then each of its units followed by that unit's subunits. */
  areas: RegArea[];
  /** With their exact boundaries. */
  leaves: LeafArea[];
}

export async function loadAreaTree(transaction: Transaction): Promise<AreaTree> {
  const rows = await transaction.select().from(areas).orderBy(areas.unit, areas.subunit);
  const areasById = new Map<string, RegArea>();
  const leaves: LeafArea[] = [];

  for (const region of REGIONS) {
    const rootId = `region-${region.id}`;
    const addBranch = (area: Pick<RegArea, 'id' | 'level' | 'parentId' | 'name'>): void => {
      areasById.set(area.id, { ...area, description: null, packageId: region.id, isLeaf: false });
    };
    const regionRows = rows.filter(({ regionId }) => regionId === region.id);
    for (const { id, unit, subunit, description, geometryJson } of regionRows) {
      addBranch({ id: rootId, level: 'region', parentId: null, name: region.name });
      const parentId = subunit === null ? rootId : `${rootId}-unit-${unit}`;
      if (subunit !== null) {
        addBranch({ id: parentId, level: 'unit', parentId: rootId, name: `Unit ${unit}` });
      }
      const leaf: RegArea = {
        id,
        level: subunit === null ? 'unit' : 'subunit',
        parentId,
        name: `Unit ${id}`,
        description,
        packageId: region.id,
        isLeaf: true,
      };
      areasById.set(id, leaf);
      leaves.push({ ...leaf, geometry: JSON.parse(geometryJson) as MultiPolygon });
    }
  }
  return { areas: [...areasById.values()], leaves };
}
