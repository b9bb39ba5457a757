import * as v from 'valibot';

import {
  packageVersionSchema,
  statewidePackageSchema,
  type RegionPackage,
} from '../packages/packageFile';
import { documentSchema, partSchema, type PackageDocument, type Part } from '../packages/parts';
import type { HeldDocument, Rules } from './rules';

/** In the order in which they are fetched. */
const DOCUMENT_NAMES = ['outlines', 'specialAreas', 'sections', 'places', 'textBoxes'] as const;
export type DocumentName = (typeof DOCUMENT_NAMES)[number];

/** Names the package files in use. Replacing it switches all of them at once. */
export const publicationRecordSchema = v.object({
  /** As the server listed them. */
  packages: v.array(packageVersionSchema),
  /** Every region needs the tree, so the loss of one file must not take it away. */
  statewide: statewidePackageSchema,
  regionFiles: v.array(partSchema),
  /** The documents that stay in use until the published ones are held. */
  previousDocuments: v.record(v.picklist(DOCUMENT_NAMES), v.array(documentSchema)),
  /** The leaves whose boundaries have changed since the previous outlines. */
  movedLeafIds: v.array(v.string()),
});
export type PublicationRecord = v.InferOutput<typeof publicationRecordSchema>;

export interface Publication extends PublicationRecord {
  /** Those of `regionFiles` that could be read. */
  regions: RegionPackage[];
  rules: Rules;
}

export type HasParts = (parts: Part[]) => boolean;

/** Equal keys mean equal contents. */
export function getPartsKey(parts: Part[]): string {
  return parts.map(({ sha256 }) => sha256).join();
}

export function findBoundary({ regions }: Publication, leafId: string): PackageDocument {
  return regions.find(({ boundaries }) => leafId in boundaries)?.boundaries[leafId] ?? [];
}

function listPublishedDocuments(publication: Publication, name: DocumentName): PackageDocument[] {
  const { statewide, regions } = publication;
  if (name === 'places') return [statewide, ...regions].map(({ places }) => places);
  return statewide[name] ? [statewide[name]] : [];
}

export function listDocumentParts(publication: Publication): Part[] {
  return DOCUMENT_NAMES.flatMap((name) => listPublishedDocuments(publication, name).flat());
}

/** The documents that hold `name`: the published ones once they are whole, or else the previous. */
export function chooseDocuments(
  publication: Publication,
  name: DocumentName,
  hasParts: HasParts,
): HeldDocument<PackageDocument[]> {
  const published = listPublishedDocuments(publication, name);
  if (hasParts(published.flat())) return { status: 'current', value: published };
  const previous = publication.previousDocuments[name] ?? [];
  return previous.length > 0 && hasParts(previous.flat())
    ? { status: 'outdated', value: previous }
    : { status: 'missing', value: [] };
}

/** The leaves that the outlines in use draw in the wrong place. */
export function listMovedLeafIds(publication: Publication, hasParts: HasParts): string[] {
  return hasParts(publication.statewide.outlines) ? [] : publication.movedLeafIds;
}

/** What a publication of `regions` takes over from `previous`. */
export function inheritDocuments(
  previous: Publication | null,
  regions: RegionPackage[],
  hasParts: HasParts,
): Pick<PublicationRecord, 'previousDocuments' | 'movedLeafIds'> {
  if (!previous) return { previousDocuments: {}, movedLeafIds: [] };
  const next = { ...previous, regions };
  // A leaf whose file was not held counts as changed, since its outline cannot be confirmed.
  const hasChanged = (id: string): boolean =>
    getPartsKey(findBoundary(previous, id)) !== getPartsKey(findBoundary(next, id));
  const changedLeafIds = previous.rules.areas.map(({ id }) => id).filter(hasChanged);
  return {
    previousDocuments: Object.fromEntries(
      DOCUMENT_NAMES.map((name) => [name, chooseDocuments(previous, name, hasParts).value]),
    ),
    movedLeafIds: [...new Set([...listMovedLeafIds(previous, hasParts), ...changedLeafIds])],
  };
}

/** Every part that the publication names or still uses, apart from tile lists and bundles. */
export function listPublicationParts(publication: Publication, hasParts: HasParts): Part[] {
  return [
    ...publication.packages,
    ...publication.regionFiles,
    ...listDocumentParts(publication),
    ...DOCUMENT_NAMES.flatMap((name) => chooseDocuments(publication, name, hasParts).value.flat()),
    ...publication.regions.flatMap(({ boundaries }) => Object.values(boundaries).flat()),
  ];
}
