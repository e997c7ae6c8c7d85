import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TINTS, type TextVariant, type Theme } from '../constants';
import { createRecord } from '../domain';
import { createThemedStyles } from '../hooks';
import { MAX_FONT_SCALES, textStyles } from './textStyles';

const TEXT_COLORS = ['text', 'textSecondary', 'onFill', ...TINTS] as const;

export type TextColor = (typeof TEXT_COLORS)[number];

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
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        textStyles[variant],
        tabular && styles.tabular,
        colorStyles[color],
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles(theme =>
  createRecord(TEXT_COLORS, color => ({ color: getTextColor(theme, color) })),
);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
