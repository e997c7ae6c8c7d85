import type * as z from 'zod/mini';
import type {
  bundleSchema,
  manifestSchema,
  PLACE_KINDS,
} from './bundle.schema';

export type ContentBundle = z.output<typeof bundleSchema>;
export type ContentManifest = z.output<typeof manifestSchema>;

export type LatLng = ContentBundle['festivalCenter'];
export type Bounds = ContentBundle['bounds'];
export type Category = ContentBundle['categories'][number];
export type Booth = ContentBundle['booths'][number];
export type StreetSide = Booth['side'];
export type MenuItem = ContentBundle['menuItems'][number];
export type Offering = ContentBundle['offerings'][number];
export type MapFeature = ContentBundle['mapFeatures'][number];
export type FeatureKind = MapFeature['kind'];
export type PlaceKind = (typeof PLACE_KINDS)[number];
export type FestivalEvent = ContentBundle['events'][number];
export type HalfPot = NonNullable<ContentBundle['halfPot']>;
export type Ride = ContentBundle['rides'][number];
export type Notice = NonNullable<ContentBundle['notices']>[number];
export type RetiredOffering = NonNullable<
  ContentBundle['retiredOfferings']
>[number];
export type PlanDrawing = NonNullable<ContentBundle['plan']>;
export type PlanShape = PlanDrawing['shapes'][number];
export type PlanLabel = PlanDrawing['labels'][number];

export interface ContentProblem {
  code:
    | 'invalidShape'
    | 'duplicateId'
    | 'danglingReference'
    | 'outOfBounds'
    | 'endNotAfterStart'
    | 'heightsOutOfOrder';
  /** Keys from the bundle's root to the value, such as ['events', 3, 'endAt']. */
  path: PropertyKey[];
  message: string;
}
