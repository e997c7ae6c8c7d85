import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { TextVariant, Theme, Tint } from '../constants';
import { useAppTheme } from '../hooks';
import { MAX_FONT_SCALES, textStyles } from './textStyles';

export type TextColor = 'text' | 'textSecondary' | 'onFill' | Tint;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Equal-width digits, for prices, times and distances. */
  tabular?: boolean;
}

export function getTextColor(theme: Theme, color: TextColor): string {
  return color === 'text' || color === 'textSecondary' || color === 'onFill'
    ? theme[color]
    : theme.tints[color].text;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        textStyles[variant],
        tabular && styles.tabular,
        { color: getTextColor(theme, color) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
