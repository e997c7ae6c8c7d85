import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

interface HeadingProps extends AppTextProps {
  level?: 1 | 2 | 3;
}

export function Heading({
  level = 2,
  ...textProps
}: HeadingProps): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'pageTitle' : 'section'}
      {...textProps}
    />
  );
}
