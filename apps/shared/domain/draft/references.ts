import { indexById } from '../collections';
import type { Draft, Position } from './draft.schema';

/** After rows are removed: drops their offerings, and clears the positions and categories that named them. */
export function removeDanglingReferences(draft: Draft): Draft {
  const booths = indexById(draft.booths);
  const areas = indexById(draft.areas);
  const items = indexById(draft.items);
  const categories = indexById(draft.categories);

  function clearPosition<Row extends { position: Position | null }>(
    row: Row,
  ): Row {
    const { position } = row;
    const isDangling =
      (position?.type === 'besideBooth' && !booths.has(position.boothId)) ||
      (position?.type === 'inArea' && !areas.has(position.areaId));
    return isDangling ? { ...row, position: null } : row;
  }

  return {
    ...draft,
    offerings: draft.offerings.filter(
      ({ boothId, itemId }) => booths.has(boothId) && items.has(itemId),
    ),
    items: draft.items.map(item =>
      categories.has(item.categoryId ?? '')
        ? item
        : { ...item, categoryId: null },
    ),
    crossStreets: draft.crossStreets.map(clearPosition),
    areas: draft.areas.map(clearPosition),
    places: draft.places.map(clearPosition),
    rides: draft.rides.map(clearPosition),
  };
}
