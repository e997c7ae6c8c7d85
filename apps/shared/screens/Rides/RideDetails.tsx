import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faInfinity } from '@fortawesome/free-solid-svg-icons/faInfinity';
import { faRulerVertical } from '@fortawesome/free-solid-svg-icons/faRulerVertical';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { AppText, Badge } from '../../components';
import {
  formatHeightLimits,
  RIDES_STRINGS,
  type IconStyle,
} from '../../constants';
import {
  formatCount,
  formatDollars,
  getHeightVerdict,
  isDecidedByRounding,
  type HeightVerdict,
  type Ride,
} from '../../domain';
import { useContentIndex, useHeightUnit, useRider } from '../../hooks';

interface RideProps {
  ride: Ride;
}

const VERDICT_STYLES: Record<HeightVerdict, IconStyle> = {
  canRide: { icon: faCheck, tint: 'green' },
  noLimit: { icon: faInfinity, tint: 'blue' },
  withAdult: { icon: faUserGroup, tint: 'orange' },
  tooShort: { icon: faArrowDown, tint: 'red' },
  tooTall: { icon: faArrowUp, tint: 'red' },
  checkHeight: { icon: faRulerVertical, tint: 'gray' },
};

function formatCredits(
  credits: number | null,
  creditPriceCents: number | undefined,
): string {
  if (!credits) {
    return credits === null ? RIDES_STRINGS.payAtStand : RIDES_STRINGS.free;
  }
  const creditCount = formatCount(credits, 'credit');
  return creditPriceCents
    ? `${creditCount} · ${formatDollars(credits * creditPriceCents)}`
    : creditCount;
}

export function HeightBadge({ ride }: RideProps): ReactElement | null {
  const verdict = getHeightVerdict(ride, useRider()?.heightIn ?? null);
  return (
    verdict && (
      <Badge
        label={RIDES_STRINGS.verdicts[verdict]}
        {...VERDICT_STYLES[verdict]}
      />
    )
  );
}

/** A ride's price and limits, in the rider's unit. */
export function RideDetails({ ride }: RideProps): ReactElement {
  const rider = useRider();
  const unit = useHeightUnit();
  const { festival } = useContentIndex().bundle;
  return (
    <>
      <AppText tabular variant="detail">
        {formatCredits(ride.credits, festival?.creditPriceCents)}
      </AppText>
      <AppText tabular variant="caption" color="textSecondary">
        {formatHeightLimits(ride, unit)}
      </AppText>
      {rider && isDecidedByRounding(ride, rider) && (
        <AppText variant="label" color="orange">
          {RIDES_STRINGS.closeCall}
        </AppText>
      )}
    </>
  );
}
