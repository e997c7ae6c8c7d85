import type { BlurViewProps } from '@boothwalk/shared/types';
import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function NativeBlur({ colorScheme }: BlurViewProps): ReactElement {
  return (
    <BlurView
      blurType={colorScheme}
      blurAmount={12}
      style={StyleSheet.absoluteFill}
    />
  );
}
