import { COMMON_STRINGS } from '@boothwalk/shared/constants';
import {
  compareBoothNumbers,
  formatCount,
  formatPrice,
  groupBy,
  indexById,
  normalizeBoothNumber,
  sortByName,
} from '@boothwalk/shared/domain';
import type { Draft, DraftRow } from '@boothwalk/shared/domain/draft';
import {
  createCheckboxField,
  createCoordinatesField,
  createDollarField,
  createNumberField,
  createSelectField,
  createTextField,
  FieldError,
  type Field,
} from '../../forms';
import type { TableEditor } from './tableEditor.types';

function sortBooths({ booths }: Draft): Draft['booths'] {
  return booths.toSorted((left, right) =>
    compareBoothNumbers(left.number, right.number),
  );
}

function createCategoryField(draft: Draft, emptyLabel: string): Field {
  return createSelectField('categoryId', 'Category', [
    ['', emptyLabel],
    ...draft.categories.map(({ id, name }) => [id, name] as const),
  ]);
}

export const boothEditor: TableEditor<DraftRow<'booths'>> = {
  title: 'Booths',
  description:
    'Booths are spread along their side of the street in order. Drag one on the Plan to fine-tune it.',
  removalNote: 'Its menu is removed with it.',
  listRows(draft) {
    const menus = groupBy(draft.offerings, offering => offering.boothId);
    return sortBooths(draft).map(row => ({
      row,
      title: row.orgName,
      detail: [
        `Booth ${row.number}`,
        row.side && COMMON_STRINGS.sides[row.side],
        row.cashOnly && 'Cash only',
      ]
        .filter(Boolean)
        .join(' · '),
      value: formatCount(menus.get(row.id)?.length ?? 0, 'item'),
      badge: !row.side && !row.coordinates && 'Needs a side',
    }));
  },
  listFields: () => [
    createTextField('number', 'Booth number', { parse: normalizeBoothNumber }),
    createTextField('orgName', 'Organization'),
    createSelectField('side', 'Side of the street', [
      ['', 'From its coordinates'],
      ...Object.entries(COMMON_STRINGS.sides),
    ]),
    createCheckboxField('cashOnly', 'Cash only'),
    createNumberField(
      'order',
      'Order',
      'Enter a number.',
      'Leave empty to go by its number. 40.5 puts it between booths 40 and 41.',
    ),
    createCoordinatesField(
      'coordinates',
      'Coordinates',
      'Leave empty to place it along the street.',
    ),
  ],
  checkRow(row, draft) {
    const other = draft.booths.find(
      ({ id, number }) => number === row.number && id !== row.id,
    );
    if (other) {
      throw new FieldError(
        'number',
        `${other.orgName} already has this number.`,
      );
    }
  },
};

export const offeringEditor: TableEditor<DraftRow<'offerings'>> = {
  title: 'Menus',
  description: 'What each booth sells, and for how much.',
  removalNote: 'Visitors who starred it will see “No longer listed”.',
  listRows(draft) {
    const items = indexById(draft.items);
    const menus = groupBy(draft.offerings, offering => offering.boothId);
    return sortBooths(draft).flatMap(booth =>
      (menus.get(booth.id) ?? []).map(row => ({
        row,
        title: items.get(row.itemId)?.name ?? '',
        detail: [`Booth ${booth.number}`, booth.orgName, row.note]
          .filter(Boolean)
          .join(' · '),
        value:
          row.priceCents === null ? undefined : formatPrice(row.priceCents),
        badge: row.soldOut && 'Sold out',
      })),
    );
  },
  listFields: draft => [
    createSelectField(
      'boothId',
      'Booth',
      sortBooths(draft).map(
        ({ id, number, orgName }) => [id, `${number} · ${orgName}`] as const,
      ),
    ),
    createTextField('name', 'Item', {
      suggestions: draft.items.map(item => item.name),
      hint: 'To correct an item’s spelling and keep its stars, rename it under Items.',
    }),
    createCategoryField(draft, 'Keep the item’s category'),
    createDollarField(
      'priceCents',
      'Price',
      'Leave empty for “Price at booth”.',
    ),
    createTextField('note', 'Note'),
    createCheckboxField('soldOut', 'Sold out'),
  ],
};

export const itemEditor: TableEditor<DraftRow<'items'>> = {
  title: 'Items',
  description:
    'Each dish once, however many booths sell it. Visitors keep their stars when you rename or merge one.',
  removalNote: 'It is removed from every booth’s menu.',
  listRows(draft) {
    const categories = indexById(draft.categories);
    const offerings = groupBy(draft.offerings, offering => offering.itemId);
    return sortByName(draft.items, item => item).map(row => ({
      row,
      title: row.name,
      detail: [categories.get(row.categoryId ?? '')?.name, row.tags.join(', ')]
        .filter(Boolean)
        .join(' · '),
      value: formatCount(offerings.get(row.id)?.length ?? 0, 'booth'),
      badge: row.categoryId === null && 'No category',
    }));
  },
  listFields: draft => [
    createTextField('name', 'Name'),
    createCategoryField(draft, 'None'),
    createTextField('tags', 'Tags', {
      format: (tags: string[]) => tags.join(', '),
      parse: text =>
        text
          .split(/[,;]/)
          .map(tag => tag.trim())
          .filter(Boolean),
      hint: 'Words to find it by, with commas: spicy, vegan, nut-free. A dietary tag must hold at every booth that sells it.',
    }),
    createTextField('aliases', 'Earlier names', {
      format: (names: string[]) => names.join('; '),
      parse: text =>
        text
          .split(';')
          .map(name => name.trim())
          .filter(Boolean),
      hint: 'An import reads these as this item. Separate them with semicolons.',
    }),
  ],
};

export const categoryEditor: TableEditor<DraftRow<'categories'>> = {
  title: 'Categories',
  description: 'The chips above the food list.',
  removalNote: 'Its items show under “Other” until they have a new category.',
  listRows(draft) {
    const items = groupBy(draft.items, item => item.categoryId);
    return draft.categories
      .toSorted((left, right) => left.sortIndex - right.sortIndex)
      .map(row => ({
        row,
        title: row.name,
        detail: `Position ${row.sortIndex + 1}`,
        value: formatCount(items.get(row.id)?.length ?? 0, 'item'),
      }));
  },
  listFields: () => [
    createTextField('name', 'Name'),
    createTextField('sortIndex', 'Position', {
      inputMode: 'numeric',
      format: (sortIndex: number) => String(sortIndex + 1),
      parse: text => Number(text) - 1,
      errorMessage: 'Enter a whole number.',
    }),
  ],
  getDefaults: draft => ({ sortIndex: draft.categories.length }),
};
