import { groupBy } from '../collections';
import { stemWord } from '../text';
import { isAbsenceTerm } from './dietary';
import { KNOWN_WORDS, PRONUNCIATIONS } from './lexicon.constants';
import type { SearchIndex } from './searchIndex';
import {
  getSoundCost,
  getTypoCost,
  getWordSound,
  type WordSound,
} from './spellingCost';
import { SYNONYM_PHRASES } from './synonyms';

const MAX_LENGTH_DIFFERENCE = 3;
const MAX_CONSONANT_DIFFERENCES = 2;
const MAX_SUGGESTIONS = 5;

/** One bit for each group of consonants that can sound alike. */
const CONSONANT_BITS = new Map(
  ['b', 'ckqsxz', 'd', 'fp', 'gj', 'l', 'm', 'n', 'r', 't', 'v'].flatMap(
    (letters, bit) => [...letters].map(letter => [letter, 1 << bit] as const),
  ),
);

interface Candidate {
  words: string[];
  /** The words run together, or a loanword as it is said. */
  text: string;
  stem: string;
  consonants: number;
  useCount: number;
  sound?: WordSound;
}

export interface Suggestion {
  words: string[];
  cost: number;
}

const candidateCache = new WeakMap<SearchIndex, Map<number, Candidate[]>>();

function getConsonantBits(text: string): number {
  let bits = 0;
  for (const letter of text) {
    bits |= CONSONANT_BITS.get(letter) ?? 0;
  }
  return bits;
}

function countBits(bits: number): number {
  return bits === 0 ? 0 : 1 + countBits(bits & (bits - 1));
}

/** Menu words, pairs of neighboring words in names, synonyms and known words, grouped by consonants. */
function buildCandidates(index: SearchIndex): Map<number, Candidate[]> {
  const candidates = new Map<string, Candidate>();
  function addCandidate(words: string[], text = words.join('')): void {
    if (!candidates.has(text) && !words.some(isAbsenceTerm)) {
      const useCount = index.itemsByTerm.get(text)?.length ?? 0;
      candidates.set(text, {
        words,
        text,
        stem: stemWord(text),
        consonants: getConsonantBits(text),
        useCount,
      });
    }
  }

  [...index.sortedTerms, ...KNOWN_WORDS, 'free'].forEach(word =>
    addCandidate([word]),
  );
  SYNONYM_PHRASES.forEach(words => addCandidate(words));
  PRONUNCIATIONS.forEach((respelling, word) =>
    addCandidate([word], respelling),
  );
  for (const [nameTerms = []] of index.phrases) {
    nameTerms
      .slice(1)
      .forEach((_term, start) =>
        addCandidate(nameTerms.slice(start, start + 2)),
      );
  }
  return groupBy([...candidates.values()], candidate => candidate.consonants);
}

/** A cheap filter, so that few words need their edit distance computed. */
function listSimilarCandidates(index: SearchIndex, word: string): Candidate[] {
  const groups = candidateCache.get(index) ?? buildCandidates(index);
  candidateCache.set(index, groups);

  const wordConsonants = getConsonantBits(word);
  const firstLetters = 'ckq'.includes(word.charAt(0)) ? 'ckq' : word.charAt(0);
  function isSimilar({ text, consonants }: Candidate): boolean {
    return (
      Math.abs(text.length - word.length) <= MAX_LENGTH_DIFFERENCE &&
      (consonants === wordConsonants ||
        firstLetters.includes(text.charAt(0)) ||
        (text[1] === word[1] && text[2] === word[2]))
    );
  }

  const similar: Candidate[] = [];
  groups.forEach((candidates, consonants) => {
    if (countBits(consonants ^ wordConsonants) <= MAX_CONSONANT_DIFFERENCES) {
      similar.push(...candidates.filter(isSimilar));
    }
  });
  return similar;
}

/** What `word` may be a misspelling of, likeliest first. */
export function suggestSpellings(
  index: SearchIndex,
  word: string,
): Suggestion[] {
  const stem = stemWord(word.replace(/z$/, 's'));
  const sounds = [...new Set([word, stem])].map(getWordSound);

  function getCost(candidate: Candidate): number {
    const candidateSound = (candidate.sound ??= getWordSound(candidate.stem));
    const cost = Math.min(
      getTypoCost(word, candidate.text),
      stem === word && candidate.stem === candidate.text
        ? Infinity
        : getTypoCost(stem, candidate.stem),
      ...sounds.map(sound => getSoundCost(sound, candidateSound)),
    );
    // A misspelling that also lacks a space is held to a closer match.
    return candidate.words.length > 1 && cost > 2 ? Infinity : cost;
  }

  return listSimilarCandidates(index, word)
    .map(candidate => ({ candidate, cost: getCost(candidate) }))
    .filter(({ cost }) => cost < Infinity)
    .sort(
      (left, right) =>
        left.cost - right.cost ||
        right.candidate.useCount - left.candidate.useCount,
    )
    .slice(0, MAX_SUGGESTIONS)
    .map(({ candidate, cost }) => ({ words: candidate.words, cost }));
}
