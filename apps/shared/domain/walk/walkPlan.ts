import { groupBy } from '../collections';
import type {
  Booth,
  ContentIndex,
  Offering,
  RetiredOffering,
} from '../content';
import { joinOfferings, type OfferingDetails } from '../food';
import { getDistanceMeters } from '../geo';
import { sortByName } from '../text';

export interface WalkStop {
  booth: Booth;
  /** By item name. */
  entries: OfferingDetails[];
  /** Null for the last stop. */
  metersToNext: number | null;
}

export interface UnlistedEntry {
  offeringId: string;
  retired: RetiredOffering | undefined;
}

export interface WalkPlan {
  /** From west to east. */
  stops: WalkStop[];
  unlisted: UnlistedEntry[];
  totalMeters: number;
  /** Omits unpriced and sold-out entries. */
  totalCents: number;
  unpricedCount: number;
  soldOutCount: number;
}

/** The current offering that `offeringId` stands for, following any merges. */
export function resolveOffering(
  index: ContentIndex,
  offeringId: string,
): Offering | undefined {
  const visitedIds: string[] = [];
  let id: string | undefined = offeringId;
  while (
    id !== undefined &&
    !index.offeringsById.has(id) &&
    !visitedIds.includes(id)
  ) {
    visitedIds.push(id);
    id = index.retiredOfferingsById.get(id)?.replacedById;
  }
  return index.offeringsById.get(id ?? '');
}

export function buildWalkPlan(
  index: ContentIndex,
  offeringIds: readonly string[],
): WalkPlan {
  const offerings = new Set<Offering>();
  const unlisted: UnlistedEntry[] = [];
  for (const offeringId of offeringIds) {
    const offering = resolveOffering(index, offeringId);
    if (offering) {
      offerings.add(offering);
    } else {
      unlisted.push({
        offeringId,
        retired: index.retiredOfferingsById.get(offeringId),
      });
    }
  }

  const entries = sortByName(
    joinOfferings(index, [...offerings]),
    ({ item }) => item,
  );
  const groups = [...groupBy(entries, entry => entry.booth)].sort(
    ([left], [right]) => left.walkOrder - right.walkOrder,
  );
  const stops = groups.map(([booth, boothEntries], stopIndex) => {
    const nextBooth = groups[stopIndex + 1]?.[0];
    return {
      booth,
      entries: boothEntries,
      metersToNext: nextBooth ? getDistanceMeters(booth, nextBooth) : null,
    };
  });

  const available = [...offerings].filter(offering => !offering.soldOut);
  return {
    stops,
    unlisted,
    totalMeters: stops.reduce((sum, stop) => sum + (stop.metersToNext ?? 0), 0),
    totalCents: available.reduce(
      (sum, offering) => sum + (offering.priceCents ?? 0),
      0,
    ),
    unpricedCount: available.filter(offering => offering.priceCents === null)
      .length,
    soldOutCount: offerings.size - available.length,
  };
}

export function listPlanOfferingIds(plan: WalkPlan): string[] {
  return plan.stops.flatMap(stop =>
    stop.entries.map(({ offering }) => offering.id),
  );
}
