import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function FoodScreen(): ReactElement {
  return (
    <Screen title="Food">
      <LocationBanner />
    </Screen>
  );
}
