import { createBrowserPorts } from './browserPorts';
import { renderGuide } from './renderGuide';

renderGuide(createBrowserPorts());
