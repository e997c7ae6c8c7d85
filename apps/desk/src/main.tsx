import { SystemThemeProvider } from '@boothwalk/shared/festivalPlan';
import { config } from '@fortawesome/fontawesome-svg-core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { App } from './App';
import { FeedbackProvider } from './components';
import { queryClient } from './services/queries';
import './styles/index.css';

// The security policy forbids injected styles, so index.css imports Font Awesome's.
config.autoAddCss = false;

const router = createBrowserRouter([{ path: '*', element: <App /> }]);

const container = document.getElementById('root');
if (container === null) {
  throw new Error('The page has no element with id "root"');
}
createRoot(container).render(
  <QueryClientProvider client={queryClient}>
    <SystemThemeProvider>
      <FeedbackProvider>
        <RouterProvider router={router} />
      </FeedbackProvider>
    </SystemThemeProvider>
  </QueryClientProvider>,
);
