// Letters of Alaska Native alphabets that Unicode does not decompose into a base letter and a mark.
const LETTER_REPLACEMENTS: Record<string, string> = { ŋ: 'ng', ł: 'l', ƚ: 'l' };
const NEEDS_FOLDING_PATTERN = /[^a-z0-9 ]| {2}/;

/** Lower-cases `text`, removes diacritics and apostrophes, and separates words by one space. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most names need nothing more, and search folds tens of thousands of them.
  if (!NEEDS_FOLDING_PATTERN.test(lowerCaseText)) return lowerCaseText.trim();
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .replace(/[ŋłƚ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s!-/:-@[-_{-~\u2010-\u2027]+/g, ' ')
    .trim();
}

/** The form in which licence and customer numbers are compared: `ak-0012 34` is `AK001234`. */
export function normalizeIdentifier(identifier: string): string {
  return identifier.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
