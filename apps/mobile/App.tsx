import { Guide } from '@boothwalk/shared';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createNativePorts } from './src/nativePorts';

const ports = createNativePorts(__CONTENT_URL__);

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <Guide ports={ports} />
    </GestureHandlerRootView>
  );
}
