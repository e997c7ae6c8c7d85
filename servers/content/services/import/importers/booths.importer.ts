import { getNameKey, normalizeBoothNumber } from '@boothwalk/shared/domain';
import {
  formatNameList,
  type Draft,
  type DraftRow,
} from '@boothwalk/shared/domain/draft';
import { parseChoice, parseDecimal, parseYesNo } from '../cells/simpleCells';
import type { ImportContext } from '../importContext';
import { matchRows, type MatchRule } from '../matchRows';
import { isRewordedName } from '../nameSimilarity';
import type { RawRow } from '../sheet.types';
import type { TableOf } from '../sheetTable';
import { readCoordinates } from './positionReader';

const SIDE_NAMES = {
  north: ['North', 'n', 'north side'],
  south: ['South', 's', 'south side'],
};

type ListedBooth = Omit<DraftRow<'booths'>, 'id'>;

const MATCH_RULES: MatchRule<ListedBooth>[] = [
  { getKey: booth => `${booth.number} ${getNameKey(booth.orgName)}` },
  { getKey: booth => getNameKey(booth.orgName) },
  {
    getKey: booth => booth.number,
    isMatch: (booth, previous) =>
      isRewordedName(booth.orgName, previous.orgName),
  },
];

function readBooths(
  table: TableOf<'booths'>,
  rows: readonly RawRow[],
): ListedBooth[] {
  const entriesByNumber = new Map<
    string,
    { booth: ListedBooth; row: RawRow }
  >();
  for (const row of rows) {
    const numberText = table.getRequiredName(row, 'booth');
    const booth = {
      number: normalizeBoothNumber(numberText) || numberText,
      orgName: table.getRequiredName(row, 'organization'),
      side: table.parseCell(row, 'side', text => parseChoice(text, SIDE_NAMES)),
      order: table.parseCell(row, 'order', parseDecimal),
      coordinates: readCoordinates(table, row),
      cashOnly: table.parseCell(row, 'cashOnly', parseYesNo) || undefined,
    };
    const earlier = entriesByNumber.get(booth.number);
    if (!earlier) {
      entriesByNumber.set(booth.number, { booth, row });
    } else if (
      booth.number !== '' &&
      getNameKey(earlier.booth.orgName) !== getNameKey(booth.orgName)
    ) {
      const message = `Booth ${booth.number} is given to “${booth.orgName}” here, and to “${earlier.booth.orgName}” in row ${earlier.row.rowNumber}.`;
      table.reportProblem('error', message, row, 'booth');
    } else if (table.kind === 'booths') {
      table.reportProblem(
        'warning',
        `Booth ${booth.number} is already in row ${earlier.row.rowNumber}, which was used.`,
        row,
        'booth',
      );
    }
  }
  return [...entriesByNumber.values()].map(({ booth }) => booth);
}

/** A booth keeps the placement that it was given in the desk, unless the sheet gives another. */
function identifyBooths(
  table: TableOf<'booths'>,
  listed: ListedBooth[],
  draft: Draft,
  context: ImportContext,
): Draft['booths'] {
  const matches = matchRows(listed, draft.booths, MATCH_RULES);
  return listed.map(booth => {
    const previous = matches.get(booth);
    return {
      id: previous?.id ?? context.idFactory.createId('booths', booth.orgName),
      ...booth,
      side: booth.side ?? (booth.coordinates ? null : (previous?.side ?? null)),
      order: booth.order ?? previous?.order ?? null,
      coordinates:
        booth.coordinates ??
        (previous?.number === booth.number ? previous.coordinates : null),
      cashOnly: table.hasColumn('cashOnly')
        ? booth.cashOnly
        : previous?.cashOnly,
    };
  });
}

function reportReplacedBooths(
  table: TableOf<'booths'>,
  booths: Draft['booths'],
  draft: Draft,
): void {
  const keptIds = new Set(booths.map(booth => booth.id));
  const sellerIds = new Set(draft.offerings.map(offering => offering.boothId));
  const namesByNumber = new Map(
    booths.map(booth => [booth.number, booth.orgName]),
  );
  const replacements = draft.booths
    .filter(
      ({ id, number }) =>
        !keptIds.has(id) && sellerIds.has(id) && namesByNumber.has(number),
    )
    .map(
      ({ number, orgName }) =>
        `${number} (“${orgName}” to “${namesByNumber.get(number)}”)`,
    );
  if (replacements.length > 0) {
    table.reportProblem(
      'warning',
      `These booths change organization, so their earlier menus and visitors’ stars go: ${formatNameList(replacements)}. If only a name changed, rename the booth in the desk first.`,
    );
  }
}

export function importBooths(
  table: TableOf<'booths'>,
  draft: Draft,
  context: ImportContext,
): Draft {
  const booths = identifyBooths(
    table,
    readBooths(table, table.rows),
    draft,
    context,
  );
  reportReplacedBooths(table, booths, draft);
  return { ...draft, booths };
}

/** Adds the booths that a menu names with their organization. With `keepsOtherBooths`, the rest stay unless it takes their number. */
export function importBoothsFromMenu(
  table: TableOf<'booths'>,
  draft: Draft,
  context: ImportContext,
  keepsOtherBooths: boolean,
): Draft {
  const rows = table.rows.filter(
    row => table.getText(row, 'booth') && table.getText(row, 'organization'),
  );
  const booths = identifyBooths(table, readBooths(table, rows), draft, context);
  const ids = new Set(booths.map(booth => booth.id));
  const numbers = new Set(booths.map(booth => booth.number));
  const otherBooths = draft.booths.filter(
    booth =>
      keepsOtherBooths && !ids.has(booth.id) && !numbers.has(booth.number),
  );
  return { ...draft, booths: [...booths, ...otherBooths] };
}
