import { getEditDistance } from '../text';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const KEYBOARD_ROW_OFFSETS = [0, 0.5, 1.5];
const KEY_POSITIONS = new Map(
  KEYBOARD_ROWS.flatMap((letters, y) =>
    [...letters].map(
      (letter, column) =>
        [letter, { x: column + (KEYBOARD_ROW_OFFSETS[y] ?? 0), y }] as const,
    ),
  ),
);

/** Spellings of the same sound, applied in order. */
const SOUND_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/gn(?=[aeiou])/g, 'ny'],
  [/ough/g, 'o'],
  [/gh/g, 'g'],
  [/t?ch|sc?h/g, 'S'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu|[cq]/g, 'k'],
  [/d?g(?=[eiy])/g, 'j'],
  [/x/g, 'ks'],
  [/wh/g, 'w'],
  [/^wr/, 'r'],
  [/([^aeiouy])le$/, '$1el'],
  [/([aeiouy][^aeiouy]+)e$/, '$1'],
  [/([aeo])[wh](?![aeiou])/g, '$1'],
  [/a[iy]|ei/g, 'a'],
  [/ee|ea|ie|ey|y/g, 'i'],
  [/oo|ou/g, 'u'],
  [/(.)\1+/g, '$1'],
];

export interface WordSound {
  /** Equal for words that sound the same. */
  exact: string;
  /** Equal for words that differ only in their vowels, or in a Spanish j. */
  loose: string;
}

export function getWordSound(word: string): WordSound {
  const exact = SOUND_RULES.reduce(
    (text, [pattern, sound]) => text.replace(pattern, sound),
    word,
  );
  return { exact, loose: exact.replace(/[aeiou]+/g, 'a').replaceAll('j', 'h') };
}

function areKeysAdjacent(left: string, right: string): boolean {
  const from = KEY_POSITIONS.get(left);
  const to = KEY_POSITIONS.get(right);
  return (
    !!from &&
    !!to &&
    Math.abs(from.x - to.x) <= 1 &&
    Math.abs(from.y - to.y) <= 1
  );
}

/** For words one edit apart: true if a thumb would make that edit. */
function isLikelyTypo(typed: string, intended: string): boolean {
  let index = 0;
  while (typed[index] === intended[index]) {
    index += 1;
  }
  const letter = typed.charAt(index);
  if (typed.length < intended.length) {
    return index > 0;
  }
  if (typed.length > intended.length) {
    return [typed.charAt(index - 1), typed.charAt(index + 1)].some(neighbor =>
      areKeysAdjacent(letter, neighbor),
    );
  }
  const isTransposed = typed[index + 1] !== intended[index + 1];
  return isTransposed || areKeysAdjacent(letter, intended.charAt(index));
}

/** How far `typed` is from `intended` as a typing mistake. Infinity if it is far-fetched. */
export function getTypoCost(typed: string, intended: string): number {
  const allowsTwoEdits =
    Math.max(typed.length, intended.length) >= 8 && typed[0] === intended[0];
  const distance = getEditDistance(typed, intended, allowsTwoEdits ? 2 : 1);
  if (distance === 1 && isLikelyTypo(typed, intended)) {
    return 1;
  }
  if (distance === 1 && typed.length >= (typed[0] === intended[0] ? 5 : 6)) {
    return 2;
  }
  return distance === 2 && allowsTwoEdits ? 3 : Infinity;
}

/** How far `typed` is from `intended` as a word spelled by ear. Infinity if it is far-fetched. */
export function getSoundCost(typed: WordSound, intended: WordSound): number {
  if (typed.exact === intended.exact) {
    return 0.5;
  }
  if (typed.loose === intended.loose && typed.loose.length >= 5) {
    return 1.5;
  }
  const isNear =
    typed.exact.length >= 6 &&
    getEditDistance(typed.loose, intended.loose, 1) <= 1 &&
    getEditDistance(typed.exact, intended.exact, 2) <=
      (typed.exact.length >= 7 ? 2 : 1);
  return isNear ? 2.5 : Infinity;
}
