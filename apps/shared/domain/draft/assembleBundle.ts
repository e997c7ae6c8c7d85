import { groupBy } from '../collections';
import type {
  Booth,
  ContentBundle,
  MapFeature,
  RetiredOffering,
} from '../content';
import { getBounds } from '../geo';
import type { Draft } from './draft.schema';
import { drawPlan } from './drawPlan';
import { listPublishedOfferings } from './ids';
import type { SiteLayout } from './siteLayout';

export const OTHER_CATEGORY = {
  id: 'uncategorized',
  name: 'Other',
  sortIndex: 1000,
};
const BOUNDS_MARGIN_METERS = 20;
const MAX_RETIRED_OFFERINGS = 5000;

export interface ReleaseInfo {
  version: number;
  publishedAt: string;
  /** The bundle that this one replaces, for naming the offerings that it removes. */
  previousBundle: ContentBundle | null;
}

function assembleBooths(draft: Draft, { frame, points }: SiteLayout): Booth[] {
  return draft.booths
    .flatMap(booth => {
      const point = points.get(booth.id);
      return point ? [{ booth, point }] : [];
    })
    .sort(
      (left, right) =>
        left.point.x - right.point.x || right.point.y - left.point.y,
    )
    .map(({ booth, point }, index) => ({
      id: booth.id,
      number: booth.number,
      side: booth.side ?? (point.y >= 0 ? 'north' : 'south'),
      orgName: booth.orgName,
      ...frame.toLatLng(point),
      walkOrder: index + 1,
      cashOnly: booth.cashOnly,
    }));
}

function assembleFeatures(
  draft: Draft,
  { frame, points }: SiteLayout,
  { booths, festivalCenter }: Pick<ContentBundle, 'booths' | 'festivalCenter'>,
): MapFeature[] {
  const features = booths.map(({ id, orgName, lat, lng }): MapFeature => ({
    id,
    kind: 'booth',
    label: orgName,
    lat,
    lng,
    refId: id,
  }));
  const eventsByStageId = groupBy(draft.events, event => event.stageId);
  for (const { id, kind, name, accessible } of draft.places) {
    const point = points.get(id);
    // An event must refer to a feature, so its stage needs a position even before it is placed.
    if (point || eventsByStageId.has(id)) {
      const latLng = point ? frame.toLatLng(point) : festivalCenter;
      features.push({
        id,
        kind,
        label: name,
        ...latLng,
        refId: null,
        accessible,
      });
    }
  }
  for (const { id, name } of draft.rides) {
    const point = points.get(id);
    if (point) {
      features.push({
        id,
        kind: 'ride',
        label: name,
        ...frame.toLatLng(point),
        refId: id,
      });
    }
  }
  return features;
}

function assembleMenu(
  draft: Draft,
): Pick<ContentBundle, 'categories' | 'menuItems' | 'offerings'> {
  const soldItemIds = new Set(draft.offerings.map(offering => offering.itemId));
  const soldItems = draft.items.filter(item => soldItemIds.has(item.id));
  const hasUncategorizedItem = soldItems.some(item => item.categoryId === null);
  return {
    categories: hasUncategorizedItem
      ? [...draft.categories, OTHER_CATEGORY]
      : draft.categories,
    menuItems: soldItems.map(({ aliases, ...item }) => ({
      ...item,
      categoryId: item.categoryId ?? OTHER_CATEGORY.id,
    })),
    offerings: draft.offerings.map(({ mergedIds, ...offering }) => offering),
  };
}

function listRetiredOfferings(
  draft: Draft,
  previousBundle: ContentBundle | null,
): RetiredOffering[] {
  const currentIds = new Set(draft.offerings.map(offering => offering.id));
  const replacementIds = new Map(
    draft.offerings.flatMap(({ id, mergedIds = [] }) =>
      mergedIds.map(mergedId => [mergedId, id] as const),
    ),
  );
  return listPublishedOfferings(previousBundle)
    .filter(({ id }) => !currentIds.has(id))
    .map(retired => ({
      ...retired,
      replacedById: replacementIds.get(retired.id) ?? retired.replacedById,
    }))
    .slice(-MAX_RETIRED_OFFERINGS);
}

/** Turns a draft into a bundle without checking it. An unfinished draft gives a partial bundle. */
export function assembleBundle(
  draft: Draft,
  layout: SiteLayout,
  release: ReleaseInfo,
): ContentBundle {
  const {
    timeZone,
    name,
    publisher,
    dayStartsAtHour,
    creditPriceCents,
    isFictional,
  } = draft.festival;
  const festivalCenter = layout.frame.toLatLng({
    x: (layout.street?.length ?? 0) / 2,
    y: 0,
  });
  const booths = assembleBooths(draft, layout);
  const mapFeatures = assembleFeatures(draft, layout, {
    booths,
    festivalCenter,
  });
  const plan = drawPlan(draft, layout);
  const planPoints = plan.shapes.flatMap(shape =>
    shape.points.map(([lat, lng]) => ({ lat, lng })),
  );

  return {
    version: release.version,
    publishedAt: release.publishedAt,
    timeZone,
    festival: {
      name,
      publisher,
      dayStartsAtHour,
      creditPriceCents: creditPriceCents ?? undefined,
      isFictional,
    },
    festivalCenter,
    bounds: getBounds(
      [festivalCenter, ...mapFeatures, ...planPoints],
      BOUNDS_MARGIN_METERS,
    ),
    booths,
    mapFeatures,
    ...assembleMenu(draft),
    events: draft.events,
    halfPot: draft.halfPot,
    rides: draft.rides.map(({ position, ...ride }) => ({
      ...ride,
      featureId: layout.points.has(ride.id) ? ride.id : null,
    })),
    plan,
    retiredOfferings: listRetiredOfferings(draft, release.previousBundle),
    notices: draft.notices,
  };
}
