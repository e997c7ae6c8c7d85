import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function BoothScreen(): ReactElement {
  return (
    <Screen title="Booth">
      <LocationBanner />
    </Screen>
  );
}
