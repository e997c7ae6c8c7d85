import { groupBy } from '@boothwalk/shared/domain';

export interface MatchRule<Row> {
  getKey(row: Row): string;
  isMatch?(row: Row, previousRow: Row): boolean;
}

/**
 * Pairs each imported row with at most one previous row, so that it keeps its id.
 * Every row is tried against one rule before any is tried against the next.
 */
export function matchRows<Row, Imported extends Row, Previous extends Row>(
  rows: readonly Imported[],
  previousRows: readonly Previous[],
  rules: readonly MatchRule<Row>[],
): Map<Imported, Previous> {
  const matches = new Map<Imported, Previous>();
  const unmatchedRows = new Set(previousRows);
  for (const { getKey, isMatch } of rules) {
    const candidatesByKey = groupBy([...unmatchedRows], getKey);
    for (const row of rows.filter(candidate => !matches.has(candidate))) {
      const previousRow = candidatesByKey
        .get(getKey(row))
        ?.find(
          candidate =>
            unmatchedRows.has(candidate) && (isMatch?.(row, candidate) ?? true),
        );
      if (previousRow) {
        matches.set(row, previousRow);
        unmatchedRows.delete(previousRow);
      }
    }
  }
  return matches;
}
