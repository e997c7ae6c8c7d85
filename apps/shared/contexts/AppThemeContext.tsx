import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants';

interface SystemThemeProviderProps {
  children: ReactNode;
}

export const AppThemeContext = createContext(LIGHT_THEME);

export function SystemThemeProvider({
  children,
}: SystemThemeProviderProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}
