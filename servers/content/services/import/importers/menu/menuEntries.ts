import {
  getNameKey,
  groupBy,
  isDietaryPhrase,
  normalizeBoothNumber,
} from '@boothwalk/shared/domain';
import { IMPORT_LIMITS } from '@boothwalk/shared/domain/deskApi';
import type { Draft, DraftRow } from '@boothwalk/shared/domain/draft';
import {
  parseListedDish,
  splitMenuCell,
  splitTagCell,
  type ListedDish,
} from '../../cells/menuCell';
import { parsePrice } from '../../cells/priceCell';
import { NOT_APPLICABLE, parseYesNo } from '../../cells/simpleCells';
import type { RawRow } from '../../sheet.types';
import type { TableOf } from '../../sheetTable';
import { listDietaryColumns, readRowTags } from './rowTags';

const MAX_NAME_LENGTH = 300;
/** Longer than "BLT" and "PB&J". */
const CAPITALS = /^[A-Z][A-Z &]{4,}$/;

type MenuTable = TableOf<'menu'>;
type DraftBooth = DraftRow<'booths'>;

/** One dish at one booth, as the sheet words it. */
export interface MenuEntry {
  row: RawRow;
  booth: DraftBooth;
  name: string;
  nameKey: string;
  categoryName: string;
  priceCents: number | null;
  note: string | null;
  /** Null when the row says nothing about tags. */
  tags: string[] | null;
  soldOut: boolean;
}

/** True for an "Item" column that has one unpriced row for each booth, most of them lists. */
function isWholeMenuInItemColumn(table: MenuTable): boolean {
  const { rows } = table;
  const boothTexts = new Set(
    rows.map(
      row => table.getText(row, 'booth') || table.getText(row, 'organization'),
    ),
  );
  return (
    !table.hasColumn('earlierNames') &&
    boothTexts.size === rows.length &&
    !boothTexts.has('') &&
    rows.every(row => table.getText(row, 'price') === '') &&
    rows.filter(row => splitMenuCell(table.getText(row, 'item')).length > 1)
      .length >=
      rows.length / 2
  );
}

/** Returns a function that reads each row's booth in turn. A row without one continues the booth above. */
function createBoothReader(
  table: MenuTable,
  draft: Draft,
): (row: RawRow, hasFood: boolean) => DraftBooth | undefined {
  const boothsByNumber = new Map(
    draft.booths.map(booth => [booth.number.toUpperCase(), booth]),
  );
  const boothsByOrganization = groupBy(draft.booths, booth =>
    getNameKey(booth.orgName),
  );
  const field = table.hasColumn('booth') ? 'booth' : 'organization';
  let boothText = '';

  return (row, hasFood) => {
    boothText =
      table.getName(row, 'booth') ||
      table.getName(row, 'organization') ||
      boothText;
    const numberedBooth = boothsByNumber.get(
      normalizeBoothNumber(boothText).toUpperCase(),
    );
    const booths = numberedBooth
      ? [numberedBooth]
      : (boothsByOrganization.get(getNameKey(boothText)) ?? []);
    const severity = hasFood ? 'error' : 'warning';
    if (booths.length > 1) {
      table.reportProblem(
        severity,
        `“${boothText}” has several booths. Write the booth’s number.`,
        row,
        field,
      );
    } else if (boothText === '') {
      table.reportProblem(
        severity,
        'There is no booth in this row or above it.',
        row,
        field,
      );
    } else if (booths.length === 0) {
      const message = `There is no booth “${boothText}”. Correct it, add it to the booths, or check which columns hold the booth and its organization.`;
      table.reportProblem(severity, message, row, field);
    }
    const orgName = table.getName(row, 'organization');
    if (
      numberedBooth &&
      orgName &&
      getNameKey(orgName) !== getNameKey(numberedBooth.orgName)
    ) {
      const message = `Booth ${numberedBooth.number} belongs to “${numberedBooth.orgName}”, not “${orgName}”. The number was used.`;
      table.reportProblem('warning', message, row, 'organization');
    }
    return booths.length === 1 ? booths[0] : undefined;
  };
}

/** A heading is alone on its row. It ends in a colon, or is in capitals where the dishes are not. */
function listRowsWithoutHeadings(table: MenuTable): RawRow[] {
  const capitalizedCount = table.rows.filter(row =>
    CAPITALS.test(table.getName(row, 'item')),
  ).length;
  return table.rows.filter(row => {
    const name = table.getName(row, 'item');
    const isHeading =
      row.cells.filter(Boolean).length === 1 &&
      (name.endsWith(':') ||
        (CAPITALS.test(name) && capitalizedCount < table.rows.length / 2));
    if (isHeading) {
      table.reportProblem(
        'warning',
        `“${name}” was read as a heading, not an item.`,
        row,
        'item',
      );
    }
    return !isHeading;
  });
}

function readDishes(
  table: MenuTable,
  row: RawRow,
  isItemColumnList: boolean,
): ListedDish[] {
  const name = table.getName(row, 'item');
  if (name !== '' && !isItemColumnList) {
    return [{ name, note: '', priceText: '' }];
  }
  const list = table.getText(row, 'item') || table.getText(row, 'wholeMenu');
  return splitMenuCell(list.replace(NOT_APPLICABLE, ''))
    .slice(0, IMPORT_LIMITS.rows + 1)
    .map(parseListedDish);
}

export function readMenuEntries(table: MenuTable, draft: Draft): MenuEntry[] {
  const readBooth = createBoothReader(table, draft);
  const dietaryColumns = listDietaryColumns(table);
  const nameField = table.hasColumn('item') ? 'item' : 'wholeMenu';
  const isItemColumnList = isWholeMenuInItemColumn(table);
  if (isItemColumnList) {
    table.reportProblem(
      'warning',
      'Each cell was read as a booth’s whole menu and split into items.',
      undefined,
      'item',
    );
  }

  const entries: MenuEntry[] = [];
  for (const row of listRowsWithoutHeadings(table)) {
    const dishes = readDishes(table, row, isItemColumnList);
    const booth = readBooth(row, dishes.length > 0);
    const rowPrice = table.parseCell(row, 'price', parsePrice);
    const rowTags = readRowTags(table, row, dietaryColumns, dishes.length);
    const soldOut = table.parseCell(row, 'soldOut', parseYesNo) ?? false;
    if (dishes.length === 0 && rowPrice) {
      table.reportProblem(
        'error',
        'This row has a price but no item.',
        row,
        nameField,
      );
    }
    if (entries.length + dishes.length > IMPORT_LIMITS.rows) {
      table.reportProblem(
        'error',
        'The menus hold more than 50,000 items.',
        row,
        nameField,
      );
      return [];
    }

    for (const { name, note, priceText } of dishes) {
      const price = priceText
        ? table.parseCell(row, nameField, () => parsePrice(priceText))
        : rowPrice;
      const tags = [...rowTags, ...splitTagCell(note).filter(isDietaryPhrase)];
      // In a Tags column, an empty cell means "as on the item's other rows".
      const isSilentOnTags =
        tags.length === 0 &&
        nameField === 'item' &&
        !isItemColumnList &&
        dietaryColumns.length === 0;
      if (name === '' || name.length > MAX_NAME_LENGTH) {
        table.reportProblem(
          'error',
          `An item needs a name of at most ${MAX_NAME_LENGTH} characters.`,
          row,
          nameField,
        );
      } else if (booth) {
        entries.push({
          row,
          booth,
          name,
          nameKey: getNameKey(name),
          categoryName: table.getName(row, 'category'),
          priceCents: price?.priceCents ?? null,
          note:
            [...new Set([price?.note, note, table.getName(row, 'note')])]
              .filter(Boolean)
              .join(' · ') || null,
          tags: isSilentOnTags ? null : tags,
          soldOut,
        });
      }
    }
  }
  return entries;
}
