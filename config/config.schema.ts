import * as z from 'zod';

const host = z.string().min(1);
const port = z.coerce.number().int().min(0).max(65_535);
const origin = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    url => new URL(url).pathname === '/',
    'Expected an address without a path',
  )
  .transform(url => new URL(url).origin);

export const configSchema = z.strictObject({
  content: z.strictObject({ url: origin, host, port }),
  desk: z.strictObject({
    host,
    port,
    trustedProxies: z.string().min(1),
    sessionHours: z.coerce.number().positive(),
  }),
  database: z.strictObject({ path: z.string().min(1) }),
  stores: z.strictObject({
    appleTeamId: z.string(),
    androidFingerprints: z.string(),
  }),
});

export type Config = z.output<typeof configSchema>;
