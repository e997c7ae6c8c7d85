import { groupBy, indexById } from '../collections';
import type { ContentBundle, RetiredOffering } from '../content';
import { getNameKey, hashText } from '../text';
import {
  DRAFT_TABLE_NAMES,
  type Draft,
  type DraftTableName,
} from './draft.schema';

const ID_LENGTH = 5;

/**
 * Ids are hashes of a row's name, not a counter. So the same sheets give the same ids,
 * and a server that lost its database cannot hand a starred id to other food.
 */
export interface IdFactory {
  createId(table: DraftTableName, name: string): string;
  /** Reuses the id that this organization's item had in an earlier release, if it is free. */
  createOfferingId(orgName: string, itemName: string): string;
}

/** Every offering that a visitor may have starred: the retired ones, then the current ones. */
export function listPublishedOfferings(
  bundle: ContentBundle | null,
): RetiredOffering[] {
  if (bundle === null) {
    return [];
  }
  const booths = indexById(bundle.booths);
  const items = indexById(bundle.menuItems);
  const current = bundle.offerings.map(({ id, itemId, boothId }) => ({
    id,
    itemName: items.get(itemId)?.name ?? '',
    boothNumber: booths.get(boothId)?.number,
    orgName: booths.get(boothId)?.orgName,
  }));
  return [...(bundle.retiredOfferings ?? []), ...current];
}

function getOfferingKey(orgName: string, itemName: string): string {
  return `${getNameKey(orgName)} ${getNameKey(itemName)}`;
}

export function createIdFactory(
  draft: Draft,
  previousBundle: ContentBundle | null,
): IdFactory {
  const usedIds = new Set([
    ...DRAFT_TABLE_NAMES.flatMap(table => draft[table].map(row => row.id)),
    ...draft.offerings.flatMap(offering => offering.mergedIds ?? []),
  ]);
  const published = listPublishedOfferings(previousBundle);
  const publishedById = indexById(published);
  const publishedByKey = groupBy(published, row =>
    getOfferingKey(row.orgName ?? '', row.itemName),
  );

  function claimUnusedId(seed: string): string {
    let id = hashText(seed, ID_LENGTH);
    for (
      let attempt = 0;
      usedIds.has(id) || publishedById.has(id);
      attempt += 1
    ) {
      id = hashText(`${usedIds.size + attempt} ${seed}`, ID_LENGTH);
    }
    usedIds.add(id);
    return id;
  }

  return {
    createId: (table, name) => claimUnusedId(`${table} ${getNameKey(name)}`),
    createOfferingId(orgName, itemName) {
      const key = getOfferingKey(orgName, itemName);
      const earlier = publishedByKey
        .get(key)
        ?.find(({ id }) => !usedIds.has(id));
      if (!earlier) {
        return claimUnusedId(key);
      }
      usedIds.add(earlier.id);
      return earlier.id;
    },
  };
}
