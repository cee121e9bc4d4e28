import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { signOut } from '../api/session';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';

/** Signing out is a navigation, so that a form with unsaved changes can block it. */
export function SignOutPage(): ReactElement {
  // History state cannot come from a link on another site.
  const isRequested = Boolean(useLocation().state?.isRequested);
  const { mutate, error, isSuccess } = useMutation({ mutationFn: signOut });

  useEffect(() => {
    if (isRequested) mutate();
  }, [isRequested, mutate]);

  if (!isRequested) return <Navigate to="/" replace />;
  if (isSuccess) return <Navigate to="/sign-in" replace />;
  if (!error) return <LoadingState />;
  return <ErrorState title="You’re still signed in" error={error} onRetry={() => mutate()} />;
}
