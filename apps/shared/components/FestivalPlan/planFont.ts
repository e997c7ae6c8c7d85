import { Platform } from 'react-native';
import { textStyles } from '../textStyles';

export const PLAN_FONT = {
  // On Android, react-native-svg reloads a custom typeface for every label on every redraw.
  fontFamily:
    Platform.OS === 'android' ? undefined : textStyles.label.fontFamily,
  fontWeight: '600',
} as const;
