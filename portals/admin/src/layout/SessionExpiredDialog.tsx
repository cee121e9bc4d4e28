import { Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { signIn } from '../api/session';
import { FormDialog } from '../components/FormDialog';
import { FormTextField } from '../components/FormTextField';

export function SessionExpiredDialog({ email }: Readonly<{ email: string }>): ReactElement {
  const navigate = useNavigate();
  const { control, handleSubmit } = useForm({ defaultValues: { email, password: '' } });
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  return (
    <FormDialog
      isOpen
      title="Sign in to carry on"
      submitLabel="Sign in"
      cancelLabel="Sign out"
      isBusy={isPending}
      isDismissible={false}
      error={error}
      onSubmit={handleSubmit((credentials) => mutate(credentials))}
      onClose={() => navigate('/sign-out', { state: { isRequested: true } })}
    >
      <Typography color="textSecondary">
        You’ve been signed out. Everything you typed is still on this page.
      </Typography>
      <FormTextField control={control} name="email" label="E-mail" autoComplete="username" />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
        autoFocus
      />
    </FormDialog>
  );
}
