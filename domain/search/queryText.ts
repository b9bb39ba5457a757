import { foldText } from '../text/normalize';
import { splitAndExpandWords } from './placeNames';
import { joinRegionNumber } from './searchRegions';
import { parseUnitLabel, UNIT_WORD_PATTERN, type UnitLabel } from './unitLabel';

/** A name, and the unit that was typed before or after it. */
export interface NameQuery {
  words: string[];
  unit: UnitLabel | null;
}

/** ", AK", "Alaska 99701" and so on, or the start of "Alaska" after a comma. */
const STATE_SUFFIX_PATTERN =
  /[ ,](ak|alaska)\b[ ,.\d-]*(usa?|united states)?$|, *a(l|la|las|lask)?$/i;
/** The end of "moose" in "moose13", or of "40" in "40mile". */
const MISSING_SPACE_PATTERN = /[a-z]{3}(?=\d)|\d(?=[a-z]{3})/g;
const FILLER_PATTERN =
  /\b(in|near|around|the|hunts?|hunting|seasons?|(city|town|village) of)\b| (area|herd)$/g;

const SHORT_FORMS = new Map([
  ['12 mile', 'twelvemile'],
  ['20 mile', 'twentymile'],
  ['40 mile', 'fortymile'],
  ['70 mile', 'seventymile'],
  ['anwr', 'arctic national wildlife refuge'],
  ['cua', 'controlled use'],
  ['forty mile', 'fortymile'],
  ['np', 'national park'],
  ['nwr', 'national wildlife refuge'],
  ['pow', 'prince of wales'],
  ['pws', 'prince william sound'],
]);
const SHORT_FORM_PATTERN = new RegExp(`\\b(${[...SHORT_FORMS.keys()].join('|')})\\b`, 'g');

const UNIT_PATTERN = `(?:${UNIT_WORD_PATTERN} ?)?\\d{1,2}(?: ?[a-z])?`;
const UNIT_SUFFIX_PATTERN = new RegExp(` ${UNIT_PATTERN}$`);
const UNIT_PREFIX_PATTERN = new RegExp(`^${UNIT_PATTERN} `);

/** Folds `text`, spells out its abbreviations, and drops the words that are part of no name. */
export function parseNameQuery(text: string): NameQuery {
  const spacedText = foldText(text.replace(STATE_SUFFIX_PATTERN, '')).replace(
    MISSING_SPACE_PATTERN,
    '$& ',
  );
  const nameText = foldText(
    joinRegionNumber(spacedText)
      .replace(SHORT_FORM_PATTERN, (shortForm) => SHORT_FORMS.get(shortForm) ?? shortForm)
      .replace(FILLER_PATTERN, ' '),
  );
  const wholeUnit = parseUnitLabel(nameText);
  if (wholeUnit || nameText === '') return { words: [], unit: wholeUnit };

  const unitPattern = UNIT_SUFFIX_PATTERN.test(nameText)
    ? UNIT_SUFFIX_PATTERN
    : UNIT_PREFIX_PATTERN;
  return {
    words: splitAndExpandWords(nameText.replace(unitPattern, '')),
    unit: parseUnitLabel(unitPattern.exec(nameText)?.[0].trim() ?? ''),
  };
}
