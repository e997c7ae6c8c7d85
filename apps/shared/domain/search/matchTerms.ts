import { isAbsenceTerm } from './dietary';
import type { ItemSet, SearchIndex } from './searchIndex';
import { matchSynonyms } from './synonyms';
import {
  filterByAdjacentWords,
  intersectSets,
  listTermsWithPrefix,
  listWordForms,
  matchWholeWord,
  matchWordStart,
  NO_ITEMS,
  uniteSets,
} from './termLookup';

const MAX_PHRASE_WORDS = 4;
const MAX_JOINED_WORDS = 5;
const MIN_FIRST_WORD_LENGTH = 2;
const MIN_JOINED_LENGTH = 5;

/** Every way to read `text` as menu words run together. The last word may be unfinished. */
function listSegmentations(
  index: SearchIndex,
  text: string,
  maxWords: number,
): string[][] {
  const isOneWord =
    listWordForms(index, text).length > 0 ||
    listTermsWithPrefix(index, text).length > 0;
  const segmentations = isOneWord ? [[text]] : [];
  for (let length = 1; maxWords > 1 && length < text.length; length += 1) {
    const word = text.slice(0, length);
    if (index.itemsByTerm.has(word)) {
      const rest = text.slice(length);
      for (const remainder of new Set([
        rest,
        rest.replace(/^(and|n)(?=.)/, ''),
      ])) {
        listSegmentations(index, remainder, maxWords - 1).forEach(words =>
          segmentations.push([word, ...words]),
        );
      }
    }
  }
  return segmentations;
}

/** "corndog" finds what "corn dog" finds, provided that some item has those words side by side. */
function matchJoinedWords(index: SearchIndex, term: string): ItemSet {
  if (term.length < MIN_JOINED_LENGTH || isAbsenceTerm(term)) {
    return NO_ITEMS;
  }
  const isMenuWord = listWordForms(index, term).length > 0;
  const segmentations = listSegmentations(index, term, MAX_JOINED_WORDS).filter(
    ([firstWord = '', secondWord]) =>
      secondWord && firstWord.length >= MIN_FIRST_WORD_LENGTH,
  );
  return uniteSets(
    segmentations.map(words => {
      const isFinished = words.every(
        word => word.length > 1 && listWordForms(index, word).length > 0,
      );
      // "apples" is a plural, not the start of "Apple Strudel".
      if (isMenuWord && !isFinished) {
        return NO_ITEMS;
      }
      const matches = intersectSets(
        words.map(word => matchWordStart(index, word)),
      );
      const adjacent = filterByAdjacentWords(index, matches, words);
      // "pancake" is a word of its own: it finds "Pan Cake", but not "Panko Crab Cake".
      return adjacent.size > 0 && isFinished && !isMenuWord
        ? matches
        : adjacent;
    }),
  );
}

/** Matches one query word, or several that stand for one word ("cheese cake", "soft drink"). */
function matchPhrase(index: SearchIndex, terms: readonly string[]): ItemSet {
  const joined = terms.join('');
  const literalMatches =
    terms.length === 1
      ? [matchWordStart(index, joined), matchJoinedWords(index, joined)]
      : [matchWholeWord(index, joined)];
  return uniteSets([...literalMatches, matchSynonyms(index, joined)]);
}

/** The items that match every one of `terms`, under any grouping of neighbors into phrases. */
export function matchTerms(
  index: SearchIndex,
  terms: readonly string[],
): ItemSet {
  // matchesUpTo[n] holds the items that match terms 0 to n.
  const matchesUpTo: ItemSet[] = [];
  for (let end = 0; end < terms.length; end += 1) {
    const alternatives: ItemSet[] = [];
    for (
      let start = Math.max(0, end - MAX_PHRASE_WORDS + 1);
      start <= end;
      start += 1
    ) {
      const earlierMatches = matchesUpTo[start - 1];
      if (earlierMatches?.size !== 0) {
        const phraseMatches = matchPhrase(index, terms.slice(start, end + 1));
        alternatives.push(
          earlierMatches
            ? intersectSets([earlierMatches, phraseMatches])
            : phraseMatches,
        );
      }
    }
    matchesUpTo.push(uniteSets(alternatives));
  }
  return matchesUpTo.at(-1) ?? NO_ITEMS;
}
