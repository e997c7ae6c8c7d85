import {
  formatHeight,
  hasHeightLimits,
  type HeightLimits,
  type HeightUnit,
} from '../../domain';

export const RIDES_STRINGS = {
  kindLabel: 'Show',
  kinds: { ride: 'Rides', game: 'Games' },
  empty: { ride: 'No rides are listed', game: 'No games are listed' },
  emptyHint: 'They will appear here when the organizer publishes them.',
  payAtStand: 'Pay at the stand',
  free: 'Free',
  ticketBooths: 'Ticket booths',
  addHeight: 'Add rider height.',
  closeCall: 'Close: measure at the ride',
  verdicts: {
    checkHeight: 'Check height',
    tooTall: 'Too tall',
    noLimit: 'No limit',
    canRide: 'Can ride',
    withAdult: 'With adult',
    tooShort: 'Too short',
  },
  limits: {
    none: 'Any height',
    noMinimum: 'No minimum',
    anyWithAdult: 'any height with an adult',
    formatMinimum: (height: string): string => `At least ${height}`,
    formatAlone: (height: string): string => `${height} alone`,
    formatWithAdult: (height: string): string => `${height} with an adult`,
    formatMaximum: (height: string): string => `up to ${height}`,
  },
  sheet: {
    title: 'Rider height',
    unitLabel: 'Unit',
    units: { in: 'Inches', cm: 'Centimeters' },
    inputLabels: { in: 'Height in inches', cm: 'Height in centimeters' },
    hint: 'Measure in the shoes they are wearing. The height stays on this device.',
    rangeError: 'Enter a height between 20 and 96 inches.',
    rangeInCentimeters: 'That is 51 to 244 cm.',
    saveError: 'The height could not be saved on this device. Try again.',
    save: 'Save',
    clear: 'Clear',
  },
  formatBanner: (height: string): string => `Rider ${height} · edit`,
  formatCreditPrice: (amount: string): string => `1 credit = ${amount}`,
};

/** "48 in alone · 36 in with an adult" or "No minimum · up to 52 in" */
export function formatHeightLimits(
  ride: HeightLimits,
  unit: HeightUnit,
): string {
  const { limits } = RIDES_STRINGS;
  const { minAloneIn, minWithAdultIn, maxIn } = ride;
  if (!hasHeightLimits(ride)) {
    return limits.none;
  }
  const formatAloneLimit =
    minWithAdultIn === null ? limits.formatMinimum : limits.formatAlone;
  const parts = [
    (minAloneIn === 0 || (minAloneIn ?? minWithAdultIn) === null) &&
      limits.noMinimum,
    minAloneIn && formatAloneLimit(formatHeight(minAloneIn, unit)),
    minWithAdultIn === 0 && limits.anyWithAdult,
    minWithAdultIn &&
      limits.formatWithAdult(formatHeight(minWithAdultIn, unit)),
    maxIn !== null && limits.formatMaximum(formatHeight(maxIn, unit)),
  ];
  return parts.filter(Boolean).join(' · ');
}
