const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’ʼ`´]/g;
const WORD_SEPARATORS = /[^\p{L}\p{N}]+/u;
const CONJUNCTIONS = new Set(['and', 'n']);

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lowercases `text` and removes its accents. Also serves as a sort key. */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII.test(lowercase)) {
    return lowercase;
  }
  return lowercase
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ßæœøłđı]/g, letter => LETTER_FOLDS[letter] ?? letter);
}

/** The folded words of `text`, without apostrophes, punctuation, "&", "and" or "'n". */
export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(APOSTROPHES, "'")
    .replace(/'n\b/g, ' ')
    .replace(/'/g, '')
    .split(WORD_SEPARATORS)
    .filter(word => word !== '' && !CONJUNCTIONS.has(word));
}

/** Equal for names that differ only in case, accents, spacing, punctuation or "and". */
export function getNameKey(name: string): string {
  return splitWords(name).join('') || foldText(name).trim();
}
