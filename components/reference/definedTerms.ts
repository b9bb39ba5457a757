import type { RegSection } from '@ptarmigan/domain/regulations/regulation';
import { stemWord } from '@ptarmigan/domain/text/stemWord';

import { getLeadText, parseMarkdown, type Passage } from '@/components/markdown/parseMarkdown';
import { createSearchText } from '@/components/markdown/searchTerms';

export interface Definition {
  term: string;
  section: RegSection;
  passages: Passage[];
}

/** "spike-fork" in "spike-fork antlers", which a bag limit often uses without its noun. */
const MODIFIER_PATTERN = /^\S+-\S+(?= \S+$)/;

/** A section defines the bold terms that open its passages or, if there are none, its title. */
function listSectionDefinitions(section: RegSection): Definition[] {
  const passages = parseMarkdown(section.bodyMd);
  const definitions: Definition[] = [];
  for (const passage of passages) {
    const term = getLeadText(passage).replace(/[“”"]|[:.]\s*$/g, '');
    const previous = definitions.at(-1);
    if (term !== '') definitions.push({ term, section, passages: [passage] });
    else if (previous?.passages[0]?.kind === 'paragraph') previous.passages.push(passage);
  }
  return definitions.length > 0 ? definitions : [{ term: section.title, section, passages }];
}

/** The definitions that apply in the region `regionId`. */
export function listDefinitions(sections: RegSection[], regionId: string): Definition[] {
  return sections
    .filter(({ category }) => category === 'definitions')
    .filter((section) => (section.regionId ?? regionId) === regionId)
    .flatMap(listSectionDefinitions);
}

/** The stems of `text` between spaces: " brow tine ". */
function createStemText(text: string): string {
  return `${createSearchText(text).split(' ').map(stemWord).join(' ')} `;
}

/** The definitions whose term `text` uses in any form, in the order of first use. */
export function findUsedDefinitions(definitions: Definition[], text: string): Definition[] {
  const stemText = createStemText(text);
  return definitions
    .map((definition) => {
      const phrase = MODIFIER_PATTERN.exec(definition.term)?.[0] ?? definition.term;
      return { definition, index: stemText.indexOf(createStemText(phrase)) };
    })
    .filter(({ index }) => index >= 0)
    .sort((left, right) => left.index - right.index)
    .map(({ definition }) => definition);
}
