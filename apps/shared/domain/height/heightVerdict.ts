import type { Ride } from '../content';
import type { RiderHeight } from '../visitor';
import { convertToInches } from './riderHeight';

export type HeightLimits = Pick<
  Ride,
  'minAloneIn' | 'minWithAdultIn' | 'maxIn'
>;

export type HeightVerdict =
  'checkHeight' | 'tooTall' | 'noLimit' | 'canRide' | 'withAdult' | 'tooShort';

export function hasHeightLimits({
  minAloneIn,
  minWithAdultIn,
  maxIn,
}: HeightLimits): boolean {
  return minAloneIn !== null || minWithAdultIn !== null || maxIn !== null;
}

/** Null when no height is entered and the ride has no limits. */
export function getHeightVerdict(
  limits: HeightLimits,
  heightIn: number | null,
): HeightVerdict | null {
  const { minAloneIn, minWithAdultIn, maxIn } = limits;
  if (heightIn === null) {
    return hasHeightLimits(limits) ? 'checkHeight' : null;
  }
  if (maxIn !== null && heightIn > maxIn) {
    return 'tooTall';
  }
  if (minAloneIn === null && minWithAdultIn === null) {
    return 'noLimit';
  }
  if (minAloneIn !== null && heightIn >= minAloneIn) {
    return 'canRide';
  }
  return minWithAdultIn !== null && heightIn >= minWithAdultIn
    ? 'withAdult'
    : 'tooShort';
}

/** True when the unrounded height would get a different verdict. */
export function isDecidedByRounding(
  limits: HeightLimits,
  rider: RiderHeight,
): boolean {
  const exactInches = convertToInches({
    value: rider.enteredValue,
    unit: rider.unit,
  });
  return (
    getHeightVerdict(limits, exactInches) !==
    getHeightVerdict(limits, rider.heightIn)
  );
}
