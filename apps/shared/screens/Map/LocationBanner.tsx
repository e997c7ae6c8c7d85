import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useState, type ReactElement } from 'react';
import { LOCATION_STRINGS } from '../../constants';
import { useServices, useVisitorPosition } from '../../hooks';
import { Banner } from '../../components';

/** Says why distances are from the festival's center, and offers the remedy. */
export function LocationBanner(): ReactElement | null {
  const { status } = useVisitorPosition();
  const { location, ports } = useServices();
  const [isShowingHelp, setIsShowingHelp] = useState(false);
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
  // A page cannot open a browser's settings, so there the button tells the visitor what to change.
  const settings = isShowingHelp
    ? { detail: LOCATION_STRINGS.blockedInBrowser, action: retry }
    : {
        action: {
          label: LOCATION_STRINGS.openSettings,
          onPress: openSettings ?? (() => setIsShowingHelp(true)),
        },
      };
  const contentByStatus = {
    undetermined: { action: turnOn },
    denied: { action: turnOn },
    blocked: settings,
    locating: { message: LOCATION_STRINGS.locating },
    unavailable: { action: retry },
    approximate: {
      detail: LOCATION_STRINGS.approximate,
      ...settings,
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
