import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { FONT_NAMES, TEXT_VARIANTS, type TextVariant } from '../constants';

/** How far each variant follows the system's text size. Others follow it without limit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  pageTitle: 1.25,
  longPageTitle: 1.25,
  markerLabel: 1.2,
  tabLabel: 1.1,
};

/** A browser's text size setting scales only `rem` lengths, which react-native-web passes through. */
function getScalableLength(pixels: number, maxScale?: number): number {
  const remLength = `${pixels / 16}rem`;
  const length = maxScale
    ? `min(${remLength}, ${pixels * maxScale}px)`
    : remLength;
  return length as unknown as number;
}

function createTextStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight, fontWeight } = TEXT_VARIANTS[variant];
  if (Platform.OS !== 'web') {
    return { fontFamily: FONT_NAMES[fontWeight], fontSize, lineHeight };
  }
  return {
    fontFamily: 'Inter, system-ui, sans-serif',
    fontWeight,
    fontSize: getScalableLength(fontSize, MAX_FONT_SCALES[variant]),
    lineHeight: getScalableLength(lineHeight, MAX_FONT_SCALES[variant]),
  };
}

const variants = Object.keys(TEXT_VARIANTS) as TextVariant[];

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    variants.map(variant => [variant, createTextStyle(variant)]),
  ) as Record<TextVariant, TextStyle>,
);

/** A variant without its line height, which shifts a single-line input's text on iOS. */
export function getInputFont(variant: TextVariant): TextStyle {
  const { lineHeight, ...font } = textStyles[variant];
  return font;
}
