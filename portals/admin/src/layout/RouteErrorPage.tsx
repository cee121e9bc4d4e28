import ErrorIcon from '@mui/icons-material/ErrorOutlineRounded';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';

export function RouteErrorPage(): ReactElement {
  return (
    <EmptyState
      Icon={ErrorIcon}
      title="This page didn’t open"
      description="The back office may have been updated, or your connection may have dropped."
      action={
        <Button variant="contained" onClick={() => window.location.reload()}>
          Reload
        </Button>
      }
    />
  );
}
