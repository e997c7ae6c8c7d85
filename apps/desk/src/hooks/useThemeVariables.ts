import { RADIUS } from '@boothwalk/shared/constants';
import { AppThemeContext } from '@boothwalk/shared/festivalPlan';
import { useContext, useLayoutEffect } from 'react';

/** Exposes the guide's tokens to the style sheets, as --surface, --blue-text, --radius-card and so on. */
export function useThemeVariables(): void {
  const theme = useContext(AppThemeContext);
  useLayoutEffect(() => {
    const { tints, plan, ...colors } = theme;
    const variables = [
      ...Object.entries({ ...colors, ground: plan.ground }),
      ...Object.entries(RADIUS).map(
        ([name, pixels]) => [`radius-${name}`, `${pixels}px`] as const,
      ),
      ...Object.entries(tints).flatMap(([tint, roles]) =>
        Object.entries(roles).map(
          ([role, color]) => [`${tint}-${role}`, color] as const,
        ),
      ),
    ];
    variables.forEach(([name, value]) =>
      document.documentElement.style.setProperty(`--${name}`, value),
    );
  }, [theme]);
}
