import { useContext } from 'react';
import type { Theme } from '../constants';
import { AppThemeContext } from '../contexts';

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}
