import {
  credentialsSchema,
  type Credentials,
  type SessionInfo,
} from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';
import { createTextField, Form } from '../forms';
import { sendRequest } from '../services/api.service';
import { queryClient, sessionQuery } from '../services/queries';

const FIELDS = [
  createTextField('username', 'Username', {
    autoComplete: 'username',
    errorMessage: 'Enter your username.',
  }),
  createTextField('password', 'Password', {
    control: 'password',
    autoComplete: 'current-password',
    parse: text => text,
    errorMessage: 'Enter your password.',
  }),
];

interface SignInScreenProps {
  hasAccounts: boolean;
}

async function signIn(credentials: Credentials): Promise<void> {
  queryClient.setQueryData(
    sessionQuery.queryKey,
    await sendRequest<SessionInfo>('POST', 'session', credentials),
  );
}

export function SignInForm(): ReactElement {
  return (
    <Form<Credentials>
      fields={FIELDS}
      schemas={credentialsSchema.shape}
      initialValues={{}}
      submitLabel="Sign in"
      onSubmit={signIn}
    />
  );
}

export function SignInScreen({ hasAccounts }: SignInScreenProps): ReactElement {
  return (
    <main className="sign-in card stack">
      <img src="/icon.svg" alt="" />
      <h1>Boothwalk Desk</h1>
      {hasAccounts ? (
        <>
          <p className="secondary">
            For the festival’s organizers. Visitors never sign in.
          </p>
          <SignInForm />
        </>
      ) : (
        <>
          <p>
            There is no account yet. Whoever runs the server can make one, in
            Boothwalk’s folder:
          </p>
          <code>npm run content -- account add YOUR_NAME</code>
          <p className="secondary">
            It prints a password. Then reload this page.
          </p>
        </>
      )}
    </main>
  );
}
