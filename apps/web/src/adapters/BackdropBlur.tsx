import type { CSSProperties, ReactElement } from 'react';

export function BackdropBlur(): ReactElement {
  return <div style={style} />;
}

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  backdropFilter: 'blur(8px)',
  WebkitBackdropFilter: 'blur(8px)',
};
