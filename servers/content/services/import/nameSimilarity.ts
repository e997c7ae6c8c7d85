import {
  getEditDistance,
  getNameKey,
  splitWords,
} from '@boothwalk/shared/domain';

const MAX_SPELLING_EDITS = 2;
const MIN_SHARED_WORDS = 2;

/** True when `parts` occur in `whole` in the same order, with any gaps. */
function isSubsequence(
  parts: readonly string[],
  whole: readonly string[],
  isMatch: (part: string, candidate: string) => boolean = Object.is,
): boolean {
  let matchCount = 0;
  for (const candidate of whole) {
    const part = parts[matchCount];
    matchCount += Number(part !== undefined && isMatch(part, candidate));
  }
  return matchCount === parts.length;
}

/** "dept" and "department" */
function isSameWord(left: string, right: string): boolean {
  return (
    left[0] === right[0] &&
    (isSubsequence([...left], [...right]) ||
      isSubsequence([...right], [...left]))
  );
}

/** "Troop 12" and "Troop 14" are different, however alike they are spelled. */
function getNumbering(words: readonly string[]): string {
  return words.filter(word => /\d|^.$/.test(word)).join();
}

/** True for a corrected spelling, an abbreviated word, and a name that only gained or lost words. */
export function isRewordedName(left: string, right: string): boolean {
  const [shorter = [], longer = []] = [left, right]
    .map(splitWords)
    .sort((first, second) => first.length - second.length);
  if (getNumbering(shorter) !== getNumbering(longer)) {
    return false;
  }
  return (
    getEditDistance(getNameKey(left), getNameKey(right), MAX_SPELLING_EDITS) <=
      MAX_SPELLING_EDITS ||
    (shorter.length >= MIN_SHARED_WORDS &&
      isSubsequence(shorter, longer, isSameWord))
  );
}
