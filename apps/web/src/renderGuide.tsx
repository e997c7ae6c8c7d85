import { Guide } from '@boothwalk/shared';
import type { GuidePorts } from '@boothwalk/shared/types';
import { createRoot } from 'react-dom/client';
import { installFocusManagement, SkipButton } from './accessibility';
import './index.css';

export function renderGuide(ports: GuidePorts): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('The page has no element with id "root"');
  }
  installFocusManagement();
  createRoot(container).render(
    <>
      <SkipButton />
      <Guide ports={ports} />
    </>,
  );
}
