import { isDietaryPhrase } from '../search';
import { getNameKey } from '../text';

export interface CombinedTags {
  tags: string[];
  /** Dietary tags that only some of the lists hold. */
  disputedTags: string[];
}

/** The union of `tagLists`, except that a dietary claim must be in every list to hold for the item. */
export function combineTags(
  tagLists: readonly (readonly string[])[],
): CombinedTags {
  const usesByKey = new Map<
    string,
    { tag: string; listIndexes: Set<number> }
  >();
  tagLists.forEach((tags, listIndex) => {
    for (const tag of tags) {
      const key = getNameKey(tag);
      const uses = usesByKey.get(key) ?? { tag, listIndexes: new Set() };
      uses.listIndexes.add(listIndex);
      usesByKey.set(key, uses);
    }
  });

  const combined: CombinedTags = { tags: [], disputedTags: [] };
  for (const { tag, listIndexes } of usesByKey.values()) {
    const isDisputed =
      listIndexes.size < tagLists.length && isDietaryPhrase(tag);
    (isDisputed ? combined.disputedTags : combined.tags).push(tag);
  }
  return combined;
}
