import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function EventDetailScreen(): ReactElement {
  return (
    <Screen title="EventDetail">
      <LocationBanner />
    </Screen>
  );
}
