import type { ReactElement } from 'react';
import { FOOD_STRINGS } from '../constants';
import { useVisitorPosition } from '../hooks';
import { AppText } from './AppText';

/** Says so when distances are from the festival's center. */
export function OriginNote(): ReactElement | null {
  const { fix } = useVisitorPosition();
  return fix ? null : (
    <AppText variant="caption" color="textSecondary">
      {FOOD_STRINGS.fromCenter}
    </AppText>
  );
}
