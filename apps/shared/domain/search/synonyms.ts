import { stemWord } from '../text';
import type { ItemSet, SearchIndex } from './searchIndex';
import { DRINK_SYNONYMS, FOOD_SYNONYMS } from './synonyms.constants';
import {
  filterByAdjacentWords,
  intersectSets,
  matchWholeWord,
  NO_ITEMS,
  uniteSets,
} from './termLookup';

interface SynonymGroup {
  phrases: string[][];
  isDrink: boolean;
}

const GROUPS: SynonymGroup[] = [...FOOD_SYNONYMS, ...DRINK_SYNONYMS].map(
  line => ({
    phrases: line.split(', ').map(phrase => phrase.split(' ')),
    isDrink: DRINK_SYNONYMS.includes(line),
  }),
);

const GROUPS_BY_KEY = new Map(
  GROUPS.flatMap(group =>
    group.phrases.map(words => [stemWord(words.join('')), group] as const),
  ),
);

export const SYNONYM_PHRASES = GROUPS.flatMap(group => group.phrases);

/** The items that go by another name for `joinedPhrase`, a phrase without its spaces. */
export function matchSynonyms(
  index: SearchIndex,
  joinedPhrase: string,
): ItemSet {
  const group = GROUPS_BY_KEY.get(stemWord(joinedPhrase));
  if (!group) {
    return NO_ITEMS;
  }
  const matches = uniteSets(
    group.phrases.flatMap(words => [
      matchWholeWord(index, words.join('')),
      words.length > 1
        ? filterByAdjacentWords(
            index,
            intersectSets(words.map(word => matchWholeWord(index, word))),
            words,
          )
        : NO_ITEMS,
    ]),
  );
  return group.isDrink && index.drinks.size > 0
    ? intersectSets([matches, index.drinks])
    : matches;
}
