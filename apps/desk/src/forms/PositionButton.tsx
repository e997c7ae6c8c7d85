import { formatDistance } from '@boothwalk/shared/domain';
import { formatCoordinates } from '@boothwalk/shared/domain/draft';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons';
import { useState, type ReactElement } from 'react';
import { Button } from '../components';

const POSITION_TIMEOUT_MS = 20_000;
const MAX_ACCURACY_METERS = 50;

interface PositionButtonProps {
  fieldLabel: string;
  onLocate: (coordinatesText: string) => void;
}

export function PositionButton({
  fieldLabel,
  onLocate,
}: PositionButtonProps): ReactElement {
  const [status, setStatus] = useState('');

  function handlePosition({ coords }: GeolocationPosition): void {
    if (coords.accuracy > MAX_ACCURACY_METERS) {
      setStatus(
        `Your position is only known within ${formatDistance(coords.accuracy)}. Step into the open and try again.`,
      );
      return;
    }
    onLocate(
      formatCoordinates({
        lat: Number(coords.latitude.toFixed(6)),
        lng: Number(coords.longitude.toFixed(6)),
      }),
    );
    setStatus(`Found you, within ${formatDistance(coords.accuracy)}.`);
  }

  function requestPosition(): void {
    setStatus('Finding you…');
    navigator.geolocation.getCurrentPosition(
      handlePosition,
      () =>
        setStatus(
          'Your position is not available. Allow location for this site, or paste the coordinates.',
        ),
      { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS },
    );
  }

  return (
    <div className="wrap">
      <Button
        icon={faLocationCrosshairs}
        aria-label={`I am standing here: ${fieldLabel}`}
        onClick={requestPosition}
      >
        I am standing here
      </Button>
      <small aria-live="polite">{status}</small>
    </div>
  );
}
