import type { FeatureKind } from './content.types';

export const FEATURE_KIND_LABELS: Record<FeatureKind, string> = {
  booth: 'Booth',
  ride: 'Ride',
  stage: 'Stage',
  restroom: 'Restroom',
  firstAid: 'First aid',
  tickets: 'Ticket booth',
  atm: 'ATM',
  water: 'Drinking water',
  lostAndFound: 'Lost and found',
  halfPot: 'Half-pot sales',
};
