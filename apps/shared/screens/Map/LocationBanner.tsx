import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import type { ReactElement } from 'react';
import { LOCATION_STRINGS } from '../../constants';
import { useServices, useVisitorPosition } from '../../hooks';
import { Banner } from '../../components';

/** Says why distances are from the festival's center, and offers the remedy. */
export function LocationBanner(): ReactElement | null {
  const { status } = useVisitorPosition();
  const { location, ports } = useServices();
  if (status === 'located') {
    return null;
  }

  const { openSettings } = ports.location;
  const turnOn = {
    label: LOCATION_STRINGS.turnOn,
    onPress: location.retryTracking,
  };
  const retry = {
    label: LOCATION_STRINGS.retry,
    onPress: location.retryTracking,
  };
  const settings = openSettings && {
    label: LOCATION_STRINGS.openSettings,
    onPress: openSettings,
  };
  const contentByStatus = {
    undetermined: { action: turnOn },
    denied: { action: turnOn },
    blocked: settings
      ? { action: settings }
      : { detail: LOCATION_STRINGS.blockedInBrowser, action: retry },
    locating: { message: LOCATION_STRINGS.locating },
    unavailable: { action: retry },
    approximate: {
      detail: LOCATION_STRINGS.approximate,
      action: settings ?? retry,
    },
    farAway: { message: LOCATION_STRINGS.farAway },
  };

  return (
    <Banner
      icon={faLocationArrow}
      tint="blue"
      message={LOCATION_STRINGS.off}
      {...contentByStatus[status]}
    />
  );
}
