import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';

export function WalkErrorAlert({ onRetry }: Readonly<{ onRetry: () => void }>): ReactElement {
  return (
    <Alert
      severity="warning"
      action={
        <Button size="small" onClick={onRetry}>
          Retry
        </Button>
      }
    >
      We couldn’t work out the route, or check that people can reach each pin.
    </Alert>
  );
}
