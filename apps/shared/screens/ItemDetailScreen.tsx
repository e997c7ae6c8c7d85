import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function ItemDetailScreen(): ReactElement {
  return (
    <Screen title="ItemDetail">
      <LocationBanner />
    </Screen>
  );
}
