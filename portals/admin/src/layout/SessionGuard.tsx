import type { ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { useSession } from '../api/session';
import { QueryGate } from '../components/QueryGate';
import { SessionExpiredDialog } from './SessionExpiredDialog';
import { Shell } from './Shell';

/** Redirects a guest to the sign-in page, with the requested path as `returnPath` in the state. */
export function SessionGuard(): ReactElement {
  const { pathname, search } = useLocation();
  return (
    <QueryGate query={useSession()}>
      {(session) =>
        session ? (
          <>
            <Shell />
            {session.isExpired && <SessionExpiredDialog email={session.editor.email} />}
          </>
        ) : (
          <Navigate to="/sign-in" replace state={{ returnPath: pathname + search }} />
        )
      }
    </QueryGate>
  );
}
