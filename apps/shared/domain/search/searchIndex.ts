import { appendToGroup, groupBy } from '../collections';
import type { ContentIndex, MenuItem } from '../content';
import { sortByName, stemWord } from '../text';
import { isAbsenceTerm, splitTerms } from './dietary';
import { COMPOUND_HEADS, COMPOUND_TAILS } from './lexicon.constants';

const MIN_COMPOUND_PART_LENGTH = 3;
const DRINK_CATEGORY = /drink|beverage/i;

/** Indexes into `SearchIndex.items`. */
export type ItemSet = ReadonlySet<number>;

export interface SearchIndex {
  /** The items that have an offering, sorted by name and then id. */
  items: MenuItem[];
  /** The terms of each item's name, category and tags, one array for each. */
  phrases: string[][][];
  /** Keyed by every term, and by the last part of every compound. */
  itemsByTerm: Map<string, number[]>;
  sortedTerms: string[];
  termsByStem: Map<string, string[]>;
  /** The items in a category of drinks. */
  drinks: ItemSet;
}

/** "corn" for "popcorn", but nothing for "licorice": "lico" is no word. */
function findCompoundTails(
  word: string,
  menuWords: ReadonlyMap<string, unknown>,
): string[] {
  const tails: string[] = [];
  for (
    let split = MIN_COMPOUND_PART_LENGTH;
    split <= word.length - MIN_COMPOUND_PART_LENGTH;
    split += 1
  ) {
    const head = word.slice(0, split);
    const tail = word.slice(split);
    const stem = stemWord(tail);
    const isHeadKnown = menuWords.has(head) || COMPOUND_HEADS.has(head);
    const isCompound =
      stem.length > MIN_COMPOUND_PART_LENGTH
        ? isHeadKnown || COMPOUND_TAILS.has(stem)
        : isHeadKnown && (COMPOUND_TAILS.has(stem) || menuWords.has(stem));
    if (isCompound) {
      tails.push(tail);
    }
  }
  return tails;
}

function indexCompoundTails(
  itemsByWord: ReadonlyMap<string, number[]>,
): Map<string, number[]> {
  const itemsByTerm = new Map(itemsByWord);
  for (const [word, itemIndexes] of itemsByWord) {
    // A doughnut is not a nut, any more than a donut is.
    if (!isAbsenceTerm(word) && !word.startsWith('doughnut')) {
      for (const tail of findCompoundTails(word, itemsByWord)) {
        itemsByTerm.set(tail, itemIndexes.concat(itemsByTerm.get(tail) ?? []));
      }
    }
  }
  return itemsByTerm;
}

export function buildSearchIndex(content: ContentIndex): SearchIndex {
  const soldItems = content.bundle.menuItems.filter(item =>
    content.offeringsByItemId.has(item.id),
  );
  const items = sortByName(soldItems, item => item);

  const termsByLabel = new Map<string, string[]>();
  function getLabelTerms(label: string): string[] {
    const terms = termsByLabel.get(label) ?? splitTerms(label);
    termsByLabel.set(label, terms);
    return terms;
  }

  const itemsByWord = new Map<string, number[]>();
  const drinks = new Set<number>();
  const phrases = items.map((item, itemIndex) => {
    const categoryName =
      content.categoriesById.get(item.categoryId)?.name ?? '';
    if (DRINK_CATEGORY.test(categoryName)) {
      drinks.add(itemIndex);
    }
    const itemPhrases = [
      splitTerms(item.name),
      getLabelTerms(categoryName),
      ...item.tags.map(getLabelTerms),
    ];
    for (const terms of itemPhrases) {
      terms.forEach(term => appendToGroup(itemsByWord, term, itemIndex));
    }
    return itemPhrases;
  });

  const itemsByTerm = indexCompoundTails(itemsByWord);
  const sortedTerms = [...itemsByTerm.keys()].sort();
  return {
    items,
    phrases,
    drinks,
    itemsByTerm,
    sortedTerms,
    termsByStem: groupBy(sortedTerms, stemWord),
  };
}
