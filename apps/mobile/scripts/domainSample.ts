import shippedBundle from '@boothwalk/festival/bundle.json';
import {
  buildContentIndex,
  buildFoodIndex,
  findFood,
  formatTime,
  NO_FILTERS,
  parseBundle,
} from '@boothwalk/shared/domain';

/** Validates the shipped copy, searches it and formats a time. Returns a one-line summary. */
export function runDomainSample(): string {
  const bundle = parseBundle(shippedBundle);
  const { rows } = findFood(buildFoodIndex(buildContentIndex(bundle)), {
    text: 'corn',
    filters: NO_FILTERS,
    sort: 'nearest',
    origin: bundle.festivalCenter,
  });
  const time = formatTime('2027-10-04T14:00:00Z', 'America/Chicago');
  return `"corn" finds ${rows.length} items; 14:00Z is ${time} in Chicago`;
}
