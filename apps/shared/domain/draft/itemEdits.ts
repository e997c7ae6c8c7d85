import { getNameKey } from '../text';
import type { Draft, DraftRow } from './draft.schema';
import { combineTags } from './tags';

type DraftItem = DraftRow<'items'>;
type DraftOffering = DraftRow<'offerings'>;

/** Adds `names` to the item's aliases, without repeats or its own name. */
export function addAliases(
  item: DraftItem,
  names: readonly string[],
): DraftItem {
  const aliasesByKey = new Map(
    [...item.aliases, ...names].map(name => [getNameKey(name), name]),
  );
  aliasesByKey.delete(getNameKey(item.name));
  return { ...item, aliases: [...aliasesByKey.values()] };
}

function isSameOffer(left: DraftOffering, right: DraftOffering): boolean {
  return (
    left.boothId === right.boothId &&
    left.priceCents === right.priceCents &&
    left.note === right.note
  );
}

/** Moves the source's offerings to the target, under their own ids, so that visitors keep their stars. */
export function mergeItems(
  draft: Draft,
  source: DraftItem,
  target: DraftItem,
): Draft {
  const sourceOfferings = draft.offerings.filter(
    offering => offering.itemId === source.id,
  );
  const targetOfferings = draft.offerings.filter(
    offering => offering.itemId === target.id,
  );

  const offerings = draft.offerings.flatMap(offering => {
    if (offering.itemId === source.id) {
      const isDuplicate = targetOfferings.some(other =>
        isSameOffer(offering, other),
      );
      return isDuplicate ? [] : [{ ...offering, itemId: target.id }];
    }
    const duplicates =
      offering.itemId === target.id
        ? sourceOfferings.filter(other => isSameOffer(offering, other))
        : [];
    if (duplicates.length === 0) {
      return [offering];
    }
    const mergedIds = [
      ...(offering.mergedIds ?? []),
      ...duplicates.flatMap(duplicate => [
        duplicate.id,
        ...(duplicate.mergedIds ?? []),
      ]),
    ];
    const soldOut =
      [offering, ...duplicates].some(other => other.soldOut) || undefined;
    return [{ ...offering, mergedIds, soldOut }];
  });

  const mergedItem = {
    ...addAliases(target, [source.name, ...source.aliases]),
    categoryId: target.categoryId ?? source.categoryId,
    tags: combineTags([target.tags, source.tags]).tags,
  };
  const items = draft.items
    .filter(item => item.id !== source.id)
    .map(item => (item.id === target.id ? mergedItem : item));
  return { ...draft, items, offerings };
}
