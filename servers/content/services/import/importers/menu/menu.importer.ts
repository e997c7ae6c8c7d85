import { getNameKey, groupBy } from '@boothwalk/shared/domain';
import {
  combineTags,
  type Draft,
  type DraftRow,
} from '@boothwalk/shared/domain/draft';
import type { ImportContext } from '../../importContext';
import { matchRows, type MatchRule } from '../../matchRows';
import type { TableOf } from '../../sheetTable';
import {
  createCategoryResolver,
  type CategoryResolver,
} from './categoryResolver';
import { readMenuEntries, type MenuEntry } from './menuEntries';
import { applyNameVariants } from './nameVariants';
import { listDietaryColumns } from './rowTags';

type MenuTable = TableOf<'menu'>;
type DraftItem = DraftRow<'items'>;
type ListedOffering = Omit<DraftRow<'offerings'>, 'id'>;

function getOfferKey({
  boothId,
  itemId,
  priceCents,
  note,
}: ListedOffering): string {
  return `${boothId} ${itemId} ${priceCents} ${note}`;
}

const OFFERING_RULES: MatchRule<ListedOffering>[] = [
  { getKey: getOfferKey },
  { getKey: ({ boothId, itemId, note }) => `${boothId} ${itemId} ${note}` },
  { getKey: ({ boothId, itemId }) => `${boothId} ${itemId}` },
];

/** The most used spelling, preferring those in mixed case. */
function chooseSpelling(spellings: string[]): string | undefined {
  const mixedCase = spellings.filter(
    name => name !== name.toLowerCase() && name !== name.toUpperCase(),
  );
  const groups = [
    ...groupBy(
      mixedCase.length > 0 ? mixedCase : spellings,
      name => name,
    ).values(),
  ];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}

function updateItem(
  table: MenuTable,
  item: DraftItem,
  entries: MenuEntry[],
  resolver: CategoryResolver,
  columnTags: string[],
): DraftItem {
  const nameKey = getNameKey(item.name);
  const name =
    chooseSpelling(
      entries
        .filter(entry => entry.nameKey === nameKey)
        .map(entry => entry.name),
    ) ?? item.name;

  const [categorized, ...others] = entries.filter(
    entry => entry.categoryName !== '',
  );
  const categoryId = categorized
    ? resolver.resolveNamedCategory(categorized)
    : (item.categoryId ?? resolver.resolveMissingCategory(name));
  for (const entry of others) {
    if (
      entry.categoryName !== categorized?.categoryName &&
      resolver.resolveNamedCategory(entry) !== categoryId
    ) {
      const message = `“${name}” stays in “${categorized?.categoryName}”, the category of its first row.`;
      table.reportProblem('warning', message, entry.row, 'category');
    }
  }

  const tagLists = entries.flatMap(entry => (entry.tags ? [entry.tags] : []));
  const { tags, disputedTags } = combineTags(tagLists);
  for (const tag of disputedTags) {
    const message = `“${name}” is not tagged ${tag}, because only some of its rows say so. Give that version its own name.`;
    table.reportProblem(
      'warning',
      message,
      entries.find(entry => entry.tags?.includes(tag))?.row,
      'tags',
    );
  }
  // The item keeps the tags that the sheet has no column for.
  const hasTagsColumn = table.hasColumn('tags') && table.hasColumn('item');
  const decidedKeys = [...disputedTags, ...columnTags].map(getNameKey);
  const keptTags = hasTagsColumn
    ? []
    : item.tags.filter(tag => !decidedKeys.includes(getNameKey(tag)));
  return {
    ...item,
    name,
    categoryId,
    tags: [...new Set([...keptTags, ...tags])],
  };
}

function groupEntriesByItem(
  entries: MenuEntry[],
  draft: Draft,
  { idFactory }: ImportContext,
): Map<DraftItem, MenuEntry[]> {
  const itemsByKey = new Map(
    draft.items.flatMap(item =>
      [item.name, ...item.aliases].map(
        name => [getNameKey(name), item] as const,
      ),
    ),
  );
  return groupBy(entries, ({ name, nameKey }) => {
    const item = itemsByKey.get(nameKey) ?? {
      id: idFactory.createId('items', name),
      name,
      categoryId: null,
      tags: [],
      aliases: [],
    };
    itemsByKey.set(nameKey, item);
    return item;
  });
}

function buildOfferings(
  table: MenuTable,
  entriesByItem: Map<DraftItem, MenuEntry[]>,
  draft: Draft,
  { idFactory }: ImportContext,
): Draft['offerings'] {
  const listedByKey = new Map<
    string,
    ListedOffering & { entry: MenuEntry; itemName: string }
  >();
  for (const [item, entries] of entriesByItem) {
    for (const entry of entries) {
      const { booth, priceCents, note } = entry;
      const offering = {
        itemId: item.id,
        boothId: booth.id,
        priceCents,
        note,
        entry,
        itemName: item.name,
      };
      if (listedByKey.has(getOfferKey(offering))) {
        table.reportProblem(
          'warning',
          'A booth lists an item twice, with the same price and note. It is shown once.',
          entry.row,
        );
      }
      listedByKey.set(getOfferKey(offering), offering);
    }
  }

  const listed = [...listedByKey.values()];
  const matches = matchRows(listed, draft.offerings, OFFERING_RULES);
  return listed.map(offering => {
    const { entry, itemName, ...values } = offering;
    const previous = matches.get(offering);
    return {
      id:
        previous?.id ??
        idFactory.createOfferingId(entry.booth.orgName, itemName),
      ...values,
      soldOut: table.hasColumn('soldOut')
        ? entry.soldOut || undefined
        : previous?.soldOut,
      mergedIds: previous?.mergedIds,
    };
  });
}

export function importMenu(
  table: MenuTable,
  previousDraft: Draft,
  context: ImportContext,
): Draft {
  const entries = readMenuEntries(table, previousDraft);
  const draft = applyNameVariants(table, entries, previousDraft, context);
  const entriesByItem = groupEntriesByItem(entries, draft, context);
  const resolver = createCategoryResolver(table, draft, context);
  const columnTags = listDietaryColumns(table).map(({ tag }) => tag);
  const listedItems = [...entriesByItem].map(([item, itemEntries]) =>
    updateItem(table, item, itemEntries, resolver, columnTags),
  );

  // An item that the sheet dropped goes, unless it remembers a merge. An export omits unsold items, so they stay.
  const soldItemIds = new Set(draft.offerings.map(offering => offering.itemId));
  const keptItems = draft.items.filter(
    item =>
      !entriesByItem.has(item) &&
      (item.aliases.length > 0 || !soldItemIds.has(item.id)),
  );
  return {
    ...draft,
    categories: resolver.categories,
    items: [...listedItems, ...keptItems],
    offerings: buildOfferings(table, entriesByItem, draft, context),
  };
}
