import {
  faBars,
  faBolt,
  faPaperPlane,
} from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  Link,
  Navigate,
  NavLink,
  Route,
  Routes,
  useLocation,
} from 'react-router';
import { Button, Dialog, LoadBoundary } from '../components';
import { useErrorToast } from '../hooks';
import { sendRequest } from '../services/api.service';
import { MENU_GROUPS, ROUTES } from './routes';

interface DeskLayoutProps {
  username: string;
}

interface MenuLinksProps {
  onNavigate?: () => void;
}

function MenuLinks({ onNavigate }: MenuLinksProps): ReactElement[] {
  return MENU_GROUPS.map(({ title, routes }) => (
    <div key={title} className="menu-group">
      <p>{title}</p>
      {routes.map(({ path, label, icon }) => (
        <NavLink key={path} to={path} end onClick={onNavigate}>
          <FontAwesomeIcon icon={icon} />
          {label}
        </NavLink>
      ))}
    </div>
  ));
}

/** A side navigation on a laptop, and a bar within a thumb's reach on a phone. */
export function DeskLayout({ username }: DeskLayoutProps): ReactElement {
  const { pathname } = useLocation();
  const errorToast = useErrorToast();
  const mainRef = useRef<HTMLElement>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const signOut = useMutation({
    mutationFn: () => sendRequest('DELETE', 'session'),
    onSuccess: () => location.assign('/'),
  });

  useEffect(() => {
    scrollTo(0, 0);
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <div className="desk">
      <header className="top-bar">
        <Link to="/" className="brand">
          <img src="/icon.svg" alt="" />
          Boothwalk Desk
        </Link>
        <span className="username">{username}</span>
        <Button
          variant="plain"
          onClick={() => signOut.mutate(undefined, errorToast)}
        >
          Sign out
        </Button>
      </header>
      <nav className="side-menu" aria-label="Pages">
        <MenuLinks />
      </nav>
      <main ref={mainRef} tabIndex={-1}>
        <LoadBoundary key={pathname}>
          <Routes>
            {ROUTES.map(({ path, element }) => (
              <Route key={path} path={path} element={element} />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </LoadBoundary>
      </main>
      <nav className="bottom-bar" aria-label="Pages">
        <NavLink to="/" end>
          <FontAwesomeIcon icon={faBolt} />
          Today
        </NavLink>
        <NavLink to="/review">
          <FontAwesomeIcon icon={faPaperPlane} />
          Review
        </NavLink>
        <button type="button" onClick={() => setIsMenuOpen(true)}>
          <FontAwesomeIcon icon={faBars} />
          All pages
        </button>
      </nav>
      {isMenuOpen && (
        <Dialog title="All pages" onClose={() => setIsMenuOpen(false)}>
          <MenuLinks onNavigate={() => setIsMenuOpen(false)} />
        </Dialog>
      )}
    </div>
  );
}
