import {
  getEditDistance,
  splitWords,
  stemWord,
  type Category,
} from '@boothwalk/shared/domain';
import type { Draft } from '@boothwalk/shared/domain/draft';
import { proposeSuggestion, type ImportContext } from '../../importContext';
import type { TableOf } from '../../sheetTable';
import { CATEGORY_KEYWORDS } from './categoryKeywords.constants';
import type { MenuEntry } from './menuEntries';

const CATEGORY_NAMES_BY_KEYWORD = new Map(
  Object.entries(CATEGORY_KEYWORDS).flatMap(([name, keywords]) =>
    keywords.split(' ').map(keyword => [stemWord(keyword), name] as const),
  ),
);

export interface CategoryResolver {
  /** The draft's categories, and those that the sheet has added so far. */
  categories: Category[];
  resolveNamedCategory(entry: MenuEntry): string;
  /** Null unless there is a suggestion for `itemName` and the organizer has accepted it. */
  resolveMissingCategory(itemName: string): string | null;
}

function listStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}

export function createCategoryResolver(
  table: TableOf<'menu'>,
  draft: Draft,
  context: ImportContext,
): CategoryResolver {
  const categories = [...draft.categories];
  const known = draft.categories.map(category => ({
    category,
    stems: listStems(category.name),
  }));
  const idsByKey = new Map(
    known.map(({ category, stems }) => [stems.join(''), category.id]),
  );

  /** The last keyword before "with" names the dish: "Chicken Taco with Corn" is a taco. */
  function suggestByKeyword(text: string): Category | undefined {
    const dishStems = listStems(text.replace(/ (with|w\/|on|in) .*/i, ''));
    const keyword = dishStems.findLast(stem =>
      CATEGORY_NAMES_BY_KEYWORD.has(stem),
    );
    const categoryStems = listStems(
      CATEGORY_NAMES_BY_KEYWORD.get(keyword ?? '') ?? '',
    );
    return known.find(({ stems }) =>
      stems.some(stem => stem === keyword || categoryStems.includes(stem)),
    )?.category;
  }

  function suggestBySpelling(key: string): Category | undefined {
    const maxEdits = key.length >= 7 ? 2 : 1;
    const similar = known.find(({ stems }) =>
      [stems.join(''), ...stems].some(
        stem => getEditDistance(stem, key, maxEdits) <= maxEdits,
      ),
    );
    const keyword = [...CATEGORY_NAMES_BY_KEYWORD.keys()].find(
      stem => stem.length >= 4 && getEditDistance(stem, key, 1) <= 1,
    );
    return similar?.category ?? suggestByKeyword(keyword ?? '');
  }

  function resolveUnknownCategory(
    { categoryName, row }: MenuEntry,
    key: string,
  ): string {
    const suggested = suggestByKeyword(categoryName) ?? suggestBySpelling(key);
    if (
      suggested &&
      proposeSuggestion(context, 'category', categoryName, suggested.name)
    ) {
      return suggested.id;
    }
    const id = context.idFactory.createId('categories', categoryName);
    categories.push({ id, name: categoryName, sortIndex: categories.length });
    table.reportProblem(
      'warning',
      `“${categoryName}” was added as a new category.`,
      row,
      'category',
    );
    return id;
  }

  return {
    categories,
    resolveNamedCategory(entry) {
      const key = listStems(entry.categoryName).join('');
      const id = idsByKey.get(key) ?? resolveUnknownCategory(entry, key);
      idsByKey.set(key, id);
      return id;
    },
    resolveMissingCategory(itemName) {
      const suggested = suggestByKeyword(itemName);
      return suggested &&
        proposeSuggestion(context, 'category', itemName, suggested.name)
        ? suggested.id
        : null;
    },
  };
}
