import { StyleSheet } from 'react-native';
import type { Theme } from '../constants';
import { useAppTheme } from './useAppTheme';

/**
 * Returns a hook for a style sheet that is created once for each theme. For components in
 * long lists: a browser converts an inline style again on every render.
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (theme: Theme) => Styles): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useThemedStyles(): Styles {
    const theme = useAppTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(getStyles(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
