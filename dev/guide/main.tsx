import { createRoot } from 'react-dom/client';
import { renderGuide } from '../../apps/web/src/renderGuide';
import { DevControls } from './DevControls';
import { devPorts } from './devPorts';
import './phoneFrame.css';

renderGuide(devPorts);
createRoot(document.body.appendChild(document.createElement('aside'))).render(
  <DevControls />,
);
