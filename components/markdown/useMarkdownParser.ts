import { use } from 'react';

import type { Passage } from './parseMarkdown';

type MarkdownParser = (source: string) => Passage[];

let parserPromise: Promise<MarkdownParser> | undefined;

// The only import of parseMarkdown's code, so that marked stays out of the app's launch.
function loadMarkdownParser(): Promise<MarkdownParser> {
  parserPromise ??= import('./parseMarkdown').then(({ parseMarkdown }) => parseMarkdown);
  return parserPromise;
}

/** Suspends the first time, while the parser loads. */
export function useMarkdownParser(): MarkdownParser {
  return use(loadMarkdownParser());
}
