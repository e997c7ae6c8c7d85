import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function ScheduleScreen(): ReactElement {
  return (
    <Screen title="Schedule">
      <LocationBanner />
    </Screen>
  );
}
