import { Lock } from 'lucide-react';
import { Navigate, Outlet, useLocation } from 'react-router';

import { Button, EmptyState, ErrorState, PageHeader, SkeletonRows } from '../components/index.js';
import { AccountProvider, useAccount, usePermissions } from './AccountContext.jsx';
import { useSessionState } from './ServicesContext.js';

// These only choose what to show. The rules and the callables enforce access.

function NoAccess({ title }) {
  return (
    <>
      <PageHeader title="No access" />
      <EmptyState
        icon={Lock}
        title={title}
        message="If you think you should see it, ask your school."
      >
        <Button to="/" size="small">
          Go to your home page
        </Button>
      </EmptyState>
    </>
  );
}

export function RequireAccount() {
  const { isRestored, account, lastSignOut, tokenVersion } = useSessionState();
  const { pathname, search } = useLocation();

  if (!isRestored) return null;
  if (!account) {
    // The next person at this computer should not land on the last one's page.
    const returnPath = lastSignOut?.isRequested ? '/' : pathname + search;
    return <Navigate to="/sign-in" state={{ returnPath }} replace />;
  }
  // A listener that started with a revoked token has stopped for good, so the key restarts them all.
  return (
    <AccountProvider key={`${account.id}/${tokenVersion}`} account={account}>
      <Outlet />
    </AccountProvider>
  );
}

export function RequireTeacher() {
  const { role } = useAccount();
  return role === 'teacher' ? <Outlet /> : <NoAccess title="This page is for teachers" />;
}

export function RequireSchoolAdmin() {
  const { isLoading, data, error, retry } = usePermissions();

  if (data) return data.isSchoolAdmin ? <Outlet /> : <NoAccess title="This page is for admins" />;
  return (
    <>
      <PageHeader title="School admin" />
      {isLoading ? (
        <SkeletonRows label="Checking your access" />
      ) : (
        <ErrorState title="Couldn’t check your access" error={error} onRetry={retry} />
      )}
    </>
  );
}
