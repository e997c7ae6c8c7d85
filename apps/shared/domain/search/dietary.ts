import { getEditDistance, splitWords, stemWord } from '../text';

/** No word contains a colon, so a word can never match the start of such a term. */
const ABSENCE_PREFIX = ':';
const NEGATIONS = new Set(['no', 'non', 'without']);
const DENIALS = new Set(['not', 'isnt', 'never']);
const DIETS = new Set([
  'vegan',
  'vegetarian',
  'halal',
  'kosher',
  'keto',
  'paleo',
]);
const INGREDIENTS =
  'alcohol caffeine dairy egg gluten lactose meat nut peanut sesame shellfish soy sugar treenut wheat'.split(
    ' ',
  );
const ABSENCE_WORDS = new Map([
  ['gf', 'gluten'],
  ['nondairy', 'dairy'],
  ['nonalcoholic', 'alcohol'],
  ['sugarless', 'sugar'],
  ['eggless', 'egg'],
  ...INGREDIENTS.flatMap(name =>
    [`no${name}`, `no${name}s`].map(word => [word, name] as const),
  ),
]);
/** Pairs that read like a dietary phrase and are not one. */
const LITERAL_PAIRS = new Set([
  'no bake',
  'free range',
  'free refill',
  'free refills',
  'free sample',
  'free samples',
]);

/** A dietary phrase never spans one of these, as in "Nuts (free bag)". */
const CLAUSE_SEPARATOR = /[();:–—]| - |,(?= ?free)/i;
const INGREDIENT = `(?:${INGREDIENTS.join('|')})`;
/** A whole clause such as "gluten and dairy free". "Egg & Gluten-Free Toast" is not free of egg. */
const SHARED_FREE_CLAUSE = new RegExp(
  `^(?:${INGREDIENT}-?, )*(?:${INGREDIENT}-?,? ?(?:and|&|/) ?)+${INGREDIENT}[ -]free$`,
  'i',
);

function createAbsenceTerm(word: string): string {
  const stem = word === 'alcoholic' ? 'alcohol' : stemWord(word);
  const ingredient = INGREDIENTS.find(
    name => name.length >= 5 && getEditDistance(stem, name, 1) <= 1,
  );
  return ABSENCE_PREFIX + (ingredient ?? stem);
}

export function isAbsenceTerm(term: string): boolean {
  return term.startsWith(ABSENCE_PREFIX);
}

export function isDietaryTerm(term: string): boolean {
  return isAbsenceTerm(term) || DIETS.has(term);
}

/** The inverse of `splitTerms` for one term, for display. */
export function formatTerm(term: string): string {
  return isAbsenceTerm(term)
    ? `${term.slice(ABSENCE_PREFIX.length)} free`
    : term;
}

function canMarkAbsence(word: string): boolean {
  return (
    word.endsWith('free') ||
    NEGATIONS.has(word) ||
    DENIALS.has(word) ||
    ABSENCE_WORDS.has(word)
  );
}

function joinAbsencePhrases(plainWords: string[]): string[] {
  // "Tree nut free" and "no sugar added" promise less than "nut free" and "sugar free".
  const words = plainWords
    .join(' ')
    .replace(/\btree nut/g, 'treenut')
    .replace(/\b(sugar added|added sugar)\b/g, 'addedsugar')
    .split(' ');
  const terms: string[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const [word = '', next, afterNext] = words.slice(index, index + 3);
    const joinedIngredient =
      ABSENCE_WORDS.get(word) ?? /^(.{3,})free$/.exec(word)?.[1];
    if (joinedIngredient) {
      terms.push(createAbsenceTerm(joinedIngredient));
    } else if (next === 'free' && !LITERAL_PAIRS.has(`free ${afterNext}`)) {
      terms.push(createAbsenceTerm(word));
      index += 1;
    } else if (
      next &&
      NEGATIONS.has(word) &&
      !LITERAL_PAIRS.has(`${word} ${next}`)
    ) {
      terms.push(createAbsenceTerm(next));
      index += 1;
    } else {
      terms.push(word);
    }
  }
  return terms;
}

/** Nothing after "not" is a dietary claim, as in "not certified nut-free". */
function splitClauseTerms(clause: string): string[] {
  const words = splitWords(clause);
  if (SHARED_FREE_CLAUSE.test(clause.trim())) {
    return words.slice(0, -1).map(createAbsenceTerm);
  }
  const denialIndex = words.findIndex(
    (word, index) =>
      DENIALS.has(word) || (NEGATIONS.has(word) && words[index + 2] === 'free'),
  );
  if (denialIndex < 0) {
    return joinAbsencePhrases(words);
  }
  const [deniedTerm = '', ...laterTerms] = joinAbsencePhrases(
    words.slice(denialIndex + 1),
  );
  return [
    ...joinAbsencePhrases(words.slice(0, denialIndex)),
    ABSENCE_PREFIX + deniedTerm.replace(ABSENCE_PREFIX, 'not'),
    ...laterTerms.filter(term => !isDietaryTerm(term)),
  ];
}

/**
 * The words of `text`, with each phrase such as "nut-free" or "no nuts" replaced by one
 * absence term. So the phrase matches only itself, and "nut" does not match it.
 */
export function splitTerms(text: string): string[] {
  const words = splitWords(text);
  return words.some(canMarkAbsence)
    ? text.split(CLAUSE_SEPARATOR).flatMap(splitClauseTerms)
    : words;
}

/** True when `text` is a dietary claim and nothing else, such as "Gluten-free" or "vegan". */
export function isDietaryPhrase(text: string): boolean {
  const terms = splitTerms(text);
  return terms.length > 0 && terms.every(isDietaryTerm);
}
