import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function FavoritesScreen(): ReactElement {
  return (
    <Screen title="Favorites">
      <LocationBanner />
    </Screen>
  );
}
