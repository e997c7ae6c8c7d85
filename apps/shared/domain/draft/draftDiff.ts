import { indexById, isEqualJson } from '../collections';
import { formatDollars, formatPrice } from '../money';
import { formatCount } from '../text';
import {
  DRAFT_TABLE_NAMES,
  type Draft,
  type DraftRow,
  type DraftTableName,
} from './draft.schema';

const MAX_EXAMPLES = 25;
const MASS_REMOVAL_SHARE = 0.2;
const MASS_REMOVAL_MIN_ROWS = 3;

export const ROW_NOUNS: Record<
  DraftTableName,
  [singular: string, plural?: string]
> = {
  crossStreets: ['cross street'],
  areas: ['area'],
  categories: ['category', 'categories'],
  booths: ['booth'],
  items: ['item'],
  offerings: ['offering'],
  places: ['place'],
  events: ['event'],
  rides: ['ride'],
  notices: ['notice'],
};

export interface ChangeGroup {
  /** "3 prices changed" */
  text: string;
  examples: string[];
  isMassRemoval: boolean;
}

type AnyRow = DraftRow<DraftTableName>;

function createRowNamer(draft: Draft): (row: AnyRow) => string {
  const items = indexById(draft.items);
  const booths = indexById(draft.booths);
  return row => {
    if ('itemId' in row) {
      return `${items.get(row.itemId)?.name} at booth ${booths.get(row.boothId)?.number}`;
    }
    if ('orgName' in row) {
      return `Booth ${row.number}, ${row.orgName}`;
    }
    if ('title' in row) {
      return row.title;
    }
    return 'text' in row ? row.text : row.name;
  };
}

function createGroup(
  noun: [string, string?],
  verb: string,
  names: string[],
  isMassRemoval = false,
): ChangeGroup[] {
  const text = `${formatCount(names.length, ...noun)} ${verb}`;
  return names.length === 0
    ? []
    : [{ text, examples: names.slice(0, MAX_EXAMPLES), isMassRemoval }];
}

function diffTable(
  before: Draft,
  after: Draft,
  table: DraftTableName,
): ChangeGroup[] {
  const beforeRows = indexById<AnyRow>(before[table]);
  const afterRows = indexById<AnyRow>(after[table]);
  const getRowName = createRowNamer(after);
  const added: string[] = [];
  const changed: string[] = [];
  const repriced: string[] = [];

  for (const row of afterRows.values()) {
    let previous = beforeRows.get(row.id);
    if (
      previous &&
      'priceCents' in previous &&
      'priceCents' in row &&
      previous.priceCents !== row.priceCents
    ) {
      repriced.push(
        `${getRowName(row)}: ${formatPrice(previous.priceCents)} → ${formatPrice(row.priceCents)}`,
      );
      previous = { ...previous, priceCents: row.priceCents };
    }
    if (!isEqualJson(previous, row)) {
      (previous ? changed : added).push(getRowName(row));
    }
  }

  const removed = [...beforeRows.values()]
    .filter(({ id }) => !afterRows.has(id))
    .map(createRowNamer(before));
  const isMassRemoval =
    removed.length >=
    Math.max(MASS_REMOVAL_MIN_ROWS, beforeRows.size * MASS_REMOVAL_SHARE);
  return [
    ...createGroup(ROW_NOUNS[table], 'added', added),
    ...createGroup(['price'], 'changed', repriced),
    ...createGroup(ROW_NOUNS[table], 'changed', changed),
    ...createGroup(ROW_NOUNS[table], 'removed', removed, isMassRemoval),
  ];
}

function describeHalfPotChange(
  { halfPot: before }: Draft,
  { halfPot: after }: Draft,
): string {
  if (!before || !after) {
    return after ? 'Half pot added' : 'Half pot removed';
  }
  return before.totalCents === after.totalCents
    ? 'Half pot changed'
    : `Half pot changed, its total from ${formatDollars(before.totalCents)} to ${formatDollars(after.totalCents)}`;
}

/** What differs between two drafts, in the organizer's words. Row order is ignored. */
export function diffDrafts(before: Draft, after: Draft): ChangeGroup[] {
  const sectionTexts = [
    ['festival', 'Festival details changed'],
    ['street', 'Street changed'],
    ['halfPot', describeHalfPotChange(before, after)],
  ] as const;
  return [
    ...sectionTexts
      .filter(([section]) => !isEqualJson(before[section], after[section]))
      .map(([, text]) => ({ text, examples: [], isMassRemoval: false })),
    ...DRAFT_TABLE_NAMES.flatMap(table => diffTable(before, after, table)),
  ];
}
