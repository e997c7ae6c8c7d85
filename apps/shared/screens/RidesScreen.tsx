import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function RidesScreen(): ReactElement {
  return (
    <Screen title="Rides">
      <LocationBanner />
    </Screen>
  );
}
