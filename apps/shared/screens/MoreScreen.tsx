import type { ReactElement } from 'react';
import { LocationBanner, Screen } from '../components';

export default function MoreScreen(): ReactElement {
  return (
    <Screen title="More">
      <LocationBanner />
    </Screen>
  );
}
