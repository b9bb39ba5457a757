import {
  chooseDocuments,
  getPartsKey,
  type DocumentName,
} from '@ptarmigan/domain/downloads/publication';
import { joinOutlines, type HeldDocument } from '@ptarmigan/domain/downloads/rules';
import type { Outlines } from '@ptarmigan/domain/packages/packageFile';
import { shallow } from 'zustand/vanilla/shallow';

import { coalesceCalls } from '@/services/concurrency';

import { INITIAL_PACKAGES_DATA, type PackagesContext } from './packagesData';

/** Neither function rejects: a document that cannot be read is "missing". */
export interface DocumentLoader {
  /** Reads the document from disk, and from then on includes it in `refreshDocuments`. */
  loadDocument: (name: DocumentName) => Promise<void>;
  /** Reads again those that have changed on disk. */
  refreshDocuments: () => Promise<void>;
}

function getMissingDocument(name: DocumentName): HeldDocument<unknown> {
  return { status: 'missing', value: INITIAL_PACKAGES_DATA.documents[name].value };
}

export function createDocumentLoader(context: PackagesContext): DocumentLoader {
  const { parts, getState, setState } = context;
  const requestedNames = new Set<DocumentName>();
  const cache = new Map<DocumentName, { key: string; value: unknown }>();

  async function readDocument(name: DocumentName): Promise<HeldDocument<unknown>> {
    const { publication } = getState();
    if (!publication) return getMissingDocument(name);
    const { status, value: documents } = chooseDocuments(publication, name, parts.hasParts);
    if (status === 'missing') return getMissingDocument(name);

    // Outlines are joined with the tree, which can change without them.
    const { areas, publishedAt } = publication.statewide;
    const key = getPartsKey(documents.flat()) + (name === 'outlines' ? publishedAt : '');
    const cached = cache.get(name);
    if (cached?.key === key) return { status, value: cached.value };

    const contents: unknown[] = [];
    for (const document of documents) contents.push(await parts.readDocument(document));
    // The damaged part is no longer held, so the next choice differs.
    if (contents.includes(null)) return readDocument(name);
    const value =
      name === 'outlines' ? joinOutlines(contents[0] as Outlines, areas) : contents.flat();
    cache.set(name, { key, value });
    return { status, value };
  }

  const refreshDocuments = coalesceCalls(async () => {
    for (const name of requestedNames) {
      const document = await readDocument(name).catch(() => getMissingDocument(name));
      const { documents } = getState();
      if (!shallow<HeldDocument<unknown>>(documents[name], document)) {
        setState({ documents: { ...documents, [name]: document } });
      }
    }
  });

  return {
    loadDocument: (name) => {
      requestedNames.add(name);
      return refreshDocuments();
    },
    refreshDocuments,
  };
}
