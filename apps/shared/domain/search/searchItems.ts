import { foldText, stemWord } from '../text';
import { formatTerm, isDietaryTerm, splitTerms } from './dietary';
import { FILLER_WORDS, KNOWN_WORDS } from './lexicon.constants';
import { matchTerms } from './matchTerms';
import type { ItemSet, SearchIndex } from './searchIndex';
import { suggestSpellings, type Suggestion } from './spelling';
import { SYNONYM_PHRASES } from './synonyms';
import { collectItems, intersectSets, NO_ITEMS } from './termLookup';

export const MAX_QUERY_LENGTH = 100;
const MIN_INNER_MATCH_LENGTH = 4;
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTIONS_TRIED = 12;
/** An unknown word is kept last of all: it may still join a corrected neighbor ("gluten fre"). */
const UNCORRECTED_COST = 4;

/** Phrases that match only when whole. Nobody craves gluten, so its first letters are enough. */
const COMPLETIONS = [
  ...['gluten free', 'dairy free', 'lactose free'].map(phrase => ({
    phrase,
    minLength: 3,
  })),
  ...[['nut', 'free'], ['peanut', 'free'], ...SYNONYM_PHRASES].map(
    ([firstWord = '', ...rest]) => ({
      phrase: [firstWord, ...rest].join(' '),
      minLength: firstWord.length + 2,
    }),
  ),
];

export interface SearchResult {
  /** Null for a blank query, which matches every item. */
  matches: ItemSet | null;
  /** Set when the query as typed matched nothing, and `query` is what matched instead. */
  fallback?: { kind: 'innerMatch' | 'spelling'; query: string };
}

/** A dietary term or a correctly spelled food is never stretched to match something else. */
function isLiteralTerm(term: string): boolean {
  return (
    isDietaryTerm(term) ||
    KNOWN_WORDS.has(term) ||
    KNOWN_WORDS.has(stemWord(term))
  );
}

function searchInsideWords(
  index: SearchIndex,
  terms: string[],
): SearchResult | null {
  const matches = intersectSets(
    terms.map(term =>
      term.length < MIN_INNER_MATCH_LENGTH || isLiteralTerm(term)
        ? matchTerms(index, [term])
        : collectItems(
            index,
            index.sortedTerms.filter(
              word => word.includes(term) && !isDietaryTerm(word),
            ),
          ),
    ),
  );
  const query = terms.map(formatTerm).join(' ');
  return matches.size > 0
    ? { matches, fallback: { kind: 'innerMatch', query } }
    : null;
}

function searchCorrection(
  index: SearchIndex,
  query: string,
): SearchResult | null {
  const matches = matchTerms(index, splitTerms(query));
  return matches.size > 0
    ? { matches, fallback: { kind: 'spelling', query } }
    : null;
}

function searchCompletions(
  index: SearchIndex,
  terms: string[],
): SearchResult | null {
  const text = terms.join(' ');
  return (
    COMPLETIONS.filter(
      ({ phrase, minLength }) =>
        text.length >= minLength && phrase.startsWith(text),
    )
      .map(({ phrase }) => searchCorrection(index, phrase))
      .find(Boolean) ?? null
  );
}

function listReplacements(
  index: SearchIndex,
  term: string,
  isOnlyTerm: boolean,
): Suggestion[] {
  const unchanged = { words: [term], cost: 0 };
  if (
    isLiteralTerm(term) ||
    term.length < MIN_CORRECTED_LENGTH ||
    matchTerms(index, [term]).size > 0
  ) {
    return [unchanged];
  }
  // With no other word to confirm a guess, only the likeliest readings count.
  const suggestions = suggestSpellings(index, term);
  return isOnlyTerm
    ? suggestions.filter(({ cost }) => cost === suggestions[0]?.cost)
    : [...suggestions, { words: [term], cost: UNCORRECTED_COST }];
}

function searchNearSpellings(
  index: SearchIndex,
  terms: string[],
): SearchResult | null {
  let corrections: Suggestion[] = [{ words: [], cost: 0 }];
  const foodTerms = terms.filter(term => !FILLER_WORDS.has(term));
  for (const term of foodTerms) {
    const replacements = listReplacements(index, term, foodTerms.length === 1);
    corrections = corrections
      .flatMap(start =>
        replacements.map(({ words, cost }) => ({
          words: [...start.words, ...words],
          cost: start.cost + cost,
        })),
      )
      .sort((left, right) => left.cost - right.cost)
      .slice(0, MAX_CORRECTIONS_TRIED);
  }

  for (const { words } of corrections) {
    const result = searchCorrection(index, words.map(formatTerm).join(' '));
    if (result) {
      return result;
    }
  }
  return null;
}

export function searchItems(index: SearchIndex, query: string): SearchResult {
  const text = query.slice(0, MAX_QUERY_LENGTH).trim();
  if (text === '') {
    return { matches: null };
  }
  // "n" and "and" are dropped between words, but alone they start "nachos" and "andouille".
  const words = splitTerms(text);
  const terms =
    words.length > 0 ? words : (foldText(text).match(/[a-z]+/g) ?? []);

  const matches = matchTerms(index, terms);
  if (matches.size > 0) {
    return { matches };
  }
  return (
    searchInsideWords(index, terms) ??
    searchCompletions(index, terms) ??
    searchNearSpellings(index, terms) ?? { matches: NO_ITEMS }
  );
}
