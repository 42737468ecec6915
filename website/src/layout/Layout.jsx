import { Menu, X } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';
import { Outlet, useLocation, useNavigationType } from 'react-router';

import { IconButton, Logo, Modal } from '../components/index.js';
import OfflineBanner from './OfflineBanner.jsx';
import Sidebar from './Sidebar.jsx';

/** The frame of every signed-in page. Below the expanded breakpoint, the sidebar is a drawer. */
export default function Layout() {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);
  const mainRef = useRef(null);
  const { pathname } = useLocation();
  const isRedirect = useNavigationType() === 'REPLACE';
  const previousPathnameRef = useRef(pathname);

  // A page change loads no document, so the focus would stay on the link, or be lost with it.
  useEffect(() => {
    const hasPageChanged = pathname !== previousPathnameRef.current;
    if (hasPageChanged && !isRedirect) mainRef.current.focus({ preventScroll: true });
    previousPathnameRef.current = pathname;
  }, [pathname, isRedirect]);

  function skipToContent(event) {
    event.preventDefault();
    mainRef.current.focus();
  }

  return (
    <div className="min-h-dvh expanded:flex">
      <a
        href="#main"
        onClick={skipToContent}
        className="fixed top-3 left-3 z-20 rounded-small bg-border px-4 py-3 text-button-small text-text-on-stage not-focus:-translate-y-24"
      >
        Skip to content
      </a>
      <header className="w-64 shrink-0 border-r-thick border-border bg-surface-muted max-expanded:hidden">
        <div className="sticky top-0 h-dvh">
          <Sidebar header={<Logo />} />
        </div>
      </header>
      <header className="flex items-center justify-between border-b-thick border-border bg-surface-muted py-2.5 pr-3 pl-5 medium:px-8 expanded:hidden">
        <Logo />
        <IconButton icon={Menu} label="Menu" onClick={() => setIsDrawerOpen(true)} />
      </header>
      {isDrawerOpen && (
        <Modal
          aria-label="Menu"
          onClose={closeDrawer}
          onClick={event => event.target === event.currentTarget && closeDrawer()}
          className="ml-auto h-dvh max-h-none w-76 border-l-thick border-border bg-surface-muted"
        >
          <Sidebar
            header={
              <>
                <Logo />
                <IconButton icon={X} label="Close" onClick={closeDrawer} />
              </>
            }
            onNavigate={closeDrawer}
          />
        </Modal>
      )}
      <main
        ref={mainRef}
        id="main"
        tabIndex={-1}
        className="mx-auto max-w-340 min-w-0 grow px-5 pt-6 pb-12 medium:px-8 expanded:px-12 expanded:pt-9"
      >
        <OfflineBanner className="mb-6" />
        <Outlet />
      </main>
    </div>
  );
}
