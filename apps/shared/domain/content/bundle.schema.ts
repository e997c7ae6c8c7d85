import * as z from 'zod/mini';
import { isKnownTimeZone } from '../time/timeZone';

export const MAX_BUNDLE_BYTES = 10 * 1024 * 1024;

export const STREET_SIDES = ['north', 'south'] as const;

/** Kinds of map feature that an organizer lists by hand. */
export const PLACE_KINDS = [
  'stage',
  'restroom',
  'firstAid',
  'tickets',
  'atm',
  'water',
  'lostAndFound',
  'halfPot',
] as const;

export const FEATURE_KINDS = ['booth', 'ride', ...PLACE_KINDS] as const;

const PLAN_SHAPE_KINDS = [
  'block',
  'lawn',
  'midway',
  'plaza',
  'parking',
  'water',
  'sidewalk',
  'roadway',
  'crosswalk',
] as const;

const PLAN_LABEL_KINDS = ['crossStreet', 'area'] as const;

const id = z.string().check(z.minLength(1));
const name = z.string().check(z.minLength(1));
const timestamp = z.iso.datetime({ offset: true });
const count = z.int().check(z.nonnegative());
const flag = z.optional(z.boolean());
const heightLimit = z.nullable(z.number().check(z.nonnegative()));
const lat = z.number().check(z.gte(-90), z.lte(90));
const lng = z.number().check(z.gte(-180), z.lte(180));
const version = z.int().check(z.positive());

export const timeZoneSchema = z
  .string()
  .check(z.refine(isKnownTimeZone, 'Unknown IANA time zone'));

export const latLngSchema = z.object({ lat, lng });

/** An array whose rows of an unknown `kind` are dropped, so that the format can grow. */
function createKnownKindArray<Row extends z.ZodMiniType>(
  kinds: readonly string[],
  rowSchema: Row,
): z.ZodMiniType<z.output<Row>[]> {
  const knownRows = z.pipe(
    z.array(z.looseObject({ kind: z.string() })),
    z.transform((rows): unknown =>
      rows.filter(row => kinds.includes(row.kind)),
    ),
  );
  return z.pipe(knownRows, z.array(rowSchema));
}

export const categorySchema = z.object({ id, name, sortIndex: z.int() });

export const boothSchema = z.object({
  id,
  number: name,
  side: z.enum(STREET_SIDES),
  orgName: name,
  lat,
  lng,
  walkOrder: z.int(),
  cashOnly: flag,
});

export const menuItemSchema = z.object({
  id,
  name,
  categoryId: id,
  tags: z.array(z.string()),
});

export const offeringSchema = z.object({
  id,
  itemId: id,
  boothId: id,
  priceCents: z.nullable(count),
  note: z.nullable(z.string()),
  soldOut: flag,
});

const retiredOfferingSchema = z.object({
  id,
  itemName: name,
  boothNumber: z.optional(z.string()),
  orgName: z.optional(z.string()),
  /** The offering that absorbed this one in a merge; a favorite follows it. */
  replacedById: z.optional(id),
});

const mapFeatureSchema = z.object({
  id,
  kind: z.enum(FEATURE_KINDS),
  label: name,
  lat,
  lng,
  refId: z.nullable(id),
  accessible: flag,
});

export const eventSchema = z.object({
  id,
  title: name,
  stageId: id,
  startAt: timestamp,
  endAt: timestamp,
  description: z.string(),
  cancelled: flag,
  originalStartAt: z.optional(timestamp),
});

export const halfPotSchema = z.object({
  totalCents: count,
  salesOpenAt: timestamp,
  drawingAt: timestamp,
  rulesText: z.string(),
  updatedAt: timestamp,
  salesWindows: z.optional(
    z.array(z.object({ startAt: timestamp, endAt: timestamp })),
  ),
  winnerSharePercent: z.optional(z.number().check(z.positive(), z.lte(100))),
  winningNumber: z.optional(name),
  claimDeadlineAt: z.optional(timestamp),
});

export const rideSchema = z.object({
  id,
  name,
  kind: z.enum(['ride', 'game']),
  credits: z.nullable(count),
  minAloneIn: heightLimit,
  minWithAdultIn: heightLimit,
  maxIn: heightLimit,
  featureId: z.nullable(id),
});

export const noticeSchema = z.object({ id, text: name, expiresAt: timestamp });

const festivalSchema = z.partial(
  z.object({
    name: z.string(),
    publisher: z.string(),
    dayStartsAtHour: z.int().check(z.gte(0), z.lte(23)),
    creditPriceCents: count,
    isFictional: z.boolean(),
  }),
);

const planSchema = z.object({
  street: z.optional(
    z.object({
      name: z.string(),
      westEnd: latLngSchema,
      eastEnd: latLngSchema,
    }),
  ),
  /** Polygons of [lat, lng] points, in painting order. */
  shapes: createKnownKindArray(
    PLAN_SHAPE_KINDS,
    z.object({
      kind: z.enum(PLAN_SHAPE_KINDS),
      points: z.array(z.tuple([lat, lng])).check(z.minLength(3)),
    }),
  ),
  labels: createKnownKindArray(
    PLAN_LABEL_KINDS,
    z.object({ kind: z.enum(PLAN_LABEL_KINDS), text: name, lat, lng }),
  ),
});

export const bundleSchema = z.object({
  version,
  publishedAt: timestamp,
  /** Optional on the wire: `validateBundle` fills it in from the manifest. */
  timeZone: timeZoneSchema,
  festival: z.optional(festivalSchema),
  festivalCenter: latLngSchema,
  bounds: z.object({ north: lat, south: lat, east: lng, west: lng }),
  categories: z.array(categorySchema),
  booths: z.array(boothSchema),
  menuItems: z.array(menuItemSchema),
  offerings: z.array(offeringSchema),
  mapFeatures: createKnownKindArray(FEATURE_KINDS, mapFeatureSchema),
  events: z.array(eventSchema),
  /** Null for a festival that holds no raffle. */
  halfPot: z.nullable(halfPotSchema),
  rides: z.array(rideSchema),
  plan: z.optional(planSchema),
  retiredOfferings: z.optional(z.array(retiredOfferingSchema)),
  notices: z.optional(z.array(noticeSchema)),
});

export const manifestSchema = z.object({
  version,
  bundleUrl: name,
  timeZone: timeZoneSchema,
});
