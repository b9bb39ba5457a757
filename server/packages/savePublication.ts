import {
  STATEWIDE_PACKAGE_ID,
  type Outlines,
  type PackageSource,
  type TileList,
} from '@ptarmigan/domain/packages/packageFile';
import { saveDocument, sumPartBytes, type PackageDocument } from '@ptarmigan/domain/packages/parts';
import type { TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import type {
  Place,
  RegArea,
  RegEntry,
  RegSection,
} from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { COMMUNITY_KIND } from '@ptarmigan/domain/search/placeNames';
import { notInArray } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import type { AreaTree } from './areaTree';
import { DOCUMENT_CONTENT_TYPE, saveTextFile } from './publishedFiles';
import { savePackage, type PackageDraft, type SavedPackage } from './savePackage';
import { coarsenSpecialAreas, simplifyOutlines } from './simplifyOutlines';
import { packages } from './tables';
import { bundleTiles, type BundledMap } from './tileBundles';

/** All that the packages hold, apart from the stored tiles. */
export interface Publication extends AreaTree {
  source: PackageSource;
  entries: RegEntry[];
  places: Place[];
  sections: RegSection[];
  specialAreas: SpecialArea[];
}

/** Stores one package's parts, and collects their hashes. */
interface PartWriter {
  partSha256s: Set<string>;
  writeDocument: (value: unknown) => Promise<PackageDocument>;
  writeTileList: (bundles: TileBundle[]) => Promise<TileList>;
}

function createPartWriter(transaction: Transaction): PartWriter {
  const partSha256s = new Set<string>();

  function writeDocument(value: unknown): Promise<PackageDocument> {
    return saveDocument(value, async (content) => {
      const part = await saveTextFile(transaction, Buffer.from(content), DOCUMENT_CONTENT_TYPE);
      partSha256s.add(part.sha256);
      return part;
    });
  }

  return {
    partSha256s,
    writeDocument,
    writeTileList: async (bundles) => {
      for (const { sha256 } of bundles) partSha256s.add(sha256);
      return { bundles: await writeDocument(bundles), tileBytes: sumPartBytes(bundles) };
    },
  };
}

function isStatewidePlace({ kind, areaId }: Place): boolean {
  return kind === COMMUNITY_KIND || areaId === null;
}

async function buildRegionDraft(
  { partSha256s, writeDocument, writeTileList }: PartWriter,
  publication: Publication,
  region: RegArea,
  map: BundledMap | null,
): Promise<PackageDraft> {
  const isInRegion = ({ packageId }: RegArea): boolean => packageId === region.packageId;
  const leaves = publication.leaves.filter(isInRegion);
  const leafIds = new Set<string | null>(leaves.map(({ id }) => id));

  const boundaries: Record<string, PackageDocument> = {};
  for (const { id, geometry } of leaves) boundaries[id] = await writeDocument(geometry);

  const tileLists: Record<string, TileList> = {};
  for (const area of publication.areas.filter(isInRegion)) {
    const coveredIds = leaves
      .filter(({ id, parentId }) => [region.id, parentId, id].includes(area.id))
      .map(({ id }) => id);
    if (map) tileLists[area.id] = await writeTileList(map.listAreaBundles(coveredIds));
  }

  const places = publication.places.filter(
    (place) => leafIds.has(place.areaId) && !isStatewidePlace(place),
  );
  const content = {
    id: region.packageId,
    source: publication.source,
    entries: publication.entries.filter(({ areaId }) => leafIds.has(areaId)),
    places: await writeDocument(places),
    boundaries,
    tileLists,
  };
  const tileBytes = tileLists[region.id]?.tileBytes ?? 0;
  return { name: region.name, content, partSha256s: [...partSha256s], tileBytes };
}

async function buildStatewideDraft(
  { partSha256s, writeDocument, writeTileList }: PartWriter,
  { source, areas, places, sections, specialAreas }: Publication,
  outlines: Outlines,
  map: BundledMap | null,
): Promise<PackageDraft> {
  const content = {
    id: STATEWIDE_PACKAGE_ID,
    source,
    areas,
    outlines: await writeDocument(outlines),
    specialAreas:
      specialAreas.length > 0 ? await writeDocument(coarsenSpecialAreas(specialAreas)) : null,
    sections: await writeDocument(sections),
    places: await writeDocument(places.filter(isStatewidePlace)),
    baseMap: map?.baseMap ?? null,
    overviewTiles: map && (await writeTileList(map.overviewBundles)),
    textBoxes: map?.textBoxes ? await writeDocument(map.textBoxes) : undefined,
  } as const;
  const tileBytes = content.overviewTiles?.tileBytes ?? 0;
  return { name: 'Statewide', content, partSha256s: [...partSha256s], tileBytes };
}

/** Makes `publication` the listed packages: one for each region, and then the statewide one. */
export async function savePublication(
  transaction: Transaction,
  publication: Publication,
  { now, reportProgress }: { now: Date; reportProgress: (message: string) => void },
): Promise<SavedPackage[]> {
  reportProgress('Simplifying the outlines');
  const outlines = simplifyOutlines(publication.leaves);
  const map = await bundleTiles(transaction, outlines, reportProgress);

  const drafts: PackageDraft[] = [];
  for (const region of publication.areas.filter(({ level }) => level === 'region')) {
    reportProgress(region.name);
    drafts.push(await buildRegionDraft(createPartWriter(transaction), publication, region, map));
  }
  drafts.push(await buildStatewideDraft(createPartWriter(transaction), publication, outlines, map));

  const savedPackages: SavedPackage[] = [];
  for (const draft of drafts) savedPackages.push(await savePackage(transaction, draft, now));
  const savedIds = drafts.map(({ content }) => content.id);
  await transaction
    .update(packages)
    .set({ isListed: false })
    .where(notInArray(packages.id, savedIds));
  return savedPackages;
}
