import CloudOffIcon from '@mui/icons-material/CloudOffOutlined';
import { Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  error: Error;
  onRetry: () => void;
}

export function ErrorState(props: Readonly<ErrorStateProps>): ReactElement {
  const { title = 'This didn’t load', error, onRetry } = props;
  return (
    <Stack role="alert" sx={{ flex: 1 }}>
      <EmptyState
        Icon={CloudOffIcon}
        title={title}
        description={error.message}
        action={
          <Button variant="contained" onClick={onRetry}>
            Retry
          </Button>
        }
      />
    </Stack>
  );
}
