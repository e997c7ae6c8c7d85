import {
  faCircleExclamation,
  faCircleInfo,
  faTriangleExclamation,
} from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { ReactElement, ReactNode } from 'react';

const ICONS = {
  error: faCircleExclamation,
  warning: faTriangleExclamation,
  info: faCircleInfo,
};

interface AlertProps {
  severity: keyof typeof ICONS;
  children: ReactNode;
}

export function Alert({ severity, children }: AlertProps): ReactElement {
  return (
    <div
      className={`alert ${severity}`}
      role={severity === 'error' ? 'alert' : undefined}
    >
      <FontAwesomeIcon icon={ICONS[severity]} />
      <div>{children}</div>
    </div>
  );
}
