import * as z from 'zod/mini';

export const favoriteSchema = z.object({
  id: z.string(),
  offeringId: z.string(),
  createdAt: z.string(),
});

export const riderProfileSchema = z.object({
  heightIn: z.number(),
  unit: z.enum(['in', 'cm']),
  /** The height in `unit` before rounding, so that 101 cm is not shown as 102. */
  enteredValue: z.number(),
  updatedAt: z.string(),
});

export type Favorite = z.output<typeof favoriteSchema>;
export type RiderProfile = z.output<typeof riderProfileSchema>;
export type RiderHeight = Omit<RiderProfile, 'updatedAt'>;
export type HeightUnit = RiderProfile['unit'];
