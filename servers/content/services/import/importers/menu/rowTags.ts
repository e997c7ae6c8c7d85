import { getNameKey, isDietaryPhrase } from '@boothwalk/shared/domain';
import { splitTagCell } from '../../cells/menuCell';
import { isNo, YES } from '../../cells/simpleCells';
import type { RawRow } from '../../sheet.types';
import type { TableOf } from '../../sheetTable';

type MenuTable = TableOf<'menu'>;

export interface DietaryColumn {
  tag: string;
  columnIndex: number;
}

/** Columns such as "Vegetarian" and "gluten_free", whose yes becomes a tag. */
export function listDietaryColumns(
  table: Pick<MenuTable, 'headers'>,
): DietaryColumn[] {
  return table.headers
    .map((header, columnIndex) => ({
      tag: header
        .toLowerCase()
        .replace(/[\s_]+/g, '-')
        .replace('?', ''),
      columnIndex,
    }))
    .filter(({ tag }) => isDietaryPhrase(tag));
}

/** A yes, the column's own name, or its initials: "GF" under "Gluten free". */
function isMarked(
  table: MenuTable,
  row: RawRow,
  { tag, columnIndex }: DietaryColumn,
): boolean {
  const text = row.cells[columnIndex] ?? '';
  if (text === '' || isNo(text)) {
    return false;
  }
  const initials = tag
    .split('-')
    .map(word => word[0])
    .join('');
  const isYes =
    YES.test(text) || [getNameKey(tag), initials].includes(getNameKey(text));
  if (!isYes) {
    table.reportProblem(
      'warning',
      `“${text}” is not yes or no, so the item is not tagged ${tag}.`,
      row,
    );
  }
  return isYes;
}

export function readRowTags(
  table: MenuTable,
  row: RawRow,
  dietaryColumns: readonly DietaryColumn[],
  dishCount: number,
): string[] {
  const tags = [
    ...splitTagCell(table.getText(row, 'tags')),
    ...dietaryColumns
      .filter(column => isMarked(table, row, column))
      .map(({ tag }) => tag),
  ];
  if (dishCount > 1 && tags.length > 0) {
    table.reportProblem(
      'warning',
      'Tags were not used, because the row does not say which item each is for.',
      row,
      'tags',
    );
    return [];
  }
  return tags;
}
