export * from './ServicesContext';
export * from './AppThemeContext';
