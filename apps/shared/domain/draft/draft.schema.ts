import * as z from 'zod/mini';
import {
  boothSchema,
  categorySchema,
  eventSchema,
  halfPotSchema,
  latLngSchema,
  menuItemSchema,
  noticeSchema,
  offeringSchema,
  PLACE_KINDS,
  rideSchema,
  STREET_SIDES,
  timeZoneSchema,
} from '../content';

export const AREA_KINDS = [
  'lawn',
  'midway',
  'plaza',
  'parking',
  'water',
] as const;

const { id, name } = categorySchema.shape;
const streetEnd = z.enum(['west', 'east']);
const feet = z.number().check(z.positive());

/** Where a row stands, in an organizer's terms. `buildBundle` resolves it to coordinates. */
export const positionSchema = z.discriminatedUnion('type', [
  z.extend(latLngSchema, { type: z.literal('coordinates') }),
  z.object({ type: z.literal('besideBooth'), boothId: id }),
  z.object({ type: z.literal('inArea'), areaId: id }),
  z.object({ type: z.literal('streetEnd'), end: streetEnd }),
]);

const position = z.nullable(positionSchema);

export const draftFestivalSchema = z.object({
  name: z.string(),
  publisher: z.string(),
  timeZone: timeZoneSchema,
  dayStartsAtHour: z.int().check(z.gte(0), z.lte(23)),
  defaultEventMinutes: z.int().check(z.positive()),
  creditPriceCents: z.nullable(z.int().check(z.nonnegative())),
  isFictional: z.boolean(),
});

export const draftStreetSchema = z.object({
  name: z.string(),
  westEnd: z.nullable(latLngSchema),
  eastEnd: z.nullable(latLngSchema),
  /** The end at which each side's booth order starts. */
  firstBoothEnd: streetEnd,
});

/** One schema for each table of the draft, keyed by table name. */
export const draftRowSchemas = {
  /** A `besideBooth` position puts the cross street after that booth in booth order. */
  crossStreets: z.object({ id, name, position }),
  /** `lengthFeet` runs along the street and `depthFeet` across it. */
  areas: z.object({
    id,
    name,
    kind: z.enum(AREA_KINDS),
    position,
    lengthFeet: feet,
    depthFeet: feet,
  }),
  categories: categorySchema,
  booths: z.extend(
    z.pick(boothSchema, {
      id: true,
      number: true,
      orgName: true,
      cashOnly: true,
    }),
    {
      /** Null derives the side from the coordinates. */
      side: z.nullable(z.enum(STREET_SIDES)),
      /** Order along its side. Null uses the booth's number. */
      order: z.nullable(z.number()),
      /** Null places the booth from the street's ends, its side and its order. */
      coordinates: z.nullable(latLngSchema),
    },
  ),
  items: z.extend(menuItemSchema, {
    /** Null until the organizer chooses a category. */
    categoryId: z.nullable(id),
    /** Earlier and merged names. An import maps them to this item. */
    aliases: z.array(name),
  }),
  offerings: z.extend(offeringSchema, {
    /** Ids of the offerings that a merge folded into this one. */
    mergedIds: z.optional(z.array(id)),
  }),
  places: z.object({
    id,
    name,
    kind: z.enum(PLACE_KINDS),
    position,
    accessible: z.optional(z.boolean()),
  }),
  /** `stageId` is the id of a row of `places`. */
  events: eventSchema,
  /** A ride with a null position has no marker. */
  rides: z.extend(z.omit(rideSchema, { featureId: true }), { position }),
  notices: noticeSchema,
};

/** The festival as its organizer edits it: the bundle's content before placement. */
export const draftSchema = z.object({
  festival: draftFestivalSchema,
  street: draftStreetSchema,
  halfPot: z.nullable(halfPotSchema),
  crossStreets: z.array(draftRowSchemas.crossStreets),
  areas: z.array(draftRowSchemas.areas),
  categories: z.array(draftRowSchemas.categories),
  booths: z.array(draftRowSchemas.booths),
  items: z.array(draftRowSchemas.items),
  offerings: z.array(draftRowSchemas.offerings),
  places: z.array(draftRowSchemas.places),
  events: z.array(draftRowSchemas.events),
  rides: z.array(draftRowSchemas.rides),
  notices: z.array(draftRowSchemas.notices),
});

export type Draft = z.output<typeof draftSchema>;
export type DraftTableName = keyof typeof draftRowSchemas;
export type DraftRow<Table extends DraftTableName> = Draft[Table][number];
export type Position = z.output<typeof positionSchema>;

/** A problem in a draft, in the organizer's words. An error blocks publishing. */
export interface DraftProblem {
  severity: 'error' | 'warning';
  section: keyof Draft;
  message: string;
}

export const DRAFT_TABLE_NAMES = Object.keys(
  draftRowSchemas,
) as DraftTableName[];
