import type { MultiPolygon } from '@ptarmigan/domain/geo/geometry';
import type { PackageArea } from '@ptarmigan/domain/packages/packageFile';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import type { Region } from '../regulations/regions';
import { areas } from '../regulations/tables';

/** The region, then each unit followed by its subunits. Empty if the region has no areas. */
export async function loadAreaTree(
  transaction: Transaction,
  region: Region,
): Promise<PackageArea[]> {
  const rows = await transaction
    .select()
    .from(areas)
    .where(eq(areas.regionId, region.id))
    .orderBy(areas.unit, areas.subunit);
  if (rows.length === 0) return [];

  const branchFields = { description: null, geometry: null, packageId: region.id };
  const rootId = `region-${region.id}`;
  const tree: PackageArea[] = [
    { id: rootId, level: 'region', parentId: null, name: region.name, ...branchFields },
  ];
  for (const { id, unit, subunit, description, geometryJson } of rows) {
    const parentId = subunit === null ? rootId : `${rootId}-unit-${unit}`;
    if (!tree.some((area) => area.id === parentId)) {
      const name = `Unit ${unit}`;
      tree.push({ id: parentId, level: 'unit', parentId: rootId, name, ...branchFields });
    }
    tree.push({
      id,
      level: subunit === null ? 'unit' : 'subunit',
      parentId,
      name: `Unit ${id}`,
      description,
      geometry: JSON.parse(geometryJson) as MultiPolygon,
      packageId: region.id,
    });
  }
  return tree;
}
