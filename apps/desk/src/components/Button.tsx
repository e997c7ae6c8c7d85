import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { ComponentProps, ReactElement } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'soft' | 'danger' | 'plain';
  icon?: IconDefinition;
}

export function Button({
  variant = 'soft',
  icon,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button type="button" className={`button ${variant}`} {...buttonProps}>
      {icon && <FontAwesomeIcon icon={icon} />}
      {children}
    </button>
  );
}
