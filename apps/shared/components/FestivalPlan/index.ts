export {
  AppThemeContext,
  SystemThemeProvider,
} from '../../contexts/AppThemeContext';
export * from './Compass';
export * from './FestivalPlan';
