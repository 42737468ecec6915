import './styles.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import logoUrl from '../../assets/logo.svg';
import ToastHost from './components/ToastHost.jsx';
import { ROUTES } from './routes.jsx';
import { ServicesContext } from './session/ServicesContext.js';
import { startWebSession } from './session/webSession.js';

/** Starts the website. `services` is `{backend, installUrls}`, which each entry creates. */
export function renderWebsite(services) {
  const session = startWebSession(services.backend);
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <link rel="icon" href={logoUrl} />
      <ServicesContext value={{ ...services, session }}>
        <RouterProvider router={createBrowserRouter(ROUTES)} />
        <ToastHost />
      </ServicesContext>
    </StrictMode>
  );
}
