/**
 * The number of insertions, deletions, substitutions and adjacent transpositions between
 * two words. Returns `maxDistance + 1` as soon as it must exceed `maxDistance`.
 */
export function getEditDistance(
  left: string,
  right: string,
  maxDistance: number,
): number {
  if (left === right) {
    return 0;
  }
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) {
    return maxDistance + 1;
  }

  let start = 0;
  while (left[start] === right[start]) {
    start += 1;
  }
  function getDistanceAfterEdit(
    leftLength: number,
    rightLength: number,
  ): number {
    const leftRest = left.slice(start + leftLength);
    const rightRest = right.slice(start + rightLength);
    return 1 + getEditDistance(leftRest, rightRest, maxDistance - 1);
  }

  const isTransposed =
    left[start] === right[start + 1] && left[start + 1] === right[start];
  return Math.min(
    getDistanceAfterEdit(1, 1),
    getDistanceAfterEdit(1, 0),
    getDistanceAfterEdit(0, 1),
    isTransposed ? getDistanceAfterEdit(2, 2) : Infinity,
  );
}
