import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function MapScreen(): ReactElement {
  return (
    <Screen title="Map">
      <LocationBanner />
    </Screen>
  );
}
