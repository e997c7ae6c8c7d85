import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FOOD_STRINGS } from '../constants';
import { useServices } from '../hooks';
import { FloatingMessage } from './FloatingMessage';
import { IconButton } from './IconButton';

export function SaveFailureBanner(): ReactElement | null {
  const { store, syncWithStorage } = useServices().favorites;
  const hasSaveFailed = useStore(store, state => state.hasSaveFailed);
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <FloatingMessage
      icon={faTriangleExclamation}
      tint="orange"
      message={FOOD_STRINGS.saveFailed}
    >
      <IconButton
        icon={faRotateRight}
        label={FOOD_STRINGS.retrySave}
        color="onFill"
        onPress={syncWithStorage}
      />
    </FloatingMessage>
  );
}
