import { stemWord } from '../text';
import { isAbsenceTerm } from './dietary';
import type { ItemSet, SearchIndex } from './searchIndex';

export const NO_ITEMS: ItemSet = new Set();

export function uniteSets(sets: readonly ItemSet[]): ItemSet {
  const nonEmpty = sets.filter(set => set.size > 0);
  return nonEmpty.length > 1
    ? new Set(nonEmpty.flatMap(set => [...set]))
    : (nonEmpty[0] ?? NO_ITEMS);
}

export function intersectSets(sets: readonly ItemSet[]): ItemSet {
  const [smallest = NO_ITEMS, ...others] = [...sets].sort(
    (left, right) => left.size - right.size,
  );
  return others.length === 0
    ? smallest
    : new Set(
        [...smallest].filter(itemIndex =>
          others.every(set => set.has(itemIndex)),
        ),
      );
}

export function collectItems(
  index: SearchIndex,
  terms: readonly string[],
): ItemSet {
  return new Set(terms.flatMap(term => index.itemsByTerm.get(term) ?? []));
}

function findFirstIndexAtOrAfter(
  sortedTerms: readonly string[],
  text: string,
): number {
  let low = 0;
  let high = sortedTerms.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedTerms[middle] ?? '') < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function listTermsWithPrefix(
  { sortedTerms }: SearchIndex,
  prefix: string,
): string[] {
  return sortedTerms.slice(
    findFirstIndexAtOrAfter(sortedTerms, prefix),
    findFirstIndexAtOrAfter(sortedTerms, `${prefix}\uffff`),
  );
}

/** The indexed singular and plural forms of `word`. */
export function listWordForms(index: SearchIndex, word: string): string[] {
  return index.termsByStem.get(stemWord(word)) ?? [];
}

export function matchWholeWord(index: SearchIndex, word: string): ItemSet {
  return collectItems(index, listWordForms(index, word));
}

export function matchWordStart(index: SearchIndex, term: string): ItemSet {
  return collectItems(
    index,
    isAbsenceTerm(term)
      ? [term]
      : [
          ...new Set([
            ...listTermsWithPrefix(index, term),
            ...listWordForms(index, term),
          ]),
        ],
  );
}

function hasAdjacentWords(
  phrase: readonly string[],
  words: readonly string[],
): boolean {
  return phrase.some((_term, start) =>
    words.every((word, offset) => {
      const term = phrase[start + offset] ?? '';
      const isLast = offset === words.length - 1;
      return isLast
        ? term.startsWith(word) || stemWord(term) === stemWord(word)
        : term === word;
    }),
  );
}

export function filterByAdjacentWords(
  index: SearchIndex,
  items: ItemSet,
  words: readonly string[],
): ItemSet {
  return new Set(
    [...items].filter(itemIndex =>
      index.phrases[itemIndex]?.some(phrase => hasAdjacentWords(phrase, words)),
    ),
  );
}
