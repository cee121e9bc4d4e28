import { Skeleton, Stack } from '@mui/material';
import type { ReactElement } from 'react';

const ROW_COUNT = 6;

export function LoadingState(): ReactElement {
  return (
    <Stack role="status" aria-label="Loading" spacing={1.5}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} variant="rounded" height={52} sx={{ bgcolor: 'action.hover' }} />
      ))}
    </Stack>
  );
}
