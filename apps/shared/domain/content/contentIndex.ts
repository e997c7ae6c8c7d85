import { groupBy, indexById } from '../collections';
import type {
  Booth,
  Category,
  ContentBundle,
  FeatureKind,
  FestivalEvent,
  MapFeature,
  MenuItem,
  Offering,
  RetiredOffering,
  Ride,
} from './content.types';

/** A bundle with its lookup tables. Built once for each bundle and never mutated. */
export interface ContentIndex {
  bundle: ContentBundle;
  categoriesById: ReadonlyMap<string, Category>;
  boothsById: ReadonlyMap<string, Booth>;
  itemsById: ReadonlyMap<string, MenuItem>;
  offeringsById: ReadonlyMap<string, Offering>;
  offeringsByItemId: ReadonlyMap<string, readonly Offering[]>;
  offeringsByBoothId: ReadonlyMap<string, readonly Offering[]>;
  retiredOfferingsById: ReadonlyMap<string, RetiredOffering>;
  featuresById: ReadonlyMap<string, MapFeature>;
  featuresByKind: ReadonlyMap<FeatureKind, readonly MapFeature[]>;
  eventsById: ReadonlyMap<string, FestivalEvent>;
  ridesById: ReadonlyMap<string, Ride>;
}

export function buildContentIndex(bundle: ContentBundle): ContentIndex {
  return {
    bundle,
    categoriesById: indexById(bundle.categories),
    boothsById: indexById(bundle.booths),
    itemsById: indexById(bundle.menuItems),
    offeringsById: indexById(bundle.offerings),
    offeringsByItemId: groupBy(bundle.offerings, offering => offering.itemId),
    offeringsByBoothId: groupBy(bundle.offerings, offering => offering.boothId),
    retiredOfferingsById: indexById(bundle.retiredOfferings ?? []),
    featuresById: indexById(bundle.mapFeatures),
    featuresByKind: groupBy(bundle.mapFeatures, feature => feature.kind),
    eventsById: indexById(bundle.events),
    ridesById: indexById(bundle.rides),
  };
}
