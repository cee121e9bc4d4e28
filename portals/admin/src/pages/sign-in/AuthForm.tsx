import { Alert, Button, Stack } from '@mui/material';
import { sizes } from '@rambla/tokens';
import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { toRem } from '../../theme/units';

interface AuthFormProps {
  submitLabel: string;
  isBusy: boolean;
  error: Error | null;
  onSubmit: (event: SyntheticEvent) => void;
  children: ReactNode;
}

export function AuthForm(props: Readonly<AuthFormProps>): ReactElement {
  const { submitLabel, isBusy, error, onSubmit, children } = props;
  return (
    <Stack
      component="form"
      noValidate
      onSubmit={onSubmit}
      sx={{ gap: 2, '& .MuiInputBase-root, & [type=submit]': { minHeight: toRem(sizes.control) } }}
    >
      {children}
      {error && <Alert severity="error">{error.message}</Alert>}
      <Button type="submit" variant="contained" loading={isBusy} sx={{ mt: 1 }}>
        {submitLabel}
      </Button>
    </Stack>
  );
}
