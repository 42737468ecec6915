import { Navigate, useLocation } from 'react-router';

import { Card, Notice } from '../components/index.js';
import SignInForm from '../features/signIn/SignInForm.jsx';
import OfflineBanner from '../layout/OfflineBanner.jsx';
import PublicLayout from '../layout/PublicLayout.jsx';
import { useSessionState } from '../session/ServicesContext.js';

export default function SignInPage() {
  const { isRestored, account, lastSignOut } = useSessionState();
  const { state } = useLocation();

  if (!isRestored) return null;
  if (account) return <Navigate to={state?.returnPath ?? '/'} replace />;
  return (
    <PublicLayout title="Sign in">
      <Card isRaised className="flex flex-col gap-5 p-5 medium:p-8">
        <div>
          <h1 className="text-display">Sign in</h1>
          <p className="mt-2 text-text-secondary">Use the account your school gave you.</p>
        </div>
        <OfflineBanner />
        {lastSignOut?.message && <Notice>{lastSignOut.message}</Notice>}
        <SignInForm />
      </Card>
      <p className="text-center text-caption text-text-secondary">
        Forgot your password? Your school’s admin can reset it.
        <br />
        Closing this tab signs you out.
      </p>
    </PublicLayout>
  );
}
