import {
  appendToGroup,
  getEditDistance,
  getNameKey,
  groupBy,
  splitWords,
  stemWord,
} from '@boothwalk/shared/domain';
import {
  addAliases,
  findItemByName,
  mergeItems,
  type Draft,
  type IdFactory,
} from '@boothwalk/shared/domain/draft';
import { proposeSuggestion, type ImportContext } from '../../importContext';
import type { TableOf } from '../../sheetTable';
import type { MenuEntry } from './menuEntries';

const MIN_KEY_LENGTH = 7;

/** Makes `earlierName` an alias of the item called `name`, merging or renaming the draft's items as needed. */
function unifyNames(
  draft: Draft,
  earlierName: string,
  name: string,
  { createId }: IdFactory,
): Draft {
  const source = findItemByName(draft, earlierName);
  const target = findItemByName(draft, name);
  if (source && target) {
    return source === target ? draft : mergeItems(draft, source, target);
  }
  const item = target ??
    source ?? {
      id: createId('items', name),
      name,
      categoryId: null,
      tags: [],
      aliases: [],
    };
  const unifiedItem = addAliases({ ...item, name: target?.name ?? name }, [
    earlierName,
    item.name,
  ]);
  return {
    ...draft,
    items: [...draft.items.filter(other => other !== item), unifiedItem],
  };
}

interface NameForm {
  name: string;
  key: string;
  /** Equal for names that differ only in plurals or word order. */
  stems: string;
}

function createNameForm(name: string): NameForm {
  return {
    name,
    key: getNameKey(name),
    stems: splitWords(name).map(stemWord).sort().join(' '),
  };
}

/** Two keys that are one edit apart share their first or their last three letters. Their digits must be equal. */
function listBuckets({ key, stems }: NameForm): string[] {
  const digits = key.replace(/\D/g, '');
  return key.length < MIN_KEY_LENGTH
    ? [stems]
    : [stems, `${digits}^${key.slice(0, 3)}`, `${digits}$${key.slice(-3)}`];
}

/** Pairs each name with an earlier one that it probably misspells. */
function findNearSpellings(
  names: readonly string[],
): [variant: string, name: string][] {
  const formsByBucket = new Map<string, NameForm[]>();
  const pairs: [string, string][] = [];
  for (const form of names.map(createNameForm)) {
    const buckets = listBuckets(form);
    const original = buckets
      .map(bucket =>
        formsByBucket
          .get(bucket)
          ?.find(
            other =>
              other.stems === form.stems ||
              getEditDistance(other.key, form.key, 1) <= 1,
          ),
      )
      .find(Boolean);
    if (original) {
      pairs.push([form.name, original.name]);
    } else {
      buckets.forEach(bucket => appendToGroup(formsByBucket, bucket, form));
    }
  }
  return pairs;
}

/** Applies the sheet's "Earlier names" and the accepted merges to the draft's items, and suggests further merges. */
export function applyNameVariants(
  table: TableOf<'menu'>,
  entries: readonly MenuEntry[],
  draft: Draft,
  context: ImportContext,
): Draft {
  let result = draft;
  const entryGroups = [
    ...groupBy(entries, entry => entry.nameKey).values(),
  ].sort((left, right) => right.length - left.length);
  for (const { row, name } of entries) {
    for (const earlierName of table
      .getText(row, 'earlierNames')
      .split(/ ?[;\n] ?/)
      .filter(Boolean)) {
      result = unifyNames(result, earlierName, name, context.idFactory);
    }
  }

  const firstEntries = entryGroups.flatMap(group => group.slice(0, 1));
  const sheetKeys = new Set(firstEntries.map(entry => entry.nameKey));
  const aliasKeys = new Set(
    result.items.flatMap(item => item.aliases.map(getNameKey)),
  );
  const soldItemIds = new Set(
    result.offerings.map(offering => offering.itemId),
  );
  const droppedNames = result.items
    .filter(
      item =>
        soldItemIds.has(item.id) &&
        ![item.name, ...item.aliases].some(name =>
          sheetKeys.has(getNameKey(name)),
        ),
    )
    .map(item => item.name);
  const sheetNames = new Set(
    firstEntries
      .filter(entry => !aliasKeys.has(entry.nameKey))
      .map(entry => entry.name),
  );

  for (const [variant, name] of findNearSpellings([
    ...sheetNames,
    ...droppedNames,
  ])) {
    if (
      sheetNames.has(name) &&
      proposeSuggestion(context, 'merge', variant, name)
    ) {
      result = unifyNames(result, variant, name, context.idFactory);
    }
  }
  return result;
}
