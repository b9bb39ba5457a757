import {
  chooseDocuments,
  getPartsKey,
  type DocumentName,
} from '@ptarmigan/domain/downloads/publication';
import { joinOutlines, type HeldDocument } from '@ptarmigan/domain/downloads/rules';
import type { Outlines } from '@ptarmigan/domain/packages/packageFile';

import { coalesceCalls } from '@/services/concurrency';

import { INITIAL_PACKAGES_DATA, type PackagesContext } from './packagesData';

/**
 * Returns a function that reads each document that was ever named to it, if it has changed on disk.
 * It never rejects: a document that cannot be read is "missing".
 */
export function createDocumentLoader(
  context: PackagesContext,
): (name?: DocumentName) => Promise<void> {
  const { parts, getState, setState } = context;
  /** The key of each value in `documents`. Null while it is empty. */
  const keys = new Map<DocumentName, string | null>();

  async function readDocument(name: DocumentName): Promise<HeldDocument<unknown> | null> {
    const { publication, documents } = getState();
    if (!publication) return null;
    const { status, value: chosen } = chooseDocuments(publication, name, parts.hasParts);
    if (status === 'missing') return null;

    // Outlines are joined with the tree, which can change without them.
    const { areas, publishedAt } = publication.statewide;
    const key = getPartsKey(chosen.flat()) + (name === 'outlines' ? publishedAt : '');
    if (keys.get(name) === key) return { status, value: documents[name].value };

    const contents: unknown[] = [];
    for (const document of chosen) contents.push(await parts.readDocument(document));
    // The damaged part is no longer held, so the next choice differs.
    if (contents.includes(null)) return readDocument(name);
    keys.set(name, key);
    if (name === 'outlines') return { status, value: joinOutlines(contents[0] as Outlines, areas) };
    return { status, value: contents.flat() };
  }

  const readDocuments = coalesceCalls(async () => {
    await context.loadFromStorage();
    for (const name of keys.keys()) {
      const held = await readDocument(name).catch(() => null);
      if (!held) keys.set(name, null);
      const next = held ?? { ...INITIAL_PACKAGES_DATA.documents[name], status: 'missing' };
      const { documents } = getState();
      if (next.status === documents[name].status && next.value === documents[name].value) continue;
      setState({ documents: { ...documents, [name]: next } });
    }
  });

  return (name) => {
    if (name && !keys.has(name)) keys.set(name, null);
    return readDocuments();
  };
}
