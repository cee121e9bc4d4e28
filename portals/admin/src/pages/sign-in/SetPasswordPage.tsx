import { Button } from '@mui/material';
import { sizes } from '@rambla/tokens';
import type { ReactElement } from 'react';
import { Link as RouterLink, useLocation, useNavigate } from 'react-router';
import { hasStatus } from '../../api/ApiError';
import { usePasswordLink } from '../../api/editors';
import { QueryGate } from '../../components/QueryGate';
import { toRem } from '../../theme/units';
import { AuthLayout } from './AuthLayout';
import { SetPasswordForm } from './SetPasswordForm';

/** Opened from an invitation or a password reset, with the link's token as the fragment. */
export function SetPasswordPage(): ReactElement {
  const token = useLocation().hash.slice(1);
  const navigate = useNavigate();
  const linkQuery = usePasswordLink(token);

  if (hasStatus(linkQuery.error, 400)) {
    return (
      <AuthLayout
        title="This link no longer works"
        description="It has expired or has been used already. If it was an invitation, ask an editor to send it again."
      >
        <Button
          component={RouterLink}
          to="/sign-in"
          variant="contained"
          sx={{ minHeight: toRem(sizes.control) }}
        >
          Go to sign-in
        </Button>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={linkQuery.data?.isInvitation ? 'Join the editors' : 'Choose a password'}
      description="Set a password for the back office, and you’re in."
    >
      <QueryGate query={linkQuery}>
        {(link) => (
          <SetPasswordForm
            key={token}
            token={token}
            link={link}
            onSuccess={() => navigate('/', { replace: true })}
          />
        )}
      </QueryGate>
    </AuthLayout>
  );
}
