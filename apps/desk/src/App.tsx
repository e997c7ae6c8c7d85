import { useSuspenseQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Dialog, LoadBoundary } from './components';
import { useThemeVariables } from './hooks';
import { DeskLayout } from './navigation/DeskLayout';
import { SignInForm, SignInScreen } from './screens/SignInScreen';
import { sessionQuery } from './services/queries';

/** When a session expires, the sign-in opens over the page, so that nothing typed there is lost. */
function SessionGate(): ReactElement {
  const session = useSuspenseQuery(sessionQuery).data;
  const [lastUsername, setLastUsername] = useState(session.username);
  if (session.username !== null && session.username !== lastUsername) {
    setLastUsername(session.username);
  }

  if (lastUsername === null) {
    return <SignInScreen hasAccounts={session.hasAccounts} />;
  }
  return (
    <>
      <DeskLayout username={lastUsername} />
      {session.username === null && (
        <Dialog title="Sign in again" onClose={() => setLastUsername(null)}>
          <SignInForm />
        </Dialog>
      )}
    </>
  );
}

export function App(): ReactElement {
  useThemeVariables();
  return (
    <LoadBoundary>
      <SessionGate />
    </LoadBoundary>
  );
}
