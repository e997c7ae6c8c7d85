/** An ISO 8601 timestamp with an offset, or milliseconds since the Unix epoch. */
export type Instant = string | number;

/** "2027-10-04T19:00:00Z": the bundle's timestamp format. */
export function formatTimestamp(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}
