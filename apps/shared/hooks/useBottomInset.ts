import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { SPACING } from '../constants';

/** The space that content leaves at its bottom for the floating tab bar. */
export function useBottomInset(): number {
  return useBottomTabBarHeight() + SPACING.md;
}
