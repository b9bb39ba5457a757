import type { RegSection } from '@ptarmigan/domain/regulations/regulation';

import { getLeadText, type Passage } from '@/components/markdown/parseMarkdown';
import { containsTerm, createSearchText, type SearchTerm } from '@/components/markdown/searchTerms';

interface IndexedPassage {
  passage: Passage;
  /** The heading and the introduction of a list, without which the passage could be misread. */
  context: Passage[];
  /** Covers the section's title and `context` too. */
  searchText: string;
  /** Covers the bold text that opens the passage, such as a defined term. */
  leadSearchText: string;
}

export interface IndexedSection {
  section: RegSection;
  titleSearchText: string;
  passages: IndexedPassage[];
}

export interface SectionResult {
  key: string;
  section: RegSection;
  /** The matching passages with their context, in the section's order. */
  passages: Passage[];
  allPassages: Passage[];
  /** An index into `allPassages`. */
  firstMatchIndex: number;
}

function getPassageText({ blocks }: Passage): string {
  return blocks.map(({ spans }) => spans.map(({ text }) => text).join('')).join(' ');
}

export function indexSection(section: RegSection, passages: Passage[]): IndexedSection {
  const title = `${section.title} ${section.citation ?? ''}`;
  let heading: Passage | null = null;
  let introduction: Passage | null = null;

  const indexedPassages = passages.map((passage) => {
    if (passage.kind === 'heading') heading = passage;
    if (passage.kind !== 'item') introduction = passage;
    const context = [heading, introduction].filter((other) => other !== null);
    const texts = [...new Set([...context, passage])].map(getPassageText);
    return {
      passage,
      context,
      searchText: createSearchText([title, ...texts].join(' ')),
      leadSearchText: createSearchText(getLeadText(passage)),
    };
  });
  return { section, titleSearchText: createSearchText(section.title), passages: indexedPassages };
}

function containsAllTerms(searchText: string, terms: SearchTerm[]): boolean {
  return terms.every((term) => containsTerm(searchText, term));
}

function createResult(indexed: IndexedSection, matches: IndexedPassage[]): SectionResult {
  const allPassages = indexed.passages.map(({ passage }) => passage);
  const shownPassages = new Set(matches.flatMap(({ passage, context }) => [...context, passage]));
  const firstMatchIndex = indexed.passages.findIndex((passage) => matches.includes(passage));
  return {
    key: `${indexed.section.id}:${firstMatchIndex}`,
    section: indexed.section,
    passages: allPassages.filter((passage) => shownPassages.has(passage)),
    allPassages,
    firstMatchIndex,
  };
}

/**
 * Finds the passages that contain every one of `terms`. Those whose section title or defined term
 * matches come first, the closest name before the rest; passing mentions follow. Without terms,
 * every section is returned whole.
 */
export function searchSections(sections: IndexedSection[], terms: SearchTerm[]): SectionResult[] {
  if (terms.length === 0) return sections.map((indexed) => createResult(indexed, indexed.passages));

  const namedResults: { name: string; result: SectionResult }[] = [];
  const mentionResults: SectionResult[] = [];
  for (const indexed of sections) {
    const matches = indexed.passages.filter(({ searchText }) =>
      containsAllTerms(searchText, terms),
    );
    if (containsAllTerms(indexed.titleSearchText, terms)) {
      namedResults.push({ name: indexed.titleSearchText, result: createResult(indexed, matches) });
      continue;
    }
    const definitions = matches.filter((match) => containsAllTerms(match.leadSearchText, terms));
    for (const match of definitions) {
      namedResults.push({ name: match.leadSearchText, result: createResult(indexed, [match]) });
    }
    const mentions = matches.filter((match) => !definitions.includes(match));
    if (mentions.length > 0) mentionResults.push(createResult(indexed, mentions));
  }
  namedResults.sort((left, right) => left.name.length - right.name.length);
  return [...namedResults.map(({ result }) => result), ...mentionResults];
}
