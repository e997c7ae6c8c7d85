/**
 * A key that a word's singular and plural share. It need not be a word:
 * "cookie" and "cookies" both give "cooky", like "fry" and "fries" give "fry".
 */
export function stemWord(word: string): string {
  if (word.length < 4 || !(word.endsWith('s') || word.endsWith('e'))) {
    return word;
  }
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(..)ie$/, '$1y')
    .replace(/(ch|sh|ss|x|..o)e$/, '$1')
    .replace(/(loa|lea|hal)ve$/, '$1f');
}
