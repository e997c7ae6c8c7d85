import {
  getNameKey,
  isKnownTimeZone,
  type LatLng,
} from '@boothwalk/shared/domain';
import {
  keepWallTimes,
  parseCoordinates,
  type Draft,
} from '@boothwalk/shared/domain/draft';
import {
  parseAmount,
  parseChoice,
  parseWholeNumber,
  parseYesNo,
} from '../cells/simpleCells';
import type { ImportContext } from '../importContext';
import { SheetError } from '../sheet.types';
import type { TableOf } from '../sheetTable';

const STREET_END_NAMES = {
  west: ['west', 'west end'],
  east: ['east', 'east end'],
};

/** An abbreviation such as "EST" is refused: it names a fixed offset, which is wrong in summer. */
function parseTimeZone(text: string): string {
  const timeZone = text.replaceAll(' ', '_');
  if (!/\/|^UTC$/i.test(timeZone) || !isKnownTimeZone(timeZone)) {
    throw new SheetError(
      `“${text}” is not a time zone. Write it like America/Chicago.`,
    );
  }
  return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
    .timeZone;
}

function parseStreetEnd(text: string): LatLng {
  const coordinates = parseCoordinates(text);
  if (!coordinates) {
    throw new SheetError(
      `“${text}” is not a latitude and longitude. Write it like 37.9812, -87.6003.`,
    );
  }
  return coordinates;
}

/** A setting that is missing or empty keeps its value. */
export function importFestival(
  table: TableOf<'festival'>,
  draft: Draft,
): Draft {
  const [row = { rowNumber: 0, cells: [] }] = table.rows;
  const { festival, street } = draft;
  const name = table.getName(row, 'name') || festival.name;
  const imported = {
    ...draft,
    festival: {
      name,
      publisher: table.getName(row, 'publisher') || festival.publisher,
      timeZone:
        table.parseCell(row, 'timeZone', parseTimeZone) ?? festival.timeZone,
      dayStartsAtHour:
        table.parseCell(row, 'dayStartsAtHour', text =>
          parseWholeNumber(text, 0, 23),
        ) ?? festival.dayStartsAtHour,
      defaultEventMinutes:
        table.parseCell(row, 'defaultEventMinutes', text =>
          parseWholeNumber(text, 1, 1440),
        ) ?? festival.defaultEventMinutes,
      creditPriceCents:
        table.parseCell(row, 'creditPrice', parseAmount) ??
        festival.creditPriceCents,
      isFictional:
        table.parseCell(row, 'isFictional', parseYesNo) ??
        (festival.isFictional && name === festival.name),
    },
    street: {
      name: table.getName(row, 'street') || street.name,
      westEnd:
        table.parseCell(row, 'westEnd', parseStreetEnd) ?? street.westEnd,
      eastEnd:
        table.parseCell(row, 'eastEnd', parseStreetEnd) ?? street.eastEnd,
      firstBoothEnd:
        table.parseCell(row, 'firstBoothEnd', text =>
          parseChoice(text, STREET_END_NAMES),
        ) ?? street.firstBoothEnd,
    },
  };
  return keepWallTimes(imported, festival.timeZone);
}

export function importCategories(
  table: TableOf<'categories'>,
  draft: Draft,
  { idFactory }: ImportContext,
): Draft {
  const names = table.rows.map(row => table.getRequiredName(row, 'name'));
  const namesByKey = new Map(names.map(name => [getNameKey(name), name]));
  const idsByKey = new Map(
    draft.categories.map(({ id, name }) => [getNameKey(name), id]),
  );
  const categories = [...namesByKey].map(([key, name], sortIndex) => ({
    id: idsByKey.get(key) ?? idFactory.createId('categories', name),
    name,
    sortIndex,
  }));
  return { ...draft, categories };
}
