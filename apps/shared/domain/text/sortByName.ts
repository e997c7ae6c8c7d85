import { compareKeys } from '../collections';
import { foldText } from './normalizeText';

/** Sorts by name, ignoring case, accents and opening quotes, and then by id. */
export function sortByName<Row>(
  rows: readonly Row[],
  getNamed: (row: Row) => { id: string; name: string },
): Row[] {
  return rows
    .map(row => {
      const { id, name } = getNamed(row);
      return {
        row,
        sortKey: `${foldText(name).replace(/^["'“‘(]+/, '')}\0${id}`,
      };
    })
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
    .map(({ row }) => row);
}
