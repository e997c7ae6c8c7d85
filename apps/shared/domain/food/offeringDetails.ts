import type {
  Booth,
  ContentIndex,
  LatLng,
  MenuItem,
  Offering,
} from '../content';
import { getDistanceMeters } from '../geo';
import { sortByName } from '../text';

export interface OfferingDetails {
  offering: Offering;
  item: MenuItem;
  booth: Booth;
}

export interface ComparedOffering extends OfferingDetails {
  meters: number;
  /** These two are set only where the available booths differ. */
  isNearest: boolean;
  hasLowestPrice: boolean;
}

export function joinOfferings(
  index: ContentIndex,
  offerings: readonly Offering[] = [],
): OfferingDetails[] {
  return offerings.flatMap(offering => {
    const item = index.itemsById.get(offering.itemId);
    const booth = index.boothsById.get(offering.boothId);
    return item && booth ? [{ offering, item, booth }] : [];
  });
}

export function getBoothMenu(
  index: ContentIndex,
  boothId: string,
): OfferingDetails[] {
  return sortByName(
    joinOfferings(index, index.offeringsByBoothId.get(boothId)),
    ({ item }) => item,
  );
}

/** The least of `values`, or undefined if they are all equal. */
function findDistinctMinimum(values: number[]): number | undefined {
  return new Set(values).size > 1 ? Math.min(...values) : undefined;
}

/** Every offering of an item, nearest first. */
export function compareOfferings(
  index: ContentIndex,
  itemId: string,
  origin: LatLng,
): ComparedOffering[] {
  const rows = joinOfferings(index, index.offeringsByItemId.get(itemId))
    .map(row => ({ ...row, meters: getDistanceMeters(origin, row.booth) }))
    .sort(
      (left, right) =>
        left.meters - right.meters ||
        left.booth.walkOrder - right.booth.walkOrder,
    );
  const available = rows.filter(({ offering }) => !offering.soldOut);
  const nearestMeters = findDistinctMinimum(
    available.map(({ meters }) => meters),
  );
  const lowestPriceCents = findDistinctMinimum(
    available.flatMap(({ offering }) => offering.priceCents ?? []),
  );

  return rows.map(row => ({
    ...row,
    isNearest: !row.offering.soldOut && row.meters === nearestMeters,
    hasLowestPrice:
      !row.offering.soldOut && row.offering.priceCents === lowestPriceCents,
  }));
}
