import type { CredentialKind } from '../credentials/credential';
import type { Refusal } from './order';
import type { Product } from './product';

export interface StoreEntry {
  product: Product;
  refusal: Refusal | null;
}

export interface StoreGroup {
  title: string;
  /** The products for the buyer's residency and age. */
  matchingEntries: StoreEntry[];
  otherEntries: StoreEntry[];
}

const KINDS_BY_GROUP_TITLE: Record<string, CredentialKind[]> = {
  Licences: ['fishing', 'hunting', 'trapping', 'combo'],
  Tags: ['lockingTag'],
  Permits: ['permit', 'puPermit'],
  'Harvest tickets': ['harvestTicket'],
  Crewmember: ['crewmember'],
};

function matchesBuyer({ refusal }: StoreEntry): boolean {
  return refusal?.code !== 'wrong_residency' && refusal?.code !== 'wrong_age';
}

// Someone old enough for the free senior licence should see it before the paid ones.
function getSortRank(entry: StoreEntry): number {
  return entry.product.permanentType === 'senior' && matchesBuyer(entry) ? 0 : 1;
}

/** Leaves out groups that have no products. */
export function groupProducts(
  products: Product[],
  checkProduct: (product: Product) => Refusal | null,
): StoreGroup[] {
  const allEntries = products
    .map((product) => ({ product, refusal: checkProduct(product) }))
    .sort((left, right) => getSortRank(left) - getSortRank(right));

  return Object.entries(KINDS_BY_GROUP_TITLE).flatMap(([title, kinds]) => {
    const entries = allEntries.filter(({ product }) => kinds.includes(product.kind));
    if (entries.length === 0) return [];
    const otherEntries = entries.filter((entry) => !matchesBuyer(entry));
    return [{ title, matchingEntries: entries.filter(matchesBuyer), otherEntries }];
  });
}
