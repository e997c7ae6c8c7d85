import type {
  Booth,
  ContentIndex,
  LatLng,
  MenuItem,
  Offering,
  StreetSide,
} from '../content';
import { getDistanceMeters } from '../geo';
import {
  buildSearchIndex,
  searchItems,
  type SearchIndex,
  type SearchResult,
} from '../search';

export type FoodSort = 'name' | 'nearest' | 'price';

export interface FoodFilters {
  categoryId: string | null;
  side: StreetSide | null;
  /** Inclusive. Unpriced offerings do not pass it. */
  maxPriceCents: number | null;
}

export const NO_FILTERS: FoodFilters = {
  categoryId: null,
  side: null,
  maxPriceCents: null,
};

export interface FoodQuery {
  text: string;
  filters: FoodFilters;
  sort: FoodSort;
  origin: LatLng;
}

/** An item, summarized over the offerings that pass the filters. */
export interface FoodResult {
  item: MenuItem;
  lowestPriceCents: number | null;
  hasPriceRange: boolean;
  boothCount: number;
  soldOutBoothCount: number;
  nearestBooth: Booth;
  meters: number;
}

export interface FoodResults {
  rows: FoodResult[];
  /** How many items match the text, before the filters. */
  matchCount: number;
  fallback: SearchResult['fallback'];
}

interface IndexedOffering {
  offering: Offering;
  booth: Booth;
  boothIndex: number;
}

export interface FoodIndex {
  search: SearchIndex;
  booths: readonly Booth[];
  /** For each of `search.items`: its offerings by booth, the available ones first within a booth. */
  offerings: IndexedOffering[][];
}

export function buildFoodIndex(content: ContentIndex): FoodIndex {
  const search = buildSearchIndex(content);
  const booths = [...content.bundle.booths].sort(
    (left, right) => left.walkOrder - right.walkOrder,
  );
  const offeringsByItemId = new Map<string, IndexedOffering[]>(
    search.items.map(item => [item.id, []]),
  );
  booths.forEach((booth, boothIndex) => {
    const menu = content.offeringsByBoothId.get(booth.id) ?? [];
    for (const offering of [
      ...menu.filter(({ soldOut }) => !soldOut),
      ...menu.filter(({ soldOut }) => soldOut),
    ]) {
      offeringsByItemId
        .get(offering.itemId)
        ?.push({ offering, booth, boothIndex });
    }
  });
  return { search, booths, offerings: [...offeringsByItemId.values()] };
}

/** One pass without allocations, because it runs for every matching item on every keystroke. */
function summarizeItem(
  item: MenuItem,
  offerings: readonly IndexedOffering[],
  boothMeters: readonly number[],
): FoodResult | null {
  const isSoldOutEverywhere = offerings.every(
    ({ offering }) => offering.soldOut,
  );
  let nearestBooth: Booth | undefined;
  let previousBooth: Booth | undefined;
  let meters = Infinity;
  let lowestPriceCents: number | null = null;
  let hasPriceRange = false;
  let boothCount = 0;
  let soldOutBoothCount = 0;

  for (const { offering, booth, boothIndex } of offerings) {
    if (booth !== previousBooth) {
      previousBooth = booth;
      boothCount += 1;
      soldOutBoothCount += offering.soldOut ? 1 : 0;
    }
    if (offering.soldOut && !isSoldOutEverywhere) {
      continue;
    }
    const offeringMeters = boothMeters[boothIndex] ?? Infinity;
    if (offeringMeters < meters) {
      meters = offeringMeters;
      nearestBooth = booth;
    }
    const { priceCents } = offering;
    if (priceCents !== null && priceCents !== lowestPriceCents) {
      hasPriceRange ||= lowestPriceCents !== null;
      lowestPriceCents = Math.min(priceCents, lowestPriceCents ?? priceCents);
    }
  }
  return nearestBooth
    ? {
        item,
        lowestPriceCents,
        hasPriceRange,
        boothCount,
        soldOutBoothCount,
        nearestBooth,
        meters,
      }
    : null;
}

/** Rows start in name order and the sort is stable, so remaining ties break by name. */
function sortRows(rows: FoodResult[], sort: FoodSort): FoodResult[] {
  const unpriced = Number.MAX_SAFE_INTEGER;
  switch (sort) {
    case 'name':
      return rows;
    case 'nearest':
      return rows.sort(
        (left, right) =>
          left.meters - right.meters ||
          left.nearestBooth.walkOrder - right.nearestBooth.walkOrder,
      );
    case 'price':
      return rows.sort(
        (left, right) =>
          (left.lowestPriceCents ?? unpriced) -
          (right.lowestPriceCents ?? unpriced),
      );
  }
}

export function findFood(
  index: FoodIndex,
  { text, filters, sort, origin }: FoodQuery,
): FoodResults {
  const { items } = index.search;
  const { categoryId, side, maxPriceCents } = filters;
  const { matches, fallback } = searchItems(index.search, text);
  const boothMeters = index.booths.map(booth =>
    getDistanceMeters(origin, booth),
  );

  function passesFilters({
    offering: { priceCents },
    booth,
  }: IndexedOffering): boolean {
    return (
      (side === null || booth.side === side) &&
      (maxPriceCents === null ||
        (priceCents !== null && priceCents <= maxPriceCents))
    );
  }

  const rows: FoodResult[] = [];
  for (const itemIndex of matches
    ? Uint32Array.from(matches).sort()
    : items.keys()) {
    const item = items[itemIndex];
    if (item && (categoryId === null || item.categoryId === categoryId)) {
      const row = summarizeItem(
        item,
        index.offerings[itemIndex]?.filter(passesFilters) ?? [],
        boothMeters,
      );
      if (row) {
        rows.push(row);
      }
    }
  }
  return {
    rows: sortRows(rows, sort),
    matchCount: matches?.size ?? items.length,
    fallback,
  };
}
